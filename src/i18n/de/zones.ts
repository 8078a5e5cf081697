import type { zones as english } from '../en/zones';

export const zones: typeof english = {
  activity: {
    title: 'Aktivität',
    motor: 'Motor',
    sail: 'Segeln',
    windsurf: 'Windsurfen',
    kitesurf: 'Kitesurfen',
    wakeboard: 'Wakeboard',
    paddle: 'Paddeln',
    passenger: 'Fahrgast',
  },

  engine: {
    off: 'Motor aus',
    description: 'Keine Tempowarnung, wenn du nur segelst. Gilt bis zum Neustart der App.',
    sailWithEngine: 'Segeln mit Motor',
    sailWithoutEngine: 'Segeln, Motor aus',
  },
  sport: { windsurf: 'Windsurfen', kitesurf: 'Kitesurfen', wakeboard: 'Wakeboarden' },
  sportInSentence: { windsurf: 'Windsurfen', kitesurf: 'Kitesurfen', wakeboard: 'Wakeboarden' },
  type: {
    shore_speed: 'Uferzone mit Tempolimit',
    lock: 'Sperrzone',
    nature: 'Naturschutz',
    water_protection: 'Gewässerschutz',
    sport_ban: 'Sportverbot',
  },
  speed: {
    title: 'Tempo',
    spoken: 'Tempo {{speed}}, {{otherSpeed}}',
    unknown: 'Tempo unbekannt',
    swapHint: 'Tauscht die Einheiten',
  },
  toShore: 'Zum Ufer',
  status: {
    openWater: 'Offener See',
    shoreZone: 'Uferzone',
    overLimit: '+{{excess}} km/h',
    fix: { none: 'Suche GPS', poor: 'GPS schwach', stale: 'Kein GPS' },
  },
  situation: {
    no_position: 'Position unbekannt',
    outside_coverage: 'Fern vom See',
    on_land: 'An Land',
  },
  limitSign: 'Höchstgeschwindigkeit {{limit}} km/h',
  alert: {
    speeding: 'Langsamer',
    shoreLimit: 'Uferzone · max. {{limit}} km/h',
    closedArea: 'Sperrzone verlassen',
    shoreAhead: 'Uferzone voraus',
    shoreReached: 'Uferzone erreicht',
    closedAhead: 'Sperrzone voraus',
    protectedAhead: 'Schutzgebiet voraus',
    limit: 'Max. {{limit}} km/h',
    inDistance: 'In {{distance}} · {{subject}}',
  },
  rulesHere: 'Regeln hier',
  tapForRules: 'Tippe auf den See für die Regeln',
  rule: {
    none: 'Hier ist keine Einschränkung erfasst',
    passenger: 'Keine Warnungen für Fahrgäste',
    closed: 'Sperrzone · nicht befahren',
    no_riding: '{{sport}} ist hier verboten',
    launch_and_land_only: 'Nur Start und Landung · kürzester Weg',
    no_launching: 'Hier nicht starten oder landen',
    speed_limit: 'Höchstens {{limit}} km/h',
    speed_limit_shortest_route: '{{limit}} km/h · nur kürzester Weg zum Ufer',
    no_registered_boats: 'Keine eingelösten Boote oder Surfbretter',
    no_anchoring: 'Ankern ist hier verboten',
    no_disturbance: 'Schutzgebiet · Tiere nicht stören',
    riding_not_started: {
      clock: 'Fahrverbot bis {{time}}',
      sun: 'Fahrverbot bis Sonnenaufgang, {{time}}',
    },
    riding_ended: {
      clock: 'Fahrverbot seit {{time}}',
      sun: 'Fahrverbot seit Sonnenuntergang, {{time}}',
    },
    riding_ends: { clock: 'Schluss um {{time}}', sun: 'Schluss bei Sonnenuntergang, {{time}}' },
    guide_speed: {
      day: 'Richttempo {{speed}} km/h am Tag',
      night: 'Richttempo {{speed}} km/h in der Nacht',
    },
  },
  ruleText: {
    ridingHours:
      'Windsurfen, Kitesurfen und Schleppsport setzen Tageslicht und klare Sicht voraus. Vor 08:00 und nach 21:00 sind sie verboten.',
    guideSpeed:
      'Auf dem offenen See gilt für Motorschiffe eine Richtgeschwindigkeit von 50 km/h am Tag und 30 km/h in der Nacht. Sie ist kein festes Limit, deshalb warnt die App nicht.',
  },
  sheet: {
    offShore: '{{distance}} vom Ufer',
    atShore: 'Am Ufer',
    forCraft: 'Jetzt, für deine Aktivität: {{craft}}',
    zoneCount_one: '{{count}} Zone hier',
    zoneCount_other: '{{count}} Zonen hier',
    banned: 'Verboten',
    restricted: 'Eingeschränkt',
    inSeason: 'Gilt jetzt: {{first}} bis {{last}}',
    outOfSeason: 'Gilt heute nicht, nur vom {{first}} bis {{last}}',
    approximate: 'Genauer Umriss unbekannt; halte dich an die Bojen',
    source: 'Quelle: {{source}}',
    disclaimer:
      'Bojen, Tafeln, Sturmwarnleuchten und die Polizei gehen vor. Die App kennt weder Wassertiefen noch befristete Anordnungen.',
    lakeOnly:
      'Die App kennt nur die Regeln auf dem Vierwaldstättersee. Tippe auf den See, um sie zu sehen.',
    tapHint: 'Tippe in der Karte auf den See, um die Regeln an dieser Stelle zu sehen.',
    addPoint: 'Hier Punkt setzen',
  },
  layers: {
    title: 'Ebenen',
    zones: 'Zonen',
    note: 'Die blauen Bänder zeigen den Abstand zum Ufer, nicht die Tiefe. Ausgeblendete Ebenen warnen weiterhin.',
  },
};
