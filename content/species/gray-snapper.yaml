commonName: Gray Snapper
otherNames: [mangrove snapper, mango, mangrove, black snapper, grey snapper, grovers]
scientificName: Lutjanus griseus
family: Lutjanidae
category: reef
description:
  A sharp-eyed bait thief that learns fast and shies from heavy leader. Chum it away from cover, then drift back a live
  shrimp or small baitfish on fluorocarbon. It feeds most boldly at night.
habitat:
  Young fish crowd mangroves, docks, bridges and jetties, and even enter fresh water. Adults move out to reefs, wrecks
  and rigs.
foodValue: 5
foodNotes: White, flaky and mild, as good pan-seared as it is in ceviche.
typicalLengthIn: { min: 10, max: 22 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Dark stripe from snout through eye, boldest when young', x: 138, y: 286 }
  - { text: 'Gray to brick red, with rows of coppery dots', x: 600, y: 300 }
  - { text: 'Dark-edged dorsal fin', x: 500, y: 114 }
  - { text: 'Rounded anal fin', x: 802, y: 438 }
hazards:
  - kind: handling
    text: It snaps its canine teeth shut on fingers while being unhooked.
