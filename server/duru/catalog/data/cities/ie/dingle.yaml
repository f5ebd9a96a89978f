id: dingle
name: Dingle
nameKo: 딩글
localName: Dingle
aliases: [An Daingean]
country: IE
area: western
lat: 52.1408
lng: -10.2689
timezone: Europe/Dublin
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages, food]
scene: cliffs
palette: spring
description:
  en: A fishing town where Irish is spoken and pubs sell hardware. The coast road west is all cliffs and islands.
  ko: 아일랜드어가 들리는 서쪽 끝 어촌이에요. 절벽과 섬을 끼고 달리는 해안 도로가 멋져요.
activities:
  - {en: Slea Head Drive, ko: 슬리 헤드 드라이브}
  - {en: Pub sessions, ko: 펍 라이브}
nearby:
  - {name: Dunquin, nameKo: 던퀸, lat: 52.134, lng: -10.454, travelMinutes: 25}
connections:
  - id: killarney-dingle-bus
    mode: bus
    operatorId: bus-eireann
    calls: {killarney: 0, dingle: 130}
    fareEur: 18
    changeAt: [Tralee]
    isApproximate: true
places:
  - id: slea-head
    name: Slea Head
    nameKo: 슬리 헤드
    kind: viewpoint
    lat: 52.10617
    lng: -10.46917
    visitMinutes: 180
    isExcursion: true
    description: {en: "The cliff road facing the Blasket Islands", ko: "섬을 마주 보는 해안 절벽 길"}
  - id: gallarus-oratory
    name: Gallarus Oratory
    nameKo: 갈라루스 예배당
    kind: ruins
    lat: 52.1725
    lng: -10.34944
    visitMinutes: 30
    description: {en: "A dry-stone chapel that still keeps out rain", ko: "돌만 쌓아 지은 작은 예배당"}
  - id: conor-pass
    name: Conor Pass
    nameKo: 코너 패스
    kind: viewpoint
    lat: 52.18193
    lng: -10.20731
    visitMinutes: 40
    description: {en: "A narrow pass with sea on both sides", ko: "양쪽으로 바다가 보이는 고개"}
  - id: great-blasket-island
    name: Great Blasket Island
    nameKo: 그레이트 블래스킷섬
    kind: nature
    lat: 52.0925
    lng: -10.5425
    visitMinutes: 300
    isExcursion: true
    description: {en: "An abandoned village and a beach of seals", ko: "물범이 모이는 무인도"}
  - id: solas
    name: Solas
    kind: restaurant
    lat: 52.13962
    lng: -10.27223
    visitMinutes: 75
    description: {en: "Tapas made with the local catch", ko: "현지 해산물로 만든 타파스"}
  - id: green-street
    name: Green Street
    nameKo: 그린 스트리트
    kind: shoppingStreet
    lat: 52.1408
    lng: -10.2712
    visitMinutes: 30
    description: {en: "Weavers, potters and jewellers", ko: "직물과 도자기, 장신구 공방"}
