id: koblenz
name: Koblenz
nameKo: 코블렌츠
localName: Koblenz
country: DE
area: central
lat: 50.3602
lng: 7.5984
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: river-city
palette: noon
description:
  en: The Moselle meets the Rhine at the German Corner. A cable car crosses the river to a huge fortress.
  ko: 모젤강과 라인강이 만나는 도시예요. 케이블카로 강을 건너 거대한 요새에 올라요.
activities:
  - {en: Deutsches Eck, ko: 도이체스 에크}
  - {en: Fortress cable car, ko: 요새 케이블카}
  - {en: Rhine cruise, ko: 라인강 유람선}
nearby:
  - {name: Cochem, nameKo: 코헴, lat: 50.1465, lng: 7.1667, travelMinutes: 35}
  - {name: Boppard, nameKo: 보파르트, lat: 50.2308, lng: 7.5899, travelMinutes: 15}
passInfo:
  mainStation: Koblenz Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: koblenz-trier-train
    mode: train
    operatorId: db
    service: RE
    calls: {koblenz: 0, cochem: 35, trier: 85}
    fareEur: 29
    isPassCovered: true
    isApproximate: true
  - id: frankfurt-koblenz-train
    mode: train
    operatorId: vias
    service: RB 10
    calls: {frankfurt: 0, rudesheim: 70, koblenz: 133}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
