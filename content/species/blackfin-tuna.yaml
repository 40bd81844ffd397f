commonName: Blackfin Tuna
otherNames: [blackfin, football]
scientificName: Thunnus atlanticus
family: Scombridae
category: pelagic
description:
  The Gulf's most common true tuna, compact and tireless. It rises to chum behind shrimp boats and hammers vertical jigs
  around the rigs at night.
habitat: Offshore humps, wrecks and platforms, coming closer to shore than the larger tunas.
foodValue: 4
foodNotes: Very good seared rare, once the bloodline is cut out.
typicalLengthIn: { min: 20, max: 34 }
bodyType: deepTuna
lengthType: fork
protection: none
markPoints:
  - { text: 'Dusky finlets edged in white, never bright yellow', x: 846, y: 260 }
  - { text: 'Bronze-gold band along the side', x: 620, y: 284 }
  - { text: 'Dark, short second dorsal fin', x: 652, y: 172 }
hazards:
  - kind: eating
    text: Poorly chilled fish can bring on scombroid poisoning, and large ones are high in mercury.
