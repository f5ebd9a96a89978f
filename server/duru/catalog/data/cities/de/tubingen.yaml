id: tubingen
name: Tübingen
nameKo: 튀빙겐
localName: Tübingen
aliases: [Tuebingen]
country: DE
area: central
lat: 48.5203
lng: 9.0536
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple]
tastes: [history, romance]
scene: canal
palette: spring
description:
  en: Students punt past the painted houses on the Neckar. Hermann Hesse once sold books on the square.
  ko: 네카어강 변 색색의 집 앞으로 학생들이 나룻배를 저어요. 헤세가 일하던 서점도 남아 있어요.
activities:
  - {en: Punting, ko: 나룻배 타기}
  - {en: Neckar front, ko: 네카어 강변}
  - {en: Hohenzollern Castle, ko: 호엔촐레른성}
nearby:
  - {name: Hohenzollern Castle, nameKo: 호엔촐레른성, lat: 48.3236, lng: 8.9674, travelMinutes: 60}
  - {name: Metzingen, nameKo: 메칭겐 아웃렛, lat: 48.5367, lng: 9.2858, travelMinutes: 20}
passInfo:
  mainStation: Tübingen Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: stuttgart-tubingen-train
    mode: train
    operatorId: db
    service: RE
    calls: {stuttgart: 0, tubingen: 50}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
