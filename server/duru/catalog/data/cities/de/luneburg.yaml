id: luneburg
name: Lüneburg
nameKo: 뤼네부르크
localName: Lüneburg
aliases: [Lueneburg]
country: DE
area: central
lat: 53.2493
lng: 10.4079
timezone: Europe/Berlin
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 8, 9, 12]
suits: [solo, couple]
tastes: [history, villages]
scene: canal
palette: autumn
description:
  en: Salt paid for these leaning brick gables. The heath nearby turns purple in late August.
  ko: 소금 무역으로 지은 벽돌집들이 비스듬히 기대 서 있어요. 8월 말엔 근교 들판이 보라색이 돼요.
activities:
  - {en: Old harbour, ko: 옛 항구}
  - {en: Salt Museum, ko: 소금 박물관}
  - {en: Water tower, ko: 급수탑 전망}
nearby:
  - {name: Hamburg, nameKo: 함부르크, lat: 53.5503, lng: 9.9937, travelMinutes: 35}
passInfo:
  mainStation: Lüneburg
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: hamburg-luneburg-train
    mode: train
    operatorId: metronom
    service: RE 3
    calls: {hamburg: 0, luneburg: 35}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: luneburg-hanover-train
    mode: train
    operatorId: db
    service: ICE
    calls: {luneburg: 0, hanover: 58}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
  - id: luneburg-lubeck-train
    mode: train
    operatorId: erixx
    service: RE 83
    calls: {luneburg: 0, lubeck: 70}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
places:
  - id: st-johns-church
    name: St John's Church
    nameKo: 성 요하니스 교회
    kind: church
    lat: 53.24783
    lng: 10.41277
    visitMinutes: 30
    description: {en: "A crooked spire and an organ Bach heard", ko: "소년 바흐가 듣던 오르간"}
  - id: water-tower
    name: Water Tower
    nameKo: 급수탑
    kind: viewpoint
    lat: 53.2467
    lng: 10.413
    visitMinutes: 40
    description: {en: "A lift to the view of the gables", ko: "박공지붕이 내려다보이는 탑"}
  - id: german-salt-museum
    name: German Salt Museum
    nameKo: 독일 소금 박물관
    kind: museum
    lat: 53.2433
    lng: 10.4017
    visitMinutes: 75
    description: {en: "A thousand years of white gold", ko: "천 년 소금 산업의 역사"}
  - id: lune-abbey
    name: Lüne Abbey
    nameKo: 뤼네 수도원
    kind: church
    lat: 53.2603
    lng: 10.4222
    visitMinutes: 60
    description: {en: "Medieval embroidery in a living convent", ko: "중세 자수가 남은 수녀원"}
  - id: stintmarkt
    name: Stintmarkt
    nameKo: 슈틴트마르크트
    kind: foodStreet
    lat: 53.2507
    lng: 10.4133
    visitMinutes: 60
    description: {en: "Pub terraces facing the old crane", ko: "옛 기중기를 마주한 주점 거리"}
  - id: am-sande
    name: Am Sande
    nameKo: 암 잔데
    kind: shoppingStreet
    lat: 53.2478
    lng: 10.4105
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Shops behind stepped brick gables", ko: "계단식 벽돌 박공의 상점 광장"}
