id: novi-sad
name: Novi Sad
nameKo: 노비사드
localName: Novi Sad
country: RS
area: eastern
lat: 45.2551
lng: 19.8452
timezone: Europe/Belgrade
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [solo, friends]
tastes: [history, food, nightlife]
scene: river-city
palette: spring
description:
  en: Pastel streets face Petrovaradin Fortress across the Danube. Its clock shows the hours with the long hand.
  ko: 파스텔 빛 거리와 페트로바라딘 요새가 강을 두고 마주 봐요. 요새 시계는 긴 바늘이 시침이에요.
activities:
  - {en: Petrovaradin, ko: 페트로바라딘 요새}
  - {en: Café streets, ko: 카페 거리}
nearby:
  - {name: Sremski Karlovci, nameKo: 스렘스키 카를로브치, lat: 45.2028, lng: 19.9337, travelMinutes: 20}
connections:
  - id: budapest-belgrade-bus
    mode: bus
    operatorId: flixbus
    calls: {budapest: 0, novi-sad: 290, belgrade: 365}
    fareEur: 28
    isApproximate: true
  - id: belgrade-novi-sad-train
    mode: train
    operatorId: srbijavoz
    service: Soko
    calls: {belgrade: 0, novi-sad: 36}
    fareEur: 5
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
