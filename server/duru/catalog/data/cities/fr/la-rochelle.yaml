id: la-rochelle
name: La Rochelle
nameKo: 라로셸
localName: La Rochelle
country: FR
area: western
lat: 46.159
lng: -1.152
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, food, history]
scene: harbour
palette: sunrise
description:
  en: Two medieval towers mark the mouth of a white stone port. Cycle over the bridge to the Île de Ré.
  ko: 중세 탑 두 개가 하얀 항구의 입구를 지켜요. 자전거로 다리를 건너면 레섬이에요.
activities:
  - {en: Old Port, ko: 구항구}
  - {en: Île de Ré, ko: 레섬}
  - {en: Aquarium, ko: 아쿠아리움}
nearby:
  - {name: Saint-Martin-de-Ré, nameKo: 생마르탱드레, lat: 46.2031, lng: -1.3675, travelMinutes: 50}
passInfo:
  mainStation: La Rochelle-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-la-rochelle-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, la-rochelle: 165}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: nantes-bordeaux-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {nantes: 0, la-rochelle: 108, bordeaux: 255}
    fareEur: 45
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
