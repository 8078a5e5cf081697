export const search = {
  label: 'Search the lake',
  filter: 'Show',
  nearby: 'Near you',
  aroundLake: 'Around the lake',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message:
      'Try the name of a town, port, boat station, landmark or zone, or a topic such as “storm”.',
    searchAll: 'Search everything',
  },
  kinds: {
    port: 'Port',
    station: 'Boat station',
    landmark: 'Landmark',
    town: 'Town',
    zone: 'Zone',
    point: 'My point',
    article: 'Info',
    conditions: 'Conditions',
  },
  filters: {
    all: 'All',
    port: 'Ports',
    station: 'Boat stations',
    landmark: 'Landmarks',
    town: 'Towns',
    zone: 'Zones',
    point: 'My points',
    article: 'Info',
  },
};
