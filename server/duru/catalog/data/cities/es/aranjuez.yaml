id: aranjuez
name: Aranjuez
nameKo: 아란후에스
localName: Aranjuez
country: ES
area: southern
lat: 40.0345
lng: -3.605
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 10]
suits: [couple, family]
tastes: [history, nature, romance]
scene: forest
palette: autumn
description:
  en: The kings spent spring in these riverside gardens. Rodrigo's guitar concerto carries their name.
  ko: 아란후에스 협주곡의 무대가 된 왕실 정원이 있어요. 강가 가로수 길은 가을에 특히 고와요.
activities:
  - {en: Royal Palace, ko: 아란후에스 왕궁}
  - {en: Prince's Garden, ko: 왕자의 정원}
nearby:
  - {name: Madrid, nameKo: 마드리드, lat: 40.4169, lng: -3.7035, travelMinutes: 45}
connections:
  - id: madrid-aranjuez-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, aranjuez: 45}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
