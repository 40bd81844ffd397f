commonName: Sheepshead
otherNames: [convict fish, convict, sheephead, bay snapper, rondeau mouton]
scientificName: Archosargus probatocephalus
family: Sparidae
category: inshore
description:
  A barred barnacle-grazer with startlingly human teeth and a bite so light that it is easy to miss. Fish a fiddler crab
  or shrimp tight against a piling on a small, stout hook. It gathers at passes and jetties in late winter to spawn.
habitat: Docks, bridges, jetties, oyster bars and nearshore rigs, well up into brackish water.
foodValue: 4
foodNotes: White and sweet from its shellfish diet, once you get past the heavy ribs.
typicalLengthIn: { min: 12, max: 20 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Five to seven black bars on silver gray', x: 532, y: 270 }
  - { text: "Flat front teeth like a person's", x: 152, y: 354 }
  - { text: 'Long, stout dorsal spines', x: 486, y: 66 }
hazards:
  - kind: handling
    text: Its thick spines and sharp gill covers make gloves worthwhile at the cleaning table.
