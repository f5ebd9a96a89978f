id: leiden
name: Leiden
nameKo: 레이던
localName: Leiden
aliases: [라이덴, 레이든]
country: NL
area: western
lat: 52.159
lng: 4.492
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: canal
palette: autumn
description:
  en: Rembrandt's birthplace is a university town with poems on its walls. Dutch tulips first grew in its garden.
  ko: 렘브란트가 태어난 대학 도시예요. 건물 벽의 시를 읽으며 운하를 따라 걸어요.
activities:
  - {en: Botanical garden, ko: 식물원}
  - {en: Canal walk, ko: 운하 산책}
  - {en: Naturalis, ko: 자연사 박물관}
nearby:
  - {name: Lisse, nameKo: 리세, lat: 52.26, lng: 4.557, travelMinutes: 30}
  - {name: The Hague, nameKo: 헤이그, lat: 52.079, lng: 4.312, travelMinutes: 12}
passInfo:
  mainStation: Leiden Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: amsterdam-rotterdam-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, leiden: 35, the-hague: 50, delft: 60, rotterdam: 74}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: amsterdam-the-hague-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, haarlem: 16, leiden: 38, the-hague: 51}
    fareEur: 15
    isPassCovered: true
    isApproximate: true
  - id: leiden-utrecht-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {leiden: 0, utrecht: 42}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
  - id: leiden-lisse-bus
    mode: bus
    operatorId: qbuzz
    calls: {leiden: 0, lisse: 35}
    fareEur: 5
    isApproximate: true
places:
  - id: hortus-botanicus
    name: Hortus Botanicus
    nameKo: 레이던 식물원
    kind: park
    lat: 52.1571
    lng: 4.48461
    visitMinutes: 75
    description: {en: "Where the first Dutch tulips flowered", ko: "네덜란드 첫 튤립이 핀 정원"}
  - id: naturalis
    name: Naturalis
    nameKo: 나투랄리스
    kind: museum
    lat: 52.16472
    lng: 4.47333
    visitMinutes: 150
    bookAhead: true
    description: {en: "Meet Trix the T. rex", ko: "티라노사우루스 트릭스"}
  - id: burcht
    name: Burcht
    nameKo: 뷔르흐트 요새
    kind: viewpoint
    lat: 52.15897
    lng: 4.4924
    visitMinutes: 20
    description: {en: "A free ring wall above the rooftops", ko: "지붕이 내려다보이는 원형 요새"}
  - id: national-museum-of-antiquities
    name: National Museum of Antiquities
    nameKo: 국립 고대 박물관
    kind: museum
    lat: 52.15833
    lng: 4.48583
    visitMinutes: 90
    description: {en: "An Egyptian temple stands in the lobby", ko: "로비에 선 이집트 신전"}
  - id: cafe-visscher
    name: Café Visscher
    kind: restaurant
    lat: 52.16446
    lng: 4.48433
    visitMinutes: 75
    description: {en: "An all-day French brasserie", ko: "하루 종일 여는 프랑스식 브라스리"}
  - id: nieuwe-rijn-market
    name: Nieuwe Rijn Market
    nameKo: 니우어 레인 시장
    kind: market
    lat: 52.1582
    lng: 4.492
    visitMinutes: 45
    description: {en: "Canalside stalls on Wednesday and Saturday", ko: "수요일과 토요일의 운하 시장"}
