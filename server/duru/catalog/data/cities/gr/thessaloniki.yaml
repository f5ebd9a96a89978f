id: thessaloniki
name: Thessaloniki
nameKo: 테살로니키
localName: Θεσσαλονίκη
aliases: [데살로니가, Salonica]
country: GR
area: southern
lat: 40.633
lng: 22.941
timezone: Europe/Athens
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, nightlife]
scene: harbour
palette: sunset
description:
  en: Byzantine churches turn up between bakeries and bars. At dusk the whole city walks the waterfront.
  ko: 비잔틴 성당과 맛집이 뒤섞인 그리스 제2의 도시예요. 성경 속 데살로니가가 바로 여기예요.
activities:
  - {en: White Tower, ko: 화이트 타워}
  - {en: Upper Town, ko: 아노 폴리}
  - {en: Bougatsa, ko: 부가차}
nearby:
  - {name: Vergina, nameKo: 베르기나, lat: 40.4865, lng: 22.3174, travelMinutes: 90}
passInfo:
  mainStation: Thessaloniki
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity trains between Athens and Thessaloniki need a reservation; suburban trains do not.
    ko: 아테네와 테살로니키를 잇는 인터시티는 예약이 필요하고 근교 열차는 그냥 타요.
connections:
  - id: athens-thessaloniki-train
    mode: train
    operatorId: hellenic-train
    service: InterCity
    calls: {athens: 0, thessaloniki: 300}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: athens-thessaloniki-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, thessaloniki: 55}
    fareEur: 70
    isApproximate: true
  - id: thessaloniki-sofia-bus
    mode: bus
    operatorId: flixbus
    calls: {thessaloniki: 0, sofia: 285}
    fareEur: 22
    isApproximate: true
places:
  - id: white-tower
    name: White Tower
    nameKo: 화이트 타워
    kind: landmark
    lat: 40.62639
    lng: 22.94833
    visitMinutes: 50
    description: {en: "The seafront symbol, with a roof view", ko: "해안가에 선 도시의 상징"}
  - id: rotunda-and-arch-of-galerius
    name: Rotunda and Arch of Galerius
    nameKo: 로톤다와 갈레리우스 개선문
    kind: landmark
    lat: 40.63224
    lng: 22.95174
    visitMinutes: 50
    description: {en: "A Roman dome with gold mosaics", ko: "황금 모자이크가 남은 로마 돔"}
  - id: agios-dimitrios
    name: Agios Dimitrios
    nameKo: 성 디미트리오스 성당
    kind: church
    lat: 40.63882
    lng: 22.94786
    visitMinutes: 40
    description: {en: "The patron's basilica and crypt", ko: "수호성인의 순교지에 선 성당"}
  - id: upper-town-walls
    name: Upper Town Walls
    nameKo: 아노 폴리 성벽
    kind: viewpoint
    lat: 40.6425
    lng: 22.95444
    visitMinutes: 90
    description: {en: "Sunset over the gulf toward Olympus", ko: "올림포스산 쪽으로 지는 노을"}
  - id: aristotelous-square
    name: Aristotelous Square
    nameKo: 아리스토텔레스 광장
    kind: square
    lat: 40.63246
    lng: 22.94119
    visitMinutes: 30
    description: {en: "Curved arcades open to the sea", ko: "바다로 열린 중심 광장"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 고고학 박물관
    kind: museum
    lat: 40.625
    lng: 22.95389
    visitMinutes: 90
    description: {en: "Gold wreaths of ancient Macedon", ko: "마케도니아의 황금 화관"}
  - id: museum-of-byzantine-culture
    name: Museum of Byzantine Culture
    nameKo: 비잔틴 문화 박물관
    kind: museum
    lat: 40.6239
    lng: 22.955
    visitMinutes: 75
    description: {en: "Painted tombs and mosaics, well explained", ko: "무덤 벽화와 모자이크"}
  - id: heptapyrgion
    name: Heptapyrgion
    nameKo: 엡타피르기오 요새
    kind: castle
    lat: 40.64417
    lng: 22.96194
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "The citadel that became a prison", ko: "감옥으로 쓰이던 언덕 위 성채"}
  - id: ouzo-melathron
    name: Ouzo Melathron
    kind: restaurant
    lat: 40.63634
    lng: 22.9407
    visitMinutes: 75
    description: {en: "A long meze menu in an alley", ko: "골목 안 메제 전문점"}
  - id: modiano-market
    name: Modiano Market
    nameKo: 모디아노 시장
    kind: market
    lat: 40.6349
    lng: 22.9418
    visitMinutes: 45
    description: {en: "A restored 1920s food hall", ko: "되살린 1920년대 식품 시장"}
