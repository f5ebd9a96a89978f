id: lyon
name: Lyon
nameKo: 리옹
localName: Lyon
aliases: [Lyons]
country: FR
area: western
lat: 45.762
lng: 4.833
timezone: Europe/Paris
rank: 83
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: river-city
palette: golden
description:
  en: Two rivers frame France's hungriest city. Hidden passages lead from silk workshops to bouchons.
  ko: 두 강이 만나는 프랑스 미식의 수도예요. 비밀 통로 트라불을 지나 부숑에서 저녁을 먹어요.
activities:
  - {en: Bouchon dinner, ko: 부숑 식당}
  - {en: Fourvière, ko: 푸르비에르 언덕}
  - {en: Old Lyon, ko: 리옹 구시가}
nearby:
  - {name: Pérouges, nameKo: 페루주, lat: 45.9036, lng: 5.1797, travelMinutes: 50}
  - {name: Vienne, nameKo: 비엔, lat: 45.5257, lng: 4.8748, travelMinutes: 20}
  - {name: Annecy, nameKo: 안시, lat: 45.8992, lng: 6.1294, travelMinutes: 120}
passInfo:
  mainStation: Lyon Part-Dieu
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: basilica-of-fourviere
    name: Basilica of Fourvière
    nameKo: 푸르비에르 대성당
    kind: church
    lat: 45.76229
    lng: 4.82256
    visitMinutes: 60
    description: {en: "Gold mosaics and the view over both rivers", ko: "황금 모자이크와 시내 전망"}
  - id: vieux-lyon
    name: Vieux Lyon
    nameKo: 리옹 구시가
    kind: district
    lat: 45.76306
    lng: 4.82806
    visitMinutes: 90
    description: {en: "Renaissance lanes linked by hidden passages", ko: "비밀 통로로 이어진 르네상스 골목"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 45.75972
    lng: 4.81972
    visitMinutes: 45
    description: {en: "Free to climb, and still used each summer", ko: "여름 공연이 열리는 고대 극장"}
  - id: lyon-cathedral
    name: Lyon Cathedral
    nameKo: 생장 대성당
    kind: church
    lat: 45.76083
    lng: 4.82722
    visitMinutes: 30
    description: {en: "Holds a 14th-century astronomical clock", ko: "14세기 천문 시계가 있는 성당"}
  - id: place-bellecour
    name: Place Bellecour
    nameKo: 벨쿠르 광장
    kind: square
    lat: 45.7575
    lng: 4.83222
    visitMinutes: 20
    description: {en: "Find the Little Prince in one corner", ko: "한쪽에 어린 왕자 상이 있는 광장"}
  - id: place-des-terreaux
    name: Place des Terreaux
    nameKo: 테로 광장
    kind: square
    lat: 45.76748
    lng: 4.83349
    visitMinutes: 20
    description: {en: "Bartholdi's horses leap from the fountain", ko: "바르톨디의 분수와 시청"}
  - id: parc-de-la-tete-dor
    name: Parc de la Tête d'Or
    nameKo: 테트 도르 공원
    kind: park
    lat: 45.78056
    lng: 4.85417
    visitMinutes: 90
    description: {en: "A lake, roses and a free zoo", ko: "호수와 무료 동물원이 있는 공원"}
  - id: croix-rousse
    name: Croix-Rousse
    nameKo: 크루아루스
    kind: district
    lat: 45.77944
    lng: 4.8275
    visitMinutes: 75
    description: {en: "The silk weavers' hill of stairs and murals", ko: "비단 직공들이 살던 언덕"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 리옹 미술관
    kind: gallery
    lat: 45.76694
    lng: 4.83361
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Old masters around a convent garden", ko: "수도원 정원을 둘러싼 미술관"}
  - id: musee-des-confluences
    name: Musée des Confluences
    nameKo: 콩플뤼앙스 박물관
    kind: museum
    lat: 45.73236
    lng: 4.81792
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A steel cloud where the rivers meet", ko: "두 강이 만나는 곳의 금속 구름"}
  - id: fresque-des-lyonnais
    name: Fresque des Lyonnais
    nameKo: 리옹 사람들 벽화
    kind: landmark
    lat: 45.7681
    lng: 4.82791
    visitMinutes: 15
    description: {en: "Famous locals on painted balconies", ko: "발코니에 그려 넣은 리옹의 명사들"}
  - id: cinema-and-miniature-museum
    name: Cinema and Miniature Museum
    nameKo: 영화 미니어처 박물관
    kind: museum
    lat: 45.76187
    lng: 4.82734
    visitMinutes: 75
    description: {en: "Real film props and tiny rooms", ko: "실제 영화 소품과 정교한 모형"}
  - id: institut-lumiere
    name: Institut Lumière
    nameKo: 뤼미에르 박물관
    kind: museum
    lat: 45.74521
    lng: 4.87041
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The villa where cinema was born", ko: "영화가 태어난 뤼미에르 저택"}
  - id: mur-des-canuts
    name: Mur des Canuts
    nameKo: 카뉘 벽화
    kind: landmark
    lat: 45.77793
    lng: 4.82796
    visitMinutes: 20
    description: {en: "A whole street painted on one wall", ko: "벽 하나에 그린 거대한 거리 풍경"}
  - id: place-des-jacobins
    name: Place des Jacobins
    nameKo: 자코뱅 광장
    kind: square
    lat: 45.7605
    lng: 4.83355
    visitMinutes: 20
    description: {en: "A white marble fountain among boutiques", ko: "하얀 대리석 분수의 광장"}
  - id: lugdunum-museum
    name: Lugdunum Museum
    nameKo: 루그두눔 박물관
    kind: museum
    lat: 45.76042
    lng: 4.81991
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Roman mosaics in a buried concrete spiral", ko: "언덕에 묻힌 로마 유물관"}
  - id: musee-gadagne
    name: Musée Gadagne
    nameKo: 가다뉴 박물관
    kind: museum
    lat: 45.76417
    lng: 4.8275
    visitMinutes: 75
    closedOn: [mon, tue]
    description: {en: "City history and the puppet Guignol", ko: "도시의 역사와 기뇰 인형"}
  - id: lyon-opera
    name: Lyon Opera
    nameKo: 리옹 오페라
    kind: theatre
    lat: 45.76783
    lng: 4.83661
    visitMinutes: 20
    description: {en: "Jean Nouvel's glass vault on old walls", ko: "장 누벨이 유리 지붕을 얹은 극장"}
  - id: cour-des-voraces
    name: Cour des Voraces
    nameKo: 보라스 안뜰
    kind: landmark
    lat: 45.77197
    lng: 4.83467
    visitMinutes: 15
    description: {en: "The most dramatic traboule staircase", ko: "6층 계단이 인상적인 트라불"}
  - id: les-halles-paul-bocuse
    name: Les Halles Paul Bocuse
    nameKo: 폴 보퀴즈 시장
    kind: foodMarket
    lat: 45.76324
    lng: 4.85049
    visitMinutes: 75
    description: {en: "Oysters, sausage and cheese from top suppliers", ko: "굴과 소시지, 치즈의 미식 시장"}
  - id: brasserie-georges
    name: Brasserie Georges
    nameKo: 브라스리 조르주
    kind: restaurant
    lat: 45.7483
    lng: 4.8283
    visitMinutes: 90
    description: {en: "A vast Art Deco hall, serving since 1836", ko: "1836년에 문을 연 거대한 홀"}
  - id: bouchon-chez-paul
    name: Bouchon Chez Paul
    kind: restaurant
    lat: 45.76675
    lng: 4.8326
    visitMinutes: 75
    description: {en: "Shared bowls of starters on checked cloths", ko: "전채를 나눠 먹는 정통 부숑"}
  - id: pralus
    name: Pralus
    nameKo: 프랄뤼
    kind: bakery
    lat: 45.76276
    lng: 4.82784
    visitMinutes: 20
    description: {en: "Brioche studded with pink pralines", ko: "분홍 프랄린이 박힌 브리오슈"}
  - id: brasserie-le-sud
    name: Brasserie Le Sud
    nameKo: 르 쉬드
    kind: restaurant
    lat: 45.75636
    lng: 4.83554
    visitMinutes: 75
    description: {en: "Bocuse cooking at brasserie prices", ko: "부담을 낮춘 보퀴즈의 브라스리"}
  - id: les-adrets
    name: Les Adrets
    kind: restaurant
    lat: 45.76255
    lng: 4.82665
    visitMinutes: 75
    description: {en: "Lyon classics under old beams", ko: "옛 들보 아래의 리옹 요리"}
  - id: nardone
    name: Nardone
    nameKo: 나르돈
    kind: dessert
    lat: 45.765
    lng: 4.8288
    visitMinutes: 20
    description: {en: "Ice cream on the Saône quay", ko: "손강변의 오래된 아이스크림 가게"}
  - id: rue-de-la-republique
    name: Rue de la République
    nameKo: 레퓌블리크 거리
    kind: shoppingStreet
    lat: 45.76306
    lng: 4.83583
    visitMinutes: 60
    description: {en: "The broad pedestrian spine of the centre", ko: "도심을 가로지르는 보행자 거리"}
  - id: grand-hotel-dieu
    name: Grand Hôtel-Dieu
    nameKo: 그랑 오텔디외
    kind: departmentStore
    lat: 45.7587
    lng: 4.83646
    visitMinutes: 45
    description: {en: "Shops in the cloisters of a former hospital", ko: "옛 병원 회랑에 들어선 상점가"}
  - id: saint-antoine-market
    name: Saint-Antoine Market
    nameKo: 생탕투안 시장
    kind: market
    lat: 45.76152
    lng: 4.83134
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Morning produce along the Saône", ko: "손강변에 서는 아침 시장"}
  - id: atelier-de-soierie
    name: Atelier de Soierie
    kind: store
    lat: 45.76795
    lng: 4.83435
    visitMinutes: 20
    description: {en: "Silk scarves printed by hand on site", ko: "손으로 찍어 내는 실크 스카프"}
  - id: voisin
    name: Voisin
    nameKo: 부아쟁
    kind: store
    lat: 45.76722
    lng: 4.83401
    visitMinutes: 20
    description: {en: "Maker of the green coussin de Lyon sweet", ko: "리옹 명물 초록 쿠션 초콜릿"}
