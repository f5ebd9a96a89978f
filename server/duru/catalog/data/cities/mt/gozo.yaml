id: gozo
name: Gozo
nameKo: 고조
localName: Għawdex
aliases: [고조섬]
country: MT
area: southern
lat: 36.0445
lng: 14.24
timezone: Europe/Malta
rank: 250
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [nature, beach, history]
scene: cliffs
palette: sunset
description:
  en: Malta's rural sister has temples older than the pyramids. Divers come for its arches and clear inlets.
  ko: 피라미드보다 오래된 신전이 있는 한적한 섬이에요. 코미노의 블루 라군이 바로 옆이에요.
activities:
  - {en: Citadel, ko: 시타델}
  - {en: Blue Lagoon, ko: 블루 라군}
  - {en: Dwejra, ko: 드웨이라}
nearby:
  - {name: Comino, nameKo: 코미노섬, lat: 36.0125, lng: 14.3365, travelMinutes: 35}
connections:
  - id: valletta-gozo-ferry
    mode: ferry
    operatorId: gozo-highspeed
    calls: {valletta: 0, gozo: 70}
    fareEur: 10
    changeAt: [Mġarr harbour]
    isApproximate: true
