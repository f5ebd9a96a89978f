id: olympia
name: Olympia
nameKo: 올림피아
localName: Αρχαία Ολυμπία
country: GR
area: southern
lat: 37.644
lng: 21.626
timezone: Europe/Athens
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, family]
tastes: [history]
scene: ruins
palette: noon
description:
  en: The Games were held in this pine grove for over a thousand years. You can still toe the stone starting line.
  ko: 고대 올림픽이 열리던 곳이에요. 성화를 채화하는 신전을 보고 옛 경기장을 달려 보세요.
activities:
  - {en: Ancient stadium, ko: 고대 경기장}
  - {en: Hermes statue, ko: 헤르메스상}
nearby:
  - {name: Katakolo, nameKo: 카타콜로, lat: 37.648, lng: 21.318, travelMinutes: 45}
connections:
  - id: athens-olympia-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, olympia: 300}
    fareEur: 33
    changeAt: [Pyrgos]
    isApproximate: true
  - id: patras-olympia-bus
    mode: bus
    operatorId: ktel
    calls: {patras: 0, olympia: 150}
    fareEur: 13
    changeAt: [Pyrgos]
    isApproximate: true
