id: toulouse
name: Toulouse
nameKo: 툴루즈
localName: Toulouse
aliases: [뚤루즈]
country: FR
area: western
lat: 43.6044
lng: 1.4435
timezone: Europe/Paris
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, family, friends]
tastes: [history, food, nightlife]
scene: river-city
palette: sunset
description:
  en: Brick turns the whole city pink at sundown. Rockets and airliners are built on its outskirts.
  ko: 해 질 녘이면 벽돌 건물이 온통 장밋빛이 돼요. 에어버스와 우주 산업의 도시이기도 해요.
activities:
  - {en: Capitole, ko: 카피톨 광장}
  - {en: Garonne sunset, ko: 가론강 노을}
  - {en: Space City, ko: 우주 박물관}
nearby:
  - {name: Carcassonne, nameKo: 카르카손, lat: 43.2085, lng: 2.36, travelMinutes: 45}
  - {name: Albi, nameKo: 알비, lat: 43.928, lng: 2.145, travelMinutes: 60}
passInfo:
  mainStation: Toulouse-Matabiau
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: paris-toulouse-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, bordeaux: 126, toulouse: 260}
    fareEur: 85
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: paris-toulouse-intercites-de-nuit
    mode: nightTrain
    operatorId: sncf
    service: Intercités de nuit
    calls: {paris: 0, toulouse: 571}
    fareEur: 50
    isPassCovered: true
    reservationEur: 20
    isOvernight: true
