id: bad-gastein
name: Bad Gastein
nameKo: 바트가슈타인
localName: Bad Gastein
aliases: [바트 가슈타인]
country: AT
area: alps
lat: 47.1153
lng: 13.1347
timezone: Europe/Vienna
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 7, 8, 9]
suits: [couple, friends]
tastes: [nature, romance]
scene: spa
palette: autumn
description:
  en: A waterfall thunders between Belle Époque hotels stacked on a cliff. Ski or hike, then soak in the hot springs.
  ko: 벼랑에 층층이 선 옛 호텔 사이로 폭포가 쏟아져요. 스키나 하이킹 뒤엔 온천이 기다려요.
activities:
  - {en: Thermal baths, ko: 펠젠 온천}
  - {en: Stubnerkogel bridge, ko: 슈투브너코겔 다리}
nearby:
  - {name: Bad Hofgastein, nameKo: 바트호프가슈타인, lat: 47.1727, lng: 13.0987, travelMinutes: 15}
connections:
  - id: salzburg-klagenfurt-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {salzburg: 0, bad-gastein: 90, klagenfurt: 185}
    fareEur: 42
    isPassCovered: true
    isApproximate: true
places:
  - id: gastein-waterfall
    name: Gastein Waterfall
    nameKo: 가슈타인 폭포
    localName: Gasteiner Wasserfall
    kind: nature
    lat: 47.1143
    lng: 13.1364
    visitMinutes: 40
    description: {en: "It drops 341 m through the town", ko: "마을 한복판을 가르는 폭포"}
  - id: felsentherme
    name: Felsentherme
    nameKo: 펠젠 온천
    kind: spa
    lat: 47.1113
    lng: 13.1335
    visitMinutes: 180
    description: {en: "Rock and rooftop pools by the station", ko: "역 앞의 바위 온천과 옥상 풀"}
  - id: stubnerkogel
    name: Stubnerkogel
    nameKo: 슈투브너코겔
    kind: ride
    lat: 47.1133
    lng: 13.0989
    visitMinutes: 150
    description: {en: "A 140 m suspension bridge at 2,300 m", ko: "해발 2,300m의 구름다리"}
  - id: gastein-museum
    name: Gastein Museum
    nameKo: 가슈타인 박물관
    kind: museum
    lat: 47.11517
    lng: 13.13422
    visitMinutes: 40
    description: {en: "Gold mining and imperial spa guests", ko: "금광과 황실 온천의 역사"}
  - id: bellevue-alm
    name: Bellevue Alm
    nameKo: 벨뷔 알름
    kind: restaurant
    lat: 47.11518
    lng: 13.12723
    visitMinutes: 75
    description: {en: "An old timber hut with an open fire", ko: "벽난로가 있는 오래된 산장"}
