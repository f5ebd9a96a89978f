id: san-sebastian
name: San Sebastián
nameKo: 산세바스티안
localName: Donostia
aliases: [산 세바스찬, 산세바스찬]
country: ES
area: southern
lat: 43.3215
lng: -1.985
timezone: Europe/Madrid
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [food, beach, romance]
scene: beach
palette: dusk
description:
  en: A shell-shaped bay with some of Europe's best eating behind it. Order one pintxo per bar and move on.
  ko: 조개 모양 해변을 품은 미식 도시예요. 핀초 바를 돌고 원조 바스크 치즈케이크로 마무리해요.
activities:
  - {en: Pintxo crawl, ko: 핀초 투어}
  - {en: La Concha, ko: 라 콘차 해변}
  - {en: Monte Igueldo, ko: 이겔도 전망대}
nearby:
  - {name: Hondarribia, nameKo: 온다리비아, lat: 43.3686, lng: -1.7962, travelMinutes: 35}
  - {name: Getaria, nameKo: 게타리아, lat: 43.3033, lng: -2.2044, travelMinutes: 45}
passInfo:
  mainStation: San Sebastián-Donostia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alvia trains need a reservation. Euskotren's local lines do not accept passes.
    ko: 알비아는 예약이 필요해요. 에우스코트렌 노선은 패스로 탈 수 없어요.
connections:
  - id: barcelona-san-sebastian-train
    mode: train
    operatorId: renfe
    calls: {barcelona: 0, zaragoza: 100, pamplona: 230, san-sebastian: 345}
    fareEur: 60
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: madrid-san-sebastian-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, valladolid: 68, burgos: 108, vitoria-gasteiz: 188, san-sebastian: 295}
    fareEur: 55
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: bilbao-san-sebastian-bus
    mode: bus
    operatorId: lurraldebus
    calls: {bilbao: 0, san-sebastian: 80}
    fareEur: 13
    isApproximate: true
  - id: san-sebastian-bordeaux-bus
    mode: bus
    operatorId: flixbus
    calls: {san-sebastian: 0, bordeaux: 215}
    fareEur: 20
    isApproximate: true
  - id: barcelona-san-sebastian-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, san-sebastian: 75}
    fareEur: 75
    isApproximate: true
