id: heviz
name: Hévíz
nameKo: 헤비즈
localName: Hévíz
aliases: [헤비츠]
country: HU
area: central
lat: 46.7903
lng: 17.1886
timezone: Europe/Budapest
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [nature]
scene: spa
palette: autumn
description:
  en: Float among water lilies in a natural thermal lake. It stays warm enough to swim all winter.
  ko: 수련이 핀 천연 온천 호수에 튜브를 끼고 떠 있어요. 겨울에도 수영할 만큼 따뜻해요.
activities:
  - {en: Thermal lake, ko: 온천 호수}
  - {en: Festetics Palace, ko: 페슈테티치 궁전}
nearby:
  - {name: Keszthely, nameKo: 케스트헤이, lat: 46.7681, lng: 17.2432, travelMinutes: 15}
connections:
  - id: budapest-heviz-bus
    mode: bus
    operatorId: volanbusz
    calls: {budapest: 0, heviz: 170}
    fareEur: 10
    isApproximate: true
  - id: tihany-heviz-bus
    mode: bus
    operatorId: volanbusz
    calls: {tihany: 0, heviz: 120}
    fareEur: 6
    changeAt: [Balatonfüred]
    isApproximate: true
places:
  - id: lake-heviz
    name: Lake Hévíz
    nameKo: 헤비즈 온천 호수
    kind: spa
    lat: 46.78722
    lng: 17.19306
    visitMinutes: 210
    description: {en: "Rent a ring; the water is deep", ko: "수심이 깊어 튜브를 끼고 즐겨요"}
  - id: festetics-palace
    name: Festetics Palace
    nameKo: 페슈테티치 궁전
    kind: palace
    lat: 46.7706
    lng: 17.2417
    visitMinutes: 120
    description: {en: "An oak library in nearby Keszthely", ko: "참나무 서재가 아름다운 궁전"}
  - id: egregy-church
    name: Egregy Church
    nameKo: 에그레지 성당
    kind: church
    lat: 46.80806
    lng: 17.19111
    visitMinutes: 30
    description: {en: "A 13th-century chapel among wine cellars", ko: "와인 언덕의 13세기 예배당"}
  - id: church-of-the-holy-spirit
    name: Church of the Holy Spirit
    nameKo: 성령 성당
    kind: church
    lat: 46.79104
    lng: 17.18507
    visitMinutes: 15
    description: {en: "Seven blue towers, built in the 1990s", ko: "파란 탑 일곱 개의 현대 성당"}
  - id: oreg-harang
    name: Öreg Harang
    nameKo: 외레그 허렁
    kind: restaurant
    lat: 46.80742
    lng: 17.1925
    visitMinutes: 75
    description: {en: "A wine tavern on Egregy hill", ko: "언덕 위의 와인 주점"}
  - id: farmers-market
    name: Farmers' Market
    nameKo: 농부 시장
    kind: market
    lat: 46.79097
    lng: 17.19238
    visitMinutes: 45
    description: {en: "Honey, paprika and lángos", ko: "꿀과 파프리카, 랑고시"}
