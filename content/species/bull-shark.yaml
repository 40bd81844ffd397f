commonName: Bull Shark
otherNames: [bull, cub shark]
scientificName: Carcharhinus leucas
family: Carcharhinidae
category: shark
description:
  A thickset, aggressive shark that is as much at home in a river as in the sea. It takes big, bloody baits, steals
  hooked tarpon, and fights with slow, brute force.
habitat: Murky bays, passes, river mouths and nearshore wrecks. Pups grow up in nearly fresh water.
foodValue: 2
foodNotes: Young ones are edible, while adults are tough and strong-tasting.
typicalLengthIn: { min: 54, max: 90 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Very short, blunt snout with small eyes', x: 80, y: 300 }
  - { text: 'Broad, triangular dorsal fin', x: 466, y: 140 }
  - { text: 'Heavy body, with no ridge between the dorsal fins', x: 660, y: 238 }
hazards:
  - kind: handling
    text: 'This is one of the most dangerous sharks: leave it in the water and cut the leader close.'
  - kind: eating
    text: Adults are loaded with mercury.
