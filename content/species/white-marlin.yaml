commonName: White Marlin
otherNames: [whitey, marlin]
scientificName: Kajikia albida
family: Istiophoridae
category: pelagic
description:
  A light, finicky billfish that lights up neon blue as it swats at a teaser. Drop a small ballyhoo back to it on a
  circle hook and expect more time in the air than in the water.
habitat: Open ocean near the shelf edge, with a late-summer run around De Soto Canyon.
foodValue: 2
foodNotes: Valued for the fight and almost never brought to the table.
typicalLengthIn: { min: 58, max: 72 }
bodyType: generic
lengthType: lowerJawFork
protection: none
markPoints:
  - { text: 'Rounded tip on a tall dorsal fin', x: 410, y: 150 }
  - { text: 'Dark spots on the dorsal fin', x: 520, y: 220 }
  - { text: 'Rounded pectoral and anal fins', x: 770, y: 390 }
hazards:
  - kind: handling
    text: Control the bill with a gloved hand and point it away from you.
  - kind: eating
    text: Like its larger cousin, it holds a lot of mercury.
