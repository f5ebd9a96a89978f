id: leeds
name: Leeds
nameKo: 리즈
localName: Leeds
country: GB
area: western
lat: 53.7985
lng: -1.544
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [shopping, nightlife]
scene: metropolis
palette: golden
description:
  en: Victorian arcades glitter with tile and glass. Brontë country and the Dales lie just up the line.
  ko: 빅토리아 시대 아케이드에서 쇼핑하는 도시예요. 폭풍의 언덕의 무대 하워스가 가까워요.
activities:
  - {en: Arcades, ko: 아케이드}
  - {en: Royal Armouries, ko: 왕립 무기 박물관}
  - {en: Haworth, ko: 하워스}
nearby:
  - {name: Haworth, nameKo: 하워스, lat: 53.831, lng: -1.955, travelMinutes: 55}
  - {name: Saltaire, nameKo: 솔테어, lat: 53.838, lng: -1.79, travelMinutes: 17}
passInfo:
  mainStation: Leeds
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: plymouth-edinburgh-crosscountry
    mode: train
    operatorId: national-rail
    service: CrossCountry
    calls: {plymouth: 0, bristol: 120, birmingham: 205, leeds: 325, york: 350, durham: 398, newcastle: 412, edinburgh: 505}
    fareEur: 170
    isPassCovered: true
    isApproximate: true
  - id: london-leeds-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {london: 0, leeds: 133}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
  - id: liverpool-newcastle-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {liverpool: 0, manchester: 37, leeds: 90, york: 116, durham: 168, newcastle: 183}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
places:
  - id: royal-armouries-museum
    name: Royal Armouries Museum
    nameKo: 왕립 무기 박물관
    kind: museum
    lat: 53.7919
    lng: -1.53226
    visitMinutes: 120
    description: {en: "Henry VIII's armour, and an elephant's", ko: "헨리 8세와 코끼리의 갑옷"}
  - id: kirkstall-abbey
    name: Kirkstall Abbey
    nameKo: 커크스톨 수도원
    kind: ruins
    lat: 53.82054
    lng: -1.60806
    visitMinutes: 60
    description: {en: "Cistercian ruins by the Aire", ko: "강변에 남은 수도원 유적"}
  - id: leeds-art-gallery
    name: Leeds Art Gallery
    nameKo: 리즈 미술관
    kind: gallery
    lat: 53.8001
    lng: -1.5481
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Henry Moore in his student city", ko: "헨리 무어의 조각"}
  - id: corn-exchange
    name: Corn Exchange
    nameKo: 콘 익스체인지
    kind: landmark
    lat: 53.7959
    lng: -1.5402
    visitMinutes: 30
    description: {en: "Small shops under an oval dome", ko: "타원형 돔 아래의 작은 가게들"}
  - id: tiled-hall-cafe
    name: Tiled Hall Café
    kind: cafe
    lat: 53.7999
    lng: -1.54855
    visitMinutes: 45
    description: {en: "Tea in a Victorian reading room", ko: "타일로 덮인 옛 열람실 카페"}
  - id: kirkgate-market
    name: Kirkgate Market
    nameKo: 커크게이트 시장
    kind: market
    lat: 53.7972
    lng: -1.5397
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Where Marks & Spencer began as a stall", ko: "막스 앤 스펜서가 시작된 시장"}
