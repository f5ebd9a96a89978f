id: chamonix
name: Chamonix
nameKo: 샤모니
localName: Chamonix-Mont-Blanc
aliases: [샤모니 몽블랑, 몽블랑, Mont Blanc]
country: FR
area: alps
lat: 45.9237
lng: 6.8694
timezone: Europe/Paris
rank: 87
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-village
palette: sunrise
description:
  en: Glaciers hang above the main street. A cable car climbs to 3,842 m, face to face with Mont Blanc.
  ko: 마을 위로 빙하가 걸려 있는 등산의 고향이에요. 케이블카로 몽블랑 바로 앞까지 올라가요.
activities:
  - {en: Aiguille du Midi, ko: 에귀 뒤 미디}
  - {en: Mer de Glace, ko: 메르 드 글라스}
  - {en: Lac Blanc hike, ko: 락 블랑 하이킹}
nearby:
  - {name: Courmayeur, nameKo: 쿠르마유르, lat: 45.7966, lng: 6.9689, travelMinutes: 45}
  - {name: Argentière, nameKo: 아르장티에르, lat: 45.9836, lng: 6.9275, travelMinutes: 15}
passInfo:
  mainStation: Chamonix-Mont-Blanc
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
places:
  - id: aiguille-du-midi
    name: Aiguille du Midi
    nameKo: 에귀 뒤 미디
    kind: ride
    lat: 45.87889
    lng: 6.8875
    visitMinutes: 210
    bookAhead: true
    description: {en: "A cable car to 3,842 m and a glass box", ko: "3,842m 전망대의 유리 상자"}
  - id: mer-de-glace
    name: Mer de Glace
    nameKo: 메르 드 글라스
    kind: nature
    lat: 45.91611
    lng: 6.93722
    visitMinutes: 150
    description: {en: "France's largest glacier and its ice cave", ko: "프랑스 최대의 빙하와 얼음 동굴"}
  - id: montenvers-railway
    name: Montenvers Railway
    nameKo: 몽탕베르 산악열차
    kind: ride
    lat: 45.92271
    lng: 6.87538
    visitMinutes: 45
    description: {en: "The red rack train up to the glacier", ko: "빙하로 오르는 빨간 톱니 열차"}
  - id: le-brevent
    name: Le Brévent
    nameKo: 브레방 전망대
    kind: viewpoint
    lat: 45.9339
    lng: 6.8378
    visitMinutes: 150
    description: {en: "The best head-on view of Mont Blanc", ko: "몽블랑을 정면으로 보는 곳"}
  - id: lac-blanc
    name: Lac Blanc
    nameKo: 락 블랑
    kind: nature
    lat: 45.9817
    lng: 6.8917
    visitMinutes: 300
    isExcursion: true
    description: {en: "A summer hike to a lake that mirrors the peaks", ko: "설산이 비치는 여름 하이킹 호수"}
  - id: planpraz
    name: Planpraz
    nameKo: 플랑프라
    kind: viewpoint
    lat: 45.93824
    lng: 6.85128
    visitMinutes: 60
    description: {en: "Watch the paragliders launch at 2,000 m", ko: "패러글라이더가 떠나는 언덕"}
  - id: bossons-glacier
    name: Bossons Glacier
    nameKo: 보송 빙하
    kind: nature
    lat: 45.88333
    lng: 6.86667
    visitMinutes: 120
    description: {en: "An icefall reaching down into the forest", ko: "숲까지 흘러내린 빙하"}
  - id: lac-des-gaillands
    name: Lac des Gaillands
    nameKo: 가이앙 호수
    kind: nature
    lat: 45.9139
    lng: 6.8475
    visitMinutes: 45
    description: {en: "An easy stroll to reflections and a crag", ko: "몽블랑이 비치는 작은 호수"}
  - id: cascade-du-dard
    name: Cascade du Dard
    nameKo: 다르 폭포
    kind: nature
    lat: 45.9035
    lng: 6.8631
    visitMinutes: 60
    description: {en: "A forest waterfall half an hour's walk away", ko: "숲길 끝에서 만나는 폭포"}
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 생미셸 성당
    localName: Église Saint-Michel
    kind: church
    lat: 45.9239
    lng: 6.86814
    visitMinutes: 15
    description: {en: "Stands beside the mountain guides' house", ko: "산악 가이드 회관 옆의 성당"}
  - id: atmosphere
    name: Atmosphère
    kind: restaurant
    lat: 45.92318
    lng: 6.86986
    visitMinutes: 75
    description: {en: "Savoy dishes on a veranda over the Arve", ko: "강 위 베란다의 사부아 요리"}
  - id: akashon
    name: Akashon
    kind: restaurant
    lat: 45.91797
    lng: 6.87046
    visitMinutes: 75
    description: {en: "Local produce at a fair price", ko: "합리적인 값의 지역 식재료 요리"}
  - id: rue-du-docteur-paccard
    name: Rue du Docteur Paccard
    nameKo: 파카르 거리
    kind: shoppingStreet
    lat: 45.9223
    lng: 6.868
    visitMinutes: 45
    description: {en: "Mountain gear brands from end to end", ko: "등산 브랜드가 모인 중심가"}
