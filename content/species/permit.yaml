commonName: Permit
otherNames: [great pompano, round pompano]
scientificName: Trachinotus falcatus
family: Carangidae
category: inshore
description:
  A platter-shaped crab eater with a reputation as the hardest fish on the flats to fool. Over wrecks it is far more
  willing, and a live crab drifted to the school starts a long, circling fight.
habitat: Flats and channels in the Keys, and wrecks off southwest Florida. Small ones share the surf with pompano.
foodValue: 4
foodNotes: Young fish taste much like pompano, while large ones are drier and usually let go.
typicalLengthIn: { min: 20, max: 38 }
bodyType: flatSided
lengthType: fork
protection: none
markPoints:
  - { text: 'Long, dark, sickle-shaped dorsal fin', x: 620, y: 64 }
  - { text: 'Orange-yellow patch ahead of the anal fin', x: 512, y: 478 }
  - { text: 'Very deep body with a high, rounded forehead', x: 204, y: 194 }
  - { text: 'Dark, deeply forked tail', x: 1020, y: 176 }
