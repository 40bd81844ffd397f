commonName: Sandbar Shark
otherNames: [sandbar, brown shark]
scientificName: Carcharhinus plumbeus
family: Carcharhinidae
category: shark
description:
  A brown, high-finned shark that matures slowly and was badly overfished for its fins. It patrols the bottom and often
  takes snapper baits or surf baits. Release it without lifting it from the water.
habitat: Sand and mud on the shelf, around reefs and off beaches in the cooler months.
foodValue: 1
foodNotes: Off limits to anglers throughout the Gulf.
typicalLengthIn: { min: 50, max: 72 }
bodyType: generic
lengthType: fork
protection: everywhere
markPoints:
  - { text: 'Very tall dorsal fin, starting over the pectoral fin', x: 428, y: 110 }
  - { text: 'Low ridge between the dorsal fins', x: 650, y: 253 }
  - { text: 'Rounded snout and stout, gray-brown body', x: 80, y: 304 }
hazards:
  - kind: handling
    text: Cut the line near the hook instead of reaching toward its saw-edged teeth.
