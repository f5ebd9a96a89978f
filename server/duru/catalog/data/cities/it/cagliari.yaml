id: cagliari
name: Cagliari
nameKo: 칼리아리
localName: Cagliari
aliases: [Sardinia, 사르데냐]
country: IT
area: southern
lat: 39.217
lng: 9.115
timezone: Europe/Rome
rank: 350
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, history, food]
scene: hill-town
palette: noon
description:
  en: Sardinia's capital climbs to a walled quarter of pale stone. Flamingos wade behind its long city beach.
  ko: 사르데냐섬의 중심 도시예요. 긴 백사장 뒤 석호에는 홍학이 살아요.
activities:
  - {en: Castello quarter, ko: 카스텔로 지구}
  - {en: Poetto beach, ko: 포에토 해변}
  - {en: Flamingo park, ko: 홍학 공원}
nearby:
  - {name: Nora, nameKo: 노라 유적, lat: 38.9857, lng: 9.016, travelMinutes: 60}
connections:
  - id: rome-cagliari-flight
    mode: flight
    operatorId: aeroitalia
    calls: {rome: 0, cagliari: 65}
    fareEur: 80
    isApproximate: true
  - id: milan-cagliari-flight
    mode: flight
    operatorId: easyjet
    calls: {milan: 0, cagliari: 90}
    fareEur: 65
    isApproximate: true
places:
  - id: cagliari-cathedral
    name: Cagliari Cathedral
    nameKo: 칼리아리 대성당
    kind: church
    lat: 39.21875
    lng: 9.11697
    visitMinutes: 40
    description: {en: "A carved crypt in the Castello quarter", ko: "카스텔로 지구의 대리석 성당"}
  - id: elephant-tower
    name: Elephant Tower
    nameKo: 코끼리 탑
    localName: Torre dell'Elefante
    kind: landmark
    lat: 39.21796
    lng: 9.11494
    visitMinutes: 25
    description: {en: "Pisan gate tower with its portcullis", ko: "쇠창살 문이 남은 중세 탑"}
  - id: poetto-beach
    name: Poetto Beach
    nameKo: 포에토 해변
    kind: beach
    lat: 39.203
    lng: 9.165
    visitMinutes: 180
    description: {en: "Miles of sand a bus ride from the centre", ko: "버스로 가는 긴 도심 해변"}
  - id: bonaria-sanctuary
    name: Bonaria Sanctuary
    nameKo: 보나리아 성지
    kind: church
    lat: 39.20848
    lng: 9.12522
    visitMinutes: 30
    description: {en: "The shrine that named Buenos Aires", ko: "부에노스아이레스 이름의 유래"}
  - id: roman-amphitheatre
    name: Roman Amphitheatre
    nameKo: 로마 원형 경기장
    kind: ruins
    lat: 39.224
    lng: 9.11322
    visitMinutes: 25
    description: {en: "Cut straight into the hillside", ko: "언덕 바위를 깎아 만든 경기장"}
  - id: via-manno
    name: Via Manno
    nameKo: 만노 거리
    kind: shoppingStreet
    lat: 39.2162
    lng: 9.1148
    visitMinutes: 45
    description: {en: "Shops on the slope below the bastion", ko: "요새 아래 비탈길의 상점가"}
