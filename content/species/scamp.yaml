commonName: Scamp
otherNames: [scamp grouper, broomtail, abadejo]
scientificName: Mycteroperca phenax
family: Epinephelidae
category: reef
description:
  A small, quick grouper that will leave the bottom to chase a meal. Lighter leader and a small live bait or a
  fluttering jig catch more than standard grouper gear does.
habitat: High ledges, pinnacles and rigs on the middle and outer shelf.
foodValue: 5
foodNotes: 'Widely thought the finest grouper of all: very white, sweet and tender.'
typicalLengthIn: { min: 16, max: 26 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Ragged tail with long, uneven rays', x: 1106, y: 256 }
  - { text: 'Small brown spots, often in clusters', x: 576, y: 253 }
  - { text: 'Touch of yellow at the corner of the mouth', x: 188, y: 348 }
