commonName: Southern Flounder
otherNames: [flounder, flatfish, doormat, flattie, mud flounder]
scientificName: Paralichthys lethostigma
family: Paralichthyidae
category: bottom
description:
  The Gulf's biggest flounder lies buried, waiting for the tide to bring it a minnow. The bite is one thump and then
  dead weight, so pause before setting the hook. In fall it streams out through the passes to spawn.
habitat: Muddy bayous, marsh drains and channel edges, even in fresh water. It is the usual flounder from Alabama west.
foodValue: 5
foodNotes: Thin, delicate fillets, and a classic stuffed with crabmeat.
typicalLengthIn: { min: 14, max: 22 }
bodyType: flounder
lengthType: total
protection: none
markPoints:
  - { text: 'Soft blotches and specks, but no ringed eyespots', x: 600, y: 350 }
  - { text: 'Both eyes on the left side', x: 194, y: 266 }
  - { text: 'Large mouth with sharp teeth', x: 146, y: 322 }
hazards:
  - kind: handling
    text: Its needle teeth make pliers the right tool for hook removal.
