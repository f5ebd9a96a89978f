id: trakai
name: Trakai
nameKo: 트라카이
localName: Trakai
country: LT
area: eastern
lat: 54.6453
lng: 24.9344
timezone: Europe/Vilnius
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature, romance]
scene: castle
palette: sunrise
description:
  en: Footbridges lead to a red castle on a lake island. The Karaim community bakes its kibinai pastries nearby.
  ko: 나무다리를 건너면 호수 섬 위에 붉은 성이 있어요. 카라임 전통 파이 키비나이도 맛보세요.
activities:
  - {en: Island Castle, ko: 트라카이성}
  - {en: Kibinai, ko: 키비나이}
nearby:
  - {name: Vilnius, nameKo: 빌뉴스, lat: 54.6828, lng: 25.2878, travelMinutes: 35}
connections:
  - id: vilnius-trakai-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, trakai: 33}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
