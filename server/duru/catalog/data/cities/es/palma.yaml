id: palma
name: Palma
nameKo: 팔마 데 마요르카
localName: Palma de Mallorca
aliases: [Mallorca, Majorca, 마요르카]
country: ES
area: southern
lat: 39.5696
lng: 2.6502
timezone: Europe/Madrid
rank: 54
nights: {min: 2, usual: 4, max: 6}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [beach, romance, nature]
scene: harbour
palette: noon
description:
  en: Mallorca's capital has a cathedral right on the sea. Coves and mountain villages are an hour away.
  ko: 바닷가 대성당이 맞아 주는 마요르카의 중심이에요. 투명한 해변과 산골 마을이 가까워요.
activities:
  - {en: La Seu, ko: 팔마 대성당}
  - {en: Sóller train, ko: 소예르 나무 기차}
  - {en: Cove swimming, ko: 해변 물놀이}
nearby:
  - {name: Valldemossa, nameKo: 발데모사, lat: 39.7104, lng: 2.6223, travelMinutes: 35}
  - {name: Sóller, nameKo: 소예르, lat: 39.7662, lng: 2.715, travelMinutes: 60}
places:
  - id: palma-cathedral
    name: Palma Cathedral
    nameKo: 팔마 대성당
    kind: church
    lat: 39.5675
    lng: 2.64806
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "A giant rose window and Gaudí's canopy", ko: "거대한 장미창과 가우디의 제단"}
  - id: bellver-castle
    name: Bellver Castle
    nameKo: 벨베르 성
    kind: castle
    lat: 39.56375
    lng: 2.61934
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A round castle in pines above the bay", ko: "항구가 보이는 원형 성"}
  - id: almudaina-palace
    name: Almudaina Palace
    nameKo: 알무다이나 궁전
    kind: palace
    lat: 39.5675
    lng: 2.64722
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Moorish fort turned royal residence", ko: "이슬람 요새였던 왕궁"}
  - id: valldemossa
    name: Valldemossa
    nameKo: 발데모사
    kind: district
    lat: 39.70889
    lng: 2.62194
    visitMinutes: 240
    isExcursion: true
    description: {en: "Stone village where Chopin wintered", ko: "쇼팽이 겨울을 보낸 산골 마을"}
  - id: miro-foundation
    name: Miró Foundation
    nameKo: 미로 미술관
    kind: gallery
    lat: 39.555
    lng: 2.60917
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "His studios, left as he worked in them", ko: "미로의 작업실이 그대로"}
  - id: la-llotja
    name: La Llotja
    nameKo: 라 요차
    kind: landmark
    lat: 39.56838
    lng: 2.64426
    visitMinutes: 20
    description: {en: "Gothic exchange with spiral columns", ko: "나선 기둥의 고딕 거래소"}
  - id: arab-baths
    name: Arab Baths
    nameKo: 아랍 목욕탕
    kind: ruins
    lat: 39.56681
    lng: 2.65099
    visitMinutes: 20
    description: {en: "A small domed room in a garden", ko: "정원 속 천 년 된 목욕탕"}
  - id: parc-de-la-mar
    name: Parc de la Mar
    nameKo: 마르 공원
    kind: park
    lat: 39.56547
    lng: 2.65024
    visitMinutes: 30
    description: {en: "The lake that mirrors the cathedral", ko: "대성당이 비치는 호수 공원"}
  - id: es-trenc
    name: Es Trenc
    nameKo: 에스 트렌크 해변
    kind: beach
    lat: 39.34556
    lng: 2.98333
    visitMinutes: 240
    isExcursion: true
    description: {en: "Undeveloped white sand and clear shallows", ko: "개발되지 않은 하얀 모래 해변"}
  - id: es-baluard
    name: Es Baluard
    nameKo: 에스 발루아르드 미술관
    kind: gallery
    lat: 39.57
    lng: 2.64139
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Modern art inside the sea walls", ko: "성벽 안의 현대 미술관"}
  - id: ca-n-joan-de-s-aigo
    name: Ca'n Joan de s'Aigo
    nameKo: 칸 조안 데 사이고
    kind: cafe
    lat: 39.56991
    lng: 2.65262
    visitMinutes: 40
    description: {en: "Ensaïmadas and almond ice since 1700", ko: "1700년부터 만든 엔사이마다"}
  - id: marc-fosh
    name: Marc Fosh
    nameKo: 마크 포시
    kind: restaurant
    lat: 39.57364
    lng: 2.65132
    visitMinutes: 120
    bookAhead: true
    description: {en: "Tasting menus in a former convent", ko: "옛 수도원의 코스 요리"}
  - id: santa-catalina-market
    name: Santa Catalina Market
    nameKo: 산타 카탈리나 시장
    kind: foodMarket
    lat: 39.57124
    lng: 2.63827
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Tapas counters among the stalls", ko: "장 보며 먹는 타파스"}
  - id: olivar-market
    name: Olivar Market
    nameKo: 올리바르 시장
    kind: market
    lat: 39.57389
    lng: 2.65343
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Sobrasada, salt and oysters", ko: "소브라사다 소시지와 소금"}
  - id: alpargateria-la-concepcion
    name: Alpargatería La Concepción
    kind: store
    lat: 39.57412
    lng: 2.64554
    visitMinutes: 25
    description: {en: "Island sandals and espadrilles", ko: "섬 전통 샌들과 에스파드리유"}
