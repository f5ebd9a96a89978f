id: tenerife
name: Tenerife
nameKo: 테네리페
localName: Santa Cruz de Tenerife
aliases: [Canary Islands, 카나리아 제도]
country: ES
area: southern
lat: 28.467
lng: -16.25
timezone: Atlantic/Canary
rank: 250
nights: {min: 3, usual: 4, max: 7}
bestMonths: [1, 2, 3, 4, 10, 11, 12]
suits: [couple, family, friends]
tastes: [nature, beach]
scene: cliffs
palette: dusk
description:
  en: Spain's highest peak rises from an island of year-round spring. Lava fields and laurel forest are hours apart.
  ko: 한겨울에도 봄 같은 화산섬이에요. 구름 위 테이데산과 윤식당의 가라치코 마을이 있어요.
activities:
  - {en: Mount Teide, ko: 테이데 화산}
  - {en: Garachico, ko: 가라치코}
  - {en: Anaga forest, ko: 아나가 숲}
nearby:
  - {name: Garachico, nameKo: 가라치코, lat: 28.3737, lng: -16.7634, travelMinutes: 100}
  - {name: La Laguna, nameKo: 라 라구나, lat: 28.4853, lng: -16.3201, travelMinutes: 35}
connections:
  - id: madrid-tenerife-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, tenerife: 175}
    fareEur: 110
    isApproximate: true
  - id: barcelona-tenerife-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, tenerife: 210}
    fareEur: 100
    isApproximate: true
