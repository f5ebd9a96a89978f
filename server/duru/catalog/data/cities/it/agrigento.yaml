id: agrigento
name: Agrigento
nameKo: 아그리젠토
localName: Agrigento
country: IT
area: southern
lat: 37.311
lng: 13.577
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family]
tastes: [history]
scene: ruins
palette: sunset
description:
  en: Doric temples line a ridge among almond and olive trees. White marl cliffs step into the sea nearby.
  ko: 아몬드 나무 사이로 그리스 신전이 줄지어 서 있어요. 새하얀 절벽 터키인의 계단도 가까워요.
activities:
  - {en: Valley of Temples, ko: 신전의 계곡}
  - {en: Scala dei Turchi, ko: 터키인의 계단}
  - {en: Kolymbethra garden, ko: 콜림베트라 정원}
nearby:
  - {name: Scala dei Turchi, nameKo: 터키인의 계단, lat: 37.2899, lng: 13.4727, travelMinutes: 35}
passInfo:
  mainStation: Agrigento Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: palermo-agrigento-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {palermo: 0, agrigento: 125}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: catania-agrigento-bus
    mode: bus
    operatorId: sais-trasporti
    calls: {catania: 0, agrigento: 170}
    fareEur: 14
    isApproximate: true
