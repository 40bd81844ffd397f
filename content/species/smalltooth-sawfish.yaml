commonName: Smalltooth Sawfish
otherNames: [sawfish, carpenter shark]
scientificName: Pristis pectinata
family: Pristidae
category: other
description:
  An endangered ray that slashes through schools of mullet with its toothed saw. If you hook one, keep it in the water,
  cut the line close to the hook and release it. Report the encounter to wildlife officials, who track every sighting.
habitat: Mangrove shallows, river mouths and channels from Charlotte Harbor through the Everglades and the Keys.
foodValue: 1
foodNotes: Harming or keeping one is illegal under the Endangered Species Act.
typicalLengthIn: { min: 60, max: 168 }
bodyType: sawfish
lengthType: total
protection: everywhere
markPoints:
  - { text: 'Long, flat saw with teeth along both edges', x: 160, y: 301 }
  - { text: 'Flattened head and wide pectoral fins', x: 505, y: 404 }
  - { text: 'Two tall dorsal fins on a shark-like body', x: 756, y: 264 }
hazards:
  - kind: handling
    text: The saw sweeps sideways with great force; never grab it or put a rope on it.
