commonName: Horse-eye Jack
otherNames: [horse-eye, bigeye jack]
scientificName: Caranx latus
family: Carangidae
category: pelagic
description:
  A big-eyed jack of clear water that wheels around structure in schools. It feeds hardest in low light, hitting poppers
  and jigs meant for tuna.
habitat: Offshore rigs, reefs and blue-water drop-offs. The young come in to beaches and passes.
foodValue: 2
foodNotes: Strong-flavored and not worth the gamble when large.
typicalLengthIn: { min: 14, max: 28 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Very large eye', x: 170, y: 262 }
  - { text: 'Bright yellow tail', x: 1054, y: 218 }
  - { text: 'Dark scutes ahead of the tail', x: 870, y: 308 }
  - { text: 'No blotch on the pectoral fin', x: 376, y: 328 }
hazards:
  - kind: eating
    text: It ranks high among the jacks for ciguatera.
