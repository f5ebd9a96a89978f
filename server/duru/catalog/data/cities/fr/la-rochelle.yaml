id: la-rochelle
name: La Rochelle
nameKo: 라로셸
localName: La Rochelle
country: FR
area: western
lat: 46.159
lng: -1.152
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, food, history]
scene: harbour
palette: sunrise
description:
  en: Two medieval towers mark the mouth of a white stone port. Cycle over the bridge to the Île de Ré.
  ko: 중세 탑 두 개가 하얀 항구의 입구를 지켜요. 자전거로 다리를 건너면 레섬이에요.
activities:
  - {en: Old Port, ko: 구항구}
  - {en: Île de Ré, ko: 레섬}
  - {en: Aquarium, ko: 아쿠아리움}
nearby:
  - {name: Saint-Martin-de-Ré, nameKo: 생마르탱드레, lat: 46.2031, lng: -1.3675, travelMinutes: 50}
passInfo:
  mainStation: La Rochelle-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-la-rochelle-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, la-rochelle: 165}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: nantes-bordeaux-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {nantes: 0, la-rochelle: 108, bordeaux: 255}
    fareEur: 45
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: old-port
    name: Old Port
    nameKo: 라로셸 구항구
    kind: district
    lat: 46.15583
    lng: -1.15361
    visitMinutes: 60
    description: {en: "Quayside cafés between the towers", ko: "두 탑 사이의 부둣가 카페"}
  - id: saint-nicolas-tower
    name: Saint Nicolas Tower
    nameKo: 생니콜라 탑
    kind: castle
    lat: 46.1558
    lng: -1.15333
    visitMinutes: 45
    description: {en: "The leaning guard of the harbour mouth", ko: "항구 입구의 기울어진 탑"}
  - id: aquarium-la-rochelle
    name: Aquarium La Rochelle
    nameKo: 라로셸 아쿠아리움
    kind: museum
    lat: 46.15327
    lng: -1.15054
    visitMinutes: 120
    description: {en: "Sharks and a tunnel of jellyfish", ko: "상어와 해파리 터널"}
  - id: town-hall
    name: Town Hall
    nameKo: 라로셸 시청
    localName: Hôtel de Ville
    kind: landmark
    lat: 46.1596
    lng: -1.15125
    visitMinutes: 20
    description: {en: "A Renaissance court behind battlements", ko: "성벽 안의 르네상스 안뜰"}
  - id: ernest-le-glacier
    name: Ernest le Glacier
    nameKo: 에르네스트
    kind: dessert
    lat: 46.15844
    lng: -1.15193
    visitMinutes: 20
    description: {en: "The port's favourite ice cream", ko: "항구에서 인기 있는 아이스크림"}
  - id: central-market
    name: Central Market
    nameKo: 중앙 시장
    kind: market
    lat: 46.162
    lng: -1.1489
    visitMinutes: 45
    description: {en: "Oysters in a 19th-century hall each morning", ko: "아침마다 굴을 파는 옛 시장"}
