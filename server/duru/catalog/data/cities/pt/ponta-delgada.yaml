id: ponta-delgada
name: Ponta Delgada
nameKo: 폰타델가다
localName: Ponta Delgada
aliases: [Azores, 아조레스, 아소르스]
country: PT
area: southern
lat: 37.74
lng: -25.668
timezone: Atlantic/Azores
rank: 500
nights: {min: 3, usual: 4, max: 6}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature]
scene: forest
palette: noon
description:
  en: The Azores' main town is the base for São Miguel. Crater lakes, hot springs and whales are all day trips.
  ko: 아소르스 제도 상미겔섬의 중심이에요. 화산 호수와 노천 온천, 고래를 만나러 떠나요.
activities:
  - {en: Sete Cidades, ko: 세트 시다드스}
  - {en: Furnas springs, ko: 푸르나스 온천}
  - {en: Whale watching, ko: 고래 투어}
nearby:
  - {name: Furnas, nameKo: 푸르나스, lat: 37.773, lng: -25.311, travelMinutes: 50}
connections:
  - id: lisbon-ponta-delgada-flight
    mode: flight
    operatorId: tap
    calls: {lisbon: 0, ponta-delgada: 145}
    fareEur: 120
    isApproximate: true
places:
  - id: sete-cidades
    name: Sete Cidades
    nameKo: 세트 시다드스
    kind: nature
    lat: 37.85528
    lng: -25.78639
    visitMinutes: 240
    isExcursion: true
    description: {en: "One blue lake, one green, in a crater", ko: "분화구 속 파란 호수와 초록 호수"}
  - id: lagoa-do-fogo
    name: Lagoa do Fogo
    nameKo: 포구 호수
    kind: nature
    lat: 37.76333
    lng: -25.47139
    visitMinutes: 180
    isExcursion: true
    description: {en: "The wildest of the crater lakes", ko: "가장 야생적인 화산 호수"}
  - id: furnas
    name: Furnas
    nameKo: 푸르나스
    kind: spa
    lat: 37.75837
    lng: -25.33276
    visitMinutes: 300
    isExcursion: true
    description: {en: "Hot springs and stew cooked in the ground", ko: "노천 온천과 땅속에서 익힌 스튜"}
  - id: vila-franca-islet
    name: Vila Franca Islet
    nameKo: 빌라 프랑카섬
    kind: nature
    lat: 37.70556
    lng: -25.44444
    visitMinutes: 180
    isExcursion: true
    description: {en: "A ring-shaped crater in the sea", ko: "바다에 뜬 고리 모양 분화구"}
  - id: jesuit-college-church
    name: Jesuit College Church
    nameKo: 예수회 성당
    kind: church
    lat: 37.74361
    lng: -25.66989
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "A huge, half-gilded wooden altar", ko: "반만 금을 입힌 거대한 제단"}
