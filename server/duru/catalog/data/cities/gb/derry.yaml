id: derry
name: Derry
nameKo: 데리
localName: Derry
aliases: [Londonderry, 런던데리]
country: GB
area: western
lat: 54.996
lng: -7.321
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, friends]
tastes: [history]
scene: river-city
palette: dusk
description:
  en: Unbroken walls look down on the Bogside murals. A curving Peace Bridge joins the two banks.
  ko: 온전한 성벽 아래로 분쟁의 역사를 담은 벽화가 보여요. 평화의 다리가 두 강변을 이어요.
activities:
  - {en: City walls, ko: 성벽 걷기}
  - {en: Bogside murals, ko: 보그사이드 벽화}
  - {en: Peace Bridge, ko: 평화의 다리}
nearby:
  - {name: Giant's Causeway, nameKo: 자이언츠 코즈웨이, lat: 55.2408, lng: -6.5117, travelMinutes: 65}
connections:
  - id: belfast-derry-train
    mode: train
    operatorId: translink
    calls: {belfast: 0, derry: 130}
    fareEur: 18
    isPassCovered: true
    isApproximate: true
  - id: dublin-derry-bus
    mode: bus
    operatorId: translink
    calls: {dublin: 0, derry: 240}
    fareEur: 28
    isApproximate: true
  - id: derry-galway-bus
    mode: bus
    operatorId: bus-eireann
    calls: {derry: 0, galway: 330}
    fareEur: 32
    isApproximate: true
