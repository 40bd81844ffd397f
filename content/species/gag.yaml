commonName: Gag
otherNames: [gag grouper, gray grouper, charcoal belly, copper belly, rusty belly]
scientificName: Mycteroperca microlepis
family: Epinephelidae
category: reef
description:
  The everyday big grouper of the eastern Gulf. It charges out for live pinfish or a trolled diving plug and turns for
  its hole at once, so the first few cranks decide the fight. All begin as females, and the old males turn dark on the
  belly.
habitat:
  Ledges, rock piles and wrecks across the shelf, moving shallower as the water cools. The young spend their first
  summer in seagrass.
foodValue: 5
foodNotes: 'Big, mild white flakes: the classic grouper sandwich.'
typicalLengthIn: { min: 20, max: 36 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Wavy, kiss-shaped marks on gray-brown sides', x: 566, y: 262 }
  - { text: 'Notch and lobe at the corner of the cheek', x: 264, y: 332 }
  - { text: 'Thin white edge on dark tail and anal fins', x: 1128, y: 305 }
hazards:
  - kind: handling
    text: Sharp gill rakers shred fingers slipped under the gill cover.
