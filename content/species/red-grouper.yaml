commonName: Red Grouper
otherNames: [fire truck, cherna americana, mero]
scientificName: Epinephelus morio
family: Epinephelidae
category: reef
description:
  A scarlet-mouthed homebody that digs and tends its own pit in the bottom. It is less choosy than a gag and swallows
  dead bait, squid or a jig bounced on a slow drift. The fight is a heavy, stubborn pull.
habitat: Flat limestone with holes and sponges, above all on the broad West Florida Shelf.
foodValue: 5
foodNotes: Sweet, with a softer flake than gag; good blackened or in chowder.
typicalLengthIn: { min: 18, max: 30 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Tall spiny dorsal fin with a smooth, unnotched edge', x: 440, y: 82 }
  - { text: 'Rusty red with scattered pale blotches', x: 600, y: 290 }
  - { text: 'Tiny black dots around the eye', x: 188, y: 298 }
hazards:
  - kind: handling
    text: The dorsal spines are long and stiff, and stand up when it thrashes.
