id: dinan
name: Dinan
nameKo: 디낭
localName: Dinan
country: FR
area: western
lat: 48.454
lng: -2.046
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, history]
scene: hill-town
palette: autumn
description:
  en: Timbered houses lean over a cobbled lane that tumbles to the river. Ramparts ring the top.
  ko: 돌길을 따라 목조 가옥이 강가 항구까지 이어져요. 브르타뉴의 중세 성벽 마을이에요.
activities:
  - {en: Rue du Jerzual, ko: 제르쥐알 거리}
  - {en: River port, ko: 강변 항구}
nearby:
  - {name: Saint-Malo, nameKo: 생말로, lat: 48.6493, lng: -2.0257, travelMinutes: 45}
  - {name: Cap Fréhel, nameKo: 프레엘곶, lat: 48.6833, lng: -2.3181, travelMinutes: 45}
connections:
  - id: saint-malo-dinan-bus
    mode: bus
    operatorId: breizhgo
    calls: {saint-malo: 0, dinan: 50}
    fareEur: 2.5
    isApproximate: true
  - id: rennes-dinan-bus
    mode: bus
    operatorId: breizhgo
    calls: {rennes: 0, dinan: 75}
    fareEur: 2.5
    isApproximate: true
places:
  - id: rue-du-jerzual
    name: Rue du Jerzual
    nameKo: 제르쥐알 거리
    kind: district
    lat: 48.4556
    lng: -2.042
    visitMinutes: 45
    description: {en: "A steep lane of workshops down to the port", ko: "항구로 내려가는 공방 골목"}
  - id: chateau-de-dinan
    name: Château de Dinan
    nameKo: 디낭성
    kind: castle
    lat: 48.45028
    lng: -2.04489
    visitMinutes: 60
    description: {en: "The duke's keep on the ramparts", ko: "성벽 위 공작의 탑"}
  - id: basilique-saint-sauveur
    name: Basilique Saint-Sauveur
    nameKo: 생소뵈르 성당
    kind: church
    lat: 48.4536
    lng: -2.04145
    visitMinutes: 30
    description: {en: "The garden behind overlooks the river", ko: "뒤뜰에서 강이 내려다보여요"}
  - id: fort-la-latte
    name: Fort la Latte
    nameKo: 라 라트 요새
    kind: castle
    lat: 48.66833
    lng: -2.28444
    visitMinutes: 180
    isExcursion: true
    description: {en: "A pink castle on a sea cliff", ko: "바다 절벽 위의 분홍빛 성"}
  - id: colibri
    name: Colibri
    kind: restaurant
    lat: 48.45383
    lng: -2.0449
    visitMinutes: 75
    description: {en: "A bistro with a fireplace in the old town", ko: "벽난로가 있는 구시가 비스트로"}
