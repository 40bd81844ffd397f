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
  - { text: 'Rounded tip on a tall dorsal fin', x: 420, y: 116 }
  - { text: 'Dark spots on the dorsal fin', x: 440, y: 196 }
  - { text: 'Rounded anal fin, with the vent just ahead of it', x: 770, y: 418 }
hazards:
  - kind: handling
    text: Control the bill with a gloved hand and point it away from you.
  - kind: eating
    text: Like its larger cousin, it holds a lot of mercury.
