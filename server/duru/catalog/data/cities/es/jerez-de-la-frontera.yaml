id: jerez-de-la-frontera
name: Jerez de la Frontera
nameKo: 헤레스
localName: Jerez de la Frontera
aliases: [Jerez]
country: ES
area: southern
lat: 36.682
lng: -6.138
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, friends]
tastes: [food, history, nightlife]
scene: vineyard
palette: golden
description:
  en: Sherry ages in cellars the size of cathedrals. Dancing horses and raw flamenco complete the day.
  ko: 셰리 와인과 안달루시아 말의 고장이에요. 작은 선술집에서 플라멩코를 코앞에서 봐요.
activities:
  - {en: Sherry bodegas, ko: 셰리 와이너리}
  - {en: Horse show, ko: 승마 공연}
  - {en: Flamenco bars, ko: 플라멩코 선술집}
nearby:
  - {name: Cádiz, nameKo: 카디스, lat: 36.531, lng: -6.296, travelMinutes: 40}
  - {name: Arcos de la Frontera, nameKo: 아르코스, lat: 36.7507, lng: -5.8106, travelMinutes: 40}
passInfo:
  mainStation: Jerez de la Frontera
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: cadiz-ronda-bus
    mode: bus
    operatorId: comes
    calls: {cadiz: 0, jerez-de-la-frontera: 50, ronda: 195}
    fareEur: 18
    isApproximate: true
