commonName: Gulf Kingfish
otherNames: [whiting, Gulf whiting, surf whiting, silver whiting]
scientificName: Menticirrhus littoralis
family: Sciaenidae
category: inshore
description:
  The silver whiting of the surf, feeding right in the wash on sand fleas and coquinas. Most people cast over it; drop
  shrimp into the first trough instead.
habitat: Clean sand along open Gulf beaches, seldom far inside the bays.
foodValue: 4
foodNotes: Clean-tasting and firmer than trout, just right for tacos.
typicalLengthIn: { min: 9, max: 15 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Black tip on the upper lobe of the tail', x: 1112, y: 240 }
  - { text: 'Plain silver sides without bars', x: 580, y: 312 }
  - { text: 'Single stubby chin barbel', x: 95, y: 374 }
