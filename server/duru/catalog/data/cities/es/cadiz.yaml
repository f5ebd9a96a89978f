id: cadiz
name: Cádiz
nameKo: 카디스
localName: Cádiz
country: ES
area: southern
lat: 36.531
lng: -6.296
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, history, food]
scene: harbour
palette: golden
description:
  en: Three thousand years old and almost surrounded by the Atlantic. Fried fish and sunsets are the local habits.
  ko: 대서양에 둘러싸인 3천 년 역사의 항구예요. 생선튀김을 들고 칼레타 해변의 노을을 봐요.
activities:
  - {en: La Caleta sunset, ko: 칼레타 노을}
  - {en: Tavira Tower, ko: 타비라 탑}
  - {en: Fried fish, ko: 생선튀김}
nearby:
  - {name: Jerez de la Frontera, nameKo: 헤레스, lat: 36.682, lng: -6.138, travelMinutes: 40}
passInfo:
  mainStation: Cádiz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: cordoba-cadiz-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {cordoba: 0, seville: 82, jerez-de-la-frontera: 148, cadiz: 185}
    fareEur: 27
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: madrid-cadiz-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, cordoba: 120, seville: 168, jerez-de-la-frontera: 228, cadiz: 265}
    fareEur: 60
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
places:
  - id: cadiz-cathedral
    name: Cádiz Cathedral
    nameKo: 카디스 대성당
    kind: church
    lat: 36.529
    lng: -6.2952
    visitMinutes: 60
    description: {en: "A yellow dome and a tower over the ocean", ko: "바다를 굽어보는 노란 돔"}
  - id: la-caleta
    name: La Caleta
    nameKo: 칼레타 해변
    kind: beach
    lat: 36.53028
    lng: -6.30583
    visitMinutes: 90
    description: {en: "A sunset cove between two castles", ko: "두 성 사이의 노을 해변"}
  - id: santa-catalina-castle
    name: Santa Catalina Castle
    nameKo: 산타 카탈리나 성
    kind: castle
    lat: 36.53285
    lng: -6.30799
    visitMinutes: 40
    description: {en: "Star-shaped ramparts, free to walk", ko: "무료로 걷는 별 모양 요새"}
  - id: museum-of-cadiz
    name: Museum of Cádiz
    nameKo: 카디스 박물관
    kind: museum
    lat: 36.53504
    lng: -6.29625
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Two Phoenician marble sarcophagi", ko: "페니키아의 대리석 관"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 36.52843
    lng: -6.29357
    visitMinutes: 25
    description: {en: "Found beneath the oldest quarter", ko: "가장 오래된 동네 아래의 극장"}
  - id: gran-teatro-falla
    name: Gran Teatro Falla
    nameKo: 파야 대극장
    kind: theatre
    lat: 36.53382
    lng: -6.30236
    visitMinutes: 15
    description: {en: "Red-striped home of the carnival choirs", ko: "카니발 합창 경연이 열리는 극장"}
  - id: casa-manteca
    name: Casa Manteca
    nameKo: 카사 만테카
    kind: bar
    lat: 36.53005
    lng: -6.30359
    visitMinutes: 45
    description: {en: "Sliced pork served on wax paper", ko: "종이에 올려 주는 돼지고기 타파스"}
  - id: las-flores
    name: Las Flores
    nameKo: 라스 플로레스
    kind: restaurant
    lat: 36.53078
    lng: -6.29687
    visitMinutes: 40
    description: {en: "Fried fish by weight, in a cone", ko: "무게로 파는 생선튀김"}
  - id: casa-hidalgo
    name: Casa Hidalgo
    kind: store
    lat: 36.52969
    lng: -6.29502
    visitMinutes: 25
    description: {en: "Empanadas on the cathedral square", ko: "대성당 광장의 엠파나다"}
