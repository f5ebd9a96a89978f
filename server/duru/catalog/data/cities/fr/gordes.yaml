id: gordes
name: Gordes
nameKo: 고르드
localName: Gordes
aliases: [Luberon, 뤼베롱]
country: FR
area: western
lat: 43.9113
lng: 5.2002
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [villages, romance, nature]
scene: hill-town
palette: golden
description:
  en: Pale stone houses spiral up a Luberon cliff. Monks grow lavender in the valley behind.
  ko: 절벽을 따라 돌집이 층층이 쌓인 마을이에요. 초여름이면 세낭크 수도원에 라벤더가 피어요.
activities:
  - {en: Village viewpoint, ko: 마을 전망대}
  - {en: Sénanque Abbey, ko: 세낭크 수도원}
nearby:
  - {name: Roussillon, nameKo: 루시용, lat: 43.9024, lng: 5.2927, travelMinutes: 15}
  - {name: L'Isle-sur-la-Sorgue, nameKo: 릴쉬르라소르그, lat: 43.9197, lng: 5.0514, travelMinutes: 25}
connections:
  - id: avignon-gordes-bus
    mode: bus
    operatorId: zou
    calls: {avignon: 0, gordes: 90}
    fareEur: 6
    changeAt: [Cavaillon]
    isApproximate: true
