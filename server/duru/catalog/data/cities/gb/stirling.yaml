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
places:
  - id: stirling-castle
    name: Stirling Castle
    nameKo: 스털링성
    kind: castle
    lat: 56.12389
    lng: -3.94778
    visitMinutes: 150
    description: {en: "The Stuart palace, repainted in full colour", ko: "화려하게 복원한 스튜어트 왕궁"}
  - id: wallace-monument
    name: Wallace Monument
    nameKo: 월리스 기념탑
    kind: viewpoint
    lat: 56.13881
    lng: -3.91802
    visitMinutes: 90
    description: {en: "246 steps past Braveheart's sword", ko: "브레이브하트의 검이 있는 탑"}
  - id: church-of-the-holy-rude
    name: Church of the Holy Rude
    nameKo: 홀리 루드 교회
    kind: church
    lat: 56.12079
    lng: -3.94454
    visitMinutes: 20
    description: {en: "James VI was crowned here as a baby", ko: "아기 왕이 대관식을 올린 교회"}
  - id: doune-castle
    name: Doune Castle
    nameKo: 둔성
    kind: castle
    lat: 56.18516
    lng: -4.05025
    visitMinutes: 75
    isExcursion: true
    description: {en: "Familiar from Outlander and Monty Python", ko: "드라마 아웃랜더의 촬영지"}
  - id: the-portcullis
    name: The Portcullis
    nameKo: 포트컬리스
    kind: bar
    lat: 56.1219
    lng: -3.9437
    visitMinutes: 60
    description: {en: "Pub lunches just below the castle", ko: "성 바로 아래의 펍"}
  - id: thistles
    name: Thistles
    nameKo: 시슬스 쇼핑센터
    kind: departmentStore
    lat: 56.1175
    lng: -3.934
    visitMinutes: 45
