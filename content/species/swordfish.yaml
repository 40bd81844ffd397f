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
  - { text: 'Very long, flat sword', x: 140, y: 295 }
  - { text: 'Tall, stiff dorsal fin with a short base', x: 480, y: 140 }
  - { text: 'No pelvic fins', x: 460, y: 365 }
  - { text: 'Single wide keel ahead of the tail', x: 985, y: 300 }
hazards:
  - kind: handling
    text: The sword has cutting edges, and the fish swings it deliberately.
  - kind: eating
    text: Because of mercury, the FDA says that young children and anyone pregnant or nursing should not eat swordfish.
