id: krakow
name: Kraków
nameKo: 크라쿠프
localName: Kraków
aliases: [크라코프, 크라카우, Cracow]
country: PL
area: central
lat: 50.0617
lng: 19.9373
timezone: Europe/Warsaw
rank: 58
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, food, nightlife]
scene: old-town
palette: golden
description:
  en: Poland's old royal capital came through the war intact. A bugle still sounds over its great square every hour.
  ko: 전쟁의 파괴를 비껴간 폴란드의 옛 수도예요. 중앙 광장에는 매시간 나팔 소리가 울려요.
activities:
  - {en: Wawel Castle, ko: 바벨성}
  - {en: Main Square, ko: 중앙 광장}
  - {en: Salt mine, ko: 비엘리치카 소금 광산}
nearby:
  - {name: Oświęcim, nameKo: 오시비엥침(아우슈비츠), lat: 50.0344, lng: 19.2104, travelMinutes: 75}
  - {name: Wieliczka, nameKo: 비엘리치카, lat: 49.9874, lng: 20.0647, travelMinutes: 25}
  - {name: Zakopane, nameKo: 자코파네, lat: 49.2969, lng: 19.9506, travelMinutes: 130}
passInfo:
  mainStation: Kraków Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
places:
  - id: main-market-square
    name: Main Market Square
    nameKo: 중앙 광장
    kind: square
    lat: 50.06167
    lng: 19.93722
    visitMinutes: 45
    description: {en: "A medieval square 200 m on each side", ko: "한 변이 200m인 중세 광장"}
  - id: wawel-castle
    name: Wawel Castle
    nameKo: 바벨성
    kind: castle
    lat: 50.0544
    lng: 19.9366
    visitMinutes: 150
    description: {en: "Royal rooms round a Renaissance courtyard", ko: "폴란드 왕들이 살던 언덕 위의 성"}
  - id: st-marys-basilica
    name: St Mary's Basilica
    nameKo: 성모 승천 성당
    kind: church
    lat: 50.06167
    lng: 19.93917
    visitMinutes: 40
    description: {en: "A carved altar, and the hourly bugle call", ko: "매시 나팔이 울리는 목조 제단 성당"}
  - id: wieliczka-salt-mine
    name: Wieliczka Salt Mine
    nameKo: 비엘리치카 소금 광산
    kind: landmark
    lat: 49.98305
    lng: 20.05566
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "A chapel carved from salt, 100 m down", ko: "지하 100m에 소금으로 깎은 성당"}
  - id: auschwitz-birkenau
    name: Auschwitz-Birkenau
    nameKo: 아우슈비츠 수용소
    kind: museum
    lat: 50.03583
    lng: 19.17833
    visitMinutes: 420
    bookAhead: true
    isExcursion: true
    description: {en: "The camp memorial; entry must be reserved", ko: "예약이 필요한 홀로코스트의 현장"}
  - id: wawel-cathedral
    name: Wawel Cathedral
    nameKo: 바벨 대성당
    kind: church
    lat: 50.05464
    lng: 19.93542
    visitMinutes: 60
    description: {en: "Royal tombs and the Sigismund Bell", ko: "왕들의 무덤과 지그문트 종"}
  - id: kazimierz
    name: Kazimierz
    nameKo: 카지미에시
    kind: district
    lat: 50.05167
    lng: 19.94472
    visitMinutes: 120
    description: {en: "The old Jewish quarter, now full of bars", ko: "카페와 바가 모인 옛 유대인 지구"}
  - id: schindlers-factory
    name: Schindler's Factory
    nameKo: 쉰들러 공장
    kind: museum
    lat: 50.04745
    lng: 19.9617
    visitMinutes: 120
    bookAhead: true
    description: {en: "The city under occupation, room by room", ko: "쉰들러 리스트의 실제 무대"}
  - id: czartoryski-museum
    name: Czartoryski Museum
    nameKo: 차르토리스키 미술관
    kind: gallery
    lat: 50.06464
    lng: 19.93997
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Leonardo's Lady with an Ermine", ko: "다빈치의 담비를 안은 여인"}
  - id: rynek-underground
    name: Rynek Underground
    nameKo: 광장 지하 박물관
    kind: museum
    lat: 50.062
    lng: 19.9382
    visitMinutes: 75
    bookAhead: true
    description: {en: "Medieval streets beneath the square", ko: "광장 아래에 묻힌 중세 거리"}
  - id: barbican
    name: Barbican
    nameKo: 바르바칸
    kind: landmark
    lat: 50.06553
    lng: 19.94166
    visitMinutes: 20
    description: {en: "A round brick outwork with seven turrets", ko: "작은 탑 일곱 개의 원형 요새"}
  - id: st-florians-gate
    name: St Florian's Gate
    nameKo: 플로리안 문
    kind: landmark
    lat: 50.06472
    lng: 19.94139
    visitMinutes: 10
    description: {en: "The Royal Road's entrance to the old town", ko: "왕의 길이 시작되는 성문"}
  - id: collegium-maius
    name: Collegium Maius
    nameKo: 콜레기움 마이우스
    kind: museum
    lat: 50.06174
    lng: 19.93376
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The Gothic college of Copernicus", ko: "코페르니쿠스가 공부한 대학"}
  - id: planty-park
    name: Planty Park
    nameKo: 플란티 공원
    kind: park
    lat: 50.06556
    lng: 19.94
    visitMinutes: 45
    description: {en: "A green ring where the walls stood", ko: "성벽 자리를 따라 도는 녹지"}
  - id: wawel-dragon
    name: Wawel Dragon
    nameKo: 바벨 용 동상
    kind: landmark
    lat: 50.05306
    lng: 19.93333
    visitMinutes: 10
    description: {en: "It breathes real fire every few minutes", ko: "몇 분마다 진짜 불을 뿜어요"}
  - id: saints-peter-and-paul-church
    name: Saints Peter and Paul Church
    nameKo: 성 베드로와 바오로 성당
    kind: church
    lat: 50.05694
    lng: 19.93889
    visitMinutes: 20
    description: {en: "Twelve apostles line the fence", ko: "열두 사도상이 늘어선 성당"}
  - id: franciscan-church
    name: Franciscan Church
    nameKo: 프란치스코 성당
    kind: church
    lat: 50.05913
    lng: 19.93573
    visitMinutes: 20
    description: {en: "Wyspiański's Art Nouveau windows", ko: "아르누보 스테인드글라스의 걸작"}
  - id: ghetto-heroes-square
    name: Ghetto Heroes Square
    nameKo: 게토 영웅 광장
    kind: square
    lat: 50.04672
    lng: 19.95444
    visitMinutes: 20
    description: {en: "Empty chairs mark the deportations", ko: "빈 의자로 희생자를 기리는 광장"}
  - id: kosciuszko-mound
    name: Kościuszko Mound
    nameKo: 코시치우슈코 언덕
    kind: viewpoint
    lat: 50.0549
    lng: 19.89328
    visitMinutes: 75
    description: {en: "A spiral path up a hand-built hill", ko: "나선 길로 오르는 인공 언덕"}
  - id: old-synagogue
    name: Old Synagogue
    nameKo: 구 시나고그
    kind: museum
    lat: 50.05139
    lng: 19.94857
    visitMinutes: 40
    description: {en: "Poland's oldest surviving synagogue", ko: "폴란드에 남은 가장 오래된 회당"}
  - id: town-hall-tower
    name: Town Hall Tower
    nameKo: 구시청사 탑
    kind: viewpoint
    lat: 50.06147
    lng: 19.93647
    visitMinutes: 30
    description: {en: "All that is left of the town hall", ko: "옛 시청에서 홀로 남은 탑"}
  - id: pod-wawelem
    name: Pod Wawelem
    nameKo: 포드 바벨렘
    kind: restaurant
    lat: 50.0546
    lng: 19.93934
    visitMinutes: 75
    description: {en: "Huge pork knuckles beside the castle", ko: "성 아래에서 먹는 푸짐한 골롱카"}
  - id: starka
    name: Starka
    nameKo: 스타르카
    kind: restaurant
    lat: 50.05066
    lng: 19.9444
    visitMinutes: 75
    bookAhead: true
    description: {en: "Polish classics and house-flavoured vodka", ko: "폴란드 요리와 수제 과일 보드카"}
  - id: plac-nowy
    name: Plac Nowy
    nameKo: 노비 광장
    kind: foodMarket
    lat: 50.05173
    lng: 19.94495
    visitMinutes: 30
    description: {en: "Foot-long zapiekanka from the rotunda", ko: "긴 바게트 피자 자피에칸카 골목"}
  - id: e-wedel
    name: E. Wedel
    nameKo: 베델 초콜릿 카페
    kind: cafe
    lat: 50.06226
    lng: 19.93887
    visitMinutes: 45
    description: {en: "Thick drinking chocolate on the square", ko: "광장에서 마시는 진한 핫초콜릿"}
  - id: wierzynek
    name: Wierzynek
    nameKo: 비에지네크
    kind: restaurant
    lat: 50.06049
    lng: 19.93728
    visitMinutes: 120
    bookAhead: true
    description: {en: "Named for a royal feast of 1364", ko: "1364년 왕의 연회에서 비롯된 식당"}
  - id: jama-michalika
    name: Jama Michalika
    nameKo: 야마 미할리카
    kind: cafe
    lat: 50.06406
    lng: 19.94091
    visitMinutes: 45
    description: {en: "An Art Nouveau artists' cabaret café", ko: "예술가들이 꾸민 아르누보 카페"}
  - id: blue-nyska-sausages
    name: Blue Nyska Sausages
    nameKo: 파란 밴 소시지
    kind: restaurant
    lat: 50.0585
    lng: 19.9485
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Wood-grilled sausage from a van, at night", ko: "밤에만 나오는 장작 구이 소시지"}
  - id: alchemia
    name: Alchemia
    nameKo: 알헤미아
    kind: bar
    lat: 50.05215
    lng: 19.94493
    visitMinutes: 60
    description: {en: "A candlelit bar in Kazimierz", ko: "촛불만 켜 둔 카지미에시의 바"}
  - id: cloth-hall
    name: Cloth Hall
    nameKo: 직물 회관
    kind: market
    lat: 50.06168
    lng: 19.93738
    visitMinutes: 45
    description: {en: "Amber and woodcraft in a Renaissance hall", ko: "호박과 목공예품을 파는 옛 시장"}
  - id: florianska-street
    name: Floriańska Street
    nameKo: 플로리안스카 거리
    kind: shoppingStreet
    lat: 50.06342
    lng: 19.94027
    visitMinutes: 45
    description: {en: "The busy lane from gate to square", ko: "성문에서 광장까지의 번화가"}
  - id: stary-kleparz
    name: Stary Kleparz
    nameKo: 스타리 클레파시 시장
    kind: market
    lat: 50.06736
    lng: 19.94103
    visitMinutes: 45
    description: {en: "Smoked cheese, pickles and berries", ko: "훈제 치즈와 베리를 파는 재래시장"}
  - id: galeria-krakowska
    name: Galeria Krakowska
    nameKo: 갈레리아 크라코프스카
    kind: departmentStore
    lat: 50.0675
    lng: 19.9461
    visitMinutes: 60
    description: {en: "A mall joined to the main station", ko: "중앙역과 이어진 대형 쇼핑몰"}
