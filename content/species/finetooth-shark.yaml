commonName: Finetooth Shark
otherNames: [finetooth, eventooth shark]
scientificName: Carcharhinus isodon
family: Carcharhinidae
category: shark
description:
  A slender, blue-gray shark that hunts menhaden in schools just behind the breakers. Surf anglers catch it on cut
  mullet and often take it for a blacktip without the tips.
habitat: Very shallow water along beaches and in sounds, mainly in the northern Gulf.
foodValue: 3
foodNotes: Palatable when fresh, but quick to smell of ammonia if left ungutted.
typicalLengthIn: { min: 34, max: 52 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Very long gill slits', x: 282, y: 312 }
  - { text: 'Plain fins with no black tips', x: 406, y: 448 }
  - { text: 'Blue-gray back and pointed snout', x: 84, y: 296 }
hazards:
  - kind: handling
    text: It thrashes and snaps when landed, and its fine teeth are like needles.
  - kind: eating
    text: Mercury makes it a poor choice for children and pregnant women.
