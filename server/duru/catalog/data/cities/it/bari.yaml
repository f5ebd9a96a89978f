id: bari
name: Bari
nameKo: 바리
localName: Bari
aliases: [Puglia, 풀리아]
country: IT
area: southern
lat: 41.127
lng: 16.87
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, beach]
scene: harbour
palette: noon
description:
  en: Women shape orecchiette in the doorways of the old town. Puglia's capital is the hub for its white towns.
  ko: 골목에서 할머니들이 오레키에테 파스타를 빚어요. 풀리아 소도시 여행의 거점이에요.
activities:
  - {en: Bari Vecchia, ko: 바리 구시가}
  - {en: St Nicholas Basilica, ko: 성 니콜라 성당}
  - {en: Focaccia, ko: 포카치아}
nearby:
  - {name: Polignano a Mare, nameKo: 폴리냐노 아 마레, lat: 40.996, lng: 17.22, travelMinutes: 30}
  - {name: Alberobello, nameKo: 알베로벨로, lat: 40.784, lng: 17.237, travelMinutes: 70}
  - {name: Matera, nameKo: 마테라, lat: 40.6665, lng: 16.61, travelMinutes: 90}
passInfo:
  mainStation: Bari Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: naples-bari-bus
    mode: bus
    operatorId: flixbus
    calls: {naples: 0, bari: 190}
    fareEur: 16
    isApproximate: true
  - id: rome-bari-flight
    mode: flight
    operatorId: ryanair
    calls: {rome: 0, bari: 65}
    fareEur: 50
    isApproximate: true
  - id: milan-bari-flight
    mode: flight
    operatorId: easyjet
    calls: {milan: 0, bari: 95}
    fareEur: 60
    isApproximate: true
  - id: bari-dubrovnik-ferry
    mode: ferry
    operatorId: jadrolinija
    calls: {bari: 0, dubrovnik: 600}
    fareEur: 70
    isOvernight: true
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: basilica-of-st-nicholas
    name: Basilica of St Nicholas
    nameKo: 성 니콜라 성당
    kind: church
    lat: 41.13026
    lng: 16.87028
    visitMinutes: 40
    description: {en: "The tomb of the original Santa Claus", ko: "산타클로스의 원형이 잠든 곳"}
  - id: arco-basso
    name: Arco Basso
    nameKo: 오레키에테 골목
    kind: district
    lat: 41.12743
    lng: 16.86705
    visitMinutes: 30
    description: {en: "Pasta shaped by hand in the street", ko: "길에서 파스타를 빚는 골목"}
  - id: swabian-castle
    name: Swabian Castle
    nameKo: 스베보 성
    kind: castle
    lat: 41.12811
    lng: 16.86637
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Frederick II's moated fortress", ko: "프리드리히 2세의 요새"}
  - id: bari-cathedral
    name: Bari Cathedral
    nameKo: 바리 대성당
    kind: church
    lat: 41.12853
    lng: 16.86894
    visitMinutes: 30
    description: {en: "White Romanesque over a mosaic floor", ko: "지하에 모자이크가 남은 하얀 성당"}
  - id: teatro-margherita
    name: Teatro Margherita
    nameKo: 마르게리타 극장
    kind: landmark
    lat: 41.1264
    lng: 16.8728
    visitMinutes: 20
    description: {en: "Built on piles over the old harbour", ko: "옛 항구 물 위에 지은 극장"}
  - id: maria-delle-sgagliozze
    name: Maria delle Sgagliozze
    kind: restaurant
    lat: 41.12905
    lng: 16.86905
    visitMinutes: 15
    description: {en: "Fried polenta from a doorway", ko: "집 앞에서 튀겨 주는 폴렌타"}
  - id: pizzeria-di-cosimo
    name: Pizzeria di Cosimo
    kind: restaurant
    lat: 41.12752
    lng: 16.86795
    visitMinutes: 40
    description: {en: "Panzerotti in the old town", ko: "구시가의 판체로티"}
  - id: corso-cavour
    name: Corso Cavour
    nameKo: 카보르 거리
    kind: shoppingStreet
    lat: 41.12192
    lng: 16.87232
    visitMinutes: 60
