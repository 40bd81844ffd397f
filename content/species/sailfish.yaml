commonName: Sailfish
otherNames: [sail, Atlantic sailfish, spindlebeak, pez vela]
scientificName: Istiophorus platypterus
family: Istiophoridae
category: pelagic
description:
  It raises its great sail to herd baitfish, then stuns them with sideways cuts of the bill. A live bait on the surface
  or a trolled ballyhoo brings a tail-walking fight.
habitat:
  Color changes and current edges over the shelf, nearer shore than the marlins and sometimes within reach of Panhandle
  piers.
foodValue: 2
foodNotes: Tough and dark unless smoked, so most go back alive.
typicalLengthIn: { min: 56, max: 76 }
bodyType: generic
lengthType: lowerJawFork
protection: none
markPoints:
  - { text: 'Huge, spotted, sail-like dorsal fin', x: 600, y: 150 }
  - { text: 'Very long, thin pelvic fins', x: 540, y: 484 }
  - { text: 'Bars of pale blue dots on the side', x: 652, y: 356 }
hazards:
  - kind: handling
    text: Watch for a last jump at the boat, when the bill comes at chest height.
