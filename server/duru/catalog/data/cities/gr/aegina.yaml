id: aegina
name: Aegina
nameKo: 에기나
localName: Αίγινα
aliases: [애기나]
country: GR
area: southern
lat: 37.7467
lng: 23.4275
timezone: Europe/Athens
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, beach, food]
scene: harbour
palette: noon
description:
  en: The pistachio island is an easy hop from Athens. A well-kept Doric temple stands in its pine woods.
  ko: 아테네에서 당일로 다녀오는 피스타치오의 섬이에요. 솔숲 언덕에 아페아 신전이 서 있어요.
activities:
  - {en: Temple of Aphaia, ko: 아페아 신전}
  - {en: Pistachios, ko: 피스타치오}
nearby:
  - {name: Agistri, nameKo: 아기스트리섬, lat: 37.6919, lng: 23.3467, travelMinutes: 15}
connections:
  - id: athens-aegina-ferry
    mode: ferry
    operatorId: saronic-ferries
    calls: {athens: 0, aegina: 75}
    fareEur: 13
    isApproximate: true
