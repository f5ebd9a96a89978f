id: tavira
name: Tavira
nameKo: 타비라
localName: Tavira
country: PT
area: southern
lat: 37.126
lng: -7.65
timezone: Europe/Lisbon
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, beach]
scene: white-village
palette: golden
description:
  en: Hipped roofs and church towers line the slow Gilão. A ferry crosses the salt pans to a long island beach.
  ko: 강가에 하얀 집과 성당이 모인 느긋한 마을이에요. 염전을 지나 섬 해변으로 건너가요.
activities:
  - {en: Tavira Island, ko: 타비라섬}
  - {en: Castle garden, ko: 성 정원}
nearby:
  - {name: Faro, nameKo: 파루, lat: 37.015, lng: -7.935, travelMinutes: 40}
connections:
  - id: faro-tavira-train
    mode: train
    operatorId: cp
    calls: {faro: 0, tavira: 40}
    fareEur: 3.5
    isPassCovered: true
    isApproximate: true
places:
  - id: tavira-island
    name: Tavira Island
    nameKo: 타비라섬
    kind: beach
    lat: 37.111
    lng: -7.62
    visitMinutes: 210
    description: {en: "A ferry hop to miles of sand", ko: "배로 건너가는 긴 모래섬"}
  - id: tavira-castle
    name: Tavira Castle
    nameKo: 타비라 성
    kind: castle
    lat: 37.12504
    lng: -7.6537
    visitMinutes: 30
    description: {en: "A garden inside the ruined walls", ko: "성벽 안에 꾸민 꽃 정원"}
  - id: barril-beach
    name: Barril Beach
    nameKo: 바힐 해변
    kind: beach
    lat: 37.0825
    lng: -7.66889
    visitMinutes: 150
    description: {en: "A toy train to a graveyard of anchors", ko: "꼬마 열차로 가는 닻의 묘지"}
  - id: misericordia-church
    name: Misericórdia Church
    nameKo: 미제리코르디아 성당
    kind: church
    lat: 37.12588
    lng: -7.65077
    visitMinutes: 20
    description: {en: "Tile panels of the works of mercy", ko: "자비의 행적을 그린 타일"}
  - id: cacela-velha
    name: Cacela Velha
    nameKo: 카셀라 벨랴
    kind: viewpoint
    lat: 37.15718
    lng: -7.54563
    visitMinutes: 60
    description: {en: "A white hamlet above the lagoon", ko: "석호를 굽어보는 하얀 마을"}
