id: mostar
name: Mostar
nameKo: 모스타르
localName: Mostar
country: BA
area: eastern
lat: 43.3373
lng: 17.815
timezone: Europe/Sarajevo
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, villages]
scene: river-city
palette: golden
description:
  en: Divers leap from the rebuilt Old Bridge into a green river. Coppersmiths work in the lanes on either side.
  ko: 다시 세운 옛 다리에서 초록빛 강으로 다이버가 뛰어내려요. 골목엔 구리 공방이 이어져요.
activities:
  - {en: Old Bridge, ko: 스타리 모스트}
  - {en: Old bazaar, ko: 옛 시장}
  - {en: Blagaj, ko: 블라가이}
nearby:
  - {name: Blagaj, nameKo: 블라가이, lat: 43.2589, lng: 17.8881, travelMinutes: 25}
  - {name: Medjugorje, nameKo: 메주고리예, lat: 43.1903, lng: 17.6781, travelMinutes: 45}
connections:
  - id: dubrovnik-mostar-bus
    mode: bus
    operatorId: flixbus
    calls: {dubrovnik: 0, mostar: 200}
    fareEur: 22
    isApproximate: true
  - id: split-mostar-bus
    mode: bus
    operatorId: globtour
    calls: {split: 0, mostar: 240}
    fareEur: 24
    isApproximate: true
  - id: mostar-kotor-bus
    mode: bus
    operatorId: globtour
    calls: {mostar: 0, kotor: 330}
    fareEur: 32
    isApproximate: true
