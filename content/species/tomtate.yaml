commonName: Tomtate
otherNames: [ruby red lips, ruby lips, redmouth grunt, spottail grunt]
scientificName: Haemulon aurolineatum
family: Haemulidae
category: reef
description:
  A slim little grunt, bright red inside the mouth, that blankets reefs and reaches a bait before anything better can.
  Most anglers put it straight back down on a bigger hook for amberjack or grouper.
habitat: Wrecks, artificial reefs and live bottom throughout the shelf.
foodValue: 2
foodNotes: Edible but thin and bony, and of more use as bait.
typicalLengthIn: { min: 6, max: 9 }
bodyType: grunt
lengthType: total
protection: none
markPoints:
  - { text: 'Black spot at the base of the tail', x: 936, y: 306 }
  - { text: 'Yellow-bronze stripe from eye to tail', x: 600, y: 288 }
  - { text: 'Thinner yellow stripe high on the back', x: 470, y: 221 }
