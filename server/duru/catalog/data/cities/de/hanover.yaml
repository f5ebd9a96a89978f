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
  - id: hamburg-munich-train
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
places:
  - id: herrenhausen-gardens
    name: Herrenhausen Gardens
    nameKo: 헤렌하우젠 정원
    kind: park
    lat: 52.38768
    lng: 9.69653
    visitMinutes: 150
    description: {en: "Baroque parterres and a mosaic grotto", ko: "바로크 정원과 모자이크 동굴"}
  - id: new-town-hall
    name: New Town Hall
    nameKo: 신시청사
    kind: viewpoint
    lat: 52.36725
    lng: 9.73736
    visitMinutes: 60
    description: {en: "A curved lift climbs the dome", ko: "기울어진 엘리베이터로 오르는 돔"}
  - id: sprengel-museum
    name: Sprengel Museum
    nameKo: 슈프렝겔 미술관
    kind: gallery
    lat: 52.36281
    lng: 9.74015
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Schwitters and Niki de Saint Phalle", ko: "니키 드 생팔의 작품이 많은 곳"}
  - id: market-church
    name: Market Church
    nameKo: 마르크트 교회
    kind: church
    lat: 52.37179
    lng: 9.73533
    visitMinutes: 20
    description: {en: "Brick Gothic in the small old town", ko: "구시가의 벽돌 고딕 교회"}
  - id: market-hall
    name: Market Hall
    nameKo: 마르크트할레
    kind: foodMarket
    lat: 52.37023
    lng: 9.73605
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Stand-up lunches in the 'belly of Hanover'", ko: "하노버의 부엌이라 불리는 시장"}
  - id: georgstrasse
    name: Georgstraße
    nameKo: 게오르크 거리
    kind: shoppingStreet
    lat: 52.374
    lng: 9.739
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Shopping past the opera house", ko: "오페라 극장 앞 쇼핑 거리"}
