id: ystad
name: Ystad
nameKo: 위스타드
localName: Ystad
aliases: [이스타드]
country: SE
area: northern
lat: 55.4295
lng: 13.82
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [villages, beach, history]
scene: old-town
palette: sunrise
description:
  en: Half-timbered streets are familiar from the Wallander mysteries. A ship of standing stones sits on the coast.
  ko: 추리 소설 발란데르의 무대인 목조 마을이에요. 해안 언덕에는 배 모양 선돌이 있어요.
activities:
  - {en: Ale's Stones, ko: 알레 선돌}
  - {en: Timbered lanes, ko: 목조 골목}
nearby:
  - {name: Kåseberga, nameKo: 코세베리아, lat: 55.3867, lng: 14.064, travelMinutes: 25}
connections:
  - id: malmo-ystad-pagatag
    mode: train
    operatorId: skanetrafiken
    service: Pågatåg
    calls: {malmo: 0, ystad: 50}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
