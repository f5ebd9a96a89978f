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
