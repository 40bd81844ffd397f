commonName: Queen Snapper
otherNames: [ball bat, cachucho]
scientificName: Etelis oculatus
family: Lutjanidae
category: reef
description:
  A long, brilliant red snapper from water so deep that most are caught on electric reels. It hovers off steep bottom,
  takes squid or a heavy glow jig, and keeps fighting most of the way up.
habitat: Rocky humps, sinkholes and ridges on the upper continental slope, notably off southwest Florida.
foodValue: 5
foodNotes: Moist and slightly rich, and superb raw or barely seared.
typicalLengthIn: { min: 18, max: 32 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Deeply forked red tail with long lobes', x: 1090, y: 180 }
  - { text: 'Very large eye', x: 164, y: 269 }
  - { text: 'Deep notch in the dorsal fin', x: 562, y: 200 }
  - { text: 'Slender body, red above and pink below', x: 590, y: 305 }
