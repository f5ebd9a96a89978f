id: stykkisholmur
name: Stykkishólmur
nameKo: 스티키스홀무르
localName: Stykkishólmur
aliases: [Stykkisholmur, 스나이펠스네스, Snæfellsnes]
country: IS
area: northern
lat: 65.075
lng: -22.729
timezone: Atlantic/Reykjavik
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: harbour
palette: dusk
description:
  en: Bright timber houses face a bay of countless islets. It is the best base for Snæfellsnes and Kirkjufell.
  ko: 작은 섬이 가득한 만을 바라보는 항구 마을이에요. 스나이펠스네스 반도 여행의 거점이에요.
activities:
  - {en: Kirkjufell, ko: 키르큐펠}
  - {en: Lighthouse islet, ko: 등대 섬}
nearby:
  - {name: Kirkjufell, nameKo: 키르큐펠, lat: 64.9373, lng: -23.3087, travelMinutes: 40}
  - {name: Arnarstapi, nameKo: 아르나르스타피, lat: 64.768, lng: -23.622, travelMinutes: 70}
connections:
  - id: reykjavik-stykkisholmur-bus
    mode: bus
    operatorId: straeto
    calls: {reykjavik: 0, stykkisholmur: 180}
    fareEur: 38
    changeAt: [Borgarnes]
    isApproximate: true
