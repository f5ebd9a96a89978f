id: sirmione
name: Sirmione
nameKo: 시르미오네
localName: Sirmione
aliases: [Lake Garda, 가르다 호수]
country: IT
area: southern
lat: 45.4925
lng: 10.6083
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, villages, history]
scene: castle
palette: noon
description:
  en: A moated castle guards a thin peninsula in Lake Garda. Roman ruins and hot springs wait at its tip.
  ko: 가르다 호수로 길게 뻗은 반도 마을이에요. 물 위의 성을 지나면 온천과 로마 유적이 나와요.
activities:
  - {en: Scaliger Castle, ko: 스칼리제로 성}
  - {en: Lake boat, ko: 호수 보트}
  - {en: Thermal baths, ko: 온천}
nearby:
  - {name: Verona, nameKo: 베로나, lat: 45.442, lng: 10.997, travelMinutes: 60}
connections:
  - id: verona-sirmione-bus
    mode: bus
    operatorId: arriva-italia
    calls: {verona: 0, sirmione: 60}
    fareEur: 4
    isApproximate: true
  - id: milan-sirmione-train
    mode: train
    operatorId: trenord
    calls: {milan: 0, sirmione: 120}
    fareEur: 12
    isPassCovered: true
    changeAt: [Desenzano del Garda]
    isApproximate: true
places:
  - id: scaliger-castle
    name: Scaliger Castle
    nameKo: 스칼리제로 성
    kind: castle
    lat: 45.49231
    lng: 10.60832
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Battlements round a fortified dock", ko: "호수에 떠 있는 듯한 성"}
  - id: grottoes-of-catullus
    name: Grottoes of Catullus
    nameKo: 카툴루스 유적
    kind: ruins
    lat: 45.50145
    lng: 10.60645
    visitMinutes: 75
    description: {en: "A Roman villa among olives at the tip", ko: "반도 끝 올리브밭의 로마 별장"}
  - id: peschiera-del-garda
    name: Peschiera del Garda
    nameKo: 페스키에라
    kind: district
    lat: 45.4409
    lng: 10.6941
    visitMinutes: 90
    description: {en: "A star fort threaded with canals", ko: "운하가 흐르는 별 모양 요새 마을"}
  - id: gardaland
    name: Gardaland
    nameKo: 가르다랜드
    kind: amusement
    lat: 45.45722
    lng: 10.71083
    visitMinutes: 360
    isExcursion: true
    description: {en: "Italy's biggest theme park", ko: "이탈리아 최대의 테마파크"}
  - id: via-vittorio-emanuele
    name: Via Vittorio Emanuele
    nameKo: 비토리오 에마누엘레 거리
    kind: shoppingStreet
    lat: 45.4932
    lng: 10.6073
    visitMinutes: 45
    description: {en: "Boutiques and gelato beyond the drawbridge", ko: "도개교 너머 부티크와 젤라토 거리"}
