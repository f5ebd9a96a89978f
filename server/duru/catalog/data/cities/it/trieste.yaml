id: trieste
name: Trieste
nameKo: 트리에스테
localName: Trieste
country: IT
area: southern
lat: 45.65
lng: 13.768
timezone: Europe/Rome
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, food]
scene: harbour
palette: night
description:
  en: Vienna's old seaport keeps its grand cafés and a square open to the sea. Slovenia is just up the hill.
  ko: 합스부르크 시대의 카페가 남은 커피 항구예요. 바다로 열린 광장에서 노을을 맞아요.
activities:
  - {en: Miramare Castle, ko: 미라마레 성}
  - {en: Coffee houses, ko: 카페 순례}
  - {en: Piazza Unità, ko: 우니타 광장}
nearby:
  - {name: Muggia, nameKo: 무자, lat: 45.6042, lng: 13.7675, travelMinutes: 30}
passInfo:
  mainStation: Trieste Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: venice-trieste-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {venice: 0, trieste: 125}
    fareEur: 16
    isPassCovered: true
    isApproximate: true
  - id: milan-trieste-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, verona: 73, vicenza: 100, padua: 118, trieste: 250}
    fareEur: 60
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: trieste-ljubljana-bus
    mode: bus
    operatorId: flixbus
    calls: {trieste: 0, ljubljana: 95}
    fareEur: 12
    isApproximate: true
