commonName: Wenchman
otherNames: [wenchman snapper]
scientificName: Pristipomoides aquilonaris
family: Lutjanidae
category: reef
description:
  A small, big-eyed snapper that few anglers set out to catch. It nips baits meant for tilefish and deep grouper, and
  often rides up unnoticed on the top hook.
habitat: Hard and soft bottom on the outer shelf, especially in the northern and western Gulf.
foodValue: 3
foodNotes: Mild and pleasant, though each fish yields only a few bites.
typicalLengthIn: { min: 7, max: 12 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Large eye that nearly touches the top of the head', x: 172, y: 259 }
  - { text: 'Yellowish edges on the tail and dorsal fin', x: 1086, y: 232 }
  - { text: 'Last dorsal and anal rays drawn out', x: 864, y: 232 }
  - { text: 'Pale pink back, silvery belly', x: 540, y: 290 }
