id: cannes
name: Cannes
nameKo: 칸
localName: Cannes
aliases: [깐느, 칸느]
country: FR
area: western
lat: 43.5513
lng: 7.016
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [beach, shopping, romance]
scene: beach
palette: dusk
description:
  en: Palms and grand hotels line the film festival's bay. Quiet pine islands lie fifteen minutes offshore.
  ko: 영화제의 레드 카펫과 야자수 해변이 있는 도시예요. 배로 15분이면 조용한 섬에 닿아요.
activities:
  - {en: La Croisette, ko: 크루아제트 거리}
  - {en: Le Suquet, ko: 르 쉬케 언덕}
  - {en: Lérins Islands, ko: 레랭 제도}
nearby:
  - {name: Antibes, nameKo: 앙티브, lat: 43.5808, lng: 7.126, travelMinutes: 12}
  - {name: Grasse, nameKo: 그라스, lat: 43.658, lng: 6.9235, travelMinutes: 28}
passInfo:
  mainStation: Cannes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: la-croisette
    name: La Croisette
    nameKo: 크루아제트 거리
    kind: district
    lat: 43.54917
    lng: 7.02667
    visitMinutes: 60
    description: {en: "Palms, palace hotels and sandy beaches", ko: "야자수와 고급 호텔의 해변 길"}
  - id: palais-des-festivals
    name: Palais des Festivals
    nameKo: 팔레 데 페스티발
    kind: landmark
    lat: 43.55086
    lng: 7.0174
    visitMinutes: 30
    description: {en: "The festival steps and stars' handprints", ko: "영화제 계단과 배우들의 손도장"}
  - id: le-suquet
    name: Le Suquet
    nameKo: 르 쉬케
    kind: viewpoint
    lat: 43.55056
    lng: 7.01025
    visitMinutes: 45
    description: {en: "The old hill quarter above the port", ko: "항구가 보이는 구시가 언덕"}
  - id: ile-saint-honorat
    name: Île Saint-Honorat
    nameKo: 생토노라섬
    kind: nature
    lat: 43.50778
    lng: 7.04583
    visitMinutes: 210
    isExcursion: true
    description: {en: "Monks make wine on this tiny island", ko: "수도사들이 와인을 빚는 섬"}
  - id: carlton-hotel
    name: Carlton Hotel
    nameKo: 칼튼 호텔
    kind: landmark
    lat: 43.54944
    lng: 7.02722
    visitMinutes: 15
    description: {en: "Twin domes from To Catch a Thief", ko: "히치콕 영화에 나온 쌍둥이 돔"}
  - id: aux-bons-enfants
    name: Aux Bons Enfants
    kind: restaurant
    lat: 43.55162
    lng: 7.01197
    visitMinutes: 75
    description: {en: "Provençal dishes from the market next door", ko: "시장 재료로 만드는 프로방스 요리"}
  - id: rue-dantibes
    name: Rue d'Antibes
    nameKo: 앙티브 거리
    kind: shoppingStreet
    lat: 43.55248
    lng: 7.02172
    visitMinutes: 60
    description: {en: "The main shopping street behind the seafront", ko: "해변 뒤편의 중심 쇼핑가"}
  - id: marche-forville
    name: Marché Forville
    nameKo: 포르빌 시장
    kind: market
    lat: 43.55211
    lng: 7.01213
    visitMinutes: 40
    description: {en: "Morning produce and hot socca", ko: "아침 농산물과 따끈한 소카"}
