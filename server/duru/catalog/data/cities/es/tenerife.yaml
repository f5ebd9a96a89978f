id: tenerife
name: Tenerife
nameKo: 테네리페
localName: Santa Cruz de Tenerife
aliases: [Canary Islands, 카나리아 제도]
country: ES
area: southern
lat: 28.467
lng: -16.25
timezone: Atlantic/Canary
rank: 250
nights: {min: 3, usual: 4, max: 7}
bestMonths: [1, 2, 3, 4, 10, 11, 12]
suits: [couple, family, friends]
tastes: [nature, beach]
scene: cliffs
palette: dusk
description:
  en: Spain's highest peak rises from an island of year-round spring. Lava fields and laurel forest are hours apart.
  ko: 한겨울에도 봄 같은 화산섬이에요. 구름 위 테이데산과 윤식당의 가라치코 마을이 있어요.
activities:
  - {en: Mount Teide, ko: 테이데 화산}
  - {en: Garachico, ko: 가라치코}
  - {en: Anaga forest, ko: 아나가 숲}
nearby:
  - {name: Garachico, nameKo: 가라치코, lat: 28.3737, lng: -16.7634, travelMinutes: 100}
  - {name: La Laguna, nameKo: 라 라구나, lat: 28.4853, lng: -16.3201, travelMinutes: 35}
connections:
  - id: madrid-tenerife-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, tenerife: 175}
    fareEur: 110
    isApproximate: true
  - id: barcelona-tenerife-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, tenerife: 210}
    fareEur: 100
    isApproximate: true
places:
  - id: mount-teide
    name: Mount Teide
    nameKo: 테이데산
    kind: nature
    lat: 28.27264
    lng: -16.64361
    visitMinutes: 360
    bookAhead: true
    isExcursion: true
    description: {en: "Cable car above a sea of lava", ko: "용암 지대 위로 오르는 케이블카"}
  - id: la-laguna
    name: La Laguna
    nameKo: 라 라구나
    kind: district
    lat: 28.48889
    lng: -16.31611
    visitMinutes: 150
    description: {en: "Painted colonial streets, by tram", ko: "트램으로 가는 색색의 옛 수도"}
  - id: anaga
    name: Anaga
    nameKo: 아나가 숲
    kind: nature
    lat: 28.55
    lng: -16.2
    visitMinutes: 240
    isExcursion: true
    description: {en: "Misty laurel forest on sharp ridges", ko: "안개 낀 월계수 원시림"}
  - id: garachico
    name: Garachico
    nameKo: 가라치코
    kind: district
    lat: 28.3735
    lng: -16.764
    visitMinutes: 240
    isExcursion: true
    description: {en: "Lava pools in the Youn's Kitchen village", ko: "윤식당을 찍은 용암 수영장 마을"}
  - id: palmetum
    name: Palmetum
    nameKo: 팔메툼
    kind: park
    lat: 28.45194
    lng: -16.25583
    visitMinutes: 75
    description: {en: "A rubbish hill turned palm garden", ko: "바닷가 언덕의 야자수 식물원"}
  - id: museum-of-nature-and-archaeology
    name: Museum of Nature and Archaeology
    nameKo: 자연 고고학 박물관
    localName: Museo de Naturaleza y Arqueología
    kind: museum
    lat: 28.46395
    lng: -16.24947
    visitMinutes: 75
    description: {en: "Mummies of the native Guanches", ko: "원주민 관체족의 미라"}
  - id: la-hierbita
    name: La Hierbita
    kind: restaurant
    lat: 28.46617
    lng: -16.24975
    visitMinutes: 75
    description: {en: "Wrinkled potatoes and mojo in an old house", ko: "모호 소스와 주름 감자"}
  - id: la-recova
    name: La Recova
    nameKo: 아프리카 성모 시장
    kind: market
    lat: 28.46306
    lng: -16.25167
    visitMinutes: 45
    description: {en: "Tropical fruit and goat's cheese", ko: "열대 과일과 염소 치즈"}
