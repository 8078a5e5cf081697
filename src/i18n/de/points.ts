import type { points as english } from '../en/points';

export const points: typeof english = {
  categories: { anchorage: 'Ankerplatz', hazard: 'Gefahr', favourite: 'Favorit', other: 'Anderes' },
  confirmDeletion: 'Endgültig löschen',
  deletionIsPermanent: 'Das lässt sich nicht rückgängig machen.',
  list: {
    search: 'Punkte suchen',
    edit: '{{name}} bearbeiten',
    empty: 'Noch keine Punkte – drücke lange auf die Karte',
    emptyHint: 'Merke dir Ankerplätze, Gefahren und Lieblingsorte. Sie bleiben auf diesem Gerät.',
    openMap: 'Karte öffnen',
    noMatches: 'Kein Punkt passt zu deiner Suche',
  },
  editor: {
    newTitle: 'Neuer Punkt',
    editTitle: 'Punkt bearbeiten',
    name: 'Name',
    category: 'Kategorie',
    note: 'Notiz',
    coordinates: 'Koordinaten',
    coordinatesHint:
      'Ziehe die Nadel, tippe auf die Karte oder gib Grad oder Landeskoordinaten ein.',
    save: 'Speichern',
    delete: 'Punkt löschen',
    deleteTitle: '«{{name}}» löschen?',
    discardTitle: 'Änderungen verwerfen?',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
    nameMissing: 'Gib einen Namen ein',
    tooLong_one: '{{count}} Zeichen zu lang',
    tooLong_other: '{{count}} Zeichen zu lang',
    coordinatesInvalid:
      'Schreibe sie wie 46.9633, 8.5933 oder 46°57.80′ 8°35.60′ oder 2 687 875 / 1 202 000',
    outsideLakeArea: 'Ausserhalb des Seegebiets',
  },
  failures: {
    limit_reached: 'Nicht gespeichert: Du hast schon 5000 Punkte. Lösche zuerst einen.',
    storage_failed:
      'Nicht gespeichert: Der Speicher liess sich nicht beschreiben. Schaffe Platz und speichere erneut.',
    delete_failed:
      'Nicht gelöscht: Der Speicher liess sich nicht beschreiben. Schaffe Platz und versuche es erneut.',
  },
  deleteAll: {
    button: 'Meine Punkte löschen ({{count}})',
    title_one: '{{count}} Punkt löschen?',
    title_other: 'Alle {{count}} Punkte löschen?',
  },
  gpx: {
    title: 'Importieren oder exportieren',
    hint: 'Tausche Punkte als GPX-Datei mit Kartenplottern und anderen Apps aus.',
    import: 'GPX-Datei importieren',
    export_one: '{{count}} Punkt exportieren',
    export_other: '{{count}} Punkte exportieren',
    running: 'Einen Moment…',
    unnamedPoint: 'Wegpunkt',
    added_zero: 'Keine Punkte hinzugefügt',
    added_one: '{{count}} Punkt hinzugefügt',
    added_other: '{{count}} Punkte hinzugefügt',
    allAdded: 'Das sind alle Wegpunkte der Datei.',
    noWaypoints: 'Die Datei enthält keine Wegpunkte. Routen und Tracks werden nicht importiert.',
    alreadyPresentCount_one: '{{count}} war schon vorhanden.',
    alreadyPresentCount_other: '{{count}} waren schon vorhanden.',
    outsideAreaCount_one: '{{count}} ausserhalb des Seegebiets wurde ausgelassen.',
    outsideAreaCount_other: '{{count}} ausserhalb des Seegebiets wurden ausgelassen.',
    shortenedCount_one: 'Bei {{count}} wurde Name oder Notiz gekürzt.',
    shortenedCount_other: 'Bei {{count}} wurde Name oder Notiz gekürzt.',
    exported_one: '{{count}} Punkt exportiert',
    exported_other: '{{count}} Punkte exportiert',
    exportedHint: 'Die Datei enthält auch deine Notizen.',
    exportFailed: 'Nichts exportiert',
    exportFailedHint:
      'Die Datei liess sich nicht schreiben. Wähle einen anderen Ort oder schaffe Platz.',
    importFailed: 'Nichts importiert',
    problems: {
      encoding: 'Der Text hat nicht die Codierung, die die Datei angibt. Speichere sie als UTF-8.',
      malformed:
        'Die Datei ist abgeschnitten oder kein gültiges XML (Zeile {{line}}). Exportiere sie erneut als GPX.',
      not_gpx: 'Das ist keine GPX-Datei. Exportiere deine Wegpunkte als GPX.',
      invalid_position:
        'Der Wegpunkt in Zeile {{line}} hat keine gültige Position. GPX verlangt Grad mit Dezimalpunkt.',
      limit_reached: 'Du hättest mehr als 5000 Punkte. Lösche einige oder teile die Datei auf.',
      too_large: 'Die Datei ist grösser als 20 MB. Exportiere die Wegpunkte ohne Tracks.',
      unreadable:
        'Die Datei liess sich nicht lesen. Liegt sie in einer Cloud, lade sie zuerst herunter.',
      storage_failed:
        'Der Speicher liess sich nicht beschreiben. Schaffe Platz und versuche es erneut.',
    },
  },
};
