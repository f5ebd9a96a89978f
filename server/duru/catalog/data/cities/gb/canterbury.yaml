id: canterbury
name: Canterbury
nameKo: 캔터베리
localName: Canterbury
country: GB
area: western
lat: 51.2795
lng: 1.08
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Pilgrims have walked to this cathedral since Becket's murder. Rowing boats slip behind the old houses.
  ko: 영국 성공회의 중심인 대성당이 있는 순례 도시예요. 작은 배로 옛집 사이 물길을 지나요.
activities:
  - {en: Cathedral, ko: 캔터베리 대성당}
  - {en: River tour, ko: 강 보트 투어}
  - {en: Westgate Gardens, ko: 웨스트게이트 정원}
nearby:
  - {name: Whitstable, nameKo: 위트스터블, lat: 51.361, lng: 1.026, travelMinutes: 30}
  - {name: Dover, nameKo: 도버, lat: 51.127, lng: 1.313, travelMinutes: 25}
passInfo:
  mainStation: Canterbury West
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-canterbury-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {london: 0, canterbury: 55}
    fareEur: 42
    isPassCovered: true
    isApproximate: true
places:
  - id: canterbury-cathedral
    name: Canterbury Cathedral
    nameKo: 캔터베리 대성당
    kind: church
    lat: 51.27981
    lng: 1.083
    visitMinutes: 90
    description: {en: "A candle marks where Becket's shrine stood", ko: "토머스 베켓이 순교한 성당"}
  - id: st-augustines-abbey
    name: St Augustine's Abbey
    nameKo: 성 아우구스티누스 수도원
    kind: ruins
    lat: 51.27813
    lng: 1.08821
    visitMinutes: 45
    description: {en: "Ruins of the mission of 597", ko: "597년 선교가 시작된 수도원 터"}
  - id: westgate
    name: Westgate
    nameKo: 웨스트게이트
    kind: landmark
    lat: 51.2814
    lng: 1.07583
    visitMinutes: 40
    description: {en: "A medieval gate beside riverside gardens", ko: "강변 정원 옆의 중세 성문"}
  - id: st-martins-church
    name: St Martin's Church
    nameKo: 세인트 마틴 교회
    kind: church
    lat: 51.27804
    lng: 1.09371
    visitMinutes: 20
    description: {en: "England's oldest working parish church", ko: "잉글랜드에서 가장 오래된 교회"}
  - id: roman-museum
    name: Roman Museum
    nameKo: 로마 박물관
    kind: museum
    lat: 51.2789
    lng: 1.08139
    visitMinutes: 45
    description: {en: "A mosaic floor uncovered by wartime bombs", ko: "폭격으로 드러난 로마 모자이크"}
  - id: the-goods-shed
    name: The Goods Shed
    nameKo: 굿즈 셰드
    kind: foodMarket
    lat: 51.2844
    lng: 1.0764
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A farmers' market and kitchen by the station", ko: "역 옆의 농산물 시장과 식당"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 51.2795
    lng: 1.0798
    visitMinutes: 30
    description: {en: "Shops and timbered fronts up to Westgate", ko: "웨스트게이트로 이어지는 옛 상점가"}
