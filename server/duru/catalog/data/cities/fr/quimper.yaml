id: quimper
name: Quimper
nameKo: 캥페르
localName: Quimper
country: FR
area: western
lat: 47.9955
lng: -4.103
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, villages, food]
scene: cathedral
palette: noon
description:
  en: Flowered footbridges cross the Odet below twin spires. This is Brittany at its most Celtic.
  ko: 쌍둥이 첨탑 아래 꽃다리가 이어져요. 켈트 문화와 손그림 도자기가 살아 있는 도시예요.
activities:
  - {en: Cathedral, ko: 대성당}
  - {en: Faience pottery, ko: 캥페르 도자기}
  - {en: Butter Square, ko: 버터 광장}
nearby:
  - {name: Locronan, nameKo: 로크로낭, lat: 48.099, lng: -4.208, travelMinutes: 25}
  - {name: Concarneau, nameKo: 콩카르노, lat: 47.8754, lng: -3.919, travelMinutes: 40}
passInfo:
  mainStation: Quimper
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-quimper-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, rennes: 88, vannes: 152, quimper: 222}
    fareEur: 75
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: rennes-quimper-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {rennes: 0, vannes: 70, quimper: 145}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: nantes-quimper-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {nantes: 0, vannes: 82, quimper: 160}
    fareEur: 38
    isPassCovered: true
    isApproximate: true
