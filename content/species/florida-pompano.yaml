commonName: Florida Pompano
otherNames: [pompano, pomp]
scientificName: Trachinotus carolinus
family: Carangidae
category: inshore
description:
  The prize of the surf, running the beaches in spring and fall. It picks up sand fleas and small jigs hopped in puffs
  of sand, and sometimes gives itself away by skipping across a boat's wake.
habitat: Troughs and bars along sandy beaches, and passes and nearby flats.
foodValue: 5
foodNotes: Rich, firm and buttery; broil it simply with the skin on.
typicalLengthIn: { min: 11, max: 17 }
bodyType: flatSided
lengthType: fork
protection: none
markPoints:
  - { text: 'Yellow throat, belly and anal fin', x: 460, y: 442 }
  - { text: 'Blunt snout with a small mouth', x: 116, y: 324 }
  - { text: 'Short dorsal lobe that starts ahead of the anal fin', x: 606, y: 116 }
  - { text: 'Forked tail with no hard scutes before it', x: 920, y: 306 }
