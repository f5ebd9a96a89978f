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
