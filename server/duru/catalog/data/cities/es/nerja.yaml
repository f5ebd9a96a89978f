id: nerja
name: Nerja
nameKo: 네르하
localName: Nerja
aliases: [Frigiliana, 프리힐리아나]
country: ES
area: southern
lat: 36.7455
lng: -3.8765
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, villages, romance]
scene: white-village
palette: noon
description:
  en: The Balcony of Europe juts out between small sandy coves. White Frigiliana is just up the hill.
  ko: 유럽의 발코니에 서면 지중해가 가득 펼쳐져요. 하얀 마을 프리힐리아나와 함께 둘러봐요.
activities:
  - {en: Balcony of Europe, ko: 유럽의 발코니}
  - {en: Frigiliana, ko: 프리힐리아나}
  - {en: Nerja Cave, ko: 네르하 동굴}
nearby:
  - {name: Frigiliana, nameKo: 프리힐리아나, lat: 36.791, lng: -3.895, travelMinutes: 20}
connections:
  - id: malaga-nerja-bus
    mode: bus
    operatorId: alsa
    calls: {malaga: 0, nerja: 70}
    fareEur: 5
    isApproximate: true
  - id: granada-nerja-bus
    mode: bus
    operatorId: alsa
    calls: {granada: 0, nerja: 120}
    fareEur: 12
    isApproximate: true
