id: girona
name: Girona
nameKo: 지로나
localName: Girona
aliases: [헤로나, 히로나, Gerona]
country: ES
area: southern
lat: 41.985
lng: 2.825
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: river-city
palette: sunrise
description:
  en: Painted houses lean over the Onyar below a vast cathedral stair. Walk the walls, then the Jewish quarter.
  ko: 강변의 알록달록한 집 뒤로 중세 골목이 이어져요. 왕좌의 게임에 나온 대성당 계단이 있어요.
activities:
  - {en: Cathedral steps, ko: 대성당 계단}
  - {en: Wall walk, ko: 성벽 산책}
  - {en: Jewish quarter, ko: 유대인 지구}
nearby:
  - {name: Figueres, nameKo: 피게레스, lat: 42.267, lng: 2.961, travelMinutes: 30}
  - {name: Besalú, nameKo: 베살루, lat: 42.1989, lng: 2.6995, travelMinutes: 50}
passInfo:
  mainStation: Girona
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
places:
  - id: girona-cathedral
    name: Girona Cathedral
    nameKo: 지로나 대성당
    kind: church
    lat: 41.9875
    lng: 2.82639
    visitMinutes: 60
    description: {en: "The widest Gothic nave, above a grand stair", ko: "큰 계단 위 가장 넓은 고딕 본당"}
  - id: city-walls
    name: City Walls
    nameKo: 지로나 성벽
    localName: Muralles de Girona
    kind: viewpoint
    lat: 41.9849
    lng: 2.82882
    visitMinutes: 60
    description: {en: "A free walk along the top", ko: "무료로 걷는 성벽 위 산책로"}
  - id: jewish-history-museum
    name: Jewish History Museum
    nameKo: 유대인 역사 박물관
    localName: Museu d'Història dels Jueus
    kind: museum
    lat: 41.98593
    lng: 2.82533
    visitMinutes: 50
    description: {en: "In the stepped lanes of El Call", ko: "옛 유대인 골목 안의 박물관"}
  - id: arab-baths
    name: Arab Baths
    nameKo: 아랍 목욕탕
    kind: ruins
    lat: 41.9882
    lng: 2.82575
    visitMinutes: 25
    description: {en: "Slender columns under a skylight", ko: "채광창 아래 가는 기둥의 욕장"}
  - id: sant-feliu
    name: Sant Feliu
    nameKo: 산 펠리우 성당
    kind: church
    lat: 41.98788
    lng: 2.82491
    visitMinutes: 25
    description: {en: "The blunt spire above the river houses", ko: "강변 집들 위로 솟은 첨탑"}
  - id: cinema-museum
    name: Cinema Museum
    nameKo: 영화 박물관
    kind: museum
    lat: 41.98367
    lng: 2.82236
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Magic lanterns and early cameras", ko: "환등기와 초기 카메라"}
  - id: el-celler-de-can-roca
    name: El Celler de Can Roca
    nameKo: 엘 세예르 데 칸 로카
    kind: restaurant
    lat: 41.99343
    lng: 2.80787
    visitMinutes: 240
    bookAhead: true
    description: {en: "The Roca brothers; book 11 months ahead", ko: "로카 삼 형제의 세계적인 식당"}
  - id: le-bistrot
    name: Le Bistrot
    kind: restaurant
    lat: 41.98486
    lng: 2.82614
    visitMinutes: 75
    description: {en: "Tables on a flight of stone steps", ko: "돌계단 위 테이블의 식당"}
  - id: antiga-casa-bellsola
    name: Antiga Casa Bellsolà
    kind: store
    lat: 41.98217
    lng: 2.82267
    visitMinutes: 25
    description: {en: "A bakery dating from 1892", ko: "1892년에 문을 연 빵집"}
