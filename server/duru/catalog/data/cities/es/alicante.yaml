id: alicante
name: Alicante
nameKo: 알리칸테
localName: Alacant
country: ES
area: southern
lat: 38.345
lng: -0.482
timezone: Europe/Madrid
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [beach, food, nightlife]
scene: castle
palette: noon
description:
  en: A castle on a bare rock watches over the beach and marina. The palm promenade is paved in marble waves.
  ko: 해변 바로 뒤 바위산에 산타 바르바라 성이 있어요. 물결무늬 야자수 길을 걸어 보세요.
activities:
  - {en: Santa Bárbara Castle, ko: 산타 바르바라 성}
  - {en: Explanada, ko: 야자수 산책로}
  - {en: Rice dishes, ko: 쌀 요리}
nearby:
  - {name: Benidorm, nameKo: 베니도름, lat: 38.536, lng: -0.13, travelMinutes: 50}
  - {name: Elche, nameKo: 엘체, lat: 38.2622, lng: -0.7011, travelMinutes: 30}
passInfo:
  mainStation: Alicante Terminal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
connections:
  - id: madrid-alicante-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, cuenca: 58, alicante: 150}
    fareEur: 45
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: valencia-alicante-train
    mode: train
    operatorId: renfe
    calls: {valencia: 0, alicante: 125}
    fareEur: 22
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: valencia-alicante-bus
    mode: bus
    operatorId: alsa
    calls: {valencia: 0, benidorm: 115, alicante: 165}
    fareEur: 22
    isApproximate: true
  - id: alicante-granada-bus
    mode: bus
    operatorId: alsa
    calls: {alicante: 0, granada: 305}
    fareEur: 33
    isApproximate: true
places:
  - id: santa-barbara-castle
    name: Santa Bárbara Castle
    nameKo: 산타 바르바라 성
    kind: castle
    lat: 38.349
    lng: -0.478
    visitMinutes: 100
    description: {en: "Take the lift from opposite the beach", ko: "해변 앞 엘리베이터로 오르는 성"}
  - id: postiguet-beach
    name: Postiguet Beach
    nameKo: 포스티게트 해변
    kind: beach
    lat: 38.34658
    lng: -0.47588
    visitMinutes: 120
    description: {en: "Sand at the foot of the castle", ko: "성 바로 아래의 모래 해변"}
  - id: marq
    name: MARQ
    nameKo: 알리칸테 고고학 박물관
    kind: museum
    lat: 38.35375
    lng: -0.47639
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Excavations recreated at full size", ko: "발굴 현장을 재현한 전시"}
  - id: santa-maria
    name: Santa María
    nameKo: 산타 마리아 성당
    kind: church
    lat: 38.34617
    lng: -0.47931
    visitMinutes: 25
    description: {en: "The oldest church, with a baroque door", ko: "바로크 정문의 가장 오래된 성당"}
  - id: palm-grove-of-elche
    name: Palm Grove of Elche
    nameKo: 엘체 야자 숲
    kind: park
    lat: 38.26444
    lng: -0.69083
    visitMinutes: 180
    isExcursion: true
    description: {en: "Date orchards laid out by the Moors", ko: "이슬람 시대의 대추야자 숲"}
  - id: nou-manolin
    name: Nou Manolín
    nameKo: 노우 마놀린
    kind: restaurant
    lat: 38.34529
    lng: -0.48512
    visitMinutes: 75
    description: {en: "Red prawns and rice at a famous bar", ko: "붉은 새우와 쌀 요리"}
  - id: central-market
    name: Central Market
    nameKo: 중앙 시장
    kind: market
    lat: 38.34819
    lng: -0.48617
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Salted fish and turrón", ko: "염장 생선과 투론"}
