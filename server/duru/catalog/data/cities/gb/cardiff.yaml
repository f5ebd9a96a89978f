id: cardiff
name: Cardiff
nameKo: 카디프
localName: Cardiff
aliases: [Caerdydd, 웨일스]
country: GB
area: western
lat: 51.481
lng: -3.179
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [history, shopping, nightlife]
scene: castle
palette: spring
description:
  en: The Welsh capital keeps a castle and a stadium in its very centre. Glass-roofed arcades link the streets.
  ko: 도심 한복판에 성과 럭비 경기장이 있는 웨일스의 수도예요. 유리 지붕 아케이드도 걸어 보세요.
activities:
  - {en: Cardiff Castle, ko: 카디프성}
  - {en: Cardiff Bay, ko: 카디프 베이}
  - {en: Arcades, ko: 아케이드}
nearby:
  - {name: Caerphilly, nameKo: 케어필리, lat: 51.5745, lng: -3.218, travelMinutes: 20}
passInfo:
  mainStation: Cardiff Central
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-cardiff-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, cardiff: 110}
    fareEur: 65
    isPassCovered: true
    isApproximate: true
  - id: cardiff-manchester-transport-for-wales
    mode: train
    operatorId: national-rail
    service: Transport for Wales
    calls: {cardiff: 0, manchester: 205}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
places:
  - id: cardiff-castle
    name: Cardiff Castle
    nameKo: 카디프성
    kind: castle
    lat: 51.48231
    lng: -3.18111
    visitMinutes: 120
    description: {en: "A Norman keep and gilded fantasy rooms", ko: "노르만 성탑과 화려한 방"}
  - id: national-museum-cardiff
    name: National Museum Cardiff
    nameKo: 카디프 국립 박물관
    kind: museum
    lat: 51.48558
    lng: -3.17713
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Free Monets and a Van Gogh", ko: "무료로 보는 모네와 고흐"}
  - id: wales-millennium-centre
    name: Wales Millennium Centre
    nameKo: 웨일스 밀레니엄 센터
    kind: theatre
    lat: 51.46504
    lng: -3.16353
    visitMinutes: 45
    description: {en: "Poetry cut into a copper front on the bay", ko: "시구를 새긴 구릿빛 공연장"}
  - id: caerphilly-castle
    name: Caerphilly Castle
    nameKo: 케어필리성
    kind: castle
    lat: 51.57605
    lng: -3.22033
    visitMinutes: 180
    isExcursion: true
    description: {en: "Lakes and a leaning tower", ko: "호수와 기울어진 탑의 성"}
  - id: st-fagans
    name: St Fagans
    nameKo: 세인트 페이건스 민속촌
    kind: museum
    lat: 51.4869
    lng: -3.2725
    visitMinutes: 210
    description: {en: "Welsh buildings moved stone by stone; free", ko: "웨일스 옛집을 옮긴 무료 민속촌"}
  - id: castell-coch
    name: Castell Coch
    nameKo: 카스텔 코흐
    kind: castle
    lat: 51.53583
    lng: -3.25472
    visitMinutes: 75
    description: {en: "A Victorian fairy tale in the beech woods", ko: "너도밤나무 숲의 동화 같은 성"}
  - id: purple-poppadom
    name: Purple Poppadom
    kind: restaurant
    lat: 51.48145
    lng: -3.19767
    visitMinutes: 75
    description: {en: "Polished Indian cooking, one floor up", ko: "2층에 숨은 깔끔한 인도 식당"}
  - id: cardiff-market
    name: Cardiff Market
    nameKo: 카디프 시장
    kind: market
    lat: 51.4801
    lng: -3.1787
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Welsh cakes hot from the griddle", ko: "갓 구운 웰시 케이크"}
