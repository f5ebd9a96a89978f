id: leipzig
name: Leipzig
nameKo: 라이프치히
localName: Leipzig
country: DE
area: central
lat: 51.3397
lng: 12.3731
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [art, history, nightlife]
scene: old-town
palette: golden
description:
  en: Bach led the choir here for 27 years, and it still sings. Old cotton mills now house artists' studios.
  ko: 바흐가 27년간 이끈 합창단이 지금도 노래해요. 옛 방적 공장은 예술가들의 작업실이 됐어요.
activities:
  - {en: St Thomas Church, ko: 성 토마스 교회}
  - {en: Gewandhaus concert, ko: 게반트하우스 공연}
  - {en: Arcades, ko: 파사주 산책}
nearby:
  - {name: Dresden, nameKo: 드레스덴, lat: 51.0504, lng: 13.7373, travelMinutes: 70}
  - {name: Weimar, nameKo: 바이마르, lat: 50.9795, lng: 11.3297, travelMinutes: 70}
passInfo:
  mainStation: Leipzig Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: leipzig-munich-train
    mode: train
    operatorId: db
    service: ICE
    calls: {leipzig: 0, nuremberg: 115, munich: 184}
    fareEur: 65
    isPassCovered: true
