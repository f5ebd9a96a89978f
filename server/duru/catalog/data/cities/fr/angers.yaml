id: angers
name: Angers
nameKo: 앙제
localName: Angers
country: FR
area: western
lat: 47.471
lng: -0.554
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, art]
scene: castle
palette: autumn
description:
  en: Seventeen striped towers guard a hundred-metre tapestry of the Apocalypse. Anjou's vines lie just south.
  ko: 줄무늬 탑 열일곱 개가 요한 묵시록 태피스트리를 지켜요. 앙주 와인의 고장이에요.
activities:
  - {en: Apocalypse Tapestry, ko: 묵시록 태피스트리}
  - {en: Castle walls, ko: 성벽 산책}
  - {en: Anjou wine, ko: 앙주 와인}
nearby:
  - {name: Saumur, nameKo: 소뮈르, lat: 47.2593, lng: -0.0781, travelMinutes: 22}
passInfo:
  mainStation: Angers Saint-Laud
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-nantes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, angers: 88, nantes: 126}
    fareEur: 60
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: blois-nantes-interloire
    mode: train
    operatorId: sncf
    service: Interloire
    calls: {blois: 0, amboise: 18, tours: 32, angers: 90, nantes: 130}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: lyon-nantes-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {lyon: 0, angers: 235, nantes: 275}
    fareEur: 95
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
