commonName: Blue Runner
otherNames: [hardtail, hardtail jack, runner]
scientificName: Caranx crysos
family: Carangidae
category: pelagic
description:
  The hardtail is a tough little jack that mobs sabiki rigs and small spoons. It stays lively on a hook for hours, which
  makes it a leading bait for king mackerel and amberjack.
habitat: Around rigs, buoys, piers and reefs, from just off the beach to blue water.
foodValue: 2
foodNotes: Oily and dark, but acceptable bled and grilled fresh.
typicalLengthIn: { min: 8, max: 16 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Black tips on the tail', x: 1116, y: 164 }
  - { text: 'Small black spot on the gill cover', x: 280, y: 254 }
  - { text: 'Hard scutes along the rear of the side', x: 860, y: 306 }
  - { text: 'Olive to blue-green back', x: 500, y: 206 }
hazards:
  - kind: handling
    text: The ridge of scutes by the tail can scrape a palm raw.
