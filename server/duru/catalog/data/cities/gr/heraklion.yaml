id: heraklion
name: Heraklion
nameKo: 이라클리오
localName: Ηράκλειο
aliases: [Crete, 크레타, 헤라클리온, 이라클리온]
country: GR
area: southern
lat: 35.339
lng: 25.133
timezone: Europe/Athens
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food]
scene: ruins
palette: sunrise
description:
  en: Crete's capital is the door to Knossos and the Minoans. The author of Zorba is buried on its walls.
  ko: 미노타우로스 전설의 크노소스 궁전이 있어요. 그리스인 조르바를 쓴 카잔차키스의 고향이에요.
activities:
  - {en: Knossos, ko: 크노소스 궁전}
  - {en: Minoan treasures, ko: 고고학 박물관}
  - {en: Kazantzakis' grave, ko: 카잔차키스의 묘}
nearby:
  - {name: Rethymno, nameKo: 레팀노, lat: 35.369, lng: 24.474, travelMinutes: 90}
connections:
  - id: athens-heraklion-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, heraklion: 55}
    fareEur: 75
    isApproximate: true
  - id: athens-heraklion-ferry
    mode: ferry
    operatorId: minoan-lines
    calls: {athens: 0, heraklion: 540}
    fareEur: 50
    isOvernight: true
    isApproximate: true
  - id: santorini-heraklion-ferry
    mode: ferry
    operatorId: seajets
    calls: {santorini: 0, heraklion: 110}
    fareEur: 90
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
  - id: chania-heraklion-bus
    mode: bus
    operatorId: ktel
    calls: {chania: 0, rethymno: 70, heraklion: 165}
    fareEur: 16
    isApproximate: true
places:
  - id: knossos
    name: Knossos
    nameKo: 크노소스 궁전
    kind: ruins
    lat: 35.29796
    lng: 25.16316
    visitMinutes: 120
    bookAhead: true
    description: {en: "The Minoan palace behind the labyrinth myth", ko: "미궁 전설이 깃든 미노아 궁전"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 이라클리오 고고학 박물관
    kind: museum
    lat: 35.33917
    lng: 25.1375
    visitMinutes: 120
    description: {en: "The bull-leaping fresco and Phaistos Disc", ko: "황소 뛰어넘기 벽화 원본"}
  - id: koules-fortress
    name: Koules Fortress
    nameKo: 쿨레스 요새
    kind: castle
    lat: 35.34457
    lng: 25.13688
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Venice's fort on the harbour wall", ko: "방파제 위 베네치아 요새"}
  - id: lion-square
    name: Lion Square
    nameKo: 사자 광장
    kind: square
    lat: 35.33917
    lng: 25.13314
    visitMinutes: 25
    description: {en: "Eat bougatsa beside the fountain", ko: "분수 옆에서 먹는 부가차"}
  - id: historical-museum-of-crete
    name: Historical Museum of Crete
    nameKo: 크레타 역사 박물관
    kind: museum
    lat: 35.34181
    lng: 25.13117
    visitMinutes: 60
    description: {en: "Kazantzakis's study and two El Grecos", ko: "카잔차키스의 서재"}
  - id: venetian-walls
    name: Venetian Walls
    nameKo: 베네치아 성벽
    kind: viewpoint
    lat: 35.33271
    lng: 25.13066
    visitMinutes: 60
    description: {en: "Walk round to Kazantzakis's grave", ko: "카잔차키스의 묘로 가는 성벽 길"}
  - id: ippokampos
    name: Ippokampos
    kind: restaurant
    lat: 35.3429
    lng: 25.13376
    visitMinutes: 75
    description: {en: "Fried seafood by the harbour", ko: "항구 옆 해산물 튀김"}
  - id: 25-august-street
    name: 25 August Street
    nameKo: 8월 25일 거리
    kind: shoppingStreet
    lat: 35.34118
    lng: 25.13419
    visitMinutes: 40
    description: {en: "Shops from the port up to the lions", ko: "항구에서 광장으로 가는 상점가"}
