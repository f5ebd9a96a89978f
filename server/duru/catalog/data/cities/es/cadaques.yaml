id: cadaques
name: Cadaqués
nameKo: 카다케스
localName: Cadaqués
country: ES
area: southern
lat: 42.2888
lng: 3.278
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [villages, art, beach, romance]
scene: white-village
palette: sunrise
description:
  en: A white fishing town cut off by wind-carved hills. Dalí lived and painted in the next cove.
  ko: 굽잇길 끝에 숨은 하얀 어촌이에요. 달리가 살던 바닷가 집이 그대로 남아 있어요.
activities:
  - {en: Dalí's house, ko: 달리의 집}
  - {en: Cap de Creus, ko: 크레우스곶}
nearby:
  - {name: Figueres, nameKo: 피게레스, lat: 42.267, lng: 2.961, travelMinutes: 60}
connections:
  - id: figueres-cadaques-bus
    mode: bus
    operatorId: moventis
    calls: {figueres: 0, cadaques: 60}
    fareEur: 6
    isApproximate: true
  - id: barcelona-cadaques-bus
    mode: bus
    operatorId: moventis
    calls: {barcelona: 0, cadaques: 165}
    fareEur: 25
    isApproximate: true
