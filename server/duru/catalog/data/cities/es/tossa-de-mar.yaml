id: tossa-de-mar
name: Tossa de Mar
nameKo: 토사 데 마르
localName: Tossa de Mar
aliases: [Costa Brava, 코스타 브라바]
country: ES
area: southern
lat: 41.719
lng: 2.932
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, villages, romance]
scene: beach
palette: golden
description:
  en: Medieval towers run right down to the sand on the Costa Brava. Glass-bottomed boats visit the coves.
  ko: 중세 성벽이 해변까지 내려온 마을이에요. 드라마 푸른 바다의 전설을 여기서 찍었어요.
activities:
  - {en: Vila Vella walls, ko: 빌라 베야 성벽}
  - {en: Cove boat, ko: 해안 보트}
nearby:
  - {name: Girona, nameKo: 지로나, lat: 41.985, lng: 2.825, travelMinutes: 60}
connections:
  - id: barcelona-tossa-de-mar-bus
    mode: bus
    operatorId: moventis
    calls: {barcelona: 0, tossa-de-mar: 80}
    fareEur: 14
    isApproximate: true
  - id: girona-tossa-de-mar-bus
    mode: bus
    operatorId: moventis
    calls: {girona: 0, tossa-de-mar: 75}
    fareEur: 8
    changeAt: [Lloret de Mar]
    isApproximate: true
places:
  - id: vila-vella
    name: Vila Vella
    nameKo: 빌라 베야
    kind: district
    lat: 41.71694
    lng: 2.93389
    visitMinutes: 75
    description: {en: "Walled lanes climbing to a lighthouse", ko: "등대로 오르는 성벽 안 골목"}
  - id: platja-gran
    name: Platja Gran
    nameKo: 그란 해변
    kind: beach
    lat: 41.71925
    lng: 2.93379
    visitMinutes: 120
    description: {en: "Swim with the towers behind you", ko: "성탑을 배경으로 하는 해수욕"}
  - id: es-codolar
    name: Es Codolar
    nameKo: 코돌라르 해변
    kind: beach
    lat: 41.7159
    lng: 2.9324
    visitMinutes: 60
    description: {en: "A hidden cove behind the walls", ko: "성벽 뒤에 숨은 작은 만"}
  - id: cala-pola
    name: Cala Pola
    nameKo: 칼라 폴라
    kind: beach
    lat: 41.73318
    lng: 2.95091
    visitMinutes: 120
    description: {en: "Pine-framed water for snorkelling", ko: "스노클링하기 좋은 솔숲 해변"}
  - id: can-simon
    name: Can Simón
    kind: restaurant
    lat: 41.71655
    lng: 2.93239
    visitMinutes: 75
    bookAhead: true
    description: {en: "Catalan seafood below the walls", ko: "성벽 아래 해산물 요리"}
  - id: restaurant-bahia
    name: Restaurant Bahia
    kind: restaurant
    lat: 41.71786
    lng: 2.9324
    visitMinutes: 75
    description: {en: "The fishermen's stew cim i tomba", ko: "어부의 생선 스튜 심 이 톰바"}
