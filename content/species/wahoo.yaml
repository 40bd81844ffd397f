commonName: Wahoo
otherNames: [hoo, ono, peto]
scientificName: Acanthocybium solandri
family: Scombridae
category: pelagic
description:
  One of the fastest fish in the sea, with a first run that can empty a reel. It hits lures trolled at high speed and
  shears through anything but wire. Winter brings packs to the banks off Texas and Louisiana.
habitat: Blue water along weed lines, rips, deep rigs and the shelf edge.
foodValue: 5
foodNotes: White, dense and lean; sear it quickly, because it dries out.
typicalLengthIn: { min: 40, max: 64 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Cobalt bars down the sides', x: 606, y: 306 }
  - { text: 'Long, beak-like snout', x: 84, y: 307 }
  - { text: 'Long, low first dorsal fin', x: 480, y: 216 }
  - { text: 'Stiff, nearly upright tail', x: 1108, y: 250 }
hazards:
  - kind: handling
    text: The scissor jaws cause serious wounds with the lightest brush, so stand well clear.
