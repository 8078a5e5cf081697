import type { map as english } from '../en/map';

export const map: typeof english = {
  layers: 'Ebenen',
  anchor: 'Anker',
  anchorArmed: 'Ankerwache aktiv, {{distance}} m vom Anker',
  anchorOutside: 'Ankerwache aktiv, ausserhalb des Kreises, {{distance}} m vom Anker',
  anchorInterrupted: 'Ankerwache unterbrochen',
  centre: 'Standort',
  centreFollowing: 'Standort, die Karte folgt dir',
  zoomIn: 'Vergrössern',
  zoomOut: 'Verkleinern',
  scale: 'Massstab: {{length}}',
  credits: '© {{publisher}} und weitere',
  offline: 'Offline – Seedaten vom {{date}}',
  outsideCoverage: 'Ausserhalb des Seegebiets',
  showLake: 'See zeigen',
  hideBan: 'Dieses Verbot ausblenden',
  placesHere: '{{count}} Orte hier',
  morePlaces: 'Und {{count}} weitere. Die Suche findet sie nach Namen.',
  tools: {
    search: { label: 'Suche', name: 'Suche' },
    nearestPort: { label: 'Nächster Hafen', name: 'Nächster Hafen' },
    addPoint: { label: 'Punkt setzen', name: 'Hier einen Punkt setzen' },
  },
  permission: {
    request: 'Standort verwenden',
    undetermined: {
      title: 'Sieh, wo du auf dem See bist',
      message: 'Tempo und Zonenwarnungen brauchen deinen Standort. Er bleibt auf diesem Gerät.',
    },
    denied: {
      title: 'Standort ist aus',
      message: 'Die Karte funktioniert, aber ohne Position, Tempo und Warnungen.',
    },
    approximate: {
      title: 'Nur ungefährer Standort',
      message: 'Schalte den genauen Standort ein, um Tempo und Zonenwarnungen zu erhalten.',
    },
  },
};
