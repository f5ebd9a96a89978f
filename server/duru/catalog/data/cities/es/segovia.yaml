id: segovia
name: Segovia
nameKo: 세고비아
localName: Segovia
country: ES
area: southern
lat: 40.95
lng: -4.124
timezone: Europe/Madrid
rank: 68
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, food]
scene: castle
palette: noon
description:
  en: A Roman aqueduct at one end, a storybook castle at the other. Lunch in between is roast suckling pig.
  ko: 로마 수도교에서 백설공주 성까지 걸어가요. 점심은 새끼 돼지 구이 코치니요가 제격이에요.
activities:
  - {en: Aqueduct, ko: 로마 수도교}
  - {en: Alcázar, ko: 알카사르}
  - {en: Cochinillo, ko: 코치니요}
nearby:
  - {name: La Granja, nameKo: 라 그란하, lat: 40.8975, lng: -4.0047, travelMinutes: 25}
  - {name: Ávila, nameKo: 아빌라, lat: 40.656, lng: -4.699, travelMinutes: 60}
passInfo:
  mainStation: Segovia-Guiomar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The high-speed Avant trains from Madrid need a reservation.
    ko: 마드리드를 오가는 고속열차 아반트는 예약이 필요해요.
