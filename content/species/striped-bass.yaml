commonName: Striped Bass
otherNames: [striper, rockfish, linesider]
scientificName: Morone saxatilis
family: Moronidae
category: inshore
description:
  In the Gulf this is a river fish, kept going largely by stocking. It herds shad in moving water and hits bucktails and
  swimbaits best in the cold months.
habitat:
  Coastal rivers and upper bays from the Florida Panhandle to Louisiana. In summer it retreats to cool springs and dam
  tailwaters.
foodValue: 4
foodNotes: Meaty and moderately rich, and good roasted with the skin on.
typicalLengthIn: { min: 18, max: 32 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Seven or eight unbroken black stripes', x: 580, y: 292 }
  - { text: 'Two separate dorsal fins', x: 600, y: 180 }
  - { text: 'Large mouth with a jutting lower jaw', x: 80, y: 316 }
hazards:
  - kind: handling
    text: A sharp point on the gill cover catches the unwary wrist.
