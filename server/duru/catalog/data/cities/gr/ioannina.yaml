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
places:
  - id: ioannina-castle
    name: Ioannina Castle
    nameKo: 이오안니나 성
    kind: castle
    lat: 39.6717
    lng: 20.8606
    visitMinutes: 100
    description: {en: "Ali Pasha's lakeside citadel", ko: "알리 파샤의 호숫가 성채"}
  - id: lake-island
    name: Lake Island
    nameKo: 이오안니나섬
    kind: district
    lat: 39.6775
    lng: 20.875
    visitMinutes: 120
    description: {en: "Monasteries ten minutes by boat", ko: "배로 10분 거리의 수도원 섬"}
  - id: perama-cave
    name: Perama Cave
    nameKo: 페라마 동굴
    kind: nature
    lat: 39.69491
    lng: 20.84623
    visitMinutes: 60
    description: {en: "A kilometre of stalactite halls", ko: "1km에 걸친 종유석의 방"}
  - id: vikos-gorge
    name: Vikos Gorge
    nameKo: 비코스 협곡
    kind: viewpoint
    lat: 39.88679
    lng: 20.7542
    visitMinutes: 240
    isExcursion: true
    description: {en: "Look in from a monastery on the rim", ko: "절벽 수도원에서 보는 협곡"}
  - id: dodona
    name: Dodona
    nameKo: 도도나
    kind: ruins
    lat: 39.54639
    lng: 20.78778
    visitMinutes: 60
    description: {en: "Zeus's oracle and a great theatre", ko: "제우스의 신탁소와 대극장"}
