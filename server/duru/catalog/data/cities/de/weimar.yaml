id: weimar
name: Weimar
nameKo: 바이마르
localName: Weimar
country: DE
area: central
lat: 50.9795
lng: 11.3297
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: old-town
palette: spring
description:
  en: Goethe and Schiller lived a few streets apart. The Bauhaus was founded in the same small town.
  ko: 괴테와 실러가 이웃해 살던 문학의 도시예요. 바우하우스도 이 작은 도시에서 시작됐어요.
activities:
  - {en: Goethe's House, ko: 괴테 하우스}
  - {en: Rococo library, ko: 안나 아말리아 도서관}
  - {en: Bauhaus Museum, ko: 바우하우스 박물관}
nearby:
  - {name: Erfurt, nameKo: 에르푸르트, lat: 50.9781, lng: 11.029, travelMinutes: 15}
passInfo:
  mainStation: Weimar
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: leipzig-weimar-train
    mode: train
    operatorId: db
    service: RE
    calls: {leipzig: 0, weimar: 75}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
