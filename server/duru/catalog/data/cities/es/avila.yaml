id: avila
name: Ávila
nameKo: 아빌라
localName: Ávila
country: ES
area: southern
lat: 40.656
lng: -4.699
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: golden
description:
  en: An unbroken ring of towers and walls encloses St Teresa's town. You can walk along much of the top.
  ko: 중세 성벽이 온전히 둘러싼 성녀 데레사의 고향이에요. 성벽 위를 따라 걸을 수 있어요.
activities:
  - {en: Wall walk, ko: 성벽 걷기}
  - {en: St Teresa's convent, ko: 성녀 데레사 수도원}
nearby:
  - {name: Segovia, nameKo: 세고비아, lat: 40.95, lng: -4.124, travelMinutes: 60}
passInfo:
  mainStation: Ávila
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: segovia-avila-bus
    mode: bus
    operatorId: avanza
    calls: {segovia: 0, avila: 60}
    fareEur: 7
    isApproximate: true
places:
  - id: walls-of-avila
    name: Walls of Ávila
    nameKo: 아빌라 성벽
    kind: landmark
    lat: 40.65747
    lng: -4.70729
    visitMinutes: 90
    description: {en: "Walk the top past dozens of towers", ko: "탑을 지나며 걷는 성벽 위"}
  - id: avila-cathedral
    name: Ávila Cathedral
    nameKo: 아빌라 대성당
    kind: church
    lat: 40.65583
    lng: -4.69722
    visitMinutes: 45
    description: {en: "Its apse is part of the defences", ko: "성벽과 한 몸인 요새 성당"}
  - id: st-teresa-s-convent
    name: St Teresa's Convent
    nameKo: 성녀 데레사 수도원
    kind: church
    lat: 40.65542
    lng: -4.70271
    visitMinutes: 40
    description: {en: "Built over the room of her birth", ko: "성녀가 태어난 자리의 성당"}
  - id: cuatro-postes
    name: Cuatro Postes
    nameKo: 콰트로 포스테스
    kind: viewpoint
    lat: 40.65994
    lng: -4.71106
    visitMinutes: 30
    description: {en: "The whole walled town in one frame", ko: "성벽 전체가 보이는 전망대"}
  - id: san-vicente
    name: San Vicente
    nameKo: 산 비센테 성당
    kind: church
    lat: 40.65803
    lng: -4.69602
    visitMinutes: 30
    description: {en: "A painted Romanesque martyrs' tomb", ko: "채색 조각의 순교자 무덤"}
  - id: meson-del-rastro
    name: Mesón del Rastro
    kind: restaurant
    lat: 40.6546
    lng: -4.70117
    visitMinutes: 75
    description: {en: "Ávila's big veal chop", ko: "두툼한 아빌라 송아지 스테이크"}
  - id: la-flor-de-castilla
    name: La Flor de Castilla
    kind: store
    lat: 40.65497
    lng: -4.69841
    visitMinutes: 25
    description: {en: "Yemas de Santa Teresa since 1860", ko: "1860년부터 만든 노른자 과자"}
