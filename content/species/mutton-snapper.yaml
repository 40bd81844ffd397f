commonName: Mutton Snapper
otherNames: [mutton, muttonfish, pargo criollo]
scientificName: Lutjanus analis
family: Lutjanidae
category: reef
description:
  A wary, hard-running snapper that hunts alone over the sand beside a reef. Long leaders and a live pinfish or fresh
  ballyhoo lying still on the bottom fool it best. Adults gather to spawn around full moons in late spring.
habitat: Reef edges, wrecks and grass flats, mainly off the Keys, the Dry Tortugas and southwest Florida.
foodValue: 5
foodNotes: Thick, firm fillets that stay moist when baked or grilled.
typicalLengthIn: { min: 18, max: 30 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Small, crisp black spot on the upper back', x: 678, y: 233 }
  - { text: 'Blue lines below and behind the eye', x: 200, y: 292 }
  - { text: 'Pointed red anal fin', x: 828, y: 500 }
  - { text: 'Olive back above pinkish sides', x: 470, y: 190 }
hazards:
  - kind: eating
    text: Very large ones from tropical reefs occasionally carry ciguatera.
