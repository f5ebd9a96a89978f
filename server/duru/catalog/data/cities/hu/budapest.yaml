id: budapest
name: Budapest
nameKo: 부다페스트
localName: Budapest
country: HU
area: central
lat: 47.4979
lng: 19.0402
timezone: Europe/Budapest
rank: 10
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, history, nightlife, food]
scene: river-city
palette: night
description:
  en: Parliament glows gold over the Danube after dark. By day, soak in a thermal bath a century old.
  ko: 밤이 되면 도나우강 위로 국회의사당이 금빛으로 빛나요. 낮에는 백 년 된 온천에서 쉬어요.
activities:
  - {en: Night cruise, ko: 야경 유람선}
  - {en: Széchenyi Baths, ko: 세체니 온천}
  - {en: Fisherman's Bastion, ko: 어부의 요새}
nearby:
  - {name: Szentendre, nameKo: 센텐드레, lat: 47.6676, lng: 19.076, travelMinutes: 40}
  - {name: Esztergom, nameKo: 에스테르곰, lat: 47.7928, lng: 18.7404, travelMinutes: 65}
  - {name: Eger, nameKo: 에게르, lat: 47.9025, lng: 20.3772, travelMinutes: 115}
passInfo:
  mainStation: Budapest-Keleti
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Domestic InterCity trains and night trains need a reservation; Railjet to Vienna does not.
    ko: 국내선 IC와 야간열차는 예약이 필요하고 빈행 레일젯은 예약 없이 타요.
