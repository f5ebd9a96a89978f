id: san-marino
name: San Marino
nameKo: 산마리노
localName: Città di San Marino
country: SM
area: southern
lat: 43.936
lng: 12.447
timezone: Europe/San_Marino
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, villages, shopping]
scene: castle
palette: dusk
description:
  en: Three towers ride the ridge of the world's oldest republic. The view runs all the way to the Adriatic.
  ko: 절벽 위 세 개의 탑이 지키는 작은 공화국이에요. 성벽 길에서 아드리아해까지 보여요.
activities:
  - {en: Three Towers, ko: 세 개의 탑}
  - {en: Witches' Pass, ko: 마녀의 길}
  - {en: Passport stamp, ko: 여권 기념 도장}
nearby:
  - {name: Rimini, nameKo: 리미니, lat: 44.06, lng: 12.567, travelMinutes: 50}
connections:
  - id: rimini-san-marino-bus
    mode: bus
    operatorId: bonelli-bus
    calls: {rimini: 0, san-marino: 50}
    fareEur: 7
    isApproximate: true
places:
  - id: guaita
    name: Guaita
    nameKo: 과이타 요새
    kind: castle
    lat: 43.9354
    lng: 12.4496
    visitMinutes: 50
    description: {en: "The first and oldest of the three towers", ko: "세 탑 중 가장 오래된 요새"}
  - id: cesta
    name: Cesta
    nameKo: 체스타 요새
    kind: castle
    lat: 43.9328
    lng: 12.4515
    visitMinutes: 45
    description: {en: "The highest point, past the Witches' Pass", ko: "마녀의 길 너머 가장 높은 탑"}
  - id: palazzo-pubblico
    name: Palazzo Pubblico
    nameKo: 푸블리코 궁전
    kind: palace
    lat: 43.93679
    lng: 12.44644
    visitMinutes: 30
    description: {en: "The parliament, with guards in summer", ko: "근위병이 지키는 정부 청사"}
  - id: basilica-di-san-marino
    name: Basilica di San Marino
    nameKo: 산마리노 대성당
    kind: church
    lat: 43.93722
    lng: 12.44694
    visitMinutes: 20
    description: {en: "Holds the founder's relics", ko: "건국 성인의 유해를 모신 곳"}
  - id: montale
    name: Montale
    nameKo: 몬탈레 탑
    kind: viewpoint
    lat: 43.9301
    lng: 12.4526
    visitMinutes: 30
    description: {en: "The lone third tower, by a forest path", ko: "숲길 끝의 세 번째 탑"}
  - id: la-terrazza
    name: La Terrazza
    kind: restaurant
    lat: 43.93608
    lng: 12.44684
    visitMinutes: 75
    description: {en: "Fresh pasta with a view over the hills", ko: "언덕을 내려다보며 먹는 파스타"}
  - id: l-angela-veste-piada
    name: L'Angela Veste Piada
    kind: restaurant
    lat: 43.94585
    lng: 12.45169
    visitMinutes: 30
    description: {en: "Filled piadina flatbreads", ko: "속을 채운 납작빵 피아디나"}
