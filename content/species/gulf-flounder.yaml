commonName: Gulf Flounder
otherNames: [flounder, sand flounder, three-spot flounder]
scientificName: Paralichthys albigutta
family: Paralichthyidae
category: bottom
description:
  A smaller flounder that prefers clear, salty water and matches the sand almost perfectly. Drag a jig or a live mud
  minnow slowly along the bottom where sand meets cover.
habitat: Sandy holes in grass flats, passes and the edges of nearshore reefs, most common off Florida.
foodValue: 5
foodNotes: Lean and fine-flaked; broil it briefly so that it stays moist.
typicalLengthIn: { min: 12, max: 17 }
bodyType: flounder
lengthType: total
protection: none
markPoints:
  - { text: 'Three ringed eyespots in a triangle', x: 752, y: 302 }
  - { text: 'White flecks on sandy brown', x: 620, y: 370 }
  - { text: 'Eyes together on the left side of the head', x: 201, y: 264 }
