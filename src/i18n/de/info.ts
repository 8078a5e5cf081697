import type { info as english } from '../en/info';

export const info: typeof english = {
  searchLabel: 'Infos durchsuchen',
  noMatchesTitle: 'Nichts gefunden',
  noMatchesMessage: 'Versuche ein kürzeres Wort, etwa «Anker» oder «Licht».',
  bestMatches: 'Beste Treffer',
  emergency: {
    title: 'Im Notfall',
    message: 'Ruf 112 oder 117 an. Die Polizei bietet die Seerettung auf.',
    open: 'Notfallhilfe',
    allNumbers: 'Nummern',
  },
  sections: {
    rules: { title: 'Regeln und Vorschriften', summary: 'Uferzonen, Vortritt, Ausrüstung' },
    signals: { title: 'Signale', summary: 'Sturmwarnung, Tafeln, Bojen, Lichter, Schall' },
    safety: { title: 'Sicherheit und Notfall', summary: 'Föhn, kaltes Wasser, Person über Bord' },
    invasive: { title: 'Invasive Arten', summary: 'Quaggamuschel, Reinigungspflicht, Checkliste' },
    contacts: { title: 'Kontakte', summary: 'Notrufnummern, Polizei, Schifffahrt' },
  },
  contacts: {
    emergency: 'Notrufnummern',
    other: 'Polizei und Dienste',
    callContact: '{{name}} anrufen, {{formattedNumber}}',
  },
  call: {
    callNumber: '{{formattedNumber}} anrufen',
    noTelephony: 'Wähle die Nummer auf einem Telefon.',
    callFailed: 'Der Anruf hat nicht geklappt. Wähle die Nummer selbst.',
    copy: 'Kopieren',
    copyNumber: '{{formattedNumber}} kopieren',
    copied: 'Kopiert',
  },
  websiteFailed: {
    title: 'Die Website liess sich nicht öffnen',
    copy: 'Adresse kopieren',
  },
  checklistProgress: '{{checkedCount}} von {{itemCount}} erledigt',
  flashRate: 'Blinkt etwa {{flashesPerMinute}}-mal pro Minute',
  nightColors:
    'Im Modus Nacht erscheinen alle Signale rot. Die echten Farben siehst du im Modus Dunkel.',
  pauseFlashing: 'Blinken anhalten',
  playFlashing: 'Blinken zeigen',
  sources: {
    title: 'Quellen',
    version: 'Stand {{date}}',
    published: 'Veröffentlicht {{date}}',
    consulted: 'Abgerufen {{date}}',
    secondary: 'Sekundärquelle',
    disclaimer: 'Das ist eine Zusammenfassung. Gesetz, Bojen, Lichter und Polizei gehen vor.',
  },
  unconfirmed: 'Unbestätigt',
  illustration: 'Illustration',
  photoCredit: 'Foto: {{author}}, {{licence}}',
  distanceAway: '{{distance}} entfernt',
  removed: {
    title: 'Nicht mehr vorhanden',
    message: 'Eine Aktualisierung der Seedaten hat diesen Eintrag entfernt.',
    goBack: 'Zurückgehen',
  },
};
