id: lincoln
name: Lincoln
nameKo: 링컨
localName: Lincoln
country: GB
area: western
lat: 53.233
lng: -0.5385
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: sunset
description:
  en: Steep Hill lives up to its name. At the top, a vast cathedral faces a castle with a Magna Carta.
  ko: 가파른 골목을 오르면 거대한 대성당이 나타나요. 맞은편 성에는 대헌장 원본이 있어요.
activities:
  - {en: Cathedral, ko: 링컨 대성당}
  - {en: Steep Hill, ko: 스티프 힐}
  - {en: Castle walls, ko: 성벽 걷기}
nearby:
  - {name: Newark-on-Trent, nameKo: 뉴어크, lat: 53.076, lng: -0.809, travelMinutes: 25}
connections:
  - id: london-lincoln-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {london: 0, lincoln: 118}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: lincoln-york-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {lincoln: 0, york: 95}
    fareEur: 35
    isPassCovered: true
    changeAt: [Doncaster]
    isApproximate: true
places:
  - id: lincoln-cathedral
    name: Lincoln Cathedral
    nameKo: 링컨 대성당
    kind: church
    lat: 53.23444
    lng: -0.53611
    visitMinutes: 75
    description: {en: "Find the stone imp in the Angel Choir", ko: "작은 악마 조각을 찾아보세요"}
  - id: lincoln-castle
    name: Lincoln Castle
    nameKo: 링컨성
    kind: castle
    lat: 53.2349
    lng: -0.5409
    visitMinutes: 120
    description: {en: "A wall walk, a prison and Magna Carta", ko: "성벽 길과 옛 감옥, 대헌장"}
  - id: newport-arch
    name: Newport Arch
    nameKo: 뉴포트 아치
    kind: ruins
    lat: 53.23721
    lng: -0.53819
    visitMinutes: 10
    description: {en: "A Roman gate that cars still drive through", ko: "지금도 차가 지나는 로마 성문"}
  - id: high-bridge
    name: High Bridge
    nameKo: 하이 브리지
    kind: landmark
    lat: 53.2285
    lng: -0.54068
    visitMinutes: 15
    description: {en: "A timbered house stands on its arch", ko: "목조 가옥을 얹은 중세 다리"}
  - id: the-old-bakery
    name: The Old Bakery
    kind: restaurant
    lat: 53.23703
    lng: -0.54351
    visitMinutes: 75
  - id: steep-hill
    name: Steep Hill
    nameKo: 스티프 힐
    kind: shoppingStreet
    lat: 53.23268
    lng: -0.53844
    visitMinutes: 40
    description: {en: "Books, tea and sweets on the way up", ko: "헌책방과 찻집이 있는 비탈길"}
