id: vevey
name: Vevey
nameKo: 브베
localName: Vevey
aliases: [브베이]
country: CH
area: alps
lat: 46.4603
lng: 6.8428
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [food, art, romance]
scene: vineyard
palette: sunrise
description:
  en: Charlie Chaplin spent his last 25 years above this lakeside town. The Lavaux terraces start at its edge.
  ko: 찰리 채플린이 마지막 25년을 보낸 호숫가 마을이에요. 바로 옆이 라보 포도밭이에요.
activities:
  - {en: Chaplin's World, ko: 채플린 월드}
  - {en: Lavaux walk, ko: 라보 포도밭 산책}
  - {en: Giant fork, ko: 호수의 포크}
nearby:
  - {name: Montreux, nameKo: 몽트뢰, lat: 46.4335, lng: 6.9113, travelMinutes: 7}
  - {name: Lausanne, nameKo: 로잔, lat: 46.5197, lng: 6.6323, travelMinutes: 15}
passInfo:
  mainStation: Vevey
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
connections:
  - id: geneva-montreux-train-via-vevey
    mode: train
    operatorId: sbb
    service: IR 90
    calls: {geneva: 0, lausanne: 45, vevey: 60, montreux: 67}
    fareEur: 29
    isPassCovered: true
    isApproximate: true
