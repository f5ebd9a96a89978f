id: merida
name: Mérida
nameKo: 메리다
localName: Mérida
country: ES
area: southern
lat: 38.916
lng: -6.344
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, family]
tastes: [history]
scene: ruins
palette: dusk
description:
  en: Roman Spain's finest theatre still stages plays on summer nights. Temples and aqueducts stand among the houses.
  ko: 2천 년 된 로마 극장에서 여름마다 연극이 열려요. 주택가 사이에 신전과 수도교가 서 있어요.
activities:
  - {en: Roman Theatre, ko: 로마 극장}
  - {en: Roman art museum, ko: 로마 미술관}
  - {en: Roman Bridge, ko: 로마 다리}
nearby:
  - {name: Cáceres, nameKo: 카세레스, lat: 39.4745, lng: -6.3715, travelMinutes: 50}
connections:
  - id: madrid-merida-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, caceres: 185, merida: 228}
    fareEur: 40
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: salamanca-seville-bus
    mode: bus
    operatorId: alsa
    calls: {salamanca: 0, caceres: 165, merida: 220, seville: 375}
    fareEur: 38
    isApproximate: true
