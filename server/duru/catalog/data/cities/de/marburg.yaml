id: marburg
name: Marburg
nameKo: 마르부르크
localName: Marburg
country: DE
area: central
lat: 50.809
lng: 8.7707
timezone: Europe/Berlin
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, villages]
scene: hill-town
palette: spring
description:
  en: Stairways climb through the town where the Brothers Grimm studied. Fairy-tale figures mark the way to the castle.
  ko: 그림 형제가 공부한 언덕 위 대학 도시예요. 동화 속 조형물을 따라 계단을 오르면 성이 나와요.
activities:
  - {en: Landgrave's Castle, ko: 방백의 성}
  - {en: Grimm trail, ko: 그림 동화 길}
nearby:
  - {name: Frankfurt, nameKo: 프랑크푸르트, lat: 50.1109, lng: 8.6821, travelMinutes: 60}
passInfo:
  mainStation: Marburg (Lahn)
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: frankfurt-marburg-train
    mode: train
    operatorId: db
    service: RE
    calls: {frankfurt: 0, marburg: 58}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
