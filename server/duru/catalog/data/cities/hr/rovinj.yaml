id: rovinj
name: Rovinj
nameKo: 로빈
localName: Rovinj
aliases: [로비니, Rovigno]
country: HR
area: southern
lat: 45.0819
lng: 13.6346
timezone: Europe/Zagreb
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [romance, beach, food, villages]
scene: harbour
palette: sunrise
description:
  en: Pastel houses rise straight from the sea to a bell tower. Swim off the rocks, then eat Istrian truffles.
  ko: 파스텔 빛 집들이 바다에서 종탑까지 이어져요. 바위에서 수영하고 트러플 파스타를 먹어요.
activities:
  - {en: St Euphemia, ko: 성 에우페미아 종탑}
  - {en: Grisia Street, ko: 그리시아 골목}
  - {en: Golden Cape, ko: 황금 곶}
nearby:
  - {name: Pula, nameKo: 풀라, lat: 44.8704, lng: 13.8456, travelMinutes: 40}
  - {name: Poreč, nameKo: 포레치, lat: 45.2276, lng: 13.5935, travelMinutes: 45}
  - {name: Motovun, nameKo: 모토분, lat: 45.3367, lng: 13.8286, travelMinutes: 60}
connections:
  - id: zagreb-rovinj-bus
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, rovinj: 240}
    fareEur: 28
    isApproximate: true
places:
  - id: st-euphemias-church
    name: St Euphemia's Church
    nameKo: 성 에우페미아 성당
    kind: church
    lat: 45.08319
    lng: 13.63111
    visitMinutes: 45
    description: {en: "Creaky wooden stairs up the bell tower", ko: "나무 계단으로 오르는 종탑"}
  - id: balbis-arch
    name: Balbi's Arch
    nameKo: 발비 아치
    kind: landmark
    lat: 45.08255
    lng: 13.63426
    visitMinutes: 10
    description: {en: "The Venetian gate to the old town", ko: "구시가로 드는 베네치아식 문"}
  - id: rovinj-harbour
    name: Rovinj Harbour
    nameKo: 로빈 항구
    kind: viewpoint
    lat: 45.08073
    lng: 13.63376
    visitMinutes: 40
    description: {en: "Batana boats and the classic skyline", ko: "전통 배 너머로 보이는 구시가"}
  - id: lim-bay
    name: Lim Bay
    nameKo: 림 협만
    kind: nature
    lat: 45.13167
    lng: 13.66889
    visitMinutes: 150
    isExcursion: true
    description: {en: "A fjord-like inlet with oyster farms", ko: "굴 양식장이 있는 긴 만"}
  - id: grisia-street
    name: Grisia Street
    nameKo: 그리시아 골목
    kind: shoppingStreet
    lat: 45.0829
    lng: 13.6328
    visitMinutes: 30
    description: {en: "Artists' studios on the climb to the church", ko: "성당으로 오르는 화가들의 골목"}
