commonName: Nassau Grouper
otherNames: [Nassau, cherna criolla]
scientificName: Epinephelus striatus
family: Epinephelidae
category: reef
description:
  A barred, curious reef grouper that was fished to scarcity at its spawning gatherings and is now listed as threatened.
  It can switch from nearly white to dark brown in minutes. If one takes your bait, release it quickly.
habitat: Coral reefs and nearby grass in the Keys and the Dry Tortugas; very rare elsewhere in the Gulf.
foodValue: 1
foodNotes: Protected in state and federal waters alike, so it never goes in the cooler.
typicalLengthIn: { min: 16, max: 28 }
bodyType: grouper
lengthType: total
protection: everywhere
markPoints:
  - { text: 'Black saddle just ahead of the tail', x: 928, y: 282 }
  - { text: 'Five dark bars on a pale body', x: 542, y: 280 }
  - { text: 'Dark stripe from snout through eye to dorsal fin', x: 268, y: 220 }
  - { text: 'Black dots around the eye', x: 196, y: 298 }
