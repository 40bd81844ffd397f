commonName: Hardhead Catfish
otherNames: [hardhead, sea catfish, tourist trout]
scientificName: Ariopsis felis
family: Ariidae
category: inshore
description:
  The scavenger that finds any dead bait left on the bottom, day or night. Few anglers want it, but cobia do. Males
  carry the marble-sized eggs in their mouths until they hatch.
habitat: Nearly everywhere over mud and sand, from brackish canals to the surf.
foodValue: 2
foodNotes: Edible, though the small, gray fillets hardly repay the risk of cleaning it.
typicalLengthIn: { min: 9, max: 15 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Six short barbels, four of them on the chin', x: 116, y: 392 }
  - { text: 'Stiff dorsal spine with no streamer', x: 380, y: 130 }
  - { text: 'Small fleshy fin ahead of a forked tail', x: 802, y: 260 }
hazards:
  - kind: handling
    text:
      The barbed dorsal and pectoral spines are venomous and go through shoes. Flip it off with a dehooker, and see a
      doctor about a deep puncture.
