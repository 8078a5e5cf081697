export const settings = {
  saveFailed: 'Your last change applies now but could not be saved. Free some storage.',
  units: { title: 'Main speed unit', kmh: 'km/h', kn: 'Knots' },
  warnings: {
    title: 'Speed and zone warnings',
    sound: 'Sound',
    vibration: 'Vibration',
    hint: 'The anchor alarm always sounds and vibrates.',
  },
  theme: {
    title: 'Theme',
    automatic: 'Automatic',
    day: 'Day',
    dark: 'Dark',
    night: 'Night',
    hint: 'Night shows red on black, to keep your night vision.',
  },
  language: { title: 'Language', automatic: 'Device', en: 'English', de: 'Deutsch' },
  pointsHint:
    'Points are stored only on this device, and not in its backup. Export them to keep a copy.',
  about: {
    title: 'About',
    summary: 'Privacy, data sources and licences',
    disclaimer:
      'This app is an aid, not a nautical chart. It has no depths, storm warnings or temporary orders. Buoys, lights and the police prevail.',
    privacyTitle: 'Privacy',
    privacy: {
      position: {
        title: 'Your position and points',
        text: 'They stay on this device, unless you export or copy them. There is no account and no advertising.',
      },
      network: {
        title: 'When you are online',
        text: 'The app asks its server for departures, lake conditions and newer lake data. The server sees your IP address and the stations that you look up.',
      },
      crashes: {
        title: 'Crash reports',
        text: 'Crashes and error codes go to Firebase Crashlytics, with the device model and system version. They hold no position and no text of yours.',
      },
      google: {
        title: 'Google map',
        text: 'If you choose it under Layers, Google learns which area you look at. The lake chart needs no connection.',
      },
    },
    creditsTitle: 'Data sources',
    hydrology: {
      title: 'Water level and temperature',
      text: 'Federal Office for the Environment FOEN, Hydrologische Beobachtungen, data.bafu.admin.ch/dataproduct-water-observations',
    },
    licencesTitle: 'Open-source licences',
  },
};
