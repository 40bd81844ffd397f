commonName: Little Tunny
otherNames: [bonito, bonita, false albacore, albie, bobo]
scientificName: Euthynnus alletteratus
family: Scombridae
category: pelagic
description:
  Called bonito all along the Gulf, this small tuna boils on bait within sight of the beach. A little jig or fly
  stripped fast gets a screaming run. Its belly strips are prime trolling and bottom bait.
habitat: Open coastal water and over reefs and wrecks, often behind shrimp boats.
foodValue: 2
foodNotes: Very dark and strong, and mostly kept for bait.
typicalLengthIn: { min: 18, max: 30 }
bodyType: deepTuna
lengthType: fork
protection: none
markPoints:
  - { text: 'Wavy, worm-like lines on the rear of the back', x: 660, y: 250 }
  - { text: 'A few dark spots below the pectoral fin', x: 356, y: 360 }
  - { text: 'First dorsal fin tall in front, then sharply lower', x: 374, y: 130 }
hazards:
  - kind: eating
    text: If you do eat it, chill it instantly to prevent scombroid poisoning.
