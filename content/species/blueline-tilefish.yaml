commonName: Blueline Tilefish
otherNames: [gray tilefish, grey tile, blueline]
scientificName: Caulolatilus microps
family: Latilidae
category: bottom
description:
  A plain gray tilefish that picks crabs and worms off the bottom. It bites readily on squid strips and jigs, and often
  shares a drop with snowy grouper.
habitat: Sand, shell and rubble near the shelf edge, mostly in the eastern Gulf.
foodValue: 4
foodNotes: Dense and mild; trim the rib meat, which can be bitter.
typicalLengthIn: { min: 16, max: 28 }
bodyType: tilefish
lengthType: total
protection: none
markPoints:
  - { text: 'Blue line, edged in gold, from snout to eye', x: 128, y: 292 }
  - { text: 'No crest on the head', x: 250, y: 176 }
  - { text: 'Long, even dorsal fin on an olive-gray body', x: 620, y: 168 }
hazards:
  - kind: eating
    text: Federal mercury advice lists Gulf tilefish among the fish that children and expectant mothers should skip.
