id: cork
name: Cork
nameKo: 코크
localName: Cork
aliases: [Corcaigh]
country: IE
area: western
lat: 51.8985
lng: -8.474
timezone: Europe/Dublin
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [food, nightlife, history]
scene: river-city
palette: spring
description:
  en: Ireland's food city sits on an island in the Lee. Graze the covered market, then kiss the Blarney Stone.
  ko: 오래된 실내 시장이 자랑인 아일랜드의 미식 도시예요. 블라니성의 돌에 입 맞추러 가 보세요.
activities:
  - {en: English Market, ko: 잉글리시 마켓}
  - {en: Blarney Castle, ko: 블라니성}
  - {en: Shandon bells, ko: 샨던 종탑}
nearby:
  - {name: Cobh, nameKo: 코브, lat: 51.8505, lng: -8.2945, travelMinutes: 25}
  - {name: Kinsale, nameKo: 킨세일, lat: 51.706, lng: -8.5225, travelMinutes: 50}
passInfo:
  mainStation: Cork Kent
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-cork-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, cork: 157}
    fareEur: 30
    isPassCovered: true
  - id: london-cork-flight
    mode: flight
    operatorId: aer-lingus
    calls: {london: 0, cork: 85}
    fareEur: 70
    isApproximate: true
places:
  - id: blarney-castle
    name: Blarney Castle
    nameKo: 블라니성
    kind: castle
    lat: 51.92889
    lng: -8.57083
    visitMinutes: 180
    isExcursion: true
    description: {en: "Lean backwards to kiss the stone", ko: "누워서 입 맞추는 달변의 돌"}
  - id: shandon-bells
    name: Shandon Bells
    nameKo: 샨던 종탑
    kind: church
    lat: 51.90333
    lng: -8.47611
    visitMinutes: 40
    description: {en: "Ring the bells yourself on the way up", ko: "직접 종을 쳐 보는 탑"}
  - id: saint-fin-barres-cathedral
    name: Saint Fin Barre's Cathedral
    nameKo: 세인트 핀바 대성당
    kind: church
    lat: 51.8944
    lng: -8.48064
    visitMinutes: 40
    description: {en: "Three spires and a golden angel", ko: "첨탑 셋과 황금 천사"}
  - id: butter-museum
    name: Butter Museum
    nameKo: 버터 박물관
    kind: museum
    lat: 51.90269
    lng: -8.4767
    visitMinutes: 40
    description: {en: "How butter made the city rich", ko: "도시를 키운 버터 무역 이야기"}
  - id: cork-city-gaol
    name: Cork City Gaol
    nameKo: 코크 시립 감옥
    kind: museum
    lat: 51.89955
    lng: -8.49861
    visitMinutes: 75
    description: {en: "A castle-like prison with its inmates' stories", ko: "성처럼 생긴 옛 감옥"}
  - id: market-lane
    name: Market Lane
    kind: restaurant
    lat: 51.8984
    lng: -8.4681
    visitMinutes: 75
    description: {en: "Cooks with what the English Market sells", ko: "시장 재료로 만드는 아일랜드 요리"}
  - id: english-market
    name: English Market
    nameKo: 잉글리시 마켓
    kind: market
    lat: 51.898
    lng: -8.474
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Fish, cheese and spiced beef since 1788", ko: "1788년부터 이어온 식료품 시장"}
