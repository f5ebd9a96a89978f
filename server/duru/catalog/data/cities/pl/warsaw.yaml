id: warsaw
name: Warsaw
nameKo: 바르샤바
localName: Warszawa
country: PL
area: central
lat: 52.2319
lng: 21.0067
timezone: Europe/Warsaw
rank: 59
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: metropolis
palette: autumn
description:
  en: Its old town was rebuilt from paintings after the war. On summer Sundays, Chopin is played free in the park.
  ko: 전쟁 뒤 옛 그림을 보고 구시가를 되살린 도시예요. 여름 일요일엔 공원에 쇼팽이 흘러요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Chopin concert, ko: 쇼팽 연주회}
  - {en: Łazienki Park, ko: 와지엔키 공원}
nearby:
  - {name: Żelazowa Wola, nameKo: 젤라조바볼라(쇼팽 생가), lat: 52.257, lng: 20.3115, travelMinutes: 75}
  - {name: Łódź, nameKo: 우치, lat: 51.7686, lng: 19.4565, travelMinutes: 80}
passInfo:
  mainStation: Warszawa Centralna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
places:
  - id: old-town-market-square
    name: Old Town Market Square
    nameKo: 구시가 광장
    kind: square
    lat: 52.2497
    lng: 21.0122
    visitMinutes: 45
    description: {en: "Rebuilt house by house around the Mermaid", ko: "인어상을 둘러싸고 되살린 광장"}
  - id: royal-castle
    name: Royal Castle
    nameKo: 바르샤바 왕궁
    kind: palace
    lat: 52.24778
    lng: 21.01417
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Restored state rooms and two Rembrandts", ko: "복원한 왕궁과 렘브란트 두 점"}
  - id: lazienki-park
    name: Łazienki Park
    nameKo: 와지엔키 공원
    kind: park
    lat: 52.21278
    lng: 21.03278
    visitMinutes: 120
    description: {en: "Peacocks and a palace on the water", ko: "공작이 거니는 물 위의 궁전"}
  - id: chopin-museum
    name: Chopin Museum
    nameKo: 쇼팽 박물관
    kind: museum
    lat: 52.23665
    lng: 21.02296
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "His last piano, letters and listening booths", ko: "쇼팽의 마지막 피아노와 편지"}
  - id: palace-of-culture-and-science
    name: Palace of Culture and Science
    nameKo: 문화 과학 궁전
    kind: viewpoint
    lat: 52.23167
    lng: 21.00639
    visitMinutes: 60
    description: {en: "Stalin's gift, with a 30th-floor terrace", ko: "30층 전망대가 있는 스탈린식 건물"}
  - id: warsaw-uprising-museum
    name: Warsaw Uprising Museum
    nameKo: 바르샤바 봉기 박물관
    kind: museum
    lat: 52.23222
    lng: 20.98083
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "The 63 days of 1944", ko: "1944년 63일간의 항쟁 기록"}
  - id: polin-museum
    name: POLIN Museum
    nameKo: 폴린 유대인 역사 박물관
    kind: museum
    lat: 52.24944
    lng: 20.99306
    visitMinutes: 150
    closedOn: [tue]
    description: {en: "A thousand years of Polish Jewish life", ko: "폴란드 유대인의 천 년 역사"}
  - id: holy-cross-church
    name: Holy Cross Church
    nameKo: 성 십자가 성당
    kind: church
    lat: 52.23861
    lng: 21.01667
    visitMinutes: 20
    description: {en: "Chopin's heart rests in a pillar", ko: "쇼팽의 심장이 묻힌 성당"}
  - id: wilanow-palace
    name: Wilanów Palace
    nameKo: 빌라누프 궁전
    kind: palace
    lat: 52.16528
    lng: 21.09028
    visitMinutes: 150
    description: {en: "A baroque palace that survived the war", ko: "전쟁을 견딘 노란 바로크 궁전"}
  - id: castle-square
    name: Castle Square
    nameKo: 잠코비 광장
    kind: square
    lat: 52.2475
    lng: 21.01361
    visitMinutes: 20
    description: {en: "Sigismund's Column at the old town's door", ko: "지그문트 왕 기둥이 선 구시가 입구"}
  - id: chopin-monument
    name: Chopin Monument
    nameKo: 쇼팽 동상
    kind: landmark
    lat: 52.21472
    lng: 21.02806
    visitMinutes: 30
    description: {en: "Free recitals on summer Sundays", ko: "여름 일요일마다 무료 연주회"}
  - id: st-annes-church
    name: St Anne's Church
    nameKo: 성 안나 성당
    kind: viewpoint
    lat: 52.24619
    lng: 21.01422
    visitMinutes: 30
    description: {en: "Its bell tower has the old town view", ko: "종탑에서 구시가가 한눈에 보여요"}
  - id: warsaw-barbican
    name: Warsaw Barbican
    nameKo: 바르바칸
    kind: landmark
    lat: 52.2506
    lng: 21.01
    visitMinutes: 15
    description: {en: "The brick gate between old and new towns", ko: "구시가와 신시가 사이의 벽돌 성문"}
  - id: copernicus-science-centre
    name: Copernicus Science Centre
    nameKo: 코페르니쿠스 과학관
    kind: museum
    lat: 52.24194
    lng: 21.02833
    visitMinutes: 180
    bookAhead: true
    description: {en: "Hundreds of experiments to try", ko: "직접 해 보는 실험이 가득한 곳"}
  - id: marie-curie-museum
    name: Marie Curie Museum
    nameKo: 퀴리 부인 박물관
    kind: museum
    lat: 52.25153
    lng: 21.00855
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The house where she was born", ko: "마리 퀴리가 태어난 집"}
  - id: national-museum
    name: National Museum
    nameKo: 바르샤바 국립 박물관
    kind: gallery
    lat: 52.23195
    lng: 21.02453
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Matejko's vast Battle of Grunwald", ko: "폴란드 역사화 대작이 있는 곳"}
  - id: university-library-garden
    name: University Library Garden
    nameKo: 대학 도서관 옥상 정원
    kind: park
    lat: 52.24239
    lng: 21.02437
    visitMinutes: 45
    description: {en: "A roof garden above the Vistula", ko: "비스와강이 보이는 옥상 정원"}
  - id: tomb-of-the-unknown-soldier
    name: Tomb of the Unknown Soldier
    nameKo: 무명용사의 묘
    kind: landmark
    lat: 52.24111
    lng: 21.01139
    visitMinutes: 20
    description: {en: "Guards change hourly by the Saxon Garden", ko: "매시 정각에 위병이 교대해요"}
  - id: st-johns-archcathedral
    name: St John's Archcathedral
    nameKo: 성 요한 대성당
    kind: church
    lat: 52.24889
    lng: 21.01361
    visitMinutes: 20
    description: {en: "Brick Gothic with summer organ concerts", ko: "여름에 오르간 연주가 열리는 성당"}
  - id: presidential-palace
    name: Presidential Palace
    nameKo: 대통령궁
    kind: landmark
    lat: 52.24278
    lng: 21.01583
    visitMinutes: 10
    description: {en: "Chopin gave his first concert here, aged 8", ko: "여덟 살 쇼팽이 첫 연주를 한 곳"}
  - id: zapiecek
    name: Zapiecek
    nameKo: 자피에체크
    kind: restaurant
    lat: 52.23645
    lng: 21.01834
    visitMinutes: 75
    description: {en: "Pierogi, boiled or pan-fried", ko: "폴란드 만두 피에로기 전문점"}
  - id: e-wedel
    name: E. Wedel
    nameKo: 베델 초콜릿 카페
    kind: cafe
    lat: 52.23331
    lng: 21.01482
    visitMinutes: 45
    description: {en: "The chocolate maker's original salon", ko: "폴란드 국민 초콜릿의 본점"}
  - id: a-blikle
    name: A. Blikle
    nameKo: 블리클레
    kind: cafe
    lat: 52.23381
    lng: 21.01887
    visitMinutes: 45
    description: {en: "Rose-jam doughnuts since 1869", ko: "1869년부터 만든 장미잼 도넛"}
  - id: hala-koszyki
    name: Hala Koszyki
    nameKo: 할라 코시키
    kind: foodMarket
    lat: 52.2222
    lng: 21.01103
    visitMinutes: 60
    description: {en: "A restored market hall of kitchens and bars", ko: "옛 시장을 고친 푸드 홀"}
  - id: bar-bambino
    name: Bar Bambino
    nameKo: 바르 밤비노
    kind: restaurant
    lat: 52.22696
    lng: 21.01801
    visitMinutes: 40
    description: {en: "A classic milk bar with canteen prices", ko: "저렴한 폴란드식 대중식당"}
  - id: u-fukiera
    name: U Fukiera
    nameKo: 우 푸키에라
    kind: restaurant
    lat: 52.24966
    lng: 21.01154
    visitMinutes: 90
    bookAhead: true
    description: {en: "Candles and old recipes on the square", ko: "구시가 광장의 고풍스러운 식당"}
  - id: pyzy-flaki-gorace
    name: Pyzy Flaki Gorące
    nameKo: 피지 플라키 고롱체
    kind: restaurant
    lat: 52.24764
    lng: 21.01156
    visitMinutes: 40
    description: {en: "Potato dumplings served in jars", ko: "유리병에 담아 주는 감자 경단"}
  - id: nowy-swiat
    name: Nowy Świat
    nameKo: 신세계 거리
    kind: shoppingStreet
    lat: 52.23497
    lng: 21.01884
    visitMinutes: 60
    description: {en: "Cafés and boutiques on the Royal Route", ko: "왕의 길을 따라 걷는 쇼핑 거리"}
  - id: zlote-tarasy
    name: Złote Tarasy
    nameKo: 즈워테 타라시
    kind: departmentStore
    lat: 52.23014
    lng: 21.00264
    visitMinutes: 60
    description: {en: "A wavy glass mall by the central station", ko: "중앙역 옆 물결 유리 지붕 쇼핑몰"}
  - id: hala-mirowska
    name: Hala Mirowska
    nameKo: 할라 미로프스카
    kind: market
    lat: 52.23883
    lng: 20.99737
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Flowers and produce at a brick market", ko: "꽃과 과일을 파는 벽돌 시장"}
  - id: vitkac
    name: Vitkac
    nameKo: 비트카츠
    kind: departmentStore
    lat: 52.23083
    lng: 21.01861
    visitMinutes: 45
    description: {en: "Luxury labels in a black granite block", ko: "검은 화강암 건물의 명품관"}
  - id: chmielna-street
    name: Chmielna Street
    nameKo: 흐미엘나 거리
    kind: shoppingStreet
    lat: 52.2329
    lng: 21.01683
    visitMinutes: 40
    description: {en: "A pedestrian lane of small shops", ko: "작은 가게가 모인 보행자 거리"}
