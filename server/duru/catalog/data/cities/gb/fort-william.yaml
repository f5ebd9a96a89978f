id: fort-william
name: Fort William
nameKo: 포트윌리엄
localName: Fort William
aliases: [글렌코, Glencoe]
country: GB
area: western
lat: 56.819
lng: -5.109
timezone: Europe/London
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [nature]
scene: fjord
palette: dusk
description:
  en: Ben Nevis looms over the loch. A steam train leaves for the viaduct that Harry Potter made famous.
  ko: 영국 최고봉 벤네비스 아래의 마을이에요. 증기 기관차가 해리 포터의 고가교를 건너요.
activities:
  - {en: Jacobite steam train, ko: 증기 기관차}
  - {en: Glencoe, ko: 글렌코}
  - {en: Ben Nevis, ko: 벤네비스}
nearby:
  - {name: Glenfinnan, nameKo: 글렌피넌, lat: 56.871, lng: -5.437, travelMinutes: 33}
  - {name: Glencoe, nameKo: 글렌코, lat: 56.683, lng: -5.102, travelMinutes: 30}
passInfo:
  mainStation: Fort William
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
connections:
  - id: london-fort-william-night-train
    mode: nightTrain
    operatorId: caledonian-sleeper
    calls: {london: 0, fort-william: 765}
    fareEur: 240
    isPassCovered: true
    reservationEur: 190
    isOvernight: true
    isApproximate: true
  - id: glasgow-fort-william-west-highland-line
    mode: train
    operatorId: national-rail
    service: West Highland Line
    calls: {glasgow: 0, fort-william: 228}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
  - id: inverness-fort-william-bus
    mode: bus
    operatorId: scottish-citylink
    calls: {inverness: 0, fort-william: 118}
    fareEur: 17
    isApproximate: true
places:
  - id: glenfinnan-viaduct
    name: Glenfinnan Viaduct
    nameKo: 글렌피넌 고가교
    kind: landmark
    lat: 56.8763
    lng: -5.43166
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Hogwarts Express crosses its 21 arches", ko: "호그와트 급행열차의 다리"}
  - id: glen-coe
    name: Glen Coe
    nameKo: 글렌코
    kind: nature
    lat: 56.66778
    lng: -4.98667
    visitMinutes: 240
    isExcursion: true
    description: {en: "A brooding valley of steep ridges", ko: "웅장한 능선의 하이랜드 골짜기"}
  - id: ben-nevis
    name: Ben Nevis
    nameKo: 벤네비스
    kind: nature
    lat: 56.79689
    lng: -5.00368
    visitMinutes: 480
    isExcursion: true
    description: {en: "A full day's climb to 1,345 m", ko: "하루가 걸리는 영국 최고봉"}
  - id: west-highland-museum
    name: West Highland Museum
    nameKo: 웨스트 하이랜드 박물관
    kind: museum
    lat: 56.81764
    lng: -5.11102
    visitMinutes: 45
    description: {en: "A secret portrait of Bonnie Prince Charlie", ko: "숨겨진 왕자의 초상화"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 56.8178
    lng: -5.111
    visitMinutes: 30
    description: {en: "Outdoor gear and whisky", ko: "등산용품과 위스키"}
