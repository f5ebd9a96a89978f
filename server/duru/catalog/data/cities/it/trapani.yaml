id: trapani
name: Trapani
nameKo: 트라파니
localName: Trapani
country: IT
area: southern
lat: 38.016
lng: 12.51
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [beach, food, nature]
scene: harbour
palette: sunset
description:
  en: A sickle of land between two seas, edged with salt pans. Medieval Erice sits in the clouds above.
  ko: 풍차가 도는 염전에 노을이 비치는 항구예요. 구름 위 중세 마을 에리체로 올라가 보세요.
activities:
  - {en: Salt pans, ko: 염전 노을}
  - {en: Erice, ko: 에리체}
  - {en: Egadi Islands, ko: 에가디 제도}
nearby:
  - {name: Erice, nameKo: 에리체, lat: 38.0378, lng: 12.5878, travelMinutes: 40}
  - {name: Favignana, nameKo: 파비냐나, lat: 37.931, lng: 12.329, travelMinutes: 30}
connections:
  - id: palermo-trapani-bus
    mode: bus
    operatorId: segesta
    calls: {palermo: 0, trapani: 120}
    fareEur: 11
    isApproximate: true
