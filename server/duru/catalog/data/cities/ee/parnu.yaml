id: parnu
name: Pärnu
nameKo: 패르누
localName: Pärnu
aliases: [파르누]
country: EE
area: eastern
lat: 58.3859
lng: 24.4971
timezone: Europe/Tallinn
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [beach]
scene: beach
palette: sunset
description:
  en: Estonia's summer capital has a wide, shallow beach. Wooden villas and spas sit in the parks behind it.
  ko: 얕고 넓은 백사장이 있는 에스토니아의 여름 수도예요. 해변 뒤 공원엔 목조 별장과 스파가 있어요.
activities:
  - {en: Beach, ko: 패르누 해변}
  - {en: Mud spa, ko: 머드 스파}
nearby:
  - {name: Soomaa National Park, nameKo: 소마 국립공원, lat: 58.4408, lng: 25.1056, travelMinutes: 50}
connections:
  - id: tallinn-riga-bus
    mode: bus
    operatorId: lux-express
    calls: {tallinn: 0, parnu: 110, riga: 265}
    fareEur: 22
    isApproximate: true
places:
  - id: parnu-beach
    name: Pärnu Beach
    nameKo: 패르누 해변
    kind: beach
    lat: 58.37417
    lng: 24.49528
    visitMinutes: 120
    description: {en: "Warm, shallow water and white sand", ko: "얕고 따뜻한 백사장"}
  - id: red-tower
    name: Red Tower
    nameKo: 붉은 탑
    kind: museum
    lat: 58.385
    lng: 24.5028
    visitMinutes: 30
    description: {en: "The last medieval tower, with a film dome", ko: "하나 남은 중세 탑"}
  - id: st-catherines-church
    name: St Catherine's Church
    nameKo: 예카테리나 교회
    kind: church
    lat: 58.38519
    lng: 24.49786
    visitMinutes: 15
    description: {en: "Green-spired baroque, built for the empress", ko: "여제의 명으로 지은 정교회"}
  - id: st-elizabeths-church
    name: St Elizabeth's Church
    nameKo: 엘리자베트 교회
    kind: church
    lat: 58.38389
    lng: 24.50028
    visitMinutes: 15
    description: {en: "A red 1747 church known for its organ", ko: "오르간으로 이름난 붉은 교회"}
  - id: trahter-postipoiss
    name: Trahter Postipoiss
    nameKo: 포스티포이스
    kind: restaurant
    lat: 58.38342
    lng: 24.49798
    visitMinutes: 75
    description: {en: "A rustic tavern in the old post station", ko: "옛 역참의 시골풍 주점"}
  - id: ruutli-street
    name: Rüütli Street
    nameKo: 뤼틀리 거리
    kind: shoppingStreet
    lat: 58.3845
    lng: 24.501
    visitMinutes: 30
    description: {en: "Knitwear and crafts on the main street", ko: "니트와 공예품을 파는 중심가"}
