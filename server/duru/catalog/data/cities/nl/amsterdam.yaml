id: amsterdam
name: Amsterdam
nameKo: 암스테르담
localName: Amsterdam
aliases: [암스텔담]
country: NL
area: western
lat: 52.3731
lng: 4.8926
timezone: Europe/Amsterdam
rank: 13
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [art, nightlife, romance, history]
scene: canal
palette: golden
description:
  en: Narrow gabled houses lean over rings of canals. Rembrandt and Van Gogh hang a lawn apart.
  ko: 좁고 높은 집들이 운하를 따라 늘어서 있어요. 렘브란트와 고흐를 하루에 만날 수 있어요.
activities:
  - {en: Van Gogh Museum, ko: 반 고흐 미술관}
  - {en: Canal cruise, ko: 운하 크루즈}
  - {en: Jordaan, ko: 요르단 지구}
nearby:
  - {name: Zaanse Schans, nameKo: 잔세스칸스, lat: 52.4739, lng: 4.8164, travelMinutes: 35}
  - {name: Keukenhof, nameKo: 쾨켄호프, lat: 52.2689, lng: 4.5472, travelMinutes: 60}
  - {name: Haarlem, nameKo: 하를럼, lat: 52.3812, lng: 4.636, travelMinutes: 15}
passInfo:
  mainStation: Amsterdam Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar needs a reservation and Intercity direct via Schiphol a supplement; other NS trains need neither.
    ko: 유로스타는 예약이, 스히폴을 지나는 인터시티 다이렉트는 추가 요금이 필요해요. 다른 NS 열차는 그냥 타요.
places:
  - id: van-gogh-museum
    name: Van Gogh Museum
    nameKo: 반 고흐 미술관
    kind: gallery
    lat: 52.35833
    lng: 4.88111
    visitMinutes: 120
    bookAhead: true
    description: {en: "The largest Van Gogh collection; online only", ko: "최대의 고흐 컬렉션, 온라인 예약제"}
  - id: rijksmuseum
    name: Rijksmuseum
    nameKo: 암스테르담 국립 미술관
    kind: gallery
    lat: 52.36
    lng: 4.88528
    visitMinutes: 150
    bookAhead: true
    description: {en: "The Night Watch and Vermeer's Milkmaid", ko: "렘브란트의 야경과 페르메이르"}
  - id: anne-frank-house
    name: Anne Frank House
    nameKo: 안네 프랑크의 집
    localName: Anne Frank Huis
    kind: museum
    lat: 52.37534
    lng: 4.88426
    visitMinutes: 75
    bookAhead: true
    description: {en: "The secret annex; tickets go six weeks ahead", ko: "6주 전에 표가 풀리는 은신처"}
  - id: dam-square
    name: Dam Square
    nameKo: 담 광장
    kind: square
    lat: 52.37306
    lng: 4.89278
    visitMinutes: 20
    description: {en: "The square where the city began", ko: "도시가 시작된 중심 광장"}
  - id: jordaan
    name: Jordaan
    nameKo: 요르단 지구
    kind: district
    lat: 52.37917
    lng: 4.88028
    visitMinutes: 90
    description: {en: "Quiet canals, courtyards and brown cafés", ko: "조용한 운하와 오래된 카페 골목"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 암스테르담 왕궁
    localName: Koninklijk Paleis
    kind: palace
    lat: 52.37317
    lng: 4.89136
    visitMinutes: 60
    description: {en: "World maps are inlaid in the marble hall", ko: "대리석 바닥에 새긴 세계 지도"}
  - id: vondelpark
    name: Vondelpark
    nameKo: 폰델 공원
    kind: park
    lat: 52.35694
    lng: 4.86639
    visitMinutes: 60
    description: {en: "Where the city cycles and picnics", ko: "자전거와 피크닉의 공원"}
  - id: heineken-experience
    name: Heineken Experience
    nameKo: 하이네켄 체험관
    kind: museum
    lat: 52.35778
    lng: 4.89111
    visitMinutes: 90
    bookAhead: true
    description: {en: "The old brewery, with tastings at the end", ko: "옛 양조장 견학과 맥주 시음"}
  - id: adam-lookout
    name: A'DAM Lookout
    nameKo: 아담 전망대
    kind: viewpoint
    lat: 52.38386
    lng: 4.9021
    visitMinutes: 60
    description: {en: "A swing over the edge, 100 m up", ko: "100m 높이 옥상의 그네"}
  - id: begijnhof
    name: Begijnhof
    nameKo: 베긴회 수도원
    kind: landmark
    lat: 52.36944
    lng: 4.89
    visitMinutes: 20
    description: {en: "A hushed medieval court behind one door", ko: "문 하나 뒤의 고요한 중세 안뜰"}
  - id: stedelijk-museum
    name: Stedelijk Museum
    nameKo: 시립 현대 미술관
    kind: gallery
    lat: 52.35778
    lng: 4.87972
    visitMinutes: 90
    description: {en: "Mondrian, Malevich and Dutch design", ko: "몬드리안과 네덜란드 디자인"}
  - id: rembrandt-house
    name: Rembrandt House
    nameKo: 렘브란트의 집
    localName: Museum Rembrandthuis
    kind: museum
    lat: 52.36944
    lng: 4.90139
    visitMinutes: 60
    description: {en: "His studio, with etching demonstrations", ko: "판화 시연을 보는 화가의 작업실"}
  - id: magere-brug
    name: Magere Brug
    nameKo: 마헤레 다리
    kind: landmark
    lat: 52.36359
    lng: 4.90236
    visitMinutes: 15
    description: {en: "A white drawbridge, lit by bulbs at night", ko: "밤에 전구가 켜지는 하얀 도개교"}
  - id: amsterdam-centraal
    name: Amsterdam Centraal
    nameKo: 암스테르담 중앙역
    kind: landmark
    lat: 52.37833
    lng: 4.9
    visitMinutes: 20
    description: {en: "Free ferries leave from behind the station", ko: "역 뒤에서 무료 페리가 떠나요"}
  - id: moco-museum
    name: Moco Museum
    nameKo: 모코 미술관
    kind: gallery
    lat: 52.35871
    lng: 4.88189
    visitMinutes: 60
    description: {en: "Banksy and pop art in a villa", ko: "저택에서 보는 뱅크시와 팝아트"}
  - id: westerkerk
    name: Westerkerk
    nameKo: 서교회
    kind: church
    lat: 52.3745
    lng: 4.8839
    visitMinutes: 30
    description: {en: "The bells that Anne Frank listened to", ko: "안네가 종소리를 듣던 교회"}
  - id: oude-kerk
    name: Oude Kerk
    nameKo: 구교회
    kind: church
    lat: 52.37417
    lng: 4.89806
    visitMinutes: 45
    description: {en: "The oldest building, now showing new art", ko: "현대 미술을 품은 가장 오래된 건물"}
  - id: de-wallen
    name: De Wallen
    nameKo: 홍등가
    kind: district
    lat: 52.37342
    lng: 4.89806
    visitMinutes: 45
    description: {en: "The red-light quarter; do not take photos", ko: "구시가 운하 거리, 촬영은 금지예요"}
  - id: nemo-science-museum
    name: NEMO Science Museum
    nameKo: 네모 과학관
    kind: museum
    lat: 52.37411
    lng: 4.91239
    visitMinutes: 120
    description: {en: "Hands-on science under a ship-like roof", ko: "배 모양 건물의 체험형 과학관"}
  - id: museumplein
    name: Museumplein
    nameKo: 뮤지엄 광장
    kind: square
    lat: 52.35761
    lng: 4.88162
    visitMinutes: 20
    description: {en: "The lawn between the three big museums", ko: "세 미술관 사이의 넓은 잔디밭"}
  - id: de-pijp
    name: De Pijp
    nameKo: 더 페이프
    kind: district
    lat: 52.35444
    lng: 4.89639
    visitMinutes: 60
    description: {en: "Brunch spots and terraces south of the canals", ko: "브런치 가게가 모인 동네"}
  - id: concertgebouw
    name: Concertgebouw
    nameKo: 콘세르트헤바우
    kind: theatre
    lat: 52.35631
    lng: 4.87908
    visitMinutes: 60
    bookAhead: true
    description: {en: "A concert hall famed for its acoustics", ko: "음향으로 이름난 콘서트홀"}
  - id: our-lord-in-the-attic
    name: Our Lord in the Attic
    nameKo: 다락방 교회 박물관
    localName: Ons' Lieve Heer op Solder
    kind: museum
    lat: 52.37508
    lng: 4.89936
    visitMinutes: 60
    description: {en: "A secret church on top of a canal house", ko: "운하 저택 꼭대기의 비밀 성당"}
  - id: eye-filmmuseum
    name: Eye Filmmuseum
    nameKo: 아이 영화 박물관
    kind: museum
    lat: 52.38441
    lng: 4.90059
    visitMinutes: 60
    description: {en: "A white wing of a building across the IJ", ko: "강 건너 하얀 날개 모양 건물"}
  - id: national-maritime-museum
    name: National Maritime Museum
    nameKo: 국립 해양 박물관
    kind: museum
    lat: 52.37139
    lng: 4.91472
    visitMinutes: 90
    description: {en: "Board a replica East India ship", ko: "동인도 회사 범선에 올라 봐요"}
  - id: rembrandtplein
    name: Rembrandtplein
    nameKo: 렘브란트 광장
    kind: square
    lat: 52.36602
    lng: 4.89664
    visitMinutes: 20
    description: {en: "Terraces and clubs around the painter's statue", ko: "화가의 동상을 둘러싼 테라스"}
  - id: hortus-botanicus
    name: Hortus Botanicus
    nameKo: 호르투스 식물원
    kind: park
    lat: 52.36697
    lng: 4.90844
    visitMinutes: 60
    description: {en: "Palms and butterflies in a garden from 1638", ko: "1638년에 만든 식물원"}
  - id: artis
    name: Artis
    nameKo: 아르티스 동물원
    kind: park
    lat: 52.36611
    lng: 4.91667
    visitMinutes: 150
    description: {en: "A leafy 19th-century zoo in the centre", ko: "도심 속 19세기 동물원"}
  - id: nieuwe-kerk
    name: Nieuwe Kerk
    nameKo: 신교회
    kind: church
    lat: 52.37389
    lng: 4.89194
    visitMinutes: 40
    description: {en: "Royal inaugurations and changing exhibitions", ko: "국왕 즉위식이 열리는 교회"}
  - id: de-gooyer-windmill
    name: De Gooyer Windmill
    nameKo: 더 호이어 풍차
    kind: landmark
    lat: 52.36667
    lng: 4.92611
    visitMinutes: 20
    description: {en: "A tall wooden mill beside a brewery", ko: "양조장 옆의 키 큰 목조 풍차"}
  - id: tuschinski-theatre
    name: Tuschinski Theatre
    nameKo: 투신스키 극장
    kind: theatre
    lat: 52.36611
    lng: 4.89444
    visitMinutes: 30
    description: {en: "A lavish Art Deco cinema from 1921", ko: "1921년의 화려한 아르데코 영화관"}
  - id: portuguese-synagogue
    name: Portuguese Synagogue
    nameKo: 포르투갈 시나고그
    kind: church
    lat: 52.3675
    lng: 4.90528
    visitMinutes: 45
    closedOn: [sat]
    description: {en: "Still lit by hundreds of candles", ko: "지금도 촛불로 밝히는 회당"}
  - id: dutch-resistance-museum
    name: Dutch Resistance Museum
    nameKo: 레지스탕스 박물관
    kind: museum
    lat: 52.36786
    lng: 4.91267
    visitMinutes: 75
    description: {en: "Ordinary people's choices under occupation", ko: "나치 점령기 시민들의 이야기"}
  - id: museum-van-loon
    name: Museum Van Loon
    nameKo: 반 론 저택
    kind: museum
    lat: 52.36333
    lng: 4.89278
    visitMinutes: 45
    description: {en: "A merchant's canal house and hidden garden", ko: "거상의 운하 저택과 숨은 정원"}
  - id: foam
    name: Foam
    nameKo: 폼 사진 미술관
    kind: gallery
    lat: 52.36389
    lng: 4.89356
    visitMinutes: 60
    description: {en: "Photography shows in a canal house", ko: "운하 저택의 사진 전시관"}
  - id: nieuwmarkt
    name: Nieuwmarkt
    nameKo: 니우마르크트
    kind: square
    lat: 52.37257
    lng: 4.9005
    visitMinutes: 20
    description: {en: "Cafés around a turreted city gate", ko: "옛 성문을 둘러싼 카페 광장"}
  - id: leidseplein
    name: Leidseplein
    nameKo: 레이체 광장
    kind: square
    lat: 52.36413
    lng: 4.88297
    visitMinutes: 20
    description: {en: "The hub for live music and late nights", ko: "공연장과 바가 모인 광장"}
  - id: basilica-of-st-nicholas
    name: Basilica of St Nicholas
    nameKo: 성 니콜라스 성당
    kind: church
    lat: 52.37653
    lng: 4.90111
    visitMinutes: 20
    description: {en: "The dark dome opposite the station", ko: "중앙역 맞은편의 돔 성당"}
  - id: munttoren
    name: Munttoren
    nameKo: 문트 탑
    kind: landmark
    lat: 52.36694
    lng: 4.89333
    visitMinutes: 10
    description: {en: "A carillon tower at the flower market's end", ko: "꽃 시장 끝의 종탑"}
  - id: keukenhof
    name: Keukenhof
    nameKo: 쾨켄호프
    kind: park
    lat: 52.26889
    lng: 4.54722
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "Tulip park, open late March to mid-May only", ko: "3월 말~5월 중순만 여는 튤립 정원"}
  - id: museum-of-the-canals
    name: Museum of the Canals
    nameKo: 운하 박물관
    kind: museum
    lat: 52.36788
    lng: 4.88624
    visitMinutes: 60
    bookAhead: true
    description: {en: "How the canal ring was dug and built", ko: "운하 도시가 만들어진 과정"}
  - id: hart-museum
    name: H'ART Museum
    nameKo: 하트 미술관
    kind: gallery
    lat: 52.365
    lng: 4.9025
    visitMinutes: 90
    description: {en: "Loan exhibitions in an almshouse on the Amstel", ko: "암스텔 강변의 기획 전시관"}
  - id: winkel-43
    name: Winkel 43
    nameKo: 빙켈 43
    kind: cafe
    lat: 52.37911
    lng: 4.88633
    visitMinutes: 45
    description: {en: "Thick apple pie with whipped cream", ko: "생크림을 얹은 두툼한 애플파이"}
  - id: foodhallen
    name: Foodhallen
    nameKo: 푸드할렌
    kind: foodMarket
    lat: 52.3671
    lng: 4.8681
    visitMinutes: 60
    description: {en: "Food stalls in a former tram depot", ko: "트램 차고를 고친 푸드 홀"}
  - id: the-pancake-bakery
    name: The Pancake Bakery
    nameKo: 팬케이크 베이커리
    kind: restaurant
    lat: 52.37757
    lng: 4.88616
    visitMinutes: 60
    description: {en: "Plate-sized Dutch pancakes in a warehouse", ko: "운하 창고에서 먹는 큰 팬케이크"}
  - id: manneken-pis-damrak
    name: Manneken Pis Damrak
    nameKo: 마네킨피스 감자튀김
    kind: restaurant
    lat: 52.37574
    lng: 4.8962
    visitMinutes: 20
    description: {en: "Cones of fries with a choice of sauces", ko: "소스를 골라 먹는 감자튀김"}
  - id: van-stapele
    name: Van Stapele
    nameKo: 반 스타펠레
    kind: dessert
    lat: 52.3717
    lng: 4.8931
    visitMinutes: 20
    description: {en: "One dark cookie with a white chocolate heart", ko: "화이트초콜릿이 든 다크 쿠키"}
  - id: brouwerij-t-ij
    name: Brouwerij 't IJ
    nameKo: 에이 양조장
    kind: bar
    lat: 52.3667
    lng: 4.92635
    visitMinutes: 60
    description: {en: "House beers on a terrace under a windmill", ko: "풍차 아래서 마시는 수제 맥주"}
  - id: rob-wigboldus-fishmonger
    name: Rob Wigboldus Fishmonger
    kind: restaurant
    lat: 52.37417
    lng: 4.89387
    visitMinutes: 20
    description: {en: "Herring rolls in an alley off the Dam", ko: "담 광장 골목의 청어 샌드위치"}
  - id: wynand-fockink
    name: Wynand Fockink
    kind: bar
    lat: 52.37224
    lng: 4.89537
    visitMinutes: 40
    description: {en: "Bow to sip jenever in a 1679 tasting room", ko: "1679년부터 이어온 예네버르 시음장"}
  - id: pancakes-amsterdam
    name: Pancakes Amsterdam
    nameKo: 팬케이크 암스테르담
    kind: restaurant
    lat: 52.37486
    lng: 4.88386
    visitMinutes: 60
    description: {en: "Sweet and savoury pancakes for breakfast", ko: "아침으로 좋은 네덜란드 팬케이크"}
  - id: cafe-de-jaren
    name: Café de Jaren
    nameKo: 카페 더 야런
    kind: cafe
    lat: 52.36803
    lng: 4.89524
    visitMinutes: 45
    description: {en: "A bright grand café with a water terrace", ko: "물가 테라스가 있는 밝은 카페"}
  - id: kantjil-and-de-tijger
    name: Kantjil & de Tijger
    kind: restaurant
    lat: 52.36924
    lng: 4.88909
    visitMinutes: 75
    description: {en: "Indonesian rijsttafel of many small dishes", ko: "한 상 가득한 인도네시아 요리"}
  - id: holtkamp
    name: Holtkamp
    nameKo: 홀트캄프
    kind: bakery
    lat: 52.36169
    lng: 4.89183
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Shrimp croquettes and cakes, Art Deco counter", ko: "새우 크로켓으로 유명한 제과점"}
  - id: t-arendsnest
    name: "'t Arendsnest"
    kind: bar
    lat: 52.37677
    lng: 4.8893
    visitMinutes: 60
    description: {en: "Only Dutch beers, dozens on tap", ko: "네덜란드 맥주만 파는 운하 옆 바"}
  - id: hap-hmm
    name: Hap-Hmm
    kind: restaurant
    lat: 52.36371
    lng: 4.87645
    visitMinutes: 75
    description: {en: "Meatballs and home cooking since 1935", ko: "1935년부터 이어온 가정식 미트볼"}
  - id: van-der-linde
    name: Van der Linde
    kind: dessert
    lat: 52.37491
    lng: 4.89424
    visitMinutes: 20
    description: {en: "Whipped-cream ice cream in a single flavour", ko: "한 가지 맛만 파는 생크림 아이스크림"}
  - id: in-de-wildeman
    name: In de Wildeman
    kind: bar
    lat: 52.37617
    lng: 4.89513
    visitMinutes: 60
    description: {en: "A quiet beer room in an old distillery", ko: "옛 증류소의 조용한 맥줏집"}
  - id: de-blauwe-hollander
    name: De Blauwe Hollander
    kind: restaurant
    lat: 52.36354
    lng: 4.88473
    visitMinutes: 75
    description: {en: "Stamppot mash with smoked sausage", ko: "훈제 소시지를 얹은 스탐폿"}
  - id: t-blauwe-theehuis
    name: "'t Blauwe Theehuis"
    kind: cafe
    lat: 52.35886
    lng: 4.87259
    visitMinutes: 45
    description: {en: "A saucer-shaped pavilion in the Vondelpark", ko: "폰델 공원의 비행접시 모양 카페"}
  - id: hannekes-boom
    name: Hannekes Boom
    kind: bar
    lat: 52.37626
    lng: 4.91155
    visitMinutes: 60
    description: {en: "A waterside shack where boats tie up", ko: "보트가 드나드는 물가의 바"}
  - id: pllek
    name: Pllek
    kind: restaurant
    lat: 52.3992
    lng: 4.893
    visitMinutes: 75
    description: {en: "Containers and a city beach at NDSM", ko: "모래밭이 있는 컨테이너 식당"}
  - id: warung-spang-makandra
    name: Warung Spang Makandra
    kind: restaurant
    lat: 52.35578
    lng: 4.89172
    visitMinutes: 60
    description: {en: "Cheap Surinamese-Javanese plates in De Pijp", ko: "저렴한 수리남식 자바 요리"}
  - id: the-nine-streets
    name: The Nine Streets
    nameKo: 나인 스트리트
    kind: shoppingStreet
    lat: 52.37
    lng: 4.88583
    visitMinutes: 90
    description: {en: "Boutiques and vintage between the canals", ko: "운하 사이 부티크와 빈티지 골목"}
  - id: albert-cuyp-market
    name: Albert Cuyp Market
    nameKo: 알버트 카위프 시장
    kind: market
    lat: 52.35611
    lng: 4.89694
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Try a stroopwafel hot off the iron", ko: "갓 구운 스트룹와플을 맛보세요"}
  - id: bloemenmarkt
    name: Bloemenmarkt
    nameKo: 싱얼 꽃 시장
    kind: market
    lat: 52.36678
    lng: 4.89135
    visitMinutes: 30
    description: {en: "Floating stalls of bulbs and souvenirs", ko: "운하에 떠 있는 구근과 기념품 가게"}
  - id: de-bijenkorf
    name: De Bijenkorf
    nameKo: 바이엔코르프
    kind: departmentStore
    lat: 52.37322
    lng: 4.89417
    visitMinutes: 60
    description: {en: "The luxury department store on the Dam", ko: "담 광장의 고급 백화점"}
  - id: kalverstraat
    name: Kalverstraat
    nameKo: 칼버 거리
    kind: shoppingStreet
    lat: 52.37003
    lng: 4.89167
    visitMinutes: 60
    description: {en: "The main pedestrian run of chain stores", ko: "브랜드 매장이 모인 보행자 거리"}
  - id: waterlooplein-market
    name: Waterlooplein Market
    nameKo: 워털루 벼룩시장
    kind: market
    lat: 52.36865
    lng: 4.90119
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Second-hand clothes and curiosities", ko: "구제 옷과 잡동사니의 벼룩시장"}
  - id: haarlemmerdijk
    name: Haarlemmerdijk
    nameKo: 하를레메르 거리
    kind: shoppingStreet
    lat: 52.38266
    lng: 4.88723
    visitMinutes: 60
    description: {en: "Delis and independent shops", ko: "식료품점과 개성 있는 가게들"}
  - id: p-c-hooftstraat
    name: P.C. Hooftstraat
    nameKo: P.C. 호프트 거리
    kind: shoppingStreet
    lat: 52.35998
    lng: 4.87963
    visitMinutes: 45
    description: {en: "Luxury labels beside the museums", ko: "미술관 옆 명품 거리"}
  - id: puccini-bomboni
    name: Puccini Bomboni
    kind: store
    lat: 52.37455
    lng: 4.88889
    visitMinutes: 20
    description: {en: "Big handmade chocolates with unusual spices", ko: "향신료를 넣은 수제 초콜릿"}
  - id: hema-nieuwendijk
    name: HEMA Nieuwendijk
    nameKo: 헤마
    kind: store
    lat: 52.37503
    lng: 4.89431
    visitMinutes: 30
    description: {en: "Cheap Dutch basics, snacks and stationery", ko: "저렴한 생활용품과 간식"}
  - id: nieuwe-spiegelstraat
    name: Nieuwe Spiegelstraat
    nameKo: 스피헐 거리
    kind: shoppingStreet
    lat: 52.36377
    lng: 4.8891
    visitMinutes: 40
    description: {en: "Antiques and old Delft tiles", ko: "골동품과 델프트 타일의 거리"}
