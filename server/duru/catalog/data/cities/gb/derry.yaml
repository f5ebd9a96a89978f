id: derry
name: Derry
nameKo: 데리
localName: Derry
aliases: [Londonderry, 런던데리]
country: GB
area: western
lat: 54.996
lng: -7.321
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, friends]
tastes: [history]
scene: river-city
palette: dusk
description:
  en: Unbroken walls look down on the Bogside murals. A curving Peace Bridge joins the two banks.
  ko: 온전한 성벽 아래로 분쟁의 역사를 담은 벽화가 보여요. 평화의 다리가 두 강변을 이어요.
activities:
  - {en: City walls, ko: 성벽 걷기}
  - {en: Bogside murals, ko: 보그사이드 벽화}
  - {en: Peace Bridge, ko: 평화의 다리}
nearby:
  - {name: Giant's Causeway, nameKo: 자이언츠 코즈웨이, lat: 55.2408, lng: -6.5117, travelMinutes: 65}
connections:
  - id: belfast-derry-train
    mode: train
    operatorId: translink
    calls: {belfast: 0, derry: 130}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
  - id: dublin-derry-bus
    mode: bus
    operatorId: translink
    calls: {dublin: 0, derry: 240}
    fareEur: 28
    isApproximate: true
  - id: derry-galway-bus
    mode: bus
    operatorId: bus-eireann
    calls: {derry: 0, galway: 330}
    fareEur: 32
    isApproximate: true
places:
  - id: city-walls
    name: City Walls
    nameKo: 데리 성벽
    kind: landmark
    lat: 54.99367
    lng: -7.32469
    visitMinutes: 60
    description: {en: "A mile of ramparts with their cannon", ko: "대포가 놓인 17세기 성벽"}
  - id: free-derry-corner
    name: Free Derry Corner
    nameKo: 프리 데리 코너
    kind: landmark
    lat: 54.99578
    lng: -7.32678
    visitMinutes: 45
    description: {en: "The gable at the heart of the murals", ko: "벽화 거리 한가운데의 벽"}
  - id: guildhall
    name: Guildhall
    nameKo: 길드홀
    kind: landmark
    lat: 54.9975
    lng: -7.31944
    visitMinutes: 30
    description: {en: "Stained glass in a red sandstone hall", ko: "스테인드글라스의 붉은 시청"}
  - id: peace-bridge
    name: Peace Bridge
    nameKo: 평화의 다리
    kind: landmark
    lat: 54.998
    lng: -7.3163
    visitMinutes: 20
    description: {en: "An S-shaped handshake across the Foyle", ko: "악수를 형상화한 S자 다리"}
  - id: browns-bonds-hill
    name: Browns Bonds Hill
    kind: restaurant
    lat: 54.99325
    lng: -7.31184
    visitMinutes: 75
    description: {en: "A former pub turned fine restaurant", ko: "펍을 고쳐 만든 고급 식당"}
  - id: craft-village
    name: Craft Village
    nameKo: 크래프트 빌리지
    kind: store
    lat: 54.9964
    lng: -7.3213
    visitMinutes: 30
    description: {en: "Makers' shops in a hidden courtyard", ko: "숨은 안뜰의 공방들"}
