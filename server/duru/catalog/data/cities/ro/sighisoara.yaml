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
