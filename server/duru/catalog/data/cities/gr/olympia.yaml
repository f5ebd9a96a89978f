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
places:
  - id: ancient-olympia
    name: Ancient Olympia
    nameKo: 올림피아 유적
    kind: ruins
    lat: 37.63786
    lng: 21.63
    visitMinutes: 120
    description: {en: "Zeus's fallen columns and the stadium", ko: "제우스 신전과 고대 경기장"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 올림피아 고고학 박물관
    kind: museum
    lat: 37.64342
    lng: 21.62939
    visitMinutes: 75
    description: {en: "Praxiteles' Hermes and the pediments", ko: "프락시텔레스의 헤르메스상"}
  - id: temple-of-hera
    name: Temple of Hera
    nameKo: 헤라 신전
    kind: ruins
    lat: 37.63878
    lng: 21.62967
    visitMinutes: 15
    description: {en: "Where the Olympic flame is lit", ko: "올림픽 성화를 채화하는 곳"}
  - id: palaestra
    name: Palaestra
    nameKo: 팔라이스트라
    kind: ruins
    lat: 37.6385
    lng: 21.6286
    visitMinutes: 15
    description: {en: "The wrestlers' colonnaded court", ko: "레슬링 선수들의 훈련장"}
