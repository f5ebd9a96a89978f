id: budva
name: Budva
nameKo: 부드바
localName: Budva
country: ME
area: southern
lat: 42.2781
lng: 18.8378
timezone: Europe/Podgorica
rank: 250
nights: {min: 0, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife]
scene: beach
palette: sunset
description:
  en: A small walled town sits between busy beaches. The islet of Sveti Stefan is just down the coast.
  ko: 해변 사이에 작은 성곽 도시가 있는 휴양지예요. 그림 같은 스베티 스테판섬도 가까워요.
activities:
  - {en: Mogren Beach, ko: 모그렌 해변}
  - {en: Sveti Stefan, ko: 스베티 스테판}
  - {en: Citadel, ko: 시타델}
nearby:
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 40}
  - {name: Cetinje, nameKo: 체티네, lat: 42.3906, lng: 18.9142, travelMinutes: 40}
places:
  - id: old-town
    name: Old Town
    nameKo: 부드바 구시가
    kind: district
    lat: 42.27792
    lng: 18.83789
    visitMinutes: 75
    description: {en: "Walled lanes on a rock in the sea", ko: "바다로 튀어나온 성곽 골목"}
  - id: sveti-stefan
    name: Sveti Stefan
    nameKo: 스베티 스테판
    kind: viewpoint
    lat: 42.25611
    lng: 18.89139
    visitMinutes: 90
    description: {en: "A private islet, admired from the shore", ko: "해변에서 바라보는 섬 리조트"}
  - id: citadel
    name: Citadel
    nameKo: 시타델
    localName: Citadela
    kind: castle
    lat: 42.27705
    lng: 18.83826
    visitMinutes: 40
    description: {en: "Sea walls and a small library", ko: "바다 전망과 작은 서재"}
  - id: mogren-beach
    name: Mogren Beach
    nameKo: 모그렌 해변
    kind: beach
    lat: 42.27714
    lng: 18.83274
    visitMinutes: 120
    description: {en: "Two coves along a cliff path", ko: "절벽 길 끝의 두 해변"}
  - id: porto
    name: Porto
    nameKo: 포르토
    kind: restaurant
    lat: 42.28141
    lng: 18.83788
    visitMinutes: 75
    description: {en: "Grilled fish by the marina", ko: "마리나 옆 생선 구이"}
  - id: green-market
    name: Green Market
    nameKo: 그린 마켓
    kind: market
    lat: 42.28447
    lng: 18.83697
    visitMinutes: 30
