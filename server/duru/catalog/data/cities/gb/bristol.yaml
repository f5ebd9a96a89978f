id: bristol
name: Bristol
nameKo: 브리스틀
localName: Bristol
aliases: [브리스톨]
country: GB
area: western
lat: 51.453
lng: -2.597
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, nightlife, history]
scene: harbour
palette: spring
description:
  en: Banksy's home town paints its walls and its terraces. Brunel's bridge leaps the gorge above the docks.
  ko: 뱅크시의 고향답게 거리마다 그라피티가 가득해요. 협곡 위로는 현수교가 걸려 있어요.
activities:
  - {en: Suspension bridge, ko: 클리프턴 현수교}
  - {en: Banksy walk, ko: 뱅크시 찾기}
  - {en: Harbourside, ko: 하버사이드}
nearby:
  - {name: Bath, nameKo: 바스, lat: 51.3813, lng: -2.359, travelMinutes: 15}
  - {name: Wells, nameKo: 웰스, lat: 51.2079, lng: -2.649, travelMinutes: 60}
passInfo:
  mainStation: Bristol Temple Meads
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-bristol-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, bath: 79, bristol: 93}
    fareEur: 65
    isPassCovered: true
places:
  - id: clifton-suspension-bridge
    name: Clifton Suspension Bridge
    nameKo: 클리프턴 현수교
    kind: landmark
    lat: 51.455
    lng: -2.62776
    visitMinutes: 60
    description: {en: "Free to walk, 75 m above the Avon", ko: "협곡 위 75m를 걷는 다리"}
  - id: ss-great-britain
    name: SS Great Britain
    nameKo: SS 그레이트 브리튼
    kind: museum
    lat: 51.4492
    lng: -2.6084
    visitMinutes: 120
    description: {en: "Brunel's iron liner on a sea of glass", ko: "유리 바다에 뜬 철제 여객선"}
  - id: bristol-cathedral
    name: Bristol Cathedral
    nameKo: 브리스틀 대성당
    kind: church
    lat: 51.45167
    lng: -2.60056
    visitMinutes: 30
    description: {en: "A rare hall church on College Green", ko: "잔디 광장의 고딕 성당"}
  - id: bristol-museum
    name: Bristol Museum
    nameKo: 브리스틀 박물관
    kind: museum
    lat: 51.4561
    lng: -2.6053
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Banksy's paint-pot angel greets you", ko: "뱅크시의 천사상이 맞아 줘요"}
  - id: cabot-tower
    name: Cabot Tower
    nameKo: 캐벗 타워
    kind: viewpoint
    lat: 51.454
    lng: -2.6068
    visitMinutes: 30
    description: {en: "A free climb on Brandon Hill", ko: "무료로 오르는 언덕 위 탑"}
  - id: st-mary-redcliffe
    name: St Mary Redcliffe
    nameKo: 세인트 메리 레드클리프
    kind: church
    lat: 51.4482
    lng: -2.5899
    visitMinutes: 30
    description: {en: "A parish church as grand as a cathedral", ko: "대성당처럼 웅장한 교회"}
  - id: riverstation
    name: Riverstation
    kind: restaurant
    lat: 51.4491
    lng: -2.59348
    visitMinutes: 75
    description: {en: "A harbourside terrace in an old police post", ko: "옛 수상 경찰서의 테라스 식당"}
  - id: st-nicholas-market
    name: St Nicholas Market
    nameKo: 세인트 니컬러스 마켓
    kind: market
    lat: 51.45404
    lng: -2.59308
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Records, crafts and lunch stalls", ko: "음반과 공예품, 점심 노점"}
