commonName: Pinfish
otherNames: [pin perch, choffer, sailor's choice, pinny]
scientificName: Lagodon rhomboides
family: Sparidae
category: inshore
description:
  The ever-present bait stealer of the grass flats, and one of the best live baits in the Gulf. A trap or a tiny hook
  tipped with squid gathers plenty for grouper, snook or cobia.
habitat: Seagrass, docks and pilings in every bay, moving offshore in the cold months.
foodValue: 2
foodNotes: Bony and a little strong, though a big one can be pan-fried.
typicalLengthIn: { min: 4, max: 8 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Dark shoulder spot right on the lateral line', x: 348, y: 218 }
  - { text: 'Thin blue and yellow stripes', x: 604, y: 290 }
  - { text: 'Faint dark bars', x: 752, y: 282 }
hazards:
  - kind: handling
    text: The needle-sharp dorsal spines give it its name; fold them back with your palm.
