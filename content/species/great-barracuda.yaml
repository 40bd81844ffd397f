commonName: Great Barracuda
otherNames: [barracuda, cuda]
scientificName: Sphyraena barracuda
family: Sphyraenidae
category: pelagic
description:
  It hangs motionless beside a wreck, then cuts your hooked snapper in half. A tube lure or live runner moving very fast
  provokes a strike and often a long, flat leap.
habitat: Reefs, rigs and wrecks throughout the Gulf, and shallow flats in the Keys.
foodValue: 2
foodNotes: The meat is white and mild, but the poisoning risk leads most anglers to let it go.
typicalLengthIn: { min: 24, max: 48 }
bodyType: slender
lengthType: fork
protection: none
markPoints:
  - { text: 'Inky blotches on the lower rear side', x: 782, y: 326 }
  - { text: 'Jutting lower jaw with dagger teeth', x: 84, y: 310 }
  - { text: 'Two small dorsal fins, far apart', x: 476, y: 198 }
  - { text: 'Dark tail with pale tips', x: 1134, y: 202 }
hazards:
  - kind: handling
    text: It can leap into a boat with its jaws open, and the teeth cut deep.
  - kind: eating
    text: No Gulf fish is more likely to carry ciguatera, which neither cooking nor freezing removes.
