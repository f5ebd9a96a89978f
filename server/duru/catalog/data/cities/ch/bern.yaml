id: bern
name: Bern
nameKo: 베른
localName: Bern
aliases: [Berne]
country: CH
area: alps
lat: 46.948
lng: 7.4474
timezone: Europe/Zurich
rank: 39
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, art, shopping]
scene: river-city
palette: autumn
description:
  en: The emerald Aare wraps around an arcaded old town. The Rose Garden has the best view of it.
  ko: 에메랄드빛 아레강이 아케이드 구시가를 감싸고 흘러요. 장미 공원에서 보는 노을이 좋아요.
activities:
  - {en: Clock tower, ko: 치트글로게 시계탑}
  - {en: Rose Garden, ko: 장미 공원}
  - {en: Aare swim, ko: 아레강 수영}
nearby:
  - {name: Thun, nameKo: 툰, lat: 46.759, lng: 7.629, travelMinutes: 20}
  - {name: Fribourg, nameKo: 프리부르, lat: 46.8062, lng: 7.1627, travelMinutes: 22}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 80}
passInfo:
  mainStation: Bern
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
places:
  - id: zytglogge
    name: Zytglogge
    nameKo: 치트글로게 시계탑
    kind: landmark
    lat: 46.94806
    lng: 7.44778
    visitMinutes: 20
    description: {en: "Figures perform four minutes before the hour", ko: "정각 4분 전에 인형극이 시작돼요"}
  - id: rose-garden
    name: Rose Garden
    nameKo: 장미 공원
    kind: viewpoint
    lat: 46.9519
    lng: 7.46028
    visitMinutes: 45
    description: {en: "The whole old town inside its river loop", ko: "강이 감싼 구시가가 한눈에 보여요"}
  - id: bern-minster
    name: Bern Minster
    nameKo: 베른 대성당
    kind: church
    lat: 46.94722
    lng: 7.45139
    visitMinutes: 45
    description: {en: "Switzerland's tallest spire, open to climb", ko: "스위스에서 가장 높은 첨탑"}
  - id: bear-park
    name: Bear Park
    nameKo: 곰 공원
    kind: park
    lat: 46.94802
    lng: 7.45963
    visitMinutes: 30
    description: {en: "The city's mascots live on the riverbank", ko: "강변에 사는 베른의 상징, 곰"}
  - id: federal-palace
    name: Federal Palace
    nameKo: 연방 의사당
    kind: landmark
    lat: 46.94667
    lng: 7.44417
    visitMinutes: 30
    description: {en: "26 fountain jets, one for each canton", ko: "26개 주를 뜻하는 분수가 있는 의사당"}
  - id: einstein-house
    name: Einstein House
    nameKo: 아인슈타인 하우스
    kind: museum
    lat: 46.94767
    lng: 7.44997
    visitMinutes: 30
    description: {en: "The flat where relativity was worked out", ko: "상대성 이론이 태어난 집"}
  - id: zentrum-paul-klee
    name: Zentrum Paul Klee
    nameKo: 파울 클레 센터
    kind: gallery
    lat: 46.94917
    lng: 7.47389
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Klee's works under three steel waves", ko: "물결 지붕 아래 클레의 작품"}
  - id: bern-historical-museum
    name: Bern Historical Museum
    nameKo: 베른 역사 박물관
    kind: museum
    lat: 46.94299
    lng: 7.44933
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Burgundian tapestries and an Einstein floor", ko: "아인슈타인 전시관이 있는 박물관"}
  - id: gurten
    name: Gurten
    nameKo: 구르텐
    kind: viewpoint
    lat: 46.9172
    lng: 7.44361
    visitMinutes: 120
    description: {en: "A funicular to lawns facing the Alps", ko: "푸니쿨라로 오르는 알프스 전망 언덕"}
  - id: kunstmuseum-bern
    name: Kunstmuseum Bern
    nameKo: 베른 미술관
    kind: gallery
    lat: 46.95111
    lng: 7.44333
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Hodler, Picasso and the Gurlitt bequest", ko: "호들러와 피카소를 만나는 곳"}
  - id: nydegg-bridge
    name: Nydegg Bridge
    nameKo: 니데크 다리
    kind: viewpoint
    lat: 46.94833
    lng: 7.45889
    visitMinutes: 15
    description: {en: "Look down on the green Aare and red roofs", ko: "초록 강물과 붉은 지붕이 보이는 다리"}
  - id: munsterplattform
    name: Münsterplattform
    nameKo: 대성당 테라스
    kind: park
    lat: 46.94679
    lng: 7.45183
    visitMinutes: 20
    description: {en: "A chestnut terrace high above the weir", ko: "강이 내려다보이는 밤나무 쉼터"}
  - id: kafigturm
    name: Käfigturm
    nameKo: 감옥탑
    kind: landmark
    lat: 46.94816
    lng: 7.44394
    visitMinutes: 10
    description: {en: "Trams run through the old prison tower", ko: "트램이 통과하는 옛 감옥 탑"}
  - id: ogre-fountain
    name: Ogre Fountain
    nameKo: 식인귀 분수
    kind: landmark
    lat: 46.94848
    lng: 7.4475
    visitMinutes: 10
    description: {en: "A 16th-century giant eating children", ko: "아이를 삼키는 16세기 거인상"}
  - id: museum-of-communication
    name: Museum of Communication
    nameKo: 통신 박물관
    kind: museum
    lat: 46.94186
    lng: 7.45004
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Hands-on, from mail coaches to hacking", ko: "우편 마차부터 해킹까지 체험해요"}
  - id: bern-town-hall
    name: Bern Town Hall
    nameKo: 베른 시청
    kind: landmark
    lat: 46.94873
    lng: 7.45239
    visitMinutes: 10
    description: {en: "A Gothic hall with a double staircase", ko: "양쪽 계단이 있는 고딕 청사"}
  - id: natural-history-museum
    name: Natural History Museum
    nameKo: 자연사 박물관
    kind: museum
    lat: 46.94214
    lng: 7.44891
    visitMinutes: 90
    description: {en: "Giant crystals and Barry the rescue dog", ko: "구조견 배리와 거대한 수정"}
  - id: dahlholzli-zoo
    name: Dählhölzli Zoo
    nameKo: 델횔츨리 동물원
    localName: Tierpark Bern
    kind: amusement
    lat: 46.9344
    lng: 7.44972
    visitMinutes: 120
    description: {en: "Northern animals in riverside woods", ko: "강변 숲속의 동물원"}
  - id: fountain-of-justice
    name: Fountain of Justice
    nameKo: 정의의 분수
    kind: landmark
    lat: 46.94828
    lng: 7.45406
    visitMinutes: 10
    description: {en: "Blindfolded Justice, carved in 1543", ko: "1543년에 세운 정의의 여신상"}
  - id: kornhauskeller
    name: Kornhauskeller
    nameKo: 코른하우스켈러
    kind: restaurant
    lat: 46.949
    lng: 7.4473
    visitMinutes: 90
    description: {en: "Bernese platters in a frescoed granary vault", ko: "벽화 가득한 옛 곡물 창고 식당"}
  - id: altes-tramdepot
    name: Altes Tramdepot
    nameKo: 알테스 트램데포
    kind: restaurant
    lat: 46.94751
    lng: 7.45965
    visitMinutes: 75
    description: {en: "House-brewed beer beside the bears", ko: "곰 공원 옆 수제 맥줏집"}
  - id: restaurant-rosengarten
    name: Restaurant Rosengarten
    nameKo: 로젠가르텐 레스토랑
    kind: restaurant
    lat: 46.9519
    lng: 7.46028
    visitMinutes: 75
    description: {en: "Dinner with the sunset over the old town", ko: "구시가 노을을 보며 하는 식사"}
  - id: lotschberg
    name: Lötschberg
    nameKo: 뢰치베르크
    kind: restaurant
    lat: 46.9491
    lng: 7.44544
    visitMinutes: 75
    description: {en: "Fondue, raclette and Swiss wines", ko: "퐁뒤와 라클레트, 스위스 와인"}
  - id: harmonie
    name: Harmonie
    nameKo: 하모니
    kind: restaurant
    lat: 46.94759
    lng: 7.44826
    visitMinutes: 75
    description: {en: "Fondue in a room unchanged for a century", ko: "백 년 된 식당의 치즈 퐁뒤"}
  - id: einstein-cafe
    name: Einstein Café
    nameKo: 아인슈타인 카페
    kind: cafe
    lat: 46.94767
    lng: 7.44997
    visitMinutes: 45
    description: {en: "Coffee right below Einstein's flat", ko: "아인슈타인의 집 아래층 카페"}
  - id: zunft-zu-webern
    name: Zunft zu Webern
    nameKo: 춘프트 추 베베른
    kind: restaurant
    lat: 46.94833
    lng: 7.45291
    visitMinutes: 75
    description: {en: "Rösti in the weavers' guildhall", ko: "직조공 길드 회관의 뢰스티"}
  - id: kramgasse
    name: Kramgasse
    nameKo: 크람 거리
    kind: shoppingStreet
    lat: 46.9479
    lng: 7.4505
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Arcades with shops down in the cellars", ko: "지하 창고까지 가게인 아케이드 거리"}
  - id: marktgasse
    name: Marktgasse
    nameKo: 마르크트 거리
    kind: shoppingStreet
    lat: 46.948
    lng: 7.44567
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "High-street names under covered walks", ko: "비 와도 걷기 좋은 쇼핑 아케이드"}
  - id: bern-weekly-market
    name: Bern Weekly Market
    nameKo: 베른 주간 시장
    kind: market
    lat: 46.94779
    lng: 7.4437
    visitMinutes: 45
    closedOn: [mon, wed, thu, fri, sun]
    description: {en: "Farm stalls, Tuesday and Saturday mornings", ko: "화·토요일 아침의 농산물 장터"}
  - id: waisenhausplatz-market
    name: Waisenhausplatz Market
    nameKo: 바이젠하우스 광장 시장
    kind: market
    lat: 46.94873
    lng: 7.44388
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Craft and clothing stalls near the station", ko: "역 근처의 공예품·잡화 노점"}
