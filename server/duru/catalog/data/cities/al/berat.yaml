id: berat
name: Berat
nameKo: 베라트
localName: Berat
country: AL
area: eastern
lat: 40.7047
lng: 19.9497
timezone: Europe/Tirane
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [villages, history]
scene: white-village
palette: golden
description:
  en: White Ottoman houses stack up the hill, window upon window. Families still live inside the castle.
  ko: 하얀 집들이 언덕에 층층이 쌓인 천 개의 창문 마을이에요. 성안에는 지금도 사람이 살아요.
activities:
  - {en: Berat Castle, ko: 베라트성}
  - {en: Mangalem, ko: 망갈렘 지구}
nearby:
  - {name: Apollonia, nameKo: 아폴로니아, lat: 40.7217, lng: 19.4727, travelMinutes: 75}
connections:
  - id: tirana-berat-bus
    mode: bus
    operatorId: albania-intercity
    calls: {tirana: 0, berat: 130}
    fareEur: 5
    isApproximate: true
  - id: berat-sarande-bus
    mode: bus
    operatorId: albania-intercity
    calls: {berat: 0, sarande: 250}
    fareEur: 16
    isApproximate: true
places:
  - id: berat-castle
    name: Berat Castle
    nameKo: 베라트성
    kind: castle
    lat: 40.708
    lng: 19.945
    visitMinutes: 120
    description: {en: "A living quarter inside the walls", ko: "지금도 사람이 사는 성채"}
  - id: onufri-museum
    name: Onufri Museum
    nameKo: 오누프리 성화 박물관
    kind: museum
    lat: 40.709
    lng: 19.945
    visitMinutes: 45
    description: {en: "Icons in a famous shade of red", ko: "특유의 붉은색 성화"}
  - id: gorica-bridge
    name: Gorica Bridge
    nameKo: 고리차 다리
    kind: viewpoint
    lat: 40.70296
    lng: 19.94477
    visitMinutes: 30
    description: {en: "Look back at the thousand windows", ko: "천 개의 창문이 보이는 다리"}
  - id: halveti-tekke
    name: Halveti Tekke
    nameKo: 할베티 테케
    kind: church
    lat: 40.706
    lng: 19.9525
    visitMinutes: 20
    description: {en: "A painted, gilded dervish ceiling", ko: "채색 천장이 화려한 수도원"}
  - id: mangalemi
    name: Mangalemi
    nameKo: 망갈레미
    kind: restaurant
    lat: 40.70469
    lng: 19.9484
    visitMinutes: 75
