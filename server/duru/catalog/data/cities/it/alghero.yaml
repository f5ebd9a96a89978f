id: alghero
name: Alghero
nameKo: 알게로
localName: Alghero
country: IT
area: southern
lat: 40.558
lng: 8.313
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, romance, nature]
scene: harbour
palette: golden
description:
  en: Sea walls circle a Sardinian town that still speaks Catalan. Boats run to a cavern under Capo Caccia.
  ko: 카탈루냐 말이 남아 있는 사르데냐의 성벽 마을이에요. 배를 타고 넵튠 동굴에 가 보세요.
activities:
  - {en: Rampart sunset, ko: 성벽 노을}
  - {en: Neptune's Grotto, ko: 넵튠 동굴}
  - {en: Maria Pia beach, ko: 마리아 피아 해변}
nearby:
  - {name: Bosa, nameKo: 보사, lat: 40.297, lng: 8.498, travelMinutes: 60}
connections:
  - id: milan-alghero-flight
    mode: flight
    operatorId: ryanair
    calls: {milan: 0, alghero: 75}
    fareEur: 55
    isApproximate: true
  - id: cagliari-alghero-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {cagliari: 0, alghero: 240}
    fareEur: 21
    isPassCovered: true
    changeAt: [Sassari]
    isApproximate: true
places:
  - id: neptune-s-grotto
    name: Neptune's Grotto
    nameKo: 넵튠 동굴
    kind: nature
    lat: 40.56485
    lng: 8.16014
    visitMinutes: 150
    bookAhead: true
    description: {en: "By boat, or down 654 cliff steps", ko: "배나 654계단으로 가는 바다 동굴"}
  - id: alghero-cathedral
    name: Alghero Cathedral
    nameKo: 알게로 대성당
    kind: church
    lat: 40.5592
    lng: 8.31278
    visitMinutes: 30
    description: {en: "Climb its Catalan Gothic bell tower", ko: "카탈루냐 고딕 양식의 종탑"}
  - id: nuraghe-palmavera
    name: Nuraghe Palmavera
    nameKo: 팔마베라 누라게
    kind: ruins
    lat: 40.59495
    lng: 8.24269
    visitMinutes: 45
    description: {en: "A Bronze Age tower village", ko: "청동기 시대의 돌탑 마을"}
  - id: san-michele
    name: San Michele
    nameKo: 산 미켈레 성당
    kind: church
    lat: 40.55724
    lng: 8.31433
    visitMinutes: 15
    description: {en: "The dome of multicoloured tiles", ko: "색색의 타일을 얹은 돔"}
  - id: san-francesco
    name: San Francesco
    nameKo: 산 프란체스코 성당
    kind: church
    lat: 40.55827
    lng: 8.31375
    visitMinutes: 20
    description: {en: "A sandstone cloister off the main lane", ko: "골목 안 사암 회랑"}
  - id: via-carlo-alberto
    name: Via Carlo Alberto
    nameKo: 카를로 알베르토 거리
    kind: shoppingStreet
    lat: 40.558
    lng: 8.3135
    visitMinutes: 45
    description: {en: "Red coral jewellers in the old town", ko: "구시가의 붉은 산호 보석 가게"}
