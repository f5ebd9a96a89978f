id: giethoorn
name: Giethoorn
nameKo: 히트호른
localName: Giethoorn
aliases: [기에트호른]
country: NL
area: western
lat: 52.723
lng: 6.088
timezone: Europe/Amsterdam
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, nature, romance]
scene: canal
palette: spring
description:
  en: Thatched farms sit on islets joined by wooden bridges. Steer your own silent boat between them.
  ko: 찻길 대신 물길로 다니는 초가지붕 마을이에요. 작은 전기 보트를 직접 몰아 보세요.
activities:
  - {en: Whisper boat, ko: 전기 보트}
  - {en: Bridge walk, ko: 나무다리 산책}
nearby:
  - {name: Blokzijl, nameKo: 블록제일, lat: 52.727, lng: 5.962, travelMinutes: 20}
connections:
  - id: amsterdam-giethoorn-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, giethoorn: 125}
    fareEur: 29
    isPassCovered: true
    changeAt: [Zwolle, Steenwijk]
    isApproximate: true
  - id: utrecht-giethoorn-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {utrecht: 0, giethoorn: 105}
    fareEur: 26
    isPassCovered: true
    changeAt: [Steenwijk]
    isApproximate: true
