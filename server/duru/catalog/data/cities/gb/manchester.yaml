id: manchester
name: Manchester
nameKo: 맨체스터
localName: Manchester
country: GB
area: western
lat: 53.4808
lng: -2.2426
timezone: Europe/London
rank: 110
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 8, 9, 10]
suits: [solo, friends]
tastes: [nightlife, history, shopping]
scene: metropolis
palette: autumn
description:
  en: Red-brick mills now hold bars and record shops. On match days the city splits into red and blue.
  ko: 붉은 벽돌 공장이 바와 음반 가게로 바뀌었어요. 경기 날이면 도시가 빨강과 파랑으로 나뉘어요.
activities:
  - {en: Football match, ko: 축구 직관}
  - {en: Rylands Library, ko: 존 라일랜즈 도서관}
  - {en: Northern Quarter, ko: 노던 쿼터}
nearby:
  - {name: Liverpool, nameKo: 리버풀, lat: 53.4055, lng: -2.987, travelMinutes: 40}
  - {name: Chester, nameKo: 체스터, lat: 53.1905, lng: -2.8915, travelMinutes: 60}
  - {name: Castleton, nameKo: 캐슬턴, lat: 53.3432, lng: -1.7757, travelMinutes: 70}
passInfo:
  mainStation: Manchester Piccadilly
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: old-trafford
    name: Old Trafford
    nameKo: 올드 트래퍼드
    kind: landmark
    lat: 53.4631
    lng: -2.2914
    visitMinutes: 120
    bookAhead: true
    description: {en: "Manchester United's tunnel and trophy room", ko: "박지성이 뛰던 맨유 홈구장 투어"}
  - id: john-rylands-library
    name: John Rylands Library
    nameKo: 존 라일랜즈 도서관
    kind: landmark
    lat: 53.4803
    lng: -2.249
    visitMinutes: 45
    closedOn: [sun, mon, tue]
    description: {en: "A free reading room like a Gothic cathedral", ko: "고딕 성당 같은 무료 도서관"}
  - id: etihad-stadium
    name: Etihad Stadium
    nameKo: 에티하드 스타디움
    kind: landmark
    lat: 53.48306
    lng: -2.20028
    visitMinutes: 120
    bookAhead: true
    description: {en: "Behind the scenes at Manchester City", ko: "맨시티 홈구장 투어"}
  - id: science-and-industry-museum
    name: Science and Industry Museum
    nameKo: 과학 산업 박물관
    kind: museum
    lat: 53.4769
    lng: -2.25556
    visitMinutes: 120
    description: {en: "Cotton machines at an 1830 railway station", ko: "산업 혁명의 방적 기계"}
  - id: national-football-museum
    name: National Football Museum
    nameKo: 국립 축구 박물관
    kind: museum
    lat: 53.48636
    lng: -2.24242
    visitMinutes: 90
    description: {en: "Trophies, shirts and a penalty shoot-out", ko: "트로피 구경과 승부차기 체험"}
  - id: northern-quarter
    name: Northern Quarter
    nameKo: 노던 쿼터
    kind: district
    lat: 53.4833
    lng: -2.2353
    visitMinutes: 60
    description: {en: "Murals, record shops and cafés", ko: "벽화와 음반 가게의 동네"}
  - id: manchester-cathedral
    name: Manchester Cathedral
    nameKo: 맨체스터 대성당
    kind: church
    lat: 53.48528
    lng: -2.24472
    visitMinutes: 30
    description: {en: "A very wide nave and carved choir stalls", ko: "정교한 목조 성가대석"}
  - id: manchester-art-gallery
    name: Manchester Art Gallery
    nameKo: 맨체스터 미술관
    kind: gallery
    lat: 53.47861
    lng: -2.24139
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A rich Pre-Raphaelite collection, free", ko: "무료로 보는 라파엘 전파"}
  - id: manchester-town-hall
    name: Manchester Town Hall
    nameKo: 맨체스터 시청사
    kind: landmark
    lat: 53.47917
    lng: -2.24417
    visitMinutes: 15
    description: {en: "Victorian Gothic on Albert Square", ko: "빅토리아 고딕 양식의 시청"}
  - id: castlefield
    name: Castlefield
    nameKo: 캐슬필드
    kind: district
    lat: 53.4752
    lng: -2.2552
    visitMinutes: 45
    description: {en: "Canals and iron viaducts by a Roman fort", ko: "운하와 철교가 얽힌 옛 공업 지대"}
  - id: manchester-museum
    name: Manchester Museum
    nameKo: 맨체스터 박물관
    kind: museum
    lat: 53.46639
    lng: -2.23444
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Mummies and a T. rex at the university", ko: "대학 안의 미라와 공룡"}
  - id: the-whitworth
    name: The Whitworth
    nameKo: 휘트워스 미술관
    kind: gallery
    lat: 53.4603
    lng: -2.22944
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Textiles and art opening onto a park", ko: "공원으로 열린 미술관"}
  - id: chethams-library
    name: Chetham's Library
    nameKo: 체담 도서관
    kind: landmark
    lat: 53.48605
    lng: -2.24337
    visitMinutes: 45
    bookAhead: true
    description: {en: "The desk where Marx and Engels worked", ko: "마르크스와 엥겔스가 공부한 책상"}
  - id: imperial-war-museum-north
    name: Imperial War Museum North
    nameKo: 북부 전쟁 박물관
    kind: museum
    lat: 53.4697
    lng: -2.29889
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Libeskind's shattered globe on the quays", ko: "깨진 지구를 형상화한 건물"}
  - id: the-lowry
    name: The Lowry
    nameKo: 라우리
    kind: gallery
    lat: 53.4707
    lng: -2.2964
    visitMinutes: 60
    description: {en: "Lowry's matchstick crowds at Salford Quays", ko: "공장 도시를 그린 라우리의 그림"}
  - id: peoples-history-museum
    name: People's History Museum
    nameKo: 민중사 박물관
    kind: museum
    lat: 53.48129
    lng: -2.25334
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Banners from the fight for the vote", ko: "참정권 운동의 깃발과 기록"}
  - id: royal-exchange-theatre
    name: Royal Exchange Theatre
    nameKo: 로열 익스체인지 극장
    kind: theatre
    lat: 53.4825
    lng: -2.24482
    visitMinutes: 20
    description: {en: "A stage pod inside the old cotton exchange", ko: "옛 면화 거래소 안의 원형 무대"}
  - id: victoria-baths
    name: Victoria Baths
    nameKo: 빅토리아 배스
    kind: landmark
    lat: 53.46029
    lng: -2.21639
    visitMinutes: 20
    description: {en: "Edwardian tiled pools, on open days only", ko: "개방일에만 보는 옛 타일 수영장"}
  - id: elizabeth-gaskells-house
    name: Elizabeth Gaskell's House
    nameKo: 개스켈의 집
    kind: museum
    lat: 53.46333
    lng: -2.21972
    visitMinutes: 60
    description: {en: "Where North and South was written", ko: "소설 북과 남이 쓰인 집"}
  - id: heaton-park
    name: Heaton Park
    nameKo: 히턴 공원
    kind: park
    lat: 53.5347
    lng: -2.2561
    visitMinutes: 90
    description: {en: "A huge park with a hall and boating lake", ko: "저택과 호수가 있는 넓은 공원"}
  - id: st-anns-church
    name: St Ann's Church
    nameKo: 세인트 앤 교회
    kind: church
    lat: 53.48167
    lng: -2.24583
    visitMinutes: 15
    description: {en: "Pink sandstone from 1712 among the shops", ko: "쇼핑가 속 1712년 사암 교회"}
  - id: mackie-mayor
    name: Mackie Mayor
    nameKo: 매키 메이어
    kind: foodMarket
    lat: 53.48546
    lng: -2.23487
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Good kitchens in an 1858 market hall", ko: "1858년 시장 건물의 푸드 홀"}
  - id: the-old-wellington
    name: The Old Wellington
    nameKo: 올드 웰링턴
    kind: bar
    lat: 53.48471
    lng: -2.24398
    visitMinutes: 60
    description: {en: "Pies in a timbered house from 1552", ko: "1552년 목조 건물의 파이와 에일"}
  - id: this-and-that
    name: This & That
    kind: restaurant
    lat: 53.48471
    lng: -2.23813
    visitMinutes: 30
    description: {en: "Rice and three curries down a back street", ko: "밥에 커리 셋을 고르는 식당"}
  - id: bundobust
    name: Bundobust
    kind: restaurant
    lat: 53.4809
    lng: -2.23458
    visitMinutes: 60
    description: {en: "Indian vegetarian snacks with craft beer", ko: "인도 채식 안주와 수제 맥주"}
  - id: el-gato-negro
    name: El Gato Negro
    kind: restaurant
    lat: 53.48112
    lng: -2.24575
    visitMinutes: 75
    description: {en: "Three floors of tapas on King Street", ko: "세 개 층의 타파스 식당"}
  - id: ban-di-bul
    name: Ban Di Bul
    nameKo: 반디불
    kind: restaurant
    lat: 53.47888
    lng: -2.2425
    visitMinutes: 75
    description: {en: "Korean barbecue near the town hall", ko: "시청 근처의 한식당"}
  - id: manchester-arndale
    name: Manchester Arndale
    nameKo: 안데일
    kind: departmentStore
    lat: 53.4833
    lng: -2.24139
    visitMinutes: 60
    description: {en: "The big central mall", ko: "시내 중심의 대형 쇼핑몰"}
  - id: afflecks
    name: Afflecks
    nameKo: 애플렉스
    kind: market
    lat: 53.48253
    lng: -2.23627
    visitMinutes: 45
    description: {en: "A maze of vintage and indie stalls", ko: "빈티지와 인디 가게의 미로"}
  - id: manchester-craft-and-design-centre
    name: Manchester Craft and Design Centre
    nameKo: 공예 디자인 센터
    kind: store
    lat: 53.48438
    lng: -2.23561
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Makers' studios in an old fish market", ko: "옛 어시장의 공예 작업실"}
  - id: trafford-centre
    name: Trafford Centre
    nameKo: 트래퍼드 센터
    kind: departmentStore
    lat: 53.4684
    lng: -2.3489
    visitMinutes: 120
    description: {en: "A domed megamall at the end of the tram", ko: "트램 종점의 궁전 같은 쇼핑몰"}
