import type { packUpdate as english } from '../en/packUpdate';

export const packUpdate: typeof english = {
  title: 'Seedaten',
  version: 'Version {{version}}',
  published: 'Veröffentlicht am {{date}} · {{size}}',
  timetableUntil: 'Schiffsfahrplan bis {{date}}',
  hint: 'Die App sucht einmal täglich nach neuen Seedaten und lädt sie im WLAN.',
  noBackend: 'Diese Version der App erhält neue Seedaten nur mit einem App-Update.',
  update: 'Seedaten jetzt aktualisieren',
  cancel: 'Download abbrechen',
  progress: 'Fortschritt der Aktualisierung',
  checking: 'Suche nach neuen Seedaten\u00a0…',
  downloading: '{{received}} von {{size}} geladen',
  installing: 'Prüfen und installieren\u00a0…',
  upToDate: 'Aktuell',
  available: 'Neue Seedaten · {{size}}',
  failed: 'Update fehlgeschlagen – Version {{version}} bleibt in Gebrauch',
  result: {
    up_to_date: 'Du hast die neusten Seedaten.',
    installed: 'Die neuen Seedaten sind installiert.',
    offline: 'Du bist offline. Verbinde dich, um nach neuen Seedaten zu suchen.',
    awaiting_connection:
      'Der Download startet im WLAN. Aktualisiere jetzt, um mobile Daten zu nutzen.',
    awaiting_anchor_watch: 'Das Update wartet, bis du die Ankerwache beendest.',
  },
  failure: {
    network:
      'Die Verbindung ist fehlgeschlagen. In einem öffentlichen WLAN musst du dich vielleicht zuerst anmelden.',
    storage: 'Die Daten liessen sich nicht speichern. Gib Speicher frei und versuche es nochmals.',
    mismatch:
      'Der Download kam beschädigt an. In einem öffentlichen WLAN musst du dich vielleicht zuerst anmelden.',
    damaged:
      'Die veröffentlichten Daten sind fehlerhaft. Die App versucht es mit der nächsten Version.',
    too_large:
      'Die veröffentlichten Daten sind zu gross. Die App versucht es mit der nächsten Version.',
    newer_format: 'Die neuen Seedaten brauchen eine neuere App. Aktualisiere die App im Store.',
  },
};
