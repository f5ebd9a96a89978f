id: dublin
name: Dublin
nameKo: 더블린
localName: Dublin
aliases: [Baile Átha Cliath]
country: IE
area: western
lat: 53.3472
lng: -6.2592
timezone: Europe/Dublin
rank: 107
nights: {min: 2, usual: 3, max: 4}
bestMonths: [3, 5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, history, art]
scene: river-city
palette: autumn
description:
  en: Writers, Georgian doors and a pub on every corner. The fiddles start once the stout has settled.
  ko: 문학과 흑맥주, 거리 음악의 도시예요. 저녁이면 펍마다 라이브 연주가 시작돼요.
activities:
  - {en: Guinness Storehouse, ko: 기네스 스토어하우스}
  - {en: Trinity College, ko: 트리니티 칼리지}
  - {en: Temple Bar, ko: 템플 바}
nearby:
  - {name: Howth, nameKo: 호스, lat: 53.3878, lng: -6.0653, travelMinutes: 30}
  - {name: Glendalough, nameKo: 글렌달록, lat: 53.0103, lng: -6.3275, travelMinutes: 80}
passInfo:
  mainStation: Dublin Heuston
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
places:
  - id: guinness-storehouse
    name: Guinness Storehouse
    nameKo: 기네스 스토어하우스
    kind: museum
    lat: 53.34187
    lng: -6.28671
    visitMinutes: 120
    bookAhead: true
    description: {en: "Ends with a pint above the rooftops", ko: "전망 바에서 마시는 기네스 한 잔"}
  - id: trinity-college
    name: Trinity College
    nameKo: 트리니티 칼리지
    kind: landmark
    lat: 53.3439
    lng: -6.2569
    visitMinutes: 90
    bookAhead: true
    description: {en: "Home of the illuminated Book of Kells", ko: "켈스의 서를 간직한 대학"}
  - id: temple-bar
    name: Temple Bar
    nameKo: 템플 바
    kind: district
    lat: 53.34559
    lng: -6.26278
    visitMinutes: 60
    description: {en: "Cobbles, red pubs and music all day", ko: "온종일 음악이 흐르는 펍 거리"}
  - id: st-patricks-cathedral
    name: St Patrick's Cathedral
    nameKo: 세인트 패트릭 대성당
    kind: church
    lat: 53.33944
    lng: -6.27139
    visitMinutes: 45
    description: {en: "Jonathan Swift was dean and lies here", ko: "걸리버 여행기 작가가 잠든 성당"}
  - id: kilmainham-gaol
    name: Kilmainham Gaol
    nameKo: 킬메이넘 감옥
    kind: museum
    lat: 53.34167
    lng: -6.30944
    visitMinutes: 90
    bookAhead: true
    description: {en: "Where the 1916 rebels were held", ko: "독립운동가들이 갇혔던 감옥"}
  - id: dublin-castle
    name: Dublin Castle
    nameKo: 더블린성
    kind: castle
    lat: 53.34311
    lng: -6.26739
    visitMinutes: 60
    description: {en: "The seat of British rule for 700 years", ko: "700년 영국 통치의 중심"}
  - id: christ-church-cathedral
    name: Christ Church Cathedral
    nameKo: 크라이스트처치 대성당
    kind: church
    lat: 53.34306
    lng: -6.27139
    visitMinutes: 45
    description: {en: "A vast crypt with a mummified cat and rat", ko: "넓은 중세 지하 묘가 있는 성당"}
  - id: st-stephens-green
    name: St Stephen's Green
    nameKo: 세인트 스티븐스 그린
    kind: park
    lat: 53.33806
    lng: -6.25917
    visitMinutes: 40
    description: {en: "A Victorian park at the top of Grafton Street", ko: "쇼핑 거리 끝의 연못 공원"}
  - id: hapenny-bridge
    name: Ha'penny Bridge
    nameKo: 하페니 다리
    kind: landmark
    lat: 53.3461
    lng: -6.263
    visitMinutes: 10
    description: {en: "The white iron footbridge of 1816", ko: "1816년에 놓은 하얀 철교"}
  - id: national-gallery-of-ireland
    name: National Gallery of Ireland
    nameKo: 아일랜드 국립 미술관
    kind: gallery
    lat: 53.34091
    lng: -6.25255
    visitMinutes: 90
    description: {en: "A Caravaggio and a Vermeer, free", ko: "무료로 보는 카라바조"}
  - id: national-museum-of-archaeology
    name: National Museum of Archaeology
    nameKo: 국립 고고학 박물관
    kind: museum
    lat: 53.34028
    lng: -6.255
    visitMinutes: 90
    description: {en: "Celtic gold and bodies from the bogs", ko: "켈트 황금 유물과 습지 미라"}
  - id: jameson-distillery-bow-st
    name: Jameson Distillery Bow St.
    nameKo: 제임슨 증류소
    kind: museum
    lat: 53.34817
    lng: -6.27681
    visitMinutes: 75
    bookAhead: true
    description: {en: "Compare three whiskeys at the original site", ko: "옛 증류소에서 하는 위스키 시음"}
  - id: epic-the-irish-emigration-museum
    name: EPIC The Irish Emigration Museum
    nameKo: 에픽 이민 박물관
    kind: museum
    lat: 53.348
    lng: -6.248
    visitMinutes: 90
    description: {en: "Why the Irish left, and where they went", ko: "세계로 떠난 아일랜드인의 이야기"}
  - id: phoenix-park
    name: Phoenix Park
    nameKo: 피닉스 파크
    kind: park
    lat: 53.35579
    lng: -6.32979
    visitMinutes: 90
    description: {en: "Wild deer roam a huge walled park", ko: "사슴이 뛰노는 거대한 공원"}
  - id: chester-beatty
    name: Chester Beatty
    nameKo: 체스터 비티 도서관
    kind: museum
    lat: 53.342
    lng: -6.267
    visitMinutes: 60
    description: {en: "Rare manuscripts from across Asia, free", ko: "무료로 보는 희귀 필사본"}
  - id: howth-head
    name: Howth Head
    nameKo: 호스 절벽 길
    kind: nature
    lat: 53.37319
    lng: -6.07002
    visitMinutes: 210
    isExcursion: true
    description: {en: "A cliff loop and seafood at the end of the DART", ko: "전철로 가는 바닷가 절벽 산책"}
  - id: the-spire
    name: The Spire
    nameKo: 더블린 첨탑
    kind: landmark
    lat: 53.34972
    lng: -6.26028
    visitMinutes: 10
    description: {en: "A 120 m steel needle; the usual meeting point", ko: "약속 장소가 되는 120m 바늘 탑"}
  - id: merrion-square
    name: Merrion Square
    nameKo: 메리언 스퀘어
    kind: park
    lat: 53.33972
    lng: -6.24917
    visitMinutes: 30
    description: {en: "Georgian doors and a lounging Oscar Wilde", ko: "색색의 문과 오스카 와일드 상"}
  - id: molly-malone-statue
    name: Molly Malone Statue
    nameKo: 몰리 말론 동상
    kind: landmark
    lat: 53.34375
    lng: -6.2609
    visitMinutes: 10
    description: {en: "The fishmonger of the city's anthem", ko: "더블린 노래 속 생선 장수"}
  - id: gpo-museum
    name: GPO Museum
    nameKo: 중앙 우체국 박물관
    kind: museum
    lat: 53.3495
    lng: -6.2605
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Headquarters of the 1916 Easter Rising", ko: "1916년 부활절 봉기의 본부"}
  - id: irish-museum-of-modern-art
    name: Irish Museum of Modern Art
    nameKo: 아일랜드 현대 미술관
    kind: gallery
    lat: 53.3429
    lng: -6.3
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "New art in a 17th-century soldiers' hospital", ko: "17세기 병원 건물의 현대 미술"}
  - id: glasnevin-cemetery
    name: Glasnevin Cemetery
    nameKo: 글래스네빈 묘지
    kind: landmark
    lat: 53.37222
    lng: -6.27778
    visitMinutes: 90
    description: {en: "Guided stories of the nation's founders", ko: "독립 영웅들이 잠든 묘지"}
  - id: the-brazen-head
    name: The Brazen Head
    nameKo: 브레이즌 헤드
    kind: bar
    lat: 53.345
    lng: -6.2764
    visitMinutes: 60
    description: {en: "Stew and ballads in a famously old inn", ko: "스튜와 노래가 있는 오래된 펍"}
  - id: bewleys-cafe
    name: Bewley's Café
    nameKo: 뷸리스
    kind: cafe
    lat: 53.3417
    lng: -6.2604
    visitMinutes: 45
    description: {en: "Tea under Harry Clarke's stained glass", ko: "스테인드글라스 아래의 티타임"}
  - id: gallaghers-boxty-house
    name: Gallagher's Boxty House
    nameKo: 박스티 하우스
    kind: restaurant
    lat: 53.3457
    lng: -6.2621
    visitMinutes: 75
    description: {en: "Irish potato pancakes and stew", ko: "감자전 박스티와 아이리시 스튜"}
  - id: the-cobblestone
    name: The Cobblestone
    nameKo: 코블스톤
    kind: bar
    lat: 53.3498
    lng: -6.2778
    visitMinutes: 60
    description: {en: "Traditional sessions played for the love of it", ko: "진짜 전통 음악을 듣는 펍"}
  - id: the-long-hall
    name: The Long Hall
    nameKo: 롱 홀
    kind: bar
    lat: 53.3418
    lng: -6.2653
    visitMinutes: 60
    description: {en: "Mirrors and mahogany from the 1880s", ko: "거울과 마호가니의 빅토리아 펍"}
  - id: butlers-chocolate-cafe
    name: Butlers Chocolate Café
    nameKo: 버틀러스
    kind: cafe
    lat: 53.34704
    lng: -6.26324
    visitMinutes: 20
    description: {en: "A free chocolate with every hot drink", ko: "음료마다 초콜릿 한 알을 줘요"}
  - id: grafton-street
    name: Grafton Street
    nameKo: 그래프턴 거리
    kind: shoppingStreet
    lat: 53.34162
    lng: -6.2602
    visitMinutes: 60
    description: {en: "The buskers' street from the film Once", ko: "영화 원스의 버스킹 거리"}
  - id: georges-street-arcade
    name: George's Street Arcade
    nameKo: 조지 스트리트 아케이드
    kind: market
    lat: 53.34262
    lng: -6.26435
    visitMinutes: 30
    description: {en: "Records and vintage in a red-brick market", ko: "붉은 벽돌 시장의 음반과 빈티지"}
  - id: kilkenny-design
    name: Kilkenny Design
    nameKo: 킬케니 디자인
    kind: store
    lat: 53.3422
    lng: -6.2552
    visitMinutes: 30
    description: {en: "Irish knitwear, pottery and jewellery", ko: "아일랜드 니트와 도자기"}
  - id: powerscourt-centre
    name: Powerscourt Centre
    nameKo: 파워스코트 센터
    kind: departmentStore
    lat: 53.3422
    lng: -6.2619
    visitMinutes: 40
    description: {en: "Boutiques around a Georgian courtyard", ko: "18세기 저택 안뜰의 부티크"}
