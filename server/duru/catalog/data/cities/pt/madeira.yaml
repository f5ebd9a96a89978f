id: madeira
name: Madeira
nameKo: 마데이라
localName: Funchal
aliases: [푼샬]
country: PT
area: southern
lat: 32.649
lng: -16.909
timezone: Atlantic/Madeira
rank: 250
nights: {min: 3, usual: 4, max: 7}
bestMonths: [3, 4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, romance, food]
scene: cliffs
palette: spring
description:
  en: Funchal's gardens climb a steep Atlantic island. Paths follow water channels into cloud forest and peaks.
  ko: 일 년 내내 꽃이 피는 대서양의 섬이에요. 수로 길을 걷고 구름 위에서 일출을 맞아요.
activities:
  - {en: Levada walks, ko: 레바다 트레킹}
  - {en: Arieiro sunrise, ko: 아리에이루 일출}
  - {en: Wicker toboggan, ko: 바구니 썰매}
nearby:
  - {name: Câmara de Lobos, nameKo: 카마라 드 로부스, lat: 32.6504, lng: -16.9772, travelMinutes: 25}
connections:
  - id: lisbon-madeira-flight
    mode: flight
    operatorId: tap
    calls: {lisbon: 0, madeira: 105}
    fareEur: 100
    isApproximate: true
  - id: porto-madeira-flight
    mode: flight
    operatorId: easyjet
    calls: {porto: 0, madeira: 120}
    fareEur: 80
    isApproximate: true
places:
  - id: pico-do-arieiro
    name: Pico do Arieiro
    nameKo: 피쿠 두 아리에이루
    kind: viewpoint
    lat: 32.73556
    lng: -16.92889
    visitMinutes: 180
    description: {en: "Drive up for sunrise above the clouds", ko: "차로 올라 보는 구름 위 일출"}
  - id: monte-cable-car
    name: Monte Cable Car
    nameKo: 몬트 케이블카
    kind: ride
    lat: 32.66134
    lng: -16.90119
    visitMinutes: 150
    description: {en: "Up to gardens, down by wicker sledge", ko: "올라갈 땐 케이블카, 올 땐 썰매"}
  - id: cabo-girao
    name: Cabo Girão
    nameKo: 카부 지랑
    kind: viewpoint
    lat: 32.65649
    lng: -17.00446
    visitMinutes: 40
    description: {en: "A glass floor 580 metres above the sea", ko: "해발 580m의 유리 전망대"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 마데이라 식물원
    kind: park
    lat: 32.66222
    lng: -16.89583
    visitMinutes: 90
    description: {en: "Patterned beds above the bay", ko: "바다 위 기하학 무늬 화단"}
  - id: funchal-cathedral
    name: Funchal Cathedral
    nameKo: 푼샬 대성당
    kind: church
    lat: 32.64817
    lng: -16.90825
    visitMinutes: 25
    description: {en: "A ceiling of inlaid island cedar", ko: "섬 삼나무로 짠 천장"}
  - id: cr7-museum
    name: CR7 Museum
    nameKo: CR7 박물관
    kind: museum
    lat: 32.64409
    lng: -16.91385
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Ronaldo's trophies in his home town", ko: "호날두 고향의 트로피 전시관"}
  - id: monte-palace-garden
    name: Monte Palace Garden
    nameKo: 몬트 팰리스 정원
    kind: park
    lat: 32.67585
    lng: -16.90101
    visitMinutes: 120
    description: {en: "Waterfalls, tiles and koi ponds", ko: "폭포와 타일이 있는 열대 정원"}
  - id: pico-ruivo
    name: Pico Ruivo
    nameKo: 피쿠 후이부
    kind: nature
    lat: 32.75873
    lng: -16.94226
    visitMinutes: 240
    isExcursion: true
    description: {en: "The island's summit, by a paved trail", ko: "돌길로 오르는 섬의 최고봉"}
  - id: barreirinha-bar-cafe
    name: Barreirinha Bar Café
    kind: bar
    lat: 32.64702
    lng: -16.89734
    visitMinutes: 45
    description: {en: "Poncha above the sea", ko: "바다 위에서 마시는 폰샤"}
  - id: mercado-dos-lavradores
    name: Mercado dos Lavradores
    nameKo: 라브라도르스 시장
    kind: market
    lat: 32.64866
    lng: -16.90381
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Flowers and fruit; ask the price first", ko: "열대 과일은 값을 먼저 물어봐요"}
