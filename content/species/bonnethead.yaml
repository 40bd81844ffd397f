commonName: Bonnethead
otherNames: [bonnethead shark, shovelhead, bonnet shark]
scientificName: Sphyrna tiburo
family: Sphyrnidae
category: shark
description:
  The smallest hammerhead, sweeping its head over the flats in search of blue crabs and even digesting seagrass. A
  shrimp on light tackle gets a fast, zigzagging run.
habitat: Shallow grass, sand and mud in bays and along beaches.
foodValue: 3
foodNotes: Mild and a little sweet when cleaned on the spot.
typicalLengthIn: { min: 22, max: 36 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'From above, a shovel-shaped head with no notch', x: 86, y: 176 }
  - { text: 'Small dark specks on gray-tan sides', x: 560, y: 292 }
  - { text: 'Tall, narrow first dorsal fin', x: 458, y: 164 }
hazards:
  - kind: handling
    text: The mouth is small but sharp, and the rough skin rubs arms raw.
  - kind: eating
    text: It has less mercury than big sharks, yet still too much for children or during pregnancy.
