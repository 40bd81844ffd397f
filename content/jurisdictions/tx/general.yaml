agency:
  name: Texas Parks and Wildlife Department
  shortName: TPWD
featured: [Red drum, Spotted seatrout, Flounder, Red snapper, Black drum, Sheepshead]
boundary:
  line: 9 nautical miles
  paragraphs:
    - Texas state waters reach 9 nautical miles from shore. Beyond that, use the Federal waters summary.
    - 'Sources differ on fish from federal waters. The Outdoor Annual applies Texas limits to those held or landed in
      Texas, while 31 TAC 57.972(d) allows landing fish taken lawfully under a federal plan. To be safe, meet both
      limits.'
confirmationReason: second-hand sources
topics:
  - title: Licenses and permits
    items:
      - text: 'You need a fishing license with a saltwater endorsement. Age exemptions are not confirmed: check TPWD.'
      - name: Tags
        text: An oversize red drum or spotted seatrout needs a tag.
  - title: Possession
    items:
      - text: You may have twice the daily bag, except for flounder.
  - title: Gear
    items:
      - name: Game fish
        text: Pole and line only.
      - name: Red snapper
        text: With natural bait, use circle hooks.
      - name: Sharks
        text: Use inline, non-stainless circle hooks.
      - name: Reef fish
        text: Use a venting tool or descending device on a fish that shows barotrauma.
  - title: Landing whole
    items:
      - text:
          'A shark may have only its head removed, and may not be filleted. The rule for other fish is not confirmed:
          check TPWD.'
  - title: Closed areas
    items:
      - text: Alligator gar has local closures. Check with TPWD for those and any others.
  - title: Fish not listed here
    items:
      - text:
          A copy of the Outdoor Annual says that species which the Annual does not list have no limit. This summary may
          omit a fish that the Annual lists, so check with TPWD.
measuring:
  - text: The Texas limits in our sources use total length, even for mackerels and cobia.
  - text: Closing the mouth and pinching the tail is confirmed only for record applications.
credits:
  - Second-hand copies of Texas rules, September and November 2026
  - Texas Administrative Code, title 31, sections 57.972 and 57.985, undated
  - TPWD shark brochure, undated
  - News report of May 2019, for measuring
legalText: The current Outdoor Annual runs from Sep 1, 2026 to Aug 31, 2027.
records:
  introduction: These are Texas records as news reports and websites gave them.
  linkLabel: Official Texas records
