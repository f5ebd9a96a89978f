id: ischia
name: Ischia
nameKo: 이스키아
localName: Ischia
country: IT
area: southern
lat: 40.74
lng: 13.945
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, nature, romance]
scene: spa
palette: noon
description:
  en: A green volcanic island of hot springs and gardens. Its castle stands on a rock at the end of a causeway.
  ko: 온천이 솟는 초록빛 화산섬이에요. 바위섬 위 아라곤 성까지 둑길로 걸어가요.
activities:
  - {en: Thermal parks, ko: 온천 공원}
  - {en: Aragonese Castle, ko: 아라곤 성}
  - {en: La Mortella, ko: 라 모르텔라 정원}
nearby:
  - {name: Procida, nameKo: 프로치다, lat: 40.762, lng: 14.025, travelMinutes: 20}
connections:
  - id: naples-ischia-ferry
    mode: ferry
    operatorId: caremar
    calls: {naples: 0, procida: 60, ischia: 95}
    fareEur: 15
    isApproximate: true
  - id: naples-ischia-ferry-alilauro
    mode: ferry
    operatorId: alilauro
    calls: {naples: 0, ischia: 55}
    fareEur: 24
    isApproximate: true
  - id: sorrento-ischia-ferry
    mode: ferry
    operatorId: alilauro
    calls: {sorrento: 0, ischia: 60}
    fareEur: 26
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
