commonName: Black Grouper
otherNames: [carbo, carberita, black rockfish, true black]
scientificName: Mycteroperca bonaci
family: Epinephelidae
category: reef
description:
  A powerful reef ambusher that grows far heavier than the gag, which many docks also call black grouper. It wants a big
  live bait or a plug trolled along the reef, and heavy tackle to keep it out of the coral.
habitat: Coral reefs, high ledges and wrecks, mostly off the Keys, the Tortugas and southwest Florida.
foodValue: 5
foodNotes: Dense, meaty fillets that hold together on the grill.
typicalLengthIn: { min: 24, max: 44 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Rows of dark, boxy blotches', x: 578, y: 246 }
  - { text: 'Small brassy spots on head and lower side', x: 262, y: 330 }
  - { text: 'Wide black borders on the rear fins', x: 1118, y: 306 }
  - { text: 'Thin orange edge on the pectoral fin', x: 518, y: 352 }
hazards:
  - kind: eating
    text: Large ones from coral reefs may hold ciguatera toxin.
  - kind: eating
    text: Mercury builds up in older fish, so children and pregnant women should eat little.
