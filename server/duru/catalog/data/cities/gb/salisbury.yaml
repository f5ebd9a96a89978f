id: salisbury
name: Salisbury
nameKo: 솔즈베리
localName: Salisbury
aliases: [스톤헨지, Stonehenge]
country: GB
area: western
lat: 51.068
lng: -1.796
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: sunrise
description:
  en: Britain's tallest spire shelters a Magna Carta. Stonehenge stands on the plain to the north.
  ko: 영국에서 가장 높은 첨탑 아래 대헌장 원본이 있어요. 스톤헨지로 가는 관문이에요.
activities:
  - {en: Stonehenge, ko: 스톤헨지}
  - {en: Cathedral, ko: 솔즈베리 대성당}
  - {en: Magna Carta, ko: 마그나 카르타}
nearby:
  - {name: Stonehenge, nameKo: 스톤헨지, lat: 51.1789, lng: -1.8261, travelMinutes: 33}
  - {name: Avebury, nameKo: 에이브버리, lat: 51.4167, lng: -1.8667, travelMinutes: 55}
passInfo:
  mainStation: Salisbury
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-salisbury-south-western-railway
    mode: train
    operatorId: national-rail
    service: South Western Railway
    calls: {london: 0, salisbury: 88}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
places:
  - id: stonehenge
    name: Stonehenge
    nameKo: 스톤헨지
    kind: ruins
    lat: 51.17889
    lng: -1.82611
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "A shuttle bus runs from the station", ko: "역에서 셔틀로 가는 거석 유적"}
  - id: salisbury-cathedral
    name: Salisbury Cathedral
    nameKo: 솔즈베리 대성당
    kind: church
    lat: 51.06472
    lng: -1.7975
    visitMinutes: 75
    description: {en: "A 123 m spire and a 1215 Magna Carta", ko: "123m 첨탑과 대헌장 원본"}
  - id: old-sarum
    name: Old Sarum
    nameKo: 올드 새럼
    kind: ruins
    lat: 51.09333
    lng: -1.80472
    visitMinutes: 60
    description: {en: "The hillfort where the city first stood", ko: "도시가 처음 세워진 언덕 요새"}
  - id: st-thomass-church
    name: St Thomas's Church
    nameKo: 세인트 토머스 교회
    kind: church
    lat: 51.069
    lng: -1.79683
    visitMinutes: 20
    description: {en: "A huge medieval Doom painting", ko: "중세의 최후의 심판 벽화"}
  - id: the-haunch-of-venison
    name: The Haunch of Venison
    nameKo: 혼치 오브 베니슨
    kind: bar
    lat: 51.0688
    lng: -1.7969
    visitMinutes: 60
    description: {en: "A crooked old inn with a pewter bar", ko: "주석 바가 있는 오래된 펍"}
  - id: charter-market
    name: Charter Market
    nameKo: 차터 마켓
    kind: market
    lat: 51.0694
    lng: -1.7955
    visitMinutes: 40
    description: {en: "On the square every Tuesday and Saturday", ko: "화요일과 토요일의 광장 시장"}
