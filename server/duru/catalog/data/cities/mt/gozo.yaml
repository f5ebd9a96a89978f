id: gozo
name: Gozo
nameKo: 고조
localName: Għawdex
aliases: [고조섬]
country: MT
area: southern
lat: 36.0445
lng: 14.24
timezone: Europe/Malta
rank: 250
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [nature, beach, history]
scene: cliffs
palette: sunset
description:
  en: Malta's rural sister has temples older than the pyramids. Divers come for its arches and clear inlets.
  ko: 피라미드보다 오래된 신전이 있는 한적한 섬이에요. 코미노의 블루 라군이 바로 옆이에요.
activities:
  - {en: Citadel, ko: 시타델}
  - {en: Blue Lagoon, ko: 블루 라군}
  - {en: Dwejra, ko: 드웨이라}
nearby:
  - {name: Comino, nameKo: 코미노섬, lat: 36.0125, lng: 14.3365, travelMinutes: 35}
connections:
  - id: valletta-gozo-ferry
    mode: ferry
    operatorId: gozo-highspeed
    calls: {valletta: 0, gozo: 70}
    fareEur: 10
    changeAt: [Mġarr harbour]
    isApproximate: true
places:
  - id: cittadella
    name: Cittadella
    nameKo: 시타델
    kind: castle
    lat: 36.04639
    lng: 14.23944
    visitMinutes: 90
    description: {en: "Ramparts with the whole island in view", ko: "섬 전체가 보이는 성채"}
  - id: blue-lagoon
    name: Blue Lagoon
    nameKo: 블루 라군
    kind: beach
    lat: 36.01333
    lng: 14.31972
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "Comino's bright channel; reserve to land", ko: "예약하고 가는 코미노의 물빛"}
  - id: ggantija
    name: Ġgantija
    nameKo: 주간티야 신전
    kind: ruins
    lat: 36.04727
    lng: 14.2691
    visitMinutes: 60
    description: {en: "Raised about 3600 BC", ko: "기원전 3600년경의 거석 신전"}
  - id: dwejra
    name: Dwejra
    nameKo: 드웨이라
    kind: nature
    lat: 36.05352
    lng: 14.18846
    visitMinutes: 90
    description: {en: "The Inland Sea and Blue Hole", ko: "내해와 블루 홀이 있는 해안"}
  - id: ta-pinu
    name: Ta' Pinu
    nameKo: 타피누 성당
    kind: church
    lat: 36.06178
    lng: 14.21483
    visitMinutes: 40
    description: {en: "A pilgrimage basilica alone in fields", ko: "들판에 홀로 선 순례 성당"}
