commonName: White Grunt
otherNames: [Key West grunt, grunt, common grunt, gray snapper]
scientificName: Haemulon plumierii
family: Haemulidae
category: reef
description:
  A dependable reef panfish that grinds its throat teeth to make the grunt you hear on deck. It takes any small bait and
  has rescued many a slow party-boat day, when it may be sold as gray snapper.
habitat: Ledges, patch reefs and hard bottom, abundant along Florida's west coast and the Keys.
foodValue: 4
foodNotes: Mild and flaky, the fish in the old Key West breakfast of grits and grunts.
typicalLengthIn: { min: 9, max: 15 }
bodyType: grunt
lengthType: total
protection: none
markPoints:
  - { text: 'Wavy blue and yellow stripes on the head only', x: 262, y: 302 }
  - { text: 'Long snout with a large, thick-lipped mouth', x: 110, y: 341 }
  - { text: 'Large, bronze-edged scales on the upper side', x: 520, y: 196 }
