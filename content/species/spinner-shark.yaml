commonName: Spinner Shark
otherNames: [spinner, large blacktip]
scientificName: Carcharhinus brevipinna
family: Carcharhinidae
category: shark
description:
  Named for the way that it corkscrews up through a bait school and on into the air. It does the same on a hook, often
  wrapping and breaking the leader.
habitat: Coastal and shelf water, in schools that move along the beaches in the warm months.
foodValue: 3
foodNotes: Similar to blacktip at the table, if dressed without delay.
typicalLengthIn: { min: 44, max: 74 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Black tip on the anal fin, except in pups', x: 836, y: 366 }
  - { text: 'Small dorsal fin starts behind the pectoral fin', x: 456, y: 232 }
  - { text: 'Long, narrow snout on a slender body', x: 76, y: 302 }
hazards:
  - kind: handling
    text: A spinning jump beside the boat can land it in the cockpit.
  - kind: eating
    text: Its mercury level calls for small, infrequent servings, and none for children or expectant mothers.
