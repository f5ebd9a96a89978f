id: figueres
name: Figueres
nameKo: 피게레스
localName: Figueres
aliases: [피게라스]
country: ES
area: southern
lat: 42.267
lng: 2.961
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art]
scene: castle
palette: sunset
description:
  en: Dalí turned his home town's theatre into a museum topped with eggs. He is buried under its stage.
  ko: 달리가 고향의 극장을 통째로 작품으로 만들었어요. 지붕 위 달걀부터 예사롭지 않아요.
activities:
  - {en: Dalí Theatre-Museum, ko: 달리 극장 미술관}
  - {en: Sant Ferran fortress, ko: 산 페란 요새}
nearby:
  - {name: Cadaqués, nameKo: 카다케스, lat: 42.2888, lng: 3.278, travelMinutes: 60}
  - {name: Girona, nameKo: 지로나, lat: 41.985, lng: 2.825, travelMinutes: 30}
passInfo:
  mainStation: Figueres-Vilafant
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-figueres-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, zaragoza: 82, barcelona: 172, girona: 225, figueres: 242}
    fareEur: 80
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: barcelona-figueres-train
    mode: train
    operatorId: renfe
    service: Avant
    calls: {barcelona: 0, girona: 38, figueres: 55}
    fareEur: 22
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: barcelona-lyon-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {barcelona: 0, girona: 40, figueres: 57, montpellier: 178, lyon: 299}
    fareEur: 69
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: dali-theatre-museum
    name: Dalí Theatre-Museum
    nameKo: 달리 극장 미술관
    kind: gallery
    lat: 42.26806
    lng: 2.95944
    visitMinutes: 150
    bookAhead: true
    description: {en: "Mae West's room and a raining Cadillac", ko: "얼굴 모양의 방과 비 오는 자동차"}
  - id: sant-ferran-castle
    name: Sant Ferran Castle
    nameKo: 산 페란 요새
    kind: castle
    lat: 42.27389
    lng: 2.94639
    visitMinutes: 75
    description: {en: "A huge fortress with boat-sized cisterns", ko: "지하 저수조가 있는 거대한 요새"}
  - id: toy-museum
    name: Toy Museum
    nameKo: 장난감 박물관
    kind: museum
    lat: 42.26667
    lng: 2.96057
    visitMinutes: 50
    description: {en: "Includes Dalí's teddy bear", ko: "달리의 곰 인형도 있어요"}
  - id: peralada-castle
    name: Peralada Castle
    nameKo: 페랄라다 성
    kind: castle
    lat: 42.30756
    lng: 3.01083
    visitMinutes: 75
    description: {en: "Library, wine cellars and storks", ko: "도서관과 와이너리가 있는 성"}
  - id: hotel-duran
    name: Hotel Duran
    kind: restaurant
    lat: 42.26582
    lng: 2.95925
    visitMinutes: 75
    description: {en: "The dining room Dalí used", ko: "달리가 단골이던 식당"}
