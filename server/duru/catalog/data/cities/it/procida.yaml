id: procida
name: Procida
nameKo: 프로치다
localName: Procida
country: IT
area: southern
lat: 40.762
lng: 14.025
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [villages, romance, beach]
scene: harbour
palette: sunset
description:
  en: Sherbet-coloured houses crowd a fishing harbour. Il Postino was filmed on this small, unhurried island.
  ko: 영화 일 포스티노를 찍은 작은 섬이에요. 파스텔빛 어촌 코리첼라가 그림 같아요.
activities:
  - {en: Corricella, ko: 코리첼라 항구}
  - {en: Terra Murata, ko: 테라 무라타}
nearby:
  - {name: Ischia, nameKo: 이스키아, lat: 40.74, lng: 13.945, travelMinutes: 20}
connections:
  - id: naples-procida-ferry
    mode: ferry
    operatorId: snav
    calls: {naples: 0, procida: 40}
    fareEur: 20
    isApproximate: true
