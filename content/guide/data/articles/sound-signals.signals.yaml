- title:
    en: Manoeuvres
    de: Manöver
  signals:
    - picture: sound-one-long
      name:
        en: One long
        de: Ein langer Ton
      meaning:
        en: >-
          Attention, or “I am holding my course”. Also given when leaving a harbour or passing a
          bridge.
        de: >-
          Achtung, oder «Ich halte meinen Kurs». Auch bei der Hafenausfahrt und vor einer Brücke.
    - picture: sound-one-short
      name:
        en: One short
        de: Ein kurzer Ton
      meaning:
        en: “I am turning to starboard.”
        de: «Ich drehe nach Steuerbord.»
    - picture: sound-two-short
      name:
        en: Two short
        de: Zwei kurze Töne
      meaning:
        en: >-
          “I am turning to port.” From an oncoming boat it also asks to pass starboard to
          starboard: repeat the signal in reply.
        de: >-
          «Ich drehe nach Backbord.» Beim Begegnen: «Wir passieren Steuerbord an Steuerbord.»
          Antworte mit demselben Zeichen.
    - picture: sound-three-short
      name:
        en: Three short
        de: Drei kurze Töne
      meaning:
        en: “My engine is going astern.”
        de: «Meine Maschine geht rückwärts.»
    - picture: sound-four-short
      name:
        en: Four short
        de: Vier kurze Töne
      meaning:
        en: “I cannot manoeuvre.”
        de: «Ich bin manövrierunfähig.»
    - picture: sound-very-short-series
      name:
        en: A series of very short
        de: Folge sehr kurzer Töne
      meaning:
        en: Danger of collision.
        de: Gefahr eines Zusammenstosses.
    - picture: sound-three-long
      name:
        en: Three long
        de: Drei lange Töne
      meaning:
        en: A priority vessel, or a vessel in distress, is entering the harbour.
        de: Ein Vorrangschiff oder ein Schiff in Not fährt in den Hafen ein.

- title:
    en: In poor visibility
    de: Bei schlechter Sicht
  signals:
    - picture: sound-one-long
      name:
        en: One long, at least once a minute
        de: Ein langer Ton, mindestens jede Minute
      meaning:
        en: A vessel is under way.
        de: Ein Schiff ist in Fahrt.
    - picture: sound-two-long
      name:
        en: Two long, at least once a minute
        de: Zwei lange Töne, mindestens jede Minute
      meaning:
        en: A priority vessel is under way.
        de: Ein Vorrangschiff ist in Fahrt.
    - picture: sound-two-short
      name:
        en: Two short, three times a minute
        de: Zwei kurze Töne, dreimal pro Minute
      meaning:
        en: A fixed installation. It may also sound a continuous bell or siren.
        de: Eine feste Anlage. Sie kann auch dauernd läuten oder eine Sirene einsetzen.
