commonName: Hogfish
otherNames: [hog snapper, hog, capitán]
scientificName: Lachnolaimus maximus
family: Labridae
category: reef
description:
  A big wrasse that roots through sand with its pig-like snout. Once thought a fish for spears only, it takes live
  shrimp on a light jig left lying on the bottom. Females turn into dark-masked males as they grow.
habitat: Low ledges and patch reefs with sea fans, along Florida's west coast and the Keys.
foodValue: 5
foodNotes: Pearly, tender and sweet; many Floridians put it first of all.
typicalLengthIn: { min: 12, max: 22 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'First three dorsal spines long and trailing', x: 500, y: 60 }
  - { text: 'Long, pig-like snout, dark on top in males', x: 160, y: 334 }
  - { text: 'Black spot at the rear base of the dorsal fin', x: 786, y: 278 }
  - { text: 'Crescent tail with a dark bar at its base', x: 964, y: 330 }
hazards:
  - kind: eating
    text: Large hogfish from Caribbean reefs have been tied to ciguatera.
