commonName: Ladyfish
otherNames: [skipjack, tenpounder, poor man's tarpon]
scientificName: Elops saurus
family: Elopidae
category: inshore
description:
  A slim, frantic jumper that slashes through bait schools under diving birds. It hits any small lure reeled fast and
  usually shakes it off in midair. Chunks of it are top bait for redfish and sharks.
habitat: Bays, passes and surf, and around lights at night.
foodValue: 1
foodNotes: Mushy and bony, though some scrape the meat for fish cakes.
typicalLengthIn: { min: 12, max: 22 }
bodyType: slender
lengthType: fork
protection: none
markPoints:
  - { text: 'Slender silver body with very fine scales', x: 460, y: 308 }
  - { text: 'Large mouth at the tip of a pointed head', x: 96, y: 316 }
  - { text: 'Deeply forked tail', x: 1040, y: 306 }
  - { text: 'One dorsal fin, with no trailing ray', x: 606, y: 200 }
