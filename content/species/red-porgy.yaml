commonName: Red Porgy
otherNames: [white snapper, pink porgy, pinky, silver snapper]
scientificName: Pagrus pagrus
family: Sparidae
category: reef
description:
  A pink porgy that party boats often call white snapper. It bites with a fast rattle on squid or cut bait and commonly
  comes up two at a time among vermilion snapper.
habitat: Low rock and live bottom on the middle and outer shelf.
foodValue: 4
foodNotes: Soft, sweet white meat that fries and bakes well.
typicalLengthIn: { min: 12, max: 18 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Pinkish silver with tiny blue dots', x: 540, y: 240 }
  - { text: 'Steep, rounded forehead', x: 150, y: 228 }
  - { text: 'Pink forked tail', x: 1056, y: 254 }
