agency:
  name: Mississippi Department of Marine Resources
  shortName: MDMR
featured: [Red drum, Spotted seatrout, Flounder, Red snapper, Sheepshead, Tripletail]
boundary:
  line: 3 or 9 nautical miles
  paragraphs:
    - State waters reach 3 or 9 nautical miles, depending on the rule. Between 3 and 9 miles, meet both the state and
      the federal limit, or check with the agency.
    - One second-hand source gives 3 nautical miles. Another gives 9 from the barrier islands for for-hire fishing.
    - Beyond state waters, use the Federal waters summary.
confirmationReason: second-hand sources
topics:
  - title: Licenses and permits
    items:
      - text:
          You need a saltwater license to keep any finfish, and may not sell your catch. One weak source says that the
          license applies south of US 90, from age 16 to 64.
      - name: Red snapper
        text: Report each trip through Tails n' Scales.
      - name: Offshore landing permit
        text: You need one for cobia and groupers, and perhaps for other species.
  - title: Gear
    items:
      - text: 'Rules not confirmed: check MDMR.'
  - title: Landing whole
    items:
      - text: 'Rule not confirmed: check MDMR.'
      - name: Fish caught elsewhere
        text: Fish lawfully caught in another jurisdiction may be landed under that jurisdiction's limits and license.
  - title: Closed areas
    items:
      - text: 'Not confirmed: check MDMR.'
measuring:
  - text:
      Measure in a straight line from the snout to the tip of the tail, or to the fork. MDMR's page says nothing of
      closing the mouth or pinching the tail.
credits:
  - Mississippi's official guide page on eRegulations, undated
  - Second-hand copy of Mississippi's rules, September 2026
  - Second-hand Know Your Catch dataset, January 2027
  - An undated fishing website, for license ages and the US 90 line
links:
  - label: Mississippi's saltwater guide
    url: https://www.eregulations.com/mississippi/fishing/saltwater/recreational-fishing-information
  - label: Title 22, Part 3, June 2026 (PDF)
    url: https://dmr.ms.gov/wp-content/uploads/2026/06/Title-22-Part-03-20260605.pdf
legalText: The June 2026 edition of Title 22, Part 3 may contain changes that are missing from this summary.
records:
  introduction:
    These are Mississippi state records as news reports gave them. The link opens the state's record rules, as the
    address of its list was not found.
  linkLabel: Official Mississippi record rules
