id: chur
name: Chur
nameKo: 쿠어
localName: Chur
aliases: [쿠르]
country: CH
area: alps
lat: 46.8499
lng: 9.5329
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 6, 7, 8, 9, 10]
suits: [solo, couple]
tastes: [history, nature]
scene: old-town
palette: dusk
description:
  en: Switzerland's oldest town is where the red mountain trains meet. Heidi's village lies just down the valley.
  ko: 스위스에서 가장 오래된 도시이자 빨간 산악 열차의 길목이에요. 하이디 마을도 가까워요.
activities:
  - {en: Bernina Express, ko: 베르니나 특급}
  - {en: Old Town, ko: 구시가 산책}
nearby:
  - {name: Maienfeld, nameKo: 마이엔펠트, lat: 47.0047, lng: 9.5312, travelMinutes: 12}
  - {name: Arosa, nameKo: 아로자, lat: 46.7779, lng: 9.6762, travelMinutes: 60}
passInfo:
  mainStation: Chur
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier and Bernina Express need a paid reservation; regional trains on the same lines do not.
    ko: 빙하 특급과 베르니나 특급은 유료 예약이 필요하고 일반 열차는 예약 없이 타요.
connections:
  - id: basel-chur-train
    mode: train
    operatorId: sbb
    service: IC 3
    calls: {basel: 0, zurich: 60, chur: 135}
    fareEur: 77
    isPassCovered: true
  - id: chur-st-moritz-train
    mode: train
    operatorId: rhb
    service: IR 38
    calls: {chur: 0, st-moritz: 120}
    fareEur: 48
    isPassCovered: true
  - id: zermatt-chur-train
    mode: train
    operatorId: rhb
    service: Glacier Express
    calls: {zermatt: 0, chur: 335}
    fareEur: 135
    isPassCovered: true
    reservationEur: 57
    isApproximate: true
  - id: chur-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {chur: 0, vaduz: 60}
    fareEur: 19
    changeAt: [Sargans]
    isApproximate: true
