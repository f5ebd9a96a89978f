id: zurich
name: Zurich
nameKo: 취리히
localName: Zürich
aliases: [쮜리히, Zuerich]
country: CH
area: alps
lat: 47.3744
lng: 8.541
timezone: Europe/Zurich
rank: 18
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [art, shopping, food]
scene: river-city
palette: spring
description:
  en: Guild houses line a river clean enough to swim in. Most Swiss journeys start at its main station.
  ko: 수영할 만큼 맑은 강을 따라 옛 길드 건물이 늘어서 있어요. 스위스 기차 여행이 시작되는 곳이에요.
activities:
  - {en: Old Town, ko: 구시가 산책}
  - {en: Lindt museum, ko: 린트 초콜릿 박물관}
  - {en: Lake Zurich, ko: 취리히 호수}
nearby:
  - {name: Schaffhausen, nameKo: 샤프하우젠, lat: 47.6967, lng: 8.6349, travelMinutes: 40}
  - {name: Rapperswil, nameKo: 라퍼스빌, lat: 47.2267, lng: 8.8167, travelMinutes: 40}
  - {name: Stein am Rhein, nameKo: 슈타인암라인, lat: 47.6594, lng: 8.8597, travelMinutes: 65}
passInfo:
  mainStation: Zürich HB
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
