id: tihany
name: Tihany
nameKo: 티하니
localName: Tihany
aliases: [티허니, 발라톤 호수, 벌러톤, Lake Balaton]
country: HU
area: central
lat: 46.9137
lng: 17.8893
timezone: Europe/Budapest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, nature, beach]
scene: hill-town
palette: spring
description:
  en: An abbey crowns a peninsula in milky-blue Lake Balaton. Lavender covers the slopes in June.
  ko: 우윳빛 발라톤 호수로 뻗은 반도 위에 수도원이 있어요. 6월이면 라벤더가 언덕을 덮어요.
activities:
  - {en: Abbey view, ko: 수도원 전망}
  - {en: Lavender fields, ko: 라벤더 밭}
nearby:
  - {name: Balatonfüred, nameKo: 벌러톤퓌레드, lat: 46.9619, lng: 17.8719, travelMinutes: 20}
connections:
  - id: budapest-tihany-train
    mode: train
    operatorId: mav
    calls: {budapest: 0, tihany: 155}
    fareEur: 9
    isPassCovered: true
    changeAt: [Balatonfüred]
    isApproximate: true
places:
  - id: tihany-abbey
    name: Tihany Abbey
    nameKo: 티하니 수도원
    kind: church
    lat: 46.91389
    lng: 17.88944
    visitMinutes: 60
    description: {en: "Twin towers and the best lake view", ko: "호수가 가장 잘 보이는 쌍탑 수도원"}
  - id: inner-lake
    name: Inner Lake
    nameKo: 벨쇠 호수
    localName: Belső-tó
    kind: nature
    lat: 46.9081
    lng: 17.8813
    visitMinutes: 60
    description: {en: "A crater lake with grey cattle", ko: "회색 소가 노니는 분화구 호수"}
  - id: hermits-caves
    name: Hermits' Caves
    nameKo: 은수자 동굴
    localName: Barátlakások
    kind: ruins
    lat: 46.9227
    lng: 17.8788
    visitMinutes: 60
    description: {en: "Cells dug into basalt 1,000 years ago", ko: "천 년 전 수도사가 판 바위 방"}
  - id: balatonfured
    name: Balatonfüred
    nameKo: 벌러톤퓌레드
    kind: district
    lat: 46.95
    lng: 17.88333
    visitMinutes: 120
    description: {en: "A spa promenade with yachts and swans", ko: "요트와 백조가 있는 호반 산책로"}
