- id: helsinki-tallinn-ferry
  mode: ferry
  operatorId: tallink
  service: Shuttle
  calls: {helsinki: 0, tallinn: 120}
  fareEur: 38

- id: stockholm-helsinki-night-ferry
  mode: ferry
  operatorId: tallink
  service: Silja Line
  calls: {stockholm: 0, helsinki: 1005}
  fareEur: 120
  isOvernight: true
  isApproximate: true

- id: stockholm-tallinn-night-ferry
  mode: ferry
  operatorId: tallink
  calls: {stockholm: 0, tallinn: 1015}
  fareEur: 110
  isOvernight: true

- id: copenhagen-oslo-night-ferry
  mode: ferry
  operatorId: go-nordic-cruiseline
  calls: {copenhagen: 0, oslo: 1100}
  fareEur: 130
  isOvernight: true
  isApproximate: true

- id: london-dublin-ferry
  mode: ferry
  operatorId: stena-line
  service: Train + ferry
  calls: {london: 0, dublin: 500}
  fareEur: 62
  changeAt: [Holyhead]
  isApproximate: true

- id: manchester-dublin-ferry
  mode: ferry
  operatorId: stena-line
  service: Train + ferry
  calls: {manchester: 0, dublin: 425}
  fareEur: 55
  changeAt: [Holyhead]
  isApproximate: true

- id: liverpool-dublin-ferry
  mode: ferry
  operatorId: stena-line
  service: Train + ferry
  calls: {liverpool: 0, dublin: 420}
  fareEur: 55
  changeAt: [Chester, Holyhead]
  isApproximate: true

- id: athens-santorini-ferry
  mode: ferry
  operatorId: seajets
  calls: {athens: 0, mykonos: 170, naxos: 220, santorini: 305}
  fareEur: 110
  months: [4, 5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: mykonos-santorini-ferry
  mode: ferry
  operatorId: seajets
  calls: {mykonos: 0, santorini: 125}
  fareEur: 90
  months: [4, 5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: naples-capri-ferry
  mode: ferry
  operatorId: snav
  service: Hydrofoil
  calls: {naples: 0, capri: 50}
  fareEur: 27
  isApproximate: true

- id: sorrento-capri-ferry
  mode: ferry
  operatorId: alilauro
  service: Hydrofoil
  calls: {sorrento: 0, capri: 25}
  fareEur: 24
  isApproximate: true

- id: naples-sorrento-ferry
  mode: ferry
  operatorId: alilauro
  service: Hydrofoil
  calls: {naples: 0, sorrento: 42}
  fareEur: 17
  isApproximate: true

- id: capri-amalfi-ferry
  mode: ferry
  operatorId: nlg
  service: Hydrofoil
  calls: {capri: 0, positano: 40, amalfi: 70}
  fareEur: 30
  months: [4, 5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: sorrento-positano-ferry
  mode: ferry
  operatorId: nlg
  service: Hydrofoil
  calls: {sorrento: 0, positano: 40}
  fareEur: 20
  months: [4, 5, 6, 7, 8, 9, 10]
  isApproximate: true

- id: naples-palermo-night-ferry
  mode: ferry
  operatorId: gnv
  calls: {naples: 0, palermo: 645}
  fareEur: 70
  isOvernight: true
  isApproximate: true

- id: genoa-palermo-night-ferry
  mode: ferry
  operatorId: gnv
  calls: {genoa: 0, palermo: 1230}
  fareEur: 95
  isOvernight: true
  isApproximate: true

- id: barcelona-palma-ferry
  mode: ferry
  operatorId: balearia
  calls: {barcelona: 0, palma: 420}
  fareEur: 70
  isApproximate: true

- id: valencia-palma-ferry
  mode: ferry
  operatorId: balearia
  calls: {valencia: 0, palma: 465}
  fareEur: 70
  isApproximate: true

- id: valletta-catania-ferry
  mode: ferry
  operatorId: virtu-ferries
  service: Catamaran + coach
  calls: {valletta: 0, catania: 255}
  fareEur: 90
  changeAt: [Pozzallo]
  isApproximate: true

- id: rome-taormina-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity on the train ferry
  calls: {rome: 0, taormina: 530}
  fareEur: 55
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: naples-taormina-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity on the train ferry
  calls: {naples: 0, taormina: 400}
  fareEur: 45
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: naples-palermo-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity on the train ferry
  calls: {naples: 0, palermo: 550}
  fareEur: 55
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: naples-catania-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity on the train ferry
  calls: {naples: 0, catania: 450}
  fareEur: 45
  isPassCovered: true
  reservationEur: 3
  isApproximate: true

- id: rome-palermo-night-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity Notte on the train ferry
  calls: {rome: 0, palermo: 750}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34
  isOvernight: true
  isApproximate: true

- id: rome-taormina-night-ferry
  mode: ferry
  operatorId: trenitalia
  service: Intercity Notte on the train ferry
  calls: {rome: 0, taormina: 600}
  fareEur: 70
  isPassCovered: true
  reservationEur: 34
  isOvernight: true
  isApproximate: true

- id: fethiye-rhodes-ferry
  mode: ferry
  operatorId: yesil-marmaris
  service: Catamaran
  calls: {fethiye: 0, rhodes: 100}
  fareEur: 50
  months: [5, 6, 7, 8, 9, 10]
  isApproximate: true
