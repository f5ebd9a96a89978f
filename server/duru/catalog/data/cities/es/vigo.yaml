id: vigo
name: Vigo
nameKo: 비고
localName: Vigo
country: ES
area: southern
lat: 42.238
lng: -8.725
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [food, beach, nature]
scene: harbour
palette: noon
description:
  en: A big fishing port where oysters are opened in the street. Ferries cross to the white sands of the Cíes.
  ko: 거리에서 생굴을 까 주는 갈리시아의 항구예요. 배를 타면 시에스 제도의 백사장에 닿아요.
activities:
  - {en: Cíes Islands, ko: 시에스 제도}
  - {en: Oyster street, ko: 굴 골목}
  - {en: O Castro, ko: 카스트로 요새}
nearby:
  - {name: Pontevedra, nameKo: 폰테베드라, lat: 42.432, lng: -8.645, travelMinutes: 20}
passInfo:
  mainStation: Vigo Urzáiz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-vigo-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, pontevedra: 235, vigo: 252}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: a-coruna-vigo-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {a-coruna: 0, santiago-de-compostela: 30, pontevedra: 70, vigo: 87}
    fareEur: 18
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: porto-vigo-train
    mode: train
    operatorId: cp
    service: Celta
    calls: {porto: 0, viana-do-castelo: 65, vigo: 145}
    fareEur: 15
    isPassCovered: true
    isApproximate: true
places:
  - id: cies-islands
    name: Cíes Islands
    nameKo: 시에스 제도
    kind: nature
    lat: 42.22523
    lng: -8.90259
    visitMinutes: 360
    bookAhead: true
    isExcursion: true
    description: {en: "White sand; get the permit before the ferry", ko: "입도 허가가 필요한 백사장 섬"}
  - id: o-castro
    name: O Castro
    nameKo: 카스트로 요새
    kind: viewpoint
    lat: 42.23219
    lng: -8.72744
    visitMinutes: 60
    description: {en: "Gardens with the whole estuary below", ko: "하구가 한눈에 보이는 언덕"}
  - id: samil-beach
    name: Samil Beach
    nameKo: 사밀 해변
    kind: beach
    lat: 42.2093
    lng: -8.77633
    visitMinutes: 120
    description: {en: "The city's long family beach", ko: "가족이 놀기 좋은 긴 해변"}
  - id: casco-vello
    name: Casco Vello
    nameKo: 비고 구시가
    kind: district
    lat: 42.23944
    lng: -8.72611
    visitMinutes: 60
    description: {en: "Granite lanes down to the oyster street", ko: "굴 골목으로 이어지는 돌길"}
  - id: taberna-a-mina
    name: Taberna A Mina
    kind: bar
    lat: 42.23826
    lng: -8.72721
    visitMinutes: 45
    description: {en: "Mussels in an old-town tavern", ko: "구시가 주점의 홍합찜"}
