id: santorini
name: Santorini
nameKo: 산토리니
localName: Σαντορίνη
aliases: [Thira, Fira, 티라, 피라]
country: GR
area: southern
lat: 36.4186
lng: 25.4317
timezone: Europe/Athens
rank: 28
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [romance, beach, villages]
scene: white-village
palette: sunset
description:
  en: White villages cling to the rim of a flooded volcano. Everything stops for the sunset at Oia.
  ko: 화산 절벽 위로 하얀 집과 파란 지붕이 이어져요. 해 질 녘이면 모두 이아 마을로 모여요.
activities:
  - {en: Oia sunset, ko: 이아 선셋}
  - {en: Caldera cruise, ko: 칼데라 요트 투어}
  - {en: Cliff walk, ko: 절벽 트레킹}
nearby:
  - {name: Oia, nameKo: 이아, lat: 36.4626, lng: 25.3764, travelMinutes: 25}
  - {name: Akrotiri, nameKo: 아크로티리, lat: 36.3514, lng: 25.4036, travelMinutes: 25}
places:
  - id: oia
    name: Oia
    nameKo: 이아 마을
    kind: district
    lat: 36.46139
    lng: 25.37528
    visitMinutes: 180
    description: {en: "Blue domes by day, the sunset at dusk", ko: "파란 돔과 노을의 마을"}
  - id: fira
    name: Fira
    nameKo: 피라 마을
    kind: district
    lat: 36.41694
    lng: 25.43167
    visitMinutes: 120
    description: {en: "The cliff-edge capital and bus hub", ko: "버스가 모이는 절벽 위 중심가"}
  - id: three-bells-of-fira
    name: Three Bells of Fira
    nameKo: 피라의 세 종
    kind: viewpoint
    lat: 36.42334
    lng: 25.42838
    visitMinutes: 20
    description: {en: "The postcard dome, in Firostefani", ko: "엽서 속 파란 돔과 종탑"}
  - id: skaros-rock
    name: Skaros Rock
    nameKo: 스카로스 바위
    kind: nature
    lat: 36.4317
    lng: 25.41752
    visitMinutes: 90
    description: {en: "Imerovigli's headland on the Fira-Oia walk", ko: "피라-이아 트레킹 길의 바위 곶"}
  - id: akrotiri
    name: Akrotiri
    nameKo: 아크로티리 유적
    kind: ruins
    lat: 36.35136
    lng: 25.40356
    visitMinutes: 90
    description: {en: "A Bronze Age town dug out of the ash", ko: "화산재에 묻혔던 청동기 도시"}
  - id: nea-kameni
    name: Nea Kameni
    nameKo: 네아 카메니 화산
    kind: nature
    lat: 36.4
    lng: 25.4
    visitMinutes: 210
    isExcursion: true
    description: {en: "Boat trip to the crater and warm springs", ko: "배로 가는 분화구와 바다 온천"}
  - id: red-beach
    name: Red Beach
    nameKo: 레드 비치
    kind: beach
    lat: 36.34868
    lng: 25.39444
    visitMinutes: 40
    description: {en: "See the red cliffs from the lookout", ko: "전망대에서 보는 붉은 절벽"}
  - id: kamari-beach
    name: Kamari Beach
    nameKo: 카마리 해변
    kind: beach
    lat: 36.3745
    lng: 25.4855
    visitMinutes: 120
    description: {en: "Black pebbles and a taverna promenade", ko: "식당이 늘어선 검은 자갈 해변"}
  - id: perissa-beach
    name: Perissa Beach
    nameKo: 페리사 해변
    kind: beach
    lat: 36.35236
    lng: 25.47187
    visitMinutes: 120
    description: {en: "Long black sand with beach bars", ko: "비치 바가 많은 검은 모래 해변"}
  - id: pyrgos
    name: Pyrgos
    nameKo: 피르고스 마을
    kind: district
    lat: 36.38316
    lng: 25.45059
    visitMinutes: 75
    description: {en: "Quiet lanes up to a castle ruin", ko: "성터로 오르는 한적한 골목"}
  - id: ancient-thera
    name: Ancient Thera
    nameKo: 고대 티라
    kind: ruins
    lat: 36.36361
    lng: 25.47806
    visitMinutes: 90
    description: {en: "A Greek city on a windy ridge", ko: "바람 부는 능선의 고대 도시"}
  - id: museum-of-prehistoric-thera
    name: Museum of Prehistoric Thera
    nameKo: 선사 시대 박물관
    kind: museum
    lat: 36.41646
    lng: 25.4324
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Akrotiri's wall paintings and gold ibex", ko: "아크로티리 벽화와 황금 염소상"}
  - id: thirasia
    name: Thirasia
    nameKo: 티라시아섬
    kind: district
    lat: 36.43333
    lng: 25.33333
    visitMinutes: 240
    isExcursion: true
    description: {en: "The caldera's quiet other side", ko: "칼데라 건너편의 조용한 섬"}
  - id: oia-castle
    name: Oia Castle
    nameKo: 이아 성채
    kind: viewpoint
    lat: 36.46019
    lng: 25.37328
    visitMinutes: 75
    description: {en: "The sunset spot; arrive an hour early", ko: "노을 명당, 한 시간 전에 가세요"}
  - id: emporio
    name: Emporio
    nameKo: 엠포리오 마을
    kind: district
    lat: 36.35897
    lng: 25.44593
    visitMinutes: 50
    description: {en: "A fortified maze with almost no shops", ko: "가게 하나 없는 미로 같은 성채"}
  - id: vlychada-beach
    name: Vlychada Beach
    nameKo: 블리하다 해변
    kind: beach
    lat: 36.33931
    lng: 25.43155
    visitMinutes: 120
    description: {en: "Wind-carved cliffs of white ash", ko: "바람이 깎은 화산재 절벽 해변"}
  - id: koutsoyannopoulos-wine-museum
    name: Koutsoyannopoulos Wine Museum
    nameKo: 와인 박물관
    kind: museum
    lat: 36.397
    lng: 25.45986
    visitMinutes: 75
    description: {en: "Cave cellars and a Vinsanto tasting", ko: "동굴 저장고와 빈산토 시음"}
  - id: argo
    name: Argo
    kind: restaurant
    lat: 36.4188
    lng: 25.43101
    visitMinutes: 75
    bookAhead: true
    description: {en: "Seafood on terraces over the caldera", ko: "칼데라가 보이는 해산물 식당"}
  - id: pelican-kipos
    name: Pelican Kipos
    kind: restaurant
    lat: 36.41837
    lng: 25.43277
    visitMinutes: 75
    description: {en: "Garden tables over an old wine cave", ko: "와인 동굴이 있는 정원 식당"}
  - id: ouzeri
    name: Ouzeri
    kind: restaurant
    lat: 36.41729
    lng: 25.43206
    visitMinutes: 75
    description: {en: "Tomato fritters and fava in Fira", ko: "토마토 튀김과 파바 콩 요리"}
  - id: ergon-deli
    name: Ergon Deli
    kind: store
    lat: 36.4196
    lng: 25.43138
    visitMinutes: 25
    description: {en: "Greek oil, honey and capers to take home", ko: "그리스 올리브유와 꿀"}
