id: zakopane
name: Zakopane
nameKo: 자코파네
localName: Zakopane
country: PL
area: central
lat: 49.2969
lng: 19.9506
timezone: Europe/Warsaw
rank: 150
nights: {min: 0, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: autumn
description:
  en: Carved timber villas sit at the foot of the Tatras. Hike to Morskie Oko and eat grilled smoked cheese.
  ko: 타트라산맥 아래 목조 별장이 모인 휴양지예요. 바다의 눈 호수까지 걷고 훈제 치즈를 먹어요.
activities:
  - {en: Morskie Oko, ko: 모르스키에 오코}
  - {en: Kasprowy Wierch, ko: 카스프로비 케이블카}
  - {en: Thermal pools, ko: 온천}
nearby:
  - {name: Chochołów, nameKo: 호호워프, lat: 49.3675, lng: 19.8186, travelMinutes: 30}
passInfo:
  mainStation: Zakopane
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: krakow-zakopane-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {krakow: 0, zakopane: 140}
    fareEur: 9
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: krakow-zakopane-bus
    mode: bus
    operatorId: flixbus
    calls: {krakow: 0, zakopane: 125}
    fareEur: 7
    isApproximate: true
