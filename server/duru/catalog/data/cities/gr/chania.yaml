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
places:
  - id: venetian-harbour
    name: Venetian Harbour
    nameKo: 베네치아 항구
    kind: district
    lat: 35.51737
    lng: 24.0178
    visitMinutes: 90
    description: {en: "A domed mosque on the curving quay", ko: "돔 모스크가 선 둥근 부두"}
  - id: chania-lighthouse
    name: Chania Lighthouse
    nameKo: 하니아 등대
    kind: landmark
    lat: 35.51949
    lng: 24.01672
    visitMinutes: 45
    description: {en: "Walk the sea wall at sunset", ko: "노을 질 때 걷는 방파제 끝"}
  - id: balos-lagoon
    name: Balos Lagoon
    nameKo: 발로스 라군
    kind: beach
    lat: 35.58
    lng: 23.59083
    visitMinutes: 480
    isExcursion: true
    description: {en: "Shallow turquoise, by boat from Kissamos", ko: "배로 가는 얕은 청록빛 석호"}
  - id: samaria-gorge
    name: Samaria Gorge
    nameKo: 사마리아 협곡
    kind: nature
    lat: 35.27111
    lng: 23.96139
    visitMinutes: 600
    isExcursion: true
    description: {en: "A 16 km descent, May to October", ko: "5~10월에 걷는 16km 협곡"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 하니아 고고학 박물관
    kind: museum
    lat: 35.51672
    lng: 24.03692
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Minoan finds in a new building", ko: "미노아 유물의 새 박물관"}
  - id: skridlof-street
    name: Skridlof Street
    nameKo: 스크리들로프 가죽 거리
    kind: shoppingStreet
    lat: 35.5146
    lng: 24.0185
    visitMinutes: 45
    description: {en: "The old leather lane, for bags and sandals", ko: "가방과 샌들을 파는 가죽 골목"}
