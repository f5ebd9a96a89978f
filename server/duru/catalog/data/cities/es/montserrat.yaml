id: montserrat
name: Montserrat
nameKo: 몬세라트
localName: Montserrat
aliases: [몬세랏]
country: ES
area: southern
lat: 41.5933
lng: 1.8376
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history]
scene: cliffs
palette: sunrise
description:
  en: A monastery clings to a mountain of stone fingers. Come for the Black Madonna, the boys' choir and the trails.
  ko: 기암절벽 한가운데 수도원이 자리해요. 검은 성모상을 만나고 소년 합창을 들어요.
activities:
  - {en: Black Madonna, ko: 검은 성모상}
  - {en: Boys' choir, ko: 소년 합창단}
  - {en: Sant Joan hike, ko: 산 조안 트레킹}
nearby:
  - {name: Barcelona, nameKo: 바르셀로나, lat: 41.387, lng: 2.17, travelMinutes: 90}
connections:
  - id: barcelona-montserrat-train
    mode: train
    operatorId: fgc
    calls: {barcelona: 0, montserrat: 90}
    fareEur: 15
    changeAt: [Monistrol de Montserrat]
    isApproximate: true
