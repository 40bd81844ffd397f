commonName: Blacktip Shark
otherNames: [blacktip]
scientificName: Carcharhinus limbatus
family: Carcharhinidae
category: shark
description:
  A quick, stocky shark that follows mullet and menhaden schools and leaps when hooked. It is one of the few sharks that
  will readily chase down a plug or a fly.
habitat: Beaches, passes and bay mouths, and behind working shrimp boats.
foodValue: 4
foodNotes: Among the best sharks to eat, with white steaks that grill well after prompt bleeding.
typicalLengthIn: { min: 36, max: 60 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Anal fin pale, with no black tip', x: 822, y: 368 }
  - { text: 'Black tips on the pectoral fins and lower tail', x: 440, y: 496 }
  - { text: 'Dorsal fin starts over the rear of the pectoral base', x: 394, y: 216 }
  - { text: 'Pale band along the flank', x: 590, y: 322 }
hazards:
  - kind: handling
    text: It stays lively at the boat and twists fast, so use a long-handled dehooker.
  - kind: eating
    text: Shark meat is high in mercury and unsuitable for children or during pregnancy.
