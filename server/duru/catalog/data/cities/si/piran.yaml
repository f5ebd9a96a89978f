id: piran
name: Piran
nameKo: 피란
localName: Piran
aliases: [Pirano]
country: SI
area: southern
lat: 45.5285
lng: 13.5684
timezone: Europe/Ljubljana
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [romance, beach, villages]
scene: harbour
palette: sunset
description:
  en: Venetian houses crowd a spit of land in the Adriatic. The town walls have the best seat for sunset.
  ko: 아드리아해로 뻗은 곶에 베네치아풍 집이 빼곡해요. 디어 마이 프렌즈에 나온 노을 명소예요.
activities:
  - {en: Town walls, ko: 성벽 노을}
  - {en: Tartini Square, ko: 타르티니 광장}
  - {en: Salt pans, ko: 염전}
nearby:
  - {name: Koper, nameKo: 코페르, lat: 45.5469, lng: 13.7294, travelMinutes: 40}
  - {name: Izola, nameKo: 이졸라, lat: 45.5369, lng: 13.6619, travelMinutes: 25}
connections:
  - id: piran-trieste-bus
    mode: bus
    operatorId: flixbus
    calls: {piran: 0, trieste: 75}
    fareEur: 9
    isApproximate: true
