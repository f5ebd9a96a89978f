id: varna
name: Varna
nameKo: 바르나
localName: Варна
country: BG
area: eastern
lat: 43.2047
lng: 27.9167
timezone: Europe/Sofia
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, history, nightlife]
scene: beach
palette: sunrise
description:
  en: A long seaside park runs above the Black Sea beaches. The museum holds some of the oldest worked gold.
  ko: 흑해 해변을 따라 긴 바다 정원이 이어져요. 박물관엔 인류 최초급 황금 유물이 있어요.
activities:
  - {en: Sea Garden, ko: 바다 정원}
  - {en: Ancient gold, ko: 황금 유물}
  - {en: Beaches, ko: 흑해 해변}
nearby:
  - {name: Nesebar, nameKo: 네세바르, lat: 42.6592, lng: 27.736, travelMinutes: 120}
  - {name: Balchik, nameKo: 발치크, lat: 43.4217, lng: 28.1585, travelMinutes: 55}
connections:
  - id: sofia-varna-bus
    mode: bus
    operatorId: union-ivkoni
    calls: {sofia: 0, veliko-tarnovo: 180, varna: 390}
    fareEur: 22
    isApproximate: true
  - id: plovdiv-varna-train
    mode: train
    operatorId: bdz
    calls: {plovdiv: 0, varna: 370}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
