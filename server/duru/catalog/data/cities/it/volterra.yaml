id: volterra
name: Volterra
nameKo: 볼테라
localName: Volterra
country: IT
area: southern
lat: 43.402
lng: 10.86
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, villages]
scene: hill-town
palette: dusk
description:
  en: A windswept Etruscan stronghold where alabaster is still carved. A Roman theatre lies under its walls.
  ko: 에트루리아 시대의 성문이 남은 고원 마을이에요. 공방에서는 지금도 설화석고를 깎아요.
activities:
  - {en: Etruscan museum, ko: 에트루리아 박물관}
  - {en: Alabaster workshops, ko: 설화석고 공방}
nearby:
  - {name: San Gimignano, nameKo: 산지미냐노, lat: 43.4677, lng: 11.0432, travelMinutes: 60}
connections:
  - id: florence-volterra-bus
    mode: bus
    operatorId: autolinee-toscane
    calls: {florence: 0, volterra: 130}
    fareEur: 10
    changeAt: [Colle di Val d'Elsa]
    isApproximate: true
  - id: siena-volterra-bus
    mode: bus
    operatorId: autolinee-toscane
    calls: {siena: 0, volterra: 100}
    fareEur: 7
    changeAt: [Colle di Val d'Elsa]
    isApproximate: true
  - id: pisa-volterra-train
    mode: train
    operatorId: trenitalia
    calls: {pisa: 0, volterra: 125}
    fareEur: 8
    isPassCovered: true
    changeAt: [Pontedera]
    isApproximate: true
places:
  - id: palazzo-dei-priori
    name: Palazzo dei Priori
    nameKo: 프리오리 궁전
    kind: palace
    lat: 43.40182
    lng: 10.85947
    visitMinutes: 40
    description: {en: "Tuscany's oldest town hall", ko: "토스카나에서 가장 오래된 시청"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 43.4036
    lng: 10.86
    visitMinutes: 30
    description: {en: "Best seen from the walls above", ko: "성벽 위에서 내려다보는 유적"}
  - id: guarnacci-museum
    name: Guarnacci Museum
    nameKo: 과르나치 박물관
    kind: museum
    lat: 43.40083
    lng: 10.86425
    visitMinutes: 75
    description: {en: "Etruscan urns and the Evening Shadow", ko: "가늘고 긴 청동상 저녁의 그림자"}
  - id: porta-all-arco
    name: Porta all'Arco
    nameKo: 아르코 문
    kind: landmark
    lat: 43.40088
    lng: 10.8584
    visitMinutes: 15
    description: {en: "An Etruscan gate with three worn heads", ko: "세 얼굴이 남은 에트루리아 성문"}
  - id: pinacoteca
    name: Pinacoteca
    nameKo: 볼테라 회화관
    kind: gallery
    lat: 43.40276
    lng: 10.85954
    visitMinutes: 45
    description: {en: "Rosso Fiorentino's vivid Deposition", ko: "로소 피오렌티노의 대표작"}
  - id: via-porta-all-arco
    name: Via Porta all'Arco
    nameKo: 포르타 알라르코 거리
    kind: shoppingStreet
    lat: 43.4006
    lng: 10.859
    visitMinutes: 45
    description: {en: "Alabaster workshops above the Etruscan gate", ko: "에트루리아 문 위쪽의 설화석고 공방"}
