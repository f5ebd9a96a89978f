id: nancy
name: Nancy
nameKo: 낭시
localName: Nancy
country: FR
area: western
lat: 48.6936
lng: 6.1832
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple]
tastes: [art, history]
scene: old-town
palette: night
description:
  en: Gilded gates frame one of Europe's finest squares. Art Nouveau flowered in the streets beyond.
  ko: 황금 철문이 둘러싼 스타니슬라스 광장이 눈부셔요. 아르누보가 꽃핀 도시이기도 해요.
activities:
  - {en: Place Stanislas, ko: 스타니슬라스 광장}
  - {en: Art Nouveau, ko: 아르누보}
  - {en: Macarons, ko: 마카롱}
nearby:
  - {name: Metz, nameKo: 메스, lat: 49.1193, lng: 6.1757, travelMinutes: 38}
  - {name: Lunéville, nameKo: 뤼네빌, lat: 48.5927, lng: 6.4938, travelMinutes: 20}
passInfo:
  mainStation: Nancy-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: epernay-strasbourg-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {epernay: 0, nancy: 115, strasbourg: 205}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: paris-nancy-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, nancy: 95}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: nancy-strasbourg-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {nancy: 0, strasbourg: 85}
    fareEur: 28
    isPassCovered: true
