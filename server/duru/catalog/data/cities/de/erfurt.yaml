id: erfurt
name: Erfurt
nameKo: 에르푸르트
localName: Erfurt
country: DE
area: central
lat: 50.9781
lng: 11.029
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: cathedral
palette: dusk
description:
  en: People still live on its medieval Merchants' Bridge. Luther became a monk a few lanes away.
  ko: 집과 가게가 늘어선 중세 다리에 지금도 사람이 살아요. 루터가 수도사가 된 곳이기도 해요.
activities:
  - {en: Merchants' Bridge, ko: 크레머 다리}
  - {en: Cathedral steps, ko: 대성당 계단}
  - {en: Luther's monastery, ko: 루터의 수도원}
nearby:
  - {name: Weimar, nameKo: 바이마르, lat: 50.9795, lng: 11.3297, travelMinutes: 15}
  - {name: Eisenach, nameKo: 아이제나흐, lat: 50.9747, lng: 10.3194, travelMinutes: 30}
passInfo:
  mainStation: Erfurt Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-munich-train-via-erfurt
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, leipzig: 74, erfurt: 118, bamberg: 165, nuremberg: 200, munich: 270}
    fareEur: 85
    isPassCovered: true
    isApproximate: true
  - id: dresden-frankfurt-train-via-erfurt
    mode: train
    operatorId: db
    service: ICE
    calls: {dresden: 0, leipzig: 66, erfurt: 114, eisenach: 142, frankfurt: 258}
    fareEur: 61
    isPassCovered: true
    isApproximate: true
  - id: berlin-erfurt-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, erfurt: 102}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: erfurt-weimar-train
    mode: train
    operatorId: db
    service: RE
    calls: {erfurt: 0, weimar: 14}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
