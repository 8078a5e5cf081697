- title:
    en: Orange flashing light
    de: Oranges Blinklicht
  signals:
    - picture: storm-light
      code: H.1
      flashesPerMinute: 40
      name:
        en: Strong-wind warning
        de: Starkwindwarnung
      meaning:
        en: >-
          Gusts of 25 to 33 kn (46 to 61 km/h). Put on life jackets, and make for shelter if you
          are in any doubt.
        de: >-
          Böen von 25 bis 33 kn (46 bis 61 km/h). Lass alle eine Weste anziehen und such im
          Zweifel Schutz.
    - picture: storm-light
      code: H.2
      flashesPerMinute: 90
      name:
        en: Storm warning
        de: Sturmwarnung
      meaning:
        en: Gusts above 33 kn (61 km/h). Head for a harbour or a sheltered shore now.
        de: Böen über 33 kn (61 km/h). Steuere jetzt einen Hafen oder ein geschütztes Ufer an.
