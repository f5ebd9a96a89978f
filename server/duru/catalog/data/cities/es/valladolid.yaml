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
places:
  - id: national-sculpture-museum
    name: National Sculpture Museum
    nameKo: 국립 조각 미술관
    kind: museum
    lat: 41.6569
    lng: -4.72361
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Painted wood saints behind a carved gate", ko: "채색 목조 조각의 걸작"}
  - id: plaza-mayor
    name: Plaza Mayor
    nameKo: 마요르 광장
    kind: square
    lat: 41.65198
    lng: -4.72853
    visitMinutes: 25
    description: {en: "The red square that Madrid copied", ko: "마드리드 광장의 본보기"}
  - id: san-pablo
    name: San Pablo
    nameKo: 산 파블로 성당
    kind: church
    lat: 41.65707
    lng: -4.72438
    visitMinutes: 15
    description: {en: "A façade carved like an altarpiece", ko: "제단처럼 조각한 정면"}
  - id: campo-grande
    name: Campo Grande
    nameKo: 캄포 그란데
    kind: park
    lat: 41.64583
    lng: -4.73083
    visitMinutes: 40
    description: {en: "Peacocks and red squirrels by the station", ko: "공작이 사는 역 앞 공원"}
  - id: cervantes-house
    name: Cervantes' House
    nameKo: 세르반테스의 집
    kind: museum
    lat: 41.64833
    lng: -4.72722
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "His home when Don Quixote appeared", ko: "돈키호테가 나올 무렵 살던 집"}
  - id: el-figon-de-recoletos
    name: El Figón de Recoletos
    kind: restaurant
    lat: 41.6476
    lng: -4.7286
    visitMinutes: 75
    description: {en: "Roast suckling lamb", ko: "화덕에 구운 새끼 양고기"}
  - id: entre-barricas
    name: Entre Barricas
    kind: store
    lat: 41.64766
    lng: -4.71776
    visitMinutes: 25
