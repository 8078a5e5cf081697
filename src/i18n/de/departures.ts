import type { departures as english } from '../en/departures';

export const departures: typeof english = {
  list: {
    search: 'Stationen suchen',
    byName: 'A bis Z',
    byDistance: 'Nach Entfernung',
    source: 'Nächstes Schiff laut Offline-Fahrplan',
    noMatch: 'Keine Station mit diesem Namen',
    noBoats: 'Heute keine Schiffe',
    noTimetable: 'Kein Fahrplan in der App',
  },
  station: 'Schiffstation',
  map: 'Karte',
  day: 'Tag',
  today: 'Heute',
  tomorrow: 'morgen',
  nextDay: 'Nächster Tag',
  earlier: 'Früher',
  towards: 'nach {{name}}',
  line: 'Linie {{line}}',
  pier: 'Steg {{pier}}',
  via: 'via {{names}}',
  direct: 'ohne Halt',
  departed: 'Abgefahren',
  now: 'jetzt',
  countdown: 'in {{duration}}',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursMinutes: '{{hours}} h {{minutes}} min',
  },
  arrival: '{{name}} an {{time}} · {{duration}}',
  arrivalTimes: 'Ankunftszeiten',
  noMoreBoats: 'Heute keine Schiffe mehr',
  noBoatsTo: 'An diesem Tag kein direktes Schiff nach {{name}}',
  destination: {
    pick: 'Wohin?',
    picked: 'Nach {{name}}',
    all: 'Alle Ziele',
    summary_one: '1 Schiff · {{duration}}',
    summary_other: '{{count}} Schiffe · ab {{duration}}',
  },
  lastBoat: {
    toLucerne: 'Letztes Schiff nach Luzern',
    ofDay: 'Letztes Schiff des Tages',
    back: 'Letztes Schiff zurück ab {{name}}',
    noneBack: 'Kein direktes Schiff zurück ab {{name}}',
    outdated: 'Prüfe die Zeit am Steg',
  },
  source: {
    live: 'Aktueller Fahrplan, geprüft um {{time}}',
    checking: 'Suche nach Änderungen …',
    pack: 'Offline-Fahrplan vom {{date}} – evtl. veraltet',
    cache: 'Fahrplan gespeichert am {{date}} – evtl. veraltet',
  },
  empty: {
    noBoats: 'An diesem Tag keine Schiffe',
    noDate: {
      title: 'Kein Fahrplan für diesen Tag',
      message:
        'Der Fahrplan deckt diesen Tag nicht ab, es können also trotzdem Schiffe fahren. Aktualisiere die Seedaten in den Einstellungen oder schau am Steg nach.',
    },
    noStation: {
      title: 'Kein Fahrplan für diese Station',
      message:
        'Schiffe ausserhalb des öffentlichen Fahrplans können hier trotzdem anlegen. Schau am Steg nach.',
    },
  },
};
