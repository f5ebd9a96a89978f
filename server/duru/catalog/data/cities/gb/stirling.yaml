id: stirling
name: Stirling
nameKo: 스털링
localName: Stirling
country: GB
area: western
lat: 56.119
lng: -3.94
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: castle
palette: autumn
description:
  en: Whoever held this rock held Scotland. Wallace's tower looks back across the battlefield.
  ko: 스코틀랜드의 운명이 갈린 바위산 위의 성이에요. 건너편에는 월리스 기념탑이 서 있어요.
activities:
  - {en: Stirling Castle, ko: 스털링성}
  - {en: Wallace Monument, ko: 월리스 기념탑}
nearby:
  - {name: Doune, nameKo: 둔성, lat: 56.19, lng: -4.0529, travelMinutes: 20}
  - {name: The Kelpies, nameKo: 켈피스, lat: 56.0191, lng: -3.7553, travelMinutes: 30}
passInfo:
  mainStation: Stirling
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
connections:
  - id: edinburgh-inverness-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, stirling: 45, inverness: 215}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: glasgow-inverness-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {glasgow: 0, stirling: 28, inverness: 202}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
