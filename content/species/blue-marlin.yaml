commonName: Blue Marlin
otherNames: [marlin]
scientificName: Makaira nigricans
family: Istiophoridae
category: pelagic
description:
  The top prize of Gulf big-game fishing, able to greyhound across the surface and then sound for an hour. It attacks
  large trolled lures and live tuna. All the really big ones are females.
habitat: Deep blue water along rips, canyons and floating rigs, peaking in summer.
foodValue: 2
foodNotes: Nearly all are tagged and let go rather than eaten.
typicalLengthIn: { min: 84, max: 120 }
bodyType: generic
lengthType: lowerJawFork
protection: none
markPoints:
  - { text: 'Pointed dorsal fin, lower than the body is deep', x: 414, y: 130 }
  - { text: 'Pale blue bars on a cobalt back', x: 650, y: 280 }
  - { text: 'Pointed anal fin', x: 752, y: 422 }
  - { text: 'Stout, round bill', x: 110, y: 302 }
hazards:
  - kind: handling
    text: The bill and a lunging fish can maim whoever holds the leader.
  - kind: eating
    text: Marlin meat is among the highest in mercury.
