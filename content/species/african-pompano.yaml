commonName: African Pompano
otherNames: [threadfin, Cuban jack, pennantfish]
scientificName: Alectis ciliaris
family: Carangidae
category: reef
description:
  A mirror-sided jack, not a true pompano, whose young trail threads longer than their bodies. Adults hang above wrecks,
  strike jigs and live baits, and use their broad sides to fight every turn of the reel.
habitat: Deep wrecks, towers and ledges, mostly off Florida. Juveniles drift in the open sea.
foodValue: 4
foodNotes: Firm and pale, far better than most jacks on the grill.
typicalLengthIn: { min: 24, max: 38 }
bodyType: flatSided
lengthType: fork
protection: none
markPoints:
  - { text: 'Steep, angular forehead', x: 166, y: 214 }
  - { text: 'Threads trail from the dorsal and anal fins when young', x: 740, y: 84 }
  - { text: 'Pearly, flat sides that look scaleless', x: 540, y: 392 }
  - { text: 'Long, curved pectoral fin', x: 480, y: 312 }
