id: oxford
name: Oxford
nameKo: 옥스퍼드
localName: Oxford
aliases: [옥스포드]
country: GB
area: western
lat: 51.7534
lng: -1.256
timezone: Europe/London
rank: 108
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: old-town
palette: golden
description:
  en: Golden colleges hide lawns, libraries and Harry Potter staircases. Climb a tower for the spires.
  ko: 황금빛 칼리지마다 정원과 도서관이 숨어 있어요. 해리 포터 촬영지도 곳곳에 있어요.
activities:
  - {en: Christ Church, ko: 크라이스트 처치}
  - {en: Bodleian Library, ko: 보들리언 도서관}
  - {en: Punting, ko: 펀팅}
nearby:
  - {name: Blenheim Palace, nameKo: 블레넘 궁전, lat: 51.8414, lng: -1.361, travelMinutes: 35}
  - {name: Bicester Village, nameKo: 비스터 빌리지, lat: 51.8925, lng: -1.1561, travelMinutes: 15}
  - {name: Bibury, nameKo: 바이버리, lat: 51.759, lng: -1.8322, travelMinutes: 55}
passInfo:
  mainStation: Oxford
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
