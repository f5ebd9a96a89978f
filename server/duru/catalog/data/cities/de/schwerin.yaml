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
places:
  - id: schwerin-castle
    name: Schwerin Castle
    nameKo: 슈베린성
    kind: castle
    lat: 53.62417
    lng: 11.41889
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A gilded throne room on an island", ko: "섬 위 성의 황금 알현실"}
  - id: schwerin-cathedral
    name: Schwerin Cathedral
    nameKo: 슈베린 대성당
    kind: church
    lat: 53.62944
    lng: 11.41444
    visitMinutes: 45
    description: {en: "Brick Gothic with a view of the lakes", ko: "호수들이 보이는 벽돌 첨탑"}
  - id: state-museum
    name: State Museum
    nameKo: 슈베린 주립 미술관
    kind: gallery
    lat: 53.6264
    lng: 11.4183
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Dutch masters and Duchamp", ko: "네덜란드 회화와 뒤샹"}
  - id: schwerin-zoo
    name: Schwerin Zoo
    nameKo: 슈베린 동물원
    kind: amusement
    lat: 53.62606
    lng: 11.41704
    visitMinutes: 150
    description: {en: "Wooded enclosures by the lake", ko: "호숫가 숲속의 동물원"}
  - id: schlosspark-center
    name: Schlosspark-Center
    nameKo: 슐로스파크 센터
    kind: departmentStore
    lat: 53.6284
    lng: 11.4102
    visitMinutes: 60
    closedOn: [sun]
