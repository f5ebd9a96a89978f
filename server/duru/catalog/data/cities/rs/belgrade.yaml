id: belgrade
name: Belgrade
nameKo: 베오그라드
localName: Beograd
aliases: [벨그라드]
country: RS
area: eastern
lat: 44.8167
lng: 20.46
timezone: Europe/Belgrade
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [nightlife, history, food]
scene: river-city
palette: night
description:
  en: A fortress watches the Sava flow into the Danube. Taverns and river bars stay loud until morning.
  ko: 사바강과 도나우강이 만나는 언덕에 요새가 있어요. 선술집과 강변 바는 새벽까지 붐벼요.
activities:
  - {en: Kalemegdan, ko: 칼레메그단 요새}
  - {en: Skadarlija, ko: 스카다를리야}
  - {en: Tesla Museum, ko: 테슬라 박물관}
nearby:
  - {name: Novi Sad, nameKo: 노비사드, lat: 45.2551, lng: 19.8452, travelMinutes: 40}
passInfo:
  mainStation: Beograd Centar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Soko trains and the night train to Montenegro need a reservation.
    ko: 소코 고속 열차와 몬테네그로행 야간열차는 예약이 필요해요.
connections:
  - id: belgrade-sarajevo-bus
    mode: bus
    operatorId: lasta
    calls: {belgrade: 0, sarajevo: 430}
    fareEur: 28
    isApproximate: true
  - id: zagreb-belgrade-bus
    mode: bus
    operatorId: flixbus
    calls: {zagreb: 0, belgrade: 345}
    fareEur: 28
    isApproximate: true
  - id: belgrade-sofia-bus
    mode: bus
    operatorId: flixbus
    calls: {belgrade: 0, sofia: 360}
    fareEur: 30
    isApproximate: true
  - id: istanbul-belgrade-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, belgrade: 105}
    fareEur: 140
    isApproximate: true
  - id: vienna-belgrade-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, belgrade: 70}
    fareEur: 130
    isApproximate: true
