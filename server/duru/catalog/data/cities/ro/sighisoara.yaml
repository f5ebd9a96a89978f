id: sighisoara
name: Sighișoara
nameKo: 시기쇼아라
localName: Sighișoara
country: RO
area: eastern
lat: 46.2197
lng: 24.7925
timezone: Europe/Bucharest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [villages, history]
scene: hill-town
palette: sunrise
description:
  en: Guild towers ring a citadel of brightly painted houses. Vlad the Impaler is said to have been born in one.
  ko: 길드의 탑들이 알록달록한 성채 마을을 둘러싸요. 드라큘라의 모델 블라드 3세의 고향이에요.
activities:
  - {en: Clock Tower, ko: 시계탑}
  - {en: Covered stairway, ko: 지붕 덮인 계단}
nearby:
  - {name: Biertan, nameKo: 비에르탄, lat: 46.1353, lng: 24.5214, travelMinutes: 35}
passInfo:
  mainStation: Sighișoara
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
connections:
  - id: vienna-bucharest-night-train
    mode: nightTrain
    operatorId: cfr
    service: Dacia
    calls: {vienna: 0, budapest: 175, sighisoara: 700, brasov: 865, bucharest: 1013}
    fareEur: 70
    isPassCovered: true
    reservationEur: 14
    isOvernight: true
    isApproximate: true
places:
  - id: clock-tower
    name: Clock Tower
    nameKo: 시계탑
    kind: viewpoint
    lat: 46.21929
    lng: 24.79332
    visitMinutes: 45
    description: {en: "Figures for each weekday, and a balcony", ko: "요일 인형이 있는 성채의 탑"}
  - id: church-on-the-hill
    name: Church on the Hill
    nameKo: 언덕 위 교회
    kind: church
    lat: 46.21764
    lng: 24.7906
    visitMinutes: 45
    description: {en: "Reached by a covered wooden stairway", ko: "지붕 덮인 계단 끝의 교회"}
  - id: vlad-dracul-house
    name: Vlad Dracul House
    nameKo: 드라큘라 생가
    kind: landmark
    lat: 46.21953
    lng: 24.79294
    visitMinutes: 20
    description: {en: "The ochre house of the Impaler's father", ko: "블라드 3세가 태어났다는 노란 집"}
  - id: biertan-fortified-church
    name: Biertan Fortified Church
    nameKo: 비에르탄 요새 교회
    kind: church
    lat: 46.1352
    lng: 24.5213
    visitMinutes: 150
    isExcursion: true
    description: {en: "Three rings of walls round a village church", ko: "세 겹 성벽에 싸인 교회"}
  - id: citadel-square
    name: Citadel Square
    nameKo: 성채 광장
    kind: foodStreet
    lat: 46.2199
    lng: 24.7921
    visitMinutes: 60
    description: {en: "Inns in the merchants' painted houses", ko: "알록달록한 옛 상인 가옥의 식당들"}
