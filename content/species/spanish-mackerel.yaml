commonName: Spanish Mackerel
otherNames: [Spanish, Spanish mack, smack, sierra]
scientificName: Scomberomorus maculatus
family: Scombridae
category: pelagic
description:
  A gold-spotted speedster that showers glass minnows under flocks of terns. Reel a small silver spoon as fast as you
  can, on a leader heavy enough to survive its teeth.
habitat: Beaches, piers, passes and open bays while the water is warm.
foodValue: 4
foodNotes: Moist and flavorful broiled on the day it is caught; it freezes poorly.
typicalLengthIn: { min: 14, max: 24 }
bodyType: slender
lengthType: fork
protection: none
markPoints:
  - { text: 'Black patch at the front of the first dorsal fin', x: 318, y: 192 }
  - { text: 'Round golden spots, with no stripe', x: 498, y: 311 }
  - { text: 'Lateral line slopes gently to the tail', x: 720, y: 299 }
hazards:
  - kind: handling
    text: Small as they are, the teeth slice skin as easily as line.
  - kind: eating
    text: Gulf fish carry a fair amount of mercury, so look up your state's meal advice.
