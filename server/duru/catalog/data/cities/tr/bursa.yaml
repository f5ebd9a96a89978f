id: bursa
name: Bursa
nameKo: 부르사
localName: Bursa
country: TR
area: southern
lat: 40.1839
lng: 29.0617
timezone: Europe/Istanbul
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, shopping]
scene: hill-town
palette: spring
description:
  en: The first great Ottoman capital still trades silk in its old inns. İskender kebab was invented here.
  ko: 오스만 제국의 옛 수도로 지금도 비단 시장이 열려요. 이스켄데르 케밥이 태어난 곳이에요.
activities:
  - {en: Grand Mosque, ko: 울루 자미}
  - {en: Silk bazaar, ko: 비단 시장}
  - {en: İskender kebab, ko: 이스켄데르 케밥}
nearby:
  - {name: İznik, nameKo: 이즈니크, lat: 40.4286, lng: 29.7211, travelMinutes: 80}
connections:
  - id: istanbul-bursa-ferry
    mode: ferry
    operatorId: budo
    calls: {istanbul: 0, bursa: 165}
    fareEur: 12
    changeAt: [Mudanya]
    isApproximate: true
  - id: istanbul-izmir-bus
    mode: bus
    operatorId: kamil-koc
    calls: {istanbul: 0, bursa: 150, izmir: 430}
    fareEur: 25
    isApproximate: true
places:
  - id: grand-mosque
    name: Grand Mosque
    nameKo: 울루 자미
    kind: church
    lat: 40.18389
    lng: 29.06194
    visitMinutes: 40
    description: {en: "Twenty domes and an indoor fountain", ko: "돔 스무 개와 실내 분수"}
  - id: green-mosque
    name: Green Mosque
    nameKo: 예실 자미
    kind: church
    lat: 40.18219
    lng: 29.07461
    visitMinutes: 30
    description: {en: "Early Ottoman tiles and carved marble", ko: "초기 오스만 타일의 걸작"}
  - id: green-tomb
    name: Green Tomb
    nameKo: 예실 튀르베
    kind: landmark
    lat: 40.18139
    lng: 29.07472
    visitMinutes: 20
    description: {en: "A sultan's turquoise octagon", ko: "청록 타일로 덮은 술탄의 묘"}
  - id: muradiye-complex
    name: Muradiye Complex
    nameKo: 무라디예 묘역
    kind: landmark
    lat: 40.19083
    lng: 29.04611
    visitMinutes: 45
    description: {en: "Princes' tombs in a quiet garden", ko: "정원 속 왕자들의 영묘"}
  - id: kebapci-iskender
    name: Kebapçı İskender
    nameKo: 케밥츠 이스켄데르
    kind: restaurant
    lat: 40.1833
    lng: 29.0653
    visitMinutes: 50
    description: {en: "The blue shop of the inventor's family", ko: "이스켄데르 케밥 원조 가문의 가게"}
  - id: koza-han
    name: Koza Han
    nameKo: 코자 한
    kind: market
    lat: 40.18433
    lng: 29.06353
    visitMinutes: 45
    description: {en: "Silk scarves round a 1491 courtyard", ko: "1491년 대상 숙소의 비단 시장"}
