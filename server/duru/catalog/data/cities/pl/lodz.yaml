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
