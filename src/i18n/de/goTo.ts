import type { goTo as english } from '../en/goTo';

export const goTo: typeof english = {
  action: 'Ansteuern',
  actionWithName: '{{name}} ansteuern',
  end: 'Zielführung beenden',
  distance: 'Distanz',
  bearing: 'Peilung',
  duration: 'Fahrzeit bei diesem Tempo',
  arrived: 'Du bist am Ziel',
  waitingForPosition: 'Warten auf deinen Standort',
  crossesLand: 'Luftlinie führt über Land',
  crossesClosedArea: 'Quert eine Sperrzone: {{name}}',
  crossesLandAndClosedArea: 'Quert Land und eine Sperrzone',
  positionUnknown: {
    title: 'Kein Standort auf dem See',
    message: 'Der nächste Hafen lässt sich finden, sobald du am See eine gute GPS-Position hast.',
    action: 'Alle Häfen anzeigen',
  },
};
