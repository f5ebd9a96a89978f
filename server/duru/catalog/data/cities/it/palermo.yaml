id: palermo
name: Palermo
nameKo: 팔레르모
localName: Palermo
aliases: [Sicily, 시칠리아]
country: IT
area: southern
lat: 38.1157
lng: 13.3615
timezone: Europe/Rome
rank: 79
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: old-town
palette: golden
description:
  en: Golden Norman mosaics sit beside roaring street markets. Sicily's capital is best explored hungry.
  ko: 황금 모자이크 성당과 떠들썩한 시장이 이웃해요. 아란치나와 카놀리를 들고 걸어 보세요.
activities:
  - {en: Palatine Chapel, ko: 팔라티나 예배당}
  - {en: Street food, ko: 시장 먹거리}
  - {en: Mondello beach, ko: 몬델로 해변}
nearby:
  - {name: Monreale, nameKo: 몬레알레, lat: 38.0817, lng: 13.2889, travelMinutes: 40}
  - {name: Cefalù, nameKo: 체팔루, lat: 38.0385, lng: 14.0225, travelMinutes: 55}
passInfo:
  mainStation: Palermo Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: palatine-chapel
    name: Palatine Chapel
    nameKo: 팔라티나 예배당
    kind: church
    lat: 38.11083
    lng: 13.35361
    visitMinutes: 90
    description: {en: "Gold mosaics inside the Norman Palace", ko: "노르만 궁전 속 황금 모자이크"}
  - id: palermo-cathedral
    name: Palermo Cathedral
    nameKo: 팔레르모 대성당
    kind: church
    lat: 38.11444
    lng: 13.35611
    visitMinutes: 50
    description: {en: "Royal tombs and a walk on the roof", ko: "왕들의 무덤과 지붕 산책"}
  - id: monreale-cathedral
    name: Monreale Cathedral
    nameKo: 몬레알레 대성당
    kind: church
    lat: 38.08186
    lng: 13.29207
    visitMinutes: 120
    description: {en: "The Bible told in acres of mosaic", ko: "성경 전체를 담은 모자이크"}
  - id: teatro-massimo
    name: Teatro Massimo
    nameKo: 마시모 극장
    kind: theatre
    lat: 38.12028
    lng: 13.35722
    visitMinutes: 45
    description: {en: "The opera steps of The Godfather III", ko: "영화 대부 3의 그 계단"}
  - id: quattro-canti
    name: Quattro Canti
    nameKo: 콰트로 칸티
    kind: square
    lat: 38.11568
    lng: 13.36149
    visitMinutes: 15
    description: {en: "A crossroads of four baroque fronts", ko: "네 모퉁이가 조각인 사거리"}
  - id: la-martorana
    name: La Martorana
    nameKo: 마르토라나 성당
    kind: church
    lat: 38.11478
    lng: 13.36287
    visitMinutes: 25
    closedOn: [sun]
    description: {en: "Byzantine gold beside three red domes", ko: "붉은 돔 옆 비잔틴 모자이크"}
  - id: pretoria-fountain
    name: Pretoria Fountain
    nameKo: 프레토리아 분수
    kind: landmark
    lat: 38.11556
    lng: 13.36194
    visitMinutes: 15
    description: {en: "Marble nudes that shocked the nuns", ko: "나체 조각이 둘러싼 분수"}
  - id: mondello
    name: Mondello
    nameKo: 몬델로 해변
    kind: beach
    lat: 38.199
    lng: 13.328
    visitMinutes: 180
    description: {en: "Turquoise bay with a Liberty bathhouse", ko: "버스로 가는 청록빛 해변"}
  - id: capuchin-catacombs
    name: Capuchin Catacombs
    nameKo: 카푸친 카타콤베
    localName: Catacombe dei Cappuccini
    kind: landmark
    lat: 38.11167
    lng: 13.33917
    visitMinutes: 45
    description: {en: "Corridors of clothed mummies", ko: "옷을 입은 미라가 늘어선 지하"}
  - id: santa-caterina
    name: Santa Caterina
    nameKo: 산타 카테리나 성당
    kind: church
    lat: 38.11558
    lng: 13.3626
    visitMinutes: 60
    description: {en: "Marble inlay and the nuns' cannoli", ko: "수녀원 비법의 카놀리가 있는 곳"}
  - id: palazzo-abatellis
    name: Palazzo Abatellis
    nameKo: 아바텔리스 미술관
    kind: gallery
    lat: 38.11667
    lng: 13.37111
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Antonello's Virgin in blue", ko: "안토넬로의 푸른 성모"}
  - id: ballaro-market
    name: Ballarò Market
    nameKo: 발라로 시장
    kind: foodMarket
    lat: 38.11049
    lng: 13.36366
    visitMinutes: 60
    description: {en: "Shouting vendors and street food", ko: "호객 소리 가득한 먹거리 시장"}
  - id: antica-focacceria-san-francesco
    name: Antica Focacceria San Francesco
    kind: restaurant
    lat: 38.11633
    lng: 13.36614
    visitMinutes: 45
    description: {en: "Arancine and spleen rolls since 1834", ko: "1834년부터 만든 아란치나"}
  - id: bisso-bistrot
    name: Bisso Bistrot
    kind: restaurant
    lat: 38.11582
    lng: 13.36135
    visitMinutes: 75
    description: {en: "Sicilian dishes in an old bookshop", ko: "옛 서점에서 먹는 시칠리아 요리"}
  - id: via-maqueda
    name: Via Maqueda
    nameKo: 마퀘다 거리
    kind: shoppingStreet
    lat: 38.11885
    lng: 13.3594
    visitMinutes: 60
    description: {en: "Car-free street of ceramics and sweets", ko: "도자기와 과자 가게의 보행로"}
  - id: vucciria
    name: Vucciria
    nameKo: 부치리아 시장
    kind: market
    lat: 38.1174
    lng: 13.36374
    visitMinutes: 45
    description: {en: "Stalls by day, street bars by night", ko: "낮엔 시장, 밤엔 노천 주점"}
