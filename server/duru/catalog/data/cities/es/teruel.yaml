id: teruel
name: Teruel
nameKo: 테루엘
localName: Teruel
country: ES
area: southern
lat: 40.343
lng: -1.107
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, villages, romance]
scene: old-town
palette: sunset
description:
  en: Brick towers glitter with green and white Mudéjar tiles. Spain's own tragic lovers lie side by side here.
  ko: 초록 타일이 반짝이는 무데하르 탑의 도시예요. 테루엘의 연인 전설이 전해 내려와요.
activities:
  - {en: Mudéjar towers, ko: 무데하르 탑}
  - {en: Lovers' tomb, ko: 연인의 묘}
  - {en: Teruel ham, ko: 테루엘 하몬}
nearby:
  - {name: Albarracín, nameKo: 알바라신, lat: 40.4082, lng: -1.4438, travelMinutes: 45}
connections:
  - id: valencia-teruel-bus
    mode: bus
    operatorId: samar
    calls: {valencia: 0, teruel: 115}
    fareEur: 12
    isApproximate: true
  - id: zaragoza-teruel-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {zaragoza: 0, teruel: 150}
    fareEur: 17
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
