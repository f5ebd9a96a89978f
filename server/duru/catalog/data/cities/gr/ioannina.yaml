id: ioannina
name: Ioannina
nameKo: 이오안니나
localName: Ιωάννινα
country: GR
area: southern
lat: 39.669
lng: 20.855
timezone: Europe/Athens
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, nature]
scene: alpine-lake
palette: autumn
description:
  en: Minarets rise from a citadel on a mountain lake. The stone villages and gorge of Zagori lie to the north.
  ko: 호숫가 성채에 오스만 시대의 첨탑이 남아 있어요. 비코스 협곡 트레킹의 출발점이에요.
activities:
  - {en: Lake island, ko: 호수의 섬}
  - {en: Citadel, ko: 성채}
  - {en: Vikos Gorge, ko: 비코스 협곡}
nearby:
  - {name: Monodendri, nameKo: 모노덴드리, lat: 39.882, lng: 20.747, travelMinutes: 50}
connections:
  - id: athens-ioannina-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, ioannina: 330}
    fareEur: 43
    isApproximate: true
  - id: thessaloniki-ioannina-bus
    mode: bus
    operatorId: ktel
    calls: {thessaloniki: 0, ioannina: 195}
    fareEur: 32
    isApproximate: true
  - id: meteora-ioannina-bus
    mode: bus
    operatorId: ktel
    calls: {meteora: 0, ioannina: 120}
    fareEur: 14
    isApproximate: true
