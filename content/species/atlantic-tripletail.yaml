commonName: Atlantic Tripletail
otherNames: [tripletail, blackfish, buoy fish, flasher]
scientificName: Lobotes surinamensis
family: Lobotidae
category: inshore
description:
  It floats on its side beside buoys, looking like a leaf or a scrap of trash. Run the crab-trap lines until you see
  one, then drift a live shrimp past its nose. Once hooked it is unexpectedly strong and may jump.
habitat: Around floats, channel markers, weed and debris in bays and coastal water, chiefly in the warm months.
foodValue: 5
foodNotes: Firm, white and sweet, the equal of any snapper.
typicalLengthIn: { min: 15, max: 26 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Rounded dorsal and anal fins look like extra tails', x: 920, y: 164 }
  - { text: 'Mottled brown, black or yellow body', x: 560, y: 320 }
  - { text: 'Small eye far forward, under a dished forehead', x: 178, y: 280 }
hazards:
  - kind: handling
    text: The cheek plate is serrated and cuts like a bread knife.
