commonName: Speckled Hind
otherNames: [Kitty Mitchell, calico grouper, strawberry grouper]
scientificName: Epinephelus drummondhayi
family: Epinephelidae
category: reef
description:
  A scarce, beautifully freckled grouper that Gulf crews call Kitty Mitchell. It turns up one at a time on cut bait
  meant for scamp or snowy grouper. Some juveniles are bright yellow.
habitat: Rocky ledges and hard ridges on the outer shelf.
foodValue: 5
foodNotes: Tender and sweet enough to rival scamp.
typicalLengthIn: { min: 16, max: 30 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Dense white speckles over body and fins', x: 580, y: 260 }
  - { text: 'Deep, dark red-brown body', x: 590, y: 390 }
  - { text: 'Square tail with sharp corners', x: 1130, y: 210 }
