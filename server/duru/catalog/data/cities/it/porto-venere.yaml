id: porto-venere
name: Porto Venere
nameKo: 포르토베네레
localName: Porto Venere
aliases: [Portovenere]
country: IT
area: southern
lat: 44.0508
lng: 9.8346
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance, beach]
scene: cliffs
palette: golden
description:
  en: Tall painted houses lead to a striped church on the rocks. Byron swam from the cove beneath it.
  ko: 알록달록한 집들을 지나면 바위 끝 성당이 나와요. 시인 바이런이 사랑한 바다예요.
activities:
  - {en: San Pietro, ko: 산 피에트로 성당}
  - {en: Palmaria boat, ko: 팔마리아섬 보트}
nearby:
  - {name: La Spezia, nameKo: 라스페치아, lat: 44.1045, lng: 9.824, travelMinutes: 35}
connections:
  - id: la-spezia-porto-venere-bus
    mode: bus
    operatorId: atc-la-spezia
    calls: {la-spezia: 0, porto-venere: 32}
    fareEur: 3
    isApproximate: true
  - id: porto-venere-cinque-terre-ferry
    mode: ferry
    operatorId: golfo-dei-poeti
    calls: {porto-venere: 0, cinque-terre: 75}
    fareEur: 22
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: san-pietro
    name: San Pietro
    nameKo: 산 피에트로 성당
    kind: church
    lat: 44.04833
    lng: 9.8325
    visitMinutes: 45
    description: {en: "Striped church above Byron's Grotto", ko: "바이런 동굴 위 줄무늬 성당"}
  - id: palmaria
    name: Palmaria
    nameKo: 팔마리아섬
    kind: nature
    lat: 44.04284
    lng: 9.84387
    visitMinutes: 180
    description: {en: "Trails and coves five minutes by boat", ko: "배로 5분 거리의 산책 섬"}
  - id: scola-tower
    name: Scola Tower
    nameKo: 스콜라 탑
    kind: landmark
    lat: 44.05174
    lng: 9.85833
    visitMinutes: 15
    description: {en: "A shattered fort standing in the sea", ko: "유람선에서 보는 바다 위 요새"}
  - id: varignano-roman-villa
    name: Varignano Roman Villa
    nameKo: 바리냐노 로마 빌라
    kind: ruins
    lat: 44.0638
    lng: 9.84112
    visitMinutes: 45
    description: {en: "An ancient olive farm at Le Grazie", ko: "올리브밭 속 로마 농장 터"}
