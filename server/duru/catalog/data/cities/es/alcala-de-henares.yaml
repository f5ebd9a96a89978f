id: alcala-de-henares
name: Alcalá de Henares
nameKo: 알칼라 데 에나레스
localName: Alcalá de Henares
country: ES
area: southern
lat: 40.4822
lng: -3.365
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, family]
tastes: [history, food]
scene: old-town
palette: sunrise
description:
  en: Cervantes was born on its long arcaded street. Storks nest on the roofs of the old university.
  ko: 돈키호테를 쓴 세르반테스의 고향이에요. 오래된 대학 지붕마다 황새가 둥지를 틀어요.
activities:
  - {en: Cervantes' house, ko: 세르반테스 생가}
  - {en: University, ko: 알칼라 대학}
nearby:
  - {name: Madrid, nameKo: 마드리드, lat: 40.4169, lng: -3.7035, travelMinutes: 40}
connections:
  - id: madrid-alcala-de-henares-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, alcala-de-henares: 38}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
places:
  - id: university-of-alcala
    name: University of Alcalá
    nameKo: 알칼라 대학
    kind: landmark
    lat: 40.48286
    lng: -3.36307
    visitMinutes: 60
    description: {en: "The hall of the Cervantes Prize", ko: "세르반테스상 시상식이 열리는 곳"}
  - id: cervantes-birthplace
    name: Cervantes' Birthplace
    nameKo: 세르반테스 생가
    kind: museum
    lat: 40.48212
    lng: -3.36702
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Quixote and Sancho sit on the bench outside", ko: "문 앞 벤치에 앉은 돈키호테"}
  - id: alcala-cathedral
    name: Alcalá Cathedral
    nameKo: 알칼라 대성당
    kind: church
    lat: 40.48053
    lng: -3.36926
    visitMinutes: 30
    description: {en: "Raised over two child martyrs' tomb", ko: "두 어린 순교자의 무덤 위 성당"}
  - id: laredo-palace
    name: Laredo Palace
    nameKo: 라레도 궁전
    kind: palace
    lat: 40.48784
    lng: -3.36392
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A neo-Mudéjar fantasy near the station", ko: "역 근처의 이슬람풍 저택"}
  - id: el-casino
    name: El Casino
    kind: restaurant
    lat: 40.48231
    lng: -3.36357
    visitMinutes: 75
  - id: diogenes
    name: Diógenes
    kind: store
    lat: 40.48264
    lng: -3.36532
    visitMinutes: 25
