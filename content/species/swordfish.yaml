commonName: Swordfish
otherNames: [sword, broadbill]
scientificName: Xiphias gladius
family: Xiphiidae
category: pelagic
description:
  A big-eyed hunter that feeds in the dark depths by day and near the surface by night. Its bite on a deep squid bait is
  a barely visible tap, and the fight that follows can last for hours.
habitat: Canyons, humps and steep slopes far beyond the shelf edge.
foodValue: 5
foodNotes: Meaty, juicy steaks that were made for the grill.
typicalLengthIn: { min: 50, max: 84 }
bodyType: generic
lengthType: lowerJawFork
protection: none
markPoints:
  - { text: 'Very long, flat sword', x: 150, y: 305 }
  - { text: 'Tall, stiff dorsal fin with a short base', x: 534, y: 140 }
  - { text: 'No pelvic fins', x: 448, y: 378 }
  - { text: 'Single wide keel ahead of the tail', x: 1012, y: 307 }
hazards:
  - kind: handling
    text: The sword has cutting edges, and the fish swings it deliberately.
  - kind: eating
    text: Because of mercury, the FDA says that young children and anyone pregnant or nursing should not eat swordfish.
