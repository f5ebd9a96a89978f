id: dijon
name: Dijon
nameKo: 디종
localName: Dijon
aliases: [부르고뉴, Burgundy]
country: FR
area: western
lat: 47.3215
lng: 5.041
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, history, art]
scene: old-town
palette: autumn
description:
  en: Burgundy's dukes left a palace and glazed tile roofs. Brass owls lead you past the mustard shops.
  ko: 부르고뉴 공국의 궁전이 남은 미식 도시예요. 바닥의 부엉이 표시를 따라 걸어요.
activities:
  - {en: Owl's Trail, ko: 부엉이 길}
  - {en: Ducal Palace, ko: 대공 궁전}
  - {en: Mustard tasting, ko: 머스터드 시식}
nearby:
  - {name: Beaune, nameKo: 본, lat: 47.024, lng: 4.8385, travelMinutes: 20}
  - {name: Clos de Vougeot, nameKo: 클로 드 부조, lat: 47.1749, lng: 4.9555, travelMinutes: 25}
passInfo:
  mainStation: Dijon-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-dijon-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, dijon: 95}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: dijon-zurich-train
    mode: train
    operatorId: tgv-lyria
    calls: {dijon: 0, basel: 85, zurich: 150}
    fareEur: 65
    isPassCovered: true
    reservationEur: 29
    isApproximate: true
  - id: dijon-lausanne-train
    mode: train
    operatorId: tgv-lyria
    calls: {dijon: 0, lausanne: 125}
    fareEur: 55
    isPassCovered: true
    reservationEur: 29
    isApproximate: true
  - id: strasbourg-lyon-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {strasbourg: 0, colmar: 30, dijon: 128, lyon: 226}
    fareEur: 80
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
