id: syracuse
name: Syracuse
nameKo: 시라쿠사
localName: Siracusa
country: IT
area: southern
lat: 37.061
lng: 15.2935
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: ruins
palette: sunrise
description:
  en: Archimedes' city keeps its heart on the island of Ortigia. The cathedral is built around a Greek temple.
  ko: 아르키메데스의 고향이자 영화 말레나의 무대예요. 오르티자섬의 하얀 광장이 눈부셔요.
activities:
  - {en: Ortigia, ko: 오르티자섬}
  - {en: Greek Theatre, ko: 그리스 극장}
  - {en: Market lunch, ko: 시장 샌드위치}
nearby:
  - {name: Noto, nameKo: 노토, lat: 36.891, lng: 15.0705, travelMinutes: 35}
passInfo:
  mainStation: Siracusa
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: taormina-syracuse-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {taormina: 0, catania: 48, syracuse: 118}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
