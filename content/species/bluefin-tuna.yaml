commonName: Bluefin Tuna
otherNames: [Atlantic bluefin tuna, bluefin, giant tuna, BFT]
scientificName: Thunnus thynnus
family: Scombridae
category: pelagic
description:
  The giant of the tunas comes to the Gulf in spring to spawn. Anglers may not target it here, and special federal rules
  govern one hooked by chance, so know them before you reach for a gaff.
habitat: Deep water over the continental slope and along the Loop Current.
foodValue: 5
foodNotes: Deeply marbled and world-famous, but rarely legal to land in the Gulf.
typicalLengthIn: { min: 80, max: 110 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Very short pectoral fin', x: 420, y: 305 }
  - { text: 'Reddish-brown second dorsal fin, taller than the first', x: 650, y: 120 }
  - { text: 'Dark keel at the base of the tail', x: 980, y: 300 }
  - { text: 'Massive body, blue-black above', x: 500, y: 220 }
hazards:
  - kind: eating
    text: Giants have had decades to accumulate mercury.
