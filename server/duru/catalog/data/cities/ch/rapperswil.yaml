id: rapperswil
name: Rapperswil
nameKo: 라퍼스빌
localName: Rapperswil-Jona
country: CH
area: alps
lat: 47.2267
lng: 8.8167
timezone: Europe/Zurich
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [romance, villages]
scene: castle
palette: sunrise
description:
  en: Rose gardens bloom below a castle on Lake Zurich. A long wooden footbridge crosses the water.
  ko: 취리히 호숫가 성 아래 장미 정원이 펼쳐져요. 긴 나무다리로 호수 위를 걸을 수 있어요.
activities:
  - {en: Rose gardens, ko: 장미 정원}
  - {en: Wooden bridge, ko: 호수 나무다리}
nearby:
  - {name: Zurich, nameKo: 취리히, lat: 47.3744, lng: 8.541, travelMinutes: 40}
  - {name: Einsiedeln, nameKo: 아인지델른, lat: 47.1285, lng: 8.7474, travelMinutes: 40}
passInfo:
  mainStation: Rapperswil SG
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
connections:
  - id: zurich-rapperswil-train
    mode: train
    operatorId: sbb
    service: S5
    calls: {zurich: 0, rapperswil: 37}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
  - id: lucerne-st-gallen-train
    mode: train
    operatorId: sob
    service: Voralpen-Express
    calls: {lucerne: 0, rapperswil: 80, st-gallen: 136}
    fareEur: 54
    isPassCovered: true
    isApproximate: true
places:
  - id: rapperswil-castle
    name: Rapperswil Castle
    nameKo: 라퍼스빌성
    kind: castle
    lat: 47.22667
    lng: 8.81833
    visitMinutes: 60
    description: {en: "A deer park and lake views", ko: "사슴 공원이 있는 호숫가 성"}
  - id: wooden-bridge
    name: Wooden Bridge
    nameKo: 라퍼스빌 나무다리
    localName: Holzbrücke
    kind: landmark
    lat: 47.222
    lng: 8.81488
    visitMinutes: 45
    description: {en: "841 m of pilgrim path over the water", ko: "호수 위 841m의 순례길"}
  - id: capuchin-friary
    name: Capuchin Friary
    nameKo: 카푸친 수도원
    kind: park
    lat: 47.22695
    lng: 8.81257
    visitMinutes: 30
    description: {en: "Rose gardens at the tip of the town", ko: "장미 정원에 둘러싸인 수도원"}
  - id: knies-childrens-zoo
    name: Knie's Children's Zoo
    nameKo: 크니 어린이 동물원
    kind: amusement
    lat: 47.22365
    lng: 8.82199
    visitMinutes: 150
    description: {en: "Run by the national circus family", ko: "서커스 가문이 운영하는 동물원"}
