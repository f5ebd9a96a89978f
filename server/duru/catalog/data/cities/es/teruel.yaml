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
places:
  - id: teruel-cathedral
    name: Teruel Cathedral
    nameKo: 테루엘 대성당
    kind: church
    lat: 40.3439
    lng: -1.10722
    visitMinutes: 40
    description: {en: "A painted Mudéjar ceiling of daily life", ko: "중세 생활을 그린 나무 천장"}
  - id: el-salvador-tower
    name: El Salvador Tower
    nameKo: 엘 살바도르 탑
    kind: viewpoint
    lat: 40.3421
    lng: -1.10809
    visitMinutes: 30
    description: {en: "The tiled tower you can climb", ko: "올라갈 수 있는 타일 탑"}
  - id: lovers-mausoleum
    name: Lovers' Mausoleum
    nameKo: 연인의 묘
    kind: landmark
    lat: 40.34256
    lng: -1.10633
    visitMinutes: 45
    description: {en: "Two alabaster hands that almost touch", ko: "닿을 듯 말 듯한 두 사람의 손"}
  - id: la-escalinata
    name: La Escalinata
    nameKo: 에스칼리나타 계단
    kind: landmark
    lat: 40.34124
    lng: -1.10855
    visitMinutes: 15
    description: {en: "Brick and tile stairs from the station", ko: "역에서 오르는 타일 계단"}
  - id: dinopolis
    name: Dinópolis
    nameKo: 디노폴리스
    kind: amusement
    lat: 40.33292
    lng: -1.08053
    visitMinutes: 240
    description: {en: "Dinosaur park built on local finds", ko: "화석 산지의 공룡 테마파크"}
  - id: meson-ovalo
    name: Mesón Óvalo
    kind: restaurant
    lat: 40.34145
    lng: -1.10797
    visitMinutes: 75
  - id: horno-santa-cristina
    name: Horno Santa Cristina
    kind: store
    lat: 40.34117
    lng: -1.1075
    visitMinutes: 25
