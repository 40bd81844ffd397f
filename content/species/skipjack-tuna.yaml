commonName: Skipjack Tuna
otherNames: [skipjack, oceanic bonito, skippy]
scientificName: Katsuwonus pelamis
family: Scombridae
category: pelagic
description:
  A small, restless ocean tuna that travels in great splashing schools. It snaps up small feathers trolled along the
  school's edge, and blue marlin are seldom far behind.
habitat: The surface of deep blue water, around rips and floating rigs.
foodValue: 3
foodNotes: The usual canned light tuna, red and robust; bled well, it makes good poke.
typicalLengthIn: { min: 16, max: 28 }
bodyType: deepTuna
lengthType: fork
protection: none
markPoints:
  - { text: 'Four to six dark stripes along the belly', x: 600, y: 362 }
  - { text: 'Plain purple-blue back', x: 560, y: 226 }
  - { text: 'Short pectoral fin', x: 410, y: 294 }
hazards:
  - kind: eating
    text: Histamine forms quickly in its warm flesh, so bury it in ice.
