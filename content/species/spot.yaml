commonName: Spot
otherNames: [spot croaker, flat croaker, Lafayette]
scientificName: Leiostomus xanthurus
family: Sciaenidae
category: inshore
description:
  A short, deep little drum that grubs for worms in dense schools. Tiny hooks with a scrap of shrimp catch it from
  piers, especially as it heads out to spawn in fall.
habitat: Soft bottom in estuaries and tidal creeks, and the shallow Gulf in winter.
foodValue: 3
foodNotes: A rich-tasting panfish, best crisped in a skillet.
typicalLengthIn: { min: 5, max: 9 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Dark spot just behind the top of the gill cover', x: 326, y: 256 }
  - { text: 'Twelve to fifteen slanting gold bars', x: 574, y: 240 }
  - { text: 'Slightly forked tail', x: 1102, y: 318 }
