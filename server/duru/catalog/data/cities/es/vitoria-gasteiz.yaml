id: vitoria-gasteiz
name: Vitoria-Gasteiz
nameKo: 비토리아
localName: Vitoria-Gasteiz
country: ES
area: southern
lat: 42.8475
lng: -2.6725
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, food, nature]
scene: old-town
palette: spring
description:
  en: The Basque capital has an almond-shaped old town inside a ring of parks. Tour its cathedral in a hard hat.
  ko: 숲이 도시를 둘러싼 바스크의 주도예요. 안전모를 쓰고 복원 중인 대성당을 둘러봐요.
activities:
  - {en: Cathedral tour, ko: 대성당 투어}
  - {en: Mural trail, ko: 벽화 골목}
  - {en: Green Belt, ko: 그린벨트 자전거}
nearby:
  - {name: Laguardia, nameKo: 라과르디아, lat: 42.5546, lng: -2.5853, travelMinutes: 60}
passInfo:
  mainStation: Vitoria-Gasteiz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-vitoria-gasteiz-bus
    mode: bus
    operatorId: la-union
    calls: {bilbao: 0, vitoria-gasteiz: 60}
    fareEur: 8
    isApproximate: true
