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
places:
  - id: valley-of-the-temples
    name: Valley of the Temples
    nameKo: 신전의 계곡
    localName: Valle dei Templi
    kind: ruins
    lat: 37.28972
    lng: 13.59
    visitMinutes: 150
    description: {en: "Enter at the east gate and walk downhill", ko: "동문에서 내리막으로 걸으면 편해요"}
  - id: temple-of-concordia
    name: Temple of Concordia
    nameKo: 콘코르디아 신전
    kind: ruins
    lat: 37.2897
    lng: 13.5922
    visitMinutes: 25
    description: {en: "Almost intact, with a fallen Icarus", ko: "이카로스상 뒤의 온전한 신전"}
  - id: scala-dei-turchi
    name: Scala dei Turchi
    nameKo: 터키인의 계단
    kind: nature
    lat: 37.28993
    lng: 13.47268
    visitMinutes: 75
    description: {en: "White cliffs stepping into the sea", ko: "바다로 내려가는 새하얀 절벽"}
  - id: temple-of-juno
    name: Temple of Juno
    nameKo: 헤라 신전
    kind: ruins
    lat: 37.28859
    lng: 13.60016
    visitMinutes: 20
    description: {en: "Columns on the ridge's highest point", ko: "능선 가장 높은 곳의 신전"}
  - id: agrigento-cathedral
    name: Agrigento Cathedral
    nameKo: 아그리젠토 대성당
    kind: church
    lat: 37.3141
    lng: 13.576
    visitMinutes: 30
    description: {en: "Painted wooden ceiling atop the old town", ko: "구시가 꼭대기의 채색 천장"}
