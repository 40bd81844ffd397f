commonName: Crevalle Jack
otherNames: [jack crevalle, jack, jackfish, crevalle, toro]
scientificName: Caranx hippos
family: Carangidae
category: inshore
description:
  A blunt-headed brawler that drives mullet to the surface in frothing packs. It attacks any lure moving fast and then
  refuses to quit, grunting when finally landed.
habitat: Bays, rivers, jetties and beaches, with the largest fish roaming the open coast.
foodValue: 2
foodNotes: Dark and bloody; bleeding and soaking make a small one passable.
typicalLengthIn: { min: 15, max: 38 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Black blotch low on the pectoral fin', x: 362, y: 346 }
  - { text: 'Black spot on the edge of the gill cover', x: 306, y: 258 }
  - { text: 'Steep, blunt forehead', x: 128, y: 228 }
  - { text: 'Yellow anal fin and lower tail', x: 668, y: 466 }
hazards:
  - kind: handling
    text: Grab the tail with a glove, as the bony scutes there are sharp.
