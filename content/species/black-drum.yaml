commonName: Black Drum
otherNames: [drum, big ugly, puppy drum, tambour]
scientificName: Pogonias cromis
family: Sciaenidae
category: inshore
description:
  A heavy, humpbacked bottom feeder that finds oysters and crabs with its whiskers and crushes them in its throat. It
  mouths cracked crab or dead shrimp slowly, then leans on the rod. Spawning males drum loudly enough to hear through a
  hull.
habitat: Oyster reefs, channels, bridges and jetties in bays and passes.
foodValue: 3
foodNotes: Young puppy drum are as good as redfish, but big ones turn tough.
typicalLengthIn: { min: 14, max: 40 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Many short barbels under the chin', x: 126, y: 425 }
  - { text: 'High, arched back', x: 290, y: 154 }
  - { text: 'Four or five dark bars, fading on big fish', x: 600, y: 296 }
hazards:
  - kind: eating
    text: Older drum often have spaghetti worms, which look bad but do not infect people.
