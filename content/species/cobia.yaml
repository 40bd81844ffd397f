commonName: Cobia
otherNames: [ling, lemonfish, lemon fish, crab eater, cobe]
scientificName: Rachycentron canadum
family: Rachycentridae
category: pelagic
description:
  A big, curious brown fish that looks like a shark at first glance and often swims right up to the boat. Keep a bright
  jig or a live eel ready to pitch. It migrates along the northern Gulf beaches in spring.
habitat: Buoys, rigs, wrecks and markers, or tagging along with rays and turtles.
foodValue: 5
foodNotes: Firm, rich steaks that are excellent grilled.
typicalLengthIn: { min: 30, max: 50 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Row of short, separate spines ahead of the dorsal fin', x: 402, y: 220 }
  - { text: 'Broad, flat head with a jutting lower jaw', x: 76, y: 312 }
  - { text: 'Dark brown, with a pale stripe along the side', x: 620, y: 276 }
  - { text: 'Crescent tail, longer in the upper lobe', x: 1104, y: 198 }
hazards:
  - kind: handling
    text: One boated before it tires will thrash violently, and its stout back spines stab.
