id: arles
name: Arles
nameKo: 아를
localName: Arles
aliases: [아를르]
country: FR
area: western
lat: 43.6768
lng: 4.628
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple]
tastes: [art, history]
scene: ruins
palette: night
description:
  en: Van Gogh found his yellows and his starry river here. Roman arches stand at the end of the lanes.
  ko: 고흐가 론강의 별밤과 카페 테라스를 그린 도시예요. 골목 끝에는 로마 경기장이 있어요.
activities:
  - {en: Van Gogh trail, ko: 고흐의 발자취}
  - {en: Roman arena, ko: 원형 경기장}
  - {en: Camargue, ko: 카마르그}
nearby:
  - {name: Les Baux-de-Provence, nameKo: 레보드프로방스, lat: 43.7439, lng: 4.7953, travelMinutes: 30}
  - {name: Saintes-Maries-de-la-Mer, nameKo: 생트마리드라메르, lat: 43.4522, lng: 4.4286, travelMinutes: 50}
passInfo:
  mainStation: Arles
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: avignon-marseille-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {avignon: 0, arles: 19, marseille: 72}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
places:
  - id: arles-amphitheatre
    name: Arles Amphitheatre
    nameKo: 아를 원형 경기장
    kind: ruins
    lat: 43.67775
    lng: 4.63092
    visitMinutes: 60
    description: {en: "A medieval tower gives a view to the Rhône", ko: "탑에 오르면 론강이 보여요"}
  - id: place-du-forum
    name: Place du Forum
    nameKo: 포룸 광장
    kind: square
    lat: 43.67678
    lng: 4.62631
    visitMinutes: 20
    description: {en: "The scene of Café Terrace at Night", ko: "밤의 카페 테라스의 배경"}
  - id: espace-van-gogh
    name: Espace Van Gogh
    nameKo: 에스파스 반 고흐
    kind: landmark
    lat: 43.6758
    lng: 4.6254
    visitMinutes: 20
    description: {en: "His hospital garden, planted as he painted it", ko: "그림대로 가꾼 옛 병원 정원"}
  - id: st-trophime
    name: St Trophime
    nameKo: 생트로핌 성당
    kind: church
    lat: 43.67667
    lng: 4.62806
    visitMinutes: 45
    description: {en: "A carved portal and a fine cloister", ko: "정교한 조각의 정문과 회랑"}
  - id: alyscamps
    name: Alyscamps
    nameKo: 알리스캉
    kind: ruins
    lat: 43.67139
    lng: 4.63694
    visitMinutes: 45
    description: {en: "An avenue of tombs painted with Gauguin", ko: "고흐와 고갱이 함께 그린 묘지 길"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 고대 극장
    kind: ruins
    lat: 43.67639
    lng: 4.62972
    visitMinutes: 30
    description: {en: "Two columns remain on the stage", ko: "기둥 둘이 남은 로마 극장"}
  - id: museum-of-ancient-arles
    name: Museum of Ancient Arles
    nameKo: 고대 아를 박물관
    kind: museum
    lat: 43.6725
    lng: 4.61639
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "A 31 m Roman barge from the Rhône", ko: "론강에서 건진 로마 시대 배"}
  - id: langlois-bridge
    name: Langlois Bridge
    nameKo: 랑글루아 다리
    kind: landmark
    lat: 43.65694
    lng: 4.62111
    visitMinutes: 30
    description: {en: "A drawbridge like the one he painted", ko: "고흐의 도개교를 재현한 다리"}
  - id: le-gibolin
    name: Le Gibolin
    kind: restaurant
    lat: 43.67695
    lng: 4.62413
    visitMinutes: 75
    description: {en: "Plain market cooking in a small bistro", ko: "시장 재료로 차리는 작은 비스트로"}
  - id: actes-sud-bookshop
    name: Actes Sud Bookshop
    nameKo: 악트 쉬드 서점
    kind: store
    lat: 43.67844
    lng: 4.62508
    visitMinutes: 30
    description: {en: "The publisher's own shop on the Rhône", ko: "론 강변의 출판사 직영 서점"}
