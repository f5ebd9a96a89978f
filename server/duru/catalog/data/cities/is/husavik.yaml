id: husavik
name: Húsavík
nameKo: 후사비크
localName: Húsavík
aliases: [Husavik, 후사빅]
country: IS
area: northern
lat: 66.0449
lng: -17.3389
timezone: Atlantic/Reykjavik
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [nature]
scene: harbour
palette: sunrise
description:
  en: Oak boats sail out to meet humpbacks in the bay. Warm up afterwards in a clifftop sea bath.
  ko: 나무배를 타고 혹등고래를 만나러 가는 항구예요. 돌아오면 절벽 위 해수 온천에서 몸을 녹여요.
activities:
  - {en: Whale watching, ko: 고래 관찰}
  - {en: GeoSea baths, ko: 지오시 온천}
nearby:
  - {name: Ásbyrgi, nameKo: 아스비르기, lat: 66.0144, lng: -16.5033, travelMinutes: 50}
connections:
  - id: akureyri-husavik-bus
    mode: bus
    operatorId: straeto
    calls: {akureyri: 0, husavik: 75}
    fareEur: 22
    isApproximate: true
places:
  - id: whale-museum
    name: Whale Museum
    nameKo: 고래 박물관
    kind: museum
    lat: 66.04679
    lng: -17.34469
    visitMinutes: 60
    description: {en: "A blue whale skeleton by the tour boats", ko: "선착장 옆의 대왕고래 골격"}
  - id: geosea
    name: GeoSea
    nameKo: 지오시 온천
    kind: spa
    lat: 66.0524
    lng: -17.3617
    visitMinutes: 120
    description: {en: "Warm seawater pools on the cliff edge", ko: "절벽 끝의 해수 온천"}
  - id: husavik-church
    name: Húsavík Church
    nameKo: 후사비크 교회
    localName: Húsavíkurkirkja
    kind: church
    lat: 66.04597
    lng: -17.34219
    visitMinutes: 15
    description: {en: "A timber church from 1907 facing the harbour", ko: "항구를 마주한 목조 교회"}
  - id: asbyrgi
    name: Ásbyrgi
    nameKo: 아스비르기
    kind: nature
    lat: 66.01444
    lng: -16.50333
    visitMinutes: 210
    isExcursion: true
    description: {en: "A horseshoe canyon filled with birch", ko: "자작나무가 자라는 말굽 협곡"}
  - id: gamli-baukur
    name: Gamli Baukur
    nameKo: 감리 바우퀴르
    kind: restaurant
    lat: 66.0457
    lng: -17.3437
    visitMinutes: 75
    description: {en: "Fish soup in a driftwood house", ko: "유목으로 지은 집의 생선 수프"}
