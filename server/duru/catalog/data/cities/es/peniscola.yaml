id: peniscola
name: Peñíscola
nameKo: 페니스콜라
localName: Peníscola
country: ES
area: southern
lat: 40.3585
lng: 0.4065
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, history, villages]
scene: castle
palette: sunrise
description:
  en: A Templar castle and a white town share one rock in the sea. A deposed pope held out here until his death.
  ko: 바다로 튀어나온 바위 위에 템플 기사단의 성이 있어요. 성 아래로 긴 백사장이 이어져요.
activities:
  - {en: Papa Luna's castle, ko: 파파 루나 성}
  - {en: North beach, ko: 북쪽 해변}
nearby:
  - {name: Benicarló, nameKo: 베니카를로, lat: 40.4165, lng: 0.4271, travelMinutes: 20}
connections:
  - id: valencia-peniscola-train
    mode: train
    operatorId: renfe
    calls: {valencia: 0, peniscola: 150}
    fareEur: 16
    isPassCovered: true
    reservationEur: 4
    changeAt: [Benicarló-Peñíscola]
    isApproximate: true
  - id: barcelona-peniscola-train
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, tarragona: 70, peniscola: 190}
    fareEur: 22
    isPassCovered: true
    reservationEur: 4
    changeAt: [Benicarló-Peñíscola]
    isApproximate: true
places:
  - id: peniscola-castle
    name: Peñíscola Castle
    nameKo: 페니스콜라 성
    kind: castle
    lat: 40.3588
    lng: 0.40793
    visitMinutes: 75
    description: {en: "The Templar keep of Papa Luna", ko: "교황이 숨어 살던 기사단의 성"}
  - id: north-beach
    name: North Beach
    nameKo: 북쪽 해변
    localName: Platja Nord
    kind: beach
    lat: 40.3679
    lng: 0.40461
    visitMinutes: 120
    description: {en: "Five kilometres with a castle view", ko: "성을 바라보는 5km 백사장"}
  - id: lighthouse
    name: Lighthouse
    nameKo: 페니스콜라 등대
    kind: viewpoint
    lat: 40.35833
    lng: 0.40833
    visitMinutes: 20
    description: {en: "White tower on the cliff by the castle", ko: "성 옆 절벽의 하얀 등대"}
  - id: sea-museum
    name: Sea Museum
    nameKo: 바다 박물관
    localName: Museu de la Mar
    kind: museum
    lat: 40.3573
    lng: 0.40819
    visitMinutes: 25
    description: {en: "Fishing life, on the ramparts", ko: "성벽 위 작은 어업 박물관"}
  - id: casa-jaime
    name: Casa Jaime
    kind: restaurant
    lat: 40.36339
    lng: 0.4026
    visitMinutes: 75
    bookAhead: true
    description: {en: "A fishing family's rice dishes", ko: "어부 집안의 쌀 요리"}
  - id: mercadillo-de-peniscola
    name: Mercadillo de Peñíscola
    nameKo: 페니스콜라 장터
    kind: market
    lat: 40.35896
    lng: 0.40317
    visitMinutes: 45
