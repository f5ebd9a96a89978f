id: reims
name: Reims
nameKo: 랭스
localName: Reims
aliases: [Rheims, 샹파뉴]
country: FR
area: western
lat: 49.256
lng: 4.032
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: cathedral
palette: golden
description:
  en: French kings were crowned here. Beneath the streets, champagne ages in old chalk quarries.
  ko: 프랑스 왕들이 대관식을 올린 도시예요. 땅속 백악 동굴에서는 샴페인이 익어 가요.
activities:
  - {en: Champagne cellars, ko: 샴페인 저장고}
  - {en: Cathedral, ko: 랭스 대성당}
  - {en: Pink biscuits, ko: 비스퀴 로즈}
nearby:
  - {name: Épernay, nameKo: 에페르네, lat: 49.043, lng: 3.956, travelMinutes: 32}
  - {name: Hautvillers, nameKo: 오빌레, lat: 49.0834, lng: 3.9447, travelMinutes: 30}
passInfo:
  mainStation: Reims
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-reims-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, reims: 47}
    fareEur: 35
    isPassCovered: true
    reservationEur: 10
  - id: reims-strasbourg-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {reims: 0, strasbourg: 105}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    changeAt: [Champagne-Ardenne TGV]
    isApproximate: true
places:
  - id: reims-cathedral
    name: Reims Cathedral
    nameKo: 랭스 대성당
    kind: church
    lat: 49.25389
    lng: 4.03417
    visitMinutes: 60
    description: {en: "A smiling angel and windows by Chagall", ko: "미소 짓는 천사와 샤갈의 창"}
  - id: basilica-of-saint-remi
    name: Basilica of Saint-Remi
    nameKo: 생레미 성당
    kind: church
    lat: 49.24306
    lng: 4.04194
    visitMinutes: 30
    description: {en: "A long Romanesque nave near the cellars", ko: "샴페인 저장고 옆 로마네스크 성당"}
  - id: champagne-pommery
    name: Champagne Pommery
    nameKo: 포므리 샴페인 하우스
    kind: landmark
    lat: 49.2447
    lng: 4.0497
    visitMinutes: 90
    bookAhead: true
    description: {en: "Art in chalk cellars, 116 steps down", ko: "지하 백악 동굴의 저장고 투어"}
  - id: porte-de-mars
    name: Porte de Mars
    nameKo: 마르스 문
    kind: ruins
    lat: 49.26061
    lng: 4.02994
    visitMinutes: 15
    description: {en: "A very wide Roman arch", ko: "폭이 넓은 로마 개선문"}
  - id: foujita-chapel
    name: Foujita Chapel
    nameKo: 후지타 예배당
    kind: church
    lat: 49.26417
    lng: 4.03806
    visitMinutes: 20
    description: {en: "Frescoed by the Japanese painter at eighty", ko: "화가 후지타가 그린 벽화 예배당"}
  - id: brasserie-le-jardin
    name: Brasserie Le Jardin
    nameKo: 르 자르댕
    kind: restaurant
    lat: 49.24084
    lng: 4.05052
    visitMinutes: 75
    description: {en: "The relaxed brasserie of Les Crayères", ko: "고성 호텔 정원의 브라스리"}
  - id: halles-du-boulingrin
    name: Halles du Boulingrin
    nameKo: 불랭그랭 시장
    kind: market
    lat: 49.2603
    lng: 4.0319
    visitMinutes: 40
    description: {en: "A concrete Art Deco vault, best on Saturday", ko: "토요일에 좋은 아르데코 시장"}
