commonName: Atlantic Sharpnose Shark
otherNames: [sharpnose, sand shark, puppy shark]
scientificName: Rhizoprionodon terraenovae
family: Carcharhinidae
category: shark
description:
  The small shark that most Gulf anglers catch first, and often mistake for the pup of something bigger. It roves in
  packs and grabs any cut bait or shrimp.
habitat: Surf, bays and sounds in summer, and deeper shelf water in winter.
foodValue: 3
foodNotes: Mild and firm, provided that it is gutted and iced straight away.
typicalLengthIn: { min: 22, max: 34 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Scattered white spots on the sides of adults', x: 522, y: 288 }
  - { text: 'Long, pointed snout', x: 78, y: 303 }
  - { text: "Second dorsal fin starts behind the anal fin's front", x: 832, y: 272 }
hazards:
  - kind: handling
    text: It can curl around and bite the hand that holds its tail.
