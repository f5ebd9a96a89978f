id: ponta-delgada
name: Ponta Delgada
nameKo: 폰타델가다
localName: Ponta Delgada
aliases: [Azores, 아조레스, 아소르스]
country: PT
area: southern
lat: 37.74
lng: -25.668
timezone: Atlantic/Azores
rank: 500
nights: {min: 3, usual: 4, max: 6}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature]
scene: forest
palette: noon
description:
  en: The Azores' main town is the base for São Miguel. Crater lakes, hot springs and whales are all day trips.
  ko: 아소르스 제도 상미겔섬의 중심이에요. 화산 호수와 노천 온천, 고래를 만나러 떠나요.
activities:
  - {en: Sete Cidades, ko: 세트 시다드스}
  - {en: Furnas springs, ko: 푸르나스 온천}
  - {en: Whale watching, ko: 고래 투어}
nearby:
  - {name: Furnas, nameKo: 푸르나스, lat: 37.773, lng: -25.311, travelMinutes: 50}
connections:
  - id: lisbon-ponta-delgada-flight
    mode: flight
    operatorId: tap
    calls: {lisbon: 0, ponta-delgada: 145}
    fareEur: 120
    isApproximate: true
