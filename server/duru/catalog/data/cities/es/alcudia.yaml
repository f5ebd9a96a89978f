id: alcudia
name: Alcúdia
nameKo: 알쿠디아
localName: Alcúdia
country: ES
area: southern
lat: 39.8527
lng: 3.121
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, history, nature]
scene: beach
palette: spring
description:
  en: Medieval walls stand between two shallow bays in northern Mallorca. The Formentor cliffs are close by.
  ko: 얕고 맑은 해변이 길게 이어지는 마요르카 북부 마을이에요. 포르멘토르곶도 가까워요.
activities:
  - {en: Muro beach, ko: 무로 해변}
  - {en: Town walls, ko: 성벽 걷기}
  - {en: Cap Formentor, ko: 포르멘토르곶}
nearby:
  - {name: Pollença, nameKo: 포옌사, lat: 39.8768, lng: 3.0163, travelMinutes: 25}
connections:
  - id: palma-alcudia-bus
    mode: bus
    operatorId: tib
    calls: {palma: 0, alcudia: 60}
    fareEur: 7
    isApproximate: true
