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
  - id: frankfurt-vienna-train-via-passau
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
