id: eastbourne
name: Eastbourne
nameKo: 이스트본
localName: Eastbourne
aliases: [세븐 시스터즈, Seven Sisters, 세븐시스터즈]
country: GB
area: western
lat: 50.768
lng: 0.286
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, beach]
scene: cliffs
palette: noon
description:
  en: The promenade ends where the chalk begins. Walk over Beachy Head to the Seven Sisters.
  ko: 해변 산책로가 끝나는 곳에서 하얀 절벽이 시작돼요. 비치 헤드를 넘어 세븐 시스터즈까지 걸어요.
activities:
  - {en: Seven Sisters, ko: 세븐 시스터즈}
  - {en: Beachy Head, ko: 비치 헤드}
  - {en: Victorian pier, ko: 이스트본 피어}
nearby:
  - {name: Alfriston, nameKo: 알프리스턴, lat: 50.807, lng: 0.156, travelMinutes: 25}
  - {name: Rye, nameKo: 라이, lat: 50.9505, lng: 0.733, travelMinutes: 50}
passInfo:
  mainStation: Eastbourne
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-eastbourne-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {london: 0, eastbourne: 88}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: brighton-eastbourne-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {brighton: 0, eastbourne: 38}
    fareEur: 15
    isPassCovered: true
    isApproximate: true
places:
  - id: seven-sisters
    name: Seven Sisters
    nameKo: 세븐 시스터즈
    kind: nature
    lat: 50.756
    lng: 0.16
    visitMinutes: 180
    description: {en: "A rolling line of chalk cliffs", ko: "물결치듯 이어지는 백악 절벽"}
  - id: beachy-head
    name: Beachy Head
    nameKo: 비치 헤드
    kind: viewpoint
    lat: 50.7375
    lng: 0.2475
    visitMinutes: 75
    description: {en: "A 162 m drop to a striped lighthouse", ko: "등대를 내려다보는 162m 절벽"}
  - id: eastbourne-pier
    name: Eastbourne Pier
    nameKo: 이스트본 피어
    kind: landmark
    lat: 50.7664
    lng: 0.294
    visitMinutes: 30
    description: {en: "Gold domes on Victorian iron legs", ko: "황금 돔이 있는 빅토리아 부두"}
  - id: pevensey-castle
    name: Pevensey Castle
    nameKo: 페번지성
    kind: castle
    lat: 50.8192
    lng: 0.33311
    visitMinutes: 60
    description: {en: "Roman walls where the Normans landed", ko: "노르만군이 상륙한 곳의 성터"}
  - id: the-tiger-inn
    name: The Tiger Inn
    nameKo: 타이거 인
    kind: bar
    lat: 50.7577
    lng: 0.2053
    visitMinutes: 60
    description: {en: "A village green pub for cliff walkers", ko: "절벽 길 도보 여행자의 펍"}
