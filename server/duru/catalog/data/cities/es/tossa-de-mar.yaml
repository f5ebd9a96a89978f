id: tossa-de-mar
name: Tossa de Mar
nameKo: 토사 데 마르
localName: Tossa de Mar
aliases: [Costa Brava, 코스타 브라바]
country: ES
area: southern
lat: 41.719
lng: 2.932
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, villages, romance]
scene: beach
palette: golden
description:
  en: Medieval towers run right down to the sand on the Costa Brava. Glass-bottomed boats visit the coves.
  ko: 중세 성벽이 해변까지 내려온 마을이에요. 드라마 푸른 바다의 전설을 여기서 찍었어요.
activities:
  - {en: Vila Vella walls, ko: 빌라 베야 성벽}
  - {en: Cove boat, ko: 해안 보트}
nearby:
  - {name: Girona, nameKo: 지로나, lat: 41.985, lng: 2.825, travelMinutes: 60}
connections:
  - id: barcelona-tossa-de-mar-bus
    mode: bus
    operatorId: moventis
    calls: {barcelona: 0, tossa-de-mar: 80}
    fareEur: 14
    isApproximate: true
  - id: girona-tossa-de-mar-bus
    mode: bus
    operatorId: moventis
    calls: {girona: 0, tossa-de-mar: 75}
    fareEur: 8
    changeAt: [Lloret de Mar]
    isApproximate: true
