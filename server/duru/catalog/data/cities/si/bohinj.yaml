id: bohinj
name: Bohinj
nameKo: 보힌
localName: Bohinj
aliases: [보히니, 보힌 호수, Lake Bohinj]
country: SI
area: alps
lat: 46.2776
lng: 13.8868
timezone: Europe/Ljubljana
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-lake
palette: autumn
description:
  en: Bled's larger, wilder neighbour lies inside Triglav National Park. A cable car lifts you high above the water.
  ko: 트리글라브 국립공원 안의 크고 고요한 호수예요. 보겔 케이블카에서 한눈에 내려다봐요.
activities:
  - {en: Vogel cable car, ko: 보겔 케이블카}
  - {en: Savica Waterfall, ko: 사비차 폭포}
  - {en: Kayaking, ko: 카약}
nearby:
  - {name: Bled, nameKo: 블레드, lat: 46.3683, lng: 14.1146, travelMinutes: 40}
connections:
  - id: ljubljana-bohinj-bus
    mode: bus
    operatorId: arriva-slovenia
    calls: {ljubljana: 0, bled: 75, bohinj: 115}
    fareEur: 9
    isApproximate: true
places:
  - id: lake-bohinj
    name: Lake Bohinj
    nameKo: 보힌 호수
    kind: nature
    lat: 46.28338
    lng: 13.85888
    visitMinutes: 150
    description: {en: "Swim, paddle or take the electric boat", ko: "수영과 카약을 즐기는 빙하 호수"}
  - id: vogel
    name: Vogel
    nameKo: 보겔
    kind: ride
    lat: 46.23833
    lng: 13.8125
    visitMinutes: 150
    description: {en: "A cable car facing Mount Triglav", ko: "트리글라브산을 마주 보는 케이블카"}
  - id: savica-waterfall
    name: Savica Waterfall
    nameKo: 사비차 폭포
    kind: nature
    lat: 46.29278
    lng: 13.79642
    visitMinutes: 90
    description: {en: "Some 550 steps to an A-shaped fall", ko: "550계단 끝의 두 갈래 폭포"}
  - id: church-of-st-john-the-baptist
    name: Church of St John the Baptist
    nameKo: 세례자 요한 성당
    kind: church
    lat: 46.2785
    lng: 13.8868
    visitMinutes: 20
    description: {en: "Medieval frescoes by the stone bridge", ko: "돌다리 옆 중세 벽화 성당"}
