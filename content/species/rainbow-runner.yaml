commonName: Rainbow Runner
otherNames: [Spanish jack, rainbow yellowtail, Hawaiian salmon]
scientificName: Elagatis bipinnulata
family: Carangidae
category: pelagic
description:
  A sleek, brightly striped jack built more like a mackerel. Schools cruise near the surface and chase small trolled
  lures, and marlin in turn chase them.
habitat: Blue water around deep rigs, weed lines and floating logs.
foodValue: 4
foodNotes: Firm and clean, and very good as sashimi.
typicalLengthIn: { min: 18, max: 32 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Two blue stripes with yellow between them', x: 560, y: 300 }
  - { text: 'Small finlet above and below, just ahead of the tail', x: 938, y: 272 }
  - { text: 'Pointed head with a small mouth', x: 88, y: 304 }
  - { text: 'Deeply forked, yellowish tail', x: 1074, y: 210 }
