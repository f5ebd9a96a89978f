id: szentendre
name: Szentendre
nameKo: 센텐드레
localName: Szentendre
country: HU
area: central
lat: 47.6676
lng: 19.076
timezone: Europe/Budapest
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, art, shopping]
scene: old-town
palette: golden
description:
  en: Painters settled in this Serbian-built town on the Danube. Its lanes are full of galleries and marzipan.
  ko: 화가들이 모여 사는 도나우강 변의 작은 마을이에요. 골목마다 갤러리와 공예점이 있어요.
activities:
  - {en: Gallery lanes, ko: 갤러리 골목}
  - {en: Danube promenade, ko: 도나우 강변 산책}
nearby:
  - {name: Budapest, nameKo: 부다페스트, lat: 47.4979, lng: 19.0402, travelMinutes: 40}
  - {name: Visegrád, nameKo: 비셰그라드, lat: 47.7853, lng: 18.9709, travelMinutes: 40}
connections:
  - id: budapest-szentendre-train
    mode: train
    operatorId: mav
    service: HÉV H5
    calls: {budapest: 0, szentendre: 40}
    fareEur: 3
    isApproximate: true
