commonName: Yellowtail Snapper
otherNames: [yellowtail, flag, rabirubia]
scientificName: Ocyurus chrysurus
family: Lutjanidae
category: reef
description:
  A streamlined snapper that swims up off the reef and right into a chum slick. It refuses anything that drags, so
  free-line a sliver of bait on light line at the speed of the current. Keys anglers call the big ones flags.
habitat: Open water above coral reefs and hard bottom, chiefly off the Keys and southwest Florida.
foodValue: 5
foodNotes: Light, fine-flaked and best very fresh, sautéed in butter.
typicalLengthIn: { min: 12, max: 20 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Yellow stripe that widens from snout to tail', x: 620, y: 292 }
  - { text: 'Deeply forked yellow tail', x: 1060, y: 196 }
  - { text: 'Yellow spots on a blue-gray back', x: 480, y: 228 }
