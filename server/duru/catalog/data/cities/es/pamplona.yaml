id: pamplona
name: Pamplona
nameKo: 팜플로나
localName: Pamplona
aliases: [Iruña]
country: ES
area: southern
lat: 42.817
lng: -1.643
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: noon
description:
  en: Bulls run its streets for a week each July. The rest of the year belongs to pilgrims and pintxo bars.
  ko: 7월 산 페르민 축제로 들썩이는 도시예요. 산티아고 순례길에서 처음 만나는 큰 도시이기도 해요.
activities:
  - {en: Bull-run route, ko: 소몰이 길}
  - {en: City walls, ko: 성벽 산책}
  - {en: Pintxos, ko: 핀초}
nearby:
  - {name: Olite, nameKo: 올리테, lat: 42.481, lng: -1.65, travelMinutes: 45}
passInfo:
  mainStation: Pamplona/Iruña
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-pamplona-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, pamplona: 190}
    fareEur: 50
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: san-sebastian-pamplona-bus
    mode: bus
    operatorId: alsa
    calls: {san-sebastian: 0, pamplona: 70}
    fareEur: 9
    isApproximate: true
places:
  - id: pamplona-cathedral
    name: Pamplona Cathedral
    nameKo: 팜플로나 대성당
    kind: church
    lat: 42.81972
    lng: -1.64111
    visitMinutes: 60
    description: {en: "A Gothic cloister and a vast old kitchen", ko: "고딕 회랑과 중세 부엌"}
  - id: plaza-del-castillo
    name: Plaza del Castillo
    nameKo: 카스티요 광장
    kind: square
    lat: 42.81681
    lng: -1.64283
    visitMinutes: 30
    description: {en: "Hemingway's café terraces", ko: "헤밍웨이가 머물던 카페 광장"}
  - id: citadel
    name: Citadel
    nameKo: 시우다델라
    kind: park
    lat: 42.81194
    lng: -1.64917
    visitMinutes: 45
    description: {en: "A star fort turned park", ko: "공원이 된 별 모양 요새"}
  - id: bullring
    name: Bullring
    nameKo: 팜플로나 투우장
    localName: Plaza de Toros
    kind: landmark
    lat: 42.81587
    lng: -1.63955
    visitMinutes: 40
    description: {en: "Where the bull run ends", ko: "소몰이가 끝나는 곳"}
  - id: olite-castle
    name: Olite Castle
    nameKo: 올리테 왕궁
    kind: castle
    lat: 42.48173
    lng: -1.64956
    visitMinutes: 240
    isExcursion: true
    description: {en: "The turreted palace of Navarre's kings", ko: "탑이 빼곡한 나바라 왕의 성"}
  - id: casa-otano
    name: Casa Otano
    kind: restaurant
    lat: 42.81653
    lng: -1.6441
    visitMinutes: 75
    description: {en: "Pintxos downstairs, lamb upstairs", ko: "아래는 핀초, 위는 양고기 식당"}
  - id: rodero
    name: Rodero
    kind: restaurant
    lat: 42.81592
    lng: -1.63729
    visitMinutes: 120
    bookAhead: true
    description: {en: "Navarre's vegetables as fine dining", ko: "나바라 채소로 차린 코스"}
  - id: cafes-moreno
    name: Cafés Moreno
    kind: store
    lat: 42.81344
    lng: -1.64112
    visitMinutes: 25
