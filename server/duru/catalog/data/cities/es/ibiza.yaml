id: ibiza
name: Ibiza
nameKo: 이비사
localName: Eivissa
aliases: [이비자]
country: ES
area: southern
lat: 38.909
lng: 1.435
timezone: Europe/Madrid
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [nightlife, beach]
scene: white-village
palette: night
description:
  en: The world's best-known clubs share an island with pine-backed coves. A walled citadel crowns the harbour.
  ko: 낮에는 투명한 해변, 밤에는 세계적인 클럽이 기다려요. 성벽 위 구시가의 노을도 놓치지 마세요.
activities:
  - {en: Club nights, ko: 클럽}
  - {en: Dalt Vila, ko: 달트 빌라}
  - {en: Formentera, ko: 포르멘테라섬}
nearby:
  - {name: Formentera, nameKo: 포르멘테라섬, lat: 38.733, lng: 1.417, travelMinutes: 30}
connections:
  - id: palma-ibiza-ferry
    mode: ferry
    operatorId: balearia
    calls: {palma: 0, ibiza: 135}
    fareEur: 60
    isApproximate: true
  - id: valencia-ibiza-ferry
    mode: ferry
    operatorId: balearia
    calls: {valencia: 0, ibiza: 315}
    fareEur: 65
    isApproximate: true
  - id: barcelona-ibiza-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, ibiza: 65}
    fareEur: 60
    isApproximate: true
  - id: madrid-ibiza-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, ibiza: 75}
    fareEur: 70
    isApproximate: true
