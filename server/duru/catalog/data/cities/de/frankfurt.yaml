id: frankfurt
name: Frankfurt
nameKo: 프랑크푸르트
localName: Frankfurt am Main
aliases: [프랑크프루트]
country: DE
area: central
lat: 50.1109
lng: 8.6821
timezone: Europe/Berlin
rank: 31
nights: {min: 1, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [art, shopping, food]
scene: metropolis
palette: sunset
description:
  en: Skyscrapers stand behind a half-timbered square on the Main. Direct flights make it an easy first or last stop.
  ko: 마인강 변 목조 광장 뒤로 고층 빌딩이 솟아 있어요. 직항이 많아 여행의 시작과 끝으로 좋아요.
activities:
  - {en: Römerberg, ko: 뢰머 광장}
  - {en: Städel Museum, ko: 슈테델 미술관}
  - {en: Apple wine, ko: 사과 와인}
nearby:
  - {name: Heidelberg, nameKo: 하이델베르크, lat: 49.4106, lng: 8.7064, travelMinutes: 55}
  - {name: Rüdesheim, nameKo: 뤼데스하임, lat: 49.9787, lng: 7.9234, travelMinutes: 70}
  - {name: Mainz, nameKo: 마인츠, lat: 49.9995, lng: 8.2742, travelMinutes: 35}
passInfo:
  mainStation: Frankfurt (Main) Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV and ICE trains to Paris do.
    ko: 독일 국내선은 예약 없이 타고 파리행 TGV와 ICE는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: romerberg
    name: Römerberg
    nameKo: 뢰머 광장
    kind: square
    lat: 50.11028
    lng: 8.68222
    visitMinutes: 40
    description: {en: "Half-timbered houses face the old town hall", ko: "목조 가옥과 옛 시청이 마주 보는 광장"}
  - id: eiserner-steg
    name: Eiserner Steg
    nameKo: 아이젤너 다리
    kind: landmark
    lat: 50.1081
    lng: 8.68212
    visitMinutes: 20
    description: {en: "An iron footbridge with the skyline view", ko: "스카이라인이 보이는 보행자 철교"}
  - id: stadel-museum
    name: Städel Museum
    nameKo: 슈테델 미술관
    kind: gallery
    lat: 50.10322
    lng: 8.67388
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "700 years of painting, Vermeer included", ko: "페르메이르부터 현대까지 700년 회화"}
  - id: frankfurt-cathedral
    name: Frankfurt Cathedral
    nameKo: 프랑크푸르트 대성당
    kind: church
    lat: 50.11056
    lng: 8.685
    visitMinutes: 45
    description: {en: "Emperors were crowned here; 328 steps up", ko: "황제의 대관식이 열리던 성당"}
  - id: goethe-house
    name: Goethe House
    nameKo: 괴테 하우스
    kind: museum
    lat: 50.11123
    lng: 8.67755
    visitMinutes: 60
    description: {en: "The desk where Werther was written", ko: "젊은 베르테르의 슬픔을 쓴 생가"}
  - id: main-tower
    name: Main Tower
    nameKo: 마인 타워
    kind: viewpoint
    lat: 50.1125
    lng: 8.67222
    visitMinutes: 45
    description: {en: "An open-air deck at 200 m", ko: "200m 높이의 야외 전망대"}
  - id: st-pauls-church
    name: St Paul's Church
    nameKo: 파울 교회
    kind: landmark
    lat: 50.11111
    lng: 8.68083
    visitMinutes: 20
    description: {en: "Germany's first parliament met here", ko: "독일 최초의 의회가 열린 곳"}
  - id: alte-oper
    name: Alte Oper
    nameKo: 알테 오퍼
    kind: theatre
    lat: 50.11609
    lng: 8.67235
    visitMinutes: 30
    description: {en: "A bombed opera reborn as a concert hall", ko: "콘서트홀로 되살린 옛 오페라 극장"}
  - id: euro-sculpture
    name: Euro Sculpture
    nameKo: 유로 타워 조형물
    kind: landmark
    lat: 50.10972
    lng: 8.67417
    visitMinutes: 10
    description: {en: "The big blue euro sign for photos", ko: "인증 사진을 찍는 파란 유로 마크"}
  - id: palmengarten
    name: Palmengarten
    nameKo: 팔멘가르텐
    kind: park
    lat: 50.1233
    lng: 8.65806
    visitMinutes: 90
    description: {en: "Glasshouses from desert to rainforest", ko: "사막부터 열대까지 이어지는 온실"}
  - id: senckenberg-museum
    name: Senckenberg Museum
    nameKo: 젠켄베르크 자연사 박물관
    kind: museum
    lat: 50.1175
    lng: 8.65167
    visitMinutes: 120
    description: {en: "A hall of dinosaur skeletons", ko: "공룡 골격이 가득한 박물관"}
  - id: new-old-town
    name: New Old Town
    nameKo: 신 구시가
    kind: district
    lat: 50.1108
    lng: 8.68361
    visitMinutes: 30
    description: {en: "Lanes rebuilt to prewar plans in 2018", ko: "전쟁 전 모습으로 복원한 골목"}
  - id: museum-fur-moderne-kunst
    name: Museum für Moderne Kunst
    nameKo: 현대 미술관
    kind: gallery
    lat: 50.1121
    lng: 8.685
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Contemporary art in the 'slice of cake'", ko: "케이크 조각 모양의 미술관"}
  - id: liebieghaus
    name: Liebieghaus
    nameKo: 리비히하우스
    kind: gallery
    lat: 50.1019
    lng: 8.67167
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Sculpture in a villa with a garden café", ko: "정원 카페가 있는 조각 미술관"}
  - id: german-film-museum
    name: German Film Museum
    nameKo: 독일 영화 박물관
    kind: museum
    lat: 50.105
    lng: 8.67778
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Optical toys, props and a green screen", ko: "영화의 원리를 체험하는 박물관"}
  - id: historical-museum
    name: Historical Museum
    nameKo: 역사 박물관
    kind: museum
    lat: 50.1097
    lng: 8.6825
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The city in models and a giant snow globe", ko: "모형으로 보는 도시의 역사"}
  - id: jewish-museum
    name: Jewish Museum
    nameKo: 유대인 박물관
    kind: museum
    lat: 50.10722
    lng: 8.67444
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The Rothschilds and Anne Frank's family", ko: "로스차일드와 안네 프랑크 가족 이야기"}
  - id: hauptwache
    name: Hauptwache
    nameKo: 하우프트바헤
    kind: square
    lat: 50.1135
    lng: 8.67884
    visitMinutes: 15
    description: {en: "A baroque guardhouse among the towers", ko: "빌딩 숲 사이의 바로크 위병소"}
  - id: museum-angewandte-kunst
    name: Museum Angewandte Kunst
    nameKo: 응용 미술관
    kind: museum
    lat: 50.1064
    lng: 8.68139
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Design in Richard Meier's white cube", ko: "리처드 마이어가 지은 디자인 미술관"}
  - id: old-st-nicholas-church
    name: Old St Nicholas Church
    nameKo: 니콜라이 교회
    kind: church
    lat: 50.11004
    lng: 8.68244
    visitMinutes: 15
    description: {en: "A carillon rings over the Römerberg", ko: "뢰머 광장에 종소리가 울리는 교회"}
  - id: eschenheimer-turm
    name: Eschenheimer Turm
    nameKo: 에셴하이머 탑
    kind: landmark
    lat: 50.11694
    lng: 8.67972
    visitMinutes: 10
    description: {en: "A 15th-century gate tower left standing", ko: "도심에 남은 15세기 성문 탑"}
  - id: apfelwein-wagner
    name: Apfelwein Wagner
    nameKo: 아펠바인 바그너
    kind: restaurant
    lat: 50.1005
    lng: 8.68199
    visitMinutes: 75
    description: {en: "Apple wine and schnitzel at shared tables", ko: "사과 와인과 그린 소스 슈니첼"}
  - id: zum-gemalten-haus
    name: Zum Gemalten Haus
    nameKo: 춤 게말텐 하우스
    kind: restaurant
    lat: 50.10067
    lng: 8.68189
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A cider tavern painted inside and out", ko: "벽화로 덮인 사과 와인 주점"}
  - id: kleinmarkthalle
    name: Kleinmarkthalle
    nameKo: 클라인마르크트할레
    kind: foodMarket
    lat: 50.11271
    lng: 8.68311
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Hot sausage below, wine on the balcony", ko: "소시지와 와인을 즐기는 실내 시장"}
  - id: wackers-kaffee
    name: Wacker's Kaffee
    nameKo: 바커스 커피
    kind: cafe
    lat: 50.11135
    lng: 8.68643
    visitMinutes: 30
    description: {en: "A family roaster since 1914", ko: "1914년부터 볶아 온 커피"}
  - id: paulaner-am-dom
    name: Paulaner am Dom
    nameKo: 파울라너 암 돔
    kind: restaurant
    lat: 50.11087
    lng: 8.68583
    visitMinutes: 75
    description: {en: "Pork knuckle behind the cathedral", ko: "대성당 뒤에서 먹는 학세"}
  - id: fichtekranzi
    name: Fichtekränzi
    nameKo: 피히테크렌치
    kind: restaurant
    lat: 50.10462
    lng: 8.68905
    visitMinutes: 75
    description: {en: "Handkäs and cider in an 1849 tavern", ko: "1849년 주점의 치즈와 사과 와인"}
  - id: zeil
    name: Zeil
    nameKo: 차일 거리
    kind: shoppingStreet
    lat: 50.11444
    lng: 8.68361
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "Department stores and drugstores in a row", ko: "백화점과 드러그스토어가 모인 거리"}
  - id: myzeil
    name: MyZeil
    nameKo: 마이차일
    kind: departmentStore
    lat: 50.1143
    lng: 8.68153
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "A mall with a glass vortex in its front", ko: "유리 소용돌이 외관의 쇼핑몰"}
  - id: goethestrasse
    name: Goethestraße
    nameKo: 괴테 거리
    kind: shoppingStreet
    lat: 50.11395
    lng: 8.67443
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The short street of luxury brands", ko: "명품 매장이 모인 짧은 거리"}
  - id: konstablerwache-market
    name: Konstablerwache Market
    nameKo: 콘스타블러바헤 시장
    kind: market
    lat: 50.11442
    lng: 8.6867
    visitMinutes: 45
    closedOn: [mon, tue, wed, fri, sun]
    description: {en: "Hessian farm stalls, Thursday and Saturday", ko: "목·토요일에 서는 농산물 장터"}
  - id: berger-strasse
    name: Berger Straße
    nameKo: 베르거 거리
    kind: shoppingStreet
    lat: 50.12417
    lng: 8.70376
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Independent shops in Bornheim", ko: "작은 가게가 이어지는 동네 상점가"}
