id: provins
name: Provins
nameKo: 프로뱅
localName: Provins
country: FR
area: western
lat: 48.56
lng: 3.295
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, villages]
scene: hill-town
palette: spring
description:
  en: Medieval merchants met behind these ramparts. Today the town trades in roses and falconry shows.
  ko: 중세 상인들이 모이던 성벽 마을이에요. 장미 잼과 매 사냥 공연으로 유명해요.
activities:
  - {en: Caesar's Tower, ko: 세자르 탑}
  - {en: Ramparts, ko: 성벽 산책}
nearby:
  - {name: Fontainebleau, nameKo: 퐁텐블로, lat: 48.4047, lng: 2.7016, travelMinutes: 55}
connections:
  - id: paris-provins-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, provins: 85}
    fareEur: 2.55
    isPassCovered: true
    isApproximate: true
