id: aosta
name: Aosta
nameKo: 아오스타
localName: Aosta
country: IT
area: alps
lat: 45.7372
lng: 7.3205
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: ruins
palette: sunrise
description:
  en: Roman gates and a theatre stand among the highest Alps. Castles line the valley up to Mont Blanc.
  ko: 알프스 고봉 사이에 로마 성문과 극장이 남아 있어요. 계곡을 따라가면 몽블랑이 나와요.
activities:
  - {en: Roman remains, ko: 로마 유적}
  - {en: Mont Blanc Skyway, ko: 몽블랑 스카이웨이}
  - {en: Fénis Castle, ko: 페니스 성}
nearby:
  - {name: Courmayeur, nameKo: 쿠르마예르, lat: 45.7966, lng: 6.9689, travelMinutes: 60}
connections:
  - id: turin-aosta-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {turin: 0, aosta: 135}
    fareEur: 11
    isPassCovered: true
    changeAt: [Ivrea]
    isApproximate: true
  - id: milan-aosta-bus
    mode: bus
    operatorId: arriva-italia
    calls: {milan: 0, aosta: 150}
    fareEur: 19
    isApproximate: true
  - id: aosta-chamonix-bus
    mode: bus
    operatorId: arriva-italia
    calls: {aosta: 0, chamonix: 120}
    fareEur: 20
    changeAt: [Courmayeur]
    isApproximate: true
