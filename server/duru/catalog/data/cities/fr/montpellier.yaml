id: montpellier
name: Montpellier
nameKo: 몽펠리에
localName: Montpellier
country: FR
area: western
lat: 43.61
lng: 3.878
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [nightlife, art, beach]
scene: old-town
palette: noon
description:
  en: Students fill the pale stone squares until late. A painted tram runs most of the way to the sea.
  ko: 밝은 돌 광장마다 학생들로 북적이는 남부 도시예요. 알록달록한 트램을 타고 바다 쪽으로 가요.
activities:
  - {en: Comédie square, ko: 코메디 광장}
  - {en: Musée Fabre, ko: 파브르 미술관}
  - {en: Peyrou, ko: 페루 산책로}
nearby:
  - {name: Sète, nameKo: 세트, lat: 43.4028, lng: 3.6928, travelMinutes: 18}
  - {name: Nîmes, nameKo: 님, lat: 43.8367, lng: 4.36, travelMinutes: 30}
passInfo:
  mainStation: Montpellier Saint-Roch
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and most Intercités trains need a seat reservation; TER trains do not.
    ko: TGV와 대부분의 앵테르시테는 좌석 예약이 필요하고 TER은 예약 없이 타요.
connections:
  - id: paris-montpellier-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, nimes: 178, montpellier: 207}
    fareEur: 85
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: montpellier-barcelona-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {montpellier: 0, barcelona: 185}
    fareEur: 55
    isPassCovered: true
    reservationEur: 35
    isApproximate: true
  - id: avignon-montpellier-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {avignon: 0, nimes: 33, montpellier: 65}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
  - id: marseille-montpellier-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {marseille: 0, arles: 48, nimes: 75, montpellier: 105}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
