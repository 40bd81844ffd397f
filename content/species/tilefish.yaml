commonName: Golden Tilefish
otherNames: [golden tile, great northern tilefish, tilefish]
scientificName: Lopholatilus chamaeleonticeps
family: Latilidae
category: bottom
description:
  A gold-flecked deep-water fish that lives in colonies, each fish in a burrow of its own. Bait has to lie right on the
  mud, so drift slowly with squid and plenty of lead. It shakes its head all the way to the surface.
habitat: Soft clay and mud on the upper continental slope, in a narrow band of cool water.
foodValue: 5
foodNotes: Sweet and firm, often likened to lobster.
typicalLengthIn: { min: 22, max: 38 }
bodyType: tilefish
lengthType: total
protection: none
markPoints:
  - { text: 'Fleshy crest on top of the head', x: 276, y: 142 }
  - { text: 'Yellow spots over a blue-green back', x: 560, y: 240 }
  - { text: 'Big, blunt head with a pale chin', x: 120, y: 372 }
hazards:
  - kind: eating
    text: Gulf tilefish is very high in mercury, and the FDA tells children and pregnant or nursing women to avoid it.
