id: vik
name: Vík
nameKo: 비크
localName: Vík í Mýrdal
aliases: [Vik, 비크이뮈르달]
country: IS
area: northern
lat: 63.4186
lng: -19.006
timezone: Atlantic/Reykjavik
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature]
scene: cliffs
palette: dusk
description:
  en: A red-roofed church looks over black sand and sea stacks. Great waterfalls line the road here.
  ko: 빨간 지붕 교회가 검은 모래 해변을 내려다봐요. 오는 길에 큰 폭포들을 차례로 만나요.
activities:
  - {en: Black sand beach, ko: 검은 모래 해변}
  - {en: Skógafoss, ko: 스코가포스}
  - {en: Glacier hike, ko: 빙하 트레킹}
nearby:
  - {name: Skógafoss, nameKo: 스코가포스, lat: 63.5297, lng: -19.5139, travelMinutes: 30}
  - {name: Seljalandsfoss, nameKo: 셀랴란즈포스, lat: 63.6155, lng: -19.9883, travelMinutes: 50}
places:
  - id: reynisfjara
    name: Reynisfjara
    nameKo: 레이니스피아라
    kind: beach
    lat: 63.40494
    lng: -19.06401
    visitMinutes: 60
    description: {en: "Black sand; sneaker waves kill, so stay back", ko: "검은 모래 해변, 기습 파도 주의"}
  - id: skogafoss
    name: Skógafoss
    nameKo: 스코가포스
    kind: nature
    lat: 63.52972
    lng: -19.51389
    visitMinutes: 60
    isExcursion: true
    description: {en: "A 60 m curtain with rainbows in the spray", ko: "무지개가 뜨는 60m 폭포"}
  - id: dyrholaey
    name: Dyrhólaey
    nameKo: 디르홀레이
    kind: viewpoint
    lat: 63.40373
    lng: -19.11664
    visitMinutes: 60
    description: {en: "A sea arch with summer puffins", ko: "퍼핀이 찾아오는 바다 아치"}
  - id: seljalandsfoss
    name: Seljalandsfoss
    nameKo: 셀랴란즈포스
    kind: nature
    lat: 63.61545
    lng: -19.98828
    visitMinutes: 120
    isExcursion: true
    description: {en: "Walk behind the water", ko: "폭포 뒤로 걸어 들어가요"}
  - id: solheimajokull
    name: Sólheimajökull
    nameKo: 솔헤이마 빙하
    kind: nature
    lat: 63.56499
    lng: -19.29749
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "Guided walks on the ice", ko: "가이드와 걷는 빙하"}
  - id: sudur-vik
    name: Suður-Vík
    nameKo: 쉬뒤르 비크
    kind: restaurant
    lat: 63.4193
    lng: -19.0098
    visitMinutes: 75
    description: {en: "Lamb and pizza in an old house on the hill", ko: "언덕 위 옛집의 양고기와 피자"}
  - id: icewear
    name: Icewear
    nameKo: 아이스웨어
    kind: store
    lat: 63.4175
    lng: -18.9975
    visitMinutes: 30
    description: {en: "A big store of wool and rain gear", ko: "양모 제품과 방수 의류 매장"}
