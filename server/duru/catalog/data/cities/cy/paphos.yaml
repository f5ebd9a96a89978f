id: paphos
name: Paphos
nameKo: 파포스
localName: Πάφος
aliases: [Pafos]
country: CY
area: southern
lat: 34.762
lng: 32.414
timezone: Asia/Nicosia
rank: 350
nights: {min: 2, usual: 3, max: 5}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, family]
tastes: [history, beach, romance]
scene: ruins
palette: sunset
description:
  en: Roman mosaic floors lie beside the harbour. Aphrodite is said to have risen from the sea just down the coast.
  ko: 아프로디테가 태어났다는 바닷가 도시예요. 항구 옆 유적에 로마 모자이크가 선명해요.
activities:
  - {en: Roman mosaics, ko: 로마 모자이크}
  - {en: Kings' Tombs, ko: 왕들의 무덤}
  - {en: Aphrodite's Rock, ko: 아프로디테 바위}
nearby:
  - {name: Aphrodite's Rock, nameKo: 아프로디테 바위, lat: 34.664, lng: 32.627, travelMinutes: 40}
connections:
  - id: thessaloniki-paphos-flight
    mode: flight
    operatorId: ryanair
    calls: {thessaloniki: 0, paphos: 115}
    fareEur: 55
    isApproximate: true
  - id: larnaca-paphos-bus
    mode: bus
    operatorId: intercity-buses
    calls: {larnaca: 0, paphos: 150}
    fareEur: 9
    isApproximate: true
