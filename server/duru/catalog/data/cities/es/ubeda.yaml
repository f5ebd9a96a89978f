id: ubeda
name: Úbeda
nameKo: 우베다
localName: Úbeda
country: ES
area: southern
lat: 38.009
lng: -3.369
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history, art, food]
scene: old-town
palette: golden
description:
  en: Renaissance palaces stand above endless rows of olive trees. Potters still fire its dark green glaze.
  ko: 끝없는 올리브밭 위에 르네상스 궁전이 모여 있어요. 갓 짠 올리브유를 맛보세요.
activities:
  - {en: Renaissance square, ko: 르네상스 광장}
  - {en: Olive oil, ko: 올리브유 시음}
nearby:
  - {name: Baeza, nameKo: 바에사, lat: 37.993, lng: -3.469, travelMinutes: 15}
connections:
  - id: granada-ubeda-bus
    mode: bus
    operatorId: alsa
    calls: {granada: 0, ubeda: 130}
    fareEur: 14
    isApproximate: true
  - id: cordoba-ubeda-bus
    mode: bus
    operatorId: alsa
    calls: {cordoba: 0, ubeda: 150}
    fareEur: 13
    isApproximate: true
