id: cadiz
name: Cádiz
nameKo: 카디스
localName: Cádiz
country: ES
area: southern
lat: 36.531
lng: -6.296
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, history, food]
scene: harbour
palette: golden
description:
  en: Three thousand years old and almost surrounded by the Atlantic. Fried fish and sunsets are the local habits.
  ko: 대서양에 둘러싸인 3천 년 역사의 항구예요. 생선튀김을 들고 칼레타 해변의 노을을 봐요.
activities:
  - {en: La Caleta sunset, ko: 칼레타 노을}
  - {en: Tavira Tower, ko: 타비라 탑}
  - {en: Fried fish, ko: 생선튀김}
nearby:
  - {name: Jerez de la Frontera, nameKo: 헤레스, lat: 36.682, lng: -6.138, travelMinutes: 40}
passInfo:
  mainStation: Cádiz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: cordoba-cadiz-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {cordoba: 0, seville: 82, jerez-de-la-frontera: 148, cadiz: 185}
    fareEur: 27
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: madrid-cadiz-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, cordoba: 120, seville: 168, jerez-de-la-frontera: 228, cadiz: 265}
    fareEur: 60
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
