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
places:
  - id: deutsches-eck
    name: Deutsches Eck
    nameKo: 도이체스 에크
    kind: landmark
    lat: 50.36417
    lng: 7.60564
    visitMinutes: 40
    description: {en: "The point where two rivers meet", ko: "라인강과 모젤강이 만나는 곳"}
  - id: ehrenbreitstein-fortress
    name: Ehrenbreitstein Fortress
    nameKo: 에렌브라이트슈타인 요새
    kind: castle
    lat: 50.365
    lng: 7.61528
    visitMinutes: 120
    description: {en: "Cross the Rhine by cable car", ko: "케이블카로 강을 건너 오르는 요새"}
  - id: basilica-of-st-castor
    name: Basilica of St Castor
    nameKo: 성 카스토르 성당
    kind: church
    lat: 50.36221
    lng: 7.60439
    visitMinutes: 20
    description: {en: "Consecrated in 836", ko: "836년에 세운 강변 성당"}
  - id: stolzenfels-castle
    name: Stolzenfels Castle
    nameKo: 슈톨첸펠스성
    kind: castle
    lat: 50.3032
    lng: 7.59242
    visitMinutes: 90
    description: {en: "A Prussian king's ochre summer castle", ko: "프로이센 왕의 노란 여름 성"}
  - id: marksburg
    name: Marksburg
    nameKo: 마르크스부르크성
    kind: castle
    lat: 50.27192
    lng: 7.64944
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Rhine hill castle never destroyed", ko: "한 번도 무너지지 않은 라인강의 성"}
  - id: wirtshaus-alt-coblenz
    name: Wirtshaus Alt Coblenz
    nameKo: 알트 코블렌츠
    kind: restaurant
    lat: 50.36029
    lng: 7.5958
    visitMinutes: 75
  - id: lohrstrasse
    name: Löhrstraße
    nameKo: 뢰어 거리
    kind: shoppingStreet
    lat: 50.3588
    lng: 7.5938
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "The pedestrian way to the old town", ko: "구시가로 이어지는 쇼핑 거리"}
