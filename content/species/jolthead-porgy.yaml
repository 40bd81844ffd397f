commonName: Jolthead Porgy
otherNames: [jolthead, porgy, bajonado]
scientificName: Calamus bajonado
family: Sparidae
category: reef
description:
  The largest of the Gulf's long-faced porgies, said to jolt shellfish off the rocks with its head. It cruises alone,
  crunching urchins and crabs, and pulls hard when it picks up a shrimp.
habitat: Reefs and the sand and grass between them, mainly off Florida.
foodValue: 4
foodNotes: Moist and fine-grained, close to hogfish in flavor.
typicalLengthIn: { min: 14, max: 24 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Orange at the corner of the mouth', x: 164, y: 386 }
  - { text: 'Blue line under the high-set eye', x: 240, y: 256 }
  - { text: 'Long, sloping face', x: 158, y: 290 }
  - { text: 'Silvery sides with a brassy sheen', x: 560, y: 280 }
hazards:
  - kind: eating
    text: The biggest reef fish are an occasional cause of ciguatera.
