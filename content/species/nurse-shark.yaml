commonName: Nurse Shark
otherNames: [nurse, gata]
scientificName: Ginglymostoma cirratum
family: Ginglymostomatidae
category: shark
description:
  A sluggish brown shark that lies under ledges by day and vacuums up shellfish by night. On the line it feels like a
  snag that slowly swims off, then rolls at the boat.
habitat: Reefs, wrecks, channels and mangrove edges, chiefly off Florida.
foodValue: 2
foodNotes: Chewy meat under a hide like sandpaper, so hardly anyone bothers.
typicalLengthIn: { min: 54, max: 100 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Two barbels in front of the mouth', x: 62, y: 348 }
  - { text: 'Rounded dorsal fins set far back', x: 604, y: 196 }
  - { text: 'Long, low tail with almost no lower lobe', x: 1020, y: 296 }
  - { text: 'Tiny eyes in a broad, blunt head', x: 132, y: 292 }
hazards:
  - kind: handling
    text: It looks docile, but clamps on and will not let go when grabbed.
  - kind: eating
    text: As with any big shark, expect mercury in the meat.
