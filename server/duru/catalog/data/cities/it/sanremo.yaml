id: sanremo
name: Sanremo
nameKo: 산레모
localName: Sanremo
aliases: [San Remo]
country: IT
area: southern
lat: 43.817
lng: 7.777
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, romance]
scene: beach
palette: spring
description:
  en: Italy's song festival town has palms, flowers and a casino. An old coastal railway is now a cycle path.
  ko: 가요제와 꽃으로 이름난 리비에라 휴양지예요. 옛 철길을 따라 바닷가 자전거 길이 나 있어요.
activities:
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: La Pigna, ko: 라 피냐 골목}
  - {en: Casino, ko: 산레모 카지노}
nearby:
  - {name: Dolceacqua, nameKo: 돌체아콰, lat: 43.851, lng: 7.624, travelMinutes: 50}
passInfo:
  mainStation: Sanremo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-sanremo-train
    mode: train
    operatorId: trenitalia
    service: Intercity
    calls: {milan: 0, genoa: 98, sanremo: 215}
    fareEur: 33
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
  - id: sanremo-nice-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {sanremo: 0, monaco: 60, nice: 85}
    fareEur: 13
    isPassCovered: true
    changeAt: [Ventimiglia]
    isApproximate: true
places:
  - id: sanremo-casino
    name: Sanremo Casino
    nameKo: 산레모 카지노
    kind: landmark
    lat: 43.81526
    lng: 7.77175
    visitMinutes: 30
    description: {en: "White Liberty palace from 1905", ko: "1905년에 지은 하얀 카지노"}
  - id: teatro-ariston
    name: Teatro Ariston
    nameKo: 아리스톤 극장
    kind: theatre
    lat: 43.81744
    lng: 7.77743
    visitMinutes: 15
    description: {en: "Home of the song festival", ko: "산레모 가요제가 열리는 극장"}
  - id: russian-church
    name: Russian Church
    nameKo: 러시아 정교회
    localName: Chiesa Russa
    kind: church
    lat: 43.81447
    lng: 7.77039
    visitMinutes: 20
    description: {en: "Onion domes among the palms", ko: "야자수 사이의 양파 돔"}
  - id: madonna-della-costa
    name: Madonna della Costa
    nameKo: 마돈나 델라 코스타 성당
    kind: viewpoint
    lat: 43.82161
    lng: 7.77297
    visitMinutes: 60
    description: {en: "Climb through La Pigna to the view", ko: "옛 골목 끝 언덕의 전망"}
  - id: villa-nobel
    name: Villa Nobel
    nameKo: 빌라 노벨
    kind: museum
    lat: 43.82127
    lng: 7.79277
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Alfred Nobel's last home", ko: "노벨이 말년을 보낸 집"}
  - id: la-pignese
    name: La Pignese
    kind: restaurant
    lat: 43.81662
    lng: 7.77885
    visitMinutes: 75
    description: {en: "Ligurian fish by the old port", ko: "옛 항구 옆 생선 요리"}
  - id: corso-matteotti
    name: Corso Matteotti
    nameKo: 마테오티 거리
    kind: shoppingStreet
    lat: 43.8172
    lng: 7.777
    visitMinutes: 45
    description: {en: "Fashion shops by the Ariston theatre", ko: "아리스톤 극장 옆 패션 거리"}
