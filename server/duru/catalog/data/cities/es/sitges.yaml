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
