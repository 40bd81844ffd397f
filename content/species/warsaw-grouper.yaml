commonName: Warsaw Grouper
otherNames: [warsaw]
scientificName: Hyporthodus nigritus
family: Epinephelidae
category: reef
description:
  A huge, dark grouper that rules a deep wreck or rig, often alone. It swallows whole jacks and bonito and tests the
  heaviest stand-up gear. Few survive the trip up unless sent back with a descending device.
habitat: Steep rock, wrecks and rig legs in deep water. Young fish occasionally visit jetties and nearshore reefs.
foodValue: 4
foodNotes: Smaller fish are excellent; the giants are coarse and best cut for stew.
typicalLengthIn: { min: 36, max: 66 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Very long second dorsal spine', x: 426, y: 56 }
  - { text: 'Plain dark red-brown to almost black', x: 640, y: 300 }
  - { text: 'Square tail', x: 1126, y: 324 }
hazards:
  - kind: eating
    text: A fish this old and large can be high in mercury.
