export const anchor = {
  title: 'Anchor watch',
  metres: '{{value}} m',
  status: {
    off: 'Off',
    arming: 'Arming…',
    armed: 'Armed since {{time}}',
    interrupted: 'Interrupted',
    silenced: 'Armed · silenced for {{seconds}} s',
  },
  map: {
    description: 'Map of the swing circle, radius {{radius}} metres',
    north: 'N',
    east: 'E',
    south: 'S',
    west: 'W',
    track: 'Last 2 h',
    dragHint: 'Move the anchor',
    threshold: 'Alarm at {{distance}} m',
  },
  readout: {
    distance: 'Distance to anchor',
    ofRadius: 'of {{radius}} m',
    accuracy: 'GPS accuracy',
    fixAgeSeconds: 'Fix {{value}} s ago',
    fixAgeMinutes: 'Fix {{value}} min ago',
    poorFix: 'Too imprecise',
    noFix: 'No fix yet',
  },
  radius: { label: 'Radius', decrease: 'Decrease radius', increase: 'Increase radius' },
  arm: 'Arm',
  armAnyway: 'Arm anyway',
  armBlocked: {
    noFix: 'Waiting for GPS. Arming needs a position from the last 10 seconds.',
    poorFix: 'GPS is too imprecise to arm. Give the device a clear view of the sky.',
  },
  useMyPosition: 'Use my position',
  stop: {
    hold: 'Hold to stop',
    keepHolding: 'Keep holding',
    confirmTitle: 'Stop the anchor watch?',
    confirmMessage: 'No alarm will sound if the anchor drags.',
    confirm: 'Stop the watch',
  },
  adjust: {
    open: 'Adjust',
    title: 'Adjust anchor and radius',
    position: 'Anchor position',
    positionHint: 'Where the anchor lies, seen from the boat.',
    noFix: 'Setting the anchor needs a current GPS position.',
    bearing: 'Bearing (° true)',
    distance: 'Distance (m)',
    setAnchor: 'Set anchor',
    suggestion: 'Suggested radius',
    suggestionHint: 'Rode plus boat length. The alarm adds the GPS accuracy by itself.',
    rodeLength: 'Rode paid out (m)',
    boatLength: 'Boat length (m)',
    useSuggestion: 'Use suggested radius',
    useRadius: 'Use radius {{radius}} m',
    tooLarge: 'Your boat can swing {{radius}} m. The largest radius is {{max}} m.',
    outOfRange: 'Enter a number from {{min}} to {{max}}',
  },
  move: {
    title: 'Move the anchor by {{distance}} m?',
    message: 'The watch stays armed and measures from the new position.',
    confirm: 'Move anchor',
  },
  test: {
    start: 'Test alarm',
    title: 'Would this wake you?',
    message:
      'The alarm is sounding now. Turn the volume up, and disconnect headphones and Bluetooth speakers.',
    heard: 'Yes, loud enough',
    end: 'End test',
  },
  readiness: {
    title: 'Ready for the night?',
    summary: {
      volume: 'Volume {{percent}}%',
      tested: 'Alarm tested',
      untested: 'Test the alarm',
      charging: 'Charging',
      battery: 'Battery {{percent}}%',
      screenOffReady: 'Screen-off OK',
      screenOffProblem: 'Check settings',
    },
    location: {
      title: 'Location with the screen off',
      ready: 'Precise location is on at all times.',
      problem: 'Set location to “Always” and “Precise”. The watch cannot run without it.',
    },
    notifications: {
      title: 'Notifications',
      ready: 'You are warned if the system ends the app.',
      problem: 'Turn them on, or nothing warns you if the system ends the app.',
    },
    exactAlarms: {
      title: 'Alarms and reminders',
      ready: 'If the watch stops, you are warned on time.',
      problem: 'Turn them on, or the warning that the watch has stopped can come late.',
    },
    batteryOptimization: {
      title: 'Battery optimisation',
      ready: 'Off for this app.',
      problem: 'Turn it off for this app, or the system may pause the watch.',
    },
    battery: {
      title: 'Battery {{percent}}%',
      ready: 'GPS uses a lot of power, so charge overnight. You are warned at 15%.',
      problem: 'Connect a charger. This will not last the night.',
    },
    volume: {
      title: 'Volume {{percent}}%',
      ready:
        'The alarm also sounds in silent mode. The warning that the app was ended does not, so turn silent mode off.',
      problem: 'Turn it up to at least 50% with the volume buttons.',
    },
    alarmTest: {
      title: 'Alarm volume',
      ready: 'Tested. The alarm uses the same volume as your alarm clock.',
      problem: 'The app cannot read the alarm volume. Test it once before arming.',
    },
  },
  disclosure: {
    message:
      'To watch your anchor, this app uses your location even when it is closed or not in use. Your position stays on this device. When asked, choose “Always” or “All the time”.',
    accept: 'Continue',
  },
  failure: {
    permission: {
      title: 'Background location needed',
      message:
        'The watch follows your boat while you sleep and the screen is off. In the settings, set location to “Always” or “All the time”, and turn on “Precise”. Your position stays on this device. The watch is off.',
    },
    noFix: {
      title: 'No current GPS position',
      message: 'The watch is off. Wait for a new position, then arm it again.',
    },
    sound: {
      title: 'The alarm sound could not be loaded',
      message: 'The watch is off, because it could not wake you. Restart the app and try again.',
    },
    service: {
      title: 'The watch cannot run with the screen off',
      message:
        'The system refused to keep the app running, so the watch is off. Keep the app open and try again, or lift its battery restrictions in the settings.',
    },
    storage: {
      title: 'The watch could not be saved',
      message:
        'The watch is off, because it could not resume after a restart. Free some storage and try again.',
    },
  },
  notice: {
    permissionLost: 'Location is no longer set to “Always” and “Precise”. The watch cannot run.',
    serviceLost: 'The watch is not running with the screen off. It keeps trying to restart.',
    saveFailing: 'Changes are not being saved. The watch runs on. Free some storage.',
    watchdogFailing: 'You will not be warned if the system ends the app. Check notifications.',
  },
  alarm: {
    silence: 'Silence',
    silenceHint: 'Silences this alarm for 60 s. The watch stays armed.',
    fromAnchor: 'from the anchor · radius {{radius}} m',
    withoutFix: 'without a usable position',
    gpsReturned: 'GPS is back. Check your position.',
    dragging: {
      title: 'Anchor dragging',
      advice: 'The boat left its circle. Check your position.',
    },
    gps_lost: { title: 'GPS lost', advice: 'The watch cannot see the boat. Check your position.' },
    interrupted: {
      title: 'Watch interrupted',
      advice: 'The watch cannot run with the screen off. Check your position.',
    },
  },
  report: {
    gap: {
      title: 'The anchor watch was interrupted',
      message:
        'The app was not running from {{start}} to {{end}}, so nothing watched your boat. Check your position.',
    },
    unreadable: {
      title: 'The saved anchor watch could not be read',
      message: 'If you are at anchor, nothing is watching your boat. Arm the watch again.',
    },
    stopNotSaved: {
      title: 'Stopped, but not saved',
      message:
        'The watch is off, but the storage may be full. Free some space, or the watch may start again when you next open the app.',
    },
    acknowledge: 'Understood',
  },
  notification: {
    alarmChannel: 'Anchor alarm',
    warningChannel: 'Anchor watch warnings',
    service: {
      title: 'Anchor watch is armed',
      body: 'Watching your position with the screen off.',
    },
    watchdog: {
      title: 'Anchor watch has stopped',
      body: 'Nothing is watching your boat. Open the app to resume.',
    },
    battery: { title: 'Battery low', body: 'Connect a charger, or the anchor watch will stop.' },
    volume: { title: 'Volume low', body: 'Turn it up, or the anchor alarm may not wake you.' },
  },
};
