id: madeira
name: Madeira
nameKo: 마데이라
localName: Funchal
aliases: [푼샬]
country: PT
area: southern
lat: 32.649
lng: -16.909
timezone: Atlantic/Madeira
rank: 250
nights: {min: 3, usual: 4, max: 7}
bestMonths: [3, 4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, romance, food]
scene: cliffs
palette: spring
description:
  en: Funchal's gardens climb a steep Atlantic island. Paths follow water channels into cloud forest and peaks.
  ko: 일 년 내내 꽃이 피는 대서양의 섬이에요. 수로 길을 걷고 구름 위에서 일출을 맞아요.
activities:
  - {en: Levada walks, ko: 레바다 트레킹}
  - {en: Arieiro sunrise, ko: 아리에이루 일출}
  - {en: Wicker toboggan, ko: 바구니 썰매}
nearby:
  - {name: Câmara de Lobos, nameKo: 카마라 드 로부스, lat: 32.6504, lng: -16.9772, travelMinutes: 25}
connections:
  - id: lisbon-madeira-flight
    mode: flight
    operatorId: tap
    calls: {lisbon: 0, madeira: 105}
    fareEur: 100
    isApproximate: true
  - id: porto-madeira-flight
    mode: flight
    operatorId: easyjet
    calls: {porto: 0, madeira: 120}
    fareEur: 80
    isApproximate: true
