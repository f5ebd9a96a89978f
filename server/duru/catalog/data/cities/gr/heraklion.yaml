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
