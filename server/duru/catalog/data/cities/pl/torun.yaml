id: torun
name: Toruń
nameKo: 토룬
localName: Toruń
country: PL
area: central
lat: 53.0103
lng: 18.6047
timezone: Europe/Warsaw
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, food]
scene: river-city
palette: sunset
description:
  en: Copernicus was born in this red-brick town on the Vistula. It has baked gingerbread since the Middle Ages.
  ko: 코페르니쿠스가 태어난 붉은 벽돌의 도시예요. 중세부터 구워 온 진저브레드가 명물이에요.
activities:
  - {en: Copernicus House, ko: 코페르니쿠스 생가}
  - {en: Gingerbread class, ko: 진저브레드 만들기}
  - {en: Town hall tower, ko: 시청 탑}
nearby:
  - {name: Bydgoszcz, nameKo: 비드고슈치, lat: 53.1235, lng: 18.0076, travelMinutes: 45}
passInfo:
  mainStation: Toruń Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: warsaw-torun-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {warsaw: 0, torun: 155}
    fareEur: 15
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
