commonName: Scalloped Hammerhead
otherNames: [hammerhead, hammer]
scientificName: Sphyrna lewini
family: Sphyrnidae
category: shark
description:
  A schooling hammerhead that hunts fish and squid, and whose pups are common in the surf. It often dies after a long
  fight, so be quick. Whether one may be kept depends on the jurisdiction; the regulations will tell you.
habitat: Adults keep to the shelf edge, banks and rigs, while the young use bays and beaches.
foodValue: 2
foodNotes: Poor eating, and better let go even where it is legal.
typicalLengthIn: { min: 48, max: 90 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'From above, an arched hammer with a center notch', x: 88, y: 156 }
  - { text: 'Pelvic fins with straight rear edges', x: 654, y: 384 }
  - { text: 'Dusky tips under the pectoral fins', x: 386, y: 454 }
hazards:
  - kind: handling
    text: It swings its head sideways without warning while being unhooked.
  - kind: eating
    text: Hammerhead meat tests very high for mercury.
