id: honfleur
name: Honfleur
nameKo: 옹플뢰르
localName: Honfleur
aliases: [옹플레르]
country: FR
area: western
lat: 49.42
lng: 0.233
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [art, romance, villages, food]
scene: harbour
palette: golden
description:
  en: Slate-fronted houses crowd a little dock that drew the Impressionists. Order mussels and cider.
  ko: 인상파 화가들이 사랑한 작은 항구예요. 부둣가에서 홍합 요리와 시드르를 즐겨요.
activities:
  - {en: Old harbour, ko: 구항구}
  - {en: Wooden church, ko: 목조 성당}
  - {en: Calvados, ko: 칼바도스}
nearby:
  - {name: Deauville, nameKo: 도빌, lat: 49.359, lng: 0.075, travelMinutes: 30}
  - {name: Étretat, nameKo: 에트르타, lat: 49.7073, lng: 0.205, travelMinutes: 50}
connections:
  - id: paris-honfleur-bus
    mode: bus
    operatorId: flixbus
    calls: {paris: 0, honfleur: 170}
    fareEur: 20
    isApproximate: true
