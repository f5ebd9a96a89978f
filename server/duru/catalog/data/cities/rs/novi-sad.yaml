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
places:
  - id: petrovaradin-fortress
    name: Petrovaradin Fortress
    nameKo: 페트로바라딘 요새
    kind: castle
    lat: 45.2525
    lng: 19.8625
    visitMinutes: 120
    description: {en: "Tunnels, studios and the reversed clock", ko: "거꾸로 시계가 있는 강변 요새"}
  - id: name-of-mary-church
    name: Name of Mary Church
    nameKo: 성모 마리아 성당
    kind: church
    lat: 45.25556
    lng: 19.84556
    visitMinutes: 20
    description: {en: "A tiled spire on Freedom Square", ko: "자유 광장의 타일 첨탑"}
  - id: novi-sad-synagogue
    name: Novi Sad Synagogue
    nameKo: 노비사드 시나고그
    kind: church
    lat: 45.25313
    lng: 19.84071
    visitMinutes: 20
    description: {en: "Art Nouveau, now used for concerts", ko: "공연장으로 쓰는 아르누보 회당"}
  - id: gallery-of-matica-srpska
    name: Gallery of Matica Srpska
    nameKo: 마티차 스르프스카 미술관
    kind: gallery
    lat: 45.25248
    lng: 19.84567
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Three centuries of Serbian painting", ko: "세르비아 회화 300년"}
  - id: fish-market
    name: Fish Market
    nameKo: 리블랴 시장
    kind: market
    lat: 45.25745
    lng: 19.85101
    visitMinutes: 30
    description: {en: "Mostly fruit and peppers, despite the name", ko: "이름과 달리 과일이 많은 시장"}
  - id: zmaj-jovina-street
    name: Zmaj Jovina Street
    nameKo: 즈마이 요비나 거리
    kind: foodStreet
    lat: 45.2557
    lng: 19.8475
    visitMinutes: 60
    description: {en: "Café terraces up to the bishop's palace", ko: "주교관까지 이어진 카페 테라스"}
