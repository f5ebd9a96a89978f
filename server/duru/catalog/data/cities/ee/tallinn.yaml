id: tallinn
name: Tallinn
nameKo: 탈린
localName: Tallinn
country: EE
area: eastern
lat: 59.437
lng: 24.7454
timezone: Europe/Tallinn
rank: 115
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: old-town
palette: sunrise
description:
  en: Red-capped towers guard a Hanseatic old town on the Baltic. Helsinki is two hours away by ferry.
  ko: 빨간 고깔 탑들이 발트해의 중세 구시가를 지켜요. 헬싱키에서 페리로 두 시간이면 닿아요.
activities:
  - {en: Toompea views, ko: 톰페아 전망대}
  - {en: Town Hall Square, ko: 시청 광장}
  - {en: Telliskivi, ko: 텔리스키비}
nearby:
  - {name: Lahemaa National Park, nameKo: 라헤마 국립공원, lat: 59.5713, lng: 25.8, travelMinutes: 70}
  - {name: Pärnu, nameKo: 패르누, lat: 58.3859, lng: 24.4971, travelMinutes: 110}
passInfo:
  mainStation: Balti jaam
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Elron trains need no reservation in standard class.
    ko: 엘론 열차 일반석은 예약 없이 타요.
