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
