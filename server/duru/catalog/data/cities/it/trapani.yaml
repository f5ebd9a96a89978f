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
places:
  - id: erice
    name: Erice
    nameKo: 에리체
    kind: district
    lat: 38.03673
    lng: 12.58394
    visitMinutes: 180
    description: {en: "Stone lanes and almond sweets in the clouds", ko: "구름 위 돌길과 아몬드 과자"}
  - id: trapani-salt-pans
    name: Trapani Salt Pans
    nameKo: 트라파니 염전
    localName: Saline di Trapani e Paceco
    kind: nature
    lat: 37.98694
    lng: 12.51083
    visitMinutes: 90
    description: {en: "Windmills, salt heaps and flamingos", ko: "풍차와 소금 산, 홍학"}
  - id: ligny-tower
    name: Ligny Tower
    nameKo: 리니 탑
    kind: viewpoint
    lat: 38.0196
    lng: 12.49697
    visitMinutes: 30
    description: {en: "Where two seas meet at sunset", ko: "두 바다가 만나는 곶의 탑"}
  - id: levanzo
    name: Levanzo
    nameKo: 레반초섬
    kind: nature
    lat: 38.0
    lng: 12.33333
    visitMinutes: 240
    isExcursion: true
    description: {en: "The smallest, clearest Egadi island", ko: "물빛이 투명한 작은 섬"}
  - id: pepoli-museum
    name: Pepoli Museum
    nameKo: 페폴리 박물관
    kind: museum
    lat: 38.01861
    lng: 12.54222
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Trapani's red coral carving", ko: "붉은 산호 공예 컬렉션"}
