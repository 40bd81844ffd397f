agency:
  name: Alabama Department of Conservation and Natural Resources, Marine Resources Division
  shortName: Alabama DCNR
featured: [Red drum, Spotted seatrout, Flounder, Red snapper, Sheepshead, King mackerel]
boundary:
  line: 3 or 9 nautical miles
  paragraphs:
    - State waters reach 3 or 9 nautical miles, depending on the rule. Between 3 and 9 miles, meet both the state and
      the federal limit, or check with the agency.
    - 'Sources differ: an undated copy of the state card says 9 miles, and a second-hand source says 3 nautical miles.'
    - Beyond state waters, use the Federal waters summary.
confirmationReason: second-hand sources
topics:
  - title: Licenses and permits
    items:
      - text: From age 16 you need a saltwater license. Residents 65 or older only register.
      - name: Reef fish
        text: You need the reef fish endorsement.
      - name: Snapper Check
        text: Report red snapper, greater amberjack and gray triggerfish before landing.
  - title: Captain and crew
    items:
      - text: The captain and crew of a party boat may keep no bag.
  - title: Gear
    items:
      - name: Reef fish
        text: Use non-stainless circle hooks.
      - name: Sharks
        text: Use inline, non-stainless circle hooks.
      - name: Descending device
        text: 'State rule not confirmed: check Alabama DCNR.'
  - title: Landing whole
    items:
      - text: 'Rule not confirmed: check Alabama DCNR.'
  - title: Closed areas
    items:
      - text:
          Some rivers are closed to cast nets and snagging for mullet from Oct 24 to Dec 31. Check with Alabama Marine
          Resources for other closures.
measuring:
  - text:
      Alabama's saltwater definition was not found. The Game and Fish Division's rule closes both the mouth and the
      tail.
  - name: The reverse of Florida
    text: Sheepshead take fork length here, and pompano total length.
credits:
  - Second-hand copies of Alabama's rules, September and November 2026
  - Second-hand Know Your Catch dataset, January 2027, and an undated copy of the state card, for the boundary
  - News report of August 2019, for hooks
  - Alabama Administrative Code 220-2-.35, August 2024, for measuring
links:
  - label: Creel limits card, July 2025 (PDF)
    url: https://www.outdooralabama.com/sites/default/files/Marine%20Resources/Alabama%20Saltwater%20Creel%20Limits%20July%202025.pdf
legalText: The rule itself is Alabama Administrative Code 220-3-.30.
records:
  introduction:
    These are Alabama state records as news reports gave them. The link opens the state's record rules, as the address
    of its list was not found.
  linkLabel: Official Alabama record rules
