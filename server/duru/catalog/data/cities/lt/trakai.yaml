id: trakai
name: Trakai
nameKo: 트라카이
localName: Trakai
country: LT
area: eastern
lat: 54.6453
lng: 24.9344
timezone: Europe/Vilnius
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature, romance]
scene: castle
palette: sunrise
description:
  en: Footbridges lead to a red castle on a lake island. The Karaim community bakes its kibinai pastries nearby.
  ko: 나무다리를 건너면 호수 섬 위에 붉은 성이 있어요. 카라임 전통 파이 키비나이도 맛보세요.
activities:
  - {en: Island Castle, ko: 트라카이성}
  - {en: Kibinai, ko: 키비나이}
nearby:
  - {name: Vilnius, nameKo: 빌뉴스, lat: 54.6828, lng: 25.2878, travelMinutes: 35}
connections:
  - id: vilnius-trakai-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, trakai: 33}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
places:
  - id: trakai-island-castle
    name: Trakai Island Castle
    nameKo: 트라카이성
    kind: castle
    lat: 54.6525
    lng: 24.93306
    visitMinutes: 90
    description: {en: "The grand dukes' castle on the lake", ko: "호수 위에 뜬 대공의 성"}
  - id: lake-galve
    name: Lake Galvė
    nameKo: 갈베 호수
    kind: nature
    lat: 54.66111
    lng: 24.93333
    visitMinutes: 60
    description: {en: "Pedal or sail round the castle", ko: "보트로 성을 한 바퀴 돌아요"}
  - id: karaim-kenesa
    name: Karaim Kenesa
    nameKo: 카라임 예배당
    kind: church
    lat: 54.64778
    lng: 24.93278
    visitMinutes: 15
    description: {en: "A rare wooden prayer house", ko: "보기 드문 카라임 목조 예배당"}
  - id: peninsula-castle
    name: Peninsula Castle
    nameKo: 반도 성터
    kind: ruins
    lat: 54.646
    lng: 24.937
    visitMinutes: 30
    description: {en: "Older walls on the town side", ko: "마을 쪽에 남은 더 오래된 성벽"}
  - id: karaimu-street
    name: Karaimų Street
    nameKo: 카라임 거리
    kind: foodStreet
    lat: 54.6475
    lng: 24.9325
    visitMinutes: 60
    description: {en: "Kibinai pastries in wooden Karaim houses", ko: "목조 가옥에서 파는 키비나이 파이"}
