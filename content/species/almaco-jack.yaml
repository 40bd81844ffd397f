commonName: Almaco Jack
otherNames: [almaco, longfin yellowtail, highfin amberjack]
scientificName: Seriola rivoliana
family: Carangidae
category: reef
description:
  The darkest and deepest-bodied of the amberjacks, and just as stubborn for its size. It roams in midwater schools that
  race each other to a jig or a live bait.
habitat: Offshore rigs, wrecks and deep reefs, with small ones under weed lines and floating debris.
foodValue: 4
foodNotes: The best-eating amberjack, rich enough for searing or sashimi.
typicalLengthIn: { min: 16, max: 32 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'Tall, sickle-shaped second dorsal fin', x: 604, y: 88 }
  - { text: 'Deep, flattened, dusky body', x: 540, y: 340 }
  - { text: 'Dark band from the eye up to the nape', x: 258, y: 238 }
hazards:
  - kind: eating
    text: Big ones from tropical reefs have caused ciguatera.
