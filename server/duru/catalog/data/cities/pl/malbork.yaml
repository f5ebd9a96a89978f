id: malbork
name: Malbork
nameKo: 말보르크
localName: Malbork
country: PL
area: central
lat: 54.0361
lng: 19.0306
timezone: Europe/Warsaw
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: sunset
description:
  en: The Teutonic Knights built the world's largest brick castle here. See it glow from across the river at sunset.
  ko: 튜턴 기사단이 세운 세계 최대의 벽돌 성이 있어요. 해 질 녘 강 건너에서 보면 붉게 타올라요.
activities:
  - {en: Malbork Castle, ko: 말보르크성}
  - {en: River view, ko: 강변 전망}
nearby:
  - {name: Gdańsk, nameKo: 그단스크, lat: 54.3487, lng: 18.6532, travelMinutes: 30}
passInfo:
  mainStation: Malbork
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: krakow-sopot-train
    mode: train
    operatorId: pkp-intercity
    service: EIP
    calls: {krakow: 0, warsaw: 143, malbork: 272, gdansk: 302, sopot: 318}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: malbork-sopot-train
    mode: train
    operatorId: polregio
    calls: {malbork: 0, gdansk: 45, sopot: 62}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
