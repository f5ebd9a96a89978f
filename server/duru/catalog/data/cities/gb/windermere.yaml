id: windermere
name: Windermere
nameKo: 윈더미어
localName: Windermere
aliases: [호수 지방, Lake District, 레이크 디스트릭트]
country: GB
area: western
lat: 54.372
lng: -2.913
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [nature, villages, romance]
scene: alpine-lake
palette: autumn
description:
  en: Steamers cross England's largest lake between green fells. Peter Rabbit was born on the far shore.
  ko: 초록 언덕 사이 잉글랜드 최대의 호수를 유람선으로 건너요. 피터 래빗의 고향이에요.
activities:
  - {en: Lake cruise, ko: 호수 유람선}
  - {en: Hill Top, ko: 힐 톱}
  - {en: Orrest Head, ko: 오레스트 헤드}
nearby:
  - {name: Grasmere, nameKo: 그래스미어, lat: 54.4494, lng: -3.0212, travelMinutes: 30}
  - {name: Ambleside, nameKo: 앰블사이드, lat: 54.432, lng: -2.962, travelMinutes: 15}
passInfo:
  mainStation: Windermere
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-windermere-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, windermere: 195}
    fareEur: 80
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
  - id: manchester-windermere-northern
    mode: train
    operatorId: national-rail
    service: Northern
    calls: {manchester: 0, windermere: 110}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
  - id: edinburgh-windermere-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {edinburgh: 0, windermere: 155}
    fareEur: 45
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
  - id: glasgow-windermere-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {glasgow: 0, windermere: 140}
    fareEur: 45
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
places:
  - id: lake-windermere
    name: Lake Windermere
    nameKo: 윈더미어 호수
    kind: ride
    lat: 54.35833
    lng: -2.93611
    visitMinutes: 90
    description: {en: "Steamers call at Bowness and Ambleside", ko: "호숫가 마을을 잇는 유람선"}
  - id: hill-top
    name: Hill Top
    nameKo: 힐 톱
    kind: museum
    lat: 54.3517
    lng: -2.97045
    visitMinutes: 75
    bookAhead: true
    description: {en: "Beatrix Potter's farmhouse and garden", ko: "피터 래빗 작가의 농가"}
  - id: orrest-head
    name: Orrest Head
    nameKo: 오레스트 헤드
    kind: viewpoint
    lat: 54.3872
    lng: -2.9008
    visitMinutes: 60
    description: {en: "Twenty minutes up from the station", ko: "역에서 20분이면 오르는 전망대"}
  - id: dove-cottage
    name: Dove Cottage
    nameKo: 도브 코티지
    kind: museum
    lat: 54.4543
    lng: -3.0164
    visitMinutes: 75
    isExcursion: true
    description: {en: "Wordsworth's home in Grasmere", ko: "시인 워즈워스가 살던 집"}
  - id: blackwell
    name: Blackwell
    nameKo: 블랙웰 저택
    kind: museum
    lat: 54.3431
    lng: -2.9236
    visitMinutes: 60
    description: {en: "Arts and Crafts rooms above the lake", ko: "호수가 보이는 공예 저택"}
  - id: grasmere-gingerbread
    name: Grasmere Gingerbread
    nameKo: 그래스미어 진저브레드
    kind: bakery
    lat: 54.4577
    lng: -3.024
    visitMinutes: 20
    description: {en: "Baked in the old schoolhouse since 1854", ko: "1854년부터 구운 생강 과자"}
  - id: lakeland
    name: Lakeland
    nameKo: 레이크랜드
    kind: store
    lat: 54.3796
    lng: -2.9024
    visitMinutes: 30
    description: {en: "The kitchenware chain's flagship by the station", ko: "역 옆의 주방용품 본점"}
