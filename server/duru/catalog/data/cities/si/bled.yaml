id: bled
name: Bled
nameKo: 블레드
localName: Bled
aliases: [블레드 호수, Lake Bled]
country: SI
area: alps
lat: 46.3683
lng: 14.1146
timezone: Europe/Ljubljana
rank: 55
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, villages]
scene: alpine-lake
palette: spring
description:
  en: A church on an island and a castle on a cliff share one lake. Row out and ring the wishing bell.
  ko: 호수 가운데 섬에는 성당이, 절벽 위에는 성이 있어요. 나룻배로 건너가 소원의 종을 울려요.
activities:
  - {en: Pletna boat, ko: 플레트나 나룻배}
  - {en: Bled Castle, ko: 블레드성}
  - {en: Cream cake, ko: 크림 케이크}
nearby:
  - {name: Bohinj, nameKo: 보힌, lat: 46.2776, lng: 13.8868, travelMinutes: 40}
  - {name: Radovljica, nameKo: 라도블리차, lat: 46.3444, lng: 14.1744, travelMinutes: 15}
passInfo:
  mainStation: Lesce-Bled
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: No reservation is needed. Lesce-Bled station is 4 km from the lake by bus.
    ko: 예약 없이 타요. 레스체블레드역에서 호수까지 4km는 버스로 가요.
places:
  - id: bled-island
    name: Bled Island
    nameKo: 블레드섬
    kind: church
    lat: 46.36223
    lng: 14.09004
    visitMinutes: 90
    description: {en: "Row over, climb 99 steps and ring the bell", ko: "99계단 위에서 울리는 소원의 종"}
  - id: bled-castle
    name: Bled Castle
    nameKo: 블레드성
    kind: castle
    lat: 46.36972
    lng: 14.10056
    visitMinutes: 90
    description: {en: "A terrace 130 m above the water", ko: "호수 위 130m 절벽의 성"}
  - id: lake-bled
    name: Lake Bled
    nameKo: 블레드 호수
    kind: nature
    lat: 46.36444
    lng: 14.09472
    visitMinutes: 120
    description: {en: "A level 6 km path goes all the way round", ko: "한 바퀴 6km의 평탄한 산책로"}
  - id: vintgar-gorge
    name: Vintgar Gorge
    nameKo: 빈트가르 협곡
    kind: nature
    lat: 46.39472
    lng: 14.08722
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "Boardwalks over green rapids; not in winter", ko: "초록 급류 위 나무 길, 겨울엔 닫아요"}
  - id: ojstrica
    name: Ojstrica
    nameKo: 오이스트리차 전망대
    kind: viewpoint
    lat: 46.3617
    lng: 14.0817
    visitMinutes: 75
    description: {en: "A steep 20 minutes to the postcard view", ko: "20분 오르면 엽서 속 풍경"}
  - id: st-martins-church
    name: St Martin's Church
    nameKo: 성 마르틴 성당
    kind: church
    lat: 46.37051
    lng: 14.10437
    visitMinutes: 15
    description: {en: "A white spire under the castle cliff", ko: "성 절벽 아래의 하얀 첨탑"}
  - id: lake-bohinj
    name: Lake Bohinj
    nameKo: 보힌 호수
    kind: nature
    lat: 46.28338
    lng: 13.85888
    visitMinutes: 240
    isExcursion: true
    description: {en: "A wilder lake, 40 minutes by bus", ko: "버스로 40분, 더 크고 고요한 호수"}
  - id: museum-of-apiculture
    name: Museum of Apiculture
    nameKo: 라도블리차 양봉 박물관
    kind: museum
    lat: 46.34071
    lng: 14.17604
    visitMinutes: 90
    description: {en: "Painted hive panels in old Radovljica", ko: "그림 벌통을 모은 이웃 마을 박물관"}
  - id: kavarna-park
    name: Kavarna Park
    nameKo: 파크 카페
    kind: cafe
    lat: 46.36759
    lng: 14.10862
    visitMinutes: 45
    description: {en: "The original Bled cream cake, since 1953", ko: "블레드 크림 케이크의 원조"}
  - id: gostilna-pri-planincu
    name: Gostilna Pri Planincu
    nameKo: 프리 플라닌추
    kind: restaurant
    lat: 46.37161
    lng: 14.10626
    visitMinutes: 75
    description: {en: "A climbers' inn since 1903", ko: "1903년부터 산꾼들이 찾던 식당"}
  - id: slascicarna-zima
    name: Slaščičarna Zima
    nameKo: 지마 제과점
    kind: dessert
    lat: 46.37153
    lng: 14.10548
    visitMinutes: 25
    description: {en: "Cream cake where the locals buy it", ko: "현지인이 찾는 크림 케이크 가게"}
  - id: bled-shopping-centre
    name: Bled Shopping Centre
    nameKo: 블레드 쇼핑센터
    kind: departmentStore
    lat: 46.3668
    lng: 14.1096
    visitMinutes: 30
    description: {en: "Honey and souvenirs on lake-view terraces", ko: "꿀과 기념품을 파는 호숫가 상가"}
