id: batalha
name: Batalha
nameKo: 바탈랴
localName: Batalha
country: PT
area: southern
lat: 39.659
lng: -8.825
timezone: Europe/Lisbon
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: golden
description:
  en: A king vowed this abbey for a victory in 1385. Its last chapels were never roofed and stand open to the sky.
  ko: 승전을 기려 지은 거대한 고딕 수도원이 있어요. 지붕 없는 미완성 예배당이 인상적이에요.
activities:
  - {en: Monastery, ko: 바탈랴 수도원}
  - {en: Unfinished Chapels, ko: 미완성 예배당}
nearby:
  - {name: Alcobaça, nameKo: 알코바사, lat: 39.5522, lng: -8.9775, travelMinutes: 30}
  - {name: Fátima, nameKo: 파티마, lat: 39.631, lng: -8.673, travelMinutes: 30}
connections:
  - id: fatima-batalha-bus
    mode: bus
    operatorId: rodoviaria-do-lis
    calls: {fatima: 0, batalha: 30}
    fareEur: 3
    isApproximate: true
  - id: nazare-batalha-bus
    mode: bus
    operatorId: rodoviaria-do-oeste
    calls: {nazare: 0, batalha: 55}
    fareEur: 5
    isApproximate: true
  - id: lisbon-batalha-bus
    mode: bus
    operatorId: rede-expressos
    calls: {lisbon: 0, batalha: 120}
    fareEur: 13
    isApproximate: true
places:
  - id: batalha-monastery
    name: Batalha Monastery
    nameKo: 바탈랴 수도원
    kind: church
    lat: 39.65917
    lng: -8.82611
    visitMinutes: 100
    description: {en: "Lace-like cloisters and roofless chapels", ko: "레이스 같은 회랑과 미완성 예배당"}
  - id: leiria-castle
    name: Leiria Castle
    nameKo: 레이리아 성
    kind: castle
    lat: 39.747
    lng: -8.81
    visitMinutes: 75
    description: {en: "A royal loggia above the town", ko: "도시를 굽어보는 왕의 회랑"}
  - id: porto-de-mos-castle
    name: Porto de Mós Castle
    nameKo: 포르투 드 모스 성
    kind: castle
    lat: 39.60333
    lng: -8.81861
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Two towers capped in green tile", ko: "초록 지붕 탑이 선 작은 성"}
  - id: moeda-caves
    name: Moeda Caves
    nameKo: 모에다 동굴
    kind: nature
    lat: 39.6242
    lng: -8.7048
    visitMinutes: 50
    description: {en: "Limestone chambers found by hunters", ko: "사냥꾼이 찾아낸 석회 동굴"}
