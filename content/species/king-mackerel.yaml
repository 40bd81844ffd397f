commonName: King Mackerel
otherNames: [kingfish, king, smoker, snake king]
scientificName: Scomberomorus cavalla
family: Scombridae
category: pelagic
description:
  A fast, toothy migrant that sometimes rockets high out of the water with a bait in its jaws. Slow-troll a live runner
  or menhaden on wire with a stinger hook. The first run is what earns big ones the name smoker.
habitat: Piers, reefs, rigs and tide lines from the beach to mid-shelf, moving north in spring and south in fall.
foodValue: 3
foodNotes: Oily and gray, at its best as grilled steaks or smoked dip.
typicalLengthIn: { min: 26, max: 48 }
bodyType: slender
lengthType: fork
protection: none
markPoints:
  - { text: 'Lateral line drops sharply below the second dorsal fin', x: 612, y: 307 }
  - { text: 'First dorsal fin plain, with no black patch', x: 326, y: 202 }
  - { text: 'Iron-gray back and unspotted silver sides on adults', x: 460, y: 304 }
hazards:
  - kind: handling
    text: Its teeth cut at a touch, including on a dead fish sliding around the deck.
  - kind: eating
    text: Mercury is high enough that the FDA advises children and pregnant or nursing women not to eat it.
