id: timisoara
name: Timișoara
nameKo: 티미쇼아라
localName: Timișoara
country: RO
area: eastern
lat: 45.7557
lng: 21.229
timezone: Europe/Bucharest
rank: 500
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: Three squares show off baroque and Secession fronts. The revolution of 1989 began on these streets.
  ko: 바로크와 분리파 건물이 세 광장을 둘러싸요. 1989년 루마니아 혁명이 시작된 도시예요.
activities:
  - {en: Union Square, ko: 통일 광장}
  - {en: Orthodox Cathedral, ko: 정교회 대성당}
nearby:
  - {name: Arad, nameKo: 아라드, lat: 46.1833, lng: 21.3167, travelMinutes: 55}
connections:
  - id: sibiu-timisoara-bus
    mode: bus
    operatorId: flixbus
    calls: {sibiu: 0, timisoara: 225}
    fareEur: 17
    isApproximate: true
  - id: budapest-timisoara-train
    mode: train
    operatorId: mav
    service: IC
    calls: {budapest: 0, timisoara: 310}
    fareEur: 22
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
places:
  - id: union-square
    name: Union Square
    nameKo: 통일 광장
    kind: square
    lat: 45.75795
    lng: 21.22901
    visitMinutes: 30
    description: {en: "Pastel baroque between two cathedrals", ko: "두 성당 사이의 파스텔 광장"}
  - id: orthodox-cathedral
    name: Orthodox Cathedral
    nameKo: 정교회 대성당
    kind: church
    lat: 45.75063
    lng: 21.22423
    visitMinutes: 30
    description: {en: "Eleven towers with patterned tiles", ko: "무늬 타일을 인 열한 개의 탑"}
  - id: victory-square
    name: Victory Square
    nameKo: 승리 광장
    kind: square
    lat: 45.75326
    lng: 21.22554
    visitMinutes: 30
    description: {en: "The heart of the 1989 revolution", ko: "1989년 혁명의 중심지"}
  - id: st-georges-cathedral
    name: St George's Cathedral
    nameKo: 성 게오르게 대성당
    kind: church
    lat: 45.75813
    lng: 21.23031
    visitMinutes: 20
    description: {en: "Viennese baroque in yellow", ko: "노란 빈풍 바로크 성당"}
  - id: casa-bunicii
    name: Casa Bunicii
    nameKo: 카사 부니치
    kind: restaurant
    lat: 45.74389
    lng: 21.22485
    visitMinutes: 75
    description: {en: "Banat home cooking in a garden", ko: "정원에서 먹는 바나트 가정식"}
