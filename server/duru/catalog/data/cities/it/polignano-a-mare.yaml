id: polignano-a-mare
name: Polignano a Mare
nameKo: 폴리냐노 아 마레
localName: Polignano a Mare
aliases: [폴리냐노]
country: IT
area: southern
lat: 40.996
lng: 17.22
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, romance, villages]
scene: cliffs
palette: noon
description:
  en: White houses grow straight out of sea cliffs riddled with caves. A pebble cove splits the town in two.
  ko: 절벽 위 하얀 집들 사이로 작은 해변이 숨어 있어요. 보트를 타면 바다 동굴까지 들어가요.
activities:
  - {en: Lama Monachile, ko: 라마 모나킬레 해변}
  - {en: Cave boat trip, ko: 동굴 보트 투어}
nearby:
  - {name: Monopoli, nameKo: 모노폴리, lat: 40.952, lng: 17.302, travelMinutes: 10}
passInfo:
  mainStation: Polignano a Mare
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
places:
  - id: lama-monachile
    name: Lama Monachile
    nameKo: 라마 모나킬레 해변
    kind: beach
    lat: 40.9963
    lng: 17.2183
    visitMinutes: 90
    description: {en: "The pebble cove between two cliffs", ko: "두 절벽 사이 자갈 해변"}
  - id: old-town
    name: Old Town
    nameKo: 폴리냐노 구시가
    kind: district
    lat: 40.9965
    lng: 17.2205
    visitMinutes: 75
    description: {en: "Poems on the steps, balconies over the sea", ko: "시가 적힌 계단과 바다 발코니"}
  - id: monopoli
    name: Monopoli
    nameKo: 모노폴리
    kind: district
    lat: 40.95422
    lng: 17.30524
    visitMinutes: 120
    description: {en: "Blue boats in the next town's old port", ko: "파란 배가 뜬 이웃 마을의 옛 항구"}
  - id: conversano-castle
    name: Conversano Castle
    nameKo: 콘베르사노 성
    kind: castle
    lat: 40.9688
    lng: 17.1156
    visitMinutes: 60
    description: {en: "A count's castle among cherry orchards", ko: "체리밭 마을의 백작 성"}
