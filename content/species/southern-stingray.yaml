commonName: Southern Stingray
otherNames: [stingray, stingaree]
scientificName: Hypanus americanus
family: Dasyatidae
category: other
description:
  A broad ray that lies buried in sand with only its eyes showing. It takes dead bait and then suctions itself to the
  bottom like an anchor. Shuffle along when wading, and it will move off.
habitat: Sandy flats, seagrass and surf, and the sand around nearshore reefs.
foodValue: 2
foodNotes: The wings give firm, stringy meat that can be skinned and sautéed.
typicalLengthIn: { min: 30, max: 60 }
bodyType: ray
lengthType: total
protection: none
markPoints:
  - { text: 'Diamond-shaped disk with angular wing tips', x: 234, y: 62 }
  - { text: 'Saw-edged barb on a whip-like tail', x: 752, y: 289 }
  - { text: 'Row of small thorns down the back', x: 350, y: 300 }
  - { text: 'Snout barely sticks out', x: 86, y: 300 }
hazards:
  - kind: handling
    text:
      The tail barb is venomous and can reach over its back. Soak a wound in hot, not scalding, water and seek care; one
      to the chest or belly is an emergency.
