id: cassis
name: Cassis
nameKo: 카시스
localName: Cassis
aliases: [까시]
country: FR
area: western
lat: 43.2148
lng: 5.5381
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, nature, villages]
scene: cliffs
palette: golden
description:
  en: A pastel fishing port lies under a huge red cape. Boats and trails lead to the finest calanques.
  ko: 붉은 절벽 아래 파스텔빛 어촌이에요. 배를 타거나 걸어서 칼랑크를 만나러 가요.
activities:
  - {en: Calanque cruise, ko: 칼랑크 유람선}
  - {en: Cap Canaille, ko: 카나유곶}
nearby:
  - {name: Marseille, nameKo: 마르세유, lat: 43.2965, lng: 5.374, travelMinutes: 40}
  - {name: La Ciotat, nameKo: 라시오타, lat: 43.1748, lng: 5.6045, travelMinutes: 20}
connections:
  - id: marseille-cassis-bus
    mode: bus
    operatorId: zou
    calls: {marseille: 0, cassis: 45}
    fareEur: 3
    isApproximate: true
places:
  - id: calanque-de-port-miou
    name: Calanque de Port-Miou
    nameKo: 포르미우 칼랑크
    kind: nature
    lat: 43.20556
    lng: 5.51528
    visitMinutes: 120
    description: {en: "The nearest inlet, lined with yachts", ko: "요트가 늘어선 가장 가까운 만"}
  - id: calanque-den-vau
    name: Calanque d'En-Vau
    nameKo: 앙보 칼랑크
    kind: nature
    lat: 43.2022
    lng: 5.4981
    visitMinutes: 240
    isExcursion: true
    description: {en: "A rough hike to the most dramatic cove", ko: "걸어서 닿는 가장 멋진 만"}
  - id: cap-canaille
    name: Cap Canaille
    nameKo: 카나유곶
    kind: viewpoint
    lat: 43.1947
    lng: 5.54943
    visitMinutes: 60
    description: {en: "Red cliffs nearly 400 m above the sea", ko: "바다 위 400m의 붉은 절벽"}
  - id: port-of-cassis
    name: Port of Cassis
    nameKo: 카시스 항구
    kind: district
    lat: 43.214
    lng: 5.5369
    visitMinutes: 45
    description: {en: "Calanque boats leave from the quay", ko: "칼랑크 유람선이 떠나는 부두"}
  - id: la-presquile
    name: La Presqu'île
    kind: restaurant
    lat: 43.20558
    lng: 5.51868
    visitMinutes: 75
    description: {en: "Mediterranean fish, facing the red cape", ko: "붉은 곶을 보며 먹는 생선 요리"}
