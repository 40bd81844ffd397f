commonName: Blacknose Shark
otherNames: [blacknose]
scientificName: Carcharhinus acronotus
family: Carcharhinidae
category: shark
description:
  A small, yellowish shark that looks as though it has dipped its nose in ink. It feeds on pinfish and croakers and puts
  up a brisk fight on light tackle.
habitat: Sand, shell and rubble off the beaches, most often in the eastern Gulf.
foodValue: 3
foodNotes: Fair eating, though lean and a bit dry.
typicalLengthIn: { min: 30, max: 44 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Dusky smudge on the tip of the snout', x: 58, y: 304 }
  - { text: 'Yellowish gray to bronze body', x: 560, y: 280 }
  - { text: 'Dark tip on the second dorsal fin', x: 818, y: 246 }
hazards:
  - kind: handling
    text: Hold it firmly behind the head, as it is supple enough to reach your wrist.
  - kind: eating
    text: Even small sharks such as this one concentrate mercury.
