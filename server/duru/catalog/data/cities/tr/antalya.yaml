id: antalya
name: Antalya
nameKo: 안탈리아
localName: Antalya
aliases: [안탈랴]
country: TR
area: southern
lat: 36.8853
lng: 30.7056
timezone: Europe/Istanbul
rank: 150
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, history]
scene: cliffs
palette: noon
description:
  en: Ottoman lanes drop to a Roman harbour under the Taurus Mountains. A waterfall pours straight into the sea.
  ko: 오스만 골목을 내려가면 로마 시대 항구가 나와요. 폭포가 지중해로 곧장 떨어져요.
activities:
  - {en: Kaleiçi, ko: 칼레이치}
  - {en: Düden Falls, ko: 뒤덴 폭포}
  - {en: Konyaaltı Beach, ko: 콘얄트 해변}
nearby:
  - {name: Side, nameKo: 시데, lat: 36.7667, lng: 31.3889, travelMinutes: 80}
  - {name: Aspendos, nameKo: 아스펜도스, lat: 36.9389, lng: 31.1722, travelMinutes: 60}
connections:
  - id: antalya-fethiye-bus
    mode: bus
    operatorId: bati-antalya
    calls: {antalya: 0, fethiye: 210}
    fareEur: 11
    isApproximate: true
  - id: cappadocia-antalya-bus
    mode: bus
    operatorId: metro-turizm
    calls: {cappadocia: 0, antalya: 540}
    fareEur: 24
    isOvernight: true
    isApproximate: true
  - id: istanbul-antalya-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, antalya: 80}
    fareEur: 85
    isApproximate: true
places:
  - id: kaleici
    name: Kaleiçi
    nameKo: 칼레이치
    kind: district
    lat: 36.88102
    lng: 30.70367
    visitMinutes: 120
    description: {en: "Ottoman lanes above the old harbour", ko: "옛 항구 위의 오스만 골목"}
  - id: hadrians-gate
    name: Hadrian's Gate
    nameKo: 하드리아누스의 문
    kind: landmark
    lat: 36.88531
    lng: 30.70835
    visitMinutes: 15
    description: {en: "Three marble arches from AD 130", ko: "서기 130년의 대리석 아치"}
  - id: lower-duden-falls
    name: Lower Düden Falls
    nameKo: 뒤덴 폭포
    kind: nature
    lat: 36.85097
    lng: 30.78343
    visitMinutes: 45
    description: {en: "A river drops 40 m into the sea", ko: "바다로 곧장 떨어지는 40m 폭포"}
  - id: konyaalti-beach
    name: Konyaaltı Beach
    nameKo: 콘얄트 해변
    kind: beach
    lat: 36.865
    lng: 30.64444
    visitMinutes: 120
    description: {en: "Long pebbles under the mountains", ko: "산맥을 배경으로 한 자갈 해변"}
  - id: aspendos
    name: Aspendos
    nameKo: 아스펜도스
    kind: ruins
    lat: 36.93889
    lng: 31.17222
    visitMinutes: 210
    isExcursion: true
    description: {en: "A Roman theatre still used for opera", ko: "지금도 공연하는 로마 극장"}
  - id: yivli-minaret
    name: Yivli Minaret
    nameKo: 이블리 미나레
    kind: church
    lat: 36.88639
    lng: 30.70444
    visitMinutes: 20
    description: {en: "The fluted brick emblem of the city", ko: "도시의 상징인 홈 파인 첨탑"}
  - id: piyazci-sami
    name: Piyazcı Sami
    nameKo: 피야즈즈 사미
    kind: restaurant
    lat: 36.88759
    lng: 30.70196
    visitMinutes: 40
    description: {en: "Tahini bean salad with meatballs", ko: "참깨 소스 콩 샐러드와 쾨프테"}
  - id: yenigun
    name: Yenigün
    nameKo: 예니귄
    kind: store
    lat: 36.88861
    lng: 30.70836
    visitMinutes: 15
    description: {en: "Bergamot and bitter-orange jams", ko: "베르가모트와 오렌지 잼 가게"}
