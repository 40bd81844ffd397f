commonName: Great Hammerhead
otherNames: [hammerhead, hammer]
scientificName: Sphyrna mokarran
family: Sphyrnidae
category: shark
description:
  The largest hammerhead, a lone hunter of stingrays and tarpon whose fin stands far out of the water. It fights to
  exhaustion and needs the fastest possible release. Some Gulf waters protect it fully, so look at the regulations
  before you fish.
habitat: Passes, beaches, flats and reefs, following the tarpon in late spring.
foodValue: 2
foodNotes: Not a food fish in practice, whatever the local rule.
typicalLengthIn: { min: 78, max: 132 }
bodyType: generic
lengthType: fork
protection: someWaters
markPoints:
  - { text: 'Very tall, sickle-shaped dorsal fin', x: 470, y: 112 }
  - { text: 'From above, the hammer is nearly straight in front', x: 88, y: 152 }
  - { text: 'Pelvic fins with curved rear edges', x: 660, y: 402 }
hazards:
  - kind: handling
    text: Stay out of the water with it and cut the leader from a safe distance.
  - kind: eating
    text: Its mercury level is far above what health agencies consider safe.
