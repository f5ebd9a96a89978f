id: bern
name: Bern
nameKo: 베른
localName: Bern
aliases: [Berne]
country: CH
area: alps
lat: 46.948
lng: 7.4474
timezone: Europe/Zurich
rank: 39
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, art, shopping]
scene: river-city
palette: autumn
description:
  en: The emerald Aare wraps around an arcaded old town. The Rose Garden has the best view of it.
  ko: 에메랄드빛 아레강이 아케이드 구시가를 감싸고 흘러요. 장미 공원에서 보는 노을이 좋아요.
activities:
  - {en: Clock tower, ko: 치트글로게 시계탑}
  - {en: Rose Garden, ko: 장미 공원}
  - {en: Aare swim, ko: 아레강 수영}
nearby:
  - {name: Thun, nameKo: 툰, lat: 46.759, lng: 7.629, travelMinutes: 20}
  - {name: Fribourg, nameKo: 프리부르, lat: 46.8062, lng: 7.1627, travelMinutes: 22}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 80}
passInfo:
  mainStation: Bern
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
