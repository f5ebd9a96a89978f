id: goslar
name: Goslar
nameKo: 고슬라어
localName: Goslar
aliases: [고슬라]
country: DE
area: central
lat: 51.906
lng: 10.429
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history, villages]
scene: old-town
palette: dusk
description:
  en: A thousand years of mining built this slate-roofed imperial town. Ride a miners' train into the Rammelsberg.
  ko: 천 년 광산이 키운 황제의 도시예요. 광부 열차를 타고 람멜스베르크 갱도로 들어가요.
activities:
  - {en: Imperial Palace, ko: 황제 궁전}
  - {en: Rammelsberg mine, ko: 람멜스베르크 광산}
nearby:
  - {name: Wernigerode, nameKo: 베르니게로데, lat: 51.8333, lng: 10.7847, travelMinutes: 35}
passInfo:
  mainStation: Goslar
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: goslar-wernigerode-train
    mode: train
    operatorId: db
    service: RE
    calls: {goslar: 0, wernigerode: 35}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
