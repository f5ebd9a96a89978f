id: chania
name: Chania
nameKo: 하니아
localName: Χανιά
aliases: [Crete, 크레타]
country: GR
area: southern
lat: 35.5165
lng: 24.018
timezone: Europe/Athens
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [beach, romance, food, nature]
scene: harbour
palette: sunset
description:
  en: A Venetian harbour curls out to a slender lighthouse. Western Crete's lagoons and gorges are day trips.
  ko: 베네치아 시대 항구와 등대가 아름다운 크레타의 도시예요. 분홍빛 모래 해변으로 떠나 보세요.
activities:
  - {en: Venetian harbour, ko: 베네치아 항구}
  - {en: Balos lagoon, ko: 발로스 라군}
  - {en: Samaria Gorge, ko: 사마리아 협곡}
nearby:
  - {name: Elafonisi, nameKo: 엘라포니시, lat: 35.271, lng: 23.541, travelMinutes: 120}
  - {name: Rethymno, nameKo: 레팀노, lat: 35.369, lng: 24.474, travelMinutes: 65}
connections:
  - id: athens-chania-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, chania: 55}
    fareEur: 75
    isApproximate: true
