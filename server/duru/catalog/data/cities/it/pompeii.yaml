id: pompeii
name: Pompeii
nameKo: 폼페이
localName: Pompei
country: IT
area: southern
lat: 40.749
lng: 14.495
timezone: Europe/Rome
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family, friends]
tastes: [history]
scene: ruins
palette: golden
description:
  en: Vesuvius buried this Roman town in AD 79. Its streets, baths and painted rooms are still there to walk.
  ko: 서기 79년 화산재에 묻힌 로마 도시예요. 마차 바퀴 자국과 벽화가 그대로 남아 있어요.
activities:
  - {en: Roman ruins, ko: 폼페이 유적}
  - {en: Vesuvius crater, ko: 베수비오 분화구}
  - {en: Villa frescoes, ko: 저택 벽화}
nearby:
  - {name: Herculaneum, nameKo: 헤르쿨라네움, lat: 40.8061, lng: 14.3475, travelMinutes: 20}
  - {name: Sorrento, nameKo: 소렌토, lat: 40.6262, lng: 14.3757, travelMinutes: 30}
passInfo:
  mainStation: Pompei
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: naples-sorrento-train
    mode: train
    operatorId: eav
    calls: {naples: 0, pompeii: 38, sorrento: 72}
    fareEur: 5
    isApproximate: true
places:
  - id: pompeii-archaeological-park
    name: Pompeii Archaeological Park
    nameKo: 폼페이 유적
    localName: Parco Archeologico di Pompei
    kind: ruins
    lat: 40.75056
    lng: 14.48972
    visitMinutes: 210
    bookAhead: true
    description: {en: "Little shade; bring water and your passport", ko: "그늘이 없으니 물과 모자는 필수"}
  - id: mount-vesuvius
    name: Mount Vesuvius
    nameKo: 베수비오 화산
    kind: nature
    lat: 40.82261
    lng: 14.42919
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "A short climb to the crater rim", ko: "분화구 가장자리까지 걸어 올라요"}
  - id: villa-of-the-mysteries
    name: Villa of the Mysteries
    nameKo: 신비의 저택
    kind: ruins
    lat: 40.75369
    lng: 14.47744
    visitMinutes: 40
    description: {en: "A room of life-size figures on red", ko: "붉은 벽의 실물 크기 벽화"}
  - id: house-of-the-vettii
    name: House of the Vettii
    nameKo: 베티의 집
    kind: ruins
    lat: 40.75208
    lng: 14.48458
    visitMinutes: 25
    description: {en: "Two freedmen's richly painted home", ko: "벽화가 가장 화려한 상인의 집"}
  - id: amphitheatre
    name: Amphitheatre
    nameKo: 원형 경기장
    kind: ruins
    lat: 40.75126
    lng: 14.49497
    visitMinutes: 25
    description: {en: "Older than the Colosseum", ko: "콜로세움보다 오래된 경기장"}
  - id: shrine-of-our-lady
    name: Shrine of Our Lady
    nameKo: 폼페이 성모 성지
    localName: Santuario della Beata Vergine del Rosario
    kind: church
    lat: 40.75
    lng: 14.50056
    visitMinutes: 30
    description: {en: "Pilgrims' basilica in the modern town", ko: "새 시가지의 묵주 기도 성지"}
  - id: la-cartiera
    name: La Cartiera
    nameKo: 라 카르티에라
    kind: departmentStore
    lat: 40.74139
    lng: 14.50311
    visitMinutes: 60
    description: {en: "A mall in a former paper mill", ko: "옛 제지 공장에 들어선 쇼핑몰"}
