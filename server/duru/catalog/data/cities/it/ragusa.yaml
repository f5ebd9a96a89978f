id: ragusa
name: Ragusa
nameKo: 라구사
localName: Ragusa
country: IT
area: southern
lat: 36.9265
lng: 14.74
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [history, villages, food]
scene: hill-town
palette: dusk
description:
  en: Hundreds of steps link the upper town to old Ibla. Domes and balconies pile up on a ridge between gorges.
  ko: 긴 계단을 내려가면 옛 마을 이블라가 펼쳐져요. 이웃 모디카의 초콜릿도 유명해요.
activities:
  - {en: Ragusa Ibla, ko: 라구사 이블라}
  - {en: San Giorgio, ko: 산 조르조 성당}
nearby:
  - {name: Modica, nameKo: 모디카, lat: 36.8587, lng: 14.7597, travelMinutes: 25}
connections:
  - id: syracuse-ragusa-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {syracuse: 0, noto: 33, ragusa: 128}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: catania-ragusa-bus
    mode: bus
    operatorId: etna-trasporti
    calls: {catania: 0, ragusa: 115}
    fareEur: 9
    isApproximate: true
places:
  - id: duomo-di-san-giorgio
    name: Duomo di San Giorgio
    nameKo: 산 조르조 대성당
    kind: church
    lat: 36.9267
    lng: 14.7419
    visitMinutes: 40
    description: {en: "A tiered baroque front in Ibla", ko: "이블라의 웨딩 케이크 같은 성당"}
  - id: santa-maria-dell-itria
    name: Santa Maria dell'Itria
    nameKo: 산타 마리아 델리트리아
    kind: viewpoint
    lat: 36.9267
    lng: 14.7364
    visitMinutes: 20
    description: {en: "A blue-tiled belfry on the steps down", ko: "계단 길에서 만나는 파란 종탑"}
  - id: ragusa-cathedral
    name: Ragusa Cathedral
    nameKo: 라구사 대성당
    kind: church
    lat: 36.92567
    lng: 14.72833
    visitMinutes: 25
    description: {en: "The upper town's terraced church", ko: "윗마을의 테라스 위 성당"}
  - id: modica
    name: Modica
    nameKo: 모디카
    kind: district
    lat: 36.86071
    lng: 14.76073
    visitMinutes: 150
    description: {en: "Grainy chocolate in a baroque gorge", ko: "초콜릿으로 유명한 골짜기 도시"}
