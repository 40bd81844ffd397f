commonName: Bluefish
otherNames: [blue, chopper, snapper blue, tailor]
scientificName: Pomatomus saltatrix
family: Pomatomidae
category: inshore
description:
  A pack hunter that chops through baitfish and leaves the pieces to the gulls. It strikes anything shiny and ruins soft
  plastics, so use spoons and a short wire leader. Gulf fish run smaller than Atlantic ones.
habitat: Surf, passes and deep grass flats, most numerous in spring and fall.
foodValue: 3
foodNotes: 'Oily and full-flavored: bleed it, ice it and smoke or broil it within a day.'
typicalLengthIn: { min: 12, max: 20 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Big mouth with a row of razor teeth', x: 108, y: 320 }
  - { text: 'Dark blotch at the pectoral fin base', x: 318, y: 330 }
  - { text: 'Low first dorsal fin ahead of a long second', x: 436, y: 172 }
  - { text: 'Blue-green back over silver sides', x: 640, y: 238 }
hazards:
  - kind: handling
    text: It watches your hand and bites at it, even lying on deck.
  - kind: eating
    text: Left warm, it can cause scombroid poisoning.
