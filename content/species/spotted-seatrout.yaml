commonName: Spotted Seatrout
otherNames: [speckled trout, speck, spec, trout, gator trout, yellowmouth, truite gris]
scientificName: Cynoscion nebulosus
family: Sciaenidae
category: inshore
description:
  The most popular inshore fish on much of the coast, and really a drum rather than a trout. It strikes topwater plugs
  at dawn and shrimp under a popping cork all day. Its mouth tears easily, so keep the drag light.
habitat: Grass flats, oyster reefs and surf in the warm months; deep holes, canals and rivers in the cold.
foodValue: 4
foodNotes: Delicate and mild. It softens in the freezer, so eat it fresh.
typicalLengthIn: { min: 14, max: 24 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Round black spots on the back, dorsal fin and tail', x: 680, y: 268 }
  - { text: 'One or two fangs in the upper jaw', x: 76, y: 306 }
  - { text: 'Long, slender, silvery body', x: 560, y: 346 }
hazards:
  - kind: handling
    text: Those front fangs puncture a thumb, so never lip it like a bass.
