commonName: Sharksucker
otherNames: [remora, live sharksucker, suckerfish]
scientificName: Echeneis naucrates
family: Echeneidae
category: other
description:
  A hitchhiker that clings to sharks, turtles and hulls with a suction disk on its head. It lets go to steal chum and
  baits, and briefly raises hopes of a cobia.
habitat: Wherever its hosts swim, and often loose around reefs and anchored boats.
foodValue: 1
foodNotes: Harmless to eat, but so thin that almost nobody does.
typicalLengthIn: { min: 14, max: 30 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Ridged, oval suction disk on top of the head', x: 210, y: 261 }
  - { text: 'Dark stripe, edged in white, from snout to tail', x: 560, y: 300 }
  - { text: 'Lower jaw sticks out past the upper', x: 62, y: 304 }
