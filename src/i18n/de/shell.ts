import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  appName: 'Vierwaldstättersee',
  armedBadge: 'Aktiv',
  lakeDataDate: 'Seedaten vom {{date}}',
  drawer: {
    Map: 'Karte',
    Points: 'Meine Punkte',
    AnchorWatch: 'Ankerwache',
    Ports: 'Häfen',
    Stations: 'Schiffstationen',
    Landmarks: 'Sehenswertes',
    Conditions: 'Pegel und Temperatur',
    Info: 'Info',
    Settings: 'Einstellungen',
  },
  recovery: {
    render: {
      title: 'Diese Ansicht lässt sich nicht anzeigen',
      message: 'Deine Punkte bleiben erhalten, und eine aktive Ankerwache läuft weiter.',
    },
    pack: {
      title: 'Die Seedaten liessen sich nicht einrichten',
      message:
        'Gib auf diesem Gerät Speicher frei und versuche es erneut. Deine Punkte bleiben erhalten. Die Ankerwache läuft nicht.',
    },
    database: {
      title: 'Deine gespeicherten Daten lassen sich nicht öffnen',
      message:
        'Vielleicht ist der Speicher voll, oder die Datei mit deinen Punkten und Einstellungen ist beschädigt. Die Datei bleibt unverändert. Die Ankerwache läuft nicht.',
    },
    startEmpty: 'Mit leeren Daten starten',
    confirmTitle: 'Mit leeren Daten starten?',
    confirmLabel: 'Leer starten',
    confirmMessage:
      'Die App startet ohne deine Punkte und Einstellungen. Die alte Datei bleibt unter einem anderen Namen auf diesem Gerät.',
  },
};
