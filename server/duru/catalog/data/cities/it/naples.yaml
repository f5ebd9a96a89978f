id: naples
name: Naples
nameKo: 나폴리
localName: Napoli
aliases: [네이플스]
country: IT
area: southern
lat: 40.8467
lng: 14.2516
timezone: Europe/Rome
rank: 35
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: harbour
palette: golden
description:
  en: Loud, layered and the birthplace of pizza. Vesuvius, Pompeii and the islands lie across the bay.
  ko: 베수비오 화산을 마주한 활기찬 항구예요. 원조 마르게리타 피자는 꼭 맛보세요.
activities:
  - {en: Neapolitan pizza, ko: 나폴리 피자}
  - {en: Spaccanapoli, ko: 스파카나폴리}
  - {en: Archaeological Museum, ko: 고고학 박물관}
nearby:
  - {name: Pompeii, nameKo: 폼페이, lat: 40.749, lng: 14.495, travelMinutes: 40}
  - {name: Capri, nameKo: 카프리, lat: 40.5507, lng: 14.2429, travelMinutes: 50}
  - {name: Caserta, nameKo: 카세르타, lat: 41.0726, lng: 14.3323, travelMinutes: 45}
passInfo:
  mainStation: Napoli Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: national-archaeological-museum
    name: National Archaeological Museum
    nameKo: 나폴리 국립 고고학 박물관
    kind: museum
    lat: 40.85361
    lng: 14.25056
    visitMinutes: 150
    closedOn: [tue]
    description: {en: "Pompeii's best mosaics and frescoes", ko: "폼페이 모자이크 원본이 있는 곳"}
  - id: sansevero-chapel
    name: Sansevero Chapel
    nameKo: 산세베로 예배당
    kind: church
    lat: 40.84919
    lng: 14.25488
    visitMinutes: 40
    closedOn: [tue]
    bookAhead: true
    description: {en: "The Veiled Christ, carved from one block", ko: "대리석으로 깎은 베일 쓴 그리스도"}
  - id: spaccanapoli
    name: Spaccanapoli
    nameKo: 스파카나폴리
    kind: district
    lat: 40.84762
    lng: 14.2518
    visitMinutes: 90
    description: {en: "The straight lane that splits the old town", ko: "구시가를 가르는 곧은 골목"}
  - id: piazza-del-plebiscito
    name: Piazza del Plebiscito
    nameKo: 플레비시토 광장
    kind: square
    lat: 40.8359
    lng: 14.2488
    visitMinutes: 30
    description: {en: "A curved colonnade facing the palace", ko: "왕궁 앞 반원형 회랑 광장"}
  - id: castel-sant-elmo
    name: Castel Sant'Elmo
    nameKo: 산텔모 성
    kind: viewpoint
    lat: 40.84362
    lng: 14.23933
    visitMinutes: 75
    description: {en: "City, bay and Vesuvius from the walls", ko: "나폴리만과 베수비오가 한눈에"}
  - id: castel-dell-ovo
    name: Castel dell'Ovo
    nameKo: 달걀 성
    kind: castle
    lat: 40.82832
    lng: 14.24766
    visitMinutes: 40
    description: {en: "Sea castle on the evening promenade", ko: "해안 산책로 끝 바다 위의 성"}
  - id: napoli-sotterranea
    name: Napoli Sotterranea
    nameKo: 나폴리 지하 도시
    kind: ruins
    lat: 40.85104
    lng: 14.25687
    visitMinutes: 100
    description: {en: "Greek cisterns and wartime shelters", ko: "그리스 수로와 전쟁 방공호 투어"}
  - id: naples-cathedral
    name: Naples Cathedral
    nameKo: 나폴리 대성당
    kind: church
    lat: 40.85261
    lng: 14.25953
    visitMinutes: 40
    description: {en: "Keeps the blood of San Gennaro", ko: "성 젠나로의 피를 모신 성당"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 나폴리 왕궁
    kind: palace
    lat: 40.83614
    lng: 14.24928
    visitMinutes: 75
    closedOn: [wed]
    description: {en: "Bourbon rooms up a marble staircase", ko: "대리석 계단 위 부르봉 왕가의 방"}
  - id: santa-chiara
    name: Santa Chiara
    nameKo: 산타 키아라 수도원
    kind: church
    lat: 40.84688
    lng: 14.25287
    visitMinutes: 50
    description: {en: "A cloister of painted majolica", ko: "마욜리카 타일로 꾸민 회랑"}
  - id: galleria-umberto-i
    name: Galleria Umberto I
    nameKo: 움베르토 1세 갤러리아
    kind: landmark
    lat: 40.83851
    lng: 14.24935
    visitMinutes: 20
    description: {en: "Glass-domed arcade opposite the opera", ko: "오페라 극장 앞 유리 돔 아케이드"}
  - id: castel-nuovo
    name: Castel Nuovo
    nameKo: 누오보 성
    kind: castle
    lat: 40.83838
    lng: 14.25381
    visitMinutes: 50
    closedOn: [sun]
    description: {en: "Five dark towers and a marble arch", ko: "항구 앞 다섯 탑의 성"}
  - id: teatro-di-san-carlo
    name: Teatro di San Carlo
    nameKo: 산 카를로 극장
    kind: theatre
    lat: 40.83739
    lng: 14.24969
    visitMinutes: 45
    description: {en: "Europe's oldest working opera house", ko: "유럽에서 가장 오래된 오페라 극장"}
  - id: capodimonte-museum
    name: Capodimonte Museum
    nameKo: 카포디몬테 미술관
    kind: gallery
    lat: 40.86699
    lng: 14.25035
    visitMinutes: 120
    closedOn: [wed]
    description: {en: "Caravaggio and Titian in a royal park", ko: "왕실 숲속의 카라바조와 티치아노"}
  - id: catacombs-of-san-gennaro
    name: Catacombs of San Gennaro
    nameKo: 산 젠나로 카타콤베
    kind: ruins
    lat: 40.86418
    lng: 14.24762
    visitMinutes: 60
    closedOn: [wed]
    bookAhead: true
    description: {en: "Frescoed tombs shown by local guides", ko: "동네 청년이 안내하는 지하 묘지"}
  - id: certosa-di-san-martino
    name: Certosa di San Martino
    nameKo: 산 마르티노 수도원
    kind: museum
    lat: 40.84341
    lng: 14.24113
    visitMinutes: 90
    closedOn: [wed]
    description: {en: "Baroque charterhouse with nativity scenes", ko: "성탄 구유로 유명한 언덕 수도원"}
  - id: herculaneum
    name: Herculaneum
    nameKo: 헤르쿨라네움
    kind: ruins
    lat: 40.80611
    lng: 14.3475
    visitMinutes: 180
    isExcursion: true
    description: {en: "Smaller than Pompeii and better preserved", ko: "폼페이보다 작고 온전한 유적"}
  - id: royal-palace-of-caserta
    name: Royal Palace of Caserta
    nameKo: 카세르타 왕궁
    kind: palace
    lat: 41.07317
    lng: 14.32711
    visitMinutes: 240
    closedOn: [tue]
    isExcursion: true
    description: {en: "A three-kilometre run of fountains", ko: "3km 분수 정원의 거대한 왕궁"}
  - id: san-lorenzo-maggiore
    name: San Lorenzo Maggiore
    nameKo: 산 로렌초 마조레 성당
    kind: church
    lat: 40.85093
    lng: 14.25812
    visitMinutes: 50
    description: {en: "A Roman market street lies below", ko: "지하에 로마 시장이 남은 성당"}
  - id: pio-monte-della-misericordia
    name: Pio Monte della Misericordia
    nameKo: 피오 몬테 델라 미세리코르디아
    kind: church
    lat: 40.85187
    lng: 14.26043
    visitMinutes: 30
    description: {en: "Caravaggio's Seven Works of Mercy", ko: "카라바조의 일곱 가지 자비"}
  - id: piazza-bellini
    name: Piazza Bellini
    nameKo: 벨리니 광장
    kind: square
    lat: 40.84958
    lng: 14.25212
    visitMinutes: 30
    description: {en: "Evening drinks around Greek walls", ko: "그리스 성벽 옆 저녁의 노천 바"}
  - id: gaiola
    name: Gaiola
    nameKo: 가이올라섬
    kind: nature
    lat: 40.7917
    lng: 14.187
    visitMinutes: 120
    bookAhead: true
    description: {en: "Snorkel over sunken Roman ruins", ko: "로마 유적 위의 스노클링"}
  - id: villa-floridiana
    name: Villa Floridiana
    nameKo: 빌라 플로리디아나
    kind: park
    lat: 40.8394
    lng: 14.23005
    visitMinutes: 45
    description: {en: "A shady Vomero park with a bay terrace", ko: "나폴리만이 보이는 언덕 공원"}
  - id: palazzo-dello-spagnolo
    name: Palazzo dello Spagnolo
    nameKo: 스파뇰로 궁전
    kind: landmark
    lat: 40.8568
    lng: 14.2544
    visitMinutes: 15
    description: {en: "Hawk-wing stairs in the Sanità quarter", ko: "날개처럼 펼쳐진 바로크 계단"}
  - id: da-michele
    name: Da Michele
    nameKo: 다 미켈레
    kind: restaurant
    lat: 40.84982
    lng: 14.26328
    visitMinutes: 60
    description: {en: "Margherita since 1870; take a number", ko: "번호표 받고 먹는 마르게리타"}
  - id: sorbillo
    name: Sorbillo
    nameKo: 소르빌로
    kind: restaurant
    lat: 40.85039
    lng: 14.25534
    visitMinutes: 60
    description: {en: "Plate-covering pizza on Via dei Tribunali", ko: "접시를 넘치는 나폴리 피자"}
  - id: gran-caffe-gambrinus
    name: Gran Caffè Gambrinus
    nameKo: 감브리누스
    kind: cafe
    lat: 40.83672
    lng: 14.24844
    visitMinutes: 40
    description: {en: "Gilded rooms for espresso and babà", ko: "금빛 살롱의 에스프레소와 바바"}
  - id: di-matteo
    name: Di Matteo
    nameKo: 디 마테오
    kind: restaurant
    lat: 40.85138
    lng: 14.25797
    visitMinutes: 40
    description: {en: "Fried pizza and folded slices to go", ko: "튀긴 피자와 접어 먹는 피자"}
  - id: pizzeria-brandi
    name: Pizzeria Brandi
    nameKo: 브란디
    kind: restaurant
    lat: 40.83671
    lng: 14.24676
    visitMinutes: 60
    description: {en: "Claims the first margherita, in 1889", ko: "마르게리타의 원조를 자처하는 집"}
  - id: sfogliatella-mary
    name: Sfogliatella Mary
    nameKo: 스폴리아텔라 메리
    kind: bakery
    lat: 40.83855
    lng: 14.24848
    visitMinutes: 20
    description: {en: "Warm ricotta pastries at the Galleria", ko: "갓 구운 조개 모양 페이스트리"}
  - id: starita
    name: Starita
    nameKo: 스타리타
    kind: restaurant
    lat: 40.85587
    lng: 14.24635
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Fried-then-baked montanara pizza", ko: "튀겨서 다시 굽는 몬타나라 피자"}
  - id: scaturchio
    name: Scaturchio
    nameKo: 스카투르키오
    kind: bakery
    lat: 40.84821
    lng: 14.25482
    visitMinutes: 20
    description: {en: "Rum babà on Spaccanapoli", ko: "럼에 적신 빵 바바의 명가"}
  - id: via-toledo
    name: Via Toledo
    nameKo: 톨레도 거리
    kind: shoppingStreet
    lat: 40.84044
    lng: 14.24857
    visitMinutes: 60
    description: {en: "Main shopping street, by the Spanish Quarter", ko: "스페인 지구 옆 중심 쇼핑가"}
  - id: via-san-gregorio-armeno
    name: Via San Gregorio Armeno
    nameKo: 산 그레고리오 아르메노 거리
    kind: shoppingStreet
    lat: 40.84985
    lng: 14.25795
    visitMinutes: 40
    description: {en: "Nativity figures all year round", ko: "일 년 내내 성탄 인형을 파는 골목"}
  - id: pignasecca-market
    name: Pignasecca Market
    nameKo: 피냐세카 시장
    kind: market
    lat: 40.84636
    lng: 14.24766
    visitMinutes: 45
    description: {en: "The oldest street market in town", ko: "나폴리에서 가장 오래된 길 시장"}
  - id: port-alba
    name: Port'Alba
    nameKo: 포르탈바
    kind: shoppingStreet
    lat: 40.84944
    lng: 14.25115
    visitMinutes: 25
    description: {en: "Second-hand books under a city gate", ko: "성문 아래 헌책방 골목"}
