id: visby
name: Visby
nameKo: 비스뷔
localName: Visby
aliases: [비스비, 고틀란드, Gotland]
country: SE
area: northern
lat: 57.64
lng: 18.293
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [solo, couple, family]
tastes: [history, villages, beach]
scene: ruins
palette: spring
description:
  en: Roses climb over church ruins inside a Hanseatic wall. The red roofs helped inspire Kiki's seaside town.
  ko: 성벽 안 교회 폐허에 장미가 피는 섬마을이에요. 마녀 배달부 키키의 배경이 된 곳이에요.
activities:
  - {en: Ring wall, ko: 성벽 산책}
  - {en: Church ruins, ko: 교회 유적}
  - {en: Fårö sea stacks, ko: 포뢰섬}
nearby:
  - {name: Fårö, nameKo: 포뢰섬, lat: 57.9333, lng: 19.15, travelMinutes: 80}
connections:
  - id: stockholm-visby-ferry
    mode: ferry
    operatorId: destination-gotland
    calls: {stockholm: 0, visby: 275}
    fareEur: 45
    changeAt: [Nynäshamn]
    isApproximate: true
  - id: stockholm-visby-flight
    mode: flight
    operatorId: sas
    calls: {stockholm: 0, visby: 40}
    fareEur: 85
    isApproximate: true
