id: avila
name: Ávila
nameKo: 아빌라
localName: Ávila
country: ES
area: southern
lat: 40.656
lng: -4.699
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: golden
description:
  en: An unbroken ring of towers and walls encloses St Teresa's town. You can walk along much of the top.
  ko: 중세 성벽이 온전히 둘러싼 성녀 데레사의 고향이에요. 성벽 위를 따라 걸을 수 있어요.
activities:
  - {en: Wall walk, ko: 성벽 걷기}
  - {en: St Teresa's convent, ko: 성녀 데레사 수도원}
nearby:
  - {name: Segovia, nameKo: 세고비아, lat: 40.95, lng: -4.124, travelMinutes: 60}
passInfo:
  mainStation: Ávila
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: segovia-avila-bus
    mode: bus
    operatorId: avanza
    calls: {segovia: 0, avila: 60}
    fareEur: 7
    isApproximate: true
