id: utrecht
name: Utrecht
nameKo: 위트레흐트
localName: Utrecht
aliases: [유트레히트, 우트레흐트]
country: NL
area: western
lat: 52.0907
lng: 5.1214
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, food, shopping]
scene: canal
palette: spring
description:
  en: Cafés sit at water level in the old wharf cellars. Miffy was born under the Dom Tower.
  ko: 운하 물가의 옛 창고가 카페가 됐어요. 돔 탑 아래에서 태어난 미피의 고향이에요.
activities:
  - {en: Dom Tower, ko: 돔 탑}
  - {en: Wharf cafés, ko: 운하 카페}
  - {en: Miffy Museum, ko: 미피 박물관}
nearby:
  - {name: De Haar Castle, nameKo: 더 하르성, lat: 52.1214, lng: 4.9864, travelMinutes: 35}
  - {name: Amersfoort, nameKo: 아메르스포르트, lat: 52.155, lng: 5.3875, travelMinutes: 14}
passInfo:
  mainStation: Utrecht Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
