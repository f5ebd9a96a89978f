id: assisi
name: Assisi
nameKo: 아시시
localName: Assisi
aliases: [아씨시]
country: IT
area: southern
lat: 43.0712
lng: 12.615
timezone: Europe/Rome
rank: 73
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages, art]
scene: hill-town
palette: sunrise
description:
  en: St Francis's pink stone town looks over the Umbrian plain. Giotto's frescoes line his basilica.
  ko: 성 프란치스코가 살았던 평화로운 언덕 마을이에요. 움브리아 평원의 노을이 오래 남아요.
activities:
  - {en: St Francis Basilica, ko: 성 프란치스코 성당}
  - {en: Rocca sunset, ko: 요새 노을}
  - {en: Old lanes, ko: 골목 산책}
nearby:
  - {name: Spello, nameKo: 스펠로, lat: 42.9923, lng: 12.6663, travelMinutes: 25}
  - {name: Perugia, nameKo: 페루자, lat: 43.1115, lng: 12.389, travelMinutes: 40}
passInfo:
  mainStation: Assisi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
places:
  - id: basilica-of-st-francis
    name: Basilica of St Francis
    nameKo: 성 프란치스코 대성당
    kind: church
    lat: 43.07484
    lng: 12.60581
    visitMinutes: 100
    description: {en: "Giotto's frescoes above the saint's tomb", ko: "성인의 무덤 위 조토의 벽화"}
  - id: rocca-maggiore
    name: Rocca Maggiore
    nameKo: 로카 마조레
    kind: castle
    lat: 43.07017
    lng: 12.61752
    visitMinutes: 60
    description: {en: "Hilltop fort with a sunset over the plain", ko: "평원의 노을이 보이는 요새"}
  - id: basilica-of-st-clare
    name: Basilica of St Clare
    nameKo: 성녀 클라라 성당
    kind: church
    lat: 43.06889
    lng: 12.61694
    visitMinutes: 30
    description: {en: "Holds the cross that spoke to Francis", ko: "다미아노 십자가를 모신 곳"}
  - id: temple-of-minerva
    name: Temple of Minerva
    nameKo: 미네르바 신전
    kind: landmark
    lat: 43.07139
    lng: 12.61472
    visitMinutes: 20
    description: {en: "A Roman portico on the main square", ko: "광장에 남은 로마 신전 기둥"}
  - id: santa-maria-degli-angeli
    name: Santa Maria degli Angeli
    nameKo: 천사들의 성모 마리아 성당
    kind: church
    lat: 43.05833
    lng: 12.58056
    visitMinutes: 40
    description: {en: "Encloses Francis's first little chapel", ko: "작은 경당 포르치운쿨라를 품은 곳"}
  - id: san-damiano
    name: San Damiano
    nameKo: 산 다미아노 수도원
    kind: church
    lat: 43.06167
    lng: 12.61806
    visitMinutes: 50
    description: {en: "A simple convent among olive trees", ko: "올리브밭 속 소박한 수도원"}
  - id: eremo-delle-carceri
    name: Eremo delle Carceri
    nameKo: 카르체리 은둔소
    kind: church
    lat: 43.06311
    lng: 12.65191
    visitMinutes: 90
    description: {en: "The friars' forest caves on Subasio", ko: "성인이 기도하던 숲속 동굴"}
  - id: san-rufino
    name: San Rufino
    nameKo: 산 루피노 대성당
    kind: church
    lat: 43.07094
    lng: 12.61709
    visitMinutes: 25
    description: {en: "The font where Francis was baptised", ko: "프란치스코가 세례받은 성당"}
  - id: trattoria-pallotta
    name: Trattoria Pallotta
    nameKo: 트라토리아 팔로타
    kind: restaurant
    lat: 43.0708
    lng: 12.6148
    visitMinutes: 75
    description: {en: "Umbrian set menus just off the main square", ko: "중앙 광장 옆 움브리아 가정식"}
  - id: corso-mazzini
    name: Corso Mazzini
    nameKo: 마치니 거리
    kind: shoppingStreet
    lat: 43.0706
    lng: 12.6163
    visitMinutes: 45
    description: {en: "Ceramics and sweets between square and basilica", ko: "광장과 성당 사이의 도자기와 과자 가게"}
