id: treviso
name: Treviso
nameKo: 트레비소
localName: Treviso
country: IT
area: southern
lat: 45.666
lng: 12.2455
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, romance]
scene: canal
palette: spring
description:
  en: Willows and waterwheels line the canals of this walled town. It claims tiramisu and pours local prosecco.
  ko: 물레방아가 도는 조용한 운하 도시예요. 티라미수의 고향에서 프로세코를 곁들여요.
activities:
  - {en: Tiramisu, ko: 티라미수}
  - {en: Canal walk, ko: 운하 산책}
  - {en: Prosecco, ko: 프로세코}
nearby:
  - {name: Venice, nameKo: 베네치아, lat: 45.4371, lng: 12.3345, travelMinutes: 35}
connections:
  - id: venice-treviso-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {venice: 0, treviso: 32}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
places:
  - id: piazza-dei-signori
    name: Piazza dei Signori
    nameKo: 시뇨리 광장
    kind: square
    lat: 45.6659
    lng: 12.2455
    visitMinutes: 30
    description: {en: "Brick arcades and spritz tables", ko: "벽돌 회랑과 스프리츠 테이블"}
  - id: treviso-cathedral
    name: Treviso Cathedral
    nameKo: 트레비소 대성당
    kind: church
    lat: 45.6665
    lng: 12.2427
    visitMinutes: 25
    description: {en: "Holds Titian's Annunciation", ko: "티치아노의 수태고지가 있는 곳"}
  - id: san-nicolo
    name: San Nicolò
    nameKo: 산 니콜로 성당
    kind: church
    lat: 45.6632
    lng: 12.2396
    visitMinutes: 30
    description: {en: "Next door, the first painted spectacles", ko: "안경을 그린 최초의 벽화"}
  - id: city-walls
    name: City Walls
    nameKo: 트레비소 성벽
    kind: park
    lat: 45.6696
    lng: 12.24833
    visitMinutes: 45
    description: {en: "A shaded walk above the moat", ko: "해자를 따라 걷는 나무 그늘 길"}
  - id: osteria-muscoli-s
    name: Osteria Muscoli's
    kind: bar
    lat: 45.667
    lng: 12.24795
    visitMinutes: 45
    description: {en: "Cicchetti by the fish market island", ko: "어시장 섬 옆 치케티"}
  - id: isola-della-pescheria
    name: Isola della Pescheria
    nameKo: 페스케리아 어시장
    kind: market
    lat: 45.66675
    lng: 12.24826
    visitMinutes: 20
    description: {en: "A fish market on its own river island", ko: "강 위 작은 섬에 서는 어시장"}
