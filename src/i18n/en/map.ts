export const map = {
  layers: 'Layers',
  anchor: 'Anchor',
  anchorArmed: 'Anchor watch armed, {{distance}} m from the anchor',
  anchorOutside: 'Anchor watch armed, outside the circle, {{distance}} m from the anchor',
  anchorInterrupted: 'Anchor watch interrupted',
  centre: 'Centre',
  centreFollowing: 'Centre, following your position',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  scale: 'Scale: {{length}}',
  credits: '© {{publisher}} and others',
  offline: 'Offline – lake data from {{date}}',
  outsideCoverage: 'Outside coverage',
  showLake: 'Show lake',
  hideBan: 'Hide this ban',
  placesHere: '{{count}} places here',
  morePlaces: 'And {{count}} more. Search finds them by name.',
  tools: {
    search: { label: 'Search', name: 'Search' },
    nearestPort: { label: 'Nearest port', name: 'Nearest port' },
    addPoint: { label: 'Add point', name: 'Add point here' },
  },
  permission: {
    request: 'Use my location',
    undetermined: {
      title: 'See yourself on the lake',
      message: 'Speed and zone warnings need your location. It stays on this device.',
    },
    denied: {
      title: 'Location is off',
      message: 'The map works, but without your position, speed or warnings.',
    },
    approximate: {
      title: 'Approximate location only',
      message: 'Turn on precise location to get your speed and zone warnings.',
    },
  },
};
