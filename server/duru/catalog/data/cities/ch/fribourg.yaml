id: fribourg
name: Fribourg
nameKo: 프리부르
localName: Fribourg
aliases: [Freiburg im Üechtland]
country: CH
area: alps
lat: 46.8062
lng: 7.1627
timezone: Europe/Zurich
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: river-city
palette: dusk
description:
  en: Gothic houses drop into a river gorge where French meets German. This is the home of half-and-half fondue.
  ko: 협곡을 따라 고딕 집들이 층층이 내려앉아 있어요. 두 치즈를 반씩 녹인 퐁뒤의 본고장이에요.
activities:
  - {en: Lower town, ko: 구시가 산책}
  - {en: Fondue, ko: 퐁뒤}
nearby:
  - {name: Murten, nameKo: 무르텐, lat: 46.9283, lng: 7.1171, travelMinutes: 30}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 55}
connections:
  - id: geneva-zurich-train
    mode: train
    operatorId: sbb
    service: IC 1
    calls: {geneva: 0, lausanne: 39, fribourg: 86, bern: 109, zurich: 169}
    fareEur: 90
    isPassCovered: true
    isApproximate: true
  - id: fribourg-gruyeres-train
    mode: train
    operatorId: tpf
    calls: {fribourg: 0, gruyeres: 55}
    fareEur: 18
    isPassCovered: true
    changeAt: [Bulle]
    isApproximate: true
places:
  - id: st-nicholas-cathedral
    name: St Nicholas Cathedral
    nameKo: 성 니콜라 대성당
    kind: church
    lat: 46.80611
    lng: 7.16306
    visitMinutes: 45
    description: {en: "Art Nouveau glass and 365 tower steps", ko: "아르누보 색유리와 365계단"}
  - id: fribourg-funicular
    name: Fribourg Funicular
    nameKo: 프리부르 푸니쿨라
    kind: ride
    lat: 46.80359
    lng: 7.15813
    visitMinutes: 15
    description: {en: "It has run on waste water since 1899", ko: "하수의 무게로 움직이는 열차"}
  - id: museum-of-art-and-history
    name: Museum of Art and History
    nameKo: 미술 역사 박물관
    localName: Musée d'art et d'histoire
    kind: museum
    lat: 46.80777
    lng: 7.15956
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Gothic sculpture and Tinguely", ko: "고딕 조각과 팅겔리의 작품"}
  - id: hauterive-abbey
    name: Hauterive Abbey
    nameKo: 오트리브 수도원
    kind: church
    lat: 46.76399
    lng: 7.11775
    visitMinutes: 90
    description: {en: "Cistercians in a bend of the river", ko: "강굽이에 숨은 시토회 수도원"}
  - id: cafe-du-midi
    name: Café du Midi
    nameKo: 카페 뒤 미디
    kind: restaurant
    lat: 46.80464
    lng: 7.1546
    visitMinutes: 75
    description: {en: "The place for half-and-half fondue", ko: "반반 치즈 퐁뒤의 노포"}
  - id: villars-chocolate-shop
    name: Villars Chocolate Shop
    nameKo: 빌라르 초콜릿
    kind: store
    lat: 46.79437
    lng: 7.15478
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "The factory's own shop and café", ko: "초콜릿 공장의 직영 매장"}
