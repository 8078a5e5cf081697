- title:
    en: To be seen
    de: Sichtbare Zeichen
  signals:
    - picture: distress-raised-arms
      name:
        en: Both arms
        de: Beide Arme
      meaning:
        en: Stretch them out, and slowly raise and lower them.
        de: Streck sie seitlich aus, und heb und senk sie langsam.
    - picture: distress-circling-flag
      name:
        en: Circling flag or light
        de: Kreisende Flagge oder Licht
      meaning:
        en: Swing a red flag, a light or another object in a circle.
        de: Schwenk eine rote Flagge, ein Licht oder einen anderen Gegenstand im Kreis.
    - picture: distress-red-flare
      name:
        en: Red flare
        de: Rotes Leuchtsignal
      meaning:
        en: Fire red rockets, or show a red flare.
        de: Schiess rote Raketen ab oder zeig eine rote Fackel.

- title:
    en: To be heard
    de: Hörbare Zeichen
  signals:
    - picture: distress-long-blasts
      name:
        en: Long blasts
        de: Lange Töne
      meaning:
        en: Sound a series of long blasts.
        de: Gib eine Folge langer Töne ab.
    - picture: distress-sos
      name:
        en: SOS
        de: SOS
      meaning:
        en: Three short, three long, three short, by sound or by light.
        de: Dreimal kurz, dreimal lang, dreimal kurz, mit Schall oder Licht.
    - picture: distress-bell
      name:
        en: Bell
        de: Glocke
      meaning:
        en: Strike a bell repeatedly.
        de: Schlag wiederholt eine Glocke an.
