id: piran
name: Piran
nameKo: 피란
localName: Piran
aliases: [Pirano]
country: SI
area: southern
lat: 45.5285
lng: 13.5684
timezone: Europe/Ljubljana
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [romance, beach, villages]
scene: harbour
palette: sunset
description:
  en: Venetian houses crowd a spit of land in the Adriatic. The town walls have the best seat for sunset.
  ko: 아드리아해로 뻗은 곶에 베네치아풍 집이 빼곡해요. 디어 마이 프렌즈에 나온 노을 명소예요.
activities:
  - {en: Town walls, ko: 성벽 노을}
  - {en: Tartini Square, ko: 타르티니 광장}
  - {en: Salt pans, ko: 염전}
nearby:
  - {name: Koper, nameKo: 코페르, lat: 45.5469, lng: 13.7294, travelMinutes: 40}
  - {name: Izola, nameKo: 이졸라, lat: 45.5369, lng: 13.6619, travelMinutes: 25}
connections:
  - id: piran-trieste-bus
    mode: bus
    operatorId: flixbus
    calls: {piran: 0, trieste: 75}
    fareEur: 9
    isApproximate: true
places:
  - id: tartini-square
    name: Tartini Square
    nameKo: 타르티니 광장
    kind: square
    lat: 45.52852
    lng: 13.56829
    visitMinutes: 30
    description: {en: "A marble oval on the filled-in harbour", ko: "옛 항구를 메운 타원형 광장"}
  - id: town-walls
    name: Town Walls
    nameKo: 피란 성벽
    kind: viewpoint
    lat: 45.5289
    lng: 13.5718
    visitMinutes: 45
    description: {en: "The red peninsula against the sunset", ko: "노을 속 붉은 반도가 한눈에"}
  - id: st-georges-church
    name: St George's Church
    nameKo: 성 유리 성당
    kind: church
    lat: 45.52971
    lng: 13.56824
    visitMinutes: 40
    description: {en: "A bell tower copied from Venice", ko: "베네치아를 본뜬 종탑"}
  - id: maritime-museum
    name: Maritime Museum
    nameKo: 해양 박물관
    kind: museum
    lat: 45.52757
    lng: 13.56812
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Ship models in a harbour palace", ko: "항구 저택의 배 모형"}
  - id: secovlje-salt-pans
    name: Sečovlje Salt Pans
    nameKo: 세초블리에 염전
    kind: nature
    lat: 45.48142
    lng: 13.60292
    visitMinutes: 120
    description: {en: "Salt still raked by hand", ko: "손으로 소금을 걷는 염전"}
  - id: fritolin-pri-cantini
    name: Fritolin pri Cantini
    nameKo: 프리톨린
    kind: restaurant
    lat: 45.5286
    lng: 13.56662
    visitMinutes: 75
    description: {en: "Fried fish, ordered at a hatch", ko: "창구에서 주문하는 생선튀김"}
  - id: neptun
    name: Neptun
    nameKo: 넵툰
    kind: restaurant
    lat: 45.52727
    lng: 13.56893
    visitMinutes: 75
    description: {en: "A small family fish restaurant", ko: "가족이 하는 작은 생선 식당"}
