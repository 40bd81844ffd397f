commonName: Bonefish
otherNames: [bone, gray ghost, macabí]
scientificName: Albula vulpes
family: Albulidae
category: inshore
description:
  The gray ghost of the flats, stalked by sight as it tails for shrimp and crabs. It spooks at a shadow and answers the
  hook with a blistering run. Florida allows catch-and-release only; elsewhere, see the regulations.
habitat: Clear sand and grass flats in the Keys and Florida Bay, and only a stray in the rest of the Gulf.
foodValue: 1
foodNotes: Riddled with fine bones, and worth far more swimming.
typicalLengthIn: { min: 16, max: 26 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'Cone-shaped snout overhangs a small mouth', x: 82, y: 332 }
  - { text: 'Faint dark lines along a silver back', x: 560, y: 252 }
  - { text: 'Big, deeply forked tail', x: 1050, y: 310 }
