# The published documents. See docs/publishing.md.
# editionDate is the date of the newest source, never the day of the build.
# An entry with `agencyPdf` (a path inside content/) publishes that file in place of a Tailspot summary.
documents:
  - id: fl-regulations
    jurisdictionId: FL
    kind: regulations
    title: Regulations
    editionDate: 2027-01-02
    sourceUrl: https://myfwc.com/fishing/saltwater/recreational/

  - id: fl-records
    jurisdictionId: FL
    kind: records
    title: Selected records
    editionDate: 2018-10-01
    sourceUrl: https://catchafloridamemory.com/programs/records/

  - id: al-regulations
    jurisdictionId: AL
    kind: regulations
    title: Regulations
    editionDate: 2026-11-23
    sourceUrl: https://www.outdooralabama.com/fishing/saltwater-recreational-size-creel-limits

  - id: al-records
    jurisdictionId: AL
    kind: records
    title: Selected records
    editionDate: 2023-01-11
    sourceUrl: http://outdooralabama.com/saltwater-state-record-rules

  - id: ms-regulations
    jurisdictionId: MS
    kind: regulations
    title: Regulations
    editionDate: 2026-09-02
    sourceUrl: https://dmr.ms.gov/recreational-catch-limits/

  - id: ms-records
    jurisdictionId: MS
    kind: records
    title: Selected records
    editionDate: 2023-07-31
    sourceUrl: https://www.eregulations.com/mississippi/fishing/saltwater/saltwater-fishing-record-rules

  - id: la-regulations
    jurisdictionId: LA
    kind: regulations
    title: Regulations
    editionDate: 2026-11-23
    sourceUrl: https://www.wlf.louisiana.gov/page/recreational-saltwater-finfish

  - id: la-records
    jurisdictionId: LA
    kind: records
    title: Selected records
    editionDate: 2023-08-23
    sourceUrl: https://louisianaoutdoorwriters.com

  - id: tx-regulations
    jurisdictionId: TX
    kind: regulations
    title: Regulations
    editionDate: 2026-11-23
    sourceUrl: https://tpwd.texas.gov/regulations/outdoor-annual/fishing/saltwater-fishing/bag-length-limits/

  - id: tx-records
    jurisdictionId: TX
    kind: records
    title: Selected records
    editionDate: 2025-09-07
    sourceUrl: https://tpwd.texas.gov/fishboat/fish/action/staterecords.php

  - id: fed-regulations
    jurisdictionId: FED
    kind: regulations
    title: Regulations
    editionDate: 2027-01-02
    sourceUrl: https://www.fisheries.noaa.gov/southeast/rules-regulations/fishing-regulations-and-seasonal-closures-gulf-america

  - id: fed-records
    jurisdictionId: FED
    kind: records
    title: Selected records
    editionDate: 2016-02-01
    sourceUrl: https://igfa.org/member-services/world-record/search
