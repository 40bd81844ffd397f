commonName: Schoolmaster
otherNames: [schoolmaster snapper, cají]
scientificName: Lutjanus apodus
family: Lutjanidae
category: reef
description:
  A yellow-finned little snapper that rests in groups by day and spreads out to hunt at dusk. Shrimp or a small pilchard
  cast tight to cover gets a quick grab.
habitat: Shallow coral, mangrove roots and bridge rubble in the Keys and far south Florida; scarce farther north.
foodValue: 4
foodNotes: Mild and flaky, and just the size for the frying pan.
typicalLengthIn: { min: 9, max: 16 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'All fins yellow', x: 1050, y: 300 }
  - { text: 'Narrow pale bars on the upper side', x: 573, y: 230 }
  - { text: 'Broken blue line under the eye', x: 266, y: 297 }
  - { text: 'Long, pointed snout', x: 104, y: 306 }
hazards:
  - kind: eating
    text: The largest reef fish have been linked to ciguatera.
