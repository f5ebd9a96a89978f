id: berat
name: Berat
nameKo: 베라트
localName: Berat
country: AL
area: eastern
lat: 40.7047
lng: 19.9497
timezone: Europe/Tirane
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [villages, history]
scene: white-village
palette: golden
description:
  en: White Ottoman houses stack up the hill, window upon window. Families still live inside the castle.
  ko: 하얀 집들이 언덕에 층층이 쌓인 천 개의 창문 마을이에요. 성안에는 지금도 사람이 살아요.
activities:
  - {en: Berat Castle, ko: 베라트성}
  - {en: Mangalem, ko: 망갈렘 지구}
nearby:
  - {name: Apollonia, nameKo: 아폴로니아, lat: 40.7217, lng: 19.4727, travelMinutes: 75}
connections:
  - id: tirana-berat-bus
    mode: bus
    operatorId: albania-intercity
    calls: {tirana: 0, berat: 130}
    fareEur: 5
    isApproximate: true
  - id: berat-sarande-bus
    mode: bus
    operatorId: albania-intercity
    calls: {berat: 0, sarande: 250}
    fareEur: 16
    isApproximate: true
