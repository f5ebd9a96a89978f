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
