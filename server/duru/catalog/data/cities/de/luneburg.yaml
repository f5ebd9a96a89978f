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
