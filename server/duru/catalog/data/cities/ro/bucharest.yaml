id: bucharest
name: Bucharest
nameKo: 부쿠레슈티
localName: București
aliases: [부카레스트]
country: RO
area: eastern
lat: 44.4323
lng: 26.1004
timezone: Europe/Bucharest
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [history, nightlife, food]
scene: metropolis
palette: golden
description:
  en: A colossal parliament looms over Parisian-style streets. Tiny churches hide among the old town's bars.
  ko: 거대한 인민 궁전과 파리풍 거리가 공존해요. 구시가 술집 사이엔 작은 성당이 숨어 있어요.
activities:
  - {en: Parliament Palace, ko: 인민 궁전}
  - {en: Old Town, ko: 구시가}
  - {en: Therme spa, ko: 테르메 온천}
nearby:
  - {name: Sinaia, nameKo: 시나이아, lat: 45.35, lng: 25.5481, travelMinutes: 90}
  - {name: Brașov, nameKo: 브라쇼브, lat: 45.6422, lng: 25.5889, travelMinutes: 150}
passInfo:
  mainStation: București Nord
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterRegio, InterCity and night trains need a reservation; Regio trains do not.
    ko: IR, IC와 야간열차는 예약이 필요하고 레지오 열차는 예약 없이 타요.
connections:
  - id: istanbul-bucharest-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, bucharest: 80}
    fareEur: 130
    isApproximate: true
  - id: vienna-bucharest-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, bucharest: 100}
    fareEur: 120
    isApproximate: true
