id: durbuy
name: Durbuy
nameKo: 뒤르뷔
localName: Durbuy
aliases: [뒤르비]
country: BE
area: western
lat: 50.3525
lng: 5.4565
timezone: Europe/Brussels
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10, 12]
suits: [couple, family]
tastes: [villages, nature, food]
scene: forest
palette: autumn
description:
  en: It calls itself the smallest city in the world. Grey stone lanes huddle in a bend of the Ourthe.
  ko: 세상에서 가장 작은 도시를 자처하는 곳이에요. 아르덴 숲속 강굽이에 돌집이 모여 있어요.
activities:
  - {en: Stone lanes, ko: 돌 골목}
  - {en: Ourthe kayaking, ko: 우르트강 카약}
nearby:
  - {name: La Roche-en-Ardenne, nameKo: 라로슈앙아르덴, lat: 50.1836, lng: 5.5755, travelMinutes: 35}
connections:
  - id: liege-durbuy-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {liege: 0, durbuy: 80}
    fareEur: 12
    isPassCovered: true
    changeAt: [Barvaux]
    isApproximate: true
places:
  - id: chateau-de-durbuy
    name: Château de Durbuy
    nameKo: 뒤르뷔성
    kind: castle
    lat: 50.3527
    lng: 5.4559
    visitMinutes: 20
    description: {en: "The counts' private castle over the river", ko: "강 위에 선 백작의 사유 성"}
  - id: halle-aux-bles
    name: Halle aux Blés
    nameKo: 옛 곡물 시장
    kind: landmark
    lat: 50.3521
    lng: 5.45622
    visitMinutes: 20
    description: {en: "The timbered hall among the stone lanes", ko: "돌 골목 사이의 목조 회관"}
  - id: topiary-park
    name: Topiary Park
    nameKo: 토피어리 공원
    kind: park
    lat: 50.3536
    lng: 5.4535
    visitMinutes: 45
    description: {en: "Box trees clipped into 250 figures", ko: "회양목을 다듬은 조각 정원"}
  - id: megaliths-of-weris
    name: Megaliths of Wéris
    nameKo: 베리스 거석군
    kind: ruins
    lat: 50.33759
    lng: 5.53277
    visitMinutes: 60
    description: {en: "Dolmens and menhirs in open fields", ko: "들판의 고인돌과 선돌"}
  - id: durbuy-o
    name: Durbuy Ô
    kind: restaurant
    lat: 50.36514
    lng: 5.46543
    visitMinutes: 75
    description: {en: "Traditional cooking at a small inn", ko: "작은 여관의 전통 요리"}
