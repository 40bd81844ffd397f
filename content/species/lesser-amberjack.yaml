commonName: Lesser Amberjack
otherNames: [lesser AJ, false amberjack]
scientificName: Seriola fasciata
family: Carangidae
category: reef
description:
  A small, big-eyed amberjack that stays deep and never grows large. It takes squid and small jigs near the bottom, and
  is easily mistaken for a young greater amberjack, which has different rules.
habitat: Near the bottom on the outer shelf and its edge, generally deeper than the other amberjacks.
foodValue: 3
foodNotes: Mild, firm and good for fish dip or the grill.
typicalLengthIn: { min: 12, max: 20 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Eye band ends well short of the dorsal fin', x: 234, y: 206 }
  - { text: 'Large eye', x: 176, y: 276 }
  - { text: 'Narrow end of the upper jaw', x: 156, y: 336 }
  - { text: 'Fairly deep body, olive-brown above', x: 540, y: 220 }
