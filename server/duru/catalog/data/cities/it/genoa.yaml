id: genoa
name: Genoa
nameKo: 제노바
localName: Genova
aliases: [제노아]
country: IT
area: southern
lat: 44.4075
lng: 8.9335
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food, art]
scene: harbour
palette: dusk
description:
  en: Merchant palaces hide in a tangle of dark lanes by the port. Pesto and focaccia were born here.
  ko: 콜럼버스의 고향이자 바질 페스토의 본고장이에요. 좁은 골목 사이에 화려한 궁전이 숨어 있어요.
activities:
  - {en: Rolli palaces, ko: 롤리 궁전}
  - {en: Aquarium, ko: 제노바 수족관}
  - {en: Pesto, ko: 바질 페스토}
nearby:
  - {name: Portofino, nameKo: 포르토피노, lat: 44.3032, lng: 9.2097, travelMinutes: 70}
  - {name: Camogli, nameKo: 카몰리, lat: 44.349, lng: 9.155, travelMinutes: 35}
passInfo:
  mainStation: Genova Piazza Principe
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-genoa-train
    mode: train
    operatorId: trenitalia
    service: Frecciabianca
    calls: {rome: 0, pisa: 172, la-spezia: 222, genoa: 304}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
  - id: turin-genoa-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {turin: 0, genoa: 115}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
places:
  - id: via-garibaldi-palaces
    name: Via Garibaldi Palaces
    nameKo: 가리발디 거리의 궁전
    kind: district
    lat: 44.41125
    lng: 8.93212
    visitMinutes: 120
    description: {en: "A street of bankers' palaces and Van Dycks", ko: "은행가들의 궁전이 늘어선 거리"}
  - id: aquarium-of-genoa
    name: Aquarium of Genoa
    nameKo: 제노바 수족관
    kind: amusement
    lat: 44.41019
    lng: 8.92651
    visitMinutes: 150
    description: {en: "Dolphins and manatees in the old port", ko: "옛 항구의 대형 수족관"}
  - id: genoa-cathedral
    name: Genoa Cathedral
    nameKo: 제노바 대성당
    kind: church
    lat: 44.40766
    lng: 8.93135
    visitMinutes: 30
    description: {en: "Black and white stripes and sad lions", ko: "흑백 줄무늬와 사자상"}
  - id: piazza-de-ferrari
    name: Piazza De Ferrari
    nameKo: 페라리 광장
    kind: square
    lat: 44.40726
    lng: 8.93405
    visitMinutes: 20
    description: {en: "The bronze fountain at the city's centre", ko: "청동 분수가 있는 중심 광장"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 제노바 왕궁
    kind: palace
    lat: 44.41491
    lng: 8.92616
    visitMinutes: 75
    description: {en: "A hall of mirrors and a port terrace", ko: "거울의 방과 항구 테라스"}
  - id: nervi
    name: Nervi
    nameKo: 네르비
    kind: district
    lat: 44.3808
    lng: 9.04611
    visitMinutes: 100
    description: {en: "A cliff promenade and seaside parks", ko: "바닷가 절벽 산책로와 공원"}
  - id: columbus-s-house
    name: Columbus's House
    nameKo: 콜럼버스의 집
    kind: landmark
    lat: 44.40561
    lng: 8.93511
    visitMinutes: 20
    description: {en: "A small rebuilt house by the city gate", ko: "성문 옆에 복원한 작은 집"}
  - id: la-lanterna
    name: La Lanterna
    nameKo: 란테르나 등대
    kind: landmark
    lat: 44.40454
    lng: 8.90464
    visitMinutes: 60
    description: {en: "The port's symbol since 1543", ko: "1543년부터 항구를 비춘 등대"}
  - id: antica-friggitoria-carega
    name: Antica Friggitoria Carega
    kind: restaurant
    lat: 44.41086
    lng: 8.92888
    visitMinutes: 25
    description: {en: "Fried anchovies under the port arcades", ko: "항구 회랑의 해산물 튀김"}
  - id: sa-pesta
    name: Sà Pesta
    kind: restaurant
    lat: 44.40723
    lng: 8.92965
    visitMinutes: 75
    description: {en: "Farinata and pesto in a tiled room", ko: "파리나타와 페스토 노포"}
  - id: via-xx-settembre
    name: Via XX Settembre
    nameKo: 9월 20일 거리
    kind: shoppingStreet
    lat: 44.4058
    lng: 8.93995
    visitMinutes: 45
    description: {en: "Shops under arcades with mosaic floors", ko: "모자이크 바닥의 아케이드 상점가"}
