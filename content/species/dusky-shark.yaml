commonName: Dusky Shark
otherNames: [dusky]
scientificName: Carcharhinus obscurus
family: Carcharhinidae
category: shark
description:
  A large, far-ranging shark that takes about twenty years to mature and is seriously depleted. It tires badly in a long
  fight, so bring it in fast and release it at once.
habitat: From the outer beaches to beyond the shelf edge, avoiding brackish bays.
foodValue: 1
foodNotes: Keeping one is prohibited in every Gulf state and in federal waters.
typicalLengthIn: { min: 66, max: 108 }
bodyType: generic
lengthType: fork
protection: everywhere
markPoints:
  - { text: "Sloping dorsal fin starts over the pectoral's rear tip", x: 420, y: 222 }
  - { text: 'Ridge along the back between the dorsal fins', x: 690, y: 250 }
  - { text: 'Long, curved pectoral fins', x: 440, y: 486 }
  - { text: 'Broadly rounded snout', x: 72, y: 302 }
hazards:
  - kind: handling
    text: Its bite is among the strongest of any shark's, so work from the boat with a long tool.
