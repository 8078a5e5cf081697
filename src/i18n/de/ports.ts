import type { ports as english } from '../en/ports';

export const ports: typeof english = {
  guestBerthsOnly: 'Nur mit Gästeplätzen',
  portCount_one: '{{count}} Hafen',
  portCount_other: '{{count}} Häfen',
  order: { byDistance: 'nach Entfernung', byName: 'nach Namen, solange die GPS-Position fehlt' },
  empty: {
    title: 'Kein Hafen passt',
    message: 'Wir kennen keinen Hafen, der all das bietet. Entferne einen Filter oder zeig alle.',
    showAll: 'Alle zeigen',
  },
  type: { harbour: 'Hafen', guest_jetty: 'Gästesteg' },
  row: {
    moorings_one: '{{count}} Liegeplatz',
    moorings_other: '{{count}} Liegeplätze',
    guestBerths_one: '{{count}} Gästeplatz',
    guestBerths_other: '{{count}} Gästeplätze',
    hasGuestBerths: 'Mit Gästeplätzen',
    noGuestBerths: 'Keine Gästeplätze',
    guestBerthsUnknown: 'Gästeplätze unbekannt',
    unconfirmed: '{{text}} (unbestätigt)',
  },
  moorings: 'Liegeplätze',
  guestBerths: 'Gästeplätze',
  depth: 'Tiefe',
  yes: 'Ja',
  no: 'Keine',
  facilities: 'Ausstattung',
  facility: {
    fuel: 'Tankstelle',
    water: 'Wasser',
    power: 'Strom',
    toilet: 'WC',
    shower: 'Dusche',
    pump_out: 'Absauganlage',
    crane: 'Kran',
    slipway: 'Rampe',
    restaurant: 'Restaurant',
  },
  note: 'Gut zu wissen',
  phone: 'Telefon',
  website: 'Website',
  approximatePosition:
    'Die Karte zeigt nur die ungefähre Lage. Halte vor Ort Ausschau nach den Plätzen.',
  unconfirmedValues:
    'Angaben mit «Unbestätigt» konnten wir nicht prüfen. Frag nach, bevor du dich darauf verlässt.',
  visitingRules: { title: 'Regeln für Gastschiffe', summary: 'Vignette, Reinigung, Liegedauer' },
};
