commonName: Longbill Spearfish
otherNames: [spearfish]
scientificName: Tetrapturus pfluegeri
family: Istiophoridae
category: pelagic
description:
  The rarest and slightest of the Gulf's billfishes, with a bill that is short despite the name. It shows up alone
  behind lures trolled for marlin. Keep it in the water and release it.
habitat: Near the surface of the open ocean, well beyond the shelf.
foodValue: 1
foodNotes: It may not be kept in any Gulf waters.
typicalLengthIn: { min: 52, max: 68 }
bodyType: generic
lengthType: lowerJawFork
protection: everywhere
markPoints:
  - { text: "Slender bill, shorter than a marlin's", x: 74, y: 309 }
  - { text: 'Unspotted dorsal fin stays high along the back', x: 620, y: 224 }
  - { text: 'Very slim, flat-sided body', x: 540, y: 308 }
  - { text: 'Vent far in front of the anal fin', x: 640, y: 356 }
hazards:
  - kind: handling
    text: Even a short bill can stab, so stay to one side as you remove the hook.
