commonName: Atlantic Spadefish
otherNames: [spadefish, spade, angelfish]
scientificName: Chaetodipterus faber
family: Ephippidae
category: reef
description:
  A disk-shaped fish that mills around structure in big, slow schools. It eats jellyfish, so tempt it with a bit of
  jelly, clam or shrimp on a small hook. Turned sideways, it pulls like something much larger.
habitat: Rigs, buoys, wrecks and piers, from the passes out across the shelf.
foodValue: 3
foodNotes: Good grilled fresh, with the dark meat trimmed off.
typicalLengthIn: { min: 10, max: 18 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Four to six black bars, fading with age', x: 618, y: 300 }
  - { text: 'Tall, swept-back dorsal and anal fins', x: 760, y: 84 }
  - { text: 'Round, flat body with a blunt face', x: 254, y: 310 }
