commonName: Blackfin Snapper
otherNames: [hambone snapper, hambone]
scientificName: Lutjanus buccanella
family: Lutjanidae
category: reef
description:
  A scarlet deep-water snapper that travels in small groups. Most come up on squid or cut bait dropped for grouper, and
  it will also jump on a slow-pitch jig.
habitat: Rocky drop-offs and banks near the shelf edge. Juveniles, with a yellow patch toward the tail, live shallower.
foodValue: 5
foodNotes: Clean, sweet meat that is hard to tell from red snapper on the plate.
typicalLengthIn: { min: 12, max: 22 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Black comma at the base of the pectoral fin', x: 362, y: 340 }
  - { text: 'Yellow-orange tail', x: 1050, y: 300 }
  - { text: 'Rounded anal fin', x: 790, y: 446 }
hazards:
  - kind: eating
    text: Big ones from tropical banks can carry ciguatera.
