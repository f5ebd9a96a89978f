id: riga
name: Riga
nameKo: 리가
localName: Rīga
country: LV
area: eastern
lat: 56.9489
lng: 24.1064
timezone: Europe/Riga
rank: 116
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: old-town
palette: sunset
description:
  en: Whole streets of Art Nouveau stand beside a merchants' old town. The market fills five Zeppelin hangars.
  ko: 상인들의 구시가 옆으로 아르누보 거리가 펼쳐져요. 비행선 격납고는 시장이 되었어요.
activities:
  - {en: Blackheads House, ko: 검은 머리 전당}
  - {en: Art Nouveau, ko: 아르누보 거리}
  - {en: Central Market, ko: 중앙 시장}
nearby:
  - {name: Jūrmala, nameKo: 유르말라, lat: 56.968, lng: 23.7704, travelMinutes: 30}
  - {name: Sigulda, nameKo: 시굴다, lat: 57.1539, lng: 24.8544, travelMinutes: 70}
passInfo:
  mainStation: Rīga
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Domestic trains need no reservation; the train to Vilnius does.
    ko: 국내선은 예약 없이 타고 빌뉴스행 열차는 예약이 필요해요.
places:
  - id: house-of-the-blackheads
    name: House of the Blackheads
    nameKo: 검은 머리 전당
    kind: landmark
    lat: 56.94714
    lng: 24.10691
    visitMinutes: 60
    description: {en: "The bachelor merchants' ornate guildhall", ko: "미혼 상인들의 화려한 길드 회관"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 베드로 교회
    kind: viewpoint
    lat: 56.9475
    lng: 24.10944
    visitMinutes: 45
    description: {en: "A lift up the spire for the old town view", ko: "엘리베이터로 오르는 첨탑 전망대"}
  - id: riga-cathedral
    name: Riga Cathedral
    nameKo: 리가 대성당
    kind: church
    lat: 56.94917
    lng: 24.10444
    visitMinutes: 40
    description: {en: "Short recitals on a 6,718-pipe organ", ko: "파이프 6,718개의 오르간 연주"}
  - id: alberta-street
    name: Alberta Street
    nameKo: 알베르타 거리
    kind: district
    lat: 56.95904
    lng: 24.10971
    visitMinutes: 45
    description: {en: "Eisenstein's wildest Art Nouveau fronts", ko: "아르누보 건물이 늘어선 거리"}
  - id: freedom-monument
    name: Freedom Monument
    nameKo: 자유의 기념탑
    kind: landmark
    lat: 56.95156
    lng: 24.11322
    visitMinutes: 15
    description: {en: "Milda holds up three gold stars", ko: "별 세 개를 든 자유의 여신"}
  - id: three-brothers
    name: Three Brothers
    nameKo: 삼 형제 건물
    kind: landmark
    lat: 56.95032
    lng: 24.10427
    visitMinutes: 10
    description: {en: "Three houses from three centuries", ko: "세기가 다른 집 세 채가 나란히"}
  - id: cat-house
    name: Cat House
    nameKo: 고양이 집
    kind: landmark
    lat: 56.95019
    lng: 24.10843
    visitMinutes: 10
    description: {en: "Black cats arch their backs on the turrets", ko: "지붕 위 검은 고양이상으로 유명해요"}
  - id: swedish-gate
    name: Swedish Gate
    nameKo: 스웨덴 문
    kind: landmark
    lat: 56.9514
    lng: 24.1064
    visitMinutes: 10
    description: {en: "The only gate left in the walls", ko: "하나 남은 1698년의 성문"}
  - id: art-nouveau-museum
    name: Art Nouveau Museum
    nameKo: 아르누보 박물관
    kind: museum
    lat: 56.95961
    lng: 24.10852
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A 1903 flat and its spiral staircase", ko: "나선 계단이 아름다운 1903년 집"}
  - id: museum-of-the-occupation
    name: Museum of the Occupation
    nameKo: 라트비아 점령 박물관
    kind: museum
    lat: 56.94694
    lng: 24.10639
    visitMinutes: 90
    description: {en: "Fifty years under Soviet and Nazi rule", ko: "소련과 나치 점령 50년의 기록"}
  - id: latvian-national-museum-of-art
    name: Latvian National Museum of Art
    nameKo: 라트비아 국립 미술관
    kind: gallery
    lat: 56.95628
    lng: 24.11252
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Rozentāls and Purvītis, plus a roof terrace", ko: "라트비아 회화와 옥상 테라스"}
  - id: nativity-cathedral
    name: Nativity Cathedral
    nameKo: 그리스도 탄생 대성당
    kind: church
    lat: 56.95391
    lng: 24.11555
    visitMinutes: 20
    description: {en: "Gold domes, a planetarium in Soviet times", ko: "소련 시절 천문관이던 황금 돔 성당"}
  - id: bastion-hill
    name: Bastion Hill
    nameKo: 바스테이칼른스 공원
    localName: Bastejkalns
    kind: park
    lat: 56.95189
    lng: 24.11042
    visitMinutes: 30
    description: {en: "Canal boats and footbridges", ko: "운하 보트가 지나는 언덕 공원"}
  - id: national-library
    name: National Library
    nameKo: 라트비아 국립 도서관
    kind: landmark
    lat: 56.94134
    lng: 24.09664
    visitMinutes: 45
    description: {en: "The glass 'Castle of Light' over the river", ko: "강 건너 빛의 성이라 불리는 건물"}
  - id: latvian-national-opera
    name: Latvian National Opera
    nameKo: 라트비아 국립 오페라
    kind: theatre
    lat: 56.9494
    lng: 24.1139
    visitMinutes: 150
    bookAhead: true
    description: {en: "Affordable ballet in a white temple", ko: "부담 없는 값에 보는 발레와 오페라"}
  - id: powder-tower
    name: Powder Tower
    nameKo: 화약탑
    kind: museum
    lat: 56.95125
    lng: 24.10867
    visitMinutes: 45
    description: {en: "Cannonballs in its walls, a war museum within", ko: "전쟁 박물관이 든 붉은 탑"}
  - id: riga-castle
    name: Riga Castle
    nameKo: 리가성
    kind: castle
    lat: 56.95095
    lng: 24.10064
    visitMinutes: 20
    description: {en: "The president's riverside residence", ko: "강변에 선 대통령 관저"}
  - id: ethnographic-open-air-museum
    name: Ethnographic Open-Air Museum
    nameKo: 라트비아 민속촌
    kind: museum
    lat: 56.9906
    lng: 24.27724
    visitMinutes: 150
    description: {en: "Over 100 old buildings in a pine forest", ko: "소나무 숲속 옛 건물 100여 채"}
  - id: rundale-palace
    name: Rundāle Palace
    nameKo: 룬달레 궁전
    kind: palace
    lat: 56.4133
    lng: 24.02484
    visitMinutes: 330
    isExcursion: true
    description: {en: "Rastrelli's baroque palace and rose garden", ko: "라트비아의 베르사유와 장미 정원"}
  - id: corner-house
    name: Corner House
    nameKo: KGB 코너 하우스
    kind: museum
    lat: 56.9581
    lng: 24.12398
    visitMinutes: 75
    description: {en: "Tours of the former KGB cells", ko: "옛 KGB 본부의 감방 투어"}
  - id: folkklubs-ala-pagrabs
    name: Folkklubs Ala Pagrabs
    nameKo: 포크클럽 알라
    kind: bar
    lat: 56.94616
    lng: 24.10782
    visitMinutes: 90
    description: {en: "Grey peas, local beer and live folk music", ko: "민속 음악이 흐르는 지하 맥줏집"}
  - id: lido-alus-seta
    name: Lido Alus Sēta
    nameKo: 리도
    kind: restaurant
    lat: 56.9491
    lng: 24.10674
    visitMinutes: 45
    description: {en: "Point-and-pick Latvian home cooking", ko: "골라 담는 라트비아 가정식"}
  - id: rozengrals
    name: Rozengrāls
    nameKo: 로젠그랄스
    kind: restaurant
    lat: 56.9485
    lng: 24.10603
    visitMinutes: 90
    description: {en: "Medieval recipes in a 13th-century vault", ko: "13세기 지하실의 중세 요리"}
  - id: skyline-bar
    name: Skyline Bar
    nameKo: 스카이라인 바
    kind: bar
    lat: 56.95504
    lng: 24.11781
    visitMinutes: 60
    description: {en: "Cocktails on the 26th floor", ko: "26층에서 야경과 칵테일"}
  - id: martina-bekereja
    name: Mārtiņa Beķereja
    nameKo: 마르틴슈 베이커리
    kind: bakery
    lat: 56.94787
    lng: 24.11342
    visitMinutes: 20
    description: {en: "Bacon buns and pastries for small change", ko: "저렴한 베이컨 빵과 페이스트리"}
  - id: province
    name: Province
    nameKo: 프로빈체
    kind: restaurant
    lat: 56.94761
    lng: 24.10771
    visitMinutes: 75
    description: {en: "Country stews near the Blackheads", ko: "검은 머리 전당 옆 시골 스튜"}
  - id: riga-central-market
    name: Riga Central Market
    nameKo: 리가 중앙 시장
    kind: market
    lat: 56.944
    lng: 24.116
    visitMinutes: 75
    description: {en: "Smoked fish and rye in Zeppelin hangars", ko: "비행선 격납고 속 훈제 생선과 흑빵"}
  - id: berga-bazars
    name: Berga Bazārs
    nameKo: 베르가 바자르
    kind: shoppingStreet
    lat: 56.95037
    lng: 24.12283
    visitMinutes: 30
    description: {en: "A quiet 19th-century arcade of boutiques", ko: "부티크가 모인 19세기 상가 골목"}
  - id: terbatas-street
    name: Tērbatas Street
    nameKo: 테르바타스 거리
    kind: shoppingStreet
    lat: 56.95488
    lng: 24.12377
    visitMinutes: 45
    description: {en: "Latvian design and a flower market", ko: "현지 디자인 숍과 꽃 시장"}
  - id: valnu-street
    name: Vaļņu Street
    nameKo: 발뉴 거리
    kind: shoppingStreet
    lat: 56.94989
    lng: 24.11072
    visitMinutes: 30
    description: {en: "Amber, mittens and books in the old town", ko: "호박과 손뜨개 장갑을 파는 거리"}
