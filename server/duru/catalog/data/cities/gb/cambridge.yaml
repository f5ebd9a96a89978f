id: cambridge
name: Cambridge
nameKo: 케임브리지
localName: Cambridge
aliases: [캠브리지]
country: GB
area: western
lat: 52.2053
lng: 0.119
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, romance]
scene: river-city
palette: spring
description:
  en: Punts glide behind the colleges and under their bridges. King's Chapel is best at evensong.
  ko: 나룻배를 타고 칼리지 뒤뜰과 다리 밑을 지나요. 킹스 칼리지 예배당은 꼭 들러 보세요.
activities:
  - {en: Punting, ko: 펀팅}
  - {en: King's College, ko: 킹스 칼리지}
  - {en: Fitzwilliam Museum, ko: 피츠윌리엄 박물관}
nearby:
  - {name: Ely, nameKo: 일리, lat: 52.3996, lng: 0.262, travelMinutes: 15}
  - {name: Grantchester, nameKo: 그랜트체스터, lat: 52.178, lng: 0.095, travelMinutes: 15}
passInfo:
  mainStation: Cambridge
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-cambridge-great-northern
    mode: train
    operatorId: national-rail
    service: Great Northern
    calls: {london: 0, cambridge: 50}
    fareEur: 34
    isPassCovered: true
    isApproximate: true
places:
  - id: kings-college-chapel
    name: King's College Chapel
    nameKo: 킹스 칼리지 예배당
    kind: church
    lat: 52.20472
    lng: 0.11639
    visitMinutes: 60
    description: {en: "The world's largest fan vault", ko: "세계 최대의 부채꼴 천장"}
  - id: trinity-college
    name: Trinity College
    nameKo: 트리니티 칼리지
    kind: landmark
    lat: 52.2074
    lng: 0.1174
    visitMinutes: 30
    description: {en: "Newton's apple tree stands by the gate", ko: "정문 옆 뉴턴의 사과나무"}
  - id: mathematical-bridge
    name: Mathematical Bridge
    nameKo: 수학의 다리
    kind: ride
    lat: 52.2022
    lng: 0.11504
    visitMinutes: 60
    description: {en: "Punts set off from just beside it", ko: "펀팅이 출발하는 나무다리"}
  - id: st-johns-college
    name: St John's College
    nameKo: 세인트 존스 칼리지
    kind: landmark
    lat: 52.20806
    lng: 0.11667
    visitMinutes: 45
    description: {en: "Home of the Bridge of Sighs", ko: "탄식의 다리가 있는 칼리지"}
  - id: fitzwilliam-museum
    name: Fitzwilliam Museum
    nameKo: 피츠윌리엄 박물관
    kind: museum
    lat: 52.20028
    lng: 0.11944
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Titian to Monet, free", ko: "무료로 보는 티치아노와 모네"}
  - id: corpus-clock
    name: Corpus Clock
    nameKo: 코퍼스 시계
    kind: landmark
    lat: 52.204
    lng: 0.11731
    visitMinutes: 10
    description: {en: "A golden dial with a time-eating insect", ko: "시간을 먹는 메뚜기 시계"}
  - id: wren-library
    name: Wren Library
    nameKo: 렌 도서관
    kind: landmark
    lat: 52.2071
    lng: 0.1149
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Newton's notes and Winnie-the-Pooh; short hours", ko: "뉴턴의 노트와 곰돌이 푸 원고"}
  - id: kettles-yard
    name: Kettle's Yard
    nameKo: 케틀스 야드
    kind: gallery
    lat: 52.21085
    lng: 0.11464
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A home where pebbles sit beside Mirós", ko: "조약돌과 그림이 놓인 수집가의 집"}
  - id: botanic-garden
    name: Botanic Garden
    nameKo: 케임브리지 식물원
    kind: park
    lat: 52.1938
    lng: 0.12789
    visitMinutes: 75
    description: {en: "Glasshouses on the way from the station", ko: "역 가는 길의 대학 식물원"}
  - id: fitzbillies
    name: Fitzbillies
    nameKo: 피츠빌리스
    kind: cafe
    lat: 52.20203
    lng: 0.11807
    visitMinutes: 45
    description: {en: "Sticky Chelsea buns since 1920", ko: "1920년부터 구운 첼시 번"}
  - id: market-square
    name: Market Square
    nameKo: 마켓 광장
    kind: market
    lat: 52.2053
    lng: 0.119
    visitMinutes: 30
    description: {en: "Books and street food every day", ko: "매일 서는 헌책과 먹거리 장"}
