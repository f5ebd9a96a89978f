id: amalfi
name: Amalfi
nameKo: 아말피
localName: Amalfi
aliases: [아말피 해안]
country: IT
area: southern
lat: 40.634
lng: 14.6027
timezone: Europe/Rome
rank: 77
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, history, villages]
scene: cliffs
palette: sunrise
description:
  en: A former sea power tucked into a ravine of lemon terraces. Its striped cathedral tops a grand stair.
  ko: 레몬밭 골짜기에 자리한 옛 해상 공화국이에요. 대성당 계단에 앉아 레몬 셔벗을 맛봐요.
activities:
  - {en: Cathedral, ko: 아말피 대성당}
  - {en: Ravello gardens, ko: 라벨로 정원}
  - {en: Lemon sorbet, ko: 레몬 셔벗}
nearby:
  - {name: Ravello, nameKo: 라벨로, lat: 40.6492, lng: 14.6117, travelMinutes: 30}
  - {name: Positano, nameKo: 포지타노, lat: 40.6293, lng: 14.4866, travelMinutes: 25}
places:
  - id: amalfi-cathedral
    name: Amalfi Cathedral
    nameKo: 아말피 대성당
    kind: church
    lat: 40.63444
    lng: 14.60306
    visitMinutes: 50
    description: {en: "Striped façade and the Cloister of Paradise", ko: "줄무늬 정면과 천국의 회랑"}
  - id: atrani
    name: Atrani
    nameKo: 아트라니
    kind: district
    lat: 40.6366
    lng: 14.60843
    visitMinutes: 60
    description: {en: "The tiny next-door village Escher drew", ko: "걸어서 가는 작은 이웃 마을"}
  - id: paper-museum
    name: Paper Museum
    nameKo: 종이 박물관
    localName: Museo della Carta
    kind: museum
    lat: 40.63971
    lng: 14.60014
    visitMinutes: 40
    description: {en: "Make a sheet in a medieval mill", ko: "중세 방앗간에서 종이 뜨기"}
  - id: amalfi-harbour
    name: Amalfi Harbour
    nameKo: 아말피 항구
    localName: Porto di Amalfi
    kind: viewpoint
    lat: 40.63172
    lng: 14.59706
    visitMinutes: 30
    description: {en: "Walk the pier to see the whole town", ko: "방파제 끝에서 보는 마을 전경"}
  - id: valle-delle-ferriere
    name: Valle delle Ferriere
    nameKo: 페리에레 계곡
    kind: nature
    lat: 40.649
    lng: 14.585
    visitMinutes: 240
    isExcursion: true
    description: {en: "Waterfalls beyond the lemon terraces", ko: "레몬밭 너머 폭포 트레킹"}
  - id: arsenal
    name: Arsenal
    nameKo: 아말피 조선소
    localName: Arsenale di Amalfi
    kind: museum
    lat: 40.63381
    lng: 14.60205
    visitMinutes: 30
    description: {en: "Vaults where the republic built galleys", ko: "해상 공화국이 배를 짓던 곳"}
  - id: roman-villa-of-minori
    name: Roman Villa of Minori
    nameKo: 미노리 로마 빌라
    kind: ruins
    lat: 40.65004
    lng: 14.62656
    visitMinutes: 40
    description: {en: "Seaside ruin near the Path of Lemons", ko: "레몬 길이 닿는 마을의 유적"}
  - id: emerald-grotto
    name: Emerald Grotto
    nameKo: 에메랄드 동굴
    localName: Grotta dello Smeraldo
    kind: nature
    lat: 40.615
    lng: 14.56694
    visitMinutes: 75
    description: {en: "A short boat ride to a green-lit cave", ko: "배로 다녀오는 초록빛 동굴"}
  - id: marina-grande
    name: Marina Grande
    kind: restaurant
    lat: 40.63374
    lng: 14.60354
    visitMinutes: 75
    bookAhead: true
    description: {en: "Seafood on a deck above the beach", ko: "해변 데크의 해산물 요리"}
  - id: la-taverna-del-duca
    name: La Taverna del Duca
    kind: restaurant
    lat: 40.63652
    lng: 14.60225
    visitMinutes: 75
    description: {en: "Scialatielli with clams on a small square", ko: "조개를 넣은 생면 파스타"}
  - id: donna-stella
    name: Donna Stella
    kind: restaurant
    lat: 40.63647
    lng: 14.60244
    visitMinutes: 75
    description: {en: "Pizza under a roof of lemon trees", ko: "레몬나무 아래에서 먹는 피자"}
  - id: sal-de-riso
    name: Sal De Riso
    nameKo: 살 데 리소
    kind: dessert
    lat: 40.64952
    lng: 14.62741
    visitMinutes: 30
    description: {en: "Ricotta and pear cake in Minori", ko: "미노리의 리코타 배 케이크"}
  - id: via-lorenzo-d-amalfi
    name: Via Lorenzo d'Amalfi
    nameKo: 로렌초 다말피 거리
    kind: shoppingStreet
    lat: 40.6348
    lng: 14.6023
    visitMinutes: 45
    description: {en: "Lemon sweets and handmade paper", ko: "레몬 과자와 수제 종이를 파는 거리"}
