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
places:
  - id: gordes-viewpoint
    name: Gordes Viewpoint
    nameKo: 고르드 전망대
    kind: viewpoint
    lat: 43.90817
    lng: 5.19789
    visitMinutes: 20
    description: {en: "The whole village from the approach road", ko: "마을 전체가 보이는 길가 전망"}
  - id: senanque-abbey
    name: Sénanque Abbey
    nameKo: 세낭크 수도원
    kind: church
    lat: 43.92833
    lng: 5.18694
    visitMinutes: 75
    description: {en: "Lavender peaks from late June to mid-July", ko: "6월 말~7월 중순의 라벤더"}
  - id: village-des-bories
    name: Village des Bories
    nameKo: 보리 마을
    kind: landmark
    lat: 43.9074
    lng: 5.18006
    visitMinutes: 45
    description: {en: "Huts of stacked stone, built without mortar", ko: "돌만 쌓아 지은 옛 오두막"}
  - id: fontaine-de-vaucluse
    name: Fontaine de Vaucluse
    nameKo: 퐁텐 드 보클뤼즈
    kind: nature
    lat: 43.91787
    lng: 5.13276
    visitMinutes: 90
    description: {en: "An emerald river springs from a cliff", ko: "절벽에서 솟는 에메랄드빛 샘"}
  - id: les-bories
    name: Les Bories
    kind: restaurant
    lat: 43.92183
    lng: 5.1947
    visitMinutes: 120
    bookAhead: true
  - id: tuesday-market
    name: Tuesday Market
    nameKo: 화요 시장
    kind: market
    lat: 43.91111
    lng: 5.2
    visitMinutes: 45
    closedOn: [mon, wed, thu, fri, sat, sun]
    description: {en: "Stalls circle the castle in the morning", ko: "성을 둘러싸는 아침 장"}
