id: conwy
name: Conwy
nameKo: 콘위
localName: Conwy
aliases: [스노도니아, Snowdonia]
country: GB
area: western
lat: 53.281
lng: -3.829
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, villages, nature]
scene: castle
palette: sunrise
description:
  en: Eight dark towers guard a walled town on the estuary. The mountains of Eryri rise behind.
  ko: 여덟 개의 탑이 강어귀의 성벽 마을을 지켜요. 뒤로는 스노도니아의 산이 펼쳐져요.
activities:
  - {en: Conwy Castle, ko: 콘위성}
  - {en: Town walls, ko: 성벽 걷기}
  - {en: Smallest House, ko: 가장 작은 집}
nearby:
  - {name: Llandudno, nameKo: 랜디드노, lat: 53.325, lng: -3.8315, travelMinutes: 20}
  - {name: Betws-y-Coed, nameKo: 베투서코이드, lat: 53.093, lng: -3.801, travelMinutes: 35}
connections:
  - id: manchester-conwy-transport-for-wales
    mode: train
    operatorId: national-rail
    service: Transport for Wales
    calls: {manchester: 0, chester: 62, conwy: 122}
    fareEur: 38
    isPassCovered: true
    isApproximate: true
places:
  - id: conwy-castle
    name: Conwy Castle
    nameKo: 콘위성
    kind: castle
    lat: 53.28015
    lng: -3.82563
    visitMinutes: 90
    description: {en: "Climb the towers of Edward I's fortress", ko: "에드워드 1세가 지은 요새"}
  - id: smallest-house
    name: Smallest House
    nameKo: 영국에서 가장 작은 집
    kind: landmark
    lat: 53.28234
    lng: -3.82858
    visitMinutes: 15
    description: {en: "A red cottage 1.8 m wide", ko: "폭 1.8m의 빨간 집"}
  - id: conwy-suspension-bridge
    name: Conwy Suspension Bridge
    nameKo: 콘위 현수교
    kind: landmark
    lat: 53.2805
    lng: -3.82382
    visitMinutes: 20
    description: {en: "Telford matched it to the castle", ko: "성과 어울리게 지은 현수교"}
  - id: snowdon
    name: Snowdon
    nameKo: 스노든산
    kind: ride
    lat: 53.06886
    lng: -4.07559
    visitMinutes: 300
    bookAhead: true
    isExcursion: true
    description: {en: "Wales's summit, on foot or by rack railway", ko: "산악열차로도 오르는 웨일스 최고봉"}
  - id: the-jackdaw
    name: The Jackdaw
    kind: restaurant
    lat: 53.28145
    lng: -3.82911
    visitMinutes: 120
    bookAhead: true
    description: {en: "A small Welsh tasting-menu restaurant", ko: "작은 웨일스 코스 요리점"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 53.2811
    lng: -3.829
    visitMinutes: 20
    description: {en: "Small shops inside the town walls", ko: "성벽 안의 작은 상점들"}
