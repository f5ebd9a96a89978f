id: kosice
name: Košice
nameKo: 코시체
localName: Košice
country: SK
area: central
lat: 48.7206
lng: 21.2578
timezone: Europe/Bratislava
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: golden
description:
  en: Slovakia's largest cathedral stands in the middle of a long main street. Cafés gather round a singing fountain.
  ko: 긴 중앙로 한가운데 슬로바키아 최대의 성당이 있어요. 노래하는 분수 곁엔 카페가 모여 있어요.
activities:
  - {en: St Elisabeth's, ko: 성 엘리자베스 대성당}
  - {en: Main Street, ko: 흘라브나 거리}
nearby:
  - {name: Spiš Castle, nameKo: 스피시성, lat: 49.0006, lng: 20.7683, travelMinutes: 100}
  - {name: Bardejov, nameKo: 바르데요프, lat: 49.2918, lng: 21.2727, travelMinutes: 110}
passInfo:
  mainStation: Košice
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity and RegioJet trains need a reservation; regional trains do not.
    ko: IC와 레지오젯은 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: budapest-kosice-train
    mode: train
    operatorId: mav
    service: EC
    calls: {budapest: 0, kosice: 215}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
places:
  - id: st-elisabeth-cathedral
    name: St Elisabeth Cathedral
    nameKo: 성 엘리자베스 대성당
    kind: church
    lat: 48.72049
    lng: 21.25759
    visitMinutes: 45
    description: {en: "A double staircase and a tower view", ko: "이중 나선 계단과 전망탑"}
  - id: state-theatre
    name: State Theatre
    nameKo: 국립 극장
    kind: theatre
    lat: 48.72165
    lng: 21.25741
    visitMinutes: 20
    description: {en: "The singing fountain plays in front", ko: "노래하는 분수 앞의 극장"}
  - id: st-michaels-chapel
    name: St Michael's Chapel
    nameKo: 성 미하엘 예배당
    kind: church
    lat: 48.71993
    lng: 21.25836
    visitMinutes: 15
    description: {en: "A small 14th-century Gothic chapel", ko: "14세기의 작은 고딕 예배당"}
  - id: east-slovak-museum
    name: East Slovak Museum
    nameKo: 동슬로바키아 박물관
    kind: museum
    lat: 48.72722
    lng: 21.25333
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A hoard of 2,920 gold coins", ko: "금화 2,920개의 보물"}
  - id: aida
    name: Aida
    nameKo: 아이다
    kind: dessert
    lat: 48.72097
    lng: 21.25703
    visitMinutes: 25
    description: {en: "The main street's ice cream queue", ko: "중앙로의 줄 서는 아이스크림"}
  - id: dominican-square-market
    name: Dominican Square Market
    nameKo: 도미니칸 광장 시장
    kind: market
    lat: 48.7204
    lng: 21.254
    visitMinutes: 30
