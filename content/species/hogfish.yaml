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
  - { text: 'First three dorsal spines long and trailing', x: 450, y: 75 }
  - { text: 'Long, pig-like snout, dark on top in males', x: 120, y: 305 }
  - { text: 'Black spot at the rear base of the dorsal fin', x: 860, y: 250 }
  - { text: 'Crescent tail with a dark bar at its base', x: 1020, y: 300 }
hazards:
  - kind: eating
    text: Large hogfish from Caribbean reefs have been tied to ciguatera.
