commonName: Yellowmouth Grouper
otherNames: [salmon rockfish, salmon grouper]
scientificName: Mycteroperca interstitialis
family: Epinephelidae
category: reef
description:
  An uncommon twin of the scamp that often goes into the box under that name. It hunts small fish just above the rocks
  and takes the same live baits and jigs.
habitat: Coral banks and rocky ridges well offshore, such as the Flower Garden Banks and the Florida Middle Grounds.
foodValue: 5
foodNotes: Fine-textured and sweet, needing no more than lemon and a hot pan.
typicalLengthIn: { min: 16, max: 26 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Bright yellow in and around the mouth', x: 150, y: 336 }
  - { text: 'Tail fringed with short, even ray tips', x: 1124, y: 307 }
  - { text: 'Small, close-set brown spots', x: 580, y: 260 }
  - { text: 'Yellowish edge on the spiny dorsal fin', x: 470, y: 114 }
