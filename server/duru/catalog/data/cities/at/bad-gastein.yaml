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
