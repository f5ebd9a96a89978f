id: rovinj
name: Rovinj
nameKo: 로빈
localName: Rovinj
aliases: [로비니, Rovigno]
country: HR
area: southern
lat: 45.0819
lng: 13.6346
timezone: Europe/Zagreb
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [romance, beach, food, villages]
scene: harbour
palette: sunrise
description:
  en: Pastel houses rise straight from the sea to a bell tower. Swim off the rocks, then eat Istrian truffles.
  ko: 파스텔 빛 집들이 바다에서 종탑까지 이어져요. 바위에서 수영하고 트러플 파스타를 먹어요.
activities:
  - {en: St Euphemia, ko: 성 에우페미아 종탑}
  - {en: Grisia Street, ko: 그리시아 골목}
  - {en: Golden Cape, ko: 황금 곶}
nearby:
  - {name: Pula, nameKo: 풀라, lat: 44.8704, lng: 13.8456, travelMinutes: 40}
  - {name: Poreč, nameKo: 포레치, lat: 45.2276, lng: 13.5935, travelMinutes: 45}
  - {name: Motovun, nameKo: 모토분, lat: 45.3367, lng: 13.8286, travelMinutes: 60}
connections:
  - id: zagreb-rovinj-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, rovinj: 240}
    fareEur: 28
    isApproximate: true
