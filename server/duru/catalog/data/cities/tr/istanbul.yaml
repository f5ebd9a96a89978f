id: istanbul
name: Istanbul
nameKo: 이스탄불
localName: İstanbul
country: TR
area: southern
lat: 41.0122
lng: 28.976
timezone: Europe/Istanbul
rank: 17
nights: {min: 2, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, food, shopping, art]
scene: metropolis
palette: sunset
description:
  en: Domes and minarets rise on both sides of the Bosphorus. A short ferry ride takes you from Europe to Asia.
  ko: 보스포루스 해협 양쪽으로 돔과 첨탑이 솟아 있어요. 페리 한 번이면 유럽에서 아시아로 건너가요.
activities:
  - {en: Hagia Sophia, ko: 아야 소피아}
  - {en: Bosphorus ferry, ko: 보스포루스 페리}
  - {en: Grand Bazaar, ko: 그랜드 바자르}
nearby:
  - {name: Büyükada, nameKo: 뷔위카다섬, lat: 40.8578, lng: 29.12, travelMinutes: 90}
  - {name: Bursa, nameKo: 부르사, lat: 40.1839, lng: 29.0617, travelMinutes: 150}
passInfo:
  mainStation: Söğütlüçeşme
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: YHT high-speed trains and sleepers need a reservation.
    ko: YHT 고속 열차와 침대 열차는 예약이 필요해요.
places:
  - id: hagia-sophia
    name: Hagia Sophia
    nameKo: 아야 소피아
    kind: church
    lat: 41.00833
    lng: 28.98
    visitMinutes: 75
    description: {en: "A 6th-century dome; cover your hair to enter", ko: "1,500년 된 돔, 스카프를 챙기세요"}
  - id: blue-mosque
    name: Blue Mosque
    nameKo: 블루 모스크
    kind: church
    lat: 41.00539
    lng: 28.97682
    visitMinutes: 45
    description: {en: "Iznik tiles; closed to visitors at prayer", ko: "푸른 타일의 사원, 기도 때는 입장 불가"}
  - id: topkapi-palace
    name: Topkapı Palace
    nameKo: 톱카프 궁전
    kind: palace
    lat: 41.013
    lng: 28.984
    visitMinutes: 180
    closedOn: [tue]
    description: {en: "The sultans' harem and treasury", ko: "술탄의 하렘과 보물관"}
  - id: basilica-cistern
    name: Basilica Cistern
    nameKo: 예레바탄 지하 궁전
    kind: landmark
    lat: 41.0084
    lng: 28.97792
    visitMinutes: 45
    description: {en: "336 columns and two Medusa heads", ko: "기둥 336개와 메두사 머리"}
  - id: galata-tower
    name: Galata Tower
    nameKo: 갈라타 탑
    kind: viewpoint
    lat: 41.02563
    lng: 28.97415
    visitMinutes: 45
    description: {en: "The old city's skyline across the Golden Horn", ko: "골든 혼 너머 구시가가 한눈에"}
  - id: dolmabahce-palace
    name: Dolmabahçe Palace
    nameKo: 돌마바흐체 궁전
    kind: palace
    lat: 41.03944
    lng: 29.00167
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Crystal and gilt on the Bosphorus shore", ko: "해협 가에 지은 크리스털 궁전"}
  - id: suleymaniye-mosque
    name: Süleymaniye Mosque
    nameKo: 쉴레이마니예 모스크
    kind: church
    lat: 41.01611
    lng: 28.96389
    visitMinutes: 45
    description: {en: "Sinan's masterpiece, with a terrace view", ko: "전망까지 좋은 건축가 시난의 걸작"}
  - id: ortakoy-mosque
    name: Ortaköy Mosque
    nameKo: 오르타쾨이 모스크
    kind: church
    lat: 41.04733
    lng: 29.02681
    visitMinutes: 45
    description: {en: "A waterside mosque under the great bridge", ko: "보스포루스 대교 아래 물가의 사원"}
  - id: galata-bridge
    name: Galata Bridge
    nameKo: 갈라타 다리
    kind: landmark
    lat: 41.02
    lng: 28.97306
    visitMinutes: 30
    description: {en: "Anglers above, fish restaurants below", ko: "위에는 낚시꾼, 아래엔 생선 식당"}
  - id: balat
    name: Balat
    nameKo: 발라트
    kind: district
    lat: 41.0295
    lng: 28.9488
    visitMinutes: 90
    description: {en: "Steep lanes of painted houses and cafés", ko: "알록달록한 집과 카페가 있는 골목"}
  - id: maidens-tower
    name: Maiden's Tower
    nameKo: 처녀의 탑
    kind: landmark
    lat: 41.02111
    lng: 29.00417
    visitMinutes: 60
    description: {en: "An islet tower, best at sunset from Üsküdar", ko: "노을이 아름다운 바다 위의 탑"}
  - id: istanbul-archaeology-museums
    name: Istanbul Archaeology Museums
    nameKo: 이스탄불 고고학 박물관
    kind: museum
    lat: 41.01167
    lng: 28.98139
    visitMinutes: 120
    description: {en: "The Alexander Sarcophagus", ko: "알렉산더 석관이 있는 박물관"}
  - id: chora-mosque
    name: Chora Mosque
    nameKo: 카리예 모스크
    kind: church
    lat: 41.03111
    lng: 28.93917
    visitMinutes: 60
    closedOn: [fri]
    description: {en: "The finest Byzantine mosaics in the city", ko: "비잔틴 모자이크의 정수"}
  - id: hippodrome
    name: Hippodrome
    nameKo: 히포드롬 광장
    kind: square
    lat: 41.00639
    lng: 28.97556
    visitMinutes: 30
    description: {en: "Obelisks on the old chariot track", ko: "오벨리스크가 선 옛 전차 경기장"}
  - id: pierre-loti-hill
    name: Pierre Loti Hill
    nameKo: 피에르 로티 언덕
    kind: viewpoint
    lat: 41.05444
    lng: 28.93417
    visitMinutes: 75
    description: {en: "Cable car to tea above the Golden Horn", ko: "케이블카로 올라 마시는 차이 한 잔"}
  - id: taksim-square
    name: Taksim Square
    nameKo: 탁심 광장
    kind: square
    lat: 41.03694
    lng: 28.98583
    visitMinutes: 20
    description: {en: "Where the red heritage tram turns round", ko: "빨간 트램이 출발하는 신시가 중심"}
  - id: istanbul-modern
    name: Istanbul Modern
    nameKo: 이스탄불 현대 미술관
    kind: gallery
    lat: 41.026
    lng: 28.98294
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Turkish art in a Renzo Piano building", ko: "렌초 피아노가 지은 물가의 미술관"}
  - id: rumeli-fortress
    name: Rumeli Fortress
    nameKo: 루멜리 히사르
    kind: castle
    lat: 41.08472
    lng: 29.05611
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Built in four months to take the city", ko: "정복을 앞두고 넉 달 만에 쌓은 요새"}
  - id: rustem-pasha-mosque
    name: Rüstem Pasha Mosque
    nameKo: 뤼스템 파샤 모스크
    kind: church
    lat: 41.01759
    lng: 28.96875
    visitMinutes: 20
    description: {en: "Tulip tiles, hidden above the market", ko: "시장 위에 숨은 튤립 타일 사원"}
  - id: gulhane-park
    name: Gülhane Park
    nameKo: 귈하네 공원
    kind: park
    lat: 41.01222
    lng: 28.98
    visitMinutes: 45
    description: {en: "Palace gardens, full of tulips in April", ko: "4월이면 튤립이 가득한 옛 궁전 정원"}
  - id: cemberlitas-hamam
    name: Çemberlitaş Hamam
    nameKo: 쳄베를리타시 하맘
    kind: spa
    lat: 41.00854
    lng: 28.97162
    visitMinutes: 90
    description: {en: "A scrub on hot marble, since 1584", ko: "1584년부터 이어 온 터키식 목욕탕"}
  - id: beylerbeyi-palace
    name: Beylerbeyi Palace
    nameKo: 베일레르베이 궁전
    kind: palace
    lat: 41.0426
    lng: 29.0399
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The sultans' summer house in Asia", ko: "아시아 쪽에 있는 술탄의 여름 별궁"}
  - id: sultanahmet-koftecisi
    name: Sultanahmet Köftecisi
    nameKo: 술탄아흐메트 쾨프테지시
    kind: restaurant
    lat: 41.008
    lng: 28.9769
    visitMinutes: 45
    description: {en: "Grilled meatballs and bean salad since 1920", ko: "1920년부터 구워 온 쾨프테"}
  - id: hafiz-mustafa-1864
    name: Hafız Mustafa 1864
    nameKo: 하프즈 무스타파
    kind: dessert
    lat: 41.01601
    lng: 28.97336
    visitMinutes: 25
    description: {en: "Lokum, künefe and milk puddings", ko: "로쿰과 퀴네페로 유명한 노포"}
  - id: ciya-sofrasi
    name: Çiya Sofrası
    nameKo: 치야 소프라스
    kind: restaurant
    lat: 40.98935
    lng: 29.02443
    visitMinutes: 75
    description: {en: "Regional Anatolian dishes in Kadıköy", ko: "카드쾨이의 아나톨리아 향토 요리"}
  - id: pandeli
    name: Pandeli
    nameKo: 판델리
    kind: restaurant
    lat: 41.01714
    lng: 28.97118
    visitMinutes: 75
    description: {en: "Turquoise tiles above the Spice Bazaar", ko: "향신료 시장 위층의 푸른 타일 식당"}
  - id: hamdi
    name: Hamdi
    nameKo: 함디
    kind: restaurant
    lat: 41.01716
    lng: 28.9699
    visitMinutes: 75
    description: {en: "Pistachio kebab with a Golden Horn view", ko: "골든 혼을 보며 먹는 케밥"}
  - id: vefa-bozacisi
    name: Vefa Bozacısı
    nameKo: 베파 보자즈스
    kind: cafe
    lat: 41.0154
    lng: 28.9584
    visitMinutes: 20
    description: {en: "Fermented millet drink, poured since 1876", ko: "1876년부터 만든 발효 음료 보자"}
  - id: sehzade-cag-kebap
    name: Şehzade Cağ Kebap
    nameKo: 셰흐자데 자으 케밥
    kind: restaurant
    lat: 41.01402
    lng: 28.97527
    visitMinutes: 40
    description: {en: "Lamb from a horizontal spit", ko: "눕혀서 구운 양고기 꼬치"}
  - id: cicek-pasaji
    name: Çiçek Pasajı
    nameKo: 치체크 파사주
    kind: foodStreet
    lat: 41.0341
    lng: 28.97792
    visitMinutes: 60
    description: {en: "Meze and rakı in an 1876 arcade", ko: "옛 아케이드에서 즐기는 메제와 라크"}
  - id: grand-bazaar
    name: Grand Bazaar
    nameKo: 그랜드 바자르
    kind: market
    lat: 41.01058
    lng: 28.96793
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "Some 4,000 shops; bargaining is expected", ko: "가게 4천 곳, 흥정은 필수예요"}
  - id: spice-bazaar
    name: Spice Bazaar
    nameKo: 이집션 바자르
    kind: market
    lat: 41.01639
    lng: 28.97056
    visitMinutes: 45
    description: {en: "Spices, tea and Turkish delight", ko: "향신료와 차, 로쿰 시장"}
  - id: istiklal-avenue
    name: İstiklal Avenue
    nameKo: 이스티클랄 거리
    kind: shoppingStreet
    lat: 41.03417
    lng: 28.97889
    visitMinutes: 90
    description: {en: "Shops and arcades along the tram line", ko: "빨간 트램이 다니는 최대 번화가"}
  - id: arasta-bazaar
    name: Arasta Bazaar
    nameKo: 아라스타 바자르
    kind: market
    lat: 41.005
    lng: 28.97775
    visitMinutes: 30
    description: {en: "Calmer ceramics and towel shops", ko: "도자기와 수건을 파는 한적한 시장"}
  - id: galataport
    name: Galataport
    nameKo: 갈라타포트
    kind: departmentStore
    lat: 41.0262
    lng: 28.9838
    visitMinutes: 60
    description: {en: "New shops on a Bosphorus promenade", ko: "해협을 따라 걷는 쇼핑 단지"}
  - id: kurukahveci-mehmet-efendi
    name: Kurukahveci Mehmet Efendi
    nameKo: 메흐메트 에펜디
    kind: store
    lat: 41.01655
    lng: 28.97027
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "Queue for freshly ground Turkish coffee", ko: "줄 서서 사는 터키 커피 원두"}
