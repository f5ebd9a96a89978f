id: pula
name: Pula
nameKo: 풀라
localName: Pula
aliases: [Pola]
country: HR
area: southern
lat: 44.8704
lng: 13.8456
timezone: Europe/Zagreb
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, family, friends]
tastes: [history, beach]
scene: ruins
palette: noon
description:
  en: A Roman arena stands almost whole beside the harbour. Rocky coves begin just south of town.
  ko: 항구 옆에 로마 원형 경기장이 거의 온전히 남아 있어요. 남쪽 해안엔 맑은 만이 이어져요.
activities:
  - {en: Roman Arena, ko: 풀라 아레나}
  - {en: Cape Kamenjak, ko: 카메냐크 곶}
  - {en: Brijuni Islands, ko: 브리유니 군도}
nearby:
  - {name: Rovinj, nameKo: 로빈, lat: 45.0819, lng: 13.6346, travelMinutes: 40}
places:
  - id: pula-arena
    name: Pula Arena
    nameKo: 풀라 아레나
    kind: ruins
    lat: 44.873
    lng: 13.85
    visitMinutes: 75
    description: {en: "Its outer wall is still complete", ko: "외벽이 온전한 로마 원형 경기장"}
  - id: temple-of-augustus
    name: Temple of Augustus
    nameKo: 아우구스투스 신전
    kind: ruins
    lat: 44.8702
    lng: 13.84185
    visitMinutes: 20
    description: {en: "Two thousand years on the forum", ko: "2천 년째 광장을 지키는 신전"}
  - id: arch-of-the-sergii
    name: Arch of the Sergii
    nameKo: 세르기우스 개선문
    kind: landmark
    lat: 44.86828
    lng: 13.84694
    visitMinutes: 10
    description: {en: "A widow's monument from 27 BC", ko: "기원전에 세운 황금의 문"}
  - id: brijuni-islands
    name: Brijuni Islands
    nameKo: 브리유니 군도
    kind: nature
    lat: 44.9186
    lng: 13.7672
    visitMinutes: 270
    isExcursion: true
    description: {en: "Tito's island retreat, by boat from Fažana", ko: "티토의 별장이 있던 국립공원"}
  - id: pizzeria-jupiter
    name: Pizzeria Jupiter
    nameKo: 유피테르
    kind: restaurant
    lat: 44.8711
    lng: 13.84608
    visitMinutes: 75
    description: {en: "Wood-fired pizza near the arena", ko: "아레나 근처의 화덕 피자"}
  - id: pula-market
    name: Pula Market
    nameKo: 풀라 시장
    kind: market
    lat: 44.86708
    lng: 13.84917
    visitMinutes: 30
    description: {en: "Fish and olive oil in a 1903 iron hall", ko: "1903년 철골 건물의 시장"}
