import type { conditions as english } from '../en/conditions';

export const conditions: typeof english = {
  tempC: { title: 'Wassertemperatur', unit: '°C' },
  levelM: { title: 'Wasserstand', unit: 'm ü. M.' },
  measured: 'Gemessen am {{date}}, {{time}}',
  stale: 'Veraltet – gemessen {{age}}',
  age: { minutes: 'vor {{minutes}} Min.', hours: 'vor {{hours}} Std.', days: 'vor {{days}} Tagen' },
  sevenDays: '7 Tage',
  range: 'Min. {{min}} · Max. {{max}}',
  band: {
    low: 'Pegel unter dem Normalbereich',
    normal: 'Pegel im Normalbereich',
    high: 'Pegel über dem Normalbereich',
  },
  normalRange: 'Normal: {{min}} bis {{max}} m über Meer',
  dangerLevel: 'Hochwassergefahr Stufe {{dangerLevel}} von 5: {{name}}',
  danger: {
    level1: 'keine oder gering',
    level2: 'mässig',
    level3: 'erheblich',
    level4: 'gross',
    level5: 'sehr gross',
  },
  floodAdvice:
    'Achte auf Schwemmholz und vermeide Wellenschlag. Die Behörden können den See sperren.',
  neverLoaded: {
    title: 'Zum Laden einmal verbinden',
    message: 'Die neusten Werte bleiben dann auf diesem Gerät, auch offline.',
  },
  offline: 'Offline – du siehst die zuletzt geladenen Werte.',
  loading: 'Die neusten Werte werden geladen\u00a0…',
  loadFailed: 'Die Werte liessen sich nicht laden.',
  refreshFailed: 'Neuere Werte liessen sich nicht laden.',
  noBackend:
    'Diese Version der App kann keine Messwerte laden. Du findest sie auf der Website des Bundes.',
  credit: 'Quelle: {{publisher}}. Ungeprüfte Rohdaten.',
  openSource: 'Website des BAFU öffnen',
};
