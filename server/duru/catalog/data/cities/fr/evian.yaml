id: evian
name: Évian
nameKo: 에비앙
localName: Évian-les-Bains
aliases: [Evian]
country: FR
area: alps
lat: 46.401
lng: 6.589
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, romance]
scene: spa
palette: noon
description:
  en: Fill your bottle for free at the famous spring. Belle Époque halls face Switzerland across the lake.
  ko: 그 유명한 생수를 샘에서 직접 받아 마셔요. 레만 호수 건너로 스위스가 보여요.
activities:
  - {en: Cachat spring, ko: 카샤 샘}
  - {en: Lake promenade, ko: 호숫가 산책}
  - {en: Old funicular, ko: 푸니쿨라}
nearby:
  - {name: Yvoire, nameKo: 이부아르, lat: 46.3665, lng: 6.3302, travelMinutes: 40}
  - {name: Lausanne, nameKo: 로잔, lat: 46.516, lng: 6.6328, travelMinutes: 35}
connections:
  - id: geneva-evian-leman-express
    mode: train
    operatorId: sbb
    service: Léman Express
    calls: {geneva: 0, evian: 65}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: lausanne-evian-ferry
    mode: ferry
    operatorId: cgn
    calls: {lausanne: 0, evian: 35}
    fareEur: 22
    isApproximate: true
places:
  - id: cachat-spring
    name: Cachat Spring
    nameKo: 카샤 샘
    kind: landmark
    lat: 46.39967
    lng: 6.59236
    visitMinutes: 20
    description: {en: "Evian water runs free from the wall", ko: "에비앙 생수를 무료로 받아요"}
  - id: palais-lumiere
    name: Palais Lumière
    nameKo: 팔레 뤼미에르
    kind: gallery
    lat: 46.40125
    lng: 6.59161
    visitMinutes: 60
    description: {en: "Exhibitions in the domed former baths", ko: "옛 온천장의 전시관"}
  - id: buvette-cachat
    name: Buvette Cachat
    nameKo: 카샤 음수장
    kind: landmark
    lat: 46.40013
    lng: 6.59194
    visitMinutes: 20
    description: {en: "An Art Nouveau pump room of wood and glass", ko: "나무와 유리의 아르누보 건물"}
  - id: villa-lumiere
    name: Villa Lumière
    nameKo: 빌라 뤼미에르
    kind: landmark
    lat: 46.40131
    lng: 6.59104
    visitMinutes: 20
    description: {en: "The film family's villa, now the town hall", ko: "시청이 된 뤼미에르 가문의 별장"}
  - id: le-muratore
    name: Le Muratore
    kind: restaurant
    lat: 46.40065
    lng: 6.59126
    visitMinutes: 75
    description: {en: "On a little square with a fountain", ko: "분수가 있는 작은 광장의 식당"}
  - id: rue-nationale
    name: Rue Nationale
    nameKo: 나시오날 거리
    kind: shoppingStreet
    lat: 46.4004
    lng: 6.5908
    visitMinutes: 30
    description: {en: "The pedestrian street behind the lakefront", ko: "호숫가 뒤편의 보행자 거리"}
