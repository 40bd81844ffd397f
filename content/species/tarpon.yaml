commonName: Tarpon
otherNames: [silver king, poon, sábalo, grande écaille, Atlantic tarpon]
scientificName: Megalops atlanticus
family: Megalopidae
category: inshore
description:
  The silver king rolls at the surface to gulp air and leaps the instant that it feels a hook. It takes crabs, mullet
  and flies, but its bony mouth throws most of them. It is catch-and-release in some waters and tightly limited in
  others, so read the regulations.
habitat: Passes, beaches, bridges and river mouths in the warm months. Juveniles live in still backwaters and ditches.
foodValue: 1
foodNotes: Full of bones and fished for sport alone.
typicalLengthIn: { min: 40, max: 78 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'Long, whip-like last ray on the dorsal fin', x: 730, y: 190 }
  - { text: 'Huge, mirror-bright scales', x: 520, y: 300 }
  - { text: 'Large, upturned mouth', x: 90, y: 288 }
hazards:
  - kind: handling
    text: A big one can injure people in a boat and is harmed by lifting; leave it in the water.
