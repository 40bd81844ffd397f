commonName: Black Sea Bass
otherNames: [sea bass, blackfish, rock bass, humpback]
scientificName: Centropristis striata
family: Serranidae
category: reef
description:
  A scrappy bottom fish that runs smaller in the Gulf than on the Atlantic coast. It grabs squid, shrimp or a jig
  without hesitation and bites well in cold water. Breeding males grow a blue hump behind the head.
habitat: Limestone, rock piles and deep grass along Florida's Big Bend and west coast.
foodValue: 5
foodNotes: Delicate, bright white meat that is lovely steamed with ginger.
typicalLengthIn: { min: 8, max: 14 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Pale scale centers form rows on a blackish body', x: 580, y: 290 }
  - { text: 'White tabs and bands on the dorsal fin', x: 452, y: 96 }
  - { text: 'Streamer on the top corner of the tail', x: 1132, y: 214 }
