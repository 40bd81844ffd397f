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
  - { text: 'Very short pectoral fin', x: 452, y: 312 }
  - { text: 'Reddish-brown second dorsal fin, taller than the first', x: 684, y: 112 }
  - { text: 'Dark keel at the base of the tail', x: 976, y: 304 }
  - { text: 'Massive body, blue-black above', x: 500, y: 206 }
hazards:
  - kind: eating
    text: Giants have had decades to accumulate mercury.
