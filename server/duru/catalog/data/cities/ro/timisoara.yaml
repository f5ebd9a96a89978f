id: timisoara
name: Timișoara
nameKo: 티미쇼아라
localName: Timișoara
country: RO
area: eastern
lat: 45.7557
lng: 21.229
timezone: Europe/Bucharest
rank: 500
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: Three squares show off baroque and Secession fronts. The revolution of 1989 began on these streets.
  ko: 바로크와 분리파 건물이 세 광장을 둘러싸요. 1989년 루마니아 혁명이 시작된 도시예요.
activities:
  - {en: Union Square, ko: 통일 광장}
  - {en: Orthodox Cathedral, ko: 정교회 대성당}
nearby:
  - {name: Arad, nameKo: 아라드, lat: 46.1833, lng: 21.3167, travelMinutes: 55}
connections:
  - id: sibiu-timisoara-bus
    mode: bus
    operatorId: flixbus
    calls: {sibiu: 0, timisoara: 225}
    fareEur: 17
    isApproximate: true
  - id: budapest-timisoara-train
    mode: train
    operatorId: mav
    service: IC
    calls: {budapest: 0, timisoara: 310}
    fareEur: 22
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
