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
places:
  - id: royal-castle
    name: Royal Castle
    nameKo: 콜리우르 왕궁
    kind: castle
    lat: 42.52556
    lng: 3.08458
    visitMinutes: 60
    description: {en: "The kings of Majorca's seaside fortress", ko: "마요르카 왕들의 바닷가 요새"}
  - id: notre-dame-des-anges
    name: Notre-Dame-des-Anges
    nameKo: 노트르담 데 장주
    kind: church
    lat: 42.5281
    lng: 3.0867
    visitMinutes: 20
    description: {en: "Its tower was once the lighthouse", ko: "등대였던 바다 위 종탑"}
  - id: fort-saint-elme
    name: Fort Saint-Elme
    nameKo: 생텔름 요새
    kind: castle
    lat: 42.51864
    lng: 3.09375
    visitMinutes: 90
    description: {en: "A climb past a windmill and vines", ko: "풍차와 포도밭을 지나 오르는 요새"}
  - id: palace-of-the-kings-of-majorca
    name: Palace of the Kings of Majorca
    nameKo: 마요르카 왕궁
    kind: castle
    lat: 42.69389
    lng: 2.89556
    visitMinutes: 180
    isExcursion: true
    description: {en: "A Gothic court inside Perpignan's citadel", ko: "페르피냥 요새 안의 고딕 궁전"}
  - id: le-5eme-peche
    name: Le 5ème Péché
    kind: restaurant
    lat: 42.52735
    lng: 3.08328
    visitMinutes: 75
    description: {en: "A Japanese chef cooks the local catch", ko: "일본인 셰프의 지중해 생선 요리"}
