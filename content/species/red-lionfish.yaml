commonName: Red Lionfish
otherNames: [lionfish, turkeyfish, pez león]
scientificName: Pterois volitans
family: Scorpaenidae
category: reef
description:
  An Indo-Pacific invader that gorges on young reef fish and has few enemies here. It seldom takes a hook, so most are
  speared by divers. Wildlife agencies encourage removing every one.
habitat: Natural and artificial reefs, from shallow bridges to deep ledges, all around the Gulf.
foodValue: 5
foodNotes: Buttery, white and safe to eat, since the venom is only in the spines.
typicalLengthIn: { min: 8, max: 15 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Long, separate, venomous dorsal spines', x: 510, y: 100 }
  - { text: 'Red-brown and white zebra bars', x: 606, y: 280 }
  - { text: 'Huge, fan-like pectoral fins', x: 590, y: 470 }
  - { text: 'Fleshy tentacle above the eye', x: 229, y: 206 }
hazards:
  - kind: handling
    text:
      Dorsal, pelvic and anal spines are venomous, even on a dead fish. Soak a sting in hot, not scalding, water and get
      medical advice.
