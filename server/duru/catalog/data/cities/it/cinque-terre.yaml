id: cinque-terre
name: Cinque Terre
nameKo: 친퀘테레
localName: Cinque Terre
aliases: [친퀘 테레, Manarola, Vernazza, 마나롤라]
country: IT
area: southern
lat: 44.135
lng: 9.684
timezone: Europe/Rome
rank: 36
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, nature, beach, romance]
scene: cliffs
palette: sunset
description:
  en: Five fishing villages wedged between vineyards and the sea. Hop between them by train, boat or trail.
  ko: 바닷가 절벽에 알록달록한 다섯 마을이 숨어 있어요. 기차와 해안 산책로로 하나씩 들러요.
activities:
  - {en: Manarola sunset, ko: 마나롤라 노을}
  - {en: Coastal trail, ko: 해안 트레킹}
  - {en: Monterosso beach, ko: 몬테로소 해변}
nearby:
  - {name: Porto Venere, nameKo: 포르토베네레, lat: 44.0508, lng: 9.8346, travelMinutes: 70}
  - {name: La Spezia, nameKo: 라스페치아, lat: 44.1045, lng: 9.824, travelMinutes: 20}
passInfo:
  mainStation: Monterosso
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains between the villages need no reservation; Intercity trains do. Trail fees are separate.
    ko: 마을 사이 지역 열차는 예약 없이 타고 인터시티는 예약해요. 산책로 입장료는 따로 내요.
places:
  - id: manarola
    name: Manarola
    nameKo: 마나롤라
    kind: district
    lat: 44.107
    lng: 9.728
    visitMinutes: 90
    description: {en: "Walk to the headland for the sunset view", ko: "노을 질 때 가장 예쁜 절벽 마을"}
  - id: vernazza
    name: Vernazza
    nameKo: 베르나차
    kind: district
    lat: 44.1351
    lng: 9.6838
    visitMinutes: 90
    description: {en: "The one with a true harbour square", ko: "항구 광장이 아늑한 마을"}
  - id: riomaggiore
    name: Riomaggiore
    nameKo: 리오마조레
    kind: district
    lat: 44.099
    lng: 9.7378
    visitMinutes: 75
    description: {en: "Red houses stacked over a boat ramp", ko: "붉은 집이 겹겹이 쌓인 포구"}
  - id: monterosso
    name: Monterosso
    nameKo: 몬테로소
    kind: beach
    lat: 44.14665
    lng: 9.65483
    visitMinutes: 150
    description: {en: "The largest village, with sandy beaches", ko: "모래 해변이 있는 가장 큰 마을"}
  - id: corniglia
    name: Corniglia
    nameKo: 코르닐리아
    kind: district
    lat: 44.1198
    lng: 9.7088
    visitMinutes: 60
    description: {en: "The quiet one, up a long brick stair", ko: "긴 계단 위의 조용한 마을"}
  - id: via-dell-amore
    name: Via dell'Amore
    nameKo: 사랑의 길
    kind: nature
    lat: 44.102
    lng: 9.7335
    visitMinutes: 40
    bookAhead: true
    description: {en: "Level cliff path with timed entry", ko: "예약하고 걷는 평탄한 해안 길"}
  - id: doria-castle
    name: Doria Castle
    nameKo: 도리아 성
    kind: castle
    lat: 44.1345
    lng: 9.68195
    visitMinutes: 30
    description: {en: "A round tower above Vernazza's roofs", ko: "베르나차를 내려다보는 탑"}
  - id: punta-mesco
    name: Punta Mesco
    nameKo: 푼타 메스코
    kind: nature
    lat: 44.13813
    lng: 9.63514
    visitMinutes: 150
    description: {en: "Hike to see all five villages at once", ko: "다섯 마을이 한눈에 보이는 곶"}
  - id: trattoria-dal-billy
    name: Trattoria dal Billy
    nameKo: 트라토리아 달 빌리
    kind: restaurant
    lat: 44.1068
    lng: 9.7303
    visitMinutes: 90
    description: {en: "Seafood on terraces high above Manarola", ko: "마나롤라 언덕 테라스의 해산물 요리"}
