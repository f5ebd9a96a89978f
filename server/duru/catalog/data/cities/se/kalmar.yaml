id: kalmar
name: Kalmar
nameKo: 칼마르
localName: Kalmar
country: SE
area: northern
lat: 56.6634
lng: 16.363
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [history, beach]
scene: castle
palette: noon
description:
  en: A Renaissance castle stands in the Baltic shallows. A long bridge leads to Öland's windmills.
  ko: 발트해 물가에 르네상스 성이 서 있어요. 긴 다리를 건너면 풍차의 섬 욀란드예요.
activities:
  - {en: Kalmar Castle, ko: 칼마르성}
  - {en: Öland, ko: 욀란드섬}
nearby:
  - {name: Borgholm, nameKo: 보리홀름, lat: 56.8793, lng: 16.6563, travelMinutes: 50}
connections:
  - id: copenhagen-kalmar-train
    mode: train
    operatorId: oresundstag
    calls: {copenhagen: 0, malmo: 40, lund: 55, kalmar: 235}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: stockholm-kalmar-train
    mode: train
    operatorId: sj
    calls: {stockholm: 0, kalmar: 280}
    fareEur: 60
    isPassCovered: true
    reservationEur: 7
    changeAt: [Alvesta]
    isApproximate: true
