id: bergamo
name: Bergamo
nameKo: 베르가모
localName: Bergamo
country: IT
area: southern
lat: 45.704
lng: 9.663
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: hill-town
palette: autumn
description:
  en: A funicular climbs through Venetian walls to the upper town. Stracciatella gelato was invented up there.
  ko: 푸니쿨라를 타고 성벽 위 구시가로 올라가요. 스트라차텔라 젤라토가 태어난 곳이에요.
activities:
  - {en: Città Alta, ko: 치타 알타}
  - {en: Venetian walls, ko: 베네치아 성벽}
  - {en: Colleoni Chapel, ko: 콜레오니 예배당}
nearby:
  - {name: Milan, nameKo: 밀라노, lat: 45.4642, lng: 9.19, travelMinutes: 50}
passInfo:
  mainStation: Bergamo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: milan-bergamo-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, bergamo: 50}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
places:
  - id: piazza-vecchia
    name: Piazza Vecchia
    nameKo: 베키아 광장
    kind: square
    lat: 45.70408
    lng: 9.66296
    visitMinutes: 30
    description: {en: "The upper town's fountain square", ko: "윗마을 한가운데 분수 광장"}
  - id: santa-maria-maggiore
    name: Santa Maria Maggiore
    nameKo: 산타 마리아 마조레 성당
    kind: church
    lat: 45.70322
    lng: 9.66213
    visitMinutes: 40
    description: {en: "Tapestries, inlay and Donizetti's tomb", ko: "도니체티가 잠든 화려한 성당"}
  - id: colleoni-chapel
    name: Colleoni Chapel
    nameKo: 콜레오니 예배당
    kind: church
    lat: 45.70344
    lng: 9.66211
    visitMinutes: 20
    description: {en: "A mercenary's tomb in pink marble", ko: "분홍 대리석의 용병대장 묘"}
  - id: venetian-walls
    name: Venetian Walls
    nameKo: 베네치아 성벽
    kind: viewpoint
    lat: 45.70415
    lng: 9.67212
    visitMinutes: 60
    description: {en: "A sunset walk over the plain", ko: "평원을 보며 걷는 노을 길"}
  - id: accademia-carrara
    name: Accademia Carrara
    nameKo: 카라라 미술관
    kind: gallery
    lat: 45.70386
    lng: 9.67561
    visitMinutes: 90
    description: {en: "Botticelli, Bellini and Raphael", ko: "보티첼리와 라파엘로 컬렉션"}
  - id: campanone
    name: Campanone
    nameKo: 캄파노네 종탑
    kind: viewpoint
    lat: 45.70398
    lng: 9.66308
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Still rings a hundred times at ten", ko: "밤 10시에 종을 백 번 치는 탑"}
  - id: da-mimmo
    name: Da Mimmo
    kind: restaurant
    lat: 45.7051
    lng: 9.66091
    visitMinutes: 75
    description: {en: "Casoncelli and pizza in the upper town", ko: "윗마을의 만두 파스타 카손첼리"}
  - id: via-gombito
    name: Via Gombito
    nameKo: 곰비토 거리
    kind: shoppingStreet
    lat: 45.7038
    lng: 9.6648
    visitMinutes: 45
    description: {en: "Pastry and food shops of the upper town", ko: "윗마을의 과자와 식료품 거리"}
