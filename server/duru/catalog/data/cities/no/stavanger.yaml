id: stavanger
name: Stavanger
nameKo: 스타방에르
localName: Stavanger
aliases: [스타방게르, 프레이케스톨렌, Preikestolen]
country: "NO"
area: northern
lat: 58.97
lng: 5.7331
timezone: Europe/Oslo
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, food]
scene: fjord
palette: sunrise
description:
  en: White wooden lanes slope to the harbour. Pulpit Rock hangs 604 m above the fjord next door.
  ko: 하얀 목조 골목이 항구로 이어져요. 604m 절벽 프레이케스톨렌에 오르는 거점이에요.
activities:
  - {en: Pulpit Rock, ko: 프레이케스톨렌}
  - {en: Lysefjord cruise, ko: 뤼세 피오르}
  - {en: Old Stavanger, ko: 구시가}
nearby:
  - {name: Preikestolen, nameKo: 프레이케스톨렌, lat: 58.9864, lng: 6.1904, travelMinutes: 50}
  - {name: Kjerag, nameKo: 셰라그, lat: 59.0331, lng: 6.5958, travelMinutes: 150}
passInfo:
  mainStation: Stavanger
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
connections:
  - id: oslo-stavanger-sorland-line
    mode: train
    operatorId: go-ahead-nordic
    service: Sørland Line
    calls: {oslo: 0, stavanger: 470}
    fareEur: 75
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: oslo-stavanger-sorland-line-via-go-ahead-nordic
    mode: nightTrain
    operatorId: go-ahead-nordic
    service: Sørland Line
    calls: {oslo: 0, stavanger: 536}
    fareEur: 75
    isPassCovered: true
    reservationEur: 5
    isOvernight: true
  - id: bergen-stavanger-kystbussen
    mode: bus
    operatorId: nor-way
    service: Kystbussen
    calls: {bergen: 0, stavanger: 290}
    fareEur: 55
    isApproximate: true
  - id: oslo-stavanger-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, stavanger: 55}
    fareEur: 85
    isApproximate: true
places:
  - id: preikestolen
    name: Preikestolen
    nameKo: 프레이케스톨렌
    kind: nature
    lat: 58.9864
    lng: 6.1904
    visitMinutes: 360
    isExcursion: true
    description: {en: "A four-hour return hike to Pulpit Rock", ko: "왕복 4시간의 절벽 하이킹"}
  - id: old-stavanger
    name: Old Stavanger
    nameKo: 감레 스타방에르
    kind: district
    lat: 58.972
    lng: 5.7256
    visitMinutes: 45
    description: {en: "173 white wooden cottages", ko: "하얀 목조 집 173채의 골목"}
  - id: kjerag
    name: Kjerag
    nameKo: 셰라그
    kind: nature
    lat: 59.03306
    lng: 6.59583
    visitMinutes: 600
    isExcursion: true
    description: {en: "A boulder wedged 1,000 m up; summer only", ko: "여름에 오르는 절벽 틈의 바위"}
  - id: petroleum-museum
    name: Petroleum Museum
    nameKo: 석유 박물관
    kind: museum
    lat: 58.97356
    lng: 5.73494
    visitMinutes: 90
    description: {en: "How the North Sea made Norway rich", ko: "북해 유전의 역사"}
  - id: swords-in-rock
    name: Swords in Rock
    nameKo: 바위에 꽂힌 검
    localName: Sverd i fjell
    kind: landmark
    lat: 58.9414
    lng: 5.67134
    visitMinutes: 30
    description: {en: "Three giant swords mark a Viking victory", ko: "바이킹의 승리를 기리는 세 검"}
  - id: stavanger-cathedral
    name: Stavanger Cathedral
    nameKo: 스타방에르 대성당
    kind: church
    lat: 58.96979
    lng: 5.73316
    visitMinutes: 20
    description: {en: "Norway's oldest cathedral", ko: "노르웨이에서 가장 오래된 대성당"}
  - id: bravo
    name: Bravo
    kind: restaurant
    lat: 58.9698
    lng: 5.74647
    visitMinutes: 75
    description: {en: "Norwegian cooking by a young couple", ko: "젊은 부부가 하는 노르웨이 요리"}
  - id: ovre-holmegate
    name: Øvre Holmegate
    nameKo: 외브레 홀메가테
    kind: shoppingStreet
    lat: 58.9719
    lng: 5.7333
    visitMinutes: 30
    description: {en: "The street where every house is a new colour", ko: "집마다 색이 다른 상점 거리"}
