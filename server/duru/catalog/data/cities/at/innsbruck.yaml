id: innsbruck
name: Innsbruck
nameKo: 인스브루크
localName: Innsbruck
aliases: [인스부르크]
country: AT
area: alps
lat: 47.2682
lng: 11.3933
timezone: Europe/Vienna
rank: 96
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: alpine-village
palette: golden
description:
  en: Snowy peaks close off the streets of Tyrol's capital. Lifts reach 2,256 metres in half an hour from the old town.
  ko: 거리 끝마다 설산이 보이는 티롤의 중심이에요. 구시가에서 30분이면 해발 2,256m에 올라요.
activities:
  - {en: Nordkette, ko: 노르트케테}
  - {en: Golden Roof, ko: 황금 지붕}
  - {en: Swarovski Worlds, ko: 스와로브스키 월드}
nearby:
  - {name: Seefeld, nameKo: 제펠트, lat: 47.3297, lng: 11.1878, travelMinutes: 37}
  - {name: Hall in Tirol, nameKo: 할 인 티롤, lat: 47.2833, lng: 11.5167, travelMinutes: 10}
passInfo:
  mainStation: Innsbruck Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
places:
  - id: nordkette
    name: Nordkette
    nameKo: 노르트케테
    kind: ride
    lat: 47.312
    lng: 11.384
    visitMinutes: 210
    isExcursion: true
    description: {en: "Funicular and cable cars to 2,256 m", ko: "도심에서 2,256m까지 오르는 케이블카"}
  - id: golden-roof
    name: Golden Roof
    nameKo: 황금 지붕
    kind: landmark
    lat: 47.2686
    lng: 11.3933
    visitMinutes: 20
    description: {en: "2,657 gilded tiles on an emperor's balcony", ko: "금박 기와 2,657장의 발코니"}
  - id: swarovski-crystal-worlds
    name: Swarovski Crystal Worlds
    nameKo: 스와로브스키 크리스털 월드
    kind: museum
    lat: 47.2939
    lng: 11.6008
    visitMinutes: 210
    isExcursion: true
    description: {en: "Art chambers behind a grass giant", ko: "거인 얼굴 속 크리스털 전시관"}
  - id: hofburg
    name: Hofburg
    nameKo: 호프부르크 왕궁
    kind: palace
    lat: 47.2689
    lng: 11.3944
    visitMinutes: 60
    description: {en: "Maria Theresa's Giants' Hall", ko: "마리아 테레지아의 티롤 궁전"}
  - id: court-church
    name: Court Church
    nameKo: 궁정 교회
    kind: church
    lat: 47.2684
    lng: 11.3953
    visitMinutes: 40
    description: {en: "28 bronze giants guard an empty tomb", ko: "청동상 28개가 지키는 황제의 묘"}
  - id: city-tower
    name: City Tower
    nameKo: 시청 탑
    kind: viewpoint
    lat: 47.2682
    lng: 11.3934
    visitMinutes: 30
    description: {en: "Look down on the Golden Roof", ko: "황금 지붕이 내려다보이는 탑"}
  - id: inn-bridge
    name: Inn Bridge
    nameKo: 인 다리
    localName: Innbrücke
    kind: viewpoint
    lat: 47.26861
    lng: 11.39083
    visitMinutes: 15
    description: {en: "Painted houses under the snowy wall", ko: "설산 아래 색색의 집이 보이는 다리"}
  - id: ambras-castle
    name: Ambras Castle
    nameKo: 암브라스성
    kind: castle
    lat: 47.25667
    lng: 11.43472
    visitMinutes: 120
    description: {en: "A Renaissance chamber of curiosities", ko: "진귀한 수집품이 가득한 르네상스 성"}
  - id: bergisel-ski-jump
    name: Bergisel Ski Jump
    nameKo: 베르기젤 스키 점프대
    kind: viewpoint
    lat: 47.24889
    lng: 11.39917
    visitMinutes: 75
    description: {en: "Zaha Hadid's tower, with a jumper's view", ko: "자하 하디드가 지은 점프대 전망"}
  - id: innsbruck-cathedral
    name: Innsbruck Cathedral
    nameKo: 성 야콥 대성당
    kind: church
    lat: 47.26936
    lng: 11.39417
    visitMinutes: 20
    description: {en: "Cranach's Madonna on a baroque altar", ko: "크라나흐의 성모화가 있는 성당"}
  - id: st-annes-column
    name: St Anne's Column
    nameKo: 성 안나 기념탑
    kind: landmark
    lat: 47.2656
    lng: 11.3942
    visitMinutes: 10
    description: {en: "The street's classic shot with the Alps", ko: "알프스를 배경으로 찍는 대표 사진"}
  - id: triumphal-arch
    name: Triumphal Arch
    nameKo: 개선문
    kind: landmark
    lat: 47.2625
    lng: 11.3947
    visitMinutes: 10
    description: {en: "One side for a wedding, one for a death", ko: "한 면엔 결혼, 한 면엔 죽음을 새겼어요"}
  - id: alpine-zoo
    name: Alpine Zoo
    nameKo: 알펜 동물원
    localName: Alpenzoo
    kind: amusement
    lat: 47.2806
    lng: 11.3981
    visitMinutes: 120
    description: {en: "Ibex, lynx and bears on the mountainside", ko: "산비탈에 사는 알프스 동물들"}
  - id: tyrolean-folk-art-museum
    name: Tyrolean Folk Art Museum
    nameKo: 티롤 민속 박물관
    kind: museum
    lat: 47.26835
    lng: 11.3956
    visitMinutes: 75
    description: {en: "Carnival masks and panelled farm parlours", ko: "축제 가면과 옛 농가의 방"}
  - id: hofgarten
    name: Hofgarten
    nameKo: 호프가르텐
    kind: park
    lat: 47.27153
    lng: 11.39719
    visitMinutes: 30
    description: {en: "Old trees and a music pavilion", ko: "고목과 음악당이 있는 왕실 정원"}
  - id: helbling-house
    name: Helbling House
    nameKo: 헬블링 하우스
    kind: landmark
    lat: 47.26843
    lng: 11.39287
    visitMinutes: 10
    description: {en: "Rococo stucco like icing", ko: "케이크 장식 같은 로코코 외벽"}
  - id: wilten-basilica
    name: Wilten Basilica
    nameKo: 빌텐 성당
    kind: church
    lat: 47.2541
    lng: 11.39838
    visitMinutes: 20
    description: {en: "Tyrol's finest rococo interior", ko: "티롤에서 손꼽히는 로코코 성당"}
  - id: tirol-panorama
    name: Tirol Panorama
    nameKo: 티롤 파노라마
    kind: museum
    lat: 47.2503
    lng: 11.4017
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "A 1,000 m² painting of the 1809 battle", ko: "1809년 전투를 그린 원형 그림"}
  - id: patscherkofel
    name: Patscherkofel
    nameKo: 파처코펠
    kind: ride
    lat: 47.21109
    lng: 11.45111
    visitMinutes: 210
    isExcursion: true
    description: {en: "A gondola to the stone-pine trail", ko: "잣나무 능선 길로 오르는 곤돌라"}
  - id: grassmayr-bell-foundry
    name: Grassmayr Bell Foundry
    nameKo: 그라스마이어 종 박물관
    kind: museum
    lat: 47.25629
    lng: 11.39814
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "One family has cast bells since 1599", ko: "1599년부터 종을 만든 가문의 공방"}
  - id: hungerburg-funicular
    name: Hungerburg Funicular
    nameKo: 훙거부르크 푸니쿨라
    localName: Hungerburgbahn
    kind: ride
    lat: 47.283
    lng: 11.401
    visitMinutes: 30
    description: {en: "Stations shaped like melting ice", ko: "빙하를 닮은 역을 지나는 열차"}
  - id: stiftskeller
    name: Stiftskeller
    nameKo: 슈티프츠켈러
    kind: restaurant
    lat: 47.26836
    lng: 11.3948
    visitMinutes: 75
    description: {en: "Gröstl and dumplings beside the Hofburg", ko: "왕궁 옆에서 먹는 티롤 감자 볶음"}
  - id: strudel-cafe-kroll
    name: Strudel Café Kröll
    nameKo: 슈트루델 카페 크뢸
    kind: cafe
    lat: 47.26851
    lng: 11.39407
    visitMinutes: 30
    description: {en: "A counter of sweet and savoury strudels", ko: "종류별로 고르는 슈트루델"}
  - id: die-wilderin
    name: Die Wilderin
    nameKo: 디 빌더린
    kind: restaurant
    lat: 47.2679
    lng: 11.39277
    visitMinutes: 90
    closedOn: [mon]
    bookAhead: true
    description: {en: "Alpine meat and game from named farms", ko: "산지를 밝힌 알프스 제철 요리"}
  - id: cafe-munding
    name: Café Munding
    nameKo: 카페 문딩
    kind: cafe
    lat: 47.26721
    lng: 11.39263
    visitMinutes: 45
    description: {en: "Tyrol's oldest pastry shop, from 1803", ko: "1803년에 문을 연 제과점"}
  - id: weisses-rossl
    name: Weisses Rössl
    nameKo: 바이세스 뢰슬
    kind: restaurant
    lat: 47.26765
    lng: 11.39234
    visitMinutes: 75
    description: {en: "Tyrolean classics at a 1600 inn", ko: "400년 된 여관의 티롤 요리"}
  - id: cafe-central
    name: Café Central
    nameKo: 카페 첸트랄
    kind: cafe
    lat: 47.26594
    lng: 11.39609
    visitMinutes: 45
    description: {en: "A Viennese coffee house in the mountains", ko: "산속에서 만나는 빈식 카페"}
  - id: gasthaus-anich
    name: Gasthaus Anich
    nameKo: 가스트하우스 아니히
    kind: restaurant
    lat: 47.26454
    lng: 11.39176
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Generous, plain local cooking", ko: "푸짐하고 소박한 현지 식당"}
  - id: maria-theresien-strasse
    name: Maria-Theresien-Straße
    nameKo: 마리아 테레지아 거리
    kind: shoppingStreet
    lat: 47.26518
    lng: 11.39448
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Shopping with the Nordkette ahead", ko: "설산을 보며 걷는 중심 거리"}
  - id: herzog-friedrich-strasse
    name: Herzog-Friedrich-Straße
    nameKo: 헤르초크 프리드리히 거리
    kind: shoppingStreet
    lat: 47.26833
    lng: 11.39326
    visitMinutes: 40
    description: {en: "Arcades with crystal and souvenirs", ko: "스와로브스키 매장이 있는 아케이드"}
  - id: markthalle
    name: Markthalle
    nameKo: 마르크트할레
    kind: market
    lat: 47.26718
    lng: 11.38958
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Speck and mountain cheese from farmers", ko: "농가의 햄과 산악 치즈"}
  - id: rathausgalerien
    name: RathausGalerien
    nameKo: 라트하우스 갈레리엔
    kind: departmentStore
    lat: 47.26543
    lng: 11.39264
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A glass-roofed arcade with a rooftop bar", ko: "루프톱 바가 있는 유리 지붕 상가"}
