id: st-moritz
name: St. Moritz
nameKo: 생모리츠
localName: St. Moritz
aliases: [장크트모리츠, Sankt Moritz]
country: CH
area: alps
lat: 46.4975
lng: 9.8385
timezone: Europe/Zurich
rank: 94
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 7, 8, 9]
suits: [couple, family]
tastes: [nature, romance, shopping]
scene: alpine-lake
palette: dusk
description:
  en: A sunny lakeside resort at 1,800 metres, twice an Olympic host. The Glacier and Bernina Express both start here.
  ko: 동계 올림픽이 두 번 열린 해발 1,800m의 휴양지예요. 빙하 특급과 베르니나 특급이 출발해요.
activities:
  - {en: Bernina Express, ko: 베르니나 특급}
  - {en: Muottas Muragl, ko: 무오타스 무라글}
  - {en: Skiing, ko: 스키}
nearby:
  - {name: Pontresina, nameKo: 폰트레시나, lat: 46.4955, lng: 9.9013, travelMinutes: 10}
  - {name: Tirano, nameKo: 티라노, lat: 46.2156, lng: 10.1675, travelMinutes: 140}
passInfo:
  mainStation: St. Moritz
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier and Bernina Express need a paid reservation; regional trains on the same lines do not.
    ko: 빙하 특급과 베르니나 특급은 유료 예약이 필요하고 일반 열차는 예약 없이 타요.
