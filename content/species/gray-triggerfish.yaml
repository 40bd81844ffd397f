commonName: Gray Triggerfish
otherNames: [triggerfish, trigger, grey triggerfish, leatherjacket]
scientificName: Balistes capriscus
family: Balistidae
category: reef
description:
  A leather-skinned nibbler that can hover, back up and strip a hook without moving the rod tip. Small, strong hooks and
  tough squid beat it. Its big spine locks upright until you press the small one behind it.
habitat: Artificial reefs, wrecks and hard bottom across the shelf. Juveniles ride in sargassum.
foodValue: 5
foodNotes: Very firm and sweet, almost like crab, and worth dulling a knife for.
typicalLengthIn: { min: 12, max: 20 }
bodyType: flatSided
lengthType: total
protection: none
markPoints:
  - { text: 'Stout, locking first dorsal spine', x: 370, y: 92 }
  - { text: 'Eye set high, far back from the tiny mouth', x: 306, y: 214 }
  - { text: 'Small blue spots and lines on olive gray', x: 580, y: 226 }
  - { text: 'Tail tips drawn out on adults', x: 1090, y: 170 }
hazards:
  - kind: handling
    text: It bites on purpose, and its chisel teeth take a piece with them.
