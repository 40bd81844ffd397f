commonName: Banded Rudderfish
otherNames: [rudderfish, slender amberjack, amberine]
scientificName: Seriola zonata
family: Carangidae
category: reef
description:
  A slim little amberjack that swarms over reefs and hits nearly anything that moves. Juveniles wear six dark bars and
  shadow sharks and floating objects; the bars vanish as they grow.
habitat: Nearshore and mid-shelf wrecks and reefs, usually shallower than its relatives.
foodValue: 3
foodNotes: Decent fried or smoked if it is bled right away.
typicalLengthIn: { min: 14, max: 22 }
bodyType: generic
lengthType: fork
protection: none
markPoints:
  - { text: 'White tips on the tail', x: 1124, y: 180 }
  - { text: "Short anal fin, about half the soft dorsal's length", x: 820, y: 360 }
  - { text: 'Slender, with an amber stripe and bars that fade with age', x: 574, y: 294 }
  - { text: 'Eye band reaches the first dorsal fin', x: 300, y: 222 }
