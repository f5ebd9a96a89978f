id: menton
name: Menton
nameKo: 망통
localName: Menton
aliases: [멍통]
country: FR
area: western
lat: 43.776
lng: 7.505
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [beach, villages, food]
scene: harbour
palette: sunrise
description:
  en: Lemon-coloured houses climb from the last bay before Italy. February brings floats made of citrus.
  ko: 이탈리아 국경 앞의 레몬빛 바닷가 마을이에요. 2월에는 레몬 축제가 열려요.
activities:
  - {en: Old town steps, ko: 구시가 계단}
  - {en: Sablettes beach, ko: 사블레트 해변}
  - {en: Lemon festival, ko: 레몬 축제}
nearby:
  - {name: Monaco, nameKo: 모나코, lat: 43.7384, lng: 7.4246, travelMinutes: 12}
  - {name: Roquebrune-Cap-Martin, nameKo: 로크브륀, lat: 43.7641, lng: 7.4821, travelMinutes: 15}
passInfo:
  mainStation: Menton
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: cannes-menton-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {cannes: 0, antibes: 12, nice: 38, monaco: 63, menton: 75}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: menton-milan-intercity
    mode: train
    operatorId: trenitalia
    service: Intercity
    calls: {menton: 0, milan: 260}
    fareEur: 40
    isPassCovered: true
    reservationEur: 3
    changeAt: [Ventimiglia]
    isApproximate: true
places:
  - id: basilica-of-st-michael
    name: Basilica of St Michael
    nameKo: 생미셸 성당
    localName: Basilique Saint-Michel-Archange
    kind: church
    lat: 43.77699
    lng: 7.5071
    visitMinutes: 40
    description: {en: "Yellow zigzag stairs climb from the beach", ko: "해변에서 오르는 노란 계단"}
  - id: val-rahmeh-garden
    name: Val Rahmeh Garden
    nameKo: 발 라메 식물원
    localName: Jardin botanique Val Rahmeh
    kind: park
    lat: 43.7847
    lng: 7.5112
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Subtropical plants around an ochre villa", ko: "저택을 둘러싼 아열대 정원"}
  - id: serre-de-la-madone
    name: Serre de la Madone
    nameKo: 세르 드 라 마돈
    kind: park
    lat: 43.7755
    lng: 7.4755
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Terraces and pools in a hidden valley", ko: "골짜기의 계단식 정원"}
  - id: palais-carnoles-citrus-garden
    name: Palais Carnolès Citrus Garden
    nameKo: 카르놀레스 감귤 정원
    kind: park
    lat: 43.7673
    lng: 7.4886
    visitMinutes: 45
    description: {en: "More than a hundred kinds of citrus", ko: "백 종이 넘는 감귤 나무"}
  - id: villa-e-1027
    name: Villa E-1027
    nameKo: 빌라 E-1027
    kind: landmark
    lat: 43.75988
    lng: 7.46319
    visitMinutes: 120
    bookAhead: true
    description: {en: "Eileen Gray's modernist house, by tour", ko: "아일린 그레이의 모더니즘 별장"}
  - id: lorangerie
    name: L'Orangerie
    kind: restaurant
    lat: 43.77606
    lng: 7.5031
    visitMinutes: 75
    description: {en: "A Japanese chef behind a modest front", ko: "소박한 외관 속 일본인 셰프의 요리"}
  - id: covered-market
    name: Covered Market
    nameKo: 망통 시장
    kind: market
    lat: 43.77523
    lng: 7.50613
    visitMinutes: 30
    description: {en: "Lemon jam, oil and tarts", ko: "레몬 잼과 레몬 타르트"}
