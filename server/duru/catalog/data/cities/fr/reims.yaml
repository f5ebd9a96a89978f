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
