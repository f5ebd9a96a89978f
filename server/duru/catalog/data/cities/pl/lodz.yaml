id: lodz
name: Łódź
nameKo: 우치
localName: Łódź
aliases: [우츠, 로츠]
country: PL
area: central
lat: 51.7686
lng: 19.4565
timezone: Europe/Warsaw
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9]
suits: [solo, friends]
tastes: [art, nightlife]
scene: metropolis
palette: autumn
description:
  en: Red-brick textile mills have become museums and bars. Murals and film history run along Piotrkowska Street.
  ko: 붉은 벽돌 방직 공장이 미술관과 바로 바뀌었어요. 벽화와 영화의 도시이기도 해요.
activities:
  - {en: Piotrkowska Street, ko: 피오트르코프스카 거리}
  - {en: Manufaktura, ko: 마누팍투라}
  - {en: Murals, ko: 벽화 산책}
nearby:
  - {name: Warsaw, nameKo: 바르샤바, lat: 52.2319, lng: 21.0067, travelMinutes: 80}
connections:
  - id: gdansk-czestochowa-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {gdansk: 0, torun: 135, lodz: 290, czestochowa: 385}
    fareEur: 24
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: warsaw-lodz-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {warsaw: 0, lodz: 80}
    fareEur: 10
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: lodz-wroclaw-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {lodz: 0, wroclaw: 180}
    fareEur: 15
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: lodz-krakow-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {lodz: 0, krakow: 165}
    fareEur: 16
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: piotrkowska-street
    name: Piotrkowska Street
    nameKo: 피오트르코프스카 거리
    kind: district
    lat: 51.77611
    lng: 19.45472
    visitMinutes: 90
    description: {en: "Four kilometres of mansions and murals", ko: "저택과 벽화가 4km 이어져요"}
  - id: poznanski-palace
    name: Poznański Palace
    nameKo: 포즈난스키 궁전
    kind: palace
    lat: 51.77911
    lng: 19.45082
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A cotton king's 'Louvre'", ko: "면직물 왕이 지은 대저택"}
  - id: museum-of-art
    name: Museum of Art
    nameKo: 우치 미술관
    kind: gallery
    lat: 51.77173
    lng: 19.44837
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "An avant-garde collection begun in 1931", ko: "1931년에 시작한 전위 미술관"}
  - id: central-museum-of-textiles
    name: Central Museum of Textiles
    nameKo: 중앙 섬유 박물관
    kind: museum
    lat: 51.74521
    lng: 19.46164
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Looms in the White Factory", ko: "하얀 공장에 남은 방직기"}
  - id: anatewka
    name: Anatewka
    nameKo: 아나테프카
    kind: restaurant
    lat: 51.76856
    lng: 19.45555
    visitMinutes: 75
    description: {en: "Goose and Jewish classics", ko: "거위 구이와 유대 요리"}
  - id: manufaktura
    name: Manufaktura
    nameKo: 마누팍투라
    kind: departmentStore
    lat: 51.77944
    lng: 19.4475
    visitMinutes: 90
    description: {en: "A vast brick mill full of shops", ko: "거대한 방직 공장을 고친 쇼핑몰"}
