id: belgrade
name: Belgrade
nameKo: 베오그라드
localName: Beograd
aliases: [벨그라드]
country: RS
area: eastern
lat: 44.8167
lng: 20.46
timezone: Europe/Belgrade
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [nightlife, history, food]
scene: river-city
palette: night
description:
  en: A fortress watches the Sava flow into the Danube. Taverns and river bars stay loud until morning.
  ko: 사바강과 도나우강이 만나는 언덕에 요새가 있어요. 선술집과 강변 바는 새벽까지 붐벼요.
activities:
  - {en: Kalemegdan, ko: 칼레메그단 요새}
  - {en: Skadarlija, ko: 스카다를리야}
  - {en: Tesla Museum, ko: 테슬라 박물관}
nearby:
  - {name: Novi Sad, nameKo: 노비사드, lat: 45.2551, lng: 19.8452, travelMinutes: 40}
passInfo:
  mainStation: Beograd Centar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Soko trains and the night train to Montenegro need a reservation.
    ko: 소코 고속 열차와 몬테네그로행 야간열차는 예약이 필요해요.
connections:
  - id: belgrade-sarajevo-bus
    mode: bus
    operatorId: lasta
    calls: {belgrade: 0, sarajevo: 430}
    fareEur: 28
    isApproximate: true
  - id: zagreb-belgrade-bus
    mode: bus
    operatorId: flixbus
    calls: {zagreb: 0, belgrade: 345}
    fareEur: 28
    isApproximate: true
  - id: belgrade-sofia-bus
    mode: bus
    operatorId: flixbus
    calls: {belgrade: 0, sofia: 360}
    fareEur: 30
    isApproximate: true
  - id: istanbul-belgrade-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, belgrade: 105}
    fareEur: 140
    isApproximate: true
  - id: vienna-belgrade-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, belgrade: 70}
    fareEur: 130
    isApproximate: true
places:
  - id: belgrade-fortress
    name: Belgrade Fortress
    nameKo: 칼레메그단 요새
    kind: castle
    lat: 44.8236
    lng: 20.4503
    visitMinutes: 120
    description: {en: "Sunset where the two rivers meet", ko: "두 강이 만나는 노을 명소"}
  - id: church-of-st-sava
    name: Church of St Sava
    nameKo: 성 사바 대성당
    kind: church
    lat: 44.79808
    lng: 20.46855
    visitMinutes: 45
    description: {en: "A huge dome lined with gold mosaic", ko: "황금 모자이크로 덮인 거대한 돔"}
  - id: nikola-tesla-museum
    name: Nikola Tesla Museum
    nameKo: 니콜라 테슬라 박물관
    kind: museum
    lat: 44.8051
    lng: 20.4707
    visitMinutes: 60
    description: {en: "Coils spark, and his ashes rest here", ko: "전기 실험과 테슬라의 유골함"}
  - id: national-museum
    name: National Museum
    nameKo: 세르비아 국립 박물관
    kind: museum
    lat: 44.81677
    lng: 20.45965
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Lepenski Vir to the Impressionists", ko: "선사 유물부터 인상파까지"}
  - id: gardos-tower
    name: Gardoš Tower
    nameKo: 가르도시 탑
    kind: viewpoint
    lat: 44.84833
    lng: 20.40975
    visitMinutes: 90
    description: {en: "The view over Zemun's old roofs", ko: "제문의 옛 지붕이 보이는 탑"}
  - id: republic-square
    name: Republic Square
    nameKo: 공화국 광장
    kind: square
    lat: 44.81644
    lng: 20.46011
    visitMinutes: 15
    description: {en: "Locals meet 'at the horse'", ko: "기마상 앞이 만남의 장소예요"}
  - id: tri-sesira
    name: Tri Šešira
    nameKo: 트리 셰시라
    kind: restaurant
    lat: 44.81815
    lng: 20.46462
    visitMinutes: 90
    description: {en: "Grills and live bands in Skadarlija", ko: "악단이 연주하는 옛 선술집"}
  - id: knez-mihailova-street
    name: Knez Mihailova Street
    nameKo: 크네즈 미하일로바 거리
    kind: shoppingStreet
    lat: 44.81778
    lng: 20.45694
    visitMinutes: 60
    description: {en: "The pedestrian way to the fortress", ko: "요새로 이어지는 보행자 거리"}
