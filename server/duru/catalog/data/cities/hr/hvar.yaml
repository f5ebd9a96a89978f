id: hvar
name: Hvar
nameKo: 흐바르
localName: Hvar
aliases: [흐바르섬]
country: HR
area: southern
lat: 43.1725
lng: 16.4428
timezone: Europe/Zagreb
rank: 150
nights: {min: 0, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, romance]
scene: harbour
palette: noon
description:
  en: Yachts tie up below a fortress on this sunny lavender island. Taxi boats run to the Pakleni coves.
  ko: 햇살과 라벤더의 섬, 요새 아래 요트가 줄지어 있어요. 수상 택시로 작은 섬 해변에 가요.
activities:
  - {en: Fortress view, ko: 스페인 요새}
  - {en: Pakleni Islands, ko: 파클레니 군도}
  - {en: Blue Cave, ko: 블루 케이브}
nearby:
  - {name: Stari Grad, nameKo: 스타리그라드, lat: 43.1839, lng: 16.5978, travelMinutes: 30}
places:
  - id: spanish-fortress
    name: Spanish Fortress
    nameKo: 스페인 요새
    kind: viewpoint
    lat: 43.17475
    lng: 16.442
    visitMinutes: 75
    description: {en: "Twenty minutes up for the island view", ko: "20분 오르면 섬들이 한눈에"}
  - id: st-stephens-cathedral
    name: St Stephen's Cathedral
    nameKo: 성 스테판 대성당
    kind: church
    lat: 43.17218
    lng: 16.44316
    visitMinutes: 30
    description: {en: "It closes Dalmatia's largest square", ko: "넓은 돌 광장 끝의 성당"}
  - id: pakleni-islands
    name: Pakleni Islands
    nameKo: 파클레니 군도
    localName: Paklinski otoci
    kind: beach
    lat: 43.16611
    lng: 16.375
    visitMinutes: 240
    isExcursion: true
    description: {en: "Taxi boats to pine-fringed coves", ko: "수상 택시로 가는 소나무 해변"}
  - id: blue-cave
    name: Blue Cave
    nameKo: 블루 케이브
    kind: nature
    lat: 42.98035
    lng: 16.0215
    visitMinutes: 360
    isExcursion: true
    description: {en: "Morning light turns the water electric", ko: "아침 햇살에 파랗게 빛나는 동굴"}
