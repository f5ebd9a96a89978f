id: hanover
name: Hanover
nameKo: 하노버
localName: Hannover
country: DE
area: central
lat: 52.3745
lng: 9.7386
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [art, history]
scene: metropolis
palette: spring
description:
  en: The baroque gardens of Herrenhausen are the reason to stop. A red line on the pavement links the other sights.
  ko: 바로크 정원 헤렌하우젠만으로도 들를 만해요. 바닥의 빨간 선을 따라가면 명소가 이어져요.
activities:
  - {en: Herrenhausen Gardens, ko: 헤렌하우젠 정원}
  - {en: Town hall dome, ko: 신시청 전망대}
  - {en: Maschsee, ko: 마슈 호수}
nearby:
  - {name: Hameln, nameKo: 하멜른, lat: 52.104, lng: 9.3562, travelMinutes: 45}
  - {name: Celle, nameKo: 첼레, lat: 52.6226, lng: 10.0805, travelMinutes: 25}
passInfo:
  mainStation: Hannover Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: hanover-leipzig-train
    mode: train
    operatorId: db
    service: IC
    calls: {hanover: 0, leipzig: 158}
    fareEur: 40
    isPassCovered: true
  - id: cologne-hanover-train
    mode: train
    operatorId: db
    service: ICE
    calls: {cologne: 0, hanover: 165}
    fareEur: 50
    isPassCovered: true
  - id: hamburg-frankfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, hanover: 76, frankfurt: 216}
    fareEur: 70
    isPassCovered: true
  - id: hamburg-munich-train-via-hanover
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, hanover: 78, wurzburg: 202, nuremberg: 260, munich: 335}
    fareEur: 85
    isPassCovered: true
    isApproximate: true
  - id: hanover-bremen-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hanover: 0, bremen: 59}
    fareEur: 24
    isPassCovered: true
  - id: hanover-goslar-train
    mode: train
    operatorId: erixx
    service: RE 10
    calls: {hanover: 0, goslar: 67}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
