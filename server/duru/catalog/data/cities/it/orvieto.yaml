id: orvieto
name: Orvieto
nameKo: 오르비에토
localName: Orvieto
country: IT
area: southern
lat: 42.718
lng: 12.111
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history, food]
scene: hill-town
palette: golden
description:
  en: A gold-fronted cathedral crowns a plug of volcanic rock. Etruscan caves and wells riddle the ground beneath.
  ko: 절벽 위에 자리한 슬로시티예요. 황금빛 대성당을 보고 화이트 와인 한 잔을 즐겨요.
activities:
  - {en: Duomo, ko: 오르비에토 대성당}
  - {en: St Patrick's Well, ko: 성 파트리치오 우물}
  - {en: Underground tour, ko: 지하 도시}
nearby:
  - {name: Civita di Bagnoregio, nameKo: 치비타 디 바뇨레조, lat: 42.6277, lng: 12.1137, travelMinutes: 60}
passInfo:
  mainStation: Orvieto
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
