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
