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
places:
  - id: kirkjufell
    name: Kirkjufell
    nameKo: 키르큐펠
    kind: nature
    lat: 64.93735
    lng: -23.30875
    visitMinutes: 150
    isExcursion: true
    description: {en: "The cone-shaped peak behind a waterfall", ko: "폭포 뒤에 솟은 고깔 모양 산"}
  - id: sugandisey
    name: Súgandisey
    nameKo: 수간디세이섬
    kind: viewpoint
    lat: 65.0803
    lng: -22.7244
    visitMinutes: 30
    description: {en: "A red lighthouse above the harbour", ko: "항구 위의 빨간 등대"}
  - id: helgafell
    name: Helgafell
    nameKo: 헬가펠
    kind: viewpoint
    lat: 65.0426
    lng: -22.7279
    visitMinutes: 40
    description: {en: "Climb in silence to earn three wishes", ko: "말없이 오르면 소원을 들어준대요"}
  - id: snaefellsjokull
    name: Snæfellsjökull
    nameKo: 스나이펠스 빙하
    kind: nature
    lat: 64.80712
    lng: -23.77623
    visitMinutes: 300
    isExcursion: true
    description: {en: "Jules Verne's door to the Earth's centre", ko: "지구 속 여행의 입구가 된 화산"}
  - id: sjavarpakkhusid
    name: Sjávarpakkhúsið
    nameKo: 샤바르파크후시드
    kind: restaurant
    lat: 65.0774
    lng: -22.7264
    visitMinutes: 75
    description: {en: "Local mussels on the quay", ko: "부두에서 먹는 홍합"}
