id: mainz
name: Mainz
nameKo: 마인츠
localName: Mainz
country: DE
area: central
lat: 49.9995
lng: 8.2742
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: sunrise
description:
  en: Gutenberg printed his Bible in this wine town on the Rhine. Chagall's blue windows fill St Stephen's.
  ko: 구텐베르크가 성경을 찍어 낸 라인강의 와인 도시예요. 샤갈의 푸른 스테인드글라스도 있어요.
activities:
  - {en: Gutenberg Museum, ko: 구텐베르크 박물관}
  - {en: Chagall windows, ko: 샤갈의 창}
  - {en: Cathedral, ko: 마인츠 대성당}
nearby:
  - {name: Wiesbaden, nameKo: 비스바덴, lat: 50.0826, lng: 8.2493, travelMinutes: 15}
  - {name: Bacharach, nameKo: 바하라흐, lat: 50.0573, lng: 7.7695, travelMinutes: 40}
passInfo:
  mainStation: Mainz Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: mainz-stuttgart-train
    mode: train
    operatorId: db
    service: ICE
    calls: {mainz: 0, heidelberg: 55, stuttgart: 96}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: mainz-rudesheim-train
    mode: train
    operatorId: db
    service: RB
    calls: {mainz: 0, rudesheim: 50}
    fareEur: 11
    isPassCovered: true
    changeAt: [Wiesbaden Hbf]
    isApproximate: true
