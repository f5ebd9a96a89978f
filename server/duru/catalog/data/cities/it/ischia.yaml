id: ischia
name: Ischia
nameKo: 이스키아
localName: Ischia
country: IT
area: southern
lat: 40.74
lng: 13.945
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, nature, romance]
scene: spa
palette: noon
description:
  en: A green volcanic island of hot springs and gardens. Its castle stands on a rock at the end of a causeway.
  ko: 온천이 솟는 초록빛 화산섬이에요. 바위섬 위 아라곤 성까지 둑길로 걸어가요.
activities:
  - {en: Thermal parks, ko: 온천 공원}
  - {en: Aragonese Castle, ko: 아라곤 성}
  - {en: La Mortella, ko: 라 모르텔라 정원}
nearby:
  - {name: Procida, nameKo: 프로치다, lat: 40.762, lng: 14.025, travelMinutes: 20}
connections:
  - id: naples-ischia-ferry
    mode: ferry
    operatorId: caremar
    calls: {naples: 0, procida: 60, ischia: 95}
    fareEur: 15
    isApproximate: true
  - id: naples-ischia-ferry-alilauro
    mode: ferry
    operatorId: alilauro
    calls: {naples: 0, ischia: 55}
    fareEur: 24
    isApproximate: true
  - id: sorrento-ischia-ferry
    mode: ferry
    operatorId: alilauro
    calls: {sorrento: 0, ischia: 60}
    fareEur: 26
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: aragonese-castle
    name: Aragonese Castle
    nameKo: 아라곤 성
    kind: castle
    lat: 40.73162
    lng: 13.96493
    visitMinutes: 120
    description: {en: "Convents and gardens on a sea rock", ko: "바위섬 위 수도원과 정원"}
  - id: mount-epomeo
    name: Mount Epomeo
    nameKo: 에포메오산
    kind: nature
    lat: 40.73013
    lng: 13.89514
    visitMinutes: 150
    description: {en: "A short hike to the island's summit", ko: "섬 전체가 보이는 정상"}
  - id: la-mortella
    name: La Mortella
    nameKo: 라 모르텔라 정원
    kind: park
    lat: 40.75306
    lng: 13.8725
    visitMinutes: 100
    closedOn: [mon, wed, fri]
    description: {en: "A composer's tropical garden", ko: "작곡가 월턴의 열대 정원"}
  - id: poseidon-gardens
    name: Poseidon Gardens
    nameKo: 포세이돈 온천
    kind: spa
    lat: 40.714
    lng: 13.861
    visitMinutes: 240
    description: {en: "Thermal pools on a beach, spring to autumn", ko: "봄부터 가을까지 여는 해변 온천"}
  - id: ischia-porto
    name: Ischia Porto
    nameKo: 이스키아 항구
    kind: viewpoint
    lat: 40.74817
    lng: 13.94242
    visitMinutes: 30
    description: {en: "A round harbour in an old crater", ko: "분화구에 들어선 둥근 항구"}
