id: brighton
name: Brighton
nameKo: 브라이턴
localName: Brighton
aliases: [브라이튼]
country: GB
area: western
lat: 50.822
lng: -0.139
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [beach, nightlife, shopping]
scene: beach
palette: sunset
description:
  en: A funfair pier, an onion-domed palace and lanes of vintage shops. Buses run east to the white cliffs.
  ko: 놀이공원이 있는 부두와 빈티지 골목의 해변 도시예요. 세븐 시스터즈로 가는 길목이에요.
activities:
  - {en: Seven Sisters, ko: 세븐 시스터즈}
  - {en: Palace Pier, ko: 팰리스 피어}
  - {en: Royal Pavilion, ko: 로열 파빌리온}
nearby:
  - {name: Seven Sisters, nameKo: 세븐 시스터즈, lat: 50.756, lng: 0.16, travelMinutes: 65}
  - {name: Lewes, nameKo: 루이스, lat: 50.874, lng: 0.0088, travelMinutes: 16}
passInfo:
  mainStation: Brighton
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-brighton-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {london: 0, brighton: 60}
    fareEur: 26
    isPassCovered: true
    isApproximate: true
places:
  - id: seven-sisters
    name: Seven Sisters
    nameKo: 세븐 시스터즈
    kind: nature
    lat: 50.756
    lng: 0.16
    visitMinutes: 270
    isExcursion: true
    description: {en: "White cliffs by bus; keep back from the edge", ko: "버스로 가는 하얀 절벽"}
  - id: brighton-palace-pier
    name: Brighton Palace Pier
    nameKo: 팰리스 피어
    kind: amusement
    lat: 50.8164
    lng: -0.13722
    visitMinutes: 60
    description: {en: "Rides and doughnuts over the sea", ko: "바다 위의 놀이공원"}
  - id: royal-pavilion
    name: Royal Pavilion
    nameKo: 로열 파빌리온
    kind: palace
    lat: 50.82236
    lng: -0.13772
    visitMinutes: 90
    description: {en: "Indian domes outside, dragons inside", ko: "인도풍 돔의 해변 별궁"}
  - id: brighton-museum
    name: Brighton Museum
    nameKo: 브라이턴 박물관
    kind: museum
    lat: 50.8237
    lng: -0.13804
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Design, fashion and Dalí's lips sofa", ko: "디자인과 패션 컬렉션"}
  - id: volks-electric-railway
    name: Volk's Electric Railway
    nameKo: 볼크스 전기 철도
    kind: ride
    lat: 50.8182
    lng: -0.1291
    visitMinutes: 30
    description: {en: "Has trundled along the beach since 1883", ko: "1883년부터 달리는 해변 열차"}
  - id: terre-a-terre
    name: Terre à Terre
    kind: restaurant
    lat: 50.82021
    lng: -0.13917
    visitMinutes: 75
    description: {en: "Playful vegetarian cooking since 1993", ko: "1993년부터 이어온 채식 식당"}
  - id: the-lanes
    name: The Lanes
    nameKo: 더 레인스
    kind: shoppingStreet
    lat: 50.8219
    lng: -0.1408
    visitMinutes: 60
    description: {en: "Jewellers in a tangle of alleys", ko: "보석 가게가 모인 좁은 골목"}
