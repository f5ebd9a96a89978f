id: helsingor
name: Helsingør
nameKo: 헬싱외르
localName: Helsingør
aliases: [Elsinore, 헬싱괴르]
country: DK
area: northern
lat: 56.036
lng: 12.613
timezone: Europe/Copenhagen
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: castle
palette: dusk
description:
  en: Hamlet's castle guards the narrowest point of the Sound. Sweden is twenty minutes away by ferry.
  ko: 햄릿의 무대 크론보르성이 해협을 지켜요. 배로 20분이면 스웨덴에 닿아요.
activities:
  - {en: Kronborg, ko: 크론보르성}
  - {en: Louisiana Museum, ko: 루이지애나 미술관}
  - {en: Maritime Museum, ko: 해양 박물관}
nearby:
  - {name: Hillerød, nameKo: 힐레뢰드, lat: 55.9279, lng: 12.3008, travelMinutes: 30}
  - {name: Helsingborg, nameKo: 헬싱보리, lat: 56.0465, lng: 12.6945, travelMinutes: 20}
passInfo:
  mainStation: Helsingør
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on InterCity trains and not offered on local ones.
    ko: 인터시티 좌석 예약은 선택이고 완행열차는 예약 없이 타요.
connections:
  - id: copenhagen-helsingor-train
    mode: train
    operatorId: dsb
    calls: {copenhagen: 0, helsingor: 46}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
