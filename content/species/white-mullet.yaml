commonName: White Mullet
otherNames: [silver mullet, finger mullet]
scientificName: Mugil curema
family: Mugilidae
category: inshore
description:
  A smaller, brighter mullet that pushes along the shore in nervous, rippling schools. Netted as silver or finger
  mullet, it is a standard bait for everything from flounder to marlin.
habitat: Beaches, passes and the saltier bays, leaving the northern Gulf shallows in winter.
foodValue: 3
foodNotes: Milder and leaner than striped mullet, and good fried.
typicalLengthIn: { min: 6, max: 12 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Gold spot on the gill cover', x: 234, y: 298 }
  - { text: 'Clean silver sides without stripes', x: 580, y: 310 }
  - { text: 'Dark edge on the tail', x: 1100, y: 240 }
  - { text: 'Black blotch at the pectoral fin base', x: 293, y: 283 }
