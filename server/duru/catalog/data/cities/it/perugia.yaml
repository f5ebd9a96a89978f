id: perugia
name: Perugia
nameKo: 페루자
localName: Perugia
country: IT
area: southern
lat: 43.1115
lng: 12.389
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, art, food]
scene: hill-town
palette: autumn
description:
  en: Escalators rise through a buried fortress to Umbria's capital. Students and chocolate keep it lively.
  ko: 에스컬레이터로 지하 요새를 지나 언덕 위 광장에 올라요. 바치 초콜릿의 고향이에요.
activities:
  - {en: Corso Vannucci, ko: 반누치 거리}
  - {en: Rocca Paolina, ko: 파올리나 요새}
  - {en: Chocolate, ko: 초콜릿}
nearby:
  - {name: Assisi, nameKo: 아시시, lat: 43.0712, lng: 12.615, travelMinutes: 40}
  - {name: Gubbio, nameKo: 구비오, lat: 43.3525, lng: 12.5785, travelMinutes: 70}
passInfo:
  mainStation: Perugia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: rome-perugia-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {rome: 0, spoleto: 95, assisi: 130, perugia: 155}
    fareEur: 13
    isPassCovered: true
    isApproximate: true
  - id: florence-assisi-train-via-arezzo
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {florence: 0, arezzo: 62, cortona: 85, perugia: 128, assisi: 152}
    fareEur: 17
    isPassCovered: true
    isApproximate: true
places:
  - id: piazza-iv-novembre
    name: Piazza IV Novembre
    nameKo: 11월 4일 광장
    kind: square
    lat: 43.1121
    lng: 12.3888
    visitMinutes: 30
    description: {en: "A carved medieval fountain at its centre", ko: "중세 조각 분수가 있는 광장"}
  - id: national-gallery-of-umbria
    name: National Gallery of Umbria
    nameKo: 움브리아 국립 미술관
    kind: gallery
    lat: 43.11156
    lng: 12.38845
    visitMinutes: 90
    description: {en: "Perugino and Piero in the town hall", ko: "시청 안의 페루지노 걸작"}
  - id: rocca-paolina
    name: Rocca Paolina
    nameKo: 파올리나 요새
    kind: ruins
    lat: 43.10779
    lng: 12.38843
    visitMinutes: 40
    description: {en: "Medieval streets sealed under a fortress", ko: "요새 아래 묻힌 중세 거리"}
  - id: san-pietro
    name: San Pietro
    nameKo: 산 피에트로 성당
    kind: church
    lat: 43.101
    lng: 12.3957
    visitMinutes: 40
    description: {en: "Painted on every surface", ko: "온통 그림으로 덮인 수도원 성당"}
  - id: oratory-of-san-bernardino
    name: Oratory of San Bernardino
    nameKo: 산 베르나르디노 예배당
    kind: church
    lat: 43.11368
    lng: 12.3831
    visitMinutes: 15
    description: {en: "Pink and blue reliefs facing a lawn", ko: "잔디밭 앞 파스텔빛 부조"}
  - id: perugia-cathedral
    name: Perugia Cathedral
    nameKo: 페루자 대성당
    kind: church
    lat: 43.11269
    lng: 12.38921
    visitMinutes: 25
    description: {en: "Its steps are the town's sitting room", ko: "시민들이 계단에 모이는 성당"}
  - id: dal-mi-cocco
    name: Dal Mi' Cocco
    kind: restaurant
    lat: 43.11538
    lng: 12.38959
    visitMinutes: 75
    description: {en: "One fixed Umbrian menu, in dialect", ko: "움브리아 가정식 코스"}
  - id: la-taverna
    name: La Taverna
    kind: restaurant
    lat: 43.11003
    lng: 12.38729
    visitMinutes: 75
    description: {en: "Truffle pasta in brick vaults", ko: "벽돌 천장 아래 트러플 파스타"}
  - id: corso-vannucci
    name: Corso Vannucci
    nameKo: 반누치 거리
    kind: shoppingStreet
    lat: 43.11031
    lng: 12.38851
    visitMinutes: 45
    description: {en: "Chocolate shops along the evening stroll", ko: "초콜릿 가게가 있는 저녁 산책 거리"}
