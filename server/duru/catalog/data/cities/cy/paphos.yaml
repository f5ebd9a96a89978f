id: paphos
name: Paphos
nameKo: 파포스
localName: Πάφος
aliases: [Pafos]
country: CY
area: southern
lat: 34.762
lng: 32.414
timezone: Asia/Nicosia
rank: 350
nights: {min: 2, usual: 3, max: 5}
bestMonths: [3, 4, 5, 10, 11]
suits: [couple, family]
tastes: [history, beach, romance]
scene: ruins
palette: sunset
description:
  en: Roman mosaic floors lie beside the harbour. Aphrodite is said to have risen from the sea just down the coast.
  ko: 아프로디테가 태어났다는 바닷가 도시예요. 항구 옆 유적에 로마 모자이크가 선명해요.
activities:
  - {en: Roman mosaics, ko: 로마 모자이크}
  - {en: Kings' Tombs, ko: 왕들의 무덤}
  - {en: Aphrodite's Rock, ko: 아프로디테 바위}
nearby:
  - {name: Aphrodite's Rock, nameKo: 아프로디테 바위, lat: 34.664, lng: 32.627, travelMinutes: 40}
connections:
  - id: thessaloniki-paphos-flight
    mode: flight
    operatorId: ryanair
    calls: {thessaloniki: 0, paphos: 115}
    fareEur: 55
    isApproximate: true
  - id: larnaca-paphos-bus
    mode: bus
    operatorId: intercity-buses
    calls: {larnaca: 0, paphos: 150}
    fareEur: 9
    isApproximate: true
places:
  - id: paphos-archaeological-park
    name: Paphos Archaeological Park
    nameKo: 파포스 고고학 공원
    kind: ruins
    lat: 34.75993
    lng: 32.40757
    visitMinutes: 150
    description: {en: "Myths in mosaic across four villas", ko: "신화를 그린 저택 모자이크"}
  - id: tombs-of-the-kings
    name: Tombs of the Kings
    nameKo: 왕들의 무덤
    kind: ruins
    lat: 34.77611
    lng: 32.40472
    visitMinutes: 75
    description: {en: "Sunken courtyards cut from the rock", ko: "바위를 파 내려간 기둥 무덤"}
  - id: aphrodite-s-rock
    name: Aphrodite's Rock
    nameKo: 아프로디테 바위
    localName: Petra tou Romiou
    kind: nature
    lat: 34.66352
    lng: 32.62697
    visitMinutes: 75
    isExcursion: true
    description: {en: "The goddess's birthplace, best at sunset", ko: "여신이 태어났다는 해변"}
  - id: paphos-castle
    name: Paphos Castle
    nameKo: 파포스 성
    kind: castle
    lat: 34.75367
    lng: 32.40696
    visitMinutes: 25
    description: {en: "A square fort on the harbour", ko: "항구 끝의 네모난 요새"}
  - id: st-paul-s-pillar
    name: St Paul's Pillar
    nameKo: 성 바울의 기둥
    kind: ruins
    lat: 34.75785
    lng: 32.41427
    visitMinutes: 30
    description: {en: "Where Paul is said to have been flogged", ko: "바울이 매를 맞았다는 자리"}
  - id: laterna-taverna
    name: Laterna Taverna
    kind: restaurant
    lat: 34.76932
    lng: 32.41039
    visitMinutes: 75
    description: {en: "Family-cooked Cypriot dishes", ko: "가족이 차리는 키프로스 요리"}
  - id: municipal-market
    name: Municipal Market
    nameKo: 파포스 시장
    kind: market
    lat: 34.77839
    lng: 32.41911
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Lace and sweets in the upper town", ko: "윗마을의 레이스와 전통 과자"}
