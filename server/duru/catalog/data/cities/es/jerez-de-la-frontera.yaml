id: jerez-de-la-frontera
name: Jerez de la Frontera
nameKo: 헤레스
localName: Jerez de la Frontera
aliases: [Jerez]
country: ES
area: southern
lat: 36.682
lng: -6.138
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, friends]
tastes: [food, history, nightlife]
scene: vineyard
palette: golden
description:
  en: Sherry ages in cellars the size of cathedrals. Dancing horses and raw flamenco complete the day.
  ko: 셰리 와인과 안달루시아 말의 고장이에요. 작은 선술집에서 플라멩코를 코앞에서 봐요.
activities:
  - {en: Sherry bodegas, ko: 셰리 와이너리}
  - {en: Horse show, ko: 승마 공연}
  - {en: Flamenco bars, ko: 플라멩코 선술집}
nearby:
  - {name: Cádiz, nameKo: 카디스, lat: 36.531, lng: -6.296, travelMinutes: 40}
  - {name: Arcos de la Frontera, nameKo: 아르코스, lat: 36.7507, lng: -5.8106, travelMinutes: 40}
passInfo:
  mainStation: Jerez de la Frontera
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: cadiz-ronda-bus
    mode: bus
    operatorId: comes
    calls: {cadiz: 0, jerez-de-la-frontera: 50, ronda: 195}
    fareEur: 18
    isApproximate: true
places:
  - id: royal-school-of-equestrian-art
    name: Royal School of Equestrian Art
    nameKo: 왕립 승마 학교
    kind: theatre
    lat: 36.6915
    lng: -6.1391
    visitMinutes: 100
    bookAhead: true
    description: {en: "Dancing horses on set days", ko: "정해진 요일에 열리는 말 공연"}
  - id: alcazar
    name: Alcázar
    nameKo: 헤레스 알카사르
    kind: castle
    lat: 36.68056
    lng: -6.14
    visitMinutes: 60
    description: {en: "Almohad walls, mosque and baths", ko: "모스크와 욕장이 남은 요새"}
  - id: jerez-cathedral
    name: Jerez Cathedral
    nameKo: 헤레스 대성당
    kind: church
    lat: 36.68197
    lng: -6.14098
    visitMinutes: 35
    description: {en: "Flying buttresses beside the bodegas", ko: "셰리 저장고 옆 대성당"}
  - id: san-miguel
    name: San Miguel
    nameKo: 산 미겔 성당
    kind: church
    lat: 36.6799
    lng: -6.1372
    visitMinutes: 25
    description: {en: "A carved tower in the flamenco quarter", ko: "플라멩코 동네의 화려한 탑"}
  - id: la-carbona
    name: La Carboná
    kind: restaurant
    lat: 36.68245
    lng: -6.13243
    visitMinutes: 75
    bookAhead: true
    description: {en: "Sherry pairings in a former bodega", ko: "옛 저장고의 셰리 페어링"}
  - id: bodegas-dios-baco
    name: Bodegas Dios Baco
    kind: store
    lat: 36.68148
    lng: -6.12964
    visitMinutes: 25
    description: {en: "Sherry and brandy from the cellar door", ko: "양조장에서 사는 셰리와 브랜디"}
