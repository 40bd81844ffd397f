agency:
  name: NOAA Fisheries and the Gulf Council
  shortName: NOAA Fisheries
featured: [Red snapper, Gag, Red grouper, Cobia, Gray triggerfish, King mackerel]
boundary:
  line: State line
  paragraphs:
    - Federal waters run from the state line out to 200 nautical miles.
    - Off Texas and Florida's Gulf coast, the state line is 9 nautical miles from shore.
    - 'Off Alabama, Mississippi and Louisiana, state waters reach 3 or 9 nautical miles, depending on the rule. Between
      3 and 9 miles, meet both the state and the federal limit, or check with the agency.'
    - A page marked “Federal waters off Florida” gives a Florida rule that extends offshore. It says nothing about the
      waters off other states.
confirmationReason: some older sources
topics:
  - title: Licenses and permits
    items:
      - name: Highly Migratory Species (HMS) permit
        text:
          The vessel needs one for billfish, swordfish, sharks, and tunas other than blackfin and little tunny. Sharks
          also need an endorsement.
      - name: Reporting
        text: Report a landed billfish, swordfish or bluefin tuna within 24 hours.
      - name: Red snapper
        text: Private anglers follow the license and season of the state where they land.
  - title: Possession
    items:
      - text: Two daily bags are allowed on qualifying for-hire trips longer than 30 hours.
  - title: Gear
    items:
      - name: Reef fish
        text: With natural bait, use non-stainless circle hooks. Carry a dehooker.
      - name: Descending device or venting tool
        text:
          "Carry one. Sources differ: FWC (January 2027) lists it as a federal requirement. A second-hand source says
          that the rule expired Jan 14, 2026 and that a continuation was proposed Jul 30, 2026, and NOAA's data also
          gives it an end date of January 13."
      - name: Sharks
        text: Use inline, corrodible circle hooks, except with flies or lures.
  - title: Landing whole
    items:
      - text:
          Head and fins stay on until you are ashore. There are small exceptions for bait, and for up to 1.5 lb a person
          cooked aboard.
      - name: Sharks
        text: Head, tail and fins all stay on.
  - title: Closed areas
    items:
      - name: Madison-Swanson and Steamboat Lumps
        text: Closed all year.
      - name: The Edges
        text: Closed January to April.
measuring:
  - text:
      Lay the fish on its side and measure in a straight line. You may close the mouth and pinch the tail to get the
      longest reading.
  - name: Tail filaments
    text: They do not count, unlike in Florida.
  - name: Tunas, billfish and sharks
    text: Tunas take curved fork length, billfish lower jaw fork length, and sharks straight fork length.
credits:
  - Copies of 50 CFR parts 622 and 635, from 2017 to about 2024
  - Gulf Council measurement guidelines, undated
  - Second-hand notes of September and October 2026, for the boundary and the descending device
links:
  - label: Bag limits in 50 CFR 622.38
    url: https://www.ecfr.gov/current/title-50/chapter-VI/part-622/subpart-B/section-622.38
  - label: HMS compliance guide, 2025 (PDF)
    url: https://www.fisheries.noaa.gov/s3/2025-04/HMS-Recreational-Compliance-Guide-2025-Final.pdf
  - label: Shark identification placard (PDF)
    url: https://www.fisheries.noaa.gov/s3/2024-05/Rec-Shark-ID-Placard-04-2024.pdf
legalText: The rules themselves are 50 CFR parts 622 and 635.
records:
  introduction:
    Federal waters keep no records of their own. These are world records of species that live in the Gulf, wherever they
    were caught.
  linkLabel: Official IGFA world records
