id: lucca
name: Lucca
nameKo: 루카
localName: Lucca
country: IT
area: southern
lat: 43.8435
lng: 10.504
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance]
scene: old-town
palette: spring
description:
  en: Cycle the tree-lined walls that circle Puccini's home town. Inside is an oval square and a tower with oaks.
  ko: 푸치니의 고향을 둘러싼 성벽 위를 자전거로 달려요. 꼭대기에 나무가 자라는 탑도 있어요.
activities:
  - {en: Wall cycling, ko: 성벽 자전거}
  - {en: Guinigi Tower, ko: 귀니지 탑}
  - {en: Oval square, ko: 원형 광장}
nearby:
  - {name: Pisa, nameKo: 피사, lat: 43.719, lng: 10.4, travelMinutes: 30}
passInfo:
  mainStation: Lucca
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: florence-lucca-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {florence: 0, lucca: 80}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: pisa-lucca-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {pisa: 0, lucca: 28}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
places:
  - id: city-walls
    name: City Walls
    nameKo: 루카 성벽
    kind: park
    lat: 43.84335
    lng: 10.51476
    visitMinutes: 60
    description: {en: "A four-kilometre loop by foot or bike", ko: "자전거로 도는 4km 성벽 길"}
  - id: piazza-dell-anfiteatro
    name: Piazza dell'Anfiteatro
    nameKo: 안피테아트로 광장
    kind: square
    lat: 43.84535
    lng: 10.50615
    visitMinutes: 30
    description: {en: "Houses trace the Roman arena's oval", ko: "경기장 모양 그대로인 타원 광장"}
  - id: guinigi-tower
    name: Guinigi Tower
    nameKo: 귀니지 탑
    kind: viewpoint
    lat: 43.84371
    lng: 10.50701
    visitMinutes: 40
    bookAhead: true
    description: {en: "Holm oaks grow on its roof", ko: "꼭대기에 참나무가 자라는 탑"}
  - id: lucca-cathedral
    name: Lucca Cathedral
    nameKo: 루카 대성당
    kind: church
    lat: 43.84066
    lng: 10.50587
    visitMinutes: 40
    description: {en: "The Holy Face and Ilaria's marble tomb", ko: "일라리아의 대리석 무덤"}
  - id: san-michele-in-foro
    name: San Michele in Foro
    nameKo: 산 미켈레 성당
    kind: church
    lat: 43.84306
    lng: 10.50278
    visitMinutes: 20
    description: {en: "No two columns on the front are alike", ko: "기둥 무늬가 모두 다른 정면"}
  - id: san-frediano
    name: San Frediano
    nameKo: 산 프레디아노 성당
    kind: church
    lat: 43.84611
    lng: 10.50472
    visitMinutes: 25
    description: {en: "A golden mosaic across the façade", ko: "정면을 덮은 황금 모자이크"}
  - id: torre-delle-ore
    name: Torre delle Ore
    nameKo: 시계탑
    kind: viewpoint
    lat: 43.8434
    lng: 10.5042
    visitMinutes: 30
    description: {en: "Wooden stairs past the clockwork", ko: "시계 장치 옆으로 오르는 탑"}
  - id: via-fillungo
    name: Via Fillungo
    nameKo: 필룽고 거리
    kind: shoppingStreet
    lat: 43.84447
    lng: 10.50419
    visitMinutes: 45
    description: {en: "Old shopfronts on the main lane", ko: "옛 간판이 남은 중심 상점가"}
