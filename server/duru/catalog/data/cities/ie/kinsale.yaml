id: kinsale
name: Kinsale
nameKo: 킨세일
localName: Kinsale
country: IE
area: western
lat: 51.706
lng: -8.5225
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [food, villages]
scene: harbour
palette: noon
description:
  en: Every shopfront is a different colour. Walk the shore to a star fort and come back for seafood.
  ko: 가게마다 색이 다른 미식 항구 마을이에요. 바닷길을 따라 별 모양 요새까지 걸어요.
activities:
  - {en: Charles Fort, ko: 찰스 요새}
  - {en: Seafood, ko: 해산물}
nearby:
  - {name: Old Head of Kinsale, nameKo: 올드 헤드, lat: 51.62, lng: -8.542, travelMinutes: 20}
connections:
  - id: cork-kinsale-bus
    mode: bus
    operatorId: bus-eireann
    calls: {cork: 0, kinsale: 50}
    fareEur: 6
    isApproximate: true
places:
  - id: charles-fort
    name: Charles Fort
    nameKo: 찰스 요새
    kind: castle
    lat: 51.6965
    lng: -8.499
    visitMinutes: 90
    description: {en: "A star fort at the end of the Scilly Walk", ko: "해안 산책로 끝의 별 모양 요새"}
  - id: jamess-fort
    name: James's Fort
    nameKo: 제임스 요새
    kind: ruins
    lat: 51.69964
    lng: -8.51028
    visitMinutes: 45
    description: {en: "Grassy ruins on the opposite shore", ko: "건너편 언덕의 풀밭 요새"}
  - id: desmond-castle
    name: Desmond Castle
    nameKo: 데즈먼드성
    kind: landmark
    lat: 51.7075
    lng: -8.53056
    visitMinutes: 15
    description: {en: "A customs tower that held prisoners of war", ko: "포로 감옥이던 옛 세관 탑"}
  - id: timoleague-friary
    name: Timoleague Friary
    nameKo: 티몰리그 수도원
    kind: ruins
    lat: 51.64306
    lng: -8.76333
    visitMinutes: 120
    isExcursion: true
    description: {en: "Franciscan ruins at the head of an estuary", ko: "강어귀의 수도원 유적"}
  - id: saint-francis-provisions
    name: Saint Francis Provisions
    kind: restaurant
    lat: 51.70555
    lng: -8.52293
    visitMinutes: 75
    description: {en: "Relaxed Mediterranean plates", ko: "편하게 즐기는 지중해 요리"}
  - id: main-street
    name: Main Street
    nameKo: 메인 스트리트
    kind: shoppingStreet
    lat: 51.7051
    lng: -8.5226
    visitMinutes: 30
