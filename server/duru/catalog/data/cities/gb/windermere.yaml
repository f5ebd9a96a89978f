id: windermere
name: Windermere
nameKo: 윈더미어
localName: Windermere
aliases: [호수 지방, Lake District, 레이크 디스트릭트]
country: GB
area: western
lat: 54.372
lng: -2.913
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [nature, villages, romance]
scene: alpine-lake
palette: autumn
description:
  en: Steamers cross England's largest lake between green fells. Peter Rabbit was born on the far shore.
  ko: 초록 언덕 사이 잉글랜드 최대의 호수를 유람선으로 건너요. 피터 래빗의 고향이에요.
activities:
  - {en: Lake cruise, ko: 호수 유람선}
  - {en: Hill Top, ko: 힐 톱}
  - {en: Orrest Head, ko: 오레스트 헤드}
nearby:
  - {name: Grasmere, nameKo: 그래스미어, lat: 54.4494, lng: -3.0212, travelMinutes: 30}
  - {name: Ambleside, nameKo: 앰블사이드, lat: 54.432, lng: -2.962, travelMinutes: 15}
passInfo:
  mainStation: Windermere
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-windermere-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, windermere: 195}
    fareEur: 80
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
  - id: manchester-windermere-northern
    mode: train
    operatorId: national-rail
    service: Northern
    calls: {manchester: 0, windermere: 110}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
  - id: edinburgh-windermere-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {edinburgh: 0, windermere: 155}
    fareEur: 45
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
  - id: glasgow-windermere-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {glasgow: 0, windermere: 140}
    fareEur: 45
    isPassCovered: true
    changeAt: [Oxenholme]
    isApproximate: true
