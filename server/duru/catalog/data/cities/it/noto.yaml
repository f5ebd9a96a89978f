id: noto
name: Noto
nameKo: 노토
localName: Noto
country: IT
area: southern
lat: 36.891
lng: 15.0705
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [art, history, villages]
scene: cathedral
palette: sunset
description:
  en: Rebuilt in one baroque sweep after the 1693 earthquake. Its main street turns apricot in the late sun.
  ko: 대지진 뒤 통째로 다시 지은 바로크 마을이에요. 늦은 오후면 거리가 살구빛으로 물들어요.
activities:
  - {en: Baroque corso, ko: 바로크 거리}
  - {en: Almond granita, ko: 아몬드 그라니타}
nearby:
  - {name: Syracuse, nameKo: 시라쿠사, lat: 37.061, lng: 15.2935, travelMinutes: 35}
connections:
  - id: catania-noto-bus
    mode: bus
    operatorId: interbus
    calls: {catania: 0, noto: 90}
    fareEur: 9
    isApproximate: true
