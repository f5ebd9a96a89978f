id: basel
name: Basel
nameKo: 바젤
localName: Basel
aliases: [Bâle]
country: CH
area: alps
lat: 47.5581
lng: 7.5878
timezone: Europe/Zurich
rank: 93
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [art, history]
scene: river-city
palette: sunrise
description:
  en: Some forty museums crowd a Rhine bend where three countries meet. In summer, locals drift home down the river.
  ko: 세 나라가 만나는 라인강 변의 미술관 도시예요. 여름이면 사람들이 강물을 타고 퇴근해요.
activities:
  - {en: Fondation Beyeler, ko: 바이엘러 미술관}
  - {en: Vitra Campus, ko: 비트라 캠퍼스}
  - {en: Rhine ferry, ko: 라인강 나룻배}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0808, lng: 7.3558, travelMinutes: 45}
  - {name: Freiburg, nameKo: 프라이부르크, lat: 47.9955, lng: 7.8522, travelMinutes: 40}
passInfo:
  mainStation: Basel SBB
  passes: [eurailGlobal, swissTravel, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
places:
  - id: basel-minster
    name: Basel Minster
    nameKo: 바젤 대성당
    kind: church
    lat: 47.55639
    lng: 7.5925
    visitMinutes: 45
    description: {en: "Red sandstone, with Erasmus's tomb", ko: "에라스뮈스가 잠든 붉은 사암 성당"}
  - id: fondation-beyeler
    name: Fondation Beyeler
    nameKo: 바이엘러 미술관
    kind: gallery
    lat: 47.58806
    lng: 7.65111
    visitMinutes: 150
    description: {en: "Monet's lilies beside a real pond", ko: "연못 옆에 걸린 모네의 수련"}
  - id: kunstmuseum-basel
    name: Kunstmuseum Basel
    nameKo: 바젤 미술관
    kind: gallery
    lat: 47.55417
    lng: 7.59417
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Holbein to Picasso; public since 1661", ko: "홀바인부터 피카소까지"}
  - id: vitra-campus
    name: Vitra Campus
    nameKo: 비트라 캠퍼스
    kind: museum
    lat: 47.60278
    lng: 7.61806
    visitMinutes: 180
    description: {en: "Gehry, Hadid and Ando, just inside Germany", ko: "건축 거장들이 지은 가구 단지"}
  - id: basel-town-hall
    name: Basel Town Hall
    nameKo: 바젤 시청
    kind: landmark
    lat: 47.5583
    lng: 7.58833
    visitMinutes: 20
    description: {en: "A blood-red front and painted courtyard", ko: "새빨간 외벽과 벽화 안뜰"}
  - id: museum-tinguely
    name: Museum Tinguely
    nameKo: 팅겔리 미술관
    kind: gallery
    lat: 47.55917
    lng: 7.61222
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Press a button and the sculptures clatter", ko: "버튼을 누르면 움직이는 기계 조각"}
  - id: middle-bridge
    name: Middle Bridge
    nameKo: 미틀레레 다리
    kind: landmark
    lat: 47.56
    lng: 7.58972
    visitMinutes: 15
    description: {en: "A Rhine crossing since 1226", ko: "1226년부터 라인강을 이은 다리"}
  - id: spalentor
    name: Spalentor
    nameKo: 슈팔렌 문
    kind: landmark
    lat: 47.5581
    lng: 7.58139
    visitMinutes: 15
    description: {en: "The grandest gate of the old walls", ko: "가장 아름답게 남은 중세 성문"}
  - id: tinguely-fountain
    name: Tinguely Fountain
    nameKo: 팅겔리 분수
    kind: landmark
    lat: 47.5537
    lng: 7.5906
    visitMinutes: 15
    description: {en: "Ten machines splashing where a stage stood", ko: "물장난하는 기계 열 대"}
  - id: basel-paper-mill
    name: Basel Paper Mill
    nameKo: 종이 박물관
    kind: museum
    lat: 47.555
    lng: 7.604
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Make and print your own sheet", ko: "종이를 직접 뜨고 인쇄해 봐요"}
  - id: basel-zoo
    name: Basel Zoo
    nameKo: 바젤 동물원
    kind: amusement
    lat: 47.54734
    lng: 7.57876
    visitMinutes: 180
    description: {en: "Switzerland's oldest, close to the station", ko: "역에서 가까운 스위스 최초 동물원"}
  - id: toy-worlds-museum
    name: Toy Worlds Museum
    nameKo: 장난감 박물관
    kind: museum
    lat: 47.55401
    lng: 7.58913
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Thousands of teddy bears", ko: "테디 베어 수천 마리"}
  - id: three-countries-corner
    name: Three Countries Corner
    nameKo: 삼국 국경 지점
    localName: Dreiländereck
    kind: landmark
    lat: 47.5885
    lng: 7.58977
    visitMinutes: 30
    description: {en: "Where Switzerland meets France and Germany", ko: "스위스, 프랑스, 독일이 만나는 곳"}
  - id: historical-museum
    name: Historical Museum
    nameKo: 바젤 역사 박물관
    kind: museum
    lat: 47.55446
    lng: 7.59059
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The Dance of Death in a friars' church", ko: "옛 수도원 교회 속 중세 유물"}
  - id: kunsthalle-basel
    name: Kunsthalle Basel
    nameKo: 쿤스트할레 바젤
    kind: gallery
    lat: 47.55389
    lng: 7.59083
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Emerging artists, often shown here first", ko: "신진 작가를 먼저 소개하는 곳"}
  - id: museum-of-cultures
    name: Museum of Cultures
    nameKo: 문화 박물관
    kind: museum
    lat: 47.55722
    lng: 7.59083
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Ethnography under a folded tile roof", ko: "접힌 지붕 아래의 민속 컬렉션"}
  - id: augusta-raurica
    name: Augusta Raurica
    nameKo: 아우구스타 라우리카
    kind: ruins
    lat: 47.53319
    lng: 7.72229
    visitMinutes: 180
    isExcursion: true
    description: {en: "A Roman theatre and a silver hoard", ko: "로마 극장과 은 보물이 남은 유적"}
  - id: elisabethenkirche
    name: Elisabethenkirche
    nameKo: 엘리자베텐 교회
    kind: church
    lat: 47.5528
    lng: 7.59111
    visitMinutes: 20
    description: {en: "Neo-Gothic, with a café in its porch", ko: "카페가 들어선 네오고딕 교회"}
  - id: st-alban-gate
    name: St Alban Gate
    nameKo: 장크트 알반 성문
    kind: district
    lat: 47.55324
    lng: 7.60321
    visitMinutes: 45
    description: {en: "Entrance to a quiet quarter of mill streams", ko: "물길이 흐르는 조용한 옛 동네 입구"}
  - id: antikenmuseum
    name: Antikenmuseum
    nameKo: 고대 미술 박물관
    kind: museum
    lat: 47.55438
    lng: 7.59325
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Greek vases and Egyptian art", ko: "그리스 도기와 이집트 미술"}
  - id: markthalle-basel
    name: Markthalle Basel
    nameKo: 마르크트할레
    kind: foodMarket
    lat: 47.54944
    lng: 7.58722
    visitMinutes: 60
    description: {en: "World food stalls under a concrete dome", ko: "거대한 돔 아래 세계 음식 노점"}
  - id: gifthuttli
    name: Gifthüttli
    nameKo: 기프트휘틀리
    kind: restaurant
    lat: 47.55816
    lng: 7.58685
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Cordon bleu in many fillings", ko: "속을 골라 먹는 코르동 블뢰"}
  - id: lowenzorn
    name: Löwenzorn
    nameKo: 뢰벤초른
    kind: restaurant
    lat: 47.55676
    lng: 7.5862
    visitMinutes: 75
    description: {en: "Swiss dishes in a hidden courtyard", ko: "숨은 안뜰에서 먹는 스위스 요리"}
  - id: restaurant-kunsthalle
    name: Restaurant Kunsthalle
    nameKo: 레스토랑 쿤스트할레
    kind: restaurant
    lat: 47.55367
    lng: 7.59099
    visitMinutes: 90
    description: {en: "Murals inside, chestnut trees outside", ko: "벽화 홀과 밤나무 정원의 식당"}
  - id: walliser-kanne
    name: Walliser Kanne
    nameKo: 발리저 칸네
    kind: restaurant
    lat: 47.55584
    lng: 7.58857
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Valais fondue and raclette", ko: "발레 지방식 퐁뒤와 라클레트"}
  - id: brotlibar
    name: Brötlibar
    nameKo: 브뢰틀리바
    kind: restaurant
    lat: 47.5549
    lng: 7.58875
    visitMinutes: 25
    description: {en: "Open sandwiches, picked from the counter", ko: "골라 담는 오픈 샌드위치"}
  - id: hasenburg
    name: Hasenburg
    nameKo: 하젠부르크
    kind: restaurant
    lat: 47.55809
    lng: 7.58669
    visitMinutes: 75
    description: {en: "Liver and rösti in an old tavern", ko: "오래된 주점의 간 요리와 뢰스티"}
  - id: marktplatz-market
    name: Marktplatz Market
    nameKo: 마르크트 광장 시장
    kind: market
    lat: 47.55825
    lng: 7.58772
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Morning stalls before the red town hall", ko: "붉은 시청 앞 아침 장터"}
  - id: freie-strasse
    name: Freie Strasse
    nameKo: 프라이에 거리
    kind: shoppingStreet
    lat: 47.55646
    lng: 7.58958
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The main run of fashion and watches", ko: "패션과 시계 매장의 중심가"}
  - id: spalenberg
    name: Spalenberg
    nameKo: 슈팔렌베르크
    kind: shoppingStreet
    lat: 47.557
    lng: 7.5855
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A sloping lane of independent shops", ko: "개성 있는 가게가 모인 언덕길"}
  - id: lackerli-huus
    name: Läckerli Huus
    nameKo: 레컬리 후스
    kind: store
    lat: 47.5559
    lng: 7.5884
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "Basel's honey-spice biscuits in tins", ko: "바젤 명물 꿀 향신료 과자"}
