commonName: Atlantic Goliath Grouper
otherNames: [goliath grouper, goliath, guasa]
scientificName: Epinephelus itajara
family: Epinephelidae
category: reef
description:
  The Gulf's largest grouper, fearless enough to inhale a hooked fish right under the boat and to boom at divers.
  Harvest is closed almost everywhere, with a narrow permit exception in Florida, so check the regulations and plan on
  letting it go.
habitat:
  Wrecks, bridges, piers and ledges in fairly shallow water, especially off southwest Florida. Juveniles live under
  mangroves.
foodValue: 1
foodNotes: Not one for the table unless you hold that special permit and tag.
typicalLengthIn: { min: 40, max: 84 }
bodyType: grouper
lengthType: total
protection: someWaters
markPoints:
  - { text: 'Rounded tail', x: 1122, y: 305 }
  - { text: 'Broad, flat head with very small eyes', x: 156, y: 250 }
  - { text: 'Small black spots and uneven dark bars on olive-brown', x: 590, y: 270 }
  - { text: 'Very low spiny dorsal fin', x: 500, y: 122 }
hazards:
  - kind: handling
    text: Unhook a big one in the water, because its own weight injures it on deck.
  - kind: eating
    text: Adults carry some of the highest mercury levels of any Gulf fish.
