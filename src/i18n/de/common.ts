import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche löschen',
  clearText: 'Text löschen',
  close: 'Schliessen',
  done: 'Fertig',
  loading: 'Wird geladen',
  menu: 'Menü',
  notNow: 'Nicht jetzt',
  openSettings: 'Einstellungen öffnen',
  retry: 'Erneut versuchen',
  sampleData: 'Beispieldaten',
  showOnMap: 'Auf Karte zeigen',
  sos: 'SOS',
  sosDescription: 'SOS, Hilfe im Notfall',
  unknown: 'Unbekannt',
};
