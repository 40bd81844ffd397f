commonName: Cero
otherNames: [cero mackerel, painted mackerel]
scientificName: Scomberomorus regalis
family: Scombridae
category: pelagic
description:
  The mackerel of the coral reef, usually hunting alone or in small groups. It streaks through yellowtail chum slicks
  and slashes at ballyhoo, pilchards and fast jigs.
habitat: Clear water over reefs in the Keys and south Florida; rare in the northern Gulf.
foodValue: 4
foodNotes: The palest and mildest of the mackerels, good enough to serve raw.
typicalLengthIn: { min: 16, max: 28 }
bodyType: slender
lengthType: fork
protection: none
markPoints:
  - { text: 'Bronze stripe from pectoral fin to tail', x: 720, y: 304 }
  - { text: 'Yellow dashes and dots above and below the stripe', x: 500, y: 330 }
  - { text: 'Blue-black front on the first dorsal fin', x: 322, y: 192 }
hazards:
  - kind: handling
    text: Unhook it with pliers to stay clear of the blade-like teeth.
