commonName: Tiger Shark
otherNames: [tiger]
scientificName: Galeocerdo cuvier
family: Galeocerdonidae
category: shark
description:
  A huge, unhurried scavenger that eats turtles, rays, birds and almost anything else. It usually picks up a large dead
  bait at night and simply keeps going. Some jurisdictions forbid keeping it, so consult the regulations first.
habitat: Ranges from passes and beaches to the open ocean.
foodValue: 2
foodNotes: Coarse and rarely eaten, even where it is allowed.
typicalLengthIn: { min: 72, max: 126 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'Dark bars and spots, fading with age', x: 520, y: 276 }
  - { text: 'Wide, blunt, squarish snout', x: 68, y: 298 }
  - { text: 'Long, pointed upper tail lobe', x: 1126, y: 160 }
hazards:
  - kind: handling
    text: Its notched teeth saw through turtle shell; never bring one aboard.
  - kind: eating
    text: The meat carries heavy mercury, and the liver is toxic.
