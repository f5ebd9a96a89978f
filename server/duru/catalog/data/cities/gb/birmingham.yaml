id: birmingham
name: Birmingham
nameKo: 버밍엄
localName: Birmingham
aliases: [버밍햄]
country: GB
area: western
lat: 52.4796
lng: -1.9026
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, family, friends]
tastes: [shopping, food, nightlife]
scene: metropolis
palette: dusk
description:
  en: Canals thread the old workshop of the world. Come hungry for a balti and Cadbury's chocolate.
  ko: 산업 혁명의 운하가 도심을 가로질러요. 발티 커리와 캐드버리 초콜릿의 고향이에요.
activities:
  - {en: Canal walk, ko: 운하 산책}
  - {en: Cadbury World, ko: 캐드버리 월드}
  - {en: Bullring, ko: 불링 쇼핑}
nearby:
  - {name: Warwick, nameKo: 워릭, lat: 52.2833, lng: -1.5833, travelMinutes: 30}
  - {name: Stratford-upon-Avon, nameKo: 스트랫퍼드어폰에이번, lat: 52.192, lng: -1.707, travelMinutes: 45}
passInfo:
  mainStation: Birmingham New Street
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: cambridge-birmingham-crosscountry
    mode: train
    operatorId: national-rail
    service: CrossCountry
    calls: {cambridge: 0, birmingham: 165}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: cardiff-birmingham-crosscountry
    mode: train
    operatorId: national-rail
    service: CrossCountry
    calls: {cardiff: 0, birmingham: 120}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: birmingham-stratford-upon-avon-west-midlands-railway
    mode: train
    operatorId: national-rail
    service: West Midlands Railway
    calls: {birmingham: 0, stratford-upon-avon: 45}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
  - id: london-birmingham-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, birmingham: 78}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: birmingham-liverpool-london-northwestern
    mode: train
    operatorId: national-rail
    service: London Northwestern
    calls: {birmingham: 0, liverpool: 100}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
  - id: birmingham-edinburgh-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {birmingham: 0, edinburgh: 250}
    fareEur: 80
    isPassCovered: true
    isApproximate: true
