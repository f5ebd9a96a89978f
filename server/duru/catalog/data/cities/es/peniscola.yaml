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
