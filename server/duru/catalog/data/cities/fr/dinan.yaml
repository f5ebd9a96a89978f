id: dinan
name: Dinan
nameKo: 디낭
localName: Dinan
country: FR
area: western
lat: 48.454
lng: -2.046
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, history]
scene: hill-town
palette: autumn
description:
  en: Timbered houses lean over a cobbled lane that tumbles to the river. Ramparts ring the top.
  ko: 돌길을 따라 목조 가옥이 강가 항구까지 이어져요. 브르타뉴의 중세 성벽 마을이에요.
activities:
  - {en: Rue du Jerzual, ko: 제르쥐알 거리}
  - {en: River port, ko: 강변 항구}
nearby:
  - {name: Saint-Malo, nameKo: 생말로, lat: 48.6493, lng: -2.0257, travelMinutes: 45}
  - {name: Cap Fréhel, nameKo: 프레엘곶, lat: 48.6833, lng: -2.3181, travelMinutes: 45}
connections:
  - id: saint-malo-dinan-bus
    mode: bus
    operatorId: breizhgo
    calls: {saint-malo: 0, dinan: 50}
    fareEur: 2.5
    isApproximate: true
  - id: rennes-dinan-bus
    mode: bus
    operatorId: breizhgo
    calls: {rennes: 0, dinan: 75}
    fareEur: 2.5
    isApproximate: true
