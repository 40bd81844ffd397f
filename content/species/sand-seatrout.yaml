commonName: Sand Seatrout
otherNames: [white trout, sand trout]
scientificName: Cynoscion arenarius
family: Sciaenidae
category: inshore
description:
  The plain cousin of the speck, known on most piers as white trout. Schools hold near the bottom and hit cut bait or
  small jigs one after another, which makes it a fine fish for children.
habitat: Deep bay holes, channels and shell reefs, and the nearshore Gulf in winter.
foodValue: 3
foodNotes: Sweet but soft; keep it well iced and fry it that night.
typicalLengthIn: { min: 9, max: 15 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'No spots, with a yellowish cast on the back', x: 580, y: 246 }
  - { text: 'Fangs at the tip of the upper jaw', x: 78, y: 308 }
  - { text: 'Pale yellow anal fin with 10 to 12 soft rays', x: 812, y: 404 }
