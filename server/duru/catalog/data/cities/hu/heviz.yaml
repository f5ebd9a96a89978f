id: heviz
name: Hévíz
nameKo: 헤비즈
localName: Hévíz
aliases: [헤비츠]
country: HU
area: central
lat: 46.7903
lng: 17.1886
timezone: Europe/Budapest
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [nature]
scene: spa
palette: autumn
description:
  en: Float among water lilies in a natural thermal lake. It stays warm enough to swim all winter.
  ko: 수련이 핀 천연 온천 호수에 튜브를 끼고 떠 있어요. 겨울에도 수영할 만큼 따뜻해요.
activities:
  - {en: Thermal lake, ko: 온천 호수}
  - {en: Festetics Palace, ko: 페슈테티치 궁전}
nearby:
  - {name: Keszthely, nameKo: 케스트헤이, lat: 46.7681, lng: 17.2432, travelMinutes: 15}
connections:
  - id: budapest-heviz-bus
    mode: bus
    operatorId: volanbusz
    calls: {budapest: 0, heviz: 170}
    fareEur: 10
    isApproximate: true
  - id: tihany-heviz-bus
    mode: bus
    operatorId: volanbusz
    calls: {tihany: 0, heviz: 120}
    fareEur: 6
    changeAt: [Balatonfüred]
    isApproximate: true
