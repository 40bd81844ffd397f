commonName: Lookdown
otherNames: [moonfish, horsehead]
scientificName: Selene vomer
family: Carangidae
category: inshore
description:
  A wafer-thin, chrome-bright jack that seems to peer down its own nose. It gathers under lights at night and nips tiny
  jigs and live shrimp.
habitat: Bridges, piers, pilings and shallow wrecks over sand.
foodValue: 3
foodNotes: The little meat that it has is sweet; pan-fry it whole.
typicalLengthIn: { min: 7, max: 12 }
bodyType: flatSided
lengthType: fork
protection: none
markPoints:
  - { text: 'Very steep, long face with a low mouth', x: 276, y: 344 }
  - { text: 'Long, trailing lobes on the dorsal and anal fins', x: 700, y: 54 }
  - { text: 'Thin, mirror-like body', x: 560, y: 390 }
