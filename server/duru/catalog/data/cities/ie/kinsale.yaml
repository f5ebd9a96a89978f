id: kinsale
name: Kinsale
nameKo: 킨세일
localName: Kinsale
country: IE
area: western
lat: 51.706
lng: -8.5225
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [food, villages]
scene: harbour
palette: noon
description:
  en: Every shopfront is a different colour. Walk the shore to a star fort and come back for seafood.
  ko: 가게마다 색이 다른 미식 항구 마을이에요. 바닷길을 따라 별 모양 요새까지 걸어요.
activities:
  - {en: Charles Fort, ko: 찰스 요새}
  - {en: Seafood, ko: 해산물}
nearby:
  - {name: Old Head of Kinsale, nameKo: 올드 헤드, lat: 51.62, lng: -8.542, travelMinutes: 20}
connections:
  - id: cork-kinsale-bus
    mode: bus
    operatorId: bus-eireann
    calls: {cork: 0, kinsale: 50}
    fareEur: 6
    isApproximate: true
