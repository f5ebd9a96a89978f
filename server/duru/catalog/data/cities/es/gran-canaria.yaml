id: gran-canaria
name: Gran Canaria
nameKo: 그란카나리아
localName: Las Palmas de Gran Canaria
aliases: [Las Palmas, 라스팔마스]
country: ES
area: southern
lat: 28.11
lng: -15.42
timezone: Atlantic/Canary
rank: 350
nights: {min: 3, usual: 4, max: 6}
bestMonths: [1, 2, 3, 4, 10, 11, 12]
suits: [couple, family, friends]
tastes: [beach, nature]
scene: beach
palette: golden
description:
  en: Las Palmas has a reef-sheltered beach in the middle of town. Dunes lie to the south and crags inland.
  ko: 도심 해변과 사막 같은 모래 언덕을 함께 만나는 섬이에요. 한국 원양어선의 기지였던 곳이에요.
activities:
  - {en: Las Canteras, ko: 라스 칸테라스 해변}
  - {en: Maspalomas dunes, ko: 마스팔로마스 사구}
  - {en: Roque Nublo, ko: 로케 누블로}
nearby:
  - {name: Maspalomas, nameKo: 마스팔로마스, lat: 27.7606, lng: -15.586, travelMinutes: 60}
connections:
  - id: madrid-gran-canaria-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, gran-canaria: 170}
    fareEur: 110
    isApproximate: true
  - id: barcelona-gran-canaria-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, gran-canaria: 210}
    fareEur: 100
    isApproximate: true
  - id: tenerife-gran-canaria-ferry
    mode: ferry
    operatorId: fred-olsen
    calls: {tenerife: 0, gran-canaria: 110}
    fareEur: 50
    isApproximate: true
places:
  - id: las-canteras
    name: Las Canteras
    nameKo: 라스 칸테라스 해변
    kind: beach
    lat: 28.14
    lng: -15.43611
    visitMinutes: 180
    description: {en: "A reef keeps the city beach calm", ko: "암초가 파도를 막는 도심 해변"}
  - id: maspalomas-dunes
    name: Maspalomas Dunes
    nameKo: 마스팔로마스 사구
    kind: nature
    lat: 27.7417
    lng: -15.5853
    visitMinutes: 240
    isExcursion: true
    description: {en: "Sahara-like sand running to the sea", ko: "바다로 이어지는 모래 언덕"}
  - id: casa-de-colon
    name: Casa de Colón
    nameKo: 콜럼버스의 집
    kind: museum
    lat: 28.10139
    lng: -15.41417
    visitMinutes: 60
    description: {en: "Patios where Columbus stopped over", ko: "콜럼버스가 들렀던 총독 저택"}
  - id: santa-ana-cathedral
    name: Santa Ana Cathedral
    nameKo: 산타 아나 대성당
    kind: church
    lat: 28.10083
    lng: -15.41472
    visitMinutes: 40
    description: {en: "Palm-like columns in old Vegueta", ko: "야자수 같은 기둥의 대성당"}
  - id: que-leche
    name: Qué Leche
    kind: restaurant
    lat: 28.10423
    lng: -15.417
    visitMinutes: 75
    bookAhead: true
    description: {en: "Creative sharing plates in Triana", ko: "트리아나의 창작 요리"}
  - id: vegueta-market
    name: Vegueta Market
    nameKo: 베게타 시장
    kind: market
    lat: 28.10255
    lng: -15.41339
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The island's oldest market", ko: "섬에서 가장 오래된 시장"}
