id: baden-baden
name: Baden-Baden
nameKo: 바덴바덴
localName: Baden-Baden
country: DE
area: central
lat: 48.7606
lng: 8.2398
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [romance, art, nature]
scene: spa
palette: autumn
description:
  en: Europe's aristocrats summered at these hot springs. Bathe under a dome, then stroll the Lichtentaler Allee.
  ko: 유럽 귀족들이 여름을 보내던 온천 휴양지예요. 돔 아래에서 목욕하고 가로수 길을 걸어요.
activities:
  - {en: Friedrichsbad, ko: 프리드리히 온천}
  - {en: Caracalla Spa, ko: 카라칼라 온천}
  - {en: Casino, ko: 카지노}
nearby:
  - {name: Strasbourg, nameKo: 스트라스부르, lat: 48.5839, lng: 7.7455, travelMinutes: 55}
  - {name: Gengenbach, nameKo: 겐겐바흐, lat: 48.4044, lng: 8.0147, travelMinutes: 45}
passInfo:
  mainStation: Baden-Baden
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: frankfurt-interlaken-train-via-baden-baden
    mode: train
    operatorId: db
    service: ICE
    calls: {frankfurt: 0, baden-baden: 82, freiburg: 128, basel: 172, bern: 240, thun: 266, spiez: 277, interlaken: 298}
    fareEur: 110
    isPassCovered: true
    isApproximate: true
  - id: cologne-freiburg-train
    mode: train
    operatorId: db
    service: ICE
    calls: {cologne: 0, baden-baden: 140, freiburg: 187}
    fareEur: 75
    isPassCovered: true
    isApproximate: true
  - id: heidelberg-baden-baden-train
    mode: train
    operatorId: db
    service: RE
    calls: {heidelberg: 0, baden-baden: 65}
    fareEur: 20
    isPassCovered: true
    changeAt: [Karlsruhe Hbf]
    isApproximate: true
  - id: stuttgart-baden-baden-train
    mode: train
    operatorId: db
    service: RE
    calls: {stuttgart: 0, baden-baden: 75}
    fareEur: 25
    isPassCovered: true
    changeAt: [Karlsruhe Hbf]
    isApproximate: true
  - id: baden-baden-strasbourg-train
    mode: train
    operatorId: db
    service: RE
    calls: {baden-baden: 0, strasbourg: 55}
    fareEur: 15
    isPassCovered: true
    changeAt: [Appenweier]
    isApproximate: true
places:
  - id: friedrichsbad
    name: Friedrichsbad
    nameKo: 프리드리히 온천
    kind: spa
    lat: 48.7631
    lng: 8.24219
    visitMinutes: 180
    description: {en: "A 17-step bathing ritual under a dome", ko: "돔 아래에서 하는 17단계 목욕"}
  - id: caracalla-spa
    name: Caracalla Spa
    nameKo: 카라칼라 온천
    kind: spa
    lat: 48.7637
    lng: 8.2445
    visitMinutes: 150
    description: {en: "Indoor and outdoor thermal pools", ko: "수영복 입고 즐기는 노천 온천"}
  - id: kurhaus
    name: Kurhaus
    nameKo: 쿠어하우스
    kind: landmark
    lat: 48.7603
    lng: 8.23639
    visitMinutes: 45
    description: {en: "The gilded casino that Dostoevsky knew", ko: "도스토옙스키가 드나든 카지노"}
  - id: museum-frieder-burda
    name: Museum Frieder Burda
    nameKo: 프리더 부르다 미술관
    kind: gallery
    lat: 48.7579
    lng: 8.23803
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Modern art on the Lichtentaler Allee", ko: "가로수 길 옆 하얀 현대 미술관"}
  - id: hohenbaden-castle
    name: Hohenbaden Castle
    nameKo: 호엔바덴 고성
    kind: ruins
    lat: 48.77667
    lng: 8.24444
    visitMinutes: 60
    description: {en: "Ruined walls above the Rhine plain", ko: "라인 평야가 보이는 성터"}
  - id: rizzi
    name: Rizzi
    nameKo: 리치
    kind: restaurant
    lat: 48.75912
    lng: 8.24013
    visitMinutes: 75
    description: {en: "A terrace on the park", ko: "공원을 마주한 테라스 식당"}
  - id: sophienstrasse
    name: Sophienstraße
    nameKo: 조피엔 거리
    kind: shoppingStreet
    lat: 48.7613
    lng: 8.2425
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Boutiques under chestnut trees", ko: "밤나무 아래의 부티크 거리"}
