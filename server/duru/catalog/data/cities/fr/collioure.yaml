id: collioure
name: Collioure
nameKo: 콜리우르
localName: Collioure
country: FR
area: western
lat: 42.526
lng: 3.084
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9]
suits: [solo, couple]
tastes: [art, beach, villages]
scene: harbour
palette: spring
description:
  en: Matisse let colour loose in this Catalan anchovy port. The bell tower stands with its feet in the sea.
  ko: 마티스의 야수파가 태어난 바닷가 마을이에요. 종탑이 바다에 발을 담그고 서 있어요.
activities:
  - {en: Fauvism trail, ko: 야수파 산책로}
  - {en: Royal castle, ko: 왕궁}
nearby:
  - {name: Perpignan, nameKo: 페르피냥, lat: 42.6976, lng: 2.8954, travelMinutes: 22}
  - {name: Banyuls-sur-Mer, nameKo: 바뉼스, lat: 42.483, lng: 3.129, travelMinutes: 10}
connections:
  - id: montpellier-collioure-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {montpellier: 0, collioure: 135}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
  - id: toulouse-collioure-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {toulouse: 0, carcassonne: 58, collioure: 170}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: collioure-barcelona-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {collioure: 0, barcelona: 165}
    fareEur: 30
    isPassCovered: true
    changeAt: [Portbou]
    isApproximate: true
