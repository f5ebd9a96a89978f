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
places:
  - id: library-of-birmingham
    name: Library of Birmingham
    nameKo: 버밍엄 도서관
    kind: landmark
    lat: 52.4798
    lng: -1.9085
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Free roof gardens behind metal rings", ko: "무료 옥상 정원이 있는 도서관"}
  - id: birmingham-museum-and-art-gallery
    name: Birmingham Museum and Art Gallery
    nameKo: 버밍엄 미술관
    kind: gallery
    lat: 52.48028
    lng: -1.90361
    visitMinutes: 90
    closedOn: [mon, tue]
    description: {en: "Known for its Pre-Raphaelites", ko: "라파엘 전파로 유명한 미술관"}
  - id: cadbury-world
    name: Cadbury World
    nameKo: 캐드버리 월드
    kind: amusement
    lat: 52.42995
    lng: -1.93263
    visitMinutes: 180
    bookAhead: true
    description: {en: "Chocolate rides in the Bournville village", ko: "초콜릿 공장 마을의 체험관"}
  - id: st-philips-cathedral
    name: St Philip's Cathedral
    nameKo: 세인트 필립 대성당
    kind: church
    lat: 52.4812
    lng: -1.89891
    visitMinutes: 20
    description: {en: "Four glowing Burne-Jones windows", ko: "번존스의 스테인드글라스"}
  - id: canalside-cafe
    name: Canalside Cafe
    kind: cafe
    lat: 52.47709
    lng: -1.90983
    visitMinutes: 45
    description: {en: "A lock-keeper's cottage at Gas Street Basin", ko: "운하 옆 오두막 카페"}
  - id: bullring
    name: Bullring
    nameKo: 불링
    kind: departmentStore
    lat: 52.4777
    lng: -1.89418
    visitMinutes: 90
    description: {en: "The mall with the silver-disc Selfridges", ko: "은빛 원반 건물이 있는 쇼핑몰"}
