id: schaffhausen
name: Schaffhausen
nameKo: 샤프하우젠
localName: Schaffhausen
aliases: [라인 폭포, Rhine Falls]
country: CH
area: alps
lat: 47.6967
lng: 8.6349
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, history]
scene: river-city
palette: spring
description:
  en: Boats nose into the spray of the Rhine Falls just outside town. Carved bay windows line the streets.
  ko: 배를 타고 라인 폭포의 물보라 속으로 들어가요. 구시가 집마다 화려한 돌출 창이 달려 있어요.
activities:
  - {en: Rhine Falls, ko: 라인 폭포}
  - {en: Munot, ko: 무노트 요새}
nearby:
  - {name: Stein am Rhein, nameKo: 슈타인암라인, lat: 47.6594, lng: 8.8597, travelMinutes: 25}
  - {name: Zurich, nameKo: 취리히, lat: 47.3744, lng: 8.541, travelMinutes: 40}
passInfo:
  mainStation: Schaffhausen
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
connections:
  - id: stuttgart-zurich-train
    mode: train
    operatorId: db
    service: IC
    calls: {stuttgart: 0, schaffhausen: 138, zurich: 178}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
places:
  - id: rhine-falls
    name: Rhine Falls
    nameKo: 라인 폭포
    kind: nature
    lat: 47.67722
    lng: 8.61583
    visitMinutes: 120
    description: {en: "150 m wide, with boats to the middle rock", ko: "배로 다가가는 폭 150m 폭포"}
  - id: laufen-castle
    name: Laufen Castle
    nameKo: 라우펜성
    kind: viewpoint
    lat: 47.6767
    lng: 8.615
    visitMinutes: 45
    description: {en: "Platforms within reach of the spray", ko: "물보라가 닿는 폭포 전망대"}
  - id: munot
    name: Munot
    nameKo: 무노트 요새
    kind: castle
    lat: 47.69694
    lng: 8.63972
    visitMinutes: 45
    description: {en: "A round fort above a vineyard", ko: "포도밭 위의 원형 요새"}
  - id: worth-castle
    name: Wörth Castle
    nameKo: 뵈르트성
    kind: viewpoint
    lat: 47.67798
    lng: 8.61191
    visitMinutes: 20
    description: {en: "The boat pier, facing the falls head-on", ko: "폭포를 정면으로 보는 선착장"}
  - id: vordergasse
    name: Vordergasse
    nameKo: 포르더 거리
    kind: shoppingStreet
    lat: 47.6963
    lng: 8.636
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Shops under carved bay windows", ko: "돌출 창 아래의 상점가"}
