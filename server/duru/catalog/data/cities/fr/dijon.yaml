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
places:
  - id: palace-of-the-dukes
    name: Palace of the Dukes
    nameKo: 부르고뉴 대공 궁전
    kind: palace
    lat: 47.32194
    lng: 5.04139
    visitMinutes: 45
    description: {en: "Faces a half-moon square of fountains", ko: "반원형 광장을 마주한 궁전"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 디종 미술관
    localName: Musée des Beaux-Arts
    kind: gallery
    lat: 47.3216
    lng: 5.04267
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Alabaster mourners on the ducal tombs", ko: "공작의 묘를 두른 애도자 조각"}
  - id: notre-dame-de-dijon
    name: Notre-Dame de Dijon
    nameKo: 노트르담 성당
    kind: church
    lat: 47.32265
    lng: 5.04153
    visitMinutes: 20
    description: {en: "Touch the owl with your left hand", ko: "왼손으로 만지는 행운의 부엉이"}
  - id: dijon-cathedral
    name: Dijon Cathedral
    nameKo: 생베니뉴 대성당
    kind: church
    lat: 47.32139
    lng: 5.03444
    visitMinutes: 30
    description: {en: "A thousand-year-old round crypt", ko: "천 년 된 원형 지하 성당"}
  - id: well-of-moses
    name: Well of Moses
    nameKo: 모세의 우물
    kind: landmark
    lat: 47.32125
    lng: 5.01665
    visitMinutes: 30
    description: {en: "Claus Sluter's lifelike prophets", ko: "살아 있는 듯한 예언자 조각"}
  - id: musee-magnin
    name: Musée Magnin
    nameKo: 마냉 미술관
    kind: museum
    lat: 47.32092
    lng: 5.04219
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Two collectors' paintings in their own home", ko: "수집가 남매의 저택 미술관"}
  - id: so
    name: So
    kind: restaurant
    lat: 47.31964
    lng: 5.041
    visitMinutes: 75
    description: {en: "A Japanese chef's farm-to-table menu", ko: "일본인 셰프의 산지 재료 코스"}
  - id: les-halles
    name: Les Halles
    nameKo: 디종 중앙 시장
    kind: market
    lat: 47.3237
    lng: 5.03979
    visitMinutes: 45
    closedOn: [mon, wed, sun]
    description: {en: "Époisses, snails and gingerbread", ko: "치즈와 달팽이, 향신료 빵"}
  - id: rue-de-la-liberte
    name: Rue de la Liberté
    nameKo: 리베르테 거리
    kind: shoppingStreet
    lat: 47.32223
    lng: 5.0377
    visitMinutes: 40
    description: {en: "Maille sells mustard on tap here", ko: "마이유 머스터드 본점이 있는 거리"}
