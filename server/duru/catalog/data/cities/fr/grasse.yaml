id: grasse
name: Grasse
nameKo: 그라스
localName: Grasse
country: FR
area: western
lat: 43.658
lng: 6.9235
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 8, 9]
suits: [solo, couple, friends]
tastes: [shopping, villages]
scene: hill-town
palette: sunset
description:
  en: Rose and jasmine fields made this the capital of perfume. Blend a bottle of your own.
  ko: 장미와 재스민이 키운 향수의 수도예요. 공방에서 나만의 향수를 만들어 보세요.
activities:
  - {en: Perfume workshop, ko: 향수 만들기}
  - {en: Perfume museum, ko: 향수 박물관}
nearby:
  - {name: Gourdon, nameKo: 구르동, lat: 43.72, lng: 6.979, travelMinutes: 25}
  - {name: Cannes, nameKo: 칸, lat: 43.5513, lng: 7.016, travelMinutes: 28}
connections:
  - id: grasse-nice-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grasse: 0, cannes: 28, antibes: 42, nice: 68}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
