id: geneva
name: Geneva
nameKo: 제네바
localName: Genève
aliases: [주네브, Genf]
country: CH
area: alps
lat: 46.2044
lng: 6.1467
timezone: Europe/Zurich
rank: 57
nights: {min: 1, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [shopping, history, art]
scene: alpine-lake
palette: golden
description:
  en: A 140-metre fountain marks the end of the lake. Watchmakers, the UN and CERN all open their doors.
  ko: 호수 끝에서 140m 분수가 솟아올라요. 시계 박물관과 유엔 본부, CERN까지 둘러볼 수 있어요.
activities:
  - {en: Jet d'Eau, ko: 제토 분수}
  - {en: United Nations, ko: 유엔 제네바 본부}
  - {en: Watch museum, ko: 시계 박물관}
nearby:
  - {name: Lausanne, nameKo: 로잔, lat: 46.5197, lng: 6.6323, travelMinutes: 40}
  - {name: Yvoire, nameKo: 이부아르, lat: 46.3665, lng: 6.3302, travelMinutes: 70}
  - {name: Annecy, nameKo: 안시, lat: 45.9088, lng: 6.1257, travelMinutes: 70}
passInfo:
  mainStation: Genève
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
places:
  - id: jet-deau
    name: Jet d'Eau
    nameKo: 제토 분수
    kind: landmark
    lat: 46.20739
    lng: 6.1559
    visitMinutes: 30
    description: {en: "Walk the jetty to the 140 m plume", ko: "방파제를 걸어 다가가는 140m 분수"}
  - id: st-pierre-cathedral
    name: St Pierre Cathedral
    nameKo: 생피에르 대성당
    kind: church
    lat: 46.20111
    lng: 6.14861
    visitMinutes: 60
    description: {en: "Calvin's church; climb the towers", ko: "칼뱅이 설교한 교회와 종탑 전망"}
  - id: palais-des-nations
    name: Palais des Nations
    nameKo: 유엔 제네바 본부
    kind: landmark
    lat: 46.22655
    lng: 6.14069
    visitMinutes: 90
    closedOn: [sat, sun]
    bookAhead: true
    description: {en: "Guided tours of the UN; bring a passport", ko: "여권이 필요한 유엔 가이드 투어"}
  - id: cern-science-gateway
    name: CERN Science Gateway
    nameKo: CERN 사이언스 게이트웨이
    kind: museum
    lat: 46.2339
    lng: 6.05583
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Free exhibitions on particle physics", ko: "무료로 둘러보는 입자 물리 연구소"}
  - id: patek-philippe-museum
    name: Patek Philippe Museum
    nameKo: 파텍 필립 박물관
    kind: museum
    lat: 46.1983
    lng: 6.1382
    visitMinutes: 90
    closedOn: [mon, sun]
    description: {en: "Five centuries of watches and automata", ko: "500년에 걸친 시계 명품"}
  - id: flower-clock
    name: Flower Clock
    nameKo: 꽃시계
    kind: landmark
    lat: 46.20419
    lng: 6.15097
    visitMinutes: 15
    description: {en: "Replanted each season in the lakeside park", ko: "철마다 꽃이 바뀌는 호숫가 시계"}
  - id: reformation-wall
    name: Reformation Wall
    nameKo: 종교 개혁 기념비
    kind: landmark
    lat: 46.20028
    lng: 6.14556
    visitMinutes: 30
    description: {en: "Four stern reformers in Bastions Park", ko: "바스티옹 공원의 개혁가 4인상"}
  - id: red-cross-museum
    name: Red Cross Museum
    nameKo: 국제 적십자 박물관
    kind: museum
    lat: 46.22722
    lng: 6.13694
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Witnesses tell of war and rescue", ko: "증언으로 듣는 전쟁과 구호"}
  - id: broken-chair
    name: Broken Chair
    nameKo: 부러진 의자
    kind: landmark
    lat: 46.2226
    lng: 6.139
    visitMinutes: 10
    description: {en: "A 12 m protest against landmines", ko: "지뢰에 반대하는 12m 조형물"}
  - id: place-du-bourg-de-four
    name: Place du Bourg-de-Four
    nameKo: 부르드푸르 광장
    kind: square
    lat: 46.20024
    lng: 6.14922
    visitMinutes: 30
    description: {en: "The oldest square, ringed with cafés", ko: "카페에 둘러싸인 가장 오래된 광장"}
  - id: bains-des-paquis
    name: Bains des Pâquis
    nameKo: 파키 수영장
    kind: beach
    lat: 46.2104
    lng: 6.15489
    visitMinutes: 90
    description: {en: "Lake swims in summer, saunas in winter", ko: "여름엔 호수 수영, 겨울엔 사우나"}
  - id: museum-of-art-and-history
    name: Museum of Art and History
    nameKo: 미술 역사 박물관
    kind: museum
    lat: 46.1993
    lng: 6.15157
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Konrad Witz's 1444 view of the lake", ko: "레만호를 그린 1444년 제단화"}
  - id: carouge
    name: Carouge
    nameKo: 카루주
    kind: district
    lat: 46.18166
    lng: 6.14037
    visitMinutes: 90
    description: {en: "A Sardinian-built quarter of workshops", ko: "공방이 많은 이탈리아풍 동네"}
  - id: mont-saleve
    name: Mont Salève
    nameKo: 살레브산
    kind: viewpoint
    lat: 46.09417
    lng: 6.14028
    visitMinutes: 180
    isExcursion: true
    description: {en: "A cable car just over the French border", ko: "프랑스 국경 너머 케이블카 전망대"}
  - id: maison-tavel
    name: Maison Tavel
    nameKo: 타벨 저택
    kind: museum
    lat: 46.20137
    lng: 6.14713
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The oldest house, with a model of the city", ko: "도시 모형이 있는 가장 오래된 집"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 제네바 식물원
    kind: park
    lat: 46.22612
    lng: 6.14617
    visitMinutes: 60
    description: {en: "Free glasshouses near the UN", ko: "유엔 옆 무료 온실과 정원"}
  - id: brunswick-monument
    name: Brunswick Monument
    nameKo: 브런즈윅 기념비
    kind: landmark
    lat: 46.20847
    lng: 6.14894
    visitMinutes: 10
    description: {en: "A duke's Gothic tomb on the quay", ko: "호숫가에 선 공작의 고딕 영묘"}
  - id: parc-la-grange
    name: Parc La Grange
    nameKo: 라 그랑주 공원
    kind: park
    lat: 46.206
    lng: 6.167
    visitMinutes: 60
    description: {en: "Roses and lawns sloping to the lake", ko: "호수로 이어지는 장미 정원"}
  - id: ile-rousseau
    name: Île Rousseau
    nameKo: 루소섬
    kind: park
    lat: 46.2061
    lng: 6.1475
    visitMinutes: 15
    description: {en: "The philosopher's islet among the swans", ko: "백조가 모이는 루소 동상의 섬"}
  - id: ariana-museum
    name: Ariana Museum
    nameKo: 아리아나 박물관
    kind: museum
    lat: 46.2254
    lng: 6.13884
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Ceramics and glass in a domed palace", ko: "돔 저택에 모은 도자기와 유리"}
  - id: russian-church
    name: Russian Church
    nameKo: 러시아 정교회
    kind: church
    lat: 46.19888
    lng: 6.15379
    visitMinutes: 15
    description: {en: "Nine gold domes above the old town", ko: "금빛 양파 돔 아홉 개의 교회"}
  - id: les-armures
    name: Les Armures
    nameKo: 레자르뮈르
    kind: restaurant
    lat: 46.2014
    lng: 6.14735
    visitMinutes: 75
    description: {en: "Fondue in a 17th-century house", ko: "17세기 건물에서 먹는 퐁뒤"}
  - id: cafe-de-paris
    name: Café de Paris
    nameKo: 카페 드 파리
    kind: restaurant
    lat: 46.2092
    lng: 6.14375
    visitMinutes: 75
    description: {en: "One dish: steak in its secret butter", ko: "비법 버터 스테이크 한 가지만 내요"}
  - id: cafe-du-soleil
    name: Café du Soleil
    nameKo: 카페 뒤 솔레이
    kind: restaurant
    lat: 46.22323
    lng: 6.12792
    visitMinutes: 75
    bookAhead: true
    description: {en: "All-Gruyère fondue near the UN", ko: "그뤼에르 치즈만 쓰는 퐁뒤"}
  - id: buvette-des-bains
    name: Buvette des Bains
    nameKo: 뷔베트 데 뱅
    kind: restaurant
    lat: 46.21025
    lng: 6.15408
    visitMinutes: 75
    description: {en: "A cheap daily dish out on the pier", ko: "호수 방파제 위의 저렴한 한 끼"}
  - id: la-clemence
    name: La Clémence
    nameKo: 라 클레망스
    kind: cafe
    lat: 46.20024
    lng: 6.14906
    visitMinutes: 45
    description: {en: "The terrace on Bourg-de-Four", ko: "구시가 광장의 대표 노천카페"}
  - id: chez-ma-cousine
    name: Chez Ma Cousine
    nameKo: 셰 마 쿠진
    kind: restaurant
    lat: 46.20073
    lng: 6.14918
    visitMinutes: 50
    description: {en: "Half a roast chicken, fairly priced", ko: "부담 없는 가격의 로스트 치킨"}
  - id: brasserie-lipp
    name: Brasserie Lipp
    nameKo: 브라스리 리프
    kind: restaurant
    lat: 46.20354
    lng: 6.14468
    visitMinutes: 75
    description: {en: "Oysters and sauerkraut until late", ko: "늦게까지 여는 굴과 슈크루트"}
  - id: rue-du-rhone
    name: Rue du Rhône
    nameKo: 론 거리
    kind: shoppingStreet
    lat: 46.20401
    lng: 6.14828
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Flagships of the great watchmakers", ko: "명품 시계 매장이 늘어선 거리"}
  - id: rue-du-marche
    name: Rue du Marché
    nameKo: 마르셰 거리
    kind: shoppingStreet
    lat: 46.20274
    lng: 6.14864
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Everyday brands along the tram line", ko: "트램 길을 따라 이어지는 상점가"}
  - id: plainpalais-flea-market
    name: Plainpalais Flea Market
    nameKo: 플랭팔레 벼룩시장
    kind: market
    lat: 46.19815
    lng: 6.14078
    visitMinutes: 60
    description: {en: "Bric-a-brac on Wednesday and Saturday", ko: "수·토요일에 서는 벼룩시장"}
  - id: manor
    name: Manor
    nameKo: 마노르 백화점
    kind: departmentStore
    lat: 46.20722
    lng: 6.1427
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "A big food floor for cheese and chocolate", ko: "치즈와 초콜릿 사기 좋은 식품관"}
  - id: carouge-market
    name: Carouge Market
    nameKo: 카루주 시장
    kind: market
    lat: 46.18457
    lng: 6.14127
    visitMinutes: 45
    closedOn: [mon, tue, fri, sun]
    description: {en: "Produce stalls under the plane trees", ko: "플라타너스 아래 서는 동네 장터"}
