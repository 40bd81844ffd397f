commonName: Sand Perch
otherNames: [squirrelfish, sand seabass]
scientificName: Diplectrum formosum
family: Serranidae
category: bottom
description:
  A brightly lined little sea bass that darts from its burrow to attack any scrap of bait. Catching several usually
  means that you have drifted off the rocks. It makes a first-rate live bait for grouper.
habitat: Open sand and shell near reefs and grass edges, from the lower bays outward.
foodValue: 3
foodNotes: Surprisingly sweet, if you have the patience to clean enough of them.
typicalLengthIn: { min: 6, max: 9 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Electric blue lines across the face', x: 196, y: 310 }
  - { text: 'Dark bars crossed by blue and orange lines', x: 556, y: 270 }
  - { text: 'Two fans of spines on the cheek', x: 258, y: 324 }
hazards:
  - kind: handling
    text: The cheek spines prick when the fish flares its gills.
