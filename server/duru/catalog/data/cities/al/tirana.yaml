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
places:
  - id: skanderbeg-square
    name: Skanderbeg Square
    nameKo: 스칸데르베그 광장
    kind: square
    lat: 41.32791
    lng: 19.81846
    visitMinutes: 30
    description: {en: "Paved with stone from across Albania", ko: "전국의 돌로 포장한 중앙 광장"}
  - id: bunkart-2
    name: Bunk'Art 2
    nameKo: 벙크아트 2
    kind: museum
    lat: 41.32694
    lng: 19.81944
    visitMinutes: 75
    description: {en: "The secret police, inside their bunker", ko: "벙커에서 보는 비밀경찰의 역사"}
  - id: ethem-bey-mosque
    name: Et'hem Bey Mosque
    nameKo: 에템 베이 모스크
    kind: church
    lat: 41.32781
    lng: 19.81936
    visitMinutes: 15
    description: {en: "Rare frescoes of trees and bridges", ko: "풍경 벽화가 있는 작은 사원"}
  - id: pyramid-of-tirana
    name: Pyramid of Tirana
    nameKo: 티라나 피라미드
    kind: viewpoint
    lat: 41.32302
    lng: 19.82157
    visitMinutes: 30
    description: {en: "Walk up a dictator's former museum", ko: "걸어 오르는 옛 독재자 기념관"}
  - id: dajti-ekspres
    name: Dajti Ekspres
    nameKo: 다이티 케이블카
    kind: ride
    lat: 41.36583
    lng: 19.92556
    visitMinutes: 180
    closedOn: [tue]
    isExcursion: true
    description: {en: "Fifteen minutes to the city's balcony", ko: "15분 만에 오르는 도시의 발코니"}
  - id: komiteti
    name: Komiteti
    nameKo: 코미테티
    kind: cafe
    lat: 41.32344
    lng: 19.82267
    visitMinutes: 45
    description: {en: "Raki among communist-era furniture", ko: "옛 가구 속에서 마시는 라키"}
  - id: new-bazaar
    name: New Bazaar
    nameKo: 파자리 이 리
    kind: market
    lat: 41.33025
    lng: 19.82458
    visitMinutes: 45
    description: {en: "Olives, honey and rugs", ko: "올리브와 꿀, 양탄자"}
