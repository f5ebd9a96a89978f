id: reine
name: Reine
nameKo: 레이네
localName: Reine
country: "NO"
area: northern
lat: 67.9325
lng: 13.089
timezone: Europe/Oslo
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages, romance]
scene: fjord
palette: sunrise
description:
  en: Red fishing cabins perch on rocks below granite spires. Stone stairs climb to Lofoten's best-known view.
  ko: 화강암 봉우리 아래 빨간 어부 오두막이 모여 있어요. 돌계단 끝에 로포텐 최고의 전망이 있어요.
activities:
  - {en: Reinebringen, ko: 레이네브링엔}
  - {en: Fisherman's cabin, ko: 로르부 숙박}
nearby:
  - {name: Å, nameKo: 오 마을, lat: 67.88, lng: 12.983, travelMinutes: 15}
  - {name: Nusfjord, nameKo: 누스피오르, lat: 68.035, lng: 13.348, travelMinutes: 50}
