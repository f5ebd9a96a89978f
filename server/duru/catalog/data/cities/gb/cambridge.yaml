id: cambridge
name: Cambridge
nameKo: 케임브리지
localName: Cambridge
aliases: [캠브리지]
country: GB
area: western
lat: 52.2053
lng: 0.119
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: river-city
palette: spring
description:
  en: Punts glide behind the colleges and under their bridges. King's Chapel is best at evensong.
  ko: 나룻배를 타고 칼리지 뒤뜰과 다리 밑을 지나요. 킹스 칼리지 예배당은 꼭 들러 보세요.
activities:
  - {en: Punting, ko: 펀팅}
  - {en: King's College, ko: 킹스 칼리지}
  - {en: Fitzwilliam Museum, ko: 피츠윌리엄 박물관}
nearby:
  - {name: Ely, nameKo: 일리, lat: 52.3996, lng: 0.262, travelMinutes: 15}
  - {name: Grantchester, nameKo: 그랜트체스터, lat: 52.178, lng: 0.095, travelMinutes: 15}
passInfo:
  mainStation: Cambridge
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-cambridge-great-northern
    mode: train
    operatorId: national-rail
    service: Great Northern
    calls: {london: 0, cambridge: 50}
    fareEur: 34
    isPassCovered: true
    isApproximate: true
