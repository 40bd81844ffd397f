commonName: Red Hind
otherNames: [strawberry grouper, strawberry]
scientificName: Epinephelus guttatus
family: Epinephelidae
category: reef
description:
  A small, polka-dotted grouper that perches by its hole watching for crabs. It darts out for cut bait or a small jig
  and is usually a bonus on a snapper trip.
habitat: Coral and rocky reefs in clear water, mainly off south Florida and on the offshore banks.
foodValue: 4
foodNotes: Firm and white, with a hint of the shellfish that it eats.
typicalLengthIn: { min: 12, max: 20 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Wide black borders on the tail and rear fins', x: 1118, y: 309 }
  - { text: 'Red spots on a pale body, with no dark saddles', x: 600, y: 270 }
  - { text: 'Yellow tips on the dorsal spines', x: 470, y: 116 }
hazards:
  - kind: eating
    text: Reef fish from the tropics now and then carry ciguatera.
