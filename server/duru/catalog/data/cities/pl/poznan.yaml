id: poznan
name: Poznań
nameKo: 포즈난
localName: Poznań
aliases: [포즈나인]
country: PL
area: central
lat: 52.4083
lng: 16.9336
timezone: Europe/Warsaw
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 11]
suits: [solo, couple, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: noon
description:
  en: Two mechanical goats butt heads on the town hall at noon. Try the poppy-seed St Martin's croissant.
  ko: 정오가 되면 시청 시계탑에서 염소 두 마리가 박치기해요. 성 마르틴 크루아상도 맛보세요.
activities:
  - {en: Town hall goats, ko: 시청 염소 시계}
  - {en: Cathedral Island, ko: 성당 섬}
  - {en: Croissant Museum, ko: 크루아상 박물관}
nearby:
  - {name: Gniezno, nameKo: 그니에즈노, lat: 52.5348, lng: 17.5826, travelMinutes: 30}
passInfo:
  mainStation: Poznań Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-warsaw-train
    mode: train
    operatorId: pkp-intercity
    service: EC
    calls: {berlin: 0, poznan: 161, warsaw: 306}
    fareEur: 45
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: poznan-torun-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {poznan: 0, torun: 85}
    fareEur: 11
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: poznan-town-hall
    name: Poznań Town Hall
    nameKo: 포즈난 시청
    kind: landmark
    lat: 52.40833
    lng: 16.93417
    visitMinutes: 45
    description: {en: "Be in the square at noon for the goats", ko: "정오에 염소 인형이 나와요"}
  - id: poznan-cathedral
    name: Poznań Cathedral
    nameKo: 포즈난 대성당
    kind: church
    lat: 52.41139
    lng: 16.94778
    visitMinutes: 45
    description: {en: "Tombs of Poland's first rulers", ko: "폴란드 첫 군주들의 무덤"}
  - id: fara-church
    name: Fara Church
    nameKo: 파라 성당
    kind: church
    lat: 52.40608
    lng: 16.934
    visitMinutes: 30
    description: {en: "Pink baroque with a painted false dome", ko: "분홍빛 바로크 성당"}
  - id: imperial-castle
    name: Imperial Castle
    nameKo: 황제의 성
    kind: castle
    lat: 52.40778
    lng: 16.91861
    visitMinutes: 45
    description: {en: "Built for Wilhelm II, now an arts centre", ko: "문화 센터가 된 독일 황제의 성"}
  - id: bamberka
    name: Bamberka
    nameKo: 밤베르카
    kind: restaurant
    lat: 52.40859
    lng: 16.93354
    visitMinutes: 75
    description: {en: "Duck with steamed dumplings", ko: "찐빵을 곁들인 오리 구이"}
  - id: ratuszova
    name: Ratuszova
    nameKo: 라투쇼바
    kind: restaurant
    lat: 52.40757
    lng: 16.93399
    visitMinutes: 75
    description: {en: "Polish roasts facing the town hall", ko: "시청을 마주한 폴란드 구이 식당"}
  - id: stary-browar
    name: Stary Browar
    nameKo: 스타리 브로바르
    kind: departmentStore
    lat: 52.4018
    lng: 16.9265
    visitMinutes: 60
    description: {en: "A brick brewery turned mall and gallery", ko: "양조장을 고친 쇼핑몰"}
