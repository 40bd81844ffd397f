commonName: Bigeye Tuna
otherNames: [bigeye, ahi]
scientificName: Thunnus obesus
family: Scombridae
category: pelagic
description:
  A plump tuna that spends the day in cold depths and rises after dark. It is an uncommon Gulf catch, typically hooked
  at dusk or dawn by crews fishing for yellowfin.
habitat: The open ocean past the shelf, over canyons and near the deepest platforms.
foodValue: 5
foodNotes: Fattier than yellowfin and prized raw.
typicalLengthIn: { min: 42, max: 70 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Very large eye in a big head', x: 168, y: 274 }
  - { text: 'Short second dorsal and anal fins, even on big fish', x: 690, y: 150 }
  - { text: 'Yellow finlets with black edges', x: 838, y: 246 }
  - { text: 'Long pectoral fin on a barrel-shaped body', x: 570, y: 286 }
hazards:
  - kind: eating
    text: It is on the FDA's list of high-mercury fish for children and pregnant or nursing women to avoid.
