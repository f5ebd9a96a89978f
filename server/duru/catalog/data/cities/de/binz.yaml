id: binz
name: Binz
nameKo: 빈츠
localName: Binz
aliases: [뤼겐, 뤼겐섬, Rügen]
country: DE
area: central
lat: 54.3996
lng: 13.6106
timezone: Europe/Berlin
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, nature]
scene: beach
palette: sunrise
description:
  en: White villas and wicker chairs line Rügen's best-known beach. Chalk cliffs and beech woods lie up the coast.
  ko: 하얀 별장과 바구니 의자가 늘어선 뤼겐섬의 해변이에요. 북쪽으로 가면 백악 절벽이 나와요.
activities:
  - {en: Baltic beach, ko: 발트해 해변}
  - {en: Chalk cliffs, ko: 백악 절벽}
  - {en: Steam train, ko: 증기 열차}
nearby:
  - {name: Stralsund, nameKo: 슈트랄준트, lat: 54.3091, lng: 13.0818, travelMinutes: 50}
connections:
  - id: hamburg-binz-train
    mode: train
    operatorId: db
    service: ICE
    calls: {hamburg: 0, schwerin: 55, binz: 235}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: berlin-binz-train
    mode: train
    operatorId: db
    service: ICE
    calls: {berlin: 0, binz: 225}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
places:
  - id: konigsstuhl
    name: Königsstuhl
    nameKo: 쾨니히스슈툴
    kind: nature
    lat: 54.57306
    lng: 13.6625
    visitMinutes: 240
    isExcursion: true
    description: {en: "A skywalk over 118 m chalk cliffs", ko: "118m 백악 절벽 위 스카이워크"}
  - id: granitz-hunting-lodge
    name: Granitz Hunting Lodge
    nameKo: 그라니츠 사냥 별궁
    kind: castle
    lat: 54.38056
    lng: 13.62722
    visitMinutes: 90
    description: {en: "A see-through iron stair up the tower", ko: "아찔한 철제 나선 계단의 탑"}
  - id: prora
    name: Prora
    nameKo: 프로라
    kind: museum
    lat: 54.4396
    lng: 13.5667
    visitMinutes: 90
    description: {en: "A Nazi resort block, kilometres long", ko: "수 km 이어지는 나치 시대 휴양소"}
  - id: schmachter-see
    name: Schmachter See
    nameKo: 슈마흐터 호수
    kind: park
    lat: 54.39667
    lng: 13.59694
    visitMinutes: 40
    description: {en: "The sunset side of town", ko: "노을이 지는 마을 뒤 호수"}
  - id: hauptstrasse
    name: Hauptstraße
    nameKo: 하우프트 거리
    kind: shoppingStreet
    lat: 54.4003
    lng: 13.6125
    visitMinutes: 30
    description: {en: "Amber and sea-buckthorn shops by the pier", ko: "부두로 가는 길의 호박·기념품 가게"}
