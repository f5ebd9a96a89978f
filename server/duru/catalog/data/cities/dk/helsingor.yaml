id: helsingor
name: Helsingør
nameKo: 헬싱외르
localName: Helsingør
aliases: [Elsinore, 헬싱괴르]
country: DK
area: northern
lat: 56.036
lng: 12.613
timezone: Europe/Copenhagen
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: castle
palette: dusk
description:
  en: Hamlet's castle guards the narrowest point of the Sound. Sweden is twenty minutes away by ferry.
  ko: 햄릿의 무대 크론보르성이 해협을 지켜요. 배로 20분이면 스웨덴에 닿아요.
activities:
  - {en: Kronborg, ko: 크론보르성}
  - {en: Louisiana Museum, ko: 루이지애나 미술관}
  - {en: Maritime Museum, ko: 해양 박물관}
nearby:
  - {name: Hillerød, nameKo: 힐레뢰드, lat: 55.9279, lng: 12.3008, travelMinutes: 30}
  - {name: Helsingborg, nameKo: 헬싱보리, lat: 56.0465, lng: 12.6945, travelMinutes: 20}
passInfo:
  mainStation: Helsingør
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on InterCity trains and not offered on local ones.
    ko: 인터시티 좌석 예약은 선택이고 완행열차는 예약 없이 타요.
connections:
  - id: copenhagen-helsingor-train
    mode: train
    operatorId: dsb
    calls: {copenhagen: 0, helsingor: 46}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
places:
  - id: kronborg-castle
    name: Kronborg Castle
    nameKo: 크론보르성
    kind: castle
    lat: 56.03861
    lng: 12.62194
    visitMinutes: 120
    description: {en: "Hamlet's ramparts and dark casemates", ko: "햄릿의 성벽과 지하 포대"}
  - id: maritime-museum
    name: Maritime Museum
    nameKo: 덴마크 해양 박물관
    kind: museum
    lat: 56.03897
    lng: 12.61616
    visitMinutes: 90
    description: {en: "Built around an empty dry dock", ko: "옛 독 안에 지은 박물관"}
  - id: louisiana-museum
    name: Louisiana Museum
    nameKo: 루이지애나 미술관
    kind: gallery
    lat: 55.96944
    lng: 12.54306
    visitMinutes: 180
    closedOn: [mon]
    description: {en: "Giacometti and Calder by the Sound", ko: "바닷가의 자코메티와 칼더"}
  - id: frederiksborg-castle
    name: Frederiksborg Castle
    nameKo: 프레데릭스보르성
    kind: castle
    lat: 55.935
    lng: 12.3013
    visitMinutes: 210
    isExcursion: true
    description: {en: "A Renaissance palace on three islets", ko: "호수 위의 르네상스 궁전"}
  - id: carmelite-priory
    name: Carmelite Priory
    nameKo: 카르멜 수도원
    kind: church
    lat: 56.0369
    lng: 12.613
    visitMinutes: 30
    description: {en: "A complete brick cloister", ko: "온전히 남은 벽돌 회랑"}
  - id: vaerftets-madmarked
    name: Værftets Madmarked
    nameKo: 조선소 푸드 마켓
    kind: foodMarket
    lat: 56.038
    lng: 12.613
    visitMinutes: 60
    description: {en: "Street food in a shipyard hall", ko: "옛 조선소의 푸드 홀"}
  - id: stengade
    name: Stengade
    nameKo: 스텐가데
    kind: shoppingStreet
    lat: 56.0347
    lng: 12.613
    visitMinutes: 30
    description: {en: "The old town's pedestrian main street", ko: "구시가를 가로지르는 보행자 거리"}
