id: valladolid
name: Valladolid
nameKo: 바야돌리드
localName: Valladolid
country: ES
area: southern
lat: 41.652
lng: -4.728
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: old-town
palette: dusk
description:
  en: Once the seat of Spain's court, now a town of prize tapas. Ribera del Duero's vineyards lie upriver.
  ko: 한때 스페인 왕실이 머물던 도시예요. 타파스 경연 수상작에 리베라 와인을 곁들여요.
activities:
  - {en: Sculpture museum, ko: 국립 조각 미술관}
  - {en: Tapas, ko: 타파스}
  - {en: Campo Grande, ko: 캄포 그란데}
nearby:
  - {name: Peñafiel, nameKo: 페냐피엘, lat: 41.597, lng: -4.118, travelMinutes: 55}
passInfo:
  mainStation: Valladolid-Campo Grande
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-valladolid-train
    mode: train
    operatorId: renfe
    service: Avant
    calls: {madrid: 0, segovia: 28, valladolid: 65}
    fareEur: 30
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
