import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  saveFailed: 'Deine letzte Änderung gilt, liess sich aber nicht speichern. Gib Speicher frei.',
  units: { title: 'Haupteinheit für das Tempo', kmh: 'km/h', kn: 'Knoten' },
  warnings: {
    title: 'Tempo- und Zonenwarnungen',
    sound: 'Ton',
    vibration: 'Vibration',
    hint: 'Der Ankeralarm ertönt und vibriert immer.',
  },
  theme: {
    title: 'Farbschema',
    automatic: 'Automatisch',
    day: 'Tag',
    dark: 'Dunkel',
    night: 'Nacht',
    hint: 'Nacht zeigt Rot auf Schwarz und schont so dein Nachtsehen.',
  },
  language: { title: 'Sprache', automatic: 'Wie Gerät', en: 'English', de: 'Deutsch' },
  pointsHint:
    'Punkte liegen nur auf diesem Gerät, nicht in seinem Backup. Exportiere sie, um eine Kopie zu haben.',
  about: {
    title: 'Über die App',
    summary: 'Datenschutz, Datenquellen und Lizenzen',
    disclaimer:
      'Diese App ist ein Hilfsmittel, keine Seekarte. Sie kennt keine Tiefen, Sturmwarnungen oder befristeten Anordnungen. Bojen, Lichter und die Polizei gehen vor.',
    privacyTitle: 'Datenschutz',
    privacy: {
      position: {
        title: 'Deine Position und deine Punkte',
        text: 'Sie bleiben auf diesem Gerät, ausser du exportierst oder kopierst sie. Es gibt kein Konto und keine Werbung.',
      },
      network: {
        title: 'Wenn du online bist',
        text: 'Die App fragt ihren Server nach Abfahrten, Messwerten und neuen Seedaten. Der Server sieht deine IP-Adresse und die Stationen, die du aufrufst.',
      },
      crashes: {
        title: 'Absturzberichte',
        text: 'Abstürze und Fehlercodes gehen mit Gerätemodell und Systemversion an Firebase Crashlytics. Sie enthalten weder deine Position noch deine Texte.',
      },
      google: {
        title: 'Google-Karte',
        text: 'Wählst du sie unter Ebenen, erfährt Google, welches Gebiet du ansiehst. Die eigene Karte der App braucht keine Verbindung.',
      },
    },
    creditsTitle: 'Datenquellen',
    hydrology: {
      title: 'Pegel und Wassertemperatur',
      text: 'Bundesamt für Umwelt BAFU, Hydrologische Beobachtungen, data.bafu.admin.ch/dataproduct-water-observations',
    },
    licencesTitle: 'Open-Source-Lizenzen',
  },
};
