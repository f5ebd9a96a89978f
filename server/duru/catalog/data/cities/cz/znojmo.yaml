id: znojmo
name: Znojmo
nameKo: 즈노이모
localName: Znojmo
country: CZ
area: central
lat: 48.8555
lng: 16.0488
timezone: Europe/Prague
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: hill-town
palette: spring
description:
  en: This wine town stands on a cliff over the Dyje, above a maze of cellars. A national park starts at its walls.
  ko: 강가 절벽 위 와인 마을 지하에 미로 같은 저장고가 있어요. 성벽 밖은 바로 국립공원이에요.
activities:
  - {en: Underground maze, ko: 지하 미로}
  - {en: Wine tasting, ko: 와인 시음}
nearby:
  - {name: Vranov nad Dyjí, nameKo: 브라노프성, lat: 48.8928, lng: 15.8108, travelMinutes: 35}
connections:
  - id: mikulov-znojmo-train
    mode: train
    operatorId: cd
    service: Os
    calls: {mikulov: 0, znojmo: 55}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
  - id: vienna-znojmo-train
    mode: train
    operatorId: oebb
    service: REX
    calls: {vienna: 0, znojmo: 100}
    fareEur: 21
    isPassCovered: true
    isApproximate: true
