import type { introduction as english } from '../en/introduction';

export const introduction: typeof english = {
  skip: 'Überspringen',
  continue: 'Weiter',
  progress: 'Schritt {{stepNumber}} von {{stepCount}}',
  activity: {
    title: 'Willkommen am Vierwaldstättersee',
    message: 'Wie bist du unterwegs? Die Karte zeigt die Regeln für dein Fahrzeug, auch offline.',
  },
  limits: {
    title: 'Eine Hilfe, keine Seekarte',
    message: 'Die Verantwortung bleibt bei dir. Halte Ausschau.',
    depth: 'Sie kennt keine Tiefen. Die blauen Bänder zeigen den Uferabstand.',
    warnings: 'Sie kennt keine Sturmwarnungen und keine befristeten Anordnungen.',
    precedence: 'Bojen, Leuchten und die Polizei gehen immer vor.',
  },
  location: {
    title: 'Wozu die App deinen Standort braucht',
    message: 'Gleich fragt dein Gerät. Wähle den genauen Standort.',
    speed: 'Um dein Tempo zu zeigen und dich vor Ufer- und Sperrzonen zu warnen.',
    anchor: 'Um dich zu wecken, wenn der Anker nicht hält.',
    privacy: 'Deine Position bleibt auf diesem Gerät, ausser du teilst sie.',
  },
};
