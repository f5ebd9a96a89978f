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
