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
places:
  - id: capitole
    name: Capitole
    nameKo: 카피톨
    kind: square
    lat: 43.60444
    lng: 1.444
    visitMinutes: 40
    description: {en: "The painted state rooms are free to see", ko: "벽화 홀을 무료로 여는 시청"}
  - id: basilica-of-saint-sernin
    name: Basilica of Saint-Sernin
    nameKo: 생세르냉 성당
    kind: church
    lat: 43.60849
    lng: 1.44213
    visitMinutes: 40
    description: {en: "A vast Romanesque pilgrim church in brick", ko: "벽돌로 지은 거대한 순례 성당"}
  - id: jacobins-convent
    name: Jacobins Convent
    nameKo: 자코뱅 수도원
    kind: church
    lat: 43.60389
    lng: 1.44021
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "One pillar spreads like a palm tree", ko: "야자수처럼 펼쳐진 기둥"}
  - id: cite-de-lespace
    name: Cité de l'Espace
    nameKo: 우주 박물관
    kind: museum
    lat: 43.58692
    lng: 1.49328
    visitMinutes: 210
    description: {en: "Step inside a Mir space station", ko: "미르 우주 정거장에 들어가요"}
  - id: pont-neuf
    name: Pont Neuf
    nameKo: 퐁네프
    kind: landmark
    lat: 43.59935
    lng: 1.43904
    visitMinutes: 30
    description: {en: "Sunset from the Garonne's steps", ko: "노을 지는 가론강의 다리"}
  - id: aeroscopia
    name: Aeroscopia
    nameKo: 아에로스코피아
    kind: museum
    lat: 43.6599
    lng: 1.36053
    visitMinutes: 120
    description: {en: "Board Concorde and an A380", ko: "콩코드와 A380에 올라 봐요"}
  - id: canal-du-midi
    name: Canal du Midi
    nameKo: 미디 운하
    kind: district
    lat: 43.61111
    lng: 1.41833
    visitMinutes: 45
    description: {en: "A shady towpath for walking or cycling", ko: "플라타너스 그늘의 운하 길"}
  - id: japanese-garden
    name: Japanese Garden
    nameKo: 일본 정원
    localName: Jardin japonais
    kind: park
    lat: 43.61167
    lng: 1.43194
    visitMinutes: 30
    description: {en: "A red bridge and spring blossom", ko: "빨간 다리와 봄 벚꽃"}
  - id: victor-hugo-market
    name: Victor Hugo Market
    nameKo: 빅토르 위고 시장
    kind: foodMarket
    lat: 43.6067
    lng: 1.4466
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Cassoulet lunches on the upper floor", ko: "2층 식당에서 먹는 카술레"}
  - id: rue-dalsace-lorraine
    name: Rue d'Alsace-Lorraine
    nameKo: 알자스 로렌 거리
    kind: shoppingStreet
    lat: 43.6018
    lng: 1.44564
    visitMinutes: 60
    description: {en: "The main shopping street, by the Capitole", ko: "카피톨 옆 중심 쇼핑 거리"}
