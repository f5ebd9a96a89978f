id: rethymno
name: Rethymno
nameKo: 레팀노
localName: Ρέθυμνο
country: GR
area: southern
lat: 35.369
lng: 24.474
timezone: Europe/Athens
rank: 500
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [history, beach, romance]
scene: old-town
palette: sunset
description:
  en: Venetian doorways and Ottoman balconies share the lanes below a fortress. A long beach starts at the harbour.
  ko: 요새 아래 골목에 베네치아와 오스만의 흔적이 섞여 있어요. 항구 옆으로 긴 해변이 이어져요.
activities:
  - {en: Fortezza, ko: 포르테차 요새}
  - {en: Arkadi Monastery, ko: 아르카디 수도원}
nearby:
  - {name: Chania, nameKo: 하니아, lat: 35.5165, lng: 24.018, travelMinutes: 65}
