commonName: Striped Mullet
otherNames: [mullet, black mullet, jumping mullet, Biloxi bacon, lisa]
scientificName: Mugil cephalus
family: Mugilidae
category: inshore
description:
  The fish that you see leaping for no clear reason on a calm bay. It grazes on algae and ooze, so it is caught with a
  cast net far more often than a hook. Nearly every predator on the coast eats it.
habitat: Bays, bayous, beaches and coastal rivers, schooling offshore to spawn in late fall.
foodValue: 3
foodNotes: Rich and nutty when fried the same day or smoked, and the roe is a delicacy.
typicalLengthIn: { min: 10, max: 18 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Dark stripes along the scale rows', x: 600, y: 284 }
  - { text: 'Two small, widely spaced dorsal fins', x: 548, y: 164 }
  - { text: 'Blunt head with a small mouth', x: 76, y: 308 }
  - { text: 'Bluish spot at the pectoral fin base', x: 284, y: 290 }
