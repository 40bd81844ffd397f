commonName: Silk Snapper
otherNames: [yelloweye snapper, yelloweye, silky snapper]
scientificName: Lutjanus vivanus
family: Lutjanidae
category: reef
description:
  Deep-droppers know this pink snapper as the yelloweye. It schools tightly, so a multi-hook rig baited with squid often
  comes up with several. At night it may move up the slope to feed.
habitat: Rock, gravel and sand along the edge of the continental shelf, beyond most red snapper.
foodValue: 5
foodNotes: Silky, moist and among the best of the snappers steamed or baked whole.
typicalLengthIn: { min: 14, max: 24 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Bright yellow iris', x: 196, y: 256 }
  - { text: 'Fine, wavy yellow lines on pink sides', x: 580, y: 296 }
  - { text: 'Thin dark edge on the tail', x: 1084, y: 305 }
  - { text: 'Pointed anal fin', x: 820, y: 478 }
