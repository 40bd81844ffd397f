commonName: Yellowedge Grouper
otherNames: [yellowedge, yellow-edge grouper]
scientificName: Hyporthodus flavolimbatus
family: Epinephelidae
category: reef
description:
  The main grouper of the Gulf's deep-drop grounds, slow to grow and very long-lived. It sits in or beside a burrow and
  takes squid or cut fish lowered to its doorstep.
habitat: Mud, sand and low rock beyond the shelf edge, often alongside tilefish.
foodValue: 5
foodNotes: Snow-white and buttery, and a favorite with Gulf chefs.
typicalLengthIn: { min: 22, max: 36 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Yellow edges on the dorsal and pectoral fins', x: 490, y: 104 }
  - { text: 'Thin pale blue line from eye to cheek corner', x: 246, y: 323 }
  - { text: 'Tan to gray-brown body, plain in adults', x: 640, y: 300 }
  - { text: 'Yellow iris', x: 174, y: 266 }
