id: poprad
name: Poprad
nameKo: 포프라트
localName: Poprad
aliases: [하이 타트라, 타트라, High Tatras, Vysoké Tatry]
country: SK
area: central
lat: 49.0551
lng: 20.2996
timezone: Europe/Bratislava
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [nature]
scene: alpine-lake
palette: sunrise
description:
  en: Electric trains climb from here into the High Tatras. Mountain lakes and a 2,634-metre summit are day trips.
  ko: 하이 타트라로 오르는 산악 전차가 출발해요. 산정 호수와 해발 2,634m 봉우리를 당일로 다녀와요.
activities:
  - {en: Štrbské Pleso, ko: 슈트르프스케 호수}
  - {en: Lomnický Peak, ko: 롬니츠키봉}
  - {en: Thermal pools, ko: 온천 워터파크}
nearby:
  - {name: Levoča, nameKo: 레보차, lat: 49.0217, lng: 20.5921, travelMinutes: 35}
  - {name: Spiš Castle, nameKo: 스피시성, lat: 49.0006, lng: 20.7683, travelMinutes: 70}
passInfo:
  mainStation: Poprad-Tatry
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity and RegioJet trains need a reservation; regional trains do not.
    ko: IC와 레지오젯은 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: zakopane-poprad-bus
    mode: bus
    operatorId: flixbus
    calls: {zakopane: 0, poprad: 105}
    fareEur: 10
    isApproximate: true
  - id: bratislava-kosice-train
    mode: train
    operatorId: zssk
    service: Ex
    calls: {bratislava: 0, poprad: 245, kosice: 325}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
  - id: prague-kosice-train
    mode: train
    operatorId: regiojet
    calls: {prague: 0, olomouc: 140, poprad: 415, kosice: 495}
    fareEur: 28
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
places:
  - id: strbske-pleso
    name: Štrbské Pleso
    nameKo: 슈트르프스케 호수
    kind: nature
    lat: 49.12
    lng: 20.06194
    visitMinutes: 210
    isExcursion: true
    description: {en: "A lake at the end of the electric railway", ko: "산악 전차 종점의 호수"}
  - id: lomnicky-peak
    name: Lomnický Peak
    nameKo: 롬니츠키봉
    kind: ride
    lat: 49.2
    lng: 20.21278
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "A small red cabin to 2,634 m", ko: "빨간 케이블카로 오르는 2,634m"}
  - id: hrebienok
    name: Hrebienok
    nameKo: 흐레비에노크
    kind: nature
    lat: 49.1583
    lng: 20.2247
    visitMinutes: 180
    isExcursion: true
    description: {en: "A funicular to waterfall trails", ko: "푸니쿨라로 가는 폭포 산책로"}
  - id: spisska-sobota
    name: Spišská Sobota
    nameKo: 스피슈스카 소보타
    kind: district
    lat: 49.06556
    lng: 20.31694
    visitMinutes: 60
    description: {en: "A burghers' square left in the 1600s", ko: "17세기에 멈춘 듯한 옛 광장"}
  - id: spis-castle
    name: Spiš Castle
    nameKo: 스피시성
    kind: castle
    lat: 49.00056
    lng: 20.76833
    visitMinutes: 240
    isExcursion: true
    description: {en: "One of Central Europe's largest ruins", ko: "중부 유럽 최대급의 성터"}
