commonName: Silver Perch
otherNames: [yellowtail, silver croaker, sugar trout]
scientificName: Bairdiella chrysoura
family: Sciaenidae
category: inshore
description:
  A shiny little drum with yellow fins that is often taken for a baby white trout. It pecks at shrimp meant for better
  fish, mostly in the cooler months, and big trout eat it gladly.
habitat: Seagrass, marsh creeks and canals, tolerating nearly fresh water.
foodValue: 2
foodNotes: Fine in flavor, but rarely big enough to bother cleaning.
typicalLengthIn: { min: 5, max: 8 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Yellow lower fins and tail', x: 776, y: 460 }
  - { text: 'Mouth at the tip of the snout, with no fangs', x: 80, y: 332 }
  - { text: 'Short, plain silver body', x: 580, y: 310 }
