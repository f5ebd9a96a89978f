id: skopje
name: Skopje
nameKo: 스코페
localName: Скопје
aliases: [스코피에]
country: MK
area: eastern
lat: 41.9961
lng: 21.4317
timezone: Europe/Skopje
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, food]
scene: river-city
palette: sunset
description:
  en: Giant statues crowd one end of the Stone Bridge, an Ottoman bazaar the other. Mother Teresa was born here.
  ko: 돌다리 한쪽엔 거대한 동상들이, 건너편엔 오스만 시장이 있어요. 테레사 수녀의 고향이에요.
activities:
  - {en: Old Bazaar, ko: 올드 바자르}
  - {en: Matka Canyon, ko: 마트카 협곡}
  - {en: Stone Bridge, ko: 돌다리}
nearby:
  - {name: Tetovo, nameKo: 테토보, lat: 42.0097, lng: 20.9716, travelMinutes: 50}
connections:
  - id: skopje-ohrid-bus
    mode: bus
    operatorId: galeb
    calls: {skopje: 0, ohrid: 195}
    fareEur: 13
    isApproximate: true
  - id: belgrade-skopje-bus
    mode: bus
    operatorId: lasta
    calls: {belgrade: 0, skopje: 390}
    fareEur: 30
    isApproximate: true
  - id: sofia-skopje-bus
    mode: bus
    operatorId: matpu
    calls: {sofia: 0, skopje: 300}
    fareEur: 22
    isApproximate: true
  - id: istanbul-skopje-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, skopje: 90}
    fareEur: 120
    isApproximate: true
places:
  - id: stone-bridge
    name: Stone Bridge
    nameKo: 돌다리
    kind: landmark
    lat: 41.99699
    lng: 21.43307
    visitMinutes: 15
    description: {en: "The Ottoman link between two centres", ko: "두 도심을 잇는 오스만 다리"}
  - id: macedonia-square
    name: Macedonia Square
    nameKo: 마케도니아 광장
    kind: square
    lat: 41.99612
    lng: 21.4317
    visitMinutes: 30
    description: {en: "A giant warrior on a horse", ko: "거대한 기마상이 선 광장"}
  - id: skopje-fortress
    name: Skopje Fortress
    nameKo: 칼레 요새
    kind: castle
    lat: 42.0
    lng: 21.43444
    visitMinutes: 45
    description: {en: "Walls with a view of the Vardar", ko: "강과 도심이 보이는 성벽"}
  - id: matka-canyon
    name: Matka Canyon
    nameKo: 마트카 협곡
    kind: nature
    lat: 41.94
    lng: 21.3
    visitMinutes: 210
    isExcursion: true
    description: {en: "Boats and kayaks to a cave", ko: "보트로 동굴까지 가는 협곡"}
  - id: mother-teresa-memorial-house
    name: Mother Teresa Memorial House
    nameKo: 테레사 수녀 기념관
    kind: museum
    lat: 41.99381
    lng: 21.43092
    visitMinutes: 30
    description: {en: "On the site of her baptism", ko: "세례받은 자리에 세운 기념관"}
  - id: old-house
    name: Old House
    nameKo: 스타라 쿠차
    kind: restaurant
    lat: 41.99686
    lng: 21.43795
    visitMinutes: 75
    description: {en: "Baked beans and grills in an 1836 house", ko: "옛 가옥에서 먹는 콩 요리와 구이"}
  - id: old-bazaar
    name: Old Bazaar
    nameKo: 올드 바자르
    kind: market
    lat: 42.00076
    lng: 21.43696
    visitMinutes: 75
    description: {en: "Filigree, tea houses and old inns", ko: "은세공과 찻집이 모인 옛 시장"}
