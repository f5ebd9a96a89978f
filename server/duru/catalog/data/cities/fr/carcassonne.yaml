id: carcassonne
name: Carcassonne
nameKo: 카르카손
localName: Carcassonne
aliases: [까르까손]
country: FR
area: western
lat: 43.2085
lng: 2.36
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages]
scene: castle
palette: dusk
description:
  en: Two rings of walls and fifty-two towers crown the hill. Stay for cassoulet and the floodlights.
  ko: 이중 성벽과 52개의 탑이 언덕을 두른 요새 도시예요. 카술레를 먹고 야경까지 보세요.
activities:
  - {en: Rampart walk, ko: 성벽 걷기}
  - {en: Count's castle, ko: 콩탈성}
  - {en: Cassoulet, ko: 카술레}
nearby:
  - {name: Narbonne, nameKo: 나르본, lat: 43.184, lng: 3.0014, travelMinutes: 30}
  - {name: Lastours, nameKo: 라스투르, lat: 43.333, lng: 2.38, travelMinutes: 25}
passInfo:
  mainStation: Carcassonne
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
places:
  - id: cite-de-carcassonne
    name: Cité de Carcassonne
    nameKo: 카르카손 시테
    kind: district
    lat: 43.20644
    lng: 2.36379
    visitMinutes: 120
    description: {en: "The walled town, free to enter at any hour", ko: "언제나 무료로 들어가는 성곽 마을"}
  - id: chateau-comtal
    name: Château Comtal
    nameKo: 콩탈성
    kind: castle
    lat: 43.2072
    lng: 2.3631
    visitMinutes: 90
    description: {en: "Its ticket includes the rampart walk", ko: "성벽 길을 걸을 수 있는 백작의 성"}
  - id: basilica-of-st-nazaire
    name: Basilica of St Nazaire
    nameKo: 생나제르 성당
    kind: church
    lat: 43.20528
    lng: 2.36278
    visitMinutes: 20
    description: {en: "Two rose windows face each other", ko: "마주 보는 두 개의 장미창"}
  - id: pont-vieux
    name: Pont Vieux
    nameKo: 퐁 비외
    kind: viewpoint
    lat: 43.21018
    lng: 2.35894
    visitMinutes: 20
    description: {en: "The place to see the walls lit up", ko: "성벽 야경을 보는 옛 다리"}
  - id: carcassonne-cathedral
    name: Carcassonne Cathedral
    nameKo: 생미셸 대성당
    kind: church
    lat: 43.21098
    lng: 2.35115
    visitMinutes: 20
    description: {en: "The lower town's single-naved church", ko: "아랫마을의 고딕 성당"}
  - id: brasserie-a-4-temps
    name: Brasserie à 4 Temps
    kind: restaurant
    lat: 43.21044
    lng: 2.35177
    visitMinutes: 75
    description: {en: "Brasserie classics on a shady terrace", ko: "그늘진 테라스에서 먹는 프랑스 요리"}
  - id: place-carnot-market
    name: Place Carnot Market
    nameKo: 카르노 광장 시장
    kind: market
    lat: 43.2131
    lng: 2.3517
    visitMinutes: 30
    description: {en: "Tuesday, Thursday and Saturday mornings", ko: "화, 목, 토요일 아침에 서는 장"}
