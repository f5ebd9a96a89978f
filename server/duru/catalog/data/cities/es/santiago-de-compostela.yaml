id: santiago-de-compostela
name: Santiago de Compostela
nameKo: 산티아고 데 콤포스텔라
localName: Santiago de Compostela
aliases: [산티아고, Camino, 순례길]
country: ES
area: southern
lat: 42.8805
lng: -8.5445
timezone: Europe/Madrid
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, food]
scene: cathedral
palette: sunrise
description:
  en: Every Camino ends in the square before this granite cathedral. Watch the pilgrims arrive, then eat octopus.
  ko: 모든 순례길이 끝나는 도시예요. 대성당 앞 광장에서 배낭을 내려놓는 순례자들을 만나요.
activities:
  - {en: Pilgrims' Mass, ko: 순례자 미사}
  - {en: Obradoiro Square, ko: 오브라도이로 광장}
  - {en: Galician octopus, ko: 문어 요리 풀포}
nearby:
  - {name: Fisterra, nameKo: 피스테라, lat: 42.9049, lng: -9.2629, travelMinutes: 135}
  - {name: A Coruña, nameKo: 아코루냐, lat: 43.37, lng: -8.398, travelMinutes: 30}
passInfo:
  mainStation: Santiago de Compostela
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: oviedo-santiago-de-compostela-bus
    mode: bus
    operatorId: alsa
    calls: {oviedo: 0, a-coruna: 235, santiago-de-compostela: 290}
    fareEur: 35
    isApproximate: true
  - id: leon-santiago-de-compostela-train
    mode: train
    operatorId: renfe
    calls: {leon: 0, santiago-de-compostela: 290}
    fareEur: 35
    isPassCovered: true
    reservationEur: 6.5
    changeAt: [Ourense]
    isApproximate: true
  - id: porto-santiago-de-compostela-bus
    mode: bus
    operatorId: flixbus
    calls: {porto: 0, braga: 50, vigo: 140, santiago-de-compostela: 215}
    fareEur: 20
    isApproximate: true
  - id: barcelona-santiago-de-compostela-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, santiago-de-compostela: 115}
    fareEur: 70
    isApproximate: true
places:
  - id: santiago-cathedral
    name: Santiago Cathedral
    nameKo: 산티아고 대성당
    kind: church
    lat: 42.88056
    lng: -8.54444
    visitMinutes: 90
    description: {en: "St James's tomb; Pilgrims' Mass at noon", ko: "성 야고보의 무덤과 정오 미사"}
  - id: obradoiro-square
    name: Obradoiro Square
    nameKo: 오브라도이로 광장
    kind: square
    lat: 42.88046
    lng: -8.54574
    visitMinutes: 30
    description: {en: "The finish line of the Camino", ko: "순례길의 종착점"}
  - id: hostal-dos-reis-catolicos
    name: Hostal dos Reis Católicos
    nameKo: 가톨릭 양왕의 순례자 병원
    kind: landmark
    lat: 42.88139
    lng: -8.54583
    visitMinutes: 20
    description: {en: "A pilgrims' hospital, now a parador", ko: "파라도르가 된 옛 순례자 숙소"}
  - id: museum-of-the-galician-people
    name: Museum of the Galician People
    nameKo: 갈리시아 민속 박물관
    kind: museum
    lat: 42.8825
    lng: -8.53889
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Three spiral stairs in one tower", ko: "삼중 나선 계단이 있는 수도원"}
  - id: monte-do-gozo
    name: Monte do Gozo
    nameKo: 몬테 도 고소
    kind: viewpoint
    lat: 42.88933
    lng: -8.49366
    visitMinutes: 40
    description: {en: "Where walkers first see the spires", ko: "순례자가 첨탑을 처음 보는 언덕"}
  - id: alameda-park
    name: Alameda Park
    nameKo: 알라메다 공원
    kind: viewpoint
    lat: 42.87743
    lng: -8.54837
    visitMinutes: 45
    description: {en: "The classic view of the cathedral towers", ko: "대성당 첨탑이 가장 잘 보이는 길"}
  - id: san-martino-pinario
    name: San Martiño Pinario
    nameKo: 산 마르티뇨 피나리오 수도원
    kind: church
    lat: 42.88194
    lng: -8.54444
    visitMinutes: 40
    description: {en: "A towering gilded altarpiece", ko: "거대한 황금 제단이 있는 수도원"}
  - id: o-gato-negro
    name: O Gato Negro
    kind: restaurant
    lat: 42.8788
    lng: -8.5449
    visitMinutes: 50
    description: {en: "Octopus and wine in china bowls", ko: "문어와 사발에 마시는 와인"}
  - id: casa-marcelo
    name: Casa Marcelo
    nameKo: 카사 마르셀로
    kind: restaurant
    lat: 42.88067
    lng: -8.54695
    visitMinutes: 75
    bookAhead: true
    description: {en: "Galician-Japanese plates by the cathedral", ko: "갈리시아와 일식의 만남"}
  - id: artesania-amboa
    name: Artesanía Ámboa
    kind: store
    lat: 42.88109
    lng: -8.5441
    visitMinutes: 25
    description: {en: "Crafts by Galician makers", ko: "갈리시아 작가들의 공예품"}
