id: reggio-calabria
name: Reggio Calabria
nameKo: 레조디칼라브리아
localName: Reggio di Calabria
country: IT
area: southern
lat: 38.111
lng: 15.648
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: harbour
palette: dusk
description:
  en: Two Greek bronze warriors pulled from the sea live here. The promenade looks across the strait to Etna.
  ko: 바다에서 건진 리아체 청동상을 만나는 곳이에요. 산책로에서 해협 너머 에트나가 보여요.
activities:
  - {en: Riace Bronzes, ko: 리아체 청동상}
  - {en: Lungomare, ko: 해안 산책로}
  - {en: Bergamot gelato, ko: 베르가모트 젤라토}
nearby:
  - {name: Scilla, nameKo: 실라, lat: 38.2536, lng: 15.7151, travelMinutes: 30}
passInfo:
  mainStation: Reggio di Calabria Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: rome-reggio-calabria-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, naples: 72, salerno: 112, reggio-calabria: 325}
    fareEur: 70
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: tropea-reggio-calabria-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {tropea: 0, reggio-calabria: 115}
    fareEur: 8
    isPassCovered: true
    changeAt: [Rosarno]
    isApproximate: true
  - id: reggio-calabria-taormina-ferry
    mode: ferry
    operatorId: liberty-lines
    calls: {reggio-calabria: 0, taormina: 125}
    fareEur: 9
    changeAt: [Messina]
    isApproximate: true
places:
  - id: national-archaeological-museum
    name: National Archaeological Museum
    nameKo: 국립 고고학 박물관
    kind: museum
    lat: 38.11472
    lng: 15.65111
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "Home of the two Riace Bronzes", ko: "리아체 청동상이 있는 곳"}
  - id: villa-zerbi
    name: Villa Zerbi
    nameKo: 빌라 체르비
    kind: landmark
    lat: 38.11069
    lng: 15.64587
    visitMinutes: 30
    description: {en: "Venetian Gothic on the seafront walk", ko: "해안 산책로의 베네치아풍 저택"}
  - id: aragonese-castle
    name: Aragonese Castle
    nameKo: 아라곤 성
    kind: castle
    lat: 38.10554
    lng: 15.64421
    visitMinutes: 40
    description: {en: "Two round towers with a strait view", ko: "해협이 보이는 두 개의 둥근 탑"}
  - id: reggio-cathedral
    name: Reggio Cathedral
    nameKo: 레조 대성당
    kind: church
    lat: 38.10556
    lng: 15.6418
    visitMinutes: 25
    description: {en: "Rebuilt in white after the 1908 quake", ko: "대지진 뒤 다시 세운 하얀 성당"}
  - id: trattoria-del-pesce-fresco
    name: Trattoria del Pesce Fresco
    kind: restaurant
    lat: 38.10458
    lng: 15.64083
    visitMinutes: 75
