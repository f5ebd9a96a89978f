id: alcala-de-henares
name: Alcalá de Henares
nameKo: 알칼라 데 에나레스
localName: Alcalá de Henares
country: ES
area: southern
lat: 40.4822
lng: -3.365
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, family]
tastes: [history, food]
scene: old-town
palette: sunrise
description:
  en: Cervantes was born on its long arcaded street. Storks nest on the roofs of the old university.
  ko: 돈키호테를 쓴 세르반테스의 고향이에요. 오래된 대학 지붕마다 황새가 둥지를 틀어요.
activities:
  - {en: Cervantes' house, ko: 세르반테스 생가}
  - {en: University, ko: 알칼라 대학}
nearby:
  - {name: Madrid, nameKo: 마드리드, lat: 40.4169, lng: -3.7035, travelMinutes: 40}
connections:
  - id: madrid-alcala-de-henares-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, alcala-de-henares: 38}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
