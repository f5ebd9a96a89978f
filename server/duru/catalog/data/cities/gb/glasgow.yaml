id: glasgow
name: Glasgow
nameKo: 글래스고
localName: Glasgow
aliases: [글라스고]
country: GB
area: western
lat: 55.8609
lng: -4.2514
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, nightlife, shopping]
scene: metropolis
palette: sunset
description:
  en: Sandstone streets hold free museums and Mackintosh's designs. There is a gig somewhere every night.
  ko: 무료 미술관과 매킨토시 디자인이 있는 도시예요. 밤마다 어디선가 라이브 공연이 열려요.
activities:
  - {en: Kelvingrove, ko: 켈빈그로브 미술관}
  - {en: University cloisters, ko: 대학 회랑}
  - {en: Live music, ko: 라이브 공연}
nearby:
  - {name: Loch Lomond, nameKo: 로몬드 호수, lat: 56.003, lng: -4.583, travelMinutes: 50}
  - {name: Stirling, nameKo: 스털링, lat: 56.119, lng: -3.94, travelMinutes: 30}
passInfo:
  mainStation: Glasgow Central
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
connections:
  - id: london-glasgow-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, glasgow: 272}
    fareEur: 85
    isPassCovered: true
    isApproximate: true
  - id: manchester-glasgow-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {manchester: 0, glasgow: 200}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: london-glasgow-night-train
    mode: nightTrain
    operatorId: caledonian-sleeper
    calls: {london: 0, glasgow: 455}
    fareEur: 90
    isPassCovered: true
    reservationEur: 40
    isOvernight: true
    isApproximate: true
  - id: edinburgh-glasgow-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, glasgow: 50}
    fareEur: 19
    isPassCovered: true
  - id: london-glasgow-flight
    mode: flight
    operatorId: british-airways
    calls: {london: 0, glasgow: 85}
    fareEur: 85
    isApproximate: true
