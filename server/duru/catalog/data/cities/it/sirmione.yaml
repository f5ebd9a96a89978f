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
