id: valencia
name: Valencia
nameKo: 발렌시아
localName: València
country: ES
area: southern
lat: 39.4738
lng: -0.3756
timezone: Europe/Madrid
rank: 65
nights: {min: 1, usual: 2, max: 4}
bestMonths: [3, 4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [food, beach, art]
scene: beach
palette: sunrise
description:
  en: The home of paella has a park where its river once ran. Cycle it from the old town to futuristic halls.
  ko: 파에야의 고향이자 오렌지의 도시예요. 옛 강바닥 공원을 자전거로 달려 보세요.
activities:
  - {en: Arts and Sciences, ko: 예술과 과학의 도시}
  - {en: Paella, ko: 파에야}
  - {en: Central Market, ko: 중앙 시장}
nearby:
  - {name: Sagunto, nameKo: 사군토, lat: 39.6833, lng: -0.2667, travelMinutes: 35}
  - {name: Xàtiva, nameKo: 하티바, lat: 38.9904, lng: -0.5185, travelMinutes: 50}
passInfo:
  mainStation: València Joaquín Sorolla
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: city-of-arts-and-sciences
    name: City of Arts and Sciences
    nameKo: 예술과 과학의 도시
    kind: landmark
    lat: 39.45453
    lng: -0.35036
    visitMinutes: 100
    description: {en: "Calatrava's white shells in blue pools", ko: "물 위에 뜬 칼라트라바의 건축"}
  - id: valencia-cathedral
    name: Valencia Cathedral
    nameKo: 발렌시아 대성당
    kind: church
    lat: 39.47561
    lng: -0.37514
    visitMinutes: 60
    description: {en: "Keeps a cup honoured as the Holy Grail", ko: "성배로 전해지는 잔을 모신 곳"}
  - id: silk-exchange
    name: Silk Exchange
    nameKo: 라 론하
    kind: landmark
    lat: 39.47438
    lng: -0.37844
    visitMinutes: 45
    description: {en: "Twisted columns like a palm grove", ko: "야자수처럼 꼬인 기둥의 거래소"}
  - id: oceanografic
    name: Oceanogràfic
    nameKo: 오세아노그라픽
    kind: amusement
    lat: 39.45287
    lng: -0.34805
    visitMinutes: 210
    description: {en: "Belugas in Europe's largest aquarium", ko: "벨루가가 사는 유럽 최대 수족관"}
  - id: turia-garden
    name: Turia Garden
    nameKo: 투리아 정원
    kind: park
    lat: 39.4801
    lng: -0.38611
    visitMinutes: 75
    description: {en: "Nine kilometres of park in a riverbed", ko: "옛 강바닥을 달리는 9km 공원"}
  - id: san-nicolas
    name: San Nicolás
    nameKo: 산 니콜라스 성당
    kind: church
    lat: 39.47613
    lng: -0.37884
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Frescoes cover the whole vault", ko: "천장을 가득 덮은 프레스코"}
  - id: serranos-towers
    name: Serranos Towers
    nameKo: 세라노스 탑
    kind: viewpoint
    lat: 39.4793
    lng: -0.37593
    visitMinutes: 30
    description: {en: "Climb the great medieval gate", ko: "올라가 볼 수 있는 중세 성문"}
  - id: malvarrosa-beach
    name: Malvarrosa Beach
    nameKo: 말바로사 해변
    kind: beach
    lat: 39.47917
    lng: -0.32306
    visitMinutes: 120
    description: {en: "Wide sand backed by paella houses", ko: "파에야 식당이 늘어선 넓은 해변"}
  - id: plaza-de-la-virgen
    name: Plaza de la Virgen
    nameKo: 비르헨 광장
    kind: square
    lat: 39.47636
    lng: -0.37529
    visitMinutes: 20
    description: {en: "Fountain and terraces behind the cathedral", ko: "대성당 뒤 분수 광장"}
  - id: el-micalet
    name: El Micalet
    nameKo: 미겔레테 탑
    kind: viewpoint
    lat: 39.47497
    lng: -0.3755
    visitMinutes: 30
    description: {en: "207 steps up the octagonal belfry", ko: "207계단의 팔각 종탑"}
  - id: albufera
    name: Albufera
    nameKo: 알부페라 호수
    kind: nature
    lat: 39.33167
    lng: -0.35222
    visitMinutes: 180
    isExcursion: true
    description: {en: "Sunset boats among the rice fields", ko: "파에야가 태어난 호수의 노을 배"}
  - id: ceramics-museum
    name: Ceramics Museum
    nameKo: 국립 도자기 박물관
    kind: museum
    lat: 39.47269
    lng: -0.37472
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A palace with a melting alabaster door", ko: "설화석고 정문이 화려한 궁전"}
  - id: plaza-del-ayuntamiento
    name: Plaza del Ayuntamiento
    nameKo: 시청 광장
    kind: square
    lat: 39.47038
    lng: -0.37635
    visitMinutes: 20
    description: {en: "Centre of the Fallas festival in March", ko: "3월 불꽃 축제 파야스의 중심"}
  - id: science-museum
    name: Science Museum
    nameKo: 펠리페 왕자 과학관
    kind: museum
    lat: 39.4558
    lng: -0.35155
    visitMinutes: 120
    description: {en: "Hands-on exhibits in a whale's skeleton", ko: "고래 뼈 모양의 체험 과학관"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 발렌시아 미술관
    kind: gallery
    lat: 39.47917
    lng: -0.37083
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Sorolla and a Velázquez self-portrait", ko: "소로야와 벨라스케스 자화상"}
  - id: bioparc
    name: Bioparc
    nameKo: 비오파크
    kind: amusement
    lat: 39.47802
    lng: -0.4075
    visitMinutes: 180
    description: {en: "African animals with hidden barriers", ko: "울타리가 보이지 않는 동물원"}
  - id: quart-towers
    name: Quart Towers
    nameKo: 콰르트 탑
    kind: landmark
    lat: 39.47569
    lng: -0.38397
    visitMinutes: 20
    description: {en: "A gate pocked by Napoleon's cannon", ko: "포탄 자국이 남은 성문"}
  - id: ivam
    name: IVAM
    nameKo: 발렌시아 현대 미술관
    kind: gallery
    lat: 39.48
    lng: -0.38278
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Julio González's iron sculpture", ko: "훌리오 곤살레스의 철 조각"}
  - id: gulliver-park
    name: Gulliver Park
    nameKo: 걸리버 공원
    kind: park
    lat: 39.4625
    lng: -0.35967
    visitMinutes: 45
    description: {en: "A giant to climb and slide down", ko: "거인의 몸이 통째로 미끄럼틀"}
  - id: horchateria-santa-catalina
    name: Horchatería Santa Catalina
    nameKo: 산타 카탈리나 오르차테리아
    kind: cafe
    lat: 39.47383
    lng: -0.37626
    visitMinutes: 30
    description: {en: "Tiger-nut horchata in a tiled hall", ko: "타일 홀에서 마시는 오르차타"}
  - id: central-bar
    name: Central Bar
    nameKo: 센트랄 바
    kind: bar
    lat: 39.47399
    lng: -0.37823
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A top chef's counter inside the market", ko: "시장 안 스타 셰프의 타파스"}
  - id: la-pepica
    name: La Pepica
    nameKo: 라 페피카
    kind: restaurant
    lat: 39.4634
    lng: -0.32347
    visitMinutes: 75
    bookAhead: true
    description: {en: "Beachfront paella since 1898", ko: "헤밍웨이가 찾던 해변 파에야"}
  - id: restaurante-navarro
    name: Restaurante Navarro
    nameKo: 나바로
    kind: restaurant
    lat: 39.46931
    lng: -0.37803
    visitMinutes: 75
    bookAhead: true
    description: {en: "Family-run rice dishes at lunch", ko: "가족이 운영하는 점심 파에야"}
  - id: casa-roberto
    name: Casa Roberto
    nameKo: 카사 로베르토
    kind: restaurant
    lat: 39.4649
    lng: -0.3689
    visitMinutes: 75
    bookAhead: true
    description: {en: "Classic chicken and rabbit paella", ko: "닭과 토끼를 넣은 정통 파에야"}
  - id: cafe-de-las-horas
    name: Café de las Horas
    kind: bar
    lat: 39.47707
    lng: -0.37559
    visitMinutes: 45
    description: {en: "Agua de Valencia in a baroque room", ko: "오렌지 칵테일 아구아 데 발렌시아"}
  - id: canalla-bistro
    name: Canalla Bistro
    nameKo: 카나야 비스트로
    kind: restaurant
    lat: 39.46364
    lng: -0.36997
    visitMinutes: 75
    bookAhead: true
    description: {en: "Ricard Camarena's casual room in Ruzafa", ko: "루사파의 캐주얼 퓨전 식당"}
  - id: central-market
    name: Central Market
    nameKo: 발렌시아 중앙 시장
    kind: market
    lat: 39.4735
    lng: -0.37894
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Saffron and oranges under a tiled dome", ko: "돔 아래 사프란과 오렌지"}
  - id: colon-market
    name: Colón Market
    nameKo: 콜론 시장
    kind: market
    lat: 39.46893
    lng: -0.36841
    visitMinutes: 45
    description: {en: "Modernist hall of cafés and gourmet shops", ko: "카페가 들어선 모더니즘 시장"}
  - id: ruzafa-market
    name: Ruzafa Market
    nameKo: 루사파 시장
    kind: market
    lat: 39.46202
    lng: -0.37142
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Rainbow-slatted neighbourhood market", ko: "무지갯빛 외벽의 동네 시장"}
  - id: original-cv
    name: Original CV
    kind: store
    lat: 39.47392
    lng: -0.37813
    visitMinutes: 25
    description: {en: "Regional rice, wine and turrón", ko: "발렌시아산 쌀과 와인, 투론"}
