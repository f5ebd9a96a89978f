id: edinburgh
name: Edinburgh
nameKo: 에든버러
localName: Edinburgh
aliases: [에딘버러, 에딘버그]
country: GB
area: western
lat: 55.951
lng: -3.19
timezone: Europe/London
rank: 42
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, nature, art]
scene: castle
palette: dusk
description:
  en: A castle on a crag looks down on dark stone closes. August turns every cellar into a stage.
  ko: 바위산 위 고성이 잿빛 골목을 내려다봐요. 8월에는 도시 전체가 축제 무대가 돼요.
activities:
  - {en: Edinburgh Castle, ko: 에든버러성}
  - {en: Royal Mile, ko: 로열 마일}
  - {en: Calton Hill, ko: 칼튼 힐}
nearby:
  - {name: Stirling, nameKo: 스털링, lat: 56.119, lng: -3.94, travelMinutes: 45}
  - {name: St Andrews, nameKo: 세인트앤드루스, lat: 56.3398, lng: -2.7967, travelMinutes: 85}
  - {name: Glasgow, nameKo: 글래스고, lat: 55.8609, lng: -4.2514, travelMinutes: 50}
passInfo:
  mainStation: Edinburgh Waverley
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
places:
  - id: edinburgh-castle
    name: Edinburgh Castle
    nameKo: 에든버러성
    kind: castle
    lat: 55.9487
    lng: -3.20073
    visitMinutes: 150
    bookAhead: true
    description: {en: "Scotland's crown and the one o'clock gun", ko: "스코틀랜드 왕관과 1시의 대포"}
  - id: royal-mile
    name: Royal Mile
    nameKo: 로열 마일
    kind: district
    lat: 55.95022
    lng: -3.18733
    visitMinutes: 60
    description: {en: "Closes and bagpipers from castle to palace", ko: "성에서 궁전까지 이어지는 옛길"}
  - id: calton-hill
    name: Calton Hill
    nameKo: 칼튼 힐
    kind: viewpoint
    lat: 55.95528
    lng: -3.18222
    visitMinutes: 45
    description: {en: "A short climb to the postcard sunset", ko: "10분만 오르면 만나는 노을 명소"}
  - id: arthurs-seat
    name: Arthur's Seat
    nameKo: 아서스 시트
    kind: nature
    lat: 55.94417
    lng: -3.16194
    visitMinutes: 120
    description: {en: "An extinct volcano in the middle of town", ko: "도심에 솟은 사화산 하이킹"}
  - id: palace-of-holyroodhouse
    name: Palace of Holyroodhouse
    nameKo: 홀리루드 궁전
    kind: palace
    lat: 55.9527
    lng: -3.17229
    visitMinutes: 90
    description: {en: "The chambers of Mary, Queen of Scots", ko: "메리 여왕의 방이 남은 왕궁"}
  - id: victoria-street
    name: Victoria Street
    nameKo: 빅토리아 스트리트
    kind: district
    lat: 55.9487
    lng: -3.19341
    visitMinutes: 30
    description: {en: "A curve of brightly painted shopfronts", ko: "색색의 상점이 늘어선 곡선 길"}
  - id: st-giles-cathedral
    name: St Giles' Cathedral
    nameKo: 세인트 자일스 대성당
    kind: church
    lat: 55.94944
    lng: -3.19083
    visitMinutes: 30
    description: {en: "A crown spire and the carved Thistle Chapel", ko: "왕관 모양 첨탑의 성당"}
  - id: national-museum-of-scotland
    name: National Museum of Scotland
    nameKo: 스코틀랜드 국립 박물관
    kind: museum
    lat: 55.94694
    lng: -3.19
    visitMinutes: 120
    description: {en: "Dolly the sheep and a free roof terrace", ko: "복제 양 돌리와 무료 옥상 전망"}
  - id: dean-village
    name: Dean Village
    nameKo: 딘 빌리지
    kind: district
    lat: 55.9523
    lng: -3.2175
    visitMinutes: 45
    description: {en: "Old mills in a green river gorge", ko: "개울가의 옛 방앗간 마을"}
  - id: scott-monument
    name: Scott Monument
    nameKo: 스콧 기념탑
    kind: landmark
    lat: 55.95242
    lng: -3.19328
    visitMinutes: 20
    description: {en: "A blackened Gothic spire for a novelist", ko: "소설가를 기리는 검은 고딕 탑"}
  - id: scottish-national-gallery
    name: Scottish National Gallery
    nameKo: 스코틀랜드 국립 미술관
    kind: gallery
    lat: 55.9509
    lng: -3.19569
    visitMinutes: 90
    description: {en: "Vermeer, Titian and the skating minister", ko: "무료로 보는 페르메이르와 티치아노"}
  - id: princes-street-gardens
    name: Princes Street Gardens
    nameKo: 프린스 스트리트 가든
    kind: park
    lat: 55.95005
    lng: -3.20299
    visitMinutes: 40
    description: {en: "The fountain with the castle above it", ko: "분수 너머로 성이 보이는 공원"}
  - id: greyfriars-kirkyard
    name: Greyfriars Kirkyard
    nameKo: 그레이프라이어스 묘지
    kind: landmark
    lat: 55.947
    lng: -3.19272
    visitMinutes: 30
    description: {en: "Loyal Bobby and names from Harry Potter", ko: "충견 보비와 톰 리들의 묘비"}
  - id: grassmarket
    name: Grassmarket
    nameKo: 그래스마켓
    kind: square
    lat: 55.9475
    lng: -3.19611
    visitMinutes: 30
    description: {en: "Old pubs directly under the castle rock", ko: "성 바로 아래의 펍 광장"}
  - id: scotch-whisky-experience
    name: Scotch Whisky Experience
    nameKo: 스카치 위스키 체험관
    kind: museum
    lat: 55.9488
    lng: -3.19575
    visitMinutes: 75
    bookAhead: true
    description: {en: "A barrel ride and a guided tasting", ko: "오크통을 타고 배우는 위스키"}
  - id: real-mary-kings-close
    name: Real Mary King's Close
    nameKo: 메리 킹스 클로스
    kind: museum
    lat: 55.95011
    lng: -3.19069
    visitMinutes: 75
    bookAhead: true
    description: {en: "A 17th-century street sealed underground", ko: "땅속에 묻힌 17세기 골목"}
  - id: royal-yacht-britannia
    name: Royal Yacht Britannia
    nameKo: 로열 요트 브리타니아
    kind: museum
    lat: 55.98213
    lng: -3.1773
    visitMinutes: 120
    description: {en: "The late Queen's floating home", ko: "엘리자베스 여왕의 전용 요트"}
  - id: royal-botanic-garden
    name: Royal Botanic Garden
    nameKo: 왕립 식물원
    kind: park
    lat: 55.96507
    lng: -3.20853
    visitMinutes: 90
    description: {en: "Free gardens with a skyline view", ko: "구시가가 보이는 무료 정원"}
  - id: camera-obscura
    name: Camera Obscura
    nameKo: 카메라 옵스큐라
    kind: museum
    lat: 55.949
    lng: -3.19557
    visitMinutes: 90
    description: {en: "Five floors of illusions and a rooftop view", ko: "착시 체험과 옥상 전망"}
  - id: scottish-national-portrait-gallery
    name: Scottish National Portrait Gallery
    nameKo: 국립 초상화 미술관
    kind: gallery
    lat: 55.9555
    lng: -3.19354
    visitMinutes: 60
    description: {en: "A starry great hall in red sandstone", ko: "별이 그려진 중앙 홀"}
  - id: scottish-parliament
    name: Scottish Parliament
    nameKo: 스코틀랜드 의회
    kind: landmark
    lat: 55.9523
    lng: -3.1745
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Free entry to Miralles's oak chamber", ko: "무료로 둘러보는 현대식 의사당"}
  - id: craigmillar-castle
    name: Craigmillar Castle
    nameKo: 크레이그밀러성
    kind: castle
    lat: 55.9257
    lng: -3.14089
    visitMinutes: 75
    description: {en: "A quiet ruin with stairs to explore", ko: "한적하게 둘러보는 옛 성"}
  - id: cafe-royal
    name: Café Royal
    kind: bar
    lat: 55.9538
    lng: -3.1905
    visitMinutes: 60
    description: {en: "Oysters at a Victorian island bar", ko: "빅토리아풍 바에서 먹는 굴"}
  - id: oink
    name: Oink
    nameKo: 오잉크
    kind: restaurant
    lat: 55.94872
    lng: -3.19417
    visitMinutes: 20
    description: {en: "Hog roast rolls until the pig runs out", ko: "통돼지 구이 샌드위치"}
  - id: the-bow-bar
    name: The Bow Bar
    kind: bar
    lat: 55.9484
    lng: -3.1941
    visitMinutes: 60
    description: {en: "Hundreds of malts and no music", ko: "싱글 몰트가 수백 종인 작은 펍"}
  - id: mums
    name: MUMS
    kind: restaurant
    lat: 55.946
    lng: -3.1908
    visitMinutes: 60
    description: {en: "Sausages, mash and haggis near Greyfriars", ko: "소시지와 매시, 해기스"}
  - id: contini
    name: Contini
    kind: restaurant
    lat: 55.95276
    lng: -3.20301
    visitMinutes: 75
    description: {en: "Italian cooking in a former banking hall", ko: "옛 은행 홀의 이탈리아 요리"}
  - id: david-bann
    name: David Bann
    kind: restaurant
    lat: 55.9495
    lng: -3.1832
    visitMinutes: 75
    description: {en: "Inventive vegetarian dishes off the Mile", ko: "로열 마일 옆 채식 식당"}
  - id: princes-street
    name: Princes Street
    nameKo: 프린스 스트리트
    kind: shoppingStreet
    lat: 55.95172
    lng: -3.19955
    visitMinutes: 60
    description: {en: "Shops on one side, the castle on the other", ko: "성을 바라보며 걷는 쇼핑 거리"}
  - id: st-james-quarter
    name: St James Quarter
    nameKo: 세인트 제임스 쿼터
    kind: departmentStore
    lat: 55.9542
    lng: -3.1884
    visitMinutes: 60
    description: {en: "A curved modern galleria with a food hall", ko: "푸드 홀을 갖춘 현대식 쇼핑몰"}
  - id: cadenheads-whisky-shop
    name: Cadenhead's Whisky Shop
    nameKo: 카덴헤드
    kind: store
    lat: 55.95118
    lng: -3.18036
    visitMinutes: 30
    description: {en: "Scotland's oldest independent bottler", ko: "가장 오래된 독립 병입 위스키"}
  - id: armstrongs
    name: Armstrongs
    nameKo: 암스트롱 빈티지
    kind: store
    lat: 55.9477
    lng: -3.1943
    visitMinutes: 30
    description: {en: "Vintage tweed, kilts and cashmere", ko: "빈티지 트위드와 캐시미어"}
  - id: george-street
    name: George Street
    nameKo: 조지 스트리트
    kind: shoppingStreet
    lat: 55.9531
    lng: -3.19999
    visitMinutes: 60
    description: {en: "Smarter labels in Georgian buildings", ko: "조지 왕조풍 건물의 브랜드 거리"}
