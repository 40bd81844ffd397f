commonName: Yellowfin Tuna
otherNames: [yellowfin, YFT, ahi, Allison tuna]
scientificName: Thunnus albacares
family: Scombridae
category: pelagic
description:
  The fish that draws boats to the deep rigs off Louisiana all year. It crashes poppers, live baits and drifted chunks,
  then settles into punishing circles beneath the hull.
habitat: Blue water around floating platforms, salt domes and current edges.
foodValue: 5
foodNotes: Ruby-red loins for sashimi or a very hot grill.
typicalLengthIn: { min: 36, max: 66 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Long, yellow, sickle-shaped second dorsal and anal fins', x: 700, y: 100 }
  - { text: 'Bright yellow finlets', x: 852, y: 260 }
  - { text: 'Golden stripe along the side', x: 470, y: 264 }
  - { text: 'Pectoral fin reaches the second dorsal fin', x: 572, y: 310 }
hazards:
  - kind: eating
    text: Bleed and ice it promptly, since warm tuna causes scombroid poisoning.
