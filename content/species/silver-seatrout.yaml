commonName: Silver Seatrout
otherNames: [Gulf trout, silver trout, white trout]
scientificName: Cynoscion nothus
family: Sciaenidae
category: inshore
description:
  The smallest of the seatrouts and the one that keeps most to the open Gulf. Pier anglers meet it in winter, when
  schools come close and snap up bits of shrimp or squid.
habitat: Sand and mud off the beaches, entering the lower bays mainly in cold weather.
foodValue: 3
foodNotes: Thin, tender fillets that need only a minute in hot oil.
typicalLengthIn: { min: 7, max: 11 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Bright silver, with at most faint rows of dots', x: 580, y: 244 }
  - { text: 'Large eye and short snout', x: 142, y: 280 }
  - { text: 'Short anal fin, usually with 8 or 9 soft rays', x: 820, y: 398 }
