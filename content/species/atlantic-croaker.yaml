commonName: Atlantic Croaker
otherNames: [croaker, golden croaker]
scientificName: Micropogonias undulatus
family: Sciaenidae
category: inshore
description:
  A small drum that croaks loudly the moment it leaves the water. It takes dead shrimp on the bottom almost anywhere,
  and live ones are a deadly bait for large trout.
habitat: Mud, sand and shell in bays and along beaches, most plentiful from Alabama to Texas.
foodValue: 3
foodNotes: Lean and sweet, traditionally scaled and fried whole.
typicalLengthIn: { min: 6, max: 12 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Wavy, slanting brown lines on the upper side', x: 560, y: 272 }
  - { text: 'Row of tiny barbels under the chin', x: 104, y: 386 }
  - { text: 'Tail slightly pointed in the middle', x: 1132, y: 326 }
hazards:
  - kind: handling
    text: The saw-edged cheek can nick your fingers as it wriggles.
