import type { anchor as english } from '../en/anchor';

export const anchor: typeof english = {
  title: 'Ankerwache',
  metres: '{{value}} m',
  status: {
    off: 'Aus',
    arming: 'Wird aktiviert…',
    armed: 'Aktiv seit {{time}}',
    interrupted: 'Unterbrochen',
    silenced: 'Aktiv · noch {{seconds}} s stumm',
  },
  map: {
    description: 'Karte des Schwojkreises, Radius {{radius}} Meter',
    north: 'N',
    east: 'O',
    south: 'S',
    west: 'W',
    track: 'Letzte 2 h',
    dragHint: 'Anker verschieben',
    threshold: 'Alarm ab {{distance}} m',
  },
  readout: {
    distance: 'Distanz zum Anker',
    ofRadius: 'von {{radius}} m',
    accuracy: 'GPS-Genauigkeit',
    fixAgeSeconds: 'Vor {{value}} s',
    fixAgeMinutes: 'Vor {{value}} min',
    poorFix: 'Zu ungenau',
    noFix: 'Keine Position',
  },
  radius: { label: 'Radius', decrease: 'Radius verkleinern', increase: 'Radius vergrössern' },
  arm: 'Aktivieren',
  armAnyway: 'Trotzdem aktivieren',
  armBlocked: {
    noFix: 'Warten auf GPS. Zum Aktivieren braucht es eine Position der letzten 10 Sekunden.',
    poorFix: 'GPS ist zum Aktivieren zu ungenau. Gib dem Gerät freie Sicht zum Himmel.',
  },
  useMyPosition: 'Meine Position',
  stop: {
    hold: 'Stopp: halten',
    keepHolding: 'Weiter halten',
    confirmTitle: 'Ankerwache beenden?',
    confirmMessage: 'Es ertönt kein Alarm mehr, wenn der Anker slippt.',
    confirm: 'Wache beenden',
  },
  adjust: {
    open: 'Anpassen',
    title: 'Anker und Radius anpassen',
    position: 'Ankerposition',
    positionHint: 'Wo der Anker liegt, vom Boot aus gesehen.',
    noFix: 'Zum Setzen des Ankers braucht es eine aktuelle GPS-Position.',
    bearing: 'Peilung (° rw)',
    distance: 'Distanz (m)',
    setAnchor: 'Anker setzen',
    suggestion: 'Empfohlener Radius',
    suggestionHint: 'Kette oder Leine plus Bootslänge. Die GPS-Genauigkeit rechnet der Alarm dazu.',
    rodeLength: 'Kette, Leine (m)',
    boatLength: 'Bootslänge (m)',
    useSuggestion: 'Empfehlung übernehmen',
    useRadius: 'Radius {{radius}} m übernehmen',
    tooLarge: 'Dein Boot kann {{radius}} m weit schwojen. Der grösste Radius ist {{max}} m.',
    outOfRange: 'Gib eine Zahl von {{min}} bis {{max}} ein',
  },
  move: {
    title: 'Anker um {{distance}} m verschieben?',
    message: 'Die Wache bleibt aktiv und misst ab der neuen Position.',
    confirm: 'Anker verschieben',
  },
  test: {
    start: 'Alarm testen',
    title: 'Würde dich das wecken?',
    message:
      'Der Alarm ertönt jetzt. Stell die Lautstärke hoch und trenne Kopfhörer und Bluetooth-Lautsprecher.',
    heard: 'Ja, laut genug',
    end: 'Test beenden',
  },
  readiness: {
    title: 'Bereit für die Nacht?',
    summary: {
      volume: 'Ton {{percent}}%',
      tested: 'Ton getestet',
      untested: 'Ton testen',
      charging: 'Lädt',
      battery: 'Akku {{percent}}%',
      screenOffReady: 'Standby OK',
      screenOffProblem: 'Standby prüfen',
    },
    location: {
      title: 'Standort bei ausgeschaltetem Bildschirm',
      ready: 'Der genaue Standort ist immer verfügbar.',
      problem: 'Stell den Standort auf «Immer» und «Genau». Sonst kann die Wache nicht laufen.',
    },
    notifications: {
      title: 'Mitteilungen',
      ready: 'Du wirst gewarnt, wenn das System die App beendet.',
      problem: 'Schalte sie ein, sonst warnt dich nichts, wenn das System die App beendet.',
    },
    exactAlarms: {
      title: 'Wecker und Erinnerungen',
      ready: 'Fällt die Wache aus, wirst du pünktlich gewarnt.',
      problem: 'Schalte sie ein, sonst kann die Warnung vor einem Ausfall zu spät kommen.',
    },
    batteryOptimization: {
      title: 'Akku-Optimierung',
      ready: 'Für diese App ausgeschaltet.',
      problem: 'Schalte sie für diese App aus, sonst kann das System die Wache anhalten.',
    },
    battery: {
      title: 'Akku {{percent}}%',
      ready: 'GPS braucht viel Strom, lade also über Nacht. Bei 15% wirst du gewarnt.',
      problem: 'Schliess ein Ladegerät an. Das reicht nicht für die Nacht.',
    },
    volume: {
      title: 'Lautstärke {{percent}}%',
      ready:
        'Der Alarm ertönt auch im Stummmodus, die Warnung bei beendeter App aber nicht. Schalte ihn deshalb aus.',
      problem: 'Stell sie mit den Lautstärketasten auf mindestens 50%.',
    },
    alarmTest: {
      title: 'Alarmlautstärke',
      ready: 'Getestet. Der Alarm ist so laut wie dein Wecker.',
      problem:
        'Die App kann die Weckerlautstärke nicht lesen. Teste sie einmal vor dem Aktivieren.',
    },
  },
  disclosure: {
    message:
      'Für die Ankerwache verwendet diese App deinen Standort auch dann, wenn sie geschlossen ist oder nicht benutzt wird. Deine Position bleibt auf diesem Gerät. Wähle bei der Nachfrage «Immer».',
    accept: 'Weiter',
  },
  failure: {
    permission: {
      title: 'Standort «Immer» nötig',
      message:
        'Die Wache verfolgt dein Boot, während du schläfst und der Bildschirm aus ist. Stell in den Einstellungen den Standort auf «Immer» und «Genau». Deine Position bleibt auf diesem Gerät. Die Wache ist aus.',
    },
    noFix: {
      title: 'Keine aktuelle GPS-Position',
      message: 'Die Wache ist aus. Warte auf eine neue Position und aktiviere sie dann erneut.',
    },
    sound: {
      title: 'Der Alarmton liess sich nicht laden',
      message:
        'Die Wache ist aus, weil sie dich nicht wecken könnte. Starte die App neu und versuch es nochmals.',
    },
    service: {
      title: 'Die Wache kann nicht im Hintergrund laufen',
      message:
        'Das System lässt die App nicht weiterlaufen, darum ist die Wache aus. Lass die App offen und versuch es nochmals, oder heb ihre Akku-Einschränkungen in den Einstellungen auf.',
    },
    storage: {
      title: 'Die Wache liess sich nicht speichern',
      message:
        'Die Wache ist aus, weil sie nach einem Neustart nicht weiterlaufen könnte. Gib Speicher frei und versuch es nochmals.',
    },
  },
  notice: {
    permissionLost:
      'Der Standort steht nicht mehr auf «Immer» und «Genau». Die Wache kann nicht laufen.',
    serviceLost:
      'Die Wache läuft bei ausgeschaltetem Bildschirm nicht. Sie versucht weiter, neu zu starten.',
    saveFailing: 'Änderungen werden nicht gespeichert. Die Wache läuft weiter. Gib Speicher frei.',
    watchdogFailing:
      'Du wirst nicht gewarnt, wenn das System die App beendet. Prüfe die Mitteilungen.',
  },
  alarm: {
    silence: 'Stumm',
    silenceHint: 'Dieser Alarm bleibt 60 s stumm. Die Wache bleibt aktiv.',
    fromAnchor: 'vom Anker · Radius {{radius}} m',
    withoutFix: 'ohne brauchbare Position',
    gpsReturned: 'GPS ist wieder da. Prüfe deine Position.',
    dragging: {
      title: 'Anker slippt',
      advice: 'Das Boot hat seinen Kreis verlassen. Prüfe deine Position.',
    },
    gps_lost: {
      title: 'GPS verloren',
      advice: 'Die Wache sieht das Boot nicht. Prüfe deine Position.',
    },
    interrupted: {
      title: 'Wache unterbrochen',
      advice: 'Die Wache kann nicht im Hintergrund laufen. Prüfe deine Position.',
    },
  },
  report: {
    gap: {
      title: 'Die Ankerwache war unterbrochen',
      message:
        'Die App lief von {{start}} bis {{end}} nicht, dein Boot war also unbewacht. Prüfe deine Position.',
    },
    unreadable: {
      title: 'Die gespeicherte Ankerwache ist nicht lesbar',
      message: 'Falls du vor Anker liegst, ist dein Boot unbewacht. Aktiviere die Wache erneut.',
    },
    stopNotSaved: {
      title: 'Beendet, aber nicht gespeichert',
      message:
        'Die Wache ist aus, doch der Speicher ist vielleicht voll. Gib Speicher frei, sonst kann die Wache beim nächsten Öffnen der App wieder starten.',
    },
    acknowledge: 'Verstanden',
  },
  notification: {
    alarmChannel: 'Ankeralarm',
    warningChannel: 'Warnungen der Ankerwache',
    service: {
      title: 'Ankerwache ist aktiv',
      body: 'Deine Position wird auch bei ausgeschaltetem Bildschirm überwacht.',
    },
    watchdog: {
      title: 'Ankerwache ausgefallen',
      body: 'Dein Boot ist unbewacht. Öffne die App, um fortzufahren.',
    },
    battery: {
      title: 'Akku fast leer',
      body: 'Schliess ein Ladegerät an, sonst fällt die Ankerwache aus.',
    },
    volume: {
      title: 'Lautstärke zu niedrig',
      body: 'Stell sie höher, sonst weckt dich der Ankeralarm vielleicht nicht.',
    },
  },
};
