id: capri
name: Capri
nameKo: 카프리
localName: Capri
aliases: [카프리섬]
country: IT
area: southern
lat: 40.5507
lng: 14.2429
timezone: Europe/Rome
rank: 76
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [romance, beach, nature, shopping]
scene: cliffs
palette: noon
description:
  en: Limestone stacks rise from an intensely blue sea. Row into the grotto, then ride the chairlift to the top.
  ko: 푸른 동굴과 바위 절벽이 눈부신 섬이에요. 1인용 리프트로 정상에 올라 바다를 내려다봐요.
activities:
  - {en: Blue Grotto, ko: 푸른 동굴}
  - {en: Monte Solaro, ko: 몬테 솔라로}
  - {en: Island boat tour, ko: 섬 일주 보트}
nearby:
  - {name: Anacapri, nameKo: 아나카프리, lat: 40.5517, lng: 14.2122, travelMinutes: 15}
  - {name: Sorrento, nameKo: 소렌토, lat: 40.6262, lng: 14.3757, travelMinutes: 25}
places:
  - id: blue-grotto
    name: Blue Grotto
    nameKo: 푸른 동굴
    kind: nature
    lat: 40.56102
    lng: 14.20542
    visitMinutes: 75
    description: {en: "Rowing boats enter only in calm seas", ko: "바다가 잔잔한 날에만 들어가요"}
  - id: monte-solaro
    name: Monte Solaro
    nameKo: 몬테 솔라로
    kind: viewpoint
    lat: 40.54444
    lng: 14.22389
    visitMinutes: 90
    description: {en: "Single-seat chairlift from Anacapri", ko: "1인용 리프트로 오르는 정상"}
  - id: gardens-of-augustus
    name: Gardens of Augustus
    nameKo: 아우구스투스 정원
    kind: park
    lat: 40.5475
    lng: 14.24333
    visitMinutes: 30
    description: {en: "Look down on Via Krupp's hairpins", ko: "지그재그 길이 내려다보이는 정원"}
  - id: faraglioni
    name: Faraglioni
    nameKo: 파랄리오니
    kind: nature
    lat: 40.54194
    lng: 14.25306
    visitMinutes: 60
    description: {en: "Boats pass through the middle stack", ko: "보트로 통과하는 바위 아치"}
  - id: la-piazzetta
    name: La Piazzetta
    nameKo: 움베르토 1세 광장
    localName: Piazza Umberto I
    kind: square
    lat: 40.55083
    lng: 14.2425
    visitMinutes: 30
    description: {en: "The tiny square above the funicular", ko: "푸니쿨라 위 작은 카페 광장"}
  - id: villa-san-michele
    name: Villa San Michele
    nameKo: 빌라 산 미켈레
    kind: museum
    lat: 40.55722
    lng: 14.225
    visitMinutes: 60
    description: {en: "A doctor's garden with a sphinx", ko: "스핑크스가 바다를 보는 정원"}
  - id: villa-jovis
    name: Villa Jovis
    nameKo: 빌라 요비스
    kind: ruins
    lat: 40.55823
    lng: 14.26263
    visitMinutes: 120
    description: {en: "Tiberius's palace on the eastern cliff", ko: "절벽 끝 티베리우스 황제의 별궁"}
  - id: marina-piccola
    name: Marina Piccola
    nameKo: 마리나 피콜라
    kind: beach
    lat: 40.545
    lng: 14.235
    visitMinutes: 120
    description: {en: "Pebble coves facing the Faraglioni", ko: "파랄리오니가 보이는 자갈 해변"}
  - id: arco-naturale
    name: Arco Naturale
    nameKo: 아르코 나투랄레
    kind: nature
    lat: 40.54944
    lng: 14.25583
    visitMinutes: 60
    description: {en: "A limestone arch on the coastal path", ko: "해안 산책로의 천연 아치"}
  - id: punta-carena-lighthouse
    name: Punta Carena Lighthouse
    nameKo: 푼타 카레나 등대
    kind: viewpoint
    lat: 40.53611
    lng: 14.19889
    visitMinutes: 75
    description: {en: "Swim off the rocks and stay for sunset", ko: "바위에서 수영하고 보는 노을"}
  - id: san-michele-arcangelo
    name: San Michele Arcangelo
    nameKo: 산 미켈레 성당
    kind: church
    lat: 40.55478
    lng: 14.2172
    visitMinutes: 20
    description: {en: "A majolica floor of the Garden of Eden", ko: "에덴동산을 그린 타일 바닥"}
  - id: certosa-di-san-giacomo
    name: Certosa di San Giacomo
    nameKo: 산 자코모 수도원
    kind: church
    lat: 40.54779
    lng: 14.24521
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Quiet cloisters facing the sea stacks", ko: "바위섬이 보이는 고요한 회랑"}
  - id: trattoria-il-solitario
    name: Trattoria Il Solitario
    kind: restaurant
    lat: 40.55486
    lng: 14.21824
    visitMinutes: 75
    description: {en: "Caprese ravioli in an Anacapri garden", ko: "아나카프리 정원의 라비올리"}
  - id: via-camerelle
    name: Via Camerelle
    nameKo: 카메렐레 거리
    kind: shoppingStreet
    lat: 40.54987
    lng: 14.24549
    visitMinutes: 45
    description: {en: "Designer boutiques on the way to Tragara", ko: "트라가라로 가는 길의 명품 거리"}
