id: corfu
name: Corfu
nameKo: 코르푸
localName: Κέρκυρα
aliases: [Kerkyra, 케르키라]
country: GR
area: southern
lat: 39.624
lng: 19.922
timezone: Europe/Athens
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, history, romance]
scene: harbour
palette: golden
description:
  en: Venetian lanes run between two sea forts. Beyond town, olive woods slope down to green coves.
  ko: 베네치아풍 골목이 두 요새 사이에 펼쳐진 초록 섬이에요. 서쪽 해안의 물빛이 특히 맑아요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Paleokastritsa, ko: 팔레오카스트리차}
  - {en: Old Fortress, ko: 구 요새}
nearby:
  - {name: Paleokastritsa, nameKo: 팔레오카스트리차, lat: 39.673, lng: 19.71, travelMinutes: 45}
connections:
  - id: bari-corfu-ferry
    mode: ferry
    operatorId: superfast
    calls: {bari: 0, corfu: 540}
    fareEur: 80
    isOvernight: true
    months: [6, 7, 8, 9]
    isApproximate: true
  - id: ioannina-corfu-bus
    mode: bus
    operatorId: ktel
    calls: {ioannina: 0, corfu: 210}
    fareEur: 22
    changeAt: [Igoumenitsa]
    isApproximate: true
  - id: athens-corfu-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, corfu: 60}
    fareEur: 85
    isApproximate: true
