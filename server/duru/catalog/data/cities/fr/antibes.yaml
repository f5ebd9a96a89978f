id: antibes
name: Antibes
nameKo: 앙티브
localName: Antibes
aliases: [앙띠브]
country: FR
area: western
lat: 43.5808
lng: 7.126
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [art, beach, food]
scene: harbour
palette: noon
description:
  en: Picasso worked in the castle on the sea wall. Below it are a covered market and sandy coves.
  ko: 피카소가 작업실로 쓴 성이 바닷가 성벽 위에 있어요. 아래로는 시장과 모래 해변이 이어져요.
activities:
  - {en: Picasso Museum, ko: 피카소 미술관}
  - {en: Provençal market, ko: 프로방스 시장}
  - {en: Cape walk, ko: 해안 산책로}
nearby:
  - {name: Biot, nameKo: 비오, lat: 43.6283, lng: 7.0956, travelMinutes: 20}
  - {name: Nice, nameKo: 니스, lat: 43.6975, lng: 7.2708, travelMinutes: 25}
passInfo:
  mainStation: Antibes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: marseille-nice-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {marseille: 0, cannes: 125, antibes: 136, nice: 158}
    fareEur: 39
    isPassCovered: true
    isApproximate: true
  - id: paris-nice-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, cannes: 310, antibes: 322, nice: 342}
    fareEur: 95
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: picasso-museum
    name: Picasso Museum
    nameKo: 피카소 미술관
    kind: gallery
    lat: 43.58083
    lng: 7.12833
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "What he painted here in 1946", ko: "1946년 이곳에서 그린 작품들"}
  - id: fort-carre
    name: Fort Carré
    nameKo: 카레 요새
    kind: castle
    lat: 43.59028
    lng: 7.12722
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A star fort above the yacht harbour", ko: "요트 항구 위의 별 모양 요새"}
  - id: cap-dantibes
    name: Cap d'Antibes
    nameKo: 앙티브곶
    kind: nature
    lat: 43.54972
    lng: 7.13
    visitMinutes: 120
    description: {en: "A rocky shore path below the villas", ko: "별장 아래 바위 해안 산책로"}
  - id: la-garoupe
    name: La Garoupe
    nameKo: 가루프 언덕
    kind: viewpoint
    lat: 43.5642
    lng: 7.13207
    visitMinutes: 45
    description: {en: "A sailors' chapel and a view to the Alps", ko: "알프스까지 보이는 예배당"}
  - id: juan-les-pins
    name: Juan-les-Pins
    nameKo: 쥐앙레팽
    kind: district
    lat: 43.57111
    lng: 7.10944
    visitMinutes: 90
    description: {en: "Sandy beaches and a July jazz festival", ko: "모래 해변과 7월의 재즈 축제"}
  - id: le-vauban
    name: Le Vauban
    kind: restaurant
    lat: 43.58199
    lng: 7.12647
    visitMinutes: 75
    description: {en: "Seasonal French dishes in the old town", ko: "구시가에서 먹는 제철 프랑스 요리"}
  - id: marche-provencal
    name: Marché Provençal
    nameKo: 프로방스 시장
    kind: market
    lat: 43.5809
    lng: 7.1275
    visitMinutes: 40
    description: {en: "Spices, cheese and flowers each morning", ko: "향신료와 치즈, 꽃의 아침 시장"}
