agency:
  name: Florida Fish and Wildlife Conservation Commission
  shortName: FWC
featured: [Red drum, Spotted seatrout, Snook, Red snapper, Gag, Gray snapper]
boundary:
  line: 9 nautical miles
  paragraphs:
    - Florida's state waters reach 9 nautical miles from shore on the Gulf side. Beyond that, use the Federal waters
      summary.
    - Monroe County follows the Atlantic grouper rules on both sides of the Keys.
    - This summary covers the Gulf side. The Atlantic side of the Keys has different limits for several species, and FWC
      gives that dividing line only as a map.
zones:
  - title: Snook, red drum and seatrout zones
    items:
      - name: Panhandle
        text: From the Alabama line to 84°20.800' W, near Alligator Point. Ochlockonee Bay and River are not included.
      - name: Big Bend
        text:
          On to Fred Howard Park (28°09.350' N), near the Pasco–Pinellas line. Includes Ochlockonee Bay and the
          Ochlockonee, Withlacoochee and Anclote rivers.
      - name: Tampa Bay
        text: On to State Road 64 in Manatee County. Includes the Alafia, Braden, Hillsborough and Manatee rivers.
      - name: Sarasota Bay
        text: On to 27°04.727' N, near Venice Municipal Airport. Includes Palma Sola Bay.
      - name: Charlotte Harbor
        text:
          On to 26°15.227' N, near Vanderbilt Beach Road in Collier County. Includes the Caloosahatchee, Myakka and
          Peace rivers, but not Lake Okeechobee.
      - name: Southwest
        text: On through the Keys to the Monroe–Miami-Dade line. Includes Everglades National Park.
      - text:
          The coordinates and rivers are from FWC's snook and seatrout pages. Its red drum page names the same
          landmarks.
  - title: Grouper zones
    items:
      - name: Monroe County
        text: All of that county's state water, on both sides of the Keys.
      - name: Gulf except Monroe County
        text: All other Gulf state water.
  - title: Permit zones
    items:
      - name: Special Permit Zone
        text:
          State and federal water south of 25°09' N (just below Cape Sable) on the Gulf side and south of Cape Florida
          (25°40' N) on the Atlantic side, and Biscayne Bay south of the Rickenbacker Causeway.
      - name: Outside Special Permit Zone
        text: Everywhere else.
  - title: Hogfish zones
    items:
      - name: North of Cape Sable
        text: The line is at Cape Sable, which the federal code puts at 25°09' N.
      - name: South of Cape Sable and the Keys
        text: South of that line.
  - title: Barracuda zones
    items:
      - name: Collier and Monroe counties
        text: All water off those two counties.
      - name: North of Collier County
        text: The rest of the Gulf coast.
# A sketch: positions are [longitude, latitude], and approximate.
zoneMap:
  bounds: { west: -88.0, east: -79.7, north: 31.2, south: 24.2 }
  dividers:
    - [[-87.52, 30.28], [-87.52, 29.2]]
    - [[-84.347, 29.9], [-84.347, 28.9]]
    - [[-82.78, 28.156], [-85.2, 28.156]]
    - [[-82.65, 27.5], [-85.2, 27.5]]
    - [[-82.45, 27.079], [-85.2, 27.079]]
    - [[-81.82, 26.254], [-85.2, 26.254]]
  labels:
    - { name: Panhandle, position: [-86.2, 29.45] }
    - { name: Big Bend, position: [-83.6, 28.6] }
    - { name: Tampa Bay, position: [-84.05, 27.83] }
    - { name: Sarasota Bay, position: [-84.05, 27.29] }
    - { name: Charlotte Harbor, position: [-83.9, 26.67] }
    - { name: Southwest, position: [-83.0, 25.5] }
topics:
  - title: Licenses and permits
    items:
      - text: You need a saltwater license unless you are exempt. Snook and lobster each need an extra permit.
      - name: Reef fish
        text:
          To fish for the main reef species from a private boat, get the free State Reef Fish Angler designation each
          year, even at 65 or older.
      - name: Sharks from shore
        text: You need a course and a free permit.
      - name: Crab traps
        text: From age 16 you need a free registration.
      - name: Tunas
        text: Federally managed tunas need a Highly Migratory Species (HMS) permit, even in state waters.
  - title: Gear
    items:
      - name: Reef fish
        text:
          With natural bait, use inline, non-stainless circle hooks. Carry a dehooker, and have a descending device or
          venting tool ready to use.
      - name: Sharks
        text:
          With natural bait, use inline, non-stainless circle hooks. Carry a cutter for the leader or hook. No chumming
          from a beach.
      - name: Treble hooks
        text:
          Not allowed with natural bait for red drum, black drum, sheepshead, flounder, pompano, tripletail or tarpon.
  - title: Landing whole
    items:
      - text: Snook, red drum, groupers, sharks and lobster must come ashore whole.
  - title: Closed areas
    items:
      - text:
          The closures for spiny lobster and blue crab traps are on their pages, and parts of Pinellas and Charlotte
          counties have stricter mullet rules. Check with FWC for other local closures.
  - title: Fish not listed here
    items:
      - text:
          A species with no rule of its own has a default limit of 2 fish or 100 lb, whichever is more. A fish missing
          from this summary may still have its own rule, so check with FWC.
measuring:
  - text: Lay the fish on its side and measure in a straight line.
  - name: Total length
    text: Close the mouth and pinch the tail. Ragged tail filaments count, as on a scamp.
  - name: Fork length
    text: Measure to the middle of the fork. On a billfish, start at the lower jaw.
  - name: Stone crab
    text: Measure the claw from the elbow to the tip of the fixed finger.
  - name: Spiny lobster
    text: Measure in the water, from between the horns to the back of the carapace.
credits:
  - FWC pages on federal waters, gear, measurement and the State Reef Fish Survey, January 2027
  - Copy of 50 CFR 622.38, for the latitude of Cape Sable
links:
  - { label: Florida's saltwater guide, url: 'https://www.eregulations.com/florida/fishing/saltwater/' }
  - { label: FWC quick chart (PDF), url: 'https://myfwc.com/media/20441/quickchart.pdf' }
records:
  introduction: These are from FWC's statewide list of 2018–19, so Atlantic catches are included.
  linkLabel: Official Florida records
