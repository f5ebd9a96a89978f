id: guimaraes
name: Guimarães
nameKo: 기마랑이스
localName: Guimarães
aliases: [기마랑스]
country: PT
area: southern
lat: 41.443
lng: -8.293
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, villages]
scene: castle
palette: noon
description:
  en: Portugal's first king was raised at this castle. Timber balconies overhang the granite squares below.
  ko: 포르투갈이 태어난 곳이라 불리는 도시예요. 성에서 내려오면 아담한 중세 광장이 이어져요.
activities:
  - {en: Castle, ko: 기마랑이스 성}
  - {en: Oliveira Square, ko: 올리베이라 광장}
  - {en: Penha cable car, ko: 페냐 케이블카}
nearby:
  - {name: Braga, nameKo: 브라가, lat: 41.5505, lng: -8.426, travelMinutes: 30}
passInfo:
  mainStation: Guimarães
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercidades trains need a reservation; regional trains do not.
    ko: IC 열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: porto-guimaraes-train
    mode: train
    operatorId: cp
    calls: {porto: 0, guimaraes: 72}
    fareEur: 3.5
    isPassCovered: true
    isApproximate: true
  - id: braga-guimaraes-bus
    mode: bus
    operatorId: rede-expressos
    calls: {braga: 0, guimaraes: 25}
    fareEur: 6
    isApproximate: true
places:
  - id: guimaraes-castle
    name: Guimarães Castle
    nameKo: 기마랑이스 성
    kind: castle
    lat: 41.44783
    lng: -8.2903
    visitMinutes: 40
    description: {en: "The cradle of the kingdom", ko: "포르투갈 왕국의 요람"}
  - id: ducal-palace
    name: Ducal Palace
    nameKo: 브라간사 공작 저택
    kind: palace
    lat: 41.44659
    lng: -8.29121
    visitMinutes: 60
    description: {en: "Brick chimneys and huge tapestries", ko: "벽돌 굴뚝과 대형 태피스트리"}
  - id: oliveira-square
    name: Oliveira Square
    nameKo: 올리베이라 광장
    kind: square
    lat: 41.44291
    lng: -8.2924
    visitMinutes: 40
    description: {en: "A Gothic canopy among café tables", ko: "카페가 둘러싼 중세 광장"}
  - id: penha
    name: Penha
    nameKo: 페냐산
    kind: viewpoint
    lat: 41.4308
    lng: -8.2685
    visitMinutes: 100
    description: {en: "Cable car to mossy boulders", ko: "케이블카로 오르는 바위 숲"}
