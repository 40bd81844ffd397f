commonName: Red Drum
otherNames: [redfish, red, bull red, rat red, channel bass, spottail, poisson rouge]
scientificName: Sciaenops ocellatus
family: Sciaenidae
category: inshore
description:
  The copper-colored favorite of the marsh, often seen tailing as it roots for crabs. It eats gold spoons, soft
  plastics, shrimp and cut mullet, and pulls in long, dogged runs. Some waters are closed to harvest, so check the
  regulations for where you are.
habitat: Marsh ponds, grass flats, oyster bars and surf. The big bulls school around passes and in the open Gulf.
foodValue: 4
foodNotes: Smaller fish are firm and mild, made for blackening; bulls are coarse.
typicalLengthIn: { min: 18, max: 40 }
bodyType: generic
lengthType: total
protection: someWaters
markPoints:
  - { text: 'Black spot, sometimes several, at the tail base', x: 952, y: 291 }
  - { text: 'Copper-bronze back and white belly', x: 520, y: 244 }
  - { text: 'Underslung mouth with no chin barbels', x: 90, y: 334 }
