commonName: Pigfish
otherNames: [piggy perch, piggy, grunt]
scientificName: Orthopristis chrysoptera
family: Haemulidae
category: inshore
description:
  A noisy bay grunt whose chatter draws big trout from a distance. It picks at shrimp on the bottom, and small ones are
  a prized summer live bait in Texas and Florida.
habitat: Grass beds, muddy sand and dock edges in bays and just off the beach.
foodValue: 3
foodNotes: Soft but tasty when rolled in cornmeal and fried.
typicalLengthIn: { min: 6, max: 10 }
bodyType: grunt
lengthType: total
protection: none
markPoints:
  - { text: 'Bronze spots in slanting rows on a blue-gray back', x: 540, y: 202 }
  - { text: 'Long, sloping snout with bronze streaks', x: 156, y: 286 }
  - { text: 'Small, low mouth', x: 96, y: 342 }
