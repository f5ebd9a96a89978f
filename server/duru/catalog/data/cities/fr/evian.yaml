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
