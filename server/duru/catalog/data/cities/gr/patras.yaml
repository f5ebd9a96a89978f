id: patras
name: Patras
nameKo: 파트라
localName: Πάτρα
aliases: [파트라스, Patra]
country: GR
area: southern
lat: 38.246
lng: 21.735
timezone: Europe/Athens
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 5, 6, 9]
suits: [solo, friends]
tastes: [history, nightlife]
scene: harbour
palette: dusk
description:
  en: Ferries from Italy dock at this student city. It keeps St Andrew's relics and Greece's biggest carnival.
  ko: 이탈리아행 페리가 오가는 항구예요. 성 안드레아 대성당과 그리스 최대의 카니발로 유명해요.
activities:
  - {en: St Andrew's, ko: 성 안드레아 대성당}
  - {en: Achaia Clauss, ko: 아카이아 클라우스}
nearby:
  - {name: Nafpaktos, nameKo: 나프팍토스, lat: 38.3917, lng: 21.8275, travelMinutes: 35}
connections:
  - id: bari-patras-ferry
    mode: ferry
    operatorId: superfast
    calls: {bari: 0, patras: 1000}
    fareEur: 90
    isOvernight: true
    isApproximate: true
  - id: delphi-patras-bus
    mode: bus
    operatorId: ktel
    calls: {delphi: 0, patras: 190}
    fareEur: 15
    changeAt: [Nafpaktos]
    isApproximate: true
  - id: athens-patras-bus
    mode: bus
    operatorId: ktel
    calls: {athens: 0, patras: 165}
    fareEur: 22
    isApproximate: true
places:
  - id: st-andrew-s-cathedral
    name: St Andrew's Cathedral
    nameKo: 성 안드레아 대성당
    kind: church
    lat: 38.24238
    lng: 21.72786
    visitMinutes: 40
    description: {en: "Holds the apostle's skull and cross", ko: "사도의 유해와 십자가"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 파트라 고고학 박물관
    kind: museum
    lat: 38.26322
    lng: 21.75239
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Roman villa mosaics hung as walls", ko: "벽처럼 세운 로마 모자이크"}
  - id: patras-castle
    name: Patras Castle
    nameKo: 파트라 성
    kind: castle
    lat: 38.245
    lng: 21.7418
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Byzantine walls above the port", ko: "항구 위 비잔틴 성벽"}
  - id: roman-odeon
    name: Roman Odeon
    nameKo: 로마 음악당
    kind: ruins
    lat: 38.24332
    lng: 21.73828
    visitMinutes: 25
    closedOn: [tue]
    description: {en: "A brick theatre still used in summer", ko: "여름 공연이 열리는 벽돌 극장"}
