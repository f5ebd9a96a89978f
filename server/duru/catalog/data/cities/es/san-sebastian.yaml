id: san-sebastian
name: San Sebastián
nameKo: 산세바스티안
localName: Donostia
aliases: [산 세바스찬, 산세바스찬]
country: ES
area: southern
lat: 43.3215
lng: -1.985
timezone: Europe/Madrid
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [food, beach, romance]
scene: beach
palette: dusk
description:
  en: A shell-shaped bay with some of Europe's best eating behind it. Order one pintxo per bar and move on.
  ko: 조개 모양 해변을 품은 미식 도시예요. 핀초 바를 돌고 원조 바스크 치즈케이크로 마무리해요.
activities:
  - {en: Pintxo crawl, ko: 핀초 투어}
  - {en: La Concha, ko: 라 콘차 해변}
  - {en: Monte Igueldo, ko: 이겔도 전망대}
nearby:
  - {name: Hondarribia, nameKo: 온다리비아, lat: 43.3686, lng: -1.7962, travelMinutes: 35}
  - {name: Getaria, nameKo: 게타리아, lat: 43.3033, lng: -2.2044, travelMinutes: 45}
passInfo:
  mainStation: San Sebastián-Donostia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alvia trains need a reservation. Euskotren's local lines do not accept passes.
    ko: 알비아는 예약이 필요해요. 에우스코트렌 노선은 패스로 탈 수 없어요.
connections:
  - id: barcelona-san-sebastian-train
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, zaragoza: 100, pamplona: 230, san-sebastian: 345}
    fareEur: 60
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: madrid-san-sebastian-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, valladolid: 68, burgos: 108, vitoria-gasteiz: 188, san-sebastian: 295}
    fareEur: 55
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: bilbao-san-sebastian-bus
    mode: bus
    operatorId: lurraldebus
    calls: {bilbao: 0, san-sebastian: 80}
    fareEur: 13
    isApproximate: true
  - id: san-sebastian-biarritz-bus
    mode: bus
    operatorId: alsa
    calls: {san-sebastian: 0, biarritz: 60}
    fareEur: 9
    isApproximate: true
  - id: san-sebastian-bordeaux-bus
    mode: bus
    operatorId: flixbus
    calls: {san-sebastian: 0, bordeaux: 215}
    fareEur: 20
    isApproximate: true
  - id: barcelona-san-sebastian-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, san-sebastian: 75}
    fareEur: 75
    isApproximate: true
places:
  - id: la-concha-beach
    name: La Concha Beach
    nameKo: 라 콘차 해변
    kind: beach
    lat: 43.3152
    lng: -1.9915
    visitMinutes: 120
    description: {en: "A white railing round a perfect curve", ko: "하얀 난간을 두른 조개 모양 해변"}
  - id: monte-igueldo
    name: Monte Igueldo
    nameKo: 이겔도산
    kind: viewpoint
    lat: 43.3207
    lng: -2.0093
    visitMinutes: 75
    description: {en: "A 1912 funicular to the bay view", ko: "옛 푸니쿨라로 오르는 만 전망"}
  - id: comb-of-the-wind
    name: Comb of the Wind
    nameKo: 바람의 빗
    kind: landmark
    lat: 43.32169
    lng: -2.00555
    visitMinutes: 30
    description: {en: "Chillida's iron claws in the waves", ko: "파도 속 칠리다의 철 조각"}
  - id: monte-urgull
    name: Monte Urgull
    nameKo: 우르구이산
    kind: viewpoint
    lat: 43.32472
    lng: -1.98889
    visitMinutes: 75
    description: {en: "Wooded paths above the old town", ko: "구시가 뒤 요새 언덕 산책"}
  - id: san-telmo-museum
    name: San Telmo Museum
    nameKo: 산 텔모 박물관
    kind: museum
    lat: 43.32477
    lng: -1.9853
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Basque society in an old convent", ko: "옛 수도원의 바스크 문화관"}
  - id: miramar-palace
    name: Miramar Palace
    nameKo: 미라마르 궁전
    kind: park
    lat: 43.31481
    lng: -1.99852
    visitMinutes: 30
    description: {en: "A royal lawn between two beaches", ko: "두 해변 사이 왕실 잔디 정원"}
  - id: plaza-de-la-constitucion
    name: Plaza de la Constitución
    nameKo: 헌법 광장
    kind: square
    lat: 43.32361
    lng: -1.98489
    visitMinutes: 20
    description: {en: "Numbered balconies from its bullring days", ko: "번호 붙은 발코니의 옛 투우 광장"}
  - id: aquarium
    name: Aquarium
    nameKo: 산세바스티안 수족관
    kind: amusement
    lat: 43.32288
    lng: -1.99206
    visitMinutes: 90
    description: {en: "A whale skeleton and a shark tunnel", ko: "고래 뼈와 상어 터널"}
  - id: ganbara
    name: Ganbara
    nameKo: 간바라
    kind: bar
    lat: 43.32343
    lng: -1.98547
    visitMinutes: 45
    description: {en: "Wild mushrooms with egg yolk", ko: "노른자를 얹은 버섯구이"}
  - id: borda-berri
    name: Borda Berri
    kind: bar
    lat: 43.32348
    lng: -1.98382
    visitMinutes: 45
    description: {en: "Braised veal cheek cooked to order", ko: "주문 즉시 내는 볼살 찜"}
  - id: arzak
    name: Arzak
    nameKo: 아르삭
    kind: restaurant
    lat: 43.3211
    lng: -1.94917
    visitMinutes: 180
    closedOn: [mon, sun]
    bookAhead: true
    description: {en: "The house that began new Basque cooking", ko: "새 바스크 요리의 본가"}
  - id: gandarias
    name: Gandarias
    nameKo: 간다리아스
    kind: bar
    lat: 43.32404
    lng: -1.98576
    visitMinutes: 45
    description: {en: "The sirloin pintxo with green pepper", ko: "고추를 얹은 안심 핀초"}
  - id: casa-urola
    name: Casa Urola
    nameKo: 카사 우롤라
    kind: bar
    lat: 43.32334
    lng: -1.98441
    visitMinutes: 45
    description: {en: "Scallop with almond cream at the bar", ko: "아몬드 크림을 곁들인 가리비"}
  - id: goiz-argi
    name: Goiz Argi
    nameKo: 고이스 아르기
    kind: bar
    lat: 43.32359
    lng: -1.98333
    visitMinutes: 25
    description: {en: "Grilled prawn skewers", ko: "새우 꼬치구이"}
  - id: lukas
    name: Lukas
    kind: store
    lat: 43.30973
    lng: -2.00848
    visitMinutes: 25
    description: {en: "Basque wines and preserves", ko: "바스크 와인과 저장 식품"}
