id: larnaca
name: Larnaca
nameKo: 라르나카
localName: Λάρνακα
aliases: [Cyprus, 키프로스, 사이프러스]
country: CY
area: southern
lat: 34.913
lng: 33.637
timezone: Asia/Nicosia
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, family]
tastes: [beach, history]
scene: beach
palette: noon
description:
  en: A palm-lined beach runs past the church of St Lazarus. Flamingos winter on the salt lake by the airport.
  ko: 야자수 해변과 성 라자로 성당이 있는 키프로스의 관문이에요. 겨울엔 소금 호수에 홍학이 와요.
activities:
  - {en: St Lazarus, ko: 성 라자로 성당}
  - {en: Salt lake, ko: 소금 호수}
  - {en: Finikoudes, ko: 피니쿠데스 해변}
nearby:
  - {name: Ayia Napa, nameKo: 아이아 나파, lat: 34.9821, lng: 34.0018, travelMinutes: 60}
  - {name: Nicosia, nameKo: 니코시아, lat: 35.173, lng: 33.363, travelMinutes: 65}
connections:
  - id: athens-larnaca-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, larnaca: 100}
    fareEur: 110
    isApproximate: true
  - id: rome-larnaca-flight
    mode: flight
    operatorId: wizz-air
    calls: {rome: 0, larnaca: 185}
    fareEur: 80
    isApproximate: true
places:
  - id: church-of-st-lazarus
    name: Church of St Lazarus
    nameKo: 성 라자로 성당
    kind: church
    lat: 34.91167
    lng: 33.63472
    visitMinutes: 40
    description: {en: "Built over his second tomb", ko: "라자로의 두 번째 무덤 위 성당"}
  - id: larnaca-salt-lake
    name: Larnaca Salt Lake
    nameKo: 라르나카 소금 호수
    kind: nature
    lat: 34.9
    lng: 33.61667
    visitMinutes: 60
    description: {en: "Flamingos in winter, salt in summer", ko: "겨울엔 홍학, 여름엔 소금밭"}
  - id: hala-sultan-tekke
    name: Hala Sultan Tekke
    nameKo: 할라 술탄 테케
    kind: landmark
    lat: 34.88528
    lng: 33.61001
    visitMinutes: 30
    description: {en: "A mosque among palms on the lake", ko: "호숫가 야자 숲의 모스크"}
  - id: larnaca-castle
    name: Larnaca Castle
    nameKo: 라르나카 성
    kind: castle
    lat: 34.91052
    lng: 33.63769
    visitMinutes: 30
    description: {en: "At the end of the palm promenade", ko: "야자수 해변 끝의 작은 성"}
  - id: choirokoitia
    name: Choirokoitia
    nameKo: 히로키티아
    kind: ruins
    lat: 34.79673
    lng: 33.34372
    visitMinutes: 150
    isExcursion: true
    description: {en: "Round huts from 9,000 years ago", ko: "9천 년 전의 둥근 집터"}
  - id: militzis
    name: Militzis
    nameKo: 밀리치스
    kind: restaurant
    lat: 34.90795
    lng: 33.6375
    visitMinutes: 75
    description: {en: "Clay-oven lamb on the seafront", ko: "화덕에 구운 양고기 클레프티코"}
  - id: ermou-street
    name: Ermou Street
    nameKo: 에르무 거리
    kind: shoppingStreet
    lat: 34.91531
    lng: 33.63408
    visitMinutes: 60
    description: {en: "The main shopping street, behind the beach", ko: "해변 뒤편의 중심 쇼핑 거리"}
