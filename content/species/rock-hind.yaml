commonName: Rock Hind
otherNames: [calico grouper, rock cod]
scientificName: Epinephelus adscensionis
family: Epinephelidae
category: reef
description:
  A well-camouflaged little grouper that wedges itself among rocks and barnacles. It rarely moves far for a meal, so the
  bait has to land almost on its nose.
habitat: Rocky reefs, jetties and rig legs, from the Keys to the Texas coast.
foodValue: 4
foodNotes: Mild, firm fillets, small but good for tacos.
typicalLengthIn: { min: 10, max: 16 }
bodyType: grouper
lengthType: total
protection: none
markPoints:
  - { text: 'Dark blotches along the base of the dorsal fin', x: 640, y: 192 }
  - { text: 'Dark saddle ahead of the tail', x: 926, y: 276 }
  - { text: 'Red-brown spots, larger toward the belly', x: 600, y: 390 }
