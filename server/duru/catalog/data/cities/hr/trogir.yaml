id: trogir
name: Trogir
nameKo: 트로기르
localName: Trogir
country: HR
area: southern
lat: 43.5167
lng: 16.2508
timezone: Europe/Zagreb
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages]
scene: harbour
palette: dusk
description:
  en: A whole medieval town fits on one small island. Its cathedral door is a masterpiece carved in 1240.
  ko: 작은 섬 하나에 중세 도시가 통째로 들어 있어요. 대성당 정문의 13세기 조각이 걸작이에요.
activities:
  - {en: Cathedral tower, ko: 대성당 종탑}
  - {en: Kamerlengo Fortress, ko: 카메를렝고 요새}
nearby:
  - {name: Split, nameKo: 스플리트, lat: 43.5081, lng: 16.4402, travelMinutes: 40}
  - {name: Primošten, nameKo: 프리모슈텐, lat: 43.5864, lng: 15.9231, travelMinutes: 35}
places:
  - id: st-lawrence-cathedral
    name: St Lawrence Cathedral
    nameKo: 성 로브로 대성당
    kind: church
    lat: 43.5171
    lng: 16.2514
    visitMinutes: 45
    description: {en: "Radovan's portal and a tower to climb", ko: "라도반의 정문 조각과 종탑"}
  - id: kamerlengo-fortress
    name: Kamerlengo Fortress
    nameKo: 카메를렝고 요새
    kind: castle
    lat: 43.51528
    lng: 16.2475
    visitMinutes: 90
    description: {en: "Venetian ramparts at the end of the quay", ko: "부두 끝의 베네치아 요새"}
  - id: town-loggia
    name: Town Loggia
    nameKo: 로지아와 시계탑
    kind: landmark
    lat: 43.51666
    lng: 16.25113
    visitMinutes: 15
    description: {en: "The open-air court, where klapa groups sing", ko: "아카펠라가 울리는 옛 법정"}
  - id: cipiko-palace
    name: Cipiko Palace
    nameKo: 치피코 궁전
    kind: palace
    lat: 43.5171
    lng: 16.25103
    visitMinutes: 10
    description: {en: "Venetian Gothic windows on the square", ko: "광장의 베네치아 고딕 저택"}
  - id: alka
    name: Alka
    nameKo: 알카
    kind: restaurant
    lat: 43.51655
    lng: 16.24913
    visitMinutes: 75
    description: {en: "Dalmatian seafood in the old lanes", ko: "골목 안 달마티아 해산물 식당"}
  - id: green-market
    name: Green Market
    nameKo: 그린 마켓
    kind: market
    lat: 43.5183
    lng: 16.2503
    visitMinutes: 30
    description: {en: "Olive oil and figs by the north bridge", ko: "북쪽 다리 옆 올리브유와 무화과"}
