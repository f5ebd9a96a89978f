id: fatima
name: Fátima
nameKo: 파티마
localName: Fátima
country: PT
area: southern
lat: 39.631
lng: -8.673
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: night
description:
  en: Three shepherd children reported visions of Mary here in 1917. Candlelit processions cross the vast square.
  ko: 1917년 성모 발현으로 알려진 가톨릭 성지예요. 밤이면 촛불 행렬이 광장을 채워요.
activities:
  - {en: Sanctuary, ko: 파티마 성지}
  - {en: Candle procession, ko: 촛불 행렬}
nearby:
  - {name: Batalha, nameKo: 바탈랴, lat: 39.659, lng: -8.825, travelMinutes: 30}
  - {name: Tomar, nameKo: 토마르, lat: 39.6037, lng: -8.415, travelMinutes: 45}
connections:
  - id: porto-fatima-bus
    mode: bus
    operatorId: rede-expressos
    calls: {porto: 0, fatima: 125}
    fareEur: 17
    isApproximate: true
places:
  - id: chapel-of-the-apparitions
    name: Chapel of the Apparitions
    nameKo: 성모 발현 소성당
    kind: church
    lat: 39.63167
    lng: -8.67333
    visitMinutes: 45
    description: {en: "The spot itself; rosary each evening", ko: "저녁마다 묵주 기도가 열려요"}
  - id: basilica-of-the-rosary
    name: Basilica of the Rosary
    nameKo: 로사리오 대성당
    kind: church
    lat: 39.6321
    lng: -8.67179
    visitMinutes: 40
    description: {en: "Tombs of the three shepherd children", ko: "세 목동이 잠든 성당"}
  - id: basilica-of-the-holy-trinity
    name: Basilica of the Holy Trinity
    nameKo: 삼위일체 대성당
    kind: church
    lat: 39.62933
    lng: -8.6758
    visitMinutes: 30
    description: {en: "A round hall for over 8,000", ko: "8천 명이 앉는 원형 성당"}
  - id: mira-de-aire-caves
    name: Mira de Aire Caves
    nameKo: 미라 드 아이르 동굴
    kind: nature
    lat: 39.54022
    lng: -8.70412
    visitMinutes: 75
    description: {en: "Portugal's largest show cave", ko: "포르투갈 최대의 석회 동굴"}
