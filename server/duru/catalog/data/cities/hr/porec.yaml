id: porec
name: Poreč
nameKo: 포레치
localName: Poreč
aliases: [포레츠, Parenzo]
country: HR
area: southern
lat: 45.2276
lng: 13.5935
timezone: Europe/Zagreb
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [history, beach]
scene: harbour
palette: dusk
description:
  en: Sixth-century gold mosaics shine in a basilica by the sea. The old town keeps its Roman street plan.
  ko: 바닷가 성당에서 6세기 황금 모자이크가 빛나요. 구시가는 로마 시대 길을 그대로 써요.
activities:
  - {en: Basilica mosaics, ko: 성당 모자이크}
  - {en: Seafront walk, ko: 해안 산책}
nearby:
  - {name: Motovun, nameKo: 모토분, lat: 45.3367, lng: 13.8286, travelMinutes: 45}
  - {name: Rovinj, nameKo: 로빈, lat: 45.0819, lng: 13.6346, travelMinutes: 45}
connections:
  - id: piran-rovinj-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {piran: 0, porec: 90, rovinj: 145}
    fareEur: 15
    months: [6, 7, 8, 9]
    isApproximate: true
  - id: ljubljana-pula-bus
    mode: bus
    operatorId: flixbus
    calls: {ljubljana: 0, porec: 180, rovinj: 230, pula: 275}
    fareEur: 26
    isApproximate: true
  - id: trieste-pula-bus
    mode: bus
    operatorId: flixbus
    calls: {trieste: 0, porec: 95, rovinj: 145, pula: 190}
    fareEur: 17
    isApproximate: true
  - id: porec-pula-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {porec: 0, rovinj: 45, pula: 90}
    fareEur: 12
    isApproximate: true
  - id: zagreb-porec-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, porec: 245}
    fareEur: 28
    isApproximate: true
places:
  - id: euphrasian-basilica
    name: Euphrasian Basilica
    nameKo: 에우프라시우스 성당
    kind: church
    lat: 45.22861
    lng: 13.59361
    visitMinutes: 60
    description: {en: "Gold mosaics to rival Ravenna's", ko: "라벤나에 견줄 황금 모자이크"}
  - id: round-tower
    name: Round Tower
    nameKo: 원형 탑
    kind: viewpoint
    lat: 45.22706
    lng: 13.5942
    visitMinutes: 20
    description: {en: "A Venetian tower with a roof terrace", ko: "옥상 테라스가 있는 옛 망루"}
  - id: romanesque-house
    name: Romanesque House
    nameKo: 로마네스크 가옥
    kind: landmark
    lat: 45.22812
    lng: 13.59134
    visitMinutes: 10
    description: {en: "A 13th-century home with a timber balcony", ko: "나무 발코니의 13세기 집"}
  - id: baredine-cave
    name: Baredine Cave
    nameKo: 바레디네 동굴
    kind: nature
    lat: 45.2703
    lng: 13.66169
    visitMinutes: 90
    description: {en: "Five chambers and a blind salamander", ko: "눈먼 도롱뇽이 사는 종유굴"}
  - id: decumanus-street
    name: Decumanus Street
    nameKo: 데쿠마누스 거리
    kind: shoppingStreet
    lat: 45.2279
    lng: 13.59268
    visitMinutes: 30
    description: {en: "Shops along the Roman main street", ko: "로마 시대 큰길의 상점가"}
