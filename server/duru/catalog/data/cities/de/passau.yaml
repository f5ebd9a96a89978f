id: passau
name: Passau
nameKo: 파사우
localName: Passau
country: DE
area: central
lat: 48.5745
lng: 13.4655
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple]
tastes: [history, romance]
scene: river-city
palette: golden
description:
  en: Three rivers of three colours meet at the tip of the old town. The cathedral holds one of the largest organs.
  ko: 빛깔이 다른 세 강이 구시가 끝에서 만나요. 대성당에는 세계 최대급 파이프 오르간이 있어요.
activities:
  - {en: Three rivers, ko: 세 강 합류점}
  - {en: Cathedral organ, ko: 대성당 오르간}
  - {en: Veste Oberhaus, ko: 오버하우스 요새}
nearby:
  - {name: Schärding, nameKo: 셰르딩, lat: 48.4569, lng: 13.4317, travelMinutes: 15}
passInfo:
  mainStation: Passau Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: frankfurt-vienna-train
    mode: train
    operatorId: db
    service: ICE
    calls: {frankfurt: 0, wurzburg: 70, nuremberg: 126, regensburg: 182, passau: 243, linz: 305, vienna: 382}
    fareEur: 95
    isPassCovered: true
    isApproximate: true
  - id: munich-passau-train
    mode: train
    operatorId: db
    service: RE 3
    calls: {munich: 0, passau: 135}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
places:
  - id: st-stephens-cathedral
    name: St Stephen's Cathedral
    nameKo: 성 슈테판 대성당
    kind: church
    lat: 48.57418
    lng: 13.4655
    visitMinutes: 45
    description: {en: "An organ of nearly 18,000 pipes", ko: "파이프 1만 8천 개의 오르간"}
  - id: veste-oberhaus
    name: Veste Oberhaus
    nameKo: 오버하우스 요새
    kind: castle
    lat: 48.57753
    lng: 13.4711
    visitMinutes: 90
    description: {en: "See the three rivers' colours from above", ko: "세 강의 빛깔이 내려다보여요"}
  - id: glass-museum
    name: Glass Museum
    nameKo: 유리 박물관
    kind: museum
    lat: 48.57496
    lng: 13.46832
    visitMinutes: 75
    description: {en: "Room after room of Bohemian glass", ko: "보헤미아 유리 공예의 보고"}
  - id: town-hall
    name: Town Hall
    nameKo: 파사우 시청
    kind: landmark
    lat: 48.57477
    lng: 13.46883
    visitMinutes: 15
    description: {en: "Flood marks climb its tower", ko: "홍수 수위가 새겨진 탑"}
  - id: cafe-simon
    name: Café Simon
    nameKo: 카페 지몬
    kind: cafe
    lat: 48.57568
    lng: 13.46157
    visitMinutes: 45
    description: {en: "Gold-cap pralines and gingerbread", ko: "황금 모자 프랄린의 제과점"}
  - id: ludwigstrasse
    name: Ludwigstraße
    nameKo: 루트비히 거리
    kind: shoppingStreet
    lat: 48.5738
    lng: 13.4595
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "The pedestrian street into the old town", ko: "구시가로 드는 보행자 거리"}
