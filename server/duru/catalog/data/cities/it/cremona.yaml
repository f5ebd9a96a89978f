id: cremona
name: Cremona
nameKo: 크레모나
localName: Cremona
country: IT
area: southern
lat: 45.1333
lng: 10.0245
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: cathedral
palette: autumn
description:
  en: Stradivari worked here, and violin makers still fill the lanes. A huge brick bell tower marks the square.
  ko: 스트라디바리가 바이올린을 만들던 도시예요. 박물관에서 명기의 연주를 들어 보세요.
activities:
  - {en: Violin Museum, ko: 바이올린 박물관}
  - {en: Torrazzo, ko: 토라초 종탑}
  - {en: Nougat, ko: 토로네}
nearby:
  - {name: Mantua, nameKo: 만토바, lat: 45.1595, lng: 10.796, travelMinutes: 45}
