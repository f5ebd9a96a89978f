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
