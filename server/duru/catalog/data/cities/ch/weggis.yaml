id: weggis
name: Weggis
nameKo: 베기스
localName: Weggis
aliases: [웨기스, 리기산, Rigi]
country: CH
area: alps
lat: 47.0318
lng: 8.4326
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, romance]
scene: alpine-lake
palette: sunset
description:
  en: Palms and figs grow on this sheltered shore of Lake Lucerne. A cable car lifts you to Rigi and its mineral baths.
  ko: 야자수가 자라는 루체른 호수의 포근한 마을이에요. 케이블카로 리기산 온천까지 올라가요.
activities:
  - {en: Mount Rigi, ko: 리기산}
  - {en: Mountain spa, ko: 칼트바트 온천}
nearby:
  - {name: Lucerne, nameKo: 루체른, lat: 47.0505, lng: 8.3064, travelMinutes: 40}
  - {name: Vitznau, nameKo: 비츠나우, lat: 47.0101, lng: 8.4842, travelMinutes: 15}
connections:
  - id: lucerne-weggis-ferry
    mode: ferry
    operatorId: sgv
    calls: {lucerne: 0, weggis: 40}
    fareEur: 23
    isApproximate: true
places:
  - id: rigi-kulm
    name: Rigi Kulm
    nameKo: 리기 쿨름
    kind: viewpoint
    lat: 47.05675
    lng: 8.48614
    visitMinutes: 180
    isExcursion: true
    description: {en: "Lakes on every side of the summit", ko: "사방으로 호수가 보이는 정상"}
  - id: rigi-railway
    name: Rigi Railway
    nameKo: 리기 산악열차
    kind: ride
    lat: 47.00977
    lng: 8.48324
    visitMinutes: 45
    description: {en: "Europe's first mountain railway, from Vitznau", ko: "1871년에 놓인 유럽 최초 산악 철도"}
  - id: rigi-kaltbad-spa
    name: Rigi Kaltbad Spa
    nameKo: 리기 칼트바트 온천
    kind: spa
    lat: 47.0447
    lng: 8.4653
    visitMinutes: 150
    description: {en: "An outdoor pool facing the Alps", ko: "알프스를 보며 즐기는 노천 스파"}
  - id: hammetschwand-lift
    name: Hammetschwand Lift
    nameKo: 하메츠슈반트 엘리베이터
    kind: viewpoint
    lat: 47.00094
    lng: 8.39635
    visitMinutes: 180
    isExcursion: true
    description: {en: "A 153 m outdoor lift across the lake", ko: "호수 건너 절벽의 야외 엘리베이터"}
  - id: lake-lucerne
    name: Lake Lucerne
    nameKo: 루체른 호수
    kind: nature
    lat: 47.0194
    lng: 8.4011
    visitMinutes: 90
    description: {en: "Paddle steamers call at the promenade", ko: "산책로에서 타는 외륜 증기선"}
