id: rethymno
name: Rethymno
nameKo: 레팀노
localName: Ρέθυμνο
country: GR
area: southern
lat: 35.369
lng: 24.474
timezone: Europe/Athens
rank: 500
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [history, beach, romance]
scene: old-town
palette: sunset
description:
  en: Venetian doorways and Ottoman balconies share the lanes below a fortress. A long beach starts at the harbour.
  ko: 요새 아래 골목에 베네치아와 오스만의 흔적이 섞여 있어요. 항구 옆으로 긴 해변이 이어져요.
activities:
  - {en: Fortezza, ko: 포르테차 요새}
  - {en: Arkadi Monastery, ko: 아르카디 수도원}
nearby:
  - {name: Chania, nameKo: 하니아, lat: 35.5165, lng: 24.018, travelMinutes: 65}
places:
  - id: fortezza
    name: Fortezza
    nameKo: 포르테차 요새
    kind: castle
    lat: 35.37215
    lng: 24.47082
    visitMinutes: 75
    description: {en: "A sea fort with a domed mosque inside", ko: "모스크를 품은 바닷가 요새"}
  - id: venetian-harbour
    name: Venetian Harbour
    nameKo: 베네치아 항구
    kind: district
    lat: 35.37076
    lng: 24.47731
    visitMinutes: 40
    description: {en: "A tiny basin ringed with tavernas", ko: "식당이 둘러싼 작은 옛 항구"}
  - id: arkadi-monastery
    name: Arkadi Monastery
    nameKo: 아르카디 수도원
    kind: church
    lat: 35.31
    lng: 24.62944
    visitMinutes: 75
    isExcursion: true
    description: {en: "Symbol of Crete's fight for freedom", ko: "크레타 독립 항쟁의 상징"}
  - id: rimondi-fountain
    name: Rimondi Fountain
    nameKo: 리몬디 분수
    kind: landmark
    lat: 35.36997
    lng: 24.47465
    visitMinutes: 10
    description: {en: "Three lion spouts from 1626", ko: "1626년에 만든 사자 분수"}
  - id: preveli-beach
    name: Preveli Beach
    nameKo: 프레벨리 해변
    kind: beach
    lat: 35.15222
    lng: 24.47389
    visitMinutes: 240
    isExcursion: true
    description: {en: "A palm-lined river meets the sea", ko: "야자 숲 강이 바다와 만나는 곳"}
  - id: souliou-street
    name: Souliou Street
    nameKo: 술리우 거리
    kind: shoppingStreet
    lat: 35.3688
    lng: 24.4755
    visitMinutes: 45
    description: {en: "Herbs and crafts in a narrow lane", ko: "허브와 공예품을 파는 좁은 골목"}
