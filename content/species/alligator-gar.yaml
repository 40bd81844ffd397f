commonName: Alligator Gar
otherNames: [gator gar, garfish, poisson armé, catán]
scientificName: Atractosteus spatula
family: Lepisosteidae
category: inshore
description:
  An armored, air-breathing giant that can live for many decades. It carries a cut mullet a long way before swallowing,
  and its bony jaws are hard to set a hook in.
habitat: Sluggish rivers, bayous and brackish marsh, mainly in Louisiana and Texas.
foodValue: 3
foodNotes: The firm backstrap goes into Cajun gar balls; you need tin snips to get at it.
typicalLengthIn: { min: 42, max: 78 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: "Short, broad snout like an alligator's", x: 104, y: 304 }
  - { text: 'Hard, diamond-shaped scales', x: 560, y: 296 }
  - { text: 'Spotted dorsal and anal fins set far back', x: 950, y: 226 }
  - { text: 'Rounded tail', x: 1126, y: 304 }
hazards:
  - kind: handling
    text: Teeth stick out along the jaws, and the scale edges cut when it thrashes.
  - kind: eating
    text: The eggs are poisonous, even cooked, so never eat the roe.
