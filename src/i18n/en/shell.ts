export const shell = {
  appName: 'Lake Lucerne',
  armedBadge: 'Armed',
  lakeDataDate: 'Lake data from {{date}}',
  drawer: {
    Map: 'Map',
    Points: 'My points',
    AnchorWatch: 'Anchor watch',
    Ports: 'Ports',
    Stations: 'Boat stations',
    Landmarks: 'Landmarks',
    Conditions: 'Conditions',
    Info: 'Info',
    Settings: 'Settings',
  },
  recovery: {
    render: {
      title: 'This screen could not be shown',
      message: 'Your points are untouched, and an armed anchor watch keeps running.',
    },
    pack: {
      title: 'The lake data could not be set up',
      message:
        'Free some storage on this device, then try again. Your points are untouched. The anchor watch is not running.',
    },
    database: {
      title: 'Your saved data could not be opened',
      message:
        'The storage may be full, or the file with your points and settings is damaged. The file is kept as it is. The anchor watch is not running.',
    },
    startEmpty: 'Start with empty data',
    confirmTitle: 'Start with empty data?',
    confirmLabel: 'Start empty',
    confirmMessage:
      'The app starts without your points and settings. The old file stays on this device under another name.',
  },
};
