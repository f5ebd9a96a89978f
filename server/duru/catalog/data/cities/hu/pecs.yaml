id: pecs
name: Pécs
nameKo: 페치
localName: Pécs
country: HU
area: central
lat: 46.0763
lng: 18.2281
timezone: Europe/Budapest
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: noon
description:
  en: A mosque turned church stands on the main square, above Roman tombs. Zsolnay tiles glint on the roofs.
  ko: 광장의 모스크는 성당이 되었고 땅속엔 로마 무덤이 있어요. 지붕마다 졸너이 타일이 반짝여요.
activities:
  - {en: Mosque church, ko: 모스크 성당}
  - {en: Zsolnay Quarter, ko: 졸너이 지구}
  - {en: Roman tombs, ko: 초기 기독교 묘지}
nearby:
  - {name: Villány, nameKo: 빌라니, lat: 45.8689, lng: 18.4539, travelMinutes: 40}
connections:
  - id: budapest-pecs-train
    mode: train
    operatorId: mav
    service: IC
    calls: {budapest: 0, pecs: 165}
    fareEur: 13
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
places:
  - id: mosque-of-pasha-qasim
    name: Mosque of Pasha Qasim
    nameKo: 가지 카심 모스크
    kind: church
    lat: 46.07694
    lng: 18.22806
    visitMinutes: 30
    description: {en: "Cross and crescent on one dome", ko: "십자가와 초승달이 함께 있는 돔"}
  - id: early-christian-necropolis
    name: Early Christian Necropolis
    nameKo: 초기 기독교 묘지
    kind: ruins
    lat: 46.07444
    lng: 18.22778
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Painted 4th-century burial chambers", ko: "벽화가 남은 4세기 무덤"}
  - id: pecs-cathedral
    name: Pécs Cathedral
    nameKo: 페치 대성당
    kind: church
    lat: 46.07858
    lng: 18.22361
    visitMinutes: 40
    description: {en: "Four towers and walls of frescoes", ko: "네 개의 탑과 벽화의 성당"}
  - id: szechenyi-square
    name: Széchenyi Square
    nameKo: 세체니 광장
    kind: square
    lat: 46.0761
    lng: 18.2283
    visitMinutes: 20
    description: {en: "An ox-head fountain in green-gold glaze", ko: "금록색 도자기 분수의 광장"}
  - id: kiraly-street
    name: Király Street
    nameKo: 키라이 거리
    kind: shoppingStreet
    lat: 46.0768
    lng: 18.2308
    visitMinutes: 30
    description: {en: "Zsolnay porcelain and café terraces", ko: "졸너이 도자기와 노천카페"}
