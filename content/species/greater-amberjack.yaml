commonName: Greater Amberjack
otherNames: [amberjack, AJ, reef donkey]
scientificName: Seriola dumerili
family: Carangidae
category: reef
description:
  The reef donkey, famous for a straight-down pull that empties arms and backs. Packs circle above structure and smash
  live blue runners, fast jigs and even topwater plugs. Others often follow a hooked fish to the boat.
habitat: High wrecks, rigs, springs and pinnacles offshore. The young drift with sargassum.
foodValue: 3
foodNotes: Firm and meaty, good grilled or smoked once the red meat is trimmed.
typicalLengthIn: { min: 28, max: 50 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Dark band through the eye to the first dorsal fin', x: 276, y: 220 }
  - { text: 'Low front lobe on the second dorsal fin', x: 580, y: 152 }
  - { text: 'Amber stripe along the side', x: 560, y: 286 }
  - { text: 'Wide, rounded end of the upper jaw', x: 148, y: 324 }
hazards:
  - kind: eating
    text: Large amberjack can carry ciguatera, and spoil into scombroid poisoning if left warm.
  - kind: eating
    text: Worms near the tail are common and harmless; just cut them away.
