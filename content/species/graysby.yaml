commonName: Graysby
otherNames: [graysby grouper, enjambre]
scientificName: Cephalopholis cruentata
family: Epinephelidae
category: reef
description:
  One of the smallest groupers, with an appetite out of all proportion. It hides by day, hunts at dawn and dusk, and
  will try to swallow a bait meant for something ten times its size.
habitat: Nooks in coral, sponges and ledges on clear-water reefs.
foodValue: 3
foodNotes: Tasty, but with so little meat that it is best cooked whole.
typicalLengthIn: { min: 7, max: 12 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Three to five black or white dots below the dorsal fin', x: 590, y: 198 }
  - { text: 'Rounded tail', x: 1122, y: 309 }
  - { text: 'Orange-brown spots all over a gray body', x: 640, y: 320 }
