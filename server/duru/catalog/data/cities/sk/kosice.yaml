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
