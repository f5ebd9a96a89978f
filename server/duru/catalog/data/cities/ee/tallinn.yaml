id: tallinn
name: Tallinn
nameKo: 탈린
localName: Tallinn
country: EE
area: eastern
lat: 59.437
lng: 24.7454
timezone: Europe/Tallinn
rank: 115
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: old-town
palette: sunrise
description:
  en: Red-capped towers guard a Hanseatic old town on the Baltic. Helsinki is two hours away by ferry.
  ko: 빨간 고깔 탑들이 발트해의 중세 구시가를 지켜요. 헬싱키에서 페리로 두 시간이면 닿아요.
activities:
  - {en: Toompea views, ko: 톰페아 전망대}
  - {en: Town Hall Square, ko: 시청 광장}
  - {en: Telliskivi, ko: 텔리스키비}
nearby:
  - {name: Lahemaa National Park, nameKo: 라헤마 국립공원, lat: 59.5713, lng: 25.8, travelMinutes: 70}
  - {name: Pärnu, nameKo: 패르누, lat: 58.3859, lng: 24.4971, travelMinutes: 110}
passInfo:
  mainStation: Balti jaam
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Elron trains need no reservation in standard class.
    ko: 엘론 열차 일반석은 예약 없이 타요.
places:
  - id: town-hall-square
    name: Town Hall Square
    nameKo: 시청 광장
    kind: square
    lat: 59.43722
    lng: 24.74528
    visitMinutes: 30
    description: {en: "A Gothic town hall and a 1422 pharmacy", ko: "고딕 시청과 600년 된 약국"}
  - id: kohtuotsa-viewpoint
    name: Kohtuotsa Viewpoint
    nameKo: 코흐투오차 전망대
    kind: viewpoint
    lat: 59.43773
    lng: 24.74221
    visitMinutes: 20
    description: {en: "Red roofs, spires and the sea beyond", ko: "붉은 지붕 너머로 바다가 보여요"}
  - id: alexander-nevsky-cathedral
    name: Alexander Nevsky Cathedral
    nameKo: 알렉산드르 넵스키 성당
    kind: church
    lat: 59.43583
    lng: 24.73944
    visitMinutes: 20
    description: {en: "Black onion domes on Toompea hill", ko: "톰페아 언덕의 검은 양파 돔"}
  - id: viru-gate
    name: Viru Gate
    nameKo: 비루 문
    kind: landmark
    lat: 59.43657
    lng: 24.75027
    visitMinutes: 10
    description: {en: "Ivy-clad twin towers and flower stalls", ko: "꽃 가게 옆 쌍둥이 성문"}
  - id: st-olafs-church
    name: St Olaf's Church
    nameKo: 성 올라프 교회
    kind: viewpoint
    lat: 59.44139
    lng: 24.74778
    visitMinutes: 40
    description: {en: "A narrow climb up the 124 m spire", ko: "좁은 계단으로 오르는 124m 첨탑"}
  - id: patkuli-viewpoint
    name: Patkuli Viewpoint
    nameKo: 파트쿨리 전망대
    kind: viewpoint
    lat: 59.43858
    lng: 24.74102
    visitMinutes: 15
    description: {en: "The wall's towers in a row", ko: "성벽의 탑들이 줄지어 보이는 곳"}
  - id: st-catherines-passage
    name: St Catherine's Passage
    nameKo: 카타리나 골목
    kind: district
    lat: 59.43759
    lng: 24.74911
    visitMinutes: 20
    description: {en: "Craft studios under stone arches", ko: "돌 아치 아래 공방이 이어지는 골목"}
  - id: kadriorg-palace
    name: Kadriorg Palace
    nameKo: 카드리오르그 궁전
    kind: palace
    lat: 59.43852
    lng: 24.791
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Peter the Great's gift to Catherine", ko: "표트르 대제가 아내에게 지어 준 궁전"}
  - id: kumu
    name: Kumu
    nameKo: 쿠무 미술관
    kind: gallery
    lat: 59.43639
    lng: 24.79639
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Estonian art, Soviet decades included", ko: "에스토니아 미술을 한자리에"}
  - id: seaplane-harbour
    name: Seaplane Harbour
    nameKo: 수상 비행기 항구 박물관
    localName: Lennusadam
    kind: museum
    lat: 59.4517
    lng: 24.73871
    visitMinutes: 120
    description: {en: "Board a 1930s submarine in a hangar", ko: "격납고 속 잠수함에 들어가 봐요"}
  - id: telliskivi-creative-city
    name: Telliskivi Creative City
    nameKo: 텔리스키비
    kind: district
    lat: 59.43835
    lng: 24.72846
    visitMinutes: 90
    description: {en: "Murals and studios in old rail works", ko: "벽화와 공방이 들어선 옛 공장 지대"}
  - id: kiek-in-de-kok
    name: Kiek in de Kök
    nameKo: 키크 인 데 쾨크
    kind: museum
    lat: 59.43475
    lng: 24.74125
    visitMinutes: 90
    description: {en: "A cannon tower and tunnels under the bastions", ko: "대포 탑과 지하 통로 탐험"}
  - id: toompea-castle
    name: Toompea Castle
    nameKo: 톰페아성
    kind: castle
    lat: 59.43556
    lng: 24.73722
    visitMinutes: 20
    description: {en: "The pink parliament and Tall Hermann", ko: "분홍색 국회와 키다리 헤르만 탑"}
  - id: danish-kings-garden
    name: Danish King's Garden
    nameKo: 덴마크 왕의 정원
    kind: park
    lat: 59.43554
    lng: 24.74087
    visitMinutes: 15
    description: {en: "Faceless bronze monks under the walls", ko: "얼굴 없는 수도사 동상이 선 뜰"}
  - id: niguliste-museum
    name: Niguliste Museum
    nameKo: 니굴리스테 박물관
    kind: museum
    lat: 59.43592
    lng: 24.74276
    visitMinutes: 60
    description: {en: "Notke's Danse Macabre and a glass lift", ko: "죽음의 무도와 첨탑 엘리베이터"}
  - id: st-marys-cathedral
    name: St Mary's Cathedral
    nameKo: 톰 교회
    kind: church
    lat: 59.43702
    lng: 24.73887
    visitMinutes: 20
    description: {en: "Walls hung with nobles' coats of arms", ko: "귀족 문장이 벽을 채운 교회"}
  - id: estonian-open-air-museum
    name: Estonian Open Air Museum
    nameKo: 에스토니아 민속촌
    kind: museum
    lat: 59.43593
    lng: 24.6362
    visitMinutes: 150
    description: {en: "Farms and windmills in seaside woods", ko: "바닷가 숲의 옛 농가와 풍차"}
  - id: fat-margaret
    name: Fat Margaret
    nameKo: 뚱뚱한 마르가레타 탑
    kind: museum
    lat: 59.44258
    lng: 24.74954
    visitMinutes: 60
    description: {en: "A medieval ship inside a stout tower", ko: "중세 난파선을 전시한 포탑"}
  - id: kgb-museum-at-hotel-viru
    name: KGB Museum at Hotel Viru
    nameKo: 비루 호텔 KGB 박물관
    kind: museum
    lat: 59.43659
    lng: 24.75468
    visitMinutes: 60
    bookAhead: true
    description: {en: "The listening room on the secret floor", ko: "호텔 비밀 층의 도청실"}
  - id: song-festival-grounds
    name: Song Festival Grounds
    nameKo: 노래 축제장
    kind: landmark
    lat: 59.44474
    lng: 24.80567
    visitMinutes: 30
    description: {en: "Stage of the Singing Revolution", ko: "노래 혁명이 시작된 무대"}
  - id: freedom-square
    name: Freedom Square
    nameKo: 자유 광장
    kind: square
    lat: 59.43376
    lng: 24.74413
    visitMinutes: 15
    description: {en: "A glass cross marks independence", ko: "독립을 기리는 유리 십자가"}
  - id: tallinn-tv-tower
    name: Tallinn TV Tower
    nameKo: 탈린 TV 타워
    kind: viewpoint
    lat: 59.47111
    lng: 24.8875
    visitMinutes: 90
    description: {en: "Glass floor panels at 170 m", ko: "170m 높이의 유리 바닥"}
  - id: olde-hansa
    name: Olde Hansa
    nameKo: 올데 한자
    kind: restaurant
    lat: 59.43668
    lng: 24.74599
    visitMinutes: 90
    description: {en: "Elk and honey beer by candlelight", ko: "촛불 아래 중세식 만찬과 꿀맥주"}
  - id: iii-draakon
    name: III Draakon
    nameKo: 드라콘
    kind: restaurant
    lat: 59.437
    lng: 24.7456
    visitMinutes: 30
    description: {en: "Elk soup, no spoons, in the town hall", ko: "그릇째 마시는 엘크 수프"}
  - id: maiasmokk
    name: Maiasmokk
    nameKo: 마이아스모크
    kind: cafe
    lat: 59.43836
    lng: 24.7457
    visitMinutes: 45
    description: {en: "Café and marzipan room since 1864", ko: "1864년부터 이어 온 마지팬 카페"}
  - id: kompressor
    name: Kompressor
    nameKo: 콤프레소르
    kind: restaurant
    lat: 59.4374
    lng: 24.74317
    visitMinutes: 45
    description: {en: "Huge stuffed pancakes for little money", ko: "싸고 푸짐한 팬케이크"}
  - id: rataskaevu-16
    name: Rataskaevu 16
    nameKo: 라타스카에부 16
    kind: restaurant
    lat: 59.43687
    lng: 24.74252
    visitMinutes: 90
    bookAhead: true
    description: {en: "Braised elk and warm black bread", ko: "엘크 스테이크와 따뜻한 흑빵"}
  - id: chocolaterie-pierre
    name: Chocolaterie Pierre
    nameKo: 쇼콜라트리 피에르
    kind: cafe
    lat: 59.43714
    lng: 24.74765
    visitMinutes: 45
    description: {en: "Hot chocolate in the Masters' Courtyard", ko: "장인의 안뜰에서 마시는 핫초콜릿"}
  - id: vanaema-juures
    name: Vanaema Juures
    nameKo: 바나에마 유레스
    kind: restaurant
    lat: 59.43716
    lng: 24.74262
    visitMinutes: 75
    description: {en: "Grandmother's recipes in a cellar", ko: "할머니 집 같은 지하 식당"}
  - id: balti-jaama-turg
    name: Balti Jaama Turg
    nameKo: 발티 야마 시장
    kind: market
    lat: 59.44094
    lng: 24.73588
    visitMinutes: 60
    description: {en: "Food, antiques and vintage by the station", ko: "음식과 빈티지가 모인 역 옆 시장"}
  - id: viru-street
    name: Viru Street
    nameKo: 비루 거리
    kind: shoppingStreet
    lat: 59.43676
    lng: 24.74857
    visitMinutes: 40
    description: {en: "Amber, linen and knitwear", ko: "호박과 리넨, 니트를 파는 거리"}
  - id: rotermann-quarter
    name: Rotermann Quarter
    nameKo: 로테르만 지구
    kind: shoppingStreet
    lat: 59.43851
    lng: 24.7544
    visitMinutes: 45
    description: {en: "Design shops in converted warehouses", ko: "옛 창고를 고친 디자인 상점가"}
  - id: viru-keskus
    name: Viru Keskus
    nameKo: 비루 케스쿠스
    kind: departmentStore
    lat: 59.4363
    lng: 24.75596
    visitMinutes: 60
    description: {en: "A central mall with a large bookshop", ko: "큰 서점이 있는 도심 쇼핑몰"}
