commonName: Lemon Shark
otherNames: [lemon]
scientificName: Negaprion brevirostris
family: Carcharhinidae
category: shark
description:
  A sandy-colored shark that prowls water barely deep enough to cover it, and can be sight-cast with cut bait or a big
  fly. It is protected in some Gulf waters and not in others, so check the regulations for the place where you are
  fishing.
habitat: Flats, mangrove shores and passes, especially in south Florida.
foodValue: 2
foodNotes: Edible where harvest is legal, though few people keep one.
typicalLengthIn: { min: 54, max: 90 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'Two dorsal fins of almost equal size', x: 806, y: 226 }
  - { text: 'Yellow-brown back', x: 600, y: 272 }
  - { text: 'Short, broad, flattened snout', x: 76, y: 306 }
hazards:
  - kind: handling
    text: It can bend far enough to bite its own tail, and whoever is holding it.
  - kind: eating
    text: A long life in coastal water leaves it high in mercury.
