id: orvieto
name: Orvieto
nameKo: 오르비에토
localName: Orvieto
country: IT
area: southern
lat: 42.718
lng: 12.111
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history, food]
scene: hill-town
palette: golden
description:
  en: A gold-fronted cathedral crowns a plug of volcanic rock. Etruscan caves and wells riddle the ground beneath.
  ko: 절벽 위에 자리한 슬로시티예요. 황금빛 대성당을 보고 화이트 와인 한 잔을 즐겨요.
activities:
  - {en: Duomo, ko: 오르비에토 대성당}
  - {en: St Patrick's Well, ko: 성 파트리치오 우물}
  - {en: Underground tour, ko: 지하 도시}
nearby:
  - {name: Civita di Bagnoregio, nameKo: 치비타 디 바뇨레조, lat: 42.6277, lng: 12.1137, travelMinutes: 60}
passInfo:
  mainStation: Orvieto
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: orvieto-cathedral
    name: Orvieto Cathedral
    nameKo: 오르비에토 대성당
    kind: church
    lat: 42.71701
    lng: 12.11327
    visitMinutes: 60
    description: {en: "Gold mosaics outside, Signorelli inside", ko: "황금 정면과 최후의 심판 벽화"}
  - id: st-patrick-s-well
    name: St Patrick's Well
    nameKo: 성 파트리치오 우물
    localName: Pozzo di San Patrizio
    kind: landmark
    lat: 42.72254
    lng: 12.12044
    visitMinutes: 40
    description: {en: "Two spiral stairs that never meet", ko: "서로 만나지 않는 이중 나선 계단"}
  - id: orvieto-underground
    name: Orvieto Underground
    nameKo: 오르비에토 지하 도시
    kind: ruins
    lat: 42.71659
    lng: 12.11298
    visitMinutes: 60
    bookAhead: true
    description: {en: "Caves, oil mills and dovecotes", ko: "동굴 속 방앗간과 비둘기 집"}
  - id: civita-di-bagnoregio
    name: Civita di Bagnoregio
    nameKo: 치비타 디 바뇨레조
    kind: district
    lat: 42.6277
    lng: 12.1137
    visitMinutes: 240
    isExcursion: true
    description: {en: "A crumbling hill town at a footbridge's end", ko: "다리 하나로 이어진 천공의 마을"}
  - id: san-giovenale
    name: San Giovenale
    nameKo: 산 조베날레 성당
    kind: church
    lat: 42.7195
    lng: 12.1035
    visitMinutes: 20
    description: {en: "Thousand-year-old church on the cliff", ko: "절벽 끝 천 년 된 성당"}
