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
places:
  - id: place-de-la-comedie
    name: Place de la Comédie
    nameKo: 코메디 광장
    kind: square
    lat: 43.60866
    lng: 3.8799
    visitMinutes: 30
    description: {en: "An oval of cafés around the Three Graces", ko: "삼미신 분수를 둘러싼 광장"}
  - id: musee-fabre
    name: Musée Fabre
    nameKo: 파브르 미술관
    kind: gallery
    lat: 43.61174
    lng: 3.88019
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Courbet and the blacks of Soulages", ko: "쿠르베와 술라주의 작품"}
  - id: promenade-du-peyrou
    name: Promenade du Peyrou
    nameKo: 페루 산책로
    kind: park
    lat: 43.6113
    lng: 3.87012
    visitMinutes: 30
    description: {en: "A water temple at the end of an aqueduct", ko: "수도교 끝의 노을 명소"}
  - id: montpellier-cathedral
    name: Montpellier Cathedral
    nameKo: 생피에르 대성당
    kind: church
    lat: 43.61333
    lng: 3.87417
    visitMinutes: 20
    description: {en: "Two rocket-like pillars hold up the porch", ko: "거대한 두 기둥의 현관"}
  - id: jardin-des-plantes
    name: Jardin des Plantes
    nameKo: 몽펠리에 식물원
    kind: park
    lat: 43.6143
    lng: 3.8717
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "France's oldest botanical garden", ko: "프랑스에서 가장 오래된 식물원"}
  - id: lartichaut
    name: L'Artichaut
    kind: restaurant
    lat: 43.61037
    lng: 3.87552
    visitMinutes: 75
    description: {en: "A short menu that follows the market", ko: "시장 재료에 따라 바뀌는 메뉴"}
  - id: halles-castellane
    name: Halles Castellane
    nameKo: 카스텔란 시장
    kind: market
    lat: 43.61017
    lng: 3.87678
    visitMinutes: 30
    description: {en: "The covered market of the old centre", ko: "구시가 한가운데의 실내 시장"}
