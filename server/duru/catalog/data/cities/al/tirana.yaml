id: tirana
name: Tirana
nameKo: 티라나
localName: Tiranë
country: AL
area: eastern
lat: 41.3275
lng: 19.8187
timezone: Europe/Tirane
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, nightlife, food]
scene: metropolis
palette: sunrise
description:
  en: Cold War bunkers have become museums, and grey blocks are painted bright. Cafés fill the once-forbidden Blloku.
  ko: 냉전 시대 벙커는 박물관이, 잿빛 건물은 알록달록해졌어요. 블로쿠엔 카페가 가득해요.
activities:
  - {en: Bunk'Art, ko: 벙크아트}
  - {en: Dajti cable car, ko: 다이티 케이블카}
  - {en: Blloku, ko: 블로쿠}
nearby:
  - {name: Krujë, nameKo: 크루야, lat: 41.5092, lng: 19.7928, travelMinutes: 50}
  - {name: Durrës, nameKo: 두러스, lat: 41.3235, lng: 19.4547, travelMinutes: 45}
connections:
  - id: kotor-tirana-bus
    mode: bus
    operatorId: flixbus
    calls: {kotor: 0, tirana: 370}
    fareEur: 30
    isApproximate: true
  - id: tirana-ohrid-bus
    mode: bus
    operatorId: flixbus
    calls: {tirana: 0, ohrid: 195}
    fareEur: 18
    isApproximate: true
  - id: istanbul-tirana-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, tirana: 105}
    fareEur: 130
    isApproximate: true
  - id: vienna-tirana-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, tirana: 95}
    fareEur: 120
    isApproximate: true
  - id: rome-tirana-flight
    mode: flight
    operatorId: ita-airways
    calls: {rome: 0, tirana: 80}
    fareEur: 80
    isApproximate: true
