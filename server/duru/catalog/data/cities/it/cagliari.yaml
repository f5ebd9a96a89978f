id: cagliari
name: Cagliari
nameKo: 칼리아리
localName: Cagliari
aliases: [Sardinia, 사르데냐]
country: IT
area: southern
lat: 39.217
lng: 9.115
timezone: Europe/Rome
rank: 350
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, history, food]
scene: hill-town
palette: noon
description:
  en: Sardinia's capital climbs to a walled quarter of pale stone. Flamingos wade behind its long city beach.
  ko: 사르데냐섬의 중심 도시예요. 긴 백사장 뒤 석호에는 홍학이 살아요.
activities:
  - {en: Castello quarter, ko: 카스텔로 지구}
  - {en: Poetto beach, ko: 포에토 해변}
  - {en: Flamingo park, ko: 홍학 공원}
nearby:
  - {name: Nora, nameKo: 노라 유적, lat: 38.9857, lng: 9.016, travelMinutes: 60}
connections:
  - id: rome-cagliari-flight
    mode: flight
    operatorId: aeroitalia
    calls: {rome: 0, cagliari: 65}
    fareEur: 80
    isApproximate: true
  - id: milan-cagliari-flight
    mode: flight
    operatorId: easyjet
    calls: {milan: 0, cagliari: 90}
    fareEur: 65
    isApproximate: true
