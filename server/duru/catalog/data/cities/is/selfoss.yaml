id: selfoss
name: Selfoss
nameKo: 셀포스
localName: Selfoss
aliases: [골든 서클, Golden Circle]
country: IS
area: northern
lat: 63.935
lng: -20.999
timezone: Atlantic/Reykjavik
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [couple, family, friends]
tastes: [nature]
scene: arctic
palette: noon
description:
  en: The south's main town sits between the Golden Circle and the waterfall coast. Its old centre is newly rebuilt.
  ko: 골든 서클과 남부 해안 사이에 있어 묵어가기 좋아요. 옛 목조 건물을 되살린 중심가가 있어요.
activities:
  - {en: Golden Circle, ko: 골든 서클}
  - {en: Kerið crater, ko: 케리드 분화구}
  - {en: Hot river, ko: 온천 강}
nearby:
  - {name: Geysir, nameKo: 게이시르, lat: 64.3137, lng: -20.2995, travelMinutes: 50}
  - {name: Hveragerði, nameKo: 크베라게르디, lat: 64.0, lng: -21.187, travelMinutes: 12}
connections:
  - id: reykjavik-hofn-bus
    mode: bus
    operatorId: straeto
    calls: {reykjavik: 0, selfoss: 60, vik: 180, hofn: 440}
    fareEur: 105
    isApproximate: true
places:
  - id: kerid
    name: Kerið
    nameKo: 케리드 분화구
    kind: nature
    lat: 64.0408
    lng: -20.8847
    visitMinutes: 40
    description: {en: "A red crater around a blue lake", ko: "푸른 호수를 품은 붉은 분화구"}
  - id: gullfoss
    name: Gullfoss
    nameKo: 굴포스
    kind: nature
    lat: 64.32733
    lng: -20.1194
    visitMinutes: 150
    isExcursion: true
    description: {en: "The Golden Circle's great waterfall", ko: "골든 서클의 대표 폭포"}
  - id: geysir
    name: Geysir
    nameKo: 게이시르
    kind: nature
    lat: 64.31383
    lng: -20.29949
    visitMinutes: 120
    isExcursion: true
    description: {en: "The hot spring field that named all geysers", ko: "간헐천이라는 말이 나온 곳"}
  - id: urridafoss
    name: Urriðafoss
    nameKo: 우리다포스
    kind: nature
    lat: 63.92389
    lng: -20.67389
    visitMinutes: 30
    isExcursion: true
    description: {en: "Low, wide and Iceland's fullest fall", ko: "수량이 가장 많은 넓은 폭포"}
  - id: lava-tunnel
    name: Lava Tunnel
    nameKo: 용암 동굴
    localName: Raufarhólshellir
    kind: nature
    lat: 63.93977
    lng: -21.39562
    visitMinutes: 75
    bookAhead: true
    isExcursion: true
    description: {en: "A guided walk through a lava tube", ko: "가이드와 걷는 용암 터널"}
  - id: old-dairy-food-hall
    name: Old Dairy Food Hall
    nameKo: 올드 데어리 푸드 홀
    kind: foodMarket
    lat: 63.9368
    lng: -21.0023
    visitMinutes: 60
    description: {en: "Several kitchens and a skyr bar", ko: "스키르 바가 있는 푸드 홀"}
