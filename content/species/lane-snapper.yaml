commonName: Lane Snapper
otherNames: [candy snapper, candy striper, spot snapper, biajaiba]
scientificName: Lutjanus synagris
family: Lutjanidae
category: reef
description:
  A small, candy-striped snapper that bites when little else will. It takes shrimp or squid on the bottom without much
  caution, and where there is one there are usually dozens.
habitat: Low rock, shell and the sandy fringe around reefs and wrecks. Juveniles use grass beds in the saltier bays.
foodValue: 4
foodNotes: Sweet and a little soft, so ice it at once and cook it the same day.
typicalLengthIn: { min: 9, max: 16 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Eight to ten yellow stripes on pink sides', x: 580, y: 310 }
  - { text: 'Smudgy dark spot below the soft dorsal fin', x: 690, y: 243 }
  - { text: 'Rounded yellow anal fin', x: 794, y: 436 }
  - { text: 'Red tail with a thin dark edge', x: 1096, y: 305 }
