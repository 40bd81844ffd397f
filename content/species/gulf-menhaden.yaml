commonName: Gulf Menhaden
otherNames: [pogy, pogie, menhaden, shad, bunker]
scientificName: Brevoortia patronus
family: Alosidae
category: other
description:
  The pogy strains plankton in vast, flipping schools and feeds almost every game fish in the Gulf. It will not take a
  bait, so look for diving pelicans and throw a cast net. It dies quickly in a crowded well.
habitat: Estuaries and nearshore water, densest off Louisiana and Mississippi.
foodValue: 1
foodNotes: Too oily and bony for people, and unbeatable as chum.
typicalLengthIn: { min: 4, max: 9 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Black shoulder spot, with smaller spots behind it', x: 372, y: 238 }
  - { text: 'Big head with a toothless mouth', x: 112, y: 316 }
  - { text: 'Yellowish, deeply forked tail', x: 1076, y: 212 }
  - { text: 'Saw-edged keel on the belly', x: 430, y: 476 }
