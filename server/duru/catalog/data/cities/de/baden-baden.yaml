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
