commonName: Gafftopsail Catfish
otherNames: [gafftop, sail cat, sailcat, slime cat]
scientificName: Bagre marinus
family: Ariidae
category: inshore
description:
  A sleek sea catfish that flies long streamers from its fins. It chases live bait and lures well off the bottom, fights
  respectably and leaves the leader coated in slime.
habitat: Open bays, channels, passes and beachfronts.
foodValue: 3
foodNotes: Under the slime is good white meat, much like freshwater catfish.
typicalLengthIn: { min: 14, max: 24 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Long streamer on the dorsal fin', x: 450, y: 58 }
  - { text: 'Ribbon-like barbels trailing from the mouth', x: 236, y: 469 }
  - { text: 'Only two barbels on the chin', x: 102, y: 412 }
  - { text: 'Steel-blue back and silvery sides', x: 620, y: 316 }
hazards:
  - kind: handling
    text:
      Venomous, saw-edged spines hide at the front of the dorsal and pectoral fins; hot, not scalding, water eases the
      sting.
