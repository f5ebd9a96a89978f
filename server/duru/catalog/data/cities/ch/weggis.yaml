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
