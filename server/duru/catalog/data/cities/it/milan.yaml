id: milan
name: Milan
nameKo: 밀라노
localName: Milano
aliases: [밀란]
country: IT
area: southern
lat: 45.4642
lng: 9.19
timezone: Europe/Rome
rank: 12
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [shopping, art, food, nightlife]
scene: cathedral
palette: dusk
description:
  en: A marble cathedral, the Last Supper and Italy's best shop windows. Evenings start with aperitivo.
  ko: 대리석 두오모와 최후의 만찬이 있는 패션의 도시예요. 저녁은 운하 옆 아페리티보로 시작해요.
activities:
  - {en: Duomo rooftop, ko: 두오모 테라스}
  - {en: The Last Supper, ko: 최후의 만찬}
  - {en: Galleria shopping, ko: 갈레리아 쇼핑}
nearby:
  - {name: Como, nameKo: 코모, lat: 45.8115, lng: 9.083, travelMinutes: 40}
  - {name: Bergamo, nameKo: 베르가모, lat: 45.704, lng: 9.663, travelMinutes: 50}
passInfo:
  mainStation: Milano Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: milan-cathedral
    name: Milan Cathedral
    nameKo: 밀라노 두오모
    localName: Duomo di Milano
    kind: church
    lat: 45.46397
    lng: 9.19058
    visitMinutes: 120
    bookAhead: true
    description: {en: "Walk the roof among marble spires", ko: "대리석 첨탑 사이를 걷는 옥상"}
  - id: the-last-supper
    name: The Last Supper
    nameKo: 최후의 만찬
    localName: Cenacolo Vinciano
    kind: gallery
    lat: 45.46601
    lng: 9.17041
    visitMinutes: 45
    closedOn: [mon]
    bookAhead: true
    description: {en: "Fifteen minutes with Leonardo; sells out", ko: "15분 관람, 몇 달 전 예약 필수"}
  - id: galleria-vittorio-emanuele-ii
    name: Galleria Vittorio Emanuele II
    nameKo: 비토리오 에마누엘레 2세 갤러리아
    kind: landmark
    lat: 45.46564
    lng: 9.19
    visitMinutes: 40
    description: {en: "Spin on the mosaic bull for luck", ko: "황소 모자이크 위에서 한 바퀴"}
  - id: sforza-castle
    name: Sforza Castle
    nameKo: 스포르체스코 성
    localName: Castello Sforzesco
    kind: castle
    lat: 45.47101
    lng: 9.17969
    visitMinutes: 100
    description: {en: "Holds Michelangelo's last Pietà", ko: "미켈란젤로의 마지막 피에타"}
  - id: pinacoteca-di-brera
    name: Pinacoteca di Brera
    nameKo: 브레라 미술관
    kind: gallery
    lat: 45.47196
    lng: 9.18782
    visitMinutes: 120
    closedOn: [mon]
    bookAhead: true
    description: {en: "Hayez's Kiss and Mantegna's Dead Christ", ko: "하예즈의 키스가 있는 미술관"}
  - id: la-scala
    name: La Scala
    nameKo: 라 스칼라 극장
    kind: theatre
    lat: 45.46734
    lng: 9.1888
    visitMinutes: 60
    description: {en: "Peek from a box on the museum visit", ko: "박물관 관람으로 객석까지 구경"}
  - id: navigli
    name: Navigli
    nameKo: 나빌리 운하
    kind: district
    lat: 45.45126
    lng: 9.17232
    visitMinutes: 90
    description: {en: "Canal-side bars at aperitivo hour", ko: "운하를 따라 즐기는 아페리티보"}
  - id: piazza-del-duomo
    name: Piazza del Duomo
    nameKo: 두오모 광장
    kind: square
    lat: 45.46417
    lng: 9.19
    visitMinutes: 20
    description: {en: "The façade glows pink at sunset", ko: "해 질 녘 분홍빛이 되는 성당 앞"}
  - id: parco-sempione
    name: Parco Sempione
    nameKo: 셈피오네 공원
    kind: park
    lat: 45.47333
    lng: 9.17528
    visitMinutes: 60
    description: {en: "Lawns from the castle to the arch", ko: "성 뒤로 펼쳐진 잔디 공원"}
  - id: pinacoteca-ambrosiana
    name: Pinacoteca Ambrosiana
    nameKo: 암브로시아나 미술관
    kind: gallery
    lat: 45.46378
    lng: 9.18595
    visitMinutes: 90
    closedOn: [wed]
    description: {en: "Leonardo's notebooks and a Caravaggio", ko: "다빈치의 노트와 카라바조"}
  - id: san-maurizio
    name: San Maurizio
    nameKo: 산 마우리치오 성당
    kind: church
    lat: 45.46566
    lng: 9.17892
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Frescoes on every inch of wall", ko: "빈틈없이 벽화로 덮인 성당"}
  - id: sant-ambrogio
    name: Sant'Ambrogio
    nameKo: 산탐브로조 성당
    kind: church
    lat: 45.4625
    lng: 9.17583
    visitMinutes: 40
    description: {en: "Brick basilica of the city's patron", ko: "수호성인이 잠든 벽돌 성당"}
  - id: bosco-verticale
    name: Bosco Verticale
    nameKo: 보스코 베르티칼레
    kind: landmark
    lat: 45.48583
    lng: 9.19028
    visitMinutes: 20
    description: {en: "Two towers planted as a forest", ko: "나무로 뒤덮인 수직 숲 아파트"}
  - id: museo-del-novecento
    name: Museo del Novecento
    nameKo: 노베첸토 미술관
    kind: gallery
    lat: 45.46341
    lng: 9.19026
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Futurists, with a window on the Duomo", ko: "두오모가 창에 담기는 현대 미술관"}
  - id: san-siro
    name: San Siro
    nameKo: 산 시로 경기장
    kind: museum
    lat: 45.47799
    lng: 9.12313
    visitMinutes: 90
    description: {en: "Tour the ground of Milan and Inter", ko: "AC 밀란과 인터의 홈구장 투어"}
  - id: fondazione-prada
    name: Fondazione Prada
    nameKo: 프라다 재단
    kind: gallery
    lat: 45.44404
    lng: 9.20477
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Art in a distillery with a gold tower", ko: "금빛 탑이 있는 현대 미술 공간"}
  - id: arco-della-pace
    name: Arco della Pace
    nameKo: 평화의 문
    kind: landmark
    lat: 45.4757
    lng: 9.17241
    visitMinutes: 15
    description: {en: "Napoleon's arch at the end of the park", ko: "공원 끝에 선 나폴레옹의 개선문"}
  - id: leonardo-da-vinci-science-museum
    name: Leonardo da Vinci Science Museum
    nameKo: 레오나르도 다빈치 과학 박물관
    kind: museum
    lat: 45.46249
    lng: 9.1699
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Models of his machines and a submarine", ko: "다빈치 발명품 모형과 잠수함"}
  - id: monumental-cemetery
    name: Monumental Cemetery
    nameKo: 기념 묘지
    localName: Cimitero Monumentale
    kind: park
    lat: 45.48577
    lng: 9.17907
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Family tombs as a sculpture park", ko: "조각 공원 같은 명문가의 묘지"}
  - id: triennale
    name: Triennale
    nameKo: 트리엔날레 디자인 박물관
    kind: museum
    lat: 45.47181
    lng: 9.17371
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A century of Italian design", ko: "이탈리아 디자인 100년"}
  - id: palazzo-reale
    name: Palazzo Reale
    nameKo: 밀라노 왕궁
    kind: gallery
    lat: 45.46305
    lng: 9.19115
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Major exhibitions beside the Duomo", ko: "두오모 옆 대형 기획전"}
  - id: san-satiro
    name: San Satiro
    nameKo: 산 사티로 성당
    kind: church
    lat: 45.46261
    lng: 9.18803
    visitMinutes: 15
    description: {en: "Bramante's apse is an optical trick", ko: "깊어 보이는 착시 제단"}
  - id: san-bernardino-alle-ossa
    name: San Bernardino alle Ossa
    nameKo: 산 베르나르디노 알레 오사
    kind: church
    lat: 45.46255
    lng: 9.19561
    visitMinutes: 20
    description: {en: "A side chapel walled with skulls", ko: "해골로 벽을 채운 예배당"}
  - id: columns-of-san-lorenzo
    name: Columns of San Lorenzo
    nameKo: 산 로렌초 기둥
    localName: Colonne di San Lorenzo
    kind: ruins
    lat: 45.45825
    lng: 9.18103
    visitMinutes: 20
    description: {en: "Roman columns where students gather", ko: "젊은이가 모이는 로마 시대 기둥"}
  - id: museo-poldi-pezzoli
    name: Museo Poldi Pezzoli
    nameKo: 폴디 페촐리 미술관
    kind: gallery
    lat: 45.46848
    lng: 9.19144
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "A collector's home with a famous profile", ko: "귀족 저택의 르네상스 초상화"}
  - id: gallerie-d-italia
    name: Gallerie d'Italia
    nameKo: 갈레리에 디탈리아
    kind: gallery
    lat: 45.46735
    lng: 9.19004
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Canova reliefs in a former bank", ko: "옛 은행 건물의 미술관"}
  - id: piazza-gae-aulenti
    name: Piazza Gae Aulenti
    nameKo: 가에 아울렌티 광장
    kind: square
    lat: 45.48384
    lng: 9.18988
    visitMinutes: 30
    description: {en: "Fountains under the new skyline", ko: "초고층 빌딩 아래 분수 광장"}
  - id: villa-necchi-campiglio
    name: Villa Necchi Campiglio
    nameKo: 빌라 네키 캄필리오
    kind: museum
    lat: 45.46827
    lng: 9.20185
    visitMinutes: 75
    closedOn: [mon, tue]
    description: {en: "A 1930s villa with its own pool", ko: "수영장을 갖춘 1930년대 저택"}
  - id: bagatti-valsecchi-museum
    name: Bagatti Valsecchi Museum
    nameKo: 바가티 발세키 박물관
    kind: museum
    lat: 45.46963
    lng: 9.19527
    visitMinutes: 60
    closedOn: [mon, tue]
    description: {en: "Two brothers' Renaissance dream house", ko: "형제가 꾸민 르네상스풍 저택"}
  - id: piazza-mercanti
    name: Piazza Mercanti
    nameKo: 메르칸티 광장
    kind: square
    lat: 45.46463
    lng: 9.18768
    visitMinutes: 15
    description: {en: "The medieval market square", ko: "중세 상인들의 광장"}
  - id: sant-eustorgio
    name: Sant'Eustorgio
    nameKo: 산테우스토르조 성당
    kind: church
    lat: 45.45393
    lng: 9.18141
    visitMinutes: 40
    description: {en: "The Magi's shrine and a rainbow dome", ko: "동방박사 유해와 무지개 돔"}
  - id: modern-art-gallery
    name: Modern Art Gallery
    nameKo: 밀라노 근대 미술관
    kind: gallery
    lat: 45.4725
    lng: 9.19972
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Nineteenth-century art in a royal villa", ko: "왕실 별장의 19세기 회화"}
  - id: pirelli-hangarbicocca
    name: Pirelli HangarBicocca
    nameKo: 피렐리 항가르비코카
    kind: gallery
    lat: 45.52126
    lng: 9.21934
    visitMinutes: 90
    closedOn: [mon, tue, wed]
    description: {en: "Kiefer's towers in a locomotive works", ko: "공장 안에 선 키퍼의 일곱 탑"}
  - id: indro-montanelli-gardens
    name: Indro Montanelli Gardens
    nameKo: 인드로 몬타넬리 공원
    kind: park
    lat: 45.47444
    lng: 9.2
    visitMinutes: 40
    description: {en: "Shade at the edge of the fashion district", ko: "명품 거리 옆 오래된 공원"}
  - id: san-lorenzo-maggiore
    name: San Lorenzo Maggiore
    nameKo: 산 로렌초 마조레 성당
    kind: church
    lat: 45.45806
    lng: 9.18212
    visitMinutes: 30
    description: {en: "Fourth-century mosaics in a side chapel", ko: "4세기 모자이크가 남은 성당"}
  - id: piazza-della-scala
    name: Piazza della Scala
    nameKo: 스칼라 광장
    kind: square
    lat: 45.46674
    lng: 9.18962
    visitMinutes: 10
    description: {en: "Leonardo's statue faces the opera house", ko: "다빈치 동상이 선 극장 앞 광장"}
  - id: natural-history-museum
    name: Natural History Museum
    nameKo: 밀라노 자연사 박물관
    kind: museum
    lat: 45.47278
    lng: 9.20246
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Dinosaurs and dioramas for a wet day", ko: "아이와 가기 좋은 공룡 전시"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 밀라노 고고학 박물관
    kind: museum
    lat: 45.46562
    lng: 9.17872
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Roman towers in a convent garden", ko: "수도원 뜰에 남은 로마의 탑"}
  - id: chiaravalle-abbey
    name: Chiaravalle Abbey
    nameKo: 키아라발레 수도원
    kind: church
    lat: 45.41603
    lng: 9.23692
    visitMinutes: 60
    description: {en: "Working monastery with a tiered tower", ko: "들판에 선 시토회 수도원"}
  - id: alfa-romeo-museum
    name: Alfa Romeo Museum
    nameKo: 알파 로메오 박물관
    kind: museum
    lat: 45.5574
    lng: 9.04612
    visitMinutes: 120
    isExcursion: true
    closedOn: [tue]
    description: {en: "Racing cars and prototypes at Arese", ko: "경주차와 콘셉트카 컬렉션"}
  - id: certosa-di-pavia
    name: Certosa di Pavia
    nameKo: 파비아 수도원
    kind: church
    lat: 45.25481
    lng: 9.14494
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "A charterhouse encrusted with marble", ko: "대리석 조각으로 뒤덮인 수도원"}
  - id: luini
    name: Luini
    nameKo: 루이니
    kind: bakery
    lat: 45.46578
    lng: 9.19155
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Hot fried panzerotti by the Duomo", ko: "두오모 옆 튀김 피자 판체로티"}
  - id: spontini
    name: Spontini
    nameKo: 스폰티니
    kind: restaurant
    lat: 45.48207
    lng: 9.21291
    visitMinutes: 30
    description: {en: "Thick, cheesy pizza by the slice", ko: "두툼한 조각 피자"}
  - id: starbucks-reserve-roastery
    name: Starbucks Reserve Roastery
    nameKo: 스타벅스 리저브 로스터리
    kind: cafe
    lat: 45.46493
    lng: 9.1862
    visitMinutes: 40
    description: {en: "A roastery in the old post office", ko: "옛 우체국에 들어선 로스터리"}
  - id: marchesi-1824
    name: Marchesi 1824
    nameKo: 마르케시 1824
    kind: cafe
    lat: 45.46829
    lng: 9.19504
    visitMinutes: 40
    description: {en: "Pastries in pistachio-green rooms", ko: "연둣빛 살롱의 디저트"}
  - id: cova
    name: Cova
    nameKo: 코바
    kind: cafe
    lat: 45.46818
    lng: 9.19547
    visitMinutes: 40
    description: {en: "Panettone on Monte Napoleone since 1817", ko: "1817년에 시작한 파네토네 명가"}
  - id: bar-basso
    name: Bar Basso
    nameKo: 바 바소
    kind: bar
    lat: 45.47677
    lng: 9.21758
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Home of the Negroni Sbagliato", ko: "네그로니 스발리아토의 원조"}
  - id: al-matarel
    name: Al Matarel
    kind: restaurant
    lat: 45.47556
    lng: 9.18334
    visitMinutes: 75
    bookAhead: true
    description: {en: "Ossobuco with saffron risotto", ko: "오소부코와 사프란 리소토"}
  - id: el-brellin
    name: El Brellin
    kind: restaurant
    lat: 45.4519
    lng: 9.17467
    visitMinutes: 75
    bookAhead: true
    description: {en: "Milanese dishes by the old canal laundry", ko: "운하 빨래터 옆 밀라노 요리"}
  - id: la-ravioleria-sarpi
    name: La Ravioleria Sarpi
    kind: bakery
    lat: 45.48131
    lng: 9.17594
    visitMinutes: 20
    description: {en: "Chinatown dumplings from a hatch", ko: "차이나타운의 수제 만두"}
  - id: savini
    name: Savini
    nameKo: 사비니
    kind: restaurant
    lat: 45.46573
    lng: 9.19044
    visitMinutes: 75
    bookAhead: true
    description: {en: "The Galleria's grand dining room", ko: "갤러리아 안 1867년 레스토랑"}
  - id: cracco
    name: Cracco
    nameKo: 크라코
    kind: restaurant
    lat: 45.46534
    lng: 9.18987
    visitMinutes: 120
    bookAhead: true
    description: {en: "A star chef's café and restaurant", ko: "스타 셰프의 갤러리아 식당"}
  - id: gino-sorbillo
    name: Gino Sorbillo
    nameKo: 소르빌로
    kind: restaurant
    lat: 45.4647
    lng: 9.1957
    visitMinutes: 60
    description: {en: "Neapolitan pizza behind the Duomo", ko: "두오모 뒤 나폴리 피자"}
  - id: bar-jamaica
    name: Bar Jamaica
    kind: bar
    lat: 45.47259
    lng: 9.18757
    visitMinutes: 45
    description: {en: "Brera's old artists' bar", ko: "브레라 예술가들의 단골 바"}
  - id: rita
    name: Rita
    kind: bar
    lat: 45.45051
    lng: 9.16979
    visitMinutes: 45
    description: {en: "Serious cocktails off the canal", ko: "나빌리의 정통 칵테일 바"}
  - id: bar-magenta
    name: Bar Magenta
    kind: bar
    lat: 45.4657
    lng: 9.17564
    visitMinutes: 45
    description: {en: "Art Nouveau bar from 1907", ko: "1907년에 문을 연 아르누보 바"}
  - id: gelateria-solferino
    name: Gelateria Solferino
    kind: dessert
    lat: 45.4773
    lng: 9.1881
    visitMinutes: 20
    description: {en: "Neighbourhood gelato north of Brera", ko: "브레라 북쪽의 동네 젤라토"}
  - id: berbere
    name: Berberè
    kind: restaurant
    lat: 45.45304
    lng: 9.17412
    visitMinutes: 60
    description: {en: "Sourdough pizza cut for sharing", ko: "나눠 먹는 사워도 피자"}
  - id: miscusi
    name: Miscusi
    nameKo: 미스쿠시
    kind: restaurant
    lat: 45.45922
    lng: 9.18187
    visitMinutes: 50
    description: {en: "Pick a fresh pasta and a sauce", ko: "면과 소스를 고르는 생면 파스타"}
  - id: osteria-del-gnocco-fritto
    name: Osteria del Gnocco Fritto
    kind: restaurant
    lat: 45.45075
    lng: 9.17141
    visitMinutes: 75
    description: {en: "Fried dough with platters of ham", ko: "튀긴 빵에 곁들이는 햄 모둠"}
  - id: giovanni-galli
    name: Giovanni Galli
    kind: dessert
    lat: 45.4601
    lng: 9.18893
    visitMinutes: 20
    description: {en: "Marrons glacés since 1911", ko: "1911년부터 만든 마롱글라세"}
  - id: trattoria-milanese
    name: Trattoria Milanese
    kind: restaurant
    lat: 45.46293
    lng: 9.18368
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Cotoletta in an old-town dining room", ko: "밀라노식 커틀릿 코톨레타"}
  - id: nerino-dieci
    name: Nerino Dieci
    nameKo: 네리노 디에치
    kind: restaurant
    lat: 45.46111
    lng: 9.18333
    visitMinutes: 75
    closedOn: [sun]
    bookAhead: true
    description: {en: "Good-value seafood pasta; reserve", ko: "예약해야 하는 해산물 파스타"}
  - id: via-monte-napoleone
    name: Via Monte Napoleone
    nameKo: 몬테 나폴레오네 거리
    kind: shoppingStreet
    lat: 45.46826
    lng: 9.1952
    visitMinutes: 60
    description: {en: "The heart of the fashion district", ko: "밀라노 명품 지구의 중심"}
  - id: la-rinascente
    name: La Rinascente
    nameKo: 리나센테 백화점
    kind: departmentStore
    lat: 45.46491
    lng: 9.1919
    visitMinutes: 60
    description: {en: "Top-floor terrace level with the spires", ko: "두오모 첨탑이 눈앞인 백화점"}
  - id: corso-vittorio-emanuele-ii
    name: Corso Vittorio Emanuele II
    nameKo: 비토리오 에마누엘레 거리
    kind: shoppingStreet
    lat: 45.46538
    lng: 9.19531
    visitMinutes: 60
    description: {en: "Arcaded chain stores behind the Duomo", ko: "두오모 뒤 회랑 쇼핑가"}
  - id: 10-corso-como
    name: 10 Corso Como
    nameKo: 10 꼬르소 꼬모
    kind: store
    lat: 45.48193
    lng: 9.1874
    visitMinutes: 45
    description: {en: "The original concept store", ko: "편집숍의 원조"}
  - id: via-della-spiga
    name: Via della Spiga
    nameKo: 스피가 거리
    kind: shoppingStreet
    lat: 45.469
    lng: 9.19822
    visitMinutes: 45
    description: {en: "Car-free lane of luxury boutiques", ko: "차 없는 명품 골목"}
  - id: corso-buenos-aires
    name: Corso Buenos Aires
    nameKo: 부에노스아이레스 거리
    kind: shoppingStreet
    lat: 45.4808
    lng: 9.21139
    visitMinutes: 60
    description: {en: "A long run of affordable brands", ko: "대중 브랜드가 이어지는 긴 거리"}
  - id: peck
    name: Peck
    nameKo: 펙
    kind: store
    lat: 45.46342
    lng: 9.18715
    visitMinutes: 25
    description: {en: "The city's grand delicatessen", ko: "1883년에 문을 연 고급 식료품점"}
  - id: brera
    name: Brera
    nameKo: 브레라 지구
    kind: shoppingStreet
    lat: 45.47166
    lng: 9.1877
    visitMinutes: 60
    description: {en: "Perfumers and small design shops", ko: "향수와 디자인 소품 골목"}
  - id: eataly-smeraldo
    name: Eataly Smeraldo
    nameKo: 이탈리
    kind: store
    lat: 45.48059
    lng: 9.18789
    visitMinutes: 45
    description: {en: "Italian groceries in a former theatre", ko: "옛 극장을 채운 이탈리아 식재료"}
  - id: corso-di-porta-ticinese
    name: Corso di Porta Ticinese
    nameKo: 포르타 티치네세 거리
    kind: shoppingStreet
    lat: 45.45617
    lng: 9.18073
    visitMinutes: 60
    description: {en: "Vintage and streetwear", ko: "빈티지와 스트리트 패션"}
  - id: via-torino
    name: Via Torino
    nameKo: 토리노 거리
    kind: shoppingStreet
    lat: 45.46191
    lng: 9.18567
    visitMinutes: 45
    description: {en: "Young fashion along the tram line", ko: "트램 길을 따라 선 캐주얼 매장"}
