commonName: Snowy Grouper
otherNames: [snowy, snowflake, chocolate grouper]
scientificName: Hyporthodus niveatus
family: Epinephelidae
category: reef
description:
  A chocolate-brown deep-water grouper whose white spots melt away with age. It is bold for its kind and often beats
  other fish to a heavy jig or a whole squid.
habitat: Deep wrecks, rock piles and ledges at the shelf edge and down the slope.
foodValue: 5
foodNotes: Thick, moist flakes that suit roasting or poaching.
typicalLengthIn: { min: 20, max: 34 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Rows of white spots, fading on big fish', x: 580, y: 300 }
  - { text: 'Dark saddle ahead of the tail, boldest when young', x: 924, y: 290 }
  - { text: 'Black edge on the spiny dorsal fin', x: 462, y: 88 }
