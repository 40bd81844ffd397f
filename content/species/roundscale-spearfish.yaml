commonName: Roundscale Spearfish
otherNames: [hatchet marlin, spearfish]
scientificName: Tetrapturus georgii
family: Istiophoridae
category: pelagic
description:
  So like a white marlin that it was counted as one until DNA proved otherwise. Crews call it the hatchet marlin, and it
  comes to the same small trolled baits.
habitat: Far offshore in warm surface water, mixed in with white marlin.
foodValue: 2
foodNotes: Seldom eaten; the custom is to let it swim.
typicalLengthIn: { min: 56, max: 70 }
bodyType: generic
lengthType: lowerJawFork
protection: none
markPoints:
  - { text: 'Vent lies well ahead of the anal fin', x: 668, y: 358 }
  - { text: 'Blunt, often squared-off dorsal fin without spots', x: 420, y: 130 }
  - { text: 'Coarse, rounded scales on the mid-side', x: 580, y: 306 }
hazards:
  - kind: handling
    text: Its slim bill is rough enough to take the skin off a bare hand.
