id: glasgow
name: Glasgow
nameKo: 글래스고
localName: Glasgow
aliases: [글라스고]
country: GB
area: western
lat: 55.8609
lng: -4.2514
timezone: Europe/London
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, nightlife, shopping]
scene: metropolis
palette: sunset
description:
  en: Sandstone streets hold free museums and Mackintosh's designs. There is a gig somewhere every night.
  ko: 무료 미술관과 매킨토시 디자인이 있는 도시예요. 밤마다 어디선가 라이브 공연이 열려요.
activities:
  - {en: Kelvingrove, ko: 켈빈그로브 미술관}
  - {en: University cloisters, ko: 대학 회랑}
  - {en: Live music, ko: 라이브 공연}
nearby:
  - {name: Loch Lomond, nameKo: 로몬드 호수, lat: 56.003, lng: -4.583, travelMinutes: 50}
  - {name: Stirling, nameKo: 스털링, lat: 56.119, lng: -3.94, travelMinutes: 30}
passInfo:
  mainStation: Glasgow Central
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
connections:
  - id: london-glasgow-avanti-west-coast
    mode: train
    operatorId: national-rail
    service: Avanti West Coast
    calls: {london: 0, glasgow: 272}
    fareEur: 85
    isPassCovered: true
    isApproximate: true
  - id: manchester-glasgow-transpennine-express
    mode: train
    operatorId: national-rail
    service: TransPennine Express
    calls: {manchester: 0, glasgow: 200}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: london-glasgow-night-train
    mode: nightTrain
    operatorId: caledonian-sleeper
    calls: {london: 0, glasgow: 455}
    fareEur: 240
    isPassCovered: true
    reservationEur: 190
    isOvernight: true
    isApproximate: true
  - id: edinburgh-glasgow-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, glasgow: 50}
    fareEur: 19
    isPassCovered: true
  - id: london-glasgow-flight
    mode: flight
    operatorId: british-airways
    calls: {london: 0, glasgow: 85}
    fareEur: 85
    isApproximate: true
places:
  - id: kelvingrove
    name: Kelvingrove
    nameKo: 켈빈그로브 미술관
    kind: gallery
    lat: 55.86861
    lng: -4.29064
    visitMinutes: 120
    description: {en: "Dalí's Christ and a daily organ recital", ko: "달리의 그림과 오르간 연주"}
  - id: glasgow-cathedral
    name: Glasgow Cathedral
    nameKo: 글래스고 대성당
    kind: church
    lat: 55.8631
    lng: -4.2346
    visitMinutes: 45
    description: {en: "Medieval and whole, below the Necropolis", ko: "온전히 남은 중세 성당"}
  - id: university-of-glasgow
    name: University of Glasgow
    nameKo: 글래스고 대학교
    kind: landmark
    lat: 55.87194
    lng: -4.2875
    visitMinutes: 45
    description: {en: "Vaulted cloisters worthy of Hogwarts", ko: "호그와트를 닮은 회랑"}
  - id: riverside-museum
    name: Riverside Museum
    nameKo: 리버사이드 박물관
    kind: museum
    lat: 55.86511
    lng: -4.30639
    visitMinutes: 90
    description: {en: "Trams and a tall ship, by Zaha Hadid", ko: "자하 하디드가 지은 교통 박물관"}
  - id: city-chambers
    name: City Chambers
    nameKo: 글래스고 시청사
    kind: landmark
    lat: 55.86099
    lng: -4.24867
    visitMinutes: 40
    description: {en: "Free tours of the marble staircases", ko: "대리석 계단을 보는 무료 투어"}
  - id: glasgow-necropolis
    name: Glasgow Necropolis
    nameKo: 네크로폴리스
    kind: viewpoint
    lat: 55.86252
    lng: -4.23111
    visitMinutes: 45
    description: {en: "A hill of Victorian tombs with a city view", ko: "시내가 보이는 언덕 묘지"}
  - id: burrell-collection
    name: Burrell Collection
    nameKo: 버렐 컬렉션
    kind: gallery
    lat: 55.83094
    lng: -4.30773
    visitMinutes: 120
    description: {en: "Tapestries and Degas in a woodland park", ko: "숲속 공원의 태피스트리와 드가"}
  - id: botanic-gardens
    name: Botanic Gardens
    nameKo: 글래스고 식물원
    kind: park
    lat: 55.88014
    lng: -4.29064
    visitMinutes: 45
    description: {en: "Tree ferns under the Kibble Palace dome", ko: "유리 돔 아래의 나무고사리"}
  - id: gallery-of-modern-art
    name: Gallery of Modern Art
    nameKo: 현대 미술관
    kind: gallery
    lat: 55.86013
    lng: -4.25238
    visitMinutes: 45
    description: {en: "The duke outside always wears a traffic cone", ko: "고깔을 쓴 동상이 지키는 미술관"}
  - id: cafe-gandolfi
    name: Café Gandolfi
    nameKo: 카페 간돌피
    kind: restaurant
    lat: 55.8582
    lng: -4.2441
    visitMinutes: 75
    description: {en: "Cullen skink and haggis at sculpted tables", ko: "훈제 대구 수프와 해기스"}
  - id: princes-square
    name: Princes Square
    nameKo: 프린스 스퀘어
    kind: departmentStore
    lat: 55.8591
    lng: -4.25438
    visitMinutes: 45
    description: {en: "An Art Nouveau court on Buchanan Street", ko: "뷰캐넌 거리의 아르누보 상가"}
  - id: buchanan-street
    name: Buchanan Street
    nameKo: 뷰캐넌 거리
    kind: shoppingStreet
    lat: 55.86068
    lng: -4.25411
    visitMinutes: 60
    description: {en: "The pedestrian heart of the Style Mile", ko: "글래스고의 중심 쇼핑가"}
