id: saint-paul-de-vence
name: Saint-Paul-de-Vence
nameKo: 생폴드방스
localName: Saint-Paul-de-Vence
aliases: [생폴, 생폴 드 방스]
country: FR
area: western
lat: 43.6969
lng: 7.1222
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, villages, romance]
scene: hill-town
palette: spring
description:
  en: Galleries fill a walled village where Chagall lived and is buried. Even the cobbles form flowers.
  ko: 샤갈이 살다 잠든 성벽 마을이에요. 꽃무늬 자갈 골목마다 갤러리가 있어요.
activities:
  - {en: Gallery lanes, ko: 갤러리 골목}
  - {en: Fondation Maeght, ko: 매그 재단}
nearby:
  - {name: Vence, nameKo: 방스, lat: 43.7225, lng: 7.1118, travelMinutes: 10}
connections:
  - id: nice-saint-paul-de-vence-bus
    mode: bus
    operatorId: lignes-d-azur
    calls: {nice: 0, saint-paul-de-vence: 55}
    fareEur: 4
    changeAt: [Cagnes-sur-Mer]
    isApproximate: true
