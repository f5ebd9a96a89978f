id: vevey
name: Vevey
nameKo: 브베
localName: Vevey
aliases: [브베이]
country: CH
area: alps
lat: 46.4603
lng: 6.8428
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family]
tastes: [food, art, romance]
scene: vineyard
palette: sunrise
description:
  en: Charlie Chaplin spent his last 25 years above this lakeside town. The Lavaux terraces start at its edge.
  ko: 찰리 채플린이 마지막 25년을 보낸 호숫가 마을이에요. 바로 옆이 라보 포도밭이에요.
activities:
  - {en: Chaplin's World, ko: 채플린 월드}
  - {en: Lavaux walk, ko: 라보 포도밭 산책}
  - {en: Giant fork, ko: 호수의 포크}
nearby:
  - {name: Montreux, nameKo: 몽트뢰, lat: 46.4335, lng: 6.9113, travelMinutes: 7}
  - {name: Lausanne, nameKo: 로잔, lat: 46.5197, lng: 6.6323, travelMinutes: 15}
passInfo:
  mainStation: Vevey
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Swiss domestic trains need no reservation.
    ko: 스위스 국내선은 예약 없이 타요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
connections:
  - id: geneva-montreux-train
    mode: train
    operatorId: sbb
    service: IR 90
    calls: {geneva: 0, lausanne: 45, vevey: 60, montreux: 67}
    fareEur: 29
    isPassCovered: true
    isApproximate: true
places:
  - id: chaplins-world
    name: Chaplin's World
    nameKo: 채플린 월드
    kind: museum
    lat: 46.47581
    lng: 6.85217
    visitMinutes: 150
    description: {en: "Step into the sets of his films", ko: "영화 세트 속으로 들어가는 박물관"}
  - id: alimentarium
    name: Alimentarium
    nameKo: 알리멘타리움
    kind: museum
    lat: 46.45837
    lng: 6.84646
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A food museum, with the fork in the lake", ko: "호수의 포크로 유명한 음식 박물관"}
  - id: lavaux-vineyards
    name: Lavaux Vineyards
    nameKo: 라보 포도밭
    kind: nature
    lat: 46.499
    lng: 6.71
    visitMinutes: 180
    isExcursion: true
    description: {en: "Walk from Chexbres down to St-Saphorin", ko: "셰브르에서 걸어 내려오는 포도밭"}
  - id: swiss-camera-museum
    name: Swiss Camera Museum
    nameKo: 스위스 카메라 박물관
    localName: Musée suisse de l'appareil photographique
    kind: museum
    lat: 46.45935
    lng: 6.84296
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "From magic lanterns to pixels", ko: "환등기부터 디지털까지"}
  - id: a-la-valsainte
    name: A la Valsainte
    nameKo: 아 라 발생트
    kind: restaurant
    lat: 46.45886
    lng: 6.84884
    visitMinutes: 75
  - id: vevey-market
    name: Vevey Market
    nameKo: 브베 시장
    kind: market
    lat: 46.46005
    lng: 6.8426
    visitMinutes: 45
    closedOn: [mon, wed, thu, fri, sun]
    description: {en: "Tuesday and Saturday on the lakeside square", ko: "화·토요일 호숫가 광장의 장"}
