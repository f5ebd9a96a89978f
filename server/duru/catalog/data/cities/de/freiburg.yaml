id: freiburg
name: Freiburg
nameKo: 프라이부르크
localName: Freiburg im Breisgau
country: DE
area: central
lat: 47.9955
lng: 7.8522
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history, food]
scene: cathedral
palette: golden
description:
  en: Little water channels run down the streets of this sunny university town. The Black Forest starts at its edge.
  ko: 골목마다 작은 물길이 흐르는 햇살 좋은 대학 도시예요. 도시 끝에서 검은 숲이 시작돼요.
activities:
  - {en: Minster market, ko: 대성당 시장}
  - {en: Schlossberg, ko: 슐로스베르크}
  - {en: Black Forest, ko: 검은 숲}
nearby:
  - {name: Titisee, nameKo: 티티제, lat: 47.9008, lng: 8.1535, travelMinutes: 40}
  - {name: Europa-Park, nameKo: 유로파파크, lat: 48.2683, lng: 7.7208, travelMinutes: 50}
  - {name: Colmar, nameKo: 콜마르, lat: 48.0808, lng: 7.3558, travelMinutes: 80}
passInfo:
  mainStation: Freiburg (Breisgau) Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: freiburg-strasbourg-train
    mode: train
    operatorId: db
    service: RE
    calls: {freiburg: 0, strasbourg: 80}
    fareEur: 20
    isPassCovered: true
    changeAt: [Offenburg]
    isApproximate: true
