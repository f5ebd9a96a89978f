id: ortisei
name: Ortisei
nameKo: 오르티세이
localName: Ortisei
aliases: [Val Gardena, St. Ulrich, Dolomites, 돌로미티, 발 가르데나]
country: IT
area: alps
lat: 46.5747
lng: 11.6717
timezone: Europe/Rome
rank: 150
nights: {min: 2, usual: 3, max: 5}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: spring
description:
  en: Lifts rise from the village to Seceda's ridge and the Alpe di Siusi. Woodcarvers still work in the valley.
  ko: 곤돌라로 세체다 능선과 알페 디 시우시 초원에 올라요. 돌로미티 서쪽 여행의 중심이에요.
activities:
  - {en: Seceda, ko: 세체다}
  - {en: Alpe di Siusi, ko: 알페 디 시우시}
  - {en: Sella Pass, ko: 셀라 고개}
nearby:
  - {name: Bolzano, nameKo: 볼차노, lat: 46.4983, lng: 11.3548, travelMinutes: 60}
connections:
  - id: bolzano-ortisei-bus
    mode: bus
    operatorId: suedtirolmobil
    calls: {bolzano: 0, ortisei: 60}
    fareEur: 6
    isApproximate: true
  - id: bressanone-ortisei-bus
    mode: bus
    operatorId: suedtirolmobil
    calls: {bressanone: 0, ortisei: 58}
    fareEur: 5
    isApproximate: true
