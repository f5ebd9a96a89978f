id: schwerin
name: Schwerin
nameKo: 슈베린
localName: Schwerin
country: DE
area: central
lat: 53.6288
lng: 11.4148
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, romance]
scene: castle
palette: sunset
description:
  en: A gold-tipped palace stands on its own island among the lakes. The state parliament meets inside it.
  ko: 호수 위 작은 섬에 금빛 첨탑의 성이 떠 있어요. 지금은 주 의회가 이 성에서 열려요.
activities:
  - {en: Schwerin Castle, ko: 슈베린성}
  - {en: Palace gardens, ko: 성 정원}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Wismar, nameKo: 비스마르, lat: 53.8931, lng: 11.4529, travelMinutes: 30}
passInfo:
  mainStation: Schwerin Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: hamburg-schwerin-train
    mode: train
    operatorId: db
    service: RE 1
    calls: {hamburg: 0, schwerin: 85}
    fareEur: 29
    isPassCovered: true
    isApproximate: true
  - id: berlin-schwerin-train
    mode: train
    operatorId: odeg
    service: RE 8
    calls: {berlin: 0, schwerin: 135}
    fareEur: 38
    isPassCovered: true
    isApproximate: true
  - id: lubeck-schwerin-train
    mode: train
    operatorId: db
    service: RE
    calls: {lubeck: 0, schwerin: 70}
    fareEur: 19
    isPassCovered: true
    changeAt: [Bad Kleinen]
    isApproximate: true
