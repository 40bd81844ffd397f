commonName: Cubera Snapper
otherNames: [cubera, Cuban snapper]
scientificName: Lutjanus cyanopterus
family: Lutjanidae
category: reef
description:
  The giant of the snappers, with jaws built to crush lobsters and crabs. It feeds mostly at night on big live baits and
  will reach the wreck in seconds unless the drag is locked down.
habitat:
  Deep ledges, wrecks and rigs, most often off the Keys and Louisiana. Juveniles sometimes turn up in mangrove creeks.
foodValue: 3
foodNotes: Small ones taste like other snappers, but the giants are coarse and better let go.
typicalLengthIn: { min: 28, max: 48 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Thick lips and big canines in both jaws', x: 96, y: 326 }
  - { text: 'Plain gray to dark brown, with a red tinge', x: 600, y: 280 }
  - { text: 'Long, heavy body with a nearly square tail', x: 1104, y: 305 }
hazards:
  - kind: handling
    text: Its canines and crushing bite can wreck a hand, so use a long dehooker.
  - kind: eating
    text: Large cubera are a well-known source of ciguatera, which cooking does not destroy.
