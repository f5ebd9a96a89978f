id: lecce
name: Lecce
nameKo: 레체
localName: Lecce
country: IT
area: southern
lat: 40.353
lng: 18.172
timezone: Europe/Rome
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, food]
scene: cathedral
palette: golden
description:
  en: Soft golden stone is carved into cherubs on every façade. Breakfast is a pasticciotto and iced almond coffee.
  ko: 금빛 돌을 레이스처럼 깎은 바로크 도시예요. 아몬드 시럽을 넣은 아이스커피가 명물이에요.
activities:
  - {en: Santa Croce, ko: 산타 크로체 성당}
  - {en: Piazza del Duomo, ko: 두오모 광장}
  - {en: Pasticciotto, ko: 파스티초토}
nearby:
  - {name: Otranto, nameKo: 오트란토, lat: 40.1479, lng: 18.4868, travelMinutes: 75}
passInfo:
  mainStation: Lecce
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-lecce-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, bari: 245, lecce: 330}
    fareEur: 62
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: milan-lecce-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, bologna: 70, rimini: 128, bari: 420, lecce: 505}
    fareEur: 90
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: bari-lecce-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bari: 0, polignano-a-mare: 28, ostuni: 58, lecce: 112}
    fareEur: 12
    isPassCovered: true
    isApproximate: true
  - id: rome-lecce-night-train
    mode: nightTrain
    operatorId: trenitalia
    service: Intercity Notte
    calls: {rome: 0, bari: 385, lecce: 475}
    fareEur: 55
    isPassCovered: true
    reservationEur: 35
    isOvernight: true
  - id: milan-lecce-night-train
    mode: nightTrain
    operatorId: trenitalia
    service: Intercity Notte
    calls: {milan: 0, bari: 585, lecce: 682}
    fareEur: 70
    isPassCovered: true
    reservationEur: 35
    isOvernight: true
places:
  - id: santa-croce
    name: Santa Croce
    nameKo: 산타 크로체 성당
    kind: church
    lat: 40.35468
    lng: 18.17314
    visitMinutes: 30
    description: {en: "A façade crowded with beasts and fruit", ko: "동물과 과일 조각이 빼곡한 정면"}
  - id: lecce-cathedral
    name: Lecce Cathedral
    nameKo: 레체 대성당
    kind: church
    lat: 40.35167
    lng: 18.16944
    visitMinutes: 40
    description: {en: "On an enclosed square, lovely at night", ko: "밤이 더 아름다운 닫힌 광장"}
  - id: roman-amphitheatre
    name: Roman Amphitheatre
    nameKo: 로마 원형 경기장
    kind: ruins
    lat: 40.35329
    lng: 18.17257
    visitMinutes: 15
    description: {en: "Half uncovered in the main square", ko: "광장 한가운데 반쯤 드러난 유적"}
  - id: castle-of-charles-v
    name: Castle of Charles V
    nameKo: 카를로 5세 성
    kind: castle
    lat: 40.35239
    lng: 18.17463
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Bastions and a papier-mâché museum", ko: "종이 공예 박물관이 있는 성"}
  - id: porta-rudiae
    name: Porta Rudiae
    nameKo: 루디아에 문
    kind: landmark
    lat: 40.35135
    lng: 18.16458
    visitMinutes: 10
    description: {en: "The city's most ornate gate", ko: "성인상이 올라선 옛 성문"}
  - id: caffe-alvino
    name: Caffè Alvino
    kind: cafe
    lat: 40.35282
    lng: 18.17315
    visitMinutes: 25
    description: {en: "Pasticciotto and iced coffee", ko: "파스티초토와 아이스커피"}
  - id: via-vittorio-emanuele-ii
    name: Via Vittorio Emanuele II
    nameKo: 비토리오 에마누엘레 거리
    kind: shoppingStreet
    lat: 40.3528
    lng: 18.1705
    visitMinutes: 45
    description: {en: "Papier-mâché figures and local food", ko: "종이 공예 인형과 특산품 거리"}
