id: lugano
name: Lugano
nameKo: 루가노
localName: Lugano
country: CH
area: alps
lat: 46.0037
lng: 8.9511
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, romance, shopping]
scene: alpine-lake
palette: noon
description:
  en: Palms, piazzas and risotto, with Swiss timetables. Funiculars climb the two peaks that frame the bay.
  ko: 야자수와 광장, 리소토가 있는 스위스 속 이탈리아예요. 푸니쿨라로 호숫가 봉우리에 올라요.
activities:
  - {en: San Salvatore, ko: 산 살바토레산}
  - {en: Lake villages, ko: 호수 마을}
  - {en: Parco Ciani, ko: 치아니 공원}
nearby:
  - {name: Morcote, nameKo: 모르코테, lat: 45.9228, lng: 8.9164, travelMinutes: 35}
  - {name: Como, nameKo: 코모, lat: 45.8082, lng: 9.0832, travelMinutes: 35}
passInfo:
  mainStation: Lugano
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
