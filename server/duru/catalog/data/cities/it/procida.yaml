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
places:
  - id: marina-corricella
    name: Marina Corricella
    nameKo: 코리첼라 항구
    kind: district
    lat: 40.761
    lng: 14.03
    visitMinutes: 75
    description: {en: "Pastel houses and drying nets", ko: "파스텔빛 집과 그물이 널린 포구"}
  - id: terra-murata
    name: Terra Murata
    nameKo: 테라 무라타
    kind: viewpoint
    lat: 40.7618
    lng: 14.0345
    visitMinutes: 60
    description: {en: "The walled summit with the classic view", ko: "코리첼라가 내려다보이는 성채"}
  - id: vivara
    name: Vivara
    nameKo: 비바라섬
    kind: nature
    lat: 40.74396
    lng: 13.99342
    visitMinutes: 40
    description: {en: "A crater islet, seen from its footbridge", ko: "다리 너머 초승달 모양 화산섬"}
  - id: punta-pioppeto
    name: Punta Pioppeto
    nameKo: 피오페토 등대
    kind: viewpoint
    lat: 40.7704
    lng: 14.01684
    visitMinutes: 25
    description: {en: "A quiet point facing the mainland", ko: "본토를 마주한 조용한 곶"}
