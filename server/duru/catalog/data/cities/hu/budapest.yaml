id: budapest
name: Budapest
nameKo: 부다페스트
localName: Budapest
country: HU
area: central
lat: 47.4979
lng: 19.0402
timezone: Europe/Budapest
rank: 10
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, history, nightlife, food]
scene: river-city
palette: night
description:
  en: Parliament glows gold over the Danube after dark. By day, soak in a thermal bath a century old.
  ko: 밤이 되면 도나우강 위로 국회의사당이 금빛으로 빛나요. 낮에는 백 년 된 온천에서 쉬어요.
activities:
  - {en: Night cruise, ko: 야경 유람선}
  - {en: Széchenyi Baths, ko: 세체니 온천}
  - {en: Fisherman's Bastion, ko: 어부의 요새}
nearby:
  - {name: Szentendre, nameKo: 센텐드레, lat: 47.6676, lng: 19.076, travelMinutes: 40}
  - {name: Esztergom, nameKo: 에스테르곰, lat: 47.7928, lng: 18.7404, travelMinutes: 65}
  - {name: Eger, nameKo: 에게르, lat: 47.9025, lng: 20.3772, travelMinutes: 115}
passInfo:
  mainStation: Budapest-Keleti
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Domestic InterCity trains and night trains need a reservation; Railjet to Vienna does not.
    ko: 국내선 IC와 야간열차는 예약이 필요하고 빈행 레일젯은 예약 없이 타요.
places:
  - id: hungarian-parliament
    name: Hungarian Parliament
    nameKo: 국회의사당
    localName: Országház
    kind: landmark
    lat: 47.50694
    lng: 19.04556
    visitMinutes: 75
    bookAhead: true
    description: {en: "Tour the dome hall and the Holy Crown", ko: "성 이슈트반 왕관이 있는 야경의 주인공"}
  - id: fishermans-bastion
    name: Fisherman's Bastion
    nameKo: 어부의 요새
    localName: Halászbástya
    kind: viewpoint
    lat: 47.50225
    lng: 19.0348
    visitMinutes: 60
    description: {en: "White turrets frame Parliament across the river", ko: "하얀 아치 너머로 보이는 국회의사당"}
  - id: buda-castle
    name: Buda Castle
    nameKo: 부다 왕궁
    localName: Budavári Palota
    kind: palace
    lat: 47.49611
    lng: 19.03972
    visitMinutes: 90
    description: {en: "Terraces over the Danube, reached by funicular", ko: "도나우강이 내려다보이는 언덕 위 왕궁"}
  - id: szechenyi-thermal-bath
    name: Széchenyi Thermal Bath
    nameKo: 세체니 온천
    localName: Széchenyi Gyógyfürdő
    kind: spa
    lat: 47.51833
    lng: 19.08222
    visitMinutes: 180
    description: {en: "Outdoor pools in a yellow palace", ko: "노란 궁전 속 노천 온천"}
  - id: chain-bridge
    name: Chain Bridge
    nameKo: 세체니 다리
    localName: Széchenyi lánchíd
    kind: landmark
    lat: 47.49891
    lng: 19.04353
    visitMinutes: 30
    description: {en: "Stone lions guard the city's oldest crossing", ko: "사자상이 지키는 가장 오래된 다리"}
  - id: st-stephens-basilica
    name: St Stephen's Basilica
    nameKo: 성 이슈트반 대성당
    localName: Szent István-bazilika
    kind: church
    lat: 47.50083
    lng: 19.05389
    visitMinutes: 60
    description: {en: "A lift goes up to the dome's walkway", ko: "엘리베이터로 오르는 돔 전망대"}
  - id: matthias-church
    name: Matthias Church
    nameKo: 마차시 성당
    localName: Mátyás-templom
    kind: church
    lat: 47.50194
    lng: 19.03417
    visitMinutes: 40
    description: {en: "Coronation church with a patterned roof", ko: "색색의 타일 지붕을 인 대관식 성당"}
  - id: gellert-hill
    name: Gellért Hill
    nameKo: 겔레르트 언덕
    localName: Gellért-hegy
    kind: viewpoint
    lat: 47.48639
    lng: 19.04583
    visitMinutes: 75
    description: {en: "The widest view of both banks at dusk", ko: "부다와 페스트 야경이 한눈에"}
  - id: heroes-square
    name: Heroes' Square
    nameKo: 영웅 광장
    localName: Hősök tere
    kind: square
    lat: 47.51528
    lng: 19.07806
    visitMinutes: 30
    description: {en: "Chieftains and kings mark 1,000 years", ko: "건국 천 년을 기념하는 광장"}
  - id: shoes-on-the-danube-bank
    name: Shoes on the Danube Bank
    nameKo: 다뉴브 강가의 신발
    localName: Cipők a Duna-parton
    kind: landmark
    lat: 47.5039
    lng: 19.04478
    visitMinutes: 15
    description: {en: "Iron shoes for Jews shot into the river", ko: "강가에서 희생된 유대인을 기려요"}
  - id: hungarian-state-opera
    name: Hungarian State Opera
    nameKo: 헝가리 국립 오페라 극장
    localName: Magyar Állami Operaház
    kind: theatre
    lat: 47.50278
    lng: 19.05833
    visitMinutes: 60
    bookAhead: true
    description: {en: "Gilded halls; tours end with an aria", ko: "짧은 아리아로 끝나는 내부 투어"}
  - id: dohany-street-synagogue
    name: Dohány Street Synagogue
    nameKo: 도하니 시나고그
    localName: Dohány utcai zsinagóga
    kind: church
    lat: 47.4959
    lng: 19.0607
    visitMinutes: 60
    closedOn: [sat]
    description: {en: "Europe's largest, with a memorial garden", ko: "유럽에서 가장 큰 유대교 회당"}
  - id: vajdahunyad-castle
    name: Vajdahunyad Castle
    nameKo: 버이더후녀드성
    localName: Vajdahunyad vára
    kind: castle
    lat: 47.51528
    lng: 19.08194
    visitMinutes: 45
    description: {en: "A lakeside medley of Hungarian buildings", ko: "여러 양식을 한데 모은 호숫가의 성"}
  - id: rudas-baths
    name: Rudas Baths
    nameKo: 루다시 온천
    localName: Rudas Gyógyfürdő
    kind: spa
    lat: 47.48909
    lng: 19.04787
    visitMinutes: 150
    description: {en: "An Ottoman dome and a rooftop tub", ko: "강이 보이는 루프톱 탕과 터키식 돔"}
  - id: liberty-bridge
    name: Liberty Bridge
    nameKo: 자유의 다리
    localName: Szabadság híd
    kind: landmark
    lat: 47.48556
    lng: 19.055
    visitMinutes: 20
    description: {en: "Green ironwork crossed by yellow trams", ko: "노란 트램이 지나는 초록 철교"}
  - id: margaret-island
    name: Margaret Island
    nameKo: 머르기트섬
    localName: Margitsziget
    kind: park
    lat: 47.5275
    lng: 19.0475
    visitMinutes: 90
    description: {en: "A car-free park with a musical fountain", ko: "음악 분수가 있는 강 한가운데 공원"}
  - id: house-of-terror
    name: House of Terror
    nameKo: 테러 하우스
    localName: Terror Háza
    kind: museum
    lat: 47.50683
    lng: 19.06514
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Secret police cells, kept as a memorial", ko: "비밀경찰 본부였던 독재 역사관"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 부다페스트 미술관
    localName: Szépművészeti Múzeum
    kind: gallery
    lat: 47.51587
    lng: 19.07678
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Raphael, El Greco and the Romanesque Hall", ko: "라파엘로와 엘 그레코의 작품"}
  - id: hungarian-national-gallery
    name: Hungarian National Gallery
    nameKo: 헝가리 국립 미술관
    localName: Magyar Nemzeti Galéria
    kind: gallery
    lat: 47.49623
    lng: 19.03977
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Hungarian painting under the palace dome", ko: "왕궁 안에서 보는 헝가리 회화"}
  - id: castle-hill-funicular
    name: Castle Hill Funicular
    nameKo: 부다 왕궁 푸니쿨라
    localName: Budavári Sikló
    kind: ride
    lat: 47.49776
    lng: 19.03917
    visitMinutes: 20
    description: {en: "Stepped wooden cars running since 1870", ko: "1870년부터 오르내린 나무 객차"}
  - id: andrassy-avenue
    name: Andrássy Avenue
    nameKo: 언드라시 거리
    localName: Andrássy út
    kind: district
    lat: 47.50131
    lng: 19.05748
    visitMinutes: 60
    description: {en: "Mansions above an 1896 metro line", ko: "1896년 지하철 위로 뻗은 대로"}
  - id: hospital-in-the-rock
    name: Hospital in the Rock
    nameKo: 바위 속 병원
    localName: Sziklakórház
    kind: museum
    lat: 47.50085
    lng: 19.03143
    visitMinutes: 60
    description: {en: "A wartime hospital and bunker in caves", ko: "동굴 속 전시 병원과 핵 벙커"}
  - id: hungarian-national-museum
    name: Hungarian National Museum
    nameKo: 헝가리 국립 박물관
    localName: Magyar Nemzeti Múzeum
    kind: museum
    lat: 47.49111
    lng: 19.06278
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The coronation mantle and the nation's story", ko: "대관식 망토와 헝가리의 역사"}
  - id: castle-garden-bazaar
    name: Castle Garden Bazaar
    nameKo: 바르케르트 바자르
    localName: Várkert Bazár
    kind: park
    lat: 47.4948
    lng: 19.0419
    visitMinutes: 40
    description: {en: "Riverside arcades with an escalator uphill", ko: "왕궁으로 이어지는 강변 정원"}
  - id: cave-church
    name: Cave Church
    nameKo: 동굴 성당
    kind: church
    lat: 47.48492
    lng: 19.05217
    visitMinutes: 30
    description: {en: "A chapel inside Gellért Hill", ko: "겔레르트 언덕 바위 속 성당"}
  - id: liberty-square
    name: Liberty Square
    nameKo: 자유 광장
    kind: square
    lat: 47.50472
    lng: 19.05028
    visitMinutes: 30
    description: {en: "Art Nouveau banks and a playful fountain", ko: "아르누보 건물에 둘러싸인 광장"}
  - id: museum-of-ethnography
    name: Museum of Ethnography
    nameKo: 민족학 박물관
    kind: museum
    lat: 47.51161
    lng: 19.08094
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Walk up its curved roof garden", ko: "휘어진 지붕 정원을 걸어 올라가요"}
  - id: city-park
    name: City Park
    nameKo: 시민 공원
    kind: park
    lat: 47.51389
    lng: 19.08472
    visitMinutes: 60
    description: {en: "Boating in summer, skating in winter", ko: "여름엔 보트, 겨울엔 스케이트"}
  - id: szabo-ervin-library
    name: Szabó Ervin Library
    nameKo: 서보 에르빈 도서관
    kind: landmark
    lat: 47.48938
    lng: 19.0648
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Reading rooms in a count's palace", ko: "백작의 궁전을 그대로 쓰는 열람실"}
  - id: lukacs-baths
    name: Lukács Baths
    nameKo: 루카치 온천
    kind: spa
    lat: 47.51801
    lng: 19.03689
    visitMinutes: 150
    description: {en: "The plainer bath that locals prefer", ko: "현지인이 즐겨 찾는 소박한 온천"}
  - id: vorosmarty-square
    name: Vörösmarty Square
    nameKo: 뵈뢰슈머르티 광장
    kind: square
    lat: 47.49664
    lng: 19.05062
    visitMinutes: 20
    description: {en: "Site of the main Christmas market", ko: "크리스마스 마켓이 서는 광장"}
  - id: margaret-bridge
    name: Margaret Bridge
    nameKo: 머르기트 다리
    kind: viewpoint
    lat: 47.51472
    lng: 19.04361
    visitMinutes: 20
    description: {en: "Parliament and the castle in one frame", ko: "의사당과 왕궁을 함께 담는 다리"}
  - id: liszt-academy
    name: Liszt Academy
    nameKo: 리스트 음악원
    kind: theatre
    lat: 47.50331
    lng: 19.06461
    visitMinutes: 120
    bookAhead: true
    description: {en: "Concerts in a gold Art Nouveau hall", ko: "금빛 아르누보 홀의 음악회"}
  - id: gresham-palace
    name: Gresham Palace
    nameKo: 그레셤 궁전
    kind: landmark
    lat: 47.49975
    lng: 19.04798
    visitMinutes: 15
    description: {en: "Peacock gates facing the Chain Bridge", ko: "공작 철문이 있는 아르누보 호텔"}
  - id: budapest-eye
    name: Budapest Eye
    nameKo: 부다페스트 아이
    kind: ride
    lat: 47.49819
    lng: 19.052
    visitMinutes: 30
    description: {en: "A 65 m wheel beside the basilica", ko: "대성당 옆 65m 관람차"}
  - id: vigado
    name: Vigadó
    nameKo: 비가도
    kind: theatre
    lat: 47.49589
    lng: 19.04946
    visitMinutes: 30
    description: {en: "A Romantic concert hall by the cruise piers", ko: "유람선 선착장 앞 낭만주의 공연장"}
  - id: memento-park
    name: Memento Park
    nameKo: 메멘토 공원
    kind: museum
    lat: 47.4263
    lng: 18.9989
    visitMinutes: 90
    description: {en: "Where the communist statues were retired", ko: "공산주의 동상을 모아 둔 공원"}
  - id: aquincum
    name: Aquincum
    nameKo: 아퀸쿰
    kind: ruins
    lat: 47.56414
    lng: 19.04947
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Streets and baths of the Roman town", ko: "로마 도시의 길과 목욕탕 터"}
  - id: tomb-of-gul-baba
    name: Tomb of Gül Baba
    nameKo: 귈 바바 영묘
    kind: landmark
    lat: 47.516
    lng: 19.0349
    visitMinutes: 30
    description: {en: "An Ottoman tomb in a rose garden", ko: "장미 정원 속 오스만 영묘"}
  - id: budapest-history-museum
    name: Budapest History Museum
    nameKo: 부다페스트 역사 박물관
    kind: museum
    lat: 47.49528
    lng: 19.04056
    visitMinutes: 90
    description: {en: "Gothic halls under the royal palace", ko: "왕궁 지하에 남은 중세의 방"}
  - id: royal-palace-of-godollo
    name: Royal Palace of Gödöllő
    nameKo: 괴될뢰 궁전
    kind: palace
    lat: 47.59611
    lng: 19.34778
    visitMinutes: 210
    isExcursion: true
    description: {en: "Empress Sisi's favourite country house", ko: "시시 황후가 사랑한 별궁"}
  - id: new-york-cafe
    name: New York Café
    nameKo: 뉴욕 카페
    kind: cafe
    lat: 47.4985
    lng: 19.07061
    visitMinutes: 60
    description: {en: "Gold, frescoes and a queue at the door", ko: "금빛 천장화 아래에서 마시는 커피"}
  - id: menza
    name: Menza
    nameKo: 멘자
    kind: restaurant
    lat: 47.5039
    lng: 19.0627
    visitMinutes: 75
    bookAhead: true
    description: {en: "Goulash and duck in a retro dining room", ko: "굴라시와 오리 가슴살로 유명한 집"}
  - id: szimpla-kert
    name: Szimpla Kert
    nameKo: 심플러 케르트
    kind: bar
    lat: 47.49693
    lng: 19.06331
    visitMinutes: 60
    description: {en: "The first ruin bar, full of junk and lights", ko: "폐건물을 꾸민 원조 루인 펍"}
  - id: cafe-gerbeaud
    name: Café Gerbeaud
    nameKo: 카페 제르보
    kind: cafe
    lat: 47.49701
    lng: 19.05034
    visitMinutes: 45
    description: {en: "Layered cakes served since 1858", ko: "1858년부터 이어 온 케이크 명가"}
  - id: gelarto-rosa
    name: Gelarto Rosa
    nameKo: 젤라르토 로사
    kind: dessert
    lat: 47.50016
    lng: 19.05307
    visitMinutes: 25
    description: {en: "Gelato shaped into a rose", ko: "장미 모양으로 담아 주는 젤라토"}
  - id: comme-chez-soi
    name: Comme Chez Soi
    nameKo: 꼼 셰 수아
    kind: restaurant
    lat: 47.49449
    lng: 19.05134
    visitMinutes: 90
    closedOn: [sun]
    bookAhead: true
    description: {en: "Goose liver with apple in a tiny room", ko: "사과를 곁들인 푸아그라가 유명해요"}
  - id: central-cafe
    name: Central Café
    nameKo: 센트럴 카페
    kind: cafe
    lat: 47.49202
    lng: 19.05698
    visitMinutes: 45
    description: {en: "A writers' coffee house from 1887", ko: "작가들이 모이던 1887년 카페"}
  - id: karavan
    name: Karaván
    nameKo: 카라반
    kind: foodMarket
    lat: 47.4972
    lng: 19.0636
    visitMinutes: 45
    description: {en: "Lángos and street food beside Szimpla", ko: "랑고시를 파는 푸드 트럭 골목"}
  - id: gozsdu-udvar
    name: Gozsdu Udvar
    nameKo: 고즈두 우드바르
    kind: foodStreet
    lat: 47.49934
    lng: 19.05869
    visitMinutes: 60
    description: {en: "Linked courtyards of bars and kitchens", ko: "바와 식당이 이어지는 안뜰 골목"}
  - id: getto-gulyas
    name: Gettó Gulyás
    nameKo: 게토 구야시
    kind: restaurant
    lat: 47.49742
    lng: 19.06261
    visitMinutes: 75
    description: {en: "A short menu of slow-cooked stews", ko: "헝가리식 스튜 전문점"}
  - id: hungarikum-bisztro
    name: Hungarikum Bisztró
    nameKo: 훙가리쿰 비스트로
    kind: restaurant
    lat: 47.50346
    lng: 19.04806
    visitMinutes: 75
    bookAhead: true
    description: {en: "Home cooking near Parliament", ko: "의사당 근처의 헝가리 가정식"}
  - id: retro-langos
    name: Retró Lángos
    nameKo: 레트로 랑고시
    kind: restaurant
    lat: 47.50531
    lng: 19.04931
    visitMinutes: 30
    description: {en: "Fried dough with sour cream and cheese", ko: "사워크림과 치즈를 얹은 튀긴 빵"}
  - id: molnars-kurtoskalacs
    name: Molnár's Kürtőskalács
    nameKo: 몰나르 굴뚝빵
    kind: dessert
    lat: 47.49275
    lng: 19.05298
    visitMinutes: 25
    description: {en: "Chimney cakes, hot off the spit", ko: "갓 구워 주는 굴뚝빵"}
  - id: borkonyha
    name: Borkonyha
    nameKo: 보르코니하
    kind: restaurant
    lat: 47.4995
    lng: 19.05244
    visitMinutes: 120
    closedOn: [sun]
    bookAhead: true
    description: {en: "Fine dining built around Hungarian wine", ko: "헝가리 와인 중심의 파인 다이닝"}
  - id: auguszt-confectionery
    name: Auguszt Confectionery
    nameKo: 아우구스트 제과점
    kind: dessert
    lat: 47.49383
    lng: 19.0575
    visitMinutes: 25
    description: {en: "Custard slices from a five-generation family", ko: "5대째 만드는 커스터드 케이크"}
  - id: budavari-retesvar
    name: Budavári Rétesvár
    nameKo: 레테슈바르
    kind: bakery
    lat: 47.50066
    lng: 19.03356
    visitMinutes: 20
    description: {en: "Warm strudel in a castle-district alley", ko: "왕궁 언덕 골목의 따뜻한 슈트루델"}
  - id: 21-hungarian-kitchen
    name: "21 Hungarian Kitchen"
    nameKo: "21 헝가리안 키친"
    kind: restaurant
    lat: 47.50409
    lng: 19.03138
    visitMinutes: 75
    description: {en: "Chicken paprikash on Castle Hill", ko: "왕궁 언덕에서 먹는 치킨 파프리카시"}
  - id: pierrot
    name: Pierrot
    nameKo: 피에로
    kind: restaurant
    lat: 47.5039
    lng: 19.03105
    visitMinutes: 90
    description: {en: "A garden restaurant in a medieval bakery", ko: "중세 빵집 자리의 정원 레스토랑"}
  - id: gundel
    name: Gundel
    nameKo: 군델
    kind: restaurant
    lat: 47.5172
    lng: 19.07677
    visitMinutes: 120
    bookAhead: true
    description: {en: "The home of the walnut Gundel pancake", ko: "호두 크레이프가 태어난 노포"}
  - id: frici-papa
    name: Frici Papa
    nameKo: 프리치 파파
    kind: restaurant
    lat: 47.50237
    lng: 19.06373
    visitMinutes: 50
    description: {en: "Plain, cheap Hungarian lunches", ko: "값싸고 푸짐한 헝가리 백반집"}
  - id: koleves
    name: Kőleves
    nameKo: 쾨레베시
    kind: restaurant
    lat: 47.49907
    lng: 19.06128
    visitMinutes: 75
    description: {en: "Jewish-Hungarian dishes and a garden bar", ko: "유대식 헝가리 요리와 정원 바"}
  - id: muvesz-kavehaz
    name: Művész Kávéház
    nameKo: 뮈베스 카페
    kind: cafe
    lat: 47.50268
    lng: 19.05994
    visitMinutes: 45
    description: {en: "Old-world cakes opposite the opera", ko: "오페라 극장 맞은편의 옛 카페"}
  - id: great-market-hall
    name: Great Market Hall
    nameKo: 중앙 시장
    kind: market
    lat: 47.48669
    lng: 19.0588
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Paprika and salami below, crafts above", ko: "1층은 파프리카, 2층은 기념품"}
  - id: vaci-street
    name: Váci Street
    nameKo: 바치 거리
    kind: shoppingStreet
    lat: 47.49417
    lng: 19.0525
    visitMinutes: 60
    description: {en: "The pedestrian spine for souvenirs", ko: "기념품 가게가 모인 보행자 거리"}
  - id: fashion-street
    name: Fashion Street
    nameKo: 패션 스트리트
    kind: shoppingStreet
    lat: 47.49675
    lng: 19.05242
    visitMinutes: 45
    description: {en: "A short, well-lit run of big brands", ko: "조명이 예쁜 브랜드 거리"}
  - id: herend
    name: Herend
    nameKo: 헤렌드
    kind: store
    lat: 47.50139
    lng: 19.0331
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Hand-painted porcelain once made for courts", ko: "왕실에 납품하던 수제 도자기"}
  - id: zsolnay
    name: Zsolnay
    nameKo: 졸너이
    kind: store
    lat: 47.49406
    lng: 19.05237
    visitMinutes: 30
    description: {en: "Ceramics with an iridescent glaze", ko: "무지갯빛 유약의 헝가리 도자기"}
  - id: westend
    name: WestEnd
    nameKo: 웨스트엔드
    kind: departmentStore
    lat: 47.5133
    lng: 19.0594
    visitMinutes: 60
    description: {en: "A big mall beside Nyugati station", ko: "뉴거티역 옆 대형 쇼핑몰"}
  - id: nanushka
    name: Nanushka
    nameKo: 나누슈카
    kind: store
    lat: 47.49673
    lng: 19.05283
    visitMinutes: 30
    description: {en: "The Budapest label's home store", ko: "부다페스트 패션 브랜드의 본점"}
  - id: falk-miksa-street
    name: Falk Miksa Street
    nameKo: 펄크 믹셔 거리
    kind: shoppingStreet
    lat: 47.5108
    lng: 19.04817
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Antique dealers north of Parliament", ko: "의사당 북쪽의 골동품 거리"}
  - id: lehel-market
    name: Lehel Market
    nameKo: 레헬 시장
    kind: market
    lat: 47.51846
    lng: 19.06137
    visitMinutes: 45
    description: {en: "Local produce in a ship-shaped hall", ko: "배 모양 건물의 현지인 시장"}
  - id: hollo-workshop
    name: Holló Workshop
    nameKo: 홀로 공방
    kind: store
    lat: 47.4952
    lng: 19.05698
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Painted folk boxes and eggs, made on site", ko: "손으로 그린 민속 상자와 달걀"}
