commonName: Common Snook
otherNames: [snook, linesider, róbalo, sergeant fish]
scientificName: Centropomus undecimalis
family: Centropomidae
category: inshore
description:
  An ambusher that faces into the tide and sucks in passing baitfish with a loud pop. It jumps, runs for the pilings and
  frays light leader with its rough jaws. Hard freezes kill it, which sets the northern edge of its range.
habitat:
  Mangroves, passes, beaches and lighted docks in peninsular Florida and south Texas, wintering in rivers and canals.
foodValue: 5
foodNotes: Thick, white and excellent, but skin it or it tastes of soap.
typicalLengthIn: { min: 20, max: 36 }
bodyType: generic
lengthType: total
protection: none
markPoints:
  - { text: 'Bold black lateral line running into the tail', x: 660, y: 289 }
  - { text: 'Sloping forehead and jutting lower jaw', x: 72, y: 318 }
  - { text: 'Yellowish pelvic fins and tail', x: 462, y: 454 }
hazards:
  - kind: handling
    text: The gill cover has a razor edge, so hold it by the lower jaw and belly.
