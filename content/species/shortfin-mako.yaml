commonName: Shortfin Mako
otherNames: [mako, mako shark]
scientificName: Isurus oxyrinchus
family: Lamnidae
category: shark
description:
  The fastest shark, a warm-bodied hunter of tuna and swordfish that cartwheels high when hooked. Atlantic stocks are
  overfished and retention is banned, so release it in the water.
habitat: Open blue water, coming nearer the northern Gulf coast in winter and early spring.
foodValue: 1
foodNotes: Once a popular catch, it must now go back wherever you hook it.
typicalLengthIn: { min: 60, max: 96 }
bodyType: generic
lengthType: fork
protection: everywhere
markPoints:
  - { text: 'Sharp, conical snout and large black eye', x: 112, y: 286 }
  - { text: 'Crescent tail with nearly equal lobes', x: 1076, y: 406 }
  - { text: 'Deep blue back above a white belly', x: 560, y: 262 }
  - { text: 'Long, slender teeth that jut from the jaws', x: 164, y: 332 }
hazards:
  - kind: handling
    text: Hooked makos have jumped into boats, so keep it well off until it settles.
