id: spoleto
name: Spoleto
nameKo: 스폴레토
localName: Spoleto
country: IT
area: southern
lat: 42.735
lng: 12.738
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, villages]
scene: castle
palette: spring
description:
  en: A fortress and a towering medieval bridge guard this Umbrian town. Its arts festival opens each summer.
  ko: 요새 뒤 골짜기에 거대한 중세 다리가 걸려 있어요. 초여름에는 공연 축제가 열려요.
activities:
  - {en: Ponte delle Torri, ko: 토리 다리}
  - {en: Duomo frescoes, ko: 대성당 벽화}
nearby:
  - {name: Assisi, nameKo: 아시시, lat: 43.0712, lng: 12.615, travelMinutes: 45}
places:
  - id: spoleto-cathedral
    name: Spoleto Cathedral
    nameKo: 스폴레토 대성당
    kind: church
    lat: 42.73528
    lng: 12.74056
    visitMinutes: 40
    description: {en: "Filippo Lippi's last frescoes", ko: "필리포 리피의 마지막 벽화"}
  - id: ponte-delle-torri
    name: Ponte delle Torri
    nameKo: 토리 다리
    kind: landmark
    lat: 42.73308
    lng: 12.74358
    visitMinutes: 45
    description: {en: "Ten arches across a wooded gorge", ko: "숲 골짜기를 건너는 열 개의 아치"}
  - id: rocca-albornoziana
    name: Rocca Albornoziana
    nameKo: 알보르노치아나 요새
    kind: castle
    lat: 42.73396
    lng: 12.7396
    visitMinutes: 75
    description: {en: "Papal fortress reached by escalator", ko: "에스컬레이터로 오르는 요새"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 42.7331
    lng: 12.73489
    visitMinutes: 30
    description: {en: "Still used during the festival", ko: "축제 때 공연이 열리는 유적"}
