id: wernigerode
name: Wernigerode
nameKo: 베르니게로데
localName: Wernigerode
country: DE
area: central
lat: 51.8333
lng: 10.7847
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, nature]
scene: forest
palette: sunrise
description:
  en: Steam trains leave this colourful town for the Brocken. Its twin-spired town hall looks like a toy.
  ko: 알록달록한 마을에서 브로켄산으로 증기 기관차가 떠나요. 뾰족한 시청은 장난감 같아요.
activities:
  - {en: Brocken steam train, ko: 브로켄 증기 열차}
  - {en: Castle, ko: 베르니게로데성}
nearby:
  - {name: Quedlinburg, nameKo: 크베들린부르크, lat: 51.7895, lng: 11.1417, travelMinutes: 45}
  - {name: Goslar, nameKo: 고슬라어, lat: 51.906, lng: 10.429, travelMinutes: 35}
connections:
  - id: wernigerode-quedlinburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {wernigerode: 0, quedlinburg: 45}
    fareEur: 8
    isPassCovered: true
    changeAt: [Halberstadt]
    isApproximate: true
  - id: leipzig-wernigerode-train
    mode: train
    operatorId: db
    service: RE
    calls: {leipzig: 0, wernigerode: 125}
    fareEur: 30
    isPassCovered: true
    changeAt: [Halle (Saale) Hbf]
    isApproximate: true
