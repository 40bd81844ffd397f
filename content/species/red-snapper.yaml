commonName: Red Snapper
otherNames: [American red snapper, northern red snapper, sow snapper, mule snapper, ARS, huachinango]
scientificName: Lutjanus campechanus
family: Lutjanidae
category: reef
description:
  The fish that most Gulf offshore trips are planned around. Schools stack above structure and rush cut bait, cigar
  minnows and jigs, and the biggest often hang higher in the water than the small ones. A hooked fish thumps hard and
  heads straight back down.
habitat:
  Rigs, wrecks, artificial reefs and natural ledges across the shelf, thickest from the Panhandle to Texas. The young
  grow up on open mud and shell.
foodValue: 5
foodNotes: Firm, sweet and lean. Grill it on the half shell, with skin and scales left on.
typicalLengthIn: { min: 16, max: 30 }
bodyType: snapper
lengthType: total
protection: none
markPoints:
  - { text: 'Red iris', x: 198, y: 256 }
  - { text: 'Anal fin comes to a point', x: 814, y: 504 }
  - { text: 'Rosy red sides, no spot on adults', x: 660, y: 270 }
hazards:
  - kind: handling
    text: The gill cover and dorsal spines slice a careless hand, so lift it with a gripper.
