commonName: Goldface Tilefish
otherNames: [goldeye tilefish, Atlantic goldeye tilefish]
scientificName: Caulolatilus chrysops
family: Latilidae
category: bottom
description:
  A small, seldom-seen tilefish with a streak of gold across its cheek. It feeds on little bottom animals and is mostly
  a surprise on small hooks dropped for vermilion snapper or porgies.
habitat: Rubble and coarse sand on the outer shelf, scattered through the northern and eastern Gulf.
foodValue: 4
foodNotes: Lean, white and good broiled with butter.
typicalLengthIn: { min: 12, max: 20 }
bodyType: tilefish
lengthType: total
protection: none
markPoints:
  - { text: 'Broad gold streak from below the eye to the snout', x: 140, y: 279 }
  - { text: 'Dark spot above the pectoral fin base', x: 334, y: 306 }
  - { text: 'Silvery sides with a yellow cast', x: 600, y: 290 }
hazards:
  - kind: eating
    text: Treat it like other Gulf tilefish, which run high in mercury.
