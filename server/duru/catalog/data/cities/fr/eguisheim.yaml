id: eguisheim
name: Eguisheim
nameKo: 에기스하임
localName: Eguisheim
aliases: [에귀샤임, 에기솅]
country: FR
area: western
lat: 48.0428
lng: 7.3061
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, romance]
scene: old-town
palette: spring
description:
  en: Lanes of painted houses curl in rings around a tiny castle. Storks nest on the roofs.
  ko: 알록달록한 골목이 작은 성을 동그랗게 감싸요. 지붕 위에는 황새가 둥지를 틀어요.
activities:
  - {en: Rampart lane, ko: 성벽 골목}
  - {en: Wine cellars, ko: 와인 저장고}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0775, lng: 7.3582, travelMinutes: 15}
  - {name: Turckheim, nameKo: 튀르크하임, lat: 48.087, lng: 7.28, travelMinutes: 12}
connections:
  - id: colmar-eguisheim-bus
    mode: bus
    operatorId: fluo
    calls: {colmar: 0, eguisheim: 15}
    fareEur: 3
    isApproximate: true
