commonName: Silky Shark
otherNames: [silky, sickle shark]
scientificName: Carcharhinus falciformis
family: Carcharhinidae
category: shark
description:
  A slim, smooth-skinned ocean shark that trails tuna schools and takes its share of hooked fish. Young ones swarm
  around the deep rigs. When one finds your bait, release it alongside.
habitat: Blue water at and beyond the shelf edge.
foodValue: 1
foodNotes: Anglers may not retain it anywhere in the Gulf.
typicalLengthIn: { min: 44, max: 84 }
bodyType: generic
lengthType: fork
protection: everywhere
markPoints:
  - { text: 'Small, rounded dorsal fin well behind the pectorals', x: 526, y: 192 }
  - { text: 'Long, trailing tip on the second dorsal fin', x: 872, y: 280 }
  - { text: 'Long, narrow pectoral fins', x: 416, y: 484 }
  - { text: 'Low ridge down the back', x: 700, y: 264 }
hazards:
  - kind: handling
    text: It grows bold around chum, so keep hands out of the water.
