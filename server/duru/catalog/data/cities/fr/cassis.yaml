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
