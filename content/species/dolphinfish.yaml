commonName: Dolphinfish
otherNames: [mahi-mahi, mahi, dolphin, dorado, chicken dolphin, bull dolphin]
scientificName: Coryphaena hippurus
family: Coryphaenidae
category: pelagic
description:
  A neon, acrobatic fish that grows astonishingly fast and eats accordingly. Troll a weed line to find the school, then
  keep one hooked fish in the water and the rest will stay. Bulls have a square forehead and cows a rounded one.
habitat: Blue water under sargassum and anything else afloat, mainly from late spring to fall.
foodValue: 5
foodNotes: Sweet, with large moist flakes that take well to blackening.
typicalLengthIn: { min: 20, max: 48 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'One long dorsal fin from head to tail', x: 520, y: 168 }
  - { text: 'Green and gold sides flecked with blue', x: 560, y: 316 }
  - { text: 'Tall, blunt forehead on males', x: 84, y: 226 }
  - { text: 'Long, deeply forked tail', x: 1072, y: 214 }
hazards:
  - kind: handling
    text: It goes wild on deck and flings hooks about, so swing it straight into the box.
  - kind: eating
    text: Although it is no tuna, it is a frequent cause of scombroid poisoning when not iced.
