id: pompeii
name: Pompeii
nameKo: 폼페이
localName: Pompei
country: IT
area: southern
lat: 40.749
lng: 14.495
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family, friends]
tastes: [history]
scene: ruins
palette: golden
description:
  en: Vesuvius buried this Roman town in AD 79. Its streets, baths and painted rooms are still there to walk.
  ko: 서기 79년 화산재에 묻힌 로마 도시예요. 마차 바퀴 자국과 벽화가 그대로 남아 있어요.
activities:
  - {en: Roman ruins, ko: 폼페이 유적}
  - {en: Vesuvius crater, ko: 베수비오 분화구}
  - {en: Villa frescoes, ko: 저택 벽화}
nearby:
  - {name: Herculaneum, nameKo: 헤르쿨라네움, lat: 40.8061, lng: 14.3475, travelMinutes: 20}
  - {name: Sorrento, nameKo: 소렌토, lat: 40.6262, lng: 14.3757, travelMinutes: 30}
passInfo:
  mainStation: Pompei
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: naples-sorrento-train-via-pompeii
    mode: train
    operatorId: eav
    calls: {naples: 0, pompeii: 38, sorrento: 72}
    fareEur: 5
    isApproximate: true
