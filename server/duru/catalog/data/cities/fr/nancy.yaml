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
places:
  - id: place-stanislas
    name: Place Stanislas
    nameKo: 스타니슬라스 광장
    kind: square
    lat: 48.69361
    lng: 6.18333
    visitMinutes: 45
    description: {en: "Gilded gates, and light shows in summer", ko: "황금 철문과 여름밤 조명 쇼"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 낭시 미술관
    kind: gallery
    lat: 48.69346
    lng: 6.18234
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Hundreds of Daum glass pieces downstairs", ko: "지하의 돔 유리 공예 컬렉션"}
  - id: musee-de-lecole-de-nancy
    name: Musée de l'École de Nancy
    nameKo: 낭시파 미술관
    kind: museum
    lat: 48.68028
    lng: 6.16583
    visitMinutes: 75
    closedOn: [mon, tue]
    description: {en: "Whole rooms of Art Nouveau", ko: "방 전체가 아르누보인 저택"}
  - id: parc-de-la-pepiniere
    name: Parc de la Pépinière
    nameKo: 페피니에르 공원
    kind: park
    lat: 48.6981
    lng: 6.185
    visitMinutes: 45
    description: {en: "Roses and peacocks beside the square", ko: "광장 옆의 장미와 공작새"}
  - id: brasserie-lexcelsior
    name: Brasserie L'Excelsior
    nameKo: 엑셀시오르
    kind: restaurant
    lat: 48.69077
    lng: 6.17552
    visitMinutes: 75
    description: {en: "Quiche lorraine under a fern-patterned ceiling", ko: "아르누보 홀에서 먹는 키슈 로렌"}
  - id: central-market
    name: Central Market
    nameKo: 중앙 시장
    kind: market
    lat: 48.6895
    lng: 6.1827
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Quiche and mirabelle plums under one roof", ko: "키슈와 미라벨 자두를 파는 실내 시장"}
