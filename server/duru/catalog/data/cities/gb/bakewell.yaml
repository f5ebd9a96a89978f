id: bakewell
name: Bakewell
nameKo: 베이크웰
localName: Bakewell
aliases: [피크 디스트릭트, Peak District]
country: GB
area: western
lat: 53.2135
lng: -1.675
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, villages, history]
scene: forest
palette: autumn
description:
  en: The Peak District's market town is known for its almond pudding. Chatsworth is over the next hill.
  ko: 아몬드 푸딩으로 유명한 피크 디스트릭트의 마을이에요. 오만과 편견 속 저택이 가까워요.
activities:
  - {en: Chatsworth, ko: 채츠워스 하우스}
  - {en: Monsal Trail, ko: 몬살 트레일}
nearby:
  - {name: Castleton, nameKo: 캐슬턴, lat: 53.3432, lng: -1.7757, travelMinutes: 35}
  - {name: Buxton, nameKo: 벅스턴, lat: 53.259, lng: -1.911, travelMinutes: 30}
connections:
  - id: manchester-bakewell-northern
    mode: train
    operatorId: national-rail
    service: Northern
    calls: {manchester: 0, bakewell: 110}
    fareEur: 17
    isPassCovered: true
    changeAt: [Buxton]
    isApproximate: true
  - id: london-bakewell-east-midlands-railway
    mode: train
    operatorId: national-rail
    service: East Midlands Railway
    calls: {london: 0, bakewell: 175}
    fareEur: 60
    isPassCovered: true
    changeAt: [Chesterfield]
    isApproximate: true
places:
  - id: chatsworth-house
    name: Chatsworth House
    nameKo: 채츠워스 하우스
    kind: palace
    lat: 53.22778
    lng: -1.61
    visitMinutes: 210
    description: {en: "Mr Darcy's Pemberley in the 2005 film", ko: "영화 오만과 편견의 저택"}
  - id: haddon-hall
    name: Haddon Hall
    nameKo: 해든 홀
    kind: castle
    lat: 53.1939
    lng: -1.6498
    visitMinutes: 90
    description: {en: "A medieval manor with rose terraces", ko: "장미 테라스가 있는 중세 저택"}
  - id: monsal-dale
    name: Monsal Dale
    nameKo: 몬살 데일
    kind: nature
    lat: 53.24472
    lng: -1.73172
    visitMinutes: 90
    description: {en: "A viaduct on the old railway trail", ko: "옛 철길의 고가교와 계곡"}
  - id: old-house-museum
    name: Old House Museum
    nameKo: 올드 하우스 박물관
    kind: museum
    lat: 53.2135
    lng: -1.67984
    visitMinutes: 45
    description: {en: "Village life in a Tudor tax collector's home", ko: "튜더 시대 집의 생활사 전시"}
  - id: old-original-bakewell-pudding-shop
    name: Old Original Bakewell Pudding Shop
    nameKo: 베이크웰 푸딩 가게
    kind: cafe
    lat: 53.2137
    lng: -1.675
    visitMinutes: 45
    description: {en: "Warm almond pudding with custard", ko: "커스터드를 곁들인 아몬드 푸딩"}
