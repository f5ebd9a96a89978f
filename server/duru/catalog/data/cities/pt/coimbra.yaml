id: coimbra
name: Coimbra
nameKo: 코임브라
localName: Coimbra
country: PT
area: southern
lat: 40.2085
lng: -8.428
timezone: Europe/Lisbon
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, art]
scene: river-city
palette: sunrise
description:
  en: Black-caped students climb to a university above the Mondego. Its gilded library keeps bats to guard the books.
  ko: 검은 망토의 학생들이 오가는 대학 도시예요. 금빛 조아니나 도서관은 꼭 예약하세요.
activities:
  - {en: Joanina Library, ko: 조아니나 도서관}
  - {en: Coimbra fado, ko: 코임브라 파두}
  - {en: Old Cathedral, ko: 구 대성당}
nearby:
  - {name: Conímbriga, nameKo: 코님브리가, lat: 40.0989, lng: -8.4933, travelMinutes: 40}
passInfo:
  mainStation: Coimbra-B
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: nazare-porto-bus
    mode: bus
    operatorId: rede-expressos
    calls: {nazare: 0, coimbra: 110, porto: 205}
    fareEur: 18
    isApproximate: true
  - id: lisbon-porto-bus-via-fatima
    mode: bus
    operatorId: rede-expressos
    calls: {lisbon: 0, fatima: 85, coimbra: 145, porto: 235}
    fareEur: 20
    isApproximate: true
places:
  - id: joanina-library
    name: Joanina Library
    nameKo: 조아니나 도서관
    kind: landmark
    lat: 40.2071
    lng: -8.4265
    visitMinutes: 120
    bookAhead: true
    description: {en: "Timed entry with the university ticket", ko: "대학 통합권으로 시간 예약 입장"}
  - id: old-cathedral
    name: Old Cathedral
    nameKo: 구 대성당
    kind: church
    lat: 40.20856
    lng: -8.42692
    visitMinutes: 30
    description: {en: "A Romanesque fortress of a church", ko: "요새 같은 로마네스크 성당"}
  - id: santa-cruz
    name: Santa Cruz
    nameKo: 산타 크루스 수도원
    kind: church
    lat: 40.21095
    lng: -8.42876
    visitMinutes: 40
    description: {en: "Tombs of Portugal's first two kings", ko: "초대 국왕이 잠든 곳"}
  - id: santa-clara-a-velha
    name: Santa Clara-a-Velha
    nameKo: 옛 산타 클라라 수도원
    kind: ruins
    lat: 40.20276
    lng: -8.43349
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "A convent rescued from river mud", ko: "강물에 잠겼던 수도원 터"}
  - id: conimbriga
    name: Conímbriga
    nameKo: 코님브리가
    kind: ruins
    lat: 40.09891
    lng: -8.49332
    visitMinutes: 120
    description: {en: "Roman mosaics and working fountains", ko: "로마 모자이크와 분수 정원"}
  - id: almedina-gate
    name: Almedina Gate
    nameKo: 알메디나 문
    kind: landmark
    lat: 40.20884
    lng: -8.42877
    visitMinutes: 15
    description: {en: "The way up to the back-breaker steps", ko: "윗마을로 오르는 옛 성문"}
  - id: portugal-dos-pequenitos
    name: Portugal dos Pequenitos
    nameKo: 포르투갈 미니어처 공원
    kind: amusement
    lat: 40.2023
    lng: -8.4344
    visitMinutes: 90
    description: {en: "The country's houses at child height", ko: "아이 키에 맞춘 작은 포르투갈"}
  - id: cafe-santa-cruz
    name: Café Santa Cruz
    nameKo: 카페 산타 크루스
    kind: cafe
    lat: 40.2108
    lng: -8.4289
    visitMinutes: 40
    description: {en: "Coffee and fado under church vaults", ko: "옛 성당 안의 카페와 파두"}
  - id: ze-manel-dos-ossos
    name: Zé Manel dos Ossos
    kind: restaurant
    lat: 40.2077
    lng: -8.4303
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Pork bones in a tiny note-covered room", ko: "쪽지로 덮인 작은 뼈찜 식당"}
  - id: rua-ferreira-borges
    name: Rua Ferreira Borges
    nameKo: 페헤이라 보르즈스 거리
    kind: shoppingStreet
    lat: 40.2086
    lng: -8.4292
    visitMinutes: 45
    description: {en: "The lower town's pedestrian shopping street", ko: "아랫마을의 보행자 쇼핑 거리"}
