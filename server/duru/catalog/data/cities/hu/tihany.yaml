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
