commonName: Southern Kingfish
otherNames: [whiting, ground mullet, channel mullet, sea mullet]
scientificName: Menticirrhus americanus
family: Sciaenidae
category: inshore
description:
  The darker of the two Gulf whitings, called ground mullet in Mississippi and Alabama. It feels along the bottom with
  one chin barbel and raps a piece of fresh shrimp sharply.
habitat: Muddy sand in bays, sounds and passes, and off the beach beyond the bars.
foodValue: 4
foodNotes: Fine, white and mild, a staple of the fish fry.
typicalLengthIn: { min: 9, max: 14 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Seven or eight dusky, slanting blotches', x: 566, y: 286 }
  - { text: 'One short barbel on the chin', x: 93, y: 380 }
  - { text: 'Gray-brown tail with no black tip', x: 1094, y: 252 }
