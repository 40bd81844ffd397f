agency:
  name: Louisiana Department of Wildlife and Fisheries
  shortName: LDWF
featured: [Red drum, Spotted seatrout, Southern flounder, Red snapper, Black drum, Cobia]
boundary:
  line: 3 or 9 nautical miles
  paragraphs:
    - State waters reach 3 or 9 nautical miles, depending on the rule. Between 3 and 9 miles, meet both the state and
      the federal limit, or check with the agency.
    - Two second-hand sources give 3 nautical miles.
    - Beyond state waters, use the Federal waters summary.
confirmationReason: second-hand sources
topics:
  - title: Licenses and permits
    items:
      - text: From age 18 you need both the basic and the saltwater license.
      - name: Recreational Offshore Landing Permit
        text:
          It is free, and needed for tunas, billfish, swordfish, amberjacks, groupers, hinds, snappers, dolphinfish,
          wahoo, cobia and gray triggerfish. Charter clients use the captain's.
  - title: Possession
    items:
      - text: You may have one day's bag on the water, and generally two on land.
  - title: Gear
    items:
      - name: Reef fish
        text:
          'The state booklet repeats the federal gear rule: non-stainless circle hooks with natural bait, and a
          dehooker. No separate state rule was found.'
      - name: Sharks
        text: Finning is banned.
  - title: Landing whole
    items:
      - text: 'Rule not confirmed: check LDWF.'
  - title: Closed areas
    items:
      - text:
          Several groupers are closed beyond 20 fathoms from Feb 1 to Mar 31, as their pages show, and wildlife areas
          may have stricter crab rules. Check with LDWF for other closures.
measuring:
  - text: Measure red drum with the mouth closed. Whether to pinch the tail is not confirmed, so check with LDWF.
credits:
  - Louisiana's official guide page on eRegulations, 2024 edition, for licenses
  - Second-hand copy of Louisiana's rules, September 2026
  - Second-hand Know Your Catch dataset, January 2027, for the boundary
links:
  - label: Louisiana's creel and size limits
    url: https://www.eregulations.com/louisiana/fishing/saltwater-creel-size-limits
  - label: 2026 regulations booklet (PDF)
    url: https://www.wlf.louisiana.gov/assets/Resources/Publications/Regulations/26LAFW.pdf
records:
  introduction:
    The Louisiana Outdoor Writers Association keeps these records, not the state. They are shown as news reports and
    websites gave them.
  linkLabel: Official Louisiana records
