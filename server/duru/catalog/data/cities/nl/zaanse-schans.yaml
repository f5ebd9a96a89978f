id: zaanse-schans
name: Zaanse Schans
nameKo: 잔세스칸스
localName: Zaanse Schans
aliases: [잔담, Zaandam, 풍차 마을]
country: NL
area: western
lat: 52.4739
lng: 4.8164
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [villages, history]
scene: canal
palette: noon
description:
  en: Working windmills saw wood and grind spice along the Zaan. Green houses hold cheese and clog makers.
  ko: 강변의 풍차가 지금도 돌며 나무를 켜고 향신료를 빻아요. 치즈와 나막신 공방도 있어요.
activities:
  - {en: Windmills, ko: 풍차}
  - {en: Cheese farm, ko: 치즈 농장}
  - {en: Clog workshop, ko: 나막신 공방}
nearby:
  - {name: Zaandam, nameKo: 잔담, lat: 52.4385, lng: 4.8264, travelMinutes: 20}
  - {name: Volendam, nameKo: 볼렌담, lat: 52.4945, lng: 5.075, travelMinutes: 25}
passInfo:
  mainStation: Zaandijk Zaanse Schans
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
connections:
  - id: amsterdam-zaanse-schans-sprinter
    mode: train
    operatorId: ns
    service: Sprinter
    calls: {amsterdam: 0, zaanse-schans: 18}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
places:
  - id: zaanse-schans
    name: Zaanse Schans
    nameKo: 잔세스칸스 마을
    kind: district
    lat: 52.47389
    lng: 4.81639
    visitMinutes: 90
    description: {en: "Free to wander; mills charge separately", ko: "산책은 무료, 풍차 입장은 별도"}
  - id: de-kat
    name: De Kat
    nameKo: 더 카트 풍차
    kind: landmark
    lat: 52.475
    lng: 4.81778
    visitMinutes: 30
    description: {en: "Climb inside a mill that grinds pigment", ko: "물감 재료를 빻는 풍차"}
  - id: het-jonge-schaap
    name: Het Jonge Schaap
    nameKo: 헷 용어 스하프 풍차
    kind: landmark
    lat: 52.47611
    lng: 4.81667
    visitMinutes: 30
    description: {en: "Wind-driven saws cut whole logs", ko: "바람으로 통나무를 켜는 풍차"}
  - id: zaans-museum
    name: Zaans Museum
    nameKo: 잔스 박물관
    kind: museum
    lat: 52.4737
    lng: 4.82217
    visitMinutes: 75
    description: {en: "Includes an old biscuit and chocolate line", ko: "옛 과자 공장이 있는 박물관"}
  - id: de-kraai
    name: De Kraai
    nameKo: 더 크라이
    kind: restaurant
    lat: 52.4738
    lng: 4.8207
    visitMinutes: 45
    description: {en: "Dutch pancakes in a grain barn", ko: "곡물 창고에서 먹는 팬케이크"}
  - id: catharina-hoeve-cheese-farm
    name: Catharina Hoeve Cheese Farm
    nameKo: 카타리나 치즈 농장
    kind: store
    lat: 52.474
    lng: 4.8185
    visitMinutes: 30
    description: {en: "Free tastings of young and aged Gouda", ko: "하우다 치즈 무료 시식"}
