id: aosta
name: Aosta
nameKo: 아오스타
localName: Aosta
country: IT
area: alps
lat: 45.7372
lng: 7.3205
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: ruins
palette: sunrise
description:
  en: Roman gates and a theatre stand among the highest Alps. Castles line the valley up to Mont Blanc.
  ko: 알프스 고봉 사이에 로마 성문과 극장이 남아 있어요. 계곡을 따라가면 몽블랑이 나와요.
activities:
  - {en: Roman remains, ko: 로마 유적}
  - {en: Mont Blanc Skyway, ko: 몽블랑 스카이웨이}
  - {en: Fénis Castle, ko: 페니스 성}
nearby:
  - {name: Courmayeur, nameKo: 쿠르마예르, lat: 45.7966, lng: 6.9689, travelMinutes: 60}
connections:
  - id: turin-aosta-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {turin: 0, aosta: 135}
    fareEur: 11
    isPassCovered: true
    changeAt: [Ivrea]
    isApproximate: true
  - id: milan-aosta-bus
    mode: bus
    operatorId: arriva-italia
    calls: {milan: 0, aosta: 150}
    fareEur: 19
    isApproximate: true
  - id: aosta-chamonix-bus
    mode: bus
    operatorId: arriva-italia
    calls: {aosta: 0, chamonix: 120}
    fareEur: 20
    changeAt: [Courmayeur]
    isApproximate: true
places:
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 45.73841
    lng: 7.3223
    visitMinutes: 30
    description: {en: "A tall façade against snowy peaks", ko: "설산을 등진 높은 극장 벽"}
  - id: arch-of-augustus
    name: Arch of Augustus
    nameKo: 아우구스투스 개선문
    kind: landmark
    lat: 45.7392
    lng: 7.32803
    visitMinutes: 10
    description: {en: "Raised at the town's founding in 25 BC", ko: "기원전 25년에 세운 문"}
  - id: sant-orso
    name: Sant'Orso
    nameKo: 산토르소 성당
    kind: church
    lat: 45.73906
    lng: 7.32526
    visitMinutes: 30
    description: {en: "A cloister of carved black capitals", ko: "검은 기둥머리 조각의 회랑"}
  - id: fenis-castle
    name: Fénis Castle
    nameKo: 페니스 성
    kind: castle
    lat: 45.7369
    lng: 7.48901
    visitMinutes: 75
    description: {en: "Double walls and a painted courtyard", ko: "이중 성벽과 벽화 안뜰"}
  - id: cryptoporticus
    name: Cryptoporticus
    nameKo: 지하 회랑
    kind: ruins
    lat: 45.7379
    lng: 7.31733
    visitMinutes: 20
    description: {en: "Vaulted galleries under the forum", ko: "로마 광장 아래 아치 통로"}
