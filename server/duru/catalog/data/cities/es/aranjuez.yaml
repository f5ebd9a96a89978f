id: aranjuez
name: Aranjuez
nameKo: 아란후에스
localName: Aranjuez
country: ES
area: southern
lat: 40.0345
lng: -3.605
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 10]
suits: [couple, family]
tastes: [history, nature, romance]
scene: forest
palette: autumn
description:
  en: The kings spent spring in these riverside gardens. Rodrigo's guitar concerto carries their name.
  ko: 아란후에스 협주곡의 무대가 된 왕실 정원이 있어요. 강가 가로수 길은 가을에 특히 고와요.
activities:
  - {en: Royal Palace, ko: 아란후에스 왕궁}
  - {en: Prince's Garden, ko: 왕자의 정원}
nearby:
  - {name: Madrid, nameKo: 마드리드, lat: 40.4169, lng: -3.7035, travelMinutes: 45}
connections:
  - id: madrid-aranjuez-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, aranjuez: 45}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
places:
  - id: royal-palace
    name: Royal Palace
    nameKo: 아란후에스 왕궁
    kind: palace
    lat: 40.03636
    lng: -3.60818
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "One room is made wholly of porcelain", ko: "도자기로 덮은 방이 있는 왕궁"}
  - id: prince-s-garden
    name: Prince's Garden
    nameKo: 왕자의 정원
    localName: Jardín del Príncipe
    kind: park
    lat: 40.0407
    lng: -3.59276
    visitMinutes: 90
    description: {en: "Riverside avenues and a Chinese pond", ko: "강변 가로수 길과 중국식 연못"}
  - id: island-garden
    name: Island Garden
    nameKo: 섬의 정원
    localName: Jardín de la Isla
    kind: park
    lat: 40.03973
    lng: -3.61101
    visitMinutes: 45
    description: {en: "Fountains on an island in the Tagus", ko: "강 가운데 섬의 분수 정원"}
  - id: royal-barge-museum
    name: Royal Barge Museum
    nameKo: 왕실 선박 박물관
    localName: Museo de Falúas Reales
    kind: museum
    lat: 40.04299
    lng: -3.60202
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Gilded boats for river parties", ko: "뱃놀이에 쓰던 황금 배"}
  - id: casa-jose
    name: Casa José
    kind: restaurant
    lat: 40.03195
    lng: -3.60508
    visitMinutes: 75
    bookAhead: true
    description: {en: "Vegetables from the royal market gardens", ko: "왕실 텃밭의 채소 요리"}
  - id: abastos-market
    name: Abastos Market
    nameKo: 아바스토스 시장
    kind: market
    lat: 40.03228
    lng: -3.60471
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Strawberries and asparagus in spring", ko: "봄철 딸기와 아스파라거스"}
