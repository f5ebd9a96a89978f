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
