id: sitges
name: Sitges
nameKo: 시체스
localName: Sitges
aliases: [시제스]
country: ES
area: southern
lat: 41.236
lng: 1.811
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [beach, nightlife, art]
scene: beach
palette: noon
description:
  en: A church on a rock divides a string of sandy beaches. Artists came first, then carnival and a film festival.
  ko: 바르셀로나에서 40분이면 닿는 해변 마을이에요. 가을에는 판타스틱 영화제가 열려요.
activities:
  - {en: Beach day, ko: 해수욕}
  - {en: Cau Ferrat, ko: 카우 페라트}
  - {en: Promenade, ko: 해변 산책}
nearby:
  - {name: Barcelona, nameKo: 바르셀로나, lat: 41.387, lng: 2.17, travelMinutes: 40}
passInfo:
  mainStation: Sitges
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Renfe's suburban trains need no reservation; show the pass to staff at the gates.
    ko: 렌페 근교 열차는 예약 없이 타요. 개찰구에서 직원에게 패스를 보여 주세요.
connections:
  - id: barcelona-sitges-train
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, sitges: 38}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
places:
  - id: cau-ferrat
    name: Cau Ferrat
    nameKo: 카우 페라트
    kind: museum
    lat: 41.23507
    lng: 1.81274
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "A painter's blue house with two El Grecos", ko: "엘 그레코가 걸린 화가의 집"}
  - id: maricel-museum
    name: Maricel Museum
    nameKo: 마리셀 미술관
    kind: museum
    lat: 41.235
    lng: 1.8125
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Sculpture against windows of sea", ko: "바다 창을 배경으로 선 조각"}
  - id: sant-sebastia-beach
    name: Sant Sebastià Beach
    nameKo: 산 세바스티아 해변
    kind: beach
    lat: 41.23585
    lng: 1.81439
    visitMinutes: 120
    description: {en: "The locals' sand behind the church", ko: "성당 뒤 현지인의 해변"}
  - id: guell-cellars
    name: Güell Cellars
    nameKo: 구엘 와이너리
    kind: landmark
    lat: 41.25586
    lng: 1.90543
    visitMinutes: 15
    description: {en: "A Gaudí workshop design on the coast road", ko: "해안 도로의 가우디풍 건물"}
  - id: la-salseta
    name: La Salseta
    kind: restaurant
    lat: 41.23556
    lng: 1.80915
    visitMinutes: 75
    description: {en: "Slow-food rice and xató salad", ko: "쌀 요리와 향토 샐러드 샤토"}
  - id: fragata
    name: Fragata
    kind: restaurant
    lat: 41.23494
    lng: 1.81112
    visitMinutes: 75
    description: {en: "Seafood below the church steps", ko: "성당 계단 아래 해산물 식당"}
  - id: castaner
    name: Castañer
    nameKo: 카스타녜르
    kind: store
    lat: 41.23509
    lng: 1.81155
    visitMinutes: 25
    description: {en: "Catalan espadrilles", ko: "카탈루냐의 에스파드리유"}
