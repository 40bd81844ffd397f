commonName: Dog Snapper
otherNames: [dogtooth snapper, jocú]
scientificName: Lutjanus jocu
family: Lutjanidae
category: reef
description:
  A coppery loner named for the fangs that show even with its mouth shut. It holds a territory close to a cave or ledge
  and ambushes live baits, mostly after sundown.
habitat: Coral reefs, rocky banks and rigs in clear water. The young shelter in estuaries.
foodValue: 3
foodNotes: Smaller fish have good, firm white meat; pass on the big ones.
typicalLengthIn: { min: 16, max: 28 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Pale triangle under the eye', x: 202, y: 326 }
  - { text: 'Long upper fangs', x: 92, y: 338 }
  - { text: 'Row of blue dots across the cheek', x: 280, y: 295 }
  - { text: 'Olive-brown back and coppery sides', x: 560, y: 260 }
hazards:
  - kind: handling
    text: Keep fingers away from the long front fangs.
  - kind: eating
    text: It is among the snappers most often blamed for ciguatera, above all when large.
