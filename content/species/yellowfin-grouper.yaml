commonName: Yellowfin Grouper
otherNames: [fireback, fireback grouper, red rockfish]
scientificName: Mycteroperca venenosa
family: Epinephelidae
category: reef
description:
  A handsome tropical grouper that is olive in the shallows and fiery red from deep water, hence the name fireback. It
  lies in wait for reef fish and hits live bait or a jig worked close to the coral.
habitat: Offshore coral reefs and hard banks. Uncommon in the Gulf outside the Keys and the Tortugas.
foodValue: 3
foodNotes: The meat is good, but only small fish are worth the risk.
typicalLengthIn: { min: 20, max: 32 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Outer third of the pectoral fin bright yellow', x: 504, y: 352 }
  - { text: 'Oval dark blotches in rows', x: 590, y: 242 }
  - { text: 'Small red spots low on the head and body', x: 620, y: 396 }
hazards:
  - kind: eating
    text: 'Its scientific name means venomous for a reason: big ones frequently cause ciguatera.'
