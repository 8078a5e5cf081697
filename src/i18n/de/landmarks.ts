import type { landmarks as english } from '../en/landmarks';

export const landmarks: typeof english = {
  sightCount_one: '{{count}} Ort rund um den See',
  sightCount_other: '{{count}} Orte rund um den See',
  byBoat: 'Mit dem Schiff',
  nearestStation: 'Schiffstation, {{distance}} Luftlinie',
  boatsFromLucerne: 'Schiffe ab Luzern',
  boatsFromLucerneSummary: 'Zeiten und letztes Schiff zurück',
};
