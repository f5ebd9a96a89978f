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
