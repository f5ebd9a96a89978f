id: eger
name: Eger
nameKo: 에게르
localName: Eger
country: HU
area: central
lat: 47.9025
lng: 20.3772
timezone: Europe/Budapest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: vineyard
palette: sunset
description:
  en: This baroque town once held off an Ottoman army. Its Bull's Blood red is poured in rows of cave cellars.
  ko: 오스만 대군을 막아 낸 성이 있는 바로크 도시예요. 동굴 셀러에서 황소의 피 와인을 맛봐요.
activities:
  - {en: Wine cellars, ko: 미녀의 계곡}
  - {en: Eger Castle, ko: 에게르성}
  - {en: Thermal baths, ko: 온천}
nearby:
  - {name: Egerszalók, nameKo: 에게르설로크, lat: 47.8547, lng: 20.335, travelMinutes: 20}
passInfo:
  mainStation: Eger
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: budapest-eger-train
    mode: train
    operatorId: mav
    service: IR
    calls: {budapest: 0, eger: 115}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
places:
  - id: eger-castle
    name: Eger Castle
    nameKo: 에게르성
    kind: castle
    lat: 47.9039
    lng: 20.3794
    visitMinutes: 90
    description: {en: "2,000 defenders held it in 1552", ko: "1552년 오스만군을 막아 낸 성"}
  - id: eger-basilica
    name: Eger Basilica
    nameKo: 에게르 대성당
    kind: church
    lat: 47.8994
    lng: 20.37326
    visitMinutes: 30
    description: {en: "A neoclassical giant with organ recitals", ko: "오르간 연주가 열리는 큰 성당"}
  - id: minaret
    name: Minaret
    nameKo: 미너렛
    kind: viewpoint
    lat: 47.90467
    lng: 20.37636
    visitMinutes: 20
    description: {en: "97 very tight steps", ko: "97개의 비좁은 계단"}
  - id: serbian-church
    name: Serbian Church
    nameKo: 세르비아 정교회
    kind: church
    lat: 47.90808
    lng: 20.37042
    visitMinutes: 30
    description: {en: "A towering gilded iconostasis", ko: "높다란 금빛 성화 벽"}
  - id: valley-of-the-beautiful-women
    name: Valley of the Beautiful Women
    nameKo: 미녀의 계곡
    kind: foodStreet
    lat: 47.8905
    lng: 20.3595
    visitMinutes: 120
    description: {en: "Dozens of cellars pour by the glass", ko: "잔술을 파는 동굴 와인 셀러"}
  - id: szechenyi-street
    name: Széchenyi Street
    nameKo: 세체니 거리
    kind: shoppingStreet
    lat: 47.9025
    lng: 20.3735
    visitMinutes: 30
    description: {en: "Wine shops on a baroque pedestrian street", ko: "와인 가게가 많은 보행자 거리"}
