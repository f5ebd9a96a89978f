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
places:
  - id: fondation-maeght
    name: Fondation Maeght
    nameKo: 매그 재단 미술관
    kind: gallery
    lat: 43.70059
    lng: 7.11509
    visitMinutes: 90
    description: {en: "Miró and Giacometti among the pines", ko: "소나무 숲의 미로와 자코메티"}
  - id: grande-fontaine
    name: Grande Fontaine
    nameKo: 그랑드 퐁텐
    kind: landmark
    lat: 43.69655
    lng: 7.12206
    visitMinutes: 20
    description: {en: "The urn fountain at the village's heart", ko: "마을 한가운데의 항아리 분수"}
  - id: chagalls-grave
    name: Chagall's Grave
    nameKo: 샤갈의 묘
    kind: landmark
    lat: 43.6949
    lng: 7.1229
    visitMinutes: 20
    description: {en: "Visitors leave pebbles on the plain slab", ko: "조약돌이 놓인 소박한 무덤"}
  - id: rosary-chapel
    name: Rosary Chapel
    nameKo: 로사리오 예배당
    localName: Chapelle du Rosaire
    kind: church
    lat: 43.7275
    lng: 7.11278
    visitMinutes: 45
    closedOn: [mon, sun]
    description: {en: "Matisse designed every detail", ko: "마티스가 모든 것을 설계했어요"}
  - id: la-colombe-dor
    name: La Colombe d'Or
    nameKo: 라 콜롱브 도르
    kind: restaurant
    lat: 43.6992
    lng: 7.1217
    visitMinutes: 120
    bookAhead: true
    description: {en: "Lunch among paintings left by its guests", ko: "거장들의 그림이 걸린 여관 식당"}
  - id: rue-grande
    name: Rue Grande
    nameKo: 그랑드 거리
    kind: shoppingStreet
    lat: 43.6968
    lng: 7.1223
    visitMinutes: 45
    description: {en: "Galleries from one gate to the other", ko: "성문에서 성문까지 이어진 갤러리"}
