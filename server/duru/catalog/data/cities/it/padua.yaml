id: padua
name: Padua
nameKo: 파도바
localName: Padova
country: IT
area: southern
lat: 45.407
lng: 11.876
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, food]
scene: old-town
palette: noon
description:
  en: Giotto's blue chapel changed Western painting. Galileo taught by the market squares, now full of spritz bars.
  ko: 조토의 푸른 예배당과 성 안토니오 성당이 있어요. 저녁 광장은 스프리츠 든 학생들로 붐벼요.
activities:
  - {en: Scrovegni Chapel, ko: 스크로베니 예배당}
  - {en: St Anthony's, ko: 성 안토니오 성당}
  - {en: Market squares, ko: 시장 광장}
nearby:
  - {name: Venice, nameKo: 베네치아, lat: 45.4371, lng: 12.3345, travelMinutes: 30}
  - {name: Vicenza, nameKo: 비첸차, lat: 45.547, lng: 11.5465, travelMinutes: 20}
passInfo:
  mainStation: Padova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: bologna-venice-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, ferrara: 30, padua: 92, venice: 125}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: rome-venice-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, florence: 97, bologna: 138, padua: 200, venice: 238}
    fareEur: 75
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: milan-venice-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, verona: 73, vicenza: 100, padua: 118, venice: 148}
    fareEur: 50
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: verona-venice-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {verona: 0, vicenza: 40, padua: 58, venice: 88}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
places:
  - id: scrovegni-chapel
    name: Scrovegni Chapel
    nameKo: 스크로베니 예배당
    kind: church
    lat: 45.41182
    lng: 11.87954
    visitMinutes: 45
    bookAhead: true
    description: {en: "Giotto's cycle in short timed visits", ko: "예약제로 보는 조토의 벽화"}
  - id: basilica-of-st-anthony
    name: Basilica of St Anthony
    nameKo: 성 안토니오 성당
    kind: church
    lat: 45.40137
    lng: 11.88053
    visitMinutes: 60
    description: {en: "Pilgrims touch the saint's tomb", ko: "순례자가 끊이지 않는 성인의 무덤"}
  - id: prato-della-valle
    name: Prato della Valle
    nameKo: 프라토 델라 발레
    kind: square
    lat: 45.39833
    lng: 11.87584
    visitMinutes: 30
    description: {en: "An oval canal ringed by 78 statues", ko: "78개 조각상이 두른 타원 광장"}
  - id: palazzo-della-ragione
    name: Palazzo della Ragione
    nameKo: 라조네 궁전
    kind: palace
    lat: 45.40722
    lng: 11.87528
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A vast frescoed hall over food stalls", ko: "시장 위의 거대한 벽화 홀"}
  - id: palazzo-bo
    name: Palazzo Bo
    nameKo: 보 궁전
    kind: landmark
    lat: 45.40684
    lng: 11.87754
    visitMinutes: 50
    bookAhead: true
    description: {en: "Galileo's lectern and an anatomy theatre", ko: "갈릴레오의 강단과 해부학 교실"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 파도바 식물원
    kind: park
    lat: 45.39953
    lng: 11.88068
    visitMinutes: 60
    description: {en: "On the same spot since 1545", ko: "1545년부터 자리를 지킨 식물원"}
  - id: piazza-dei-signori
    name: Piazza dei Signori
    nameKo: 시뇨리 광장
    kind: square
    lat: 45.4077
    lng: 11.8735
    visitMinutes: 30
    description: {en: "Spritz under an astronomical clock", ko: "천문 시계 아래 스프리츠 한 잔"}
  - id: bar-dei-osei
    name: Bar dei Osei
    kind: bar
    lat: 45.40747
    lng: 11.87484
    visitMinutes: 25
    description: {en: "Sandwiches and wine on the market square", ko: "시장 광장의 샌드위치와 와인"}
  - id: piazza-delle-erbe
    name: Piazza delle Erbe
    nameKo: 에르베 광장 시장
    kind: market
    lat: 45.4069
    lng: 11.875
    visitMinutes: 30
    description: {en: "A morning market since the Middle Ages", ko: "중세부터 이어 온 아침 시장"}
