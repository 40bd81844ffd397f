commonName: Atlantic Cutlassfish
otherNames: [ribbonfish, cutlassfish, silver eel, largehead hairtail]
scientificName: Trichiurus lepturus
family: Trichiuridae
category: other
description:
  The ribbonfish looks like a strip of polished chrome with fangs. It hangs upright in the water and rises to slash at
  baits under lights. King mackerel tournament crews prize it as bait.
habitat: Muddy bays, ship channels and jetties, and the shallow shelf beyond.
foodValue: 3
foodNotes: Overlooked here but loved in Asia, with delicate meat that fries well in sections.
typicalLengthIn: { min: 22, max: 38 }
bodyType: slender
lengthType: total
protection: none
markPoints:
  - { text: 'Ribbon body tapers to a thread, with no tail fin', x: 1110, y: 282 }
  - { text: 'Long fangs and a jutting lower jaw', x: 76, y: 294 }
  - { text: 'Dorsal fin runs the length of the back', x: 560, y: 238 }
hazards:
  - kind: handling
    text: The fangs are barbed and tear on the way out.
