id: vienna
name: Vienna
nameKo: 빈
localName: Wien
aliases: [비엔나]
country: AT
area: central
lat: 48.2082
lng: 16.3738
timezone: Europe/Vienna
rank: 7
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [art, history, food, romance]
scene: metropolis
palette: golden
description:
  en: Habsburg palaces, Klimt and a concert every night. Leave an afternoon free for a coffee house.
  ko: 합스부르크의 궁전과 클림트, 매일 밤 열리는 음악회의 도시예요. 오후에는 카페에서 쉬어 가요.
activities:
  - {en: Schönbrunn Palace, ko: 쇤브룬 궁전}
  - {en: Klimt's Kiss, ko: 클림트의 키스}
  - {en: Coffee houses, ko: 비엔나 카페}
nearby:
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 60}
  - {name: Bratislava, nameKo: 브라티슬라바, lat: 48.1439, lng: 17.1097, travelMinutes: 60}
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 65}
passInfo:
  mainStation: Wien Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: schonbrunn-palace
    name: Schönbrunn Palace
    nameKo: 쇤브룬 궁전
    localName: Schloss Schönbrunn
    kind: palace
    lat: 48.18479
    lng: 16.31227
    visitMinutes: 180
    bookAhead: true
    isExcursion: true
    description: {en: "The Habsburgs' 1,441-room summer home", ko: "방이 1,441개인 합스부르크 여름 궁전"}
  - id: st-stephens-cathedral
    name: St Stephen's Cathedral
    nameKo: 슈테판 대성당
    localName: Stephansdom
    kind: church
    lat: 48.20843
    lng: 16.37326
    visitMinutes: 60
    description: {en: "Climb a tower to see the tiled roof", ko: "탑에 오르면 모자이크 지붕이 보여요"}
  - id: upper-belvedere
    name: Upper Belvedere
    nameKo: 벨베데레 상궁
    localName: Oberes Belvedere
    kind: gallery
    lat: 48.1934
    lng: 16.38052
    visitMinutes: 120
    bookAhead: true
    description: {en: "Klimt's The Kiss in a baroque palace", ko: "클림트의 키스 원작이 있는 궁전"}
  - id: kunsthistorisches-museum
    name: Kunsthistorisches Museum
    nameKo: 빈 미술사 박물관
    kind: gallery
    lat: 48.20388
    lng: 16.3616
    visitMinutes: 180
    description: {en: "The largest Bruegel collection anywhere", ko: "브뤼헐의 바벨탑과 돔 아래 카페"}
  - id: hofburg
    name: Hofburg
    nameKo: 호프부르크 왕궁
    kind: palace
    lat: 48.20639
    lng: 16.36528
    visitMinutes: 120
    description: {en: "Imperial apartments and the Sisi Museum", ko: "황제의 거처와 시시 박물관"}
  - id: vienna-state-opera
    name: Vienna State Opera
    nameKo: 빈 국립 오페라 극장
    localName: Wiener Staatsoper
    kind: theatre
    lat: 48.20333
    lng: 16.36917
    visitMinutes: 180
    bookAhead: true
    description: {en: "Standing tickets are sold on the day", ko: "당일 입석표로도 볼 수 있는 오페라"}
  - id: leopold-museum
    name: Leopold Museum
    nameKo: 레오폴트 미술관
    kind: gallery
    lat: 48.20265
    lng: 16.35914
    visitMinutes: 120
    description: {en: "More Schiele than any other museum", ko: "에곤 실레 작품이 가장 많은 미술관"}
  - id: albertina
    name: Albertina
    nameKo: 알베르티나 미술관
    kind: gallery
    lat: 48.20456
    lng: 16.36832
    visitMinutes: 120
    description: {en: "Monet to Picasso; Before Sunrise's terrace", ko: "비포 선라이즈의 테라스와 모네"}
  - id: karlskirche
    name: Karlskirche
    nameKo: 카를 성당
    kind: church
    lat: 48.19828
    lng: 16.37188
    visitMinutes: 40
    description: {en: "A baroque dome mirrored in a pool", ko: "연못에 비치는 바로크 돔 성당"}
  - id: city-hall
    name: City Hall
    nameKo: 빈 시청사
    localName: Rathaus
    kind: landmark
    lat: 48.2108
    lng: 16.3574
    visitMinutes: 30
    description: {en: "Neo-Gothic backdrop to the Christmas market", ko: "크리스마스 마켓이 열리는 고딕 청사"}
  - id: state-hall-of-the-national-library
    name: State Hall of the National Library
    nameKo: 국립 도서관 프룽크잘
    localName: Prunksaal
    kind: museum
    lat: 48.20616
    lng: 16.36678
    visitMinutes: 45
    description: {en: "200,000 old books under a frescoed dome", ko: "천장화 아래 고서 20만 권"}
  - id: musikverein
    name: Musikverein
    nameKo: 무지크페라인
    kind: theatre
    lat: 48.20049
    lng: 16.37274
    visitMinutes: 120
    bookAhead: true
    description: {en: "The Golden Hall of the New Year's Concert", ko: "신년 음악회가 열리는 황금 홀"}
  - id: hundertwasserhaus
    name: Hundertwasserhaus
    nameKo: 훈데르트바서 하우스
    kind: landmark
    lat: 48.2075
    lng: 16.3939
    visitMinutes: 30
    description: {en: "Wavy, tree-topped council flats", ko: "곡선과 색으로 지은 공공 주택"}
  - id: giant-ferris-wheel
    name: Giant Ferris Wheel
    nameKo: 프라터 대관람차
    localName: Wiener Riesenrad
    kind: ride
    lat: 48.21683
    lng: 16.39592
    visitMinutes: 45
    description: {en: "Wooden cabins turning since 1897", ko: "1897년부터 돌고 있는 관람차"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 페터 성당
    localName: Peterskirche
    kind: church
    lat: 48.20944
    lng: 16.37
    visitMinutes: 30
    description: {en: "Gilded oval nave with free organ recitals", ko: "무료 오르간 연주가 열리는 성당"}
  - id: gloriette
    name: Gloriette
    nameKo: 글로리에테
    kind: viewpoint
    lat: 48.17827
    lng: 16.30872
    visitMinutes: 45
    description: {en: "The hilltop view back over Schönbrunn", ko: "쇤브룬 궁전이 내려다보이는 언덕"}
  - id: natural-history-museum
    name: Natural History Museum
    nameKo: 빈 자연사 박물관
    localName: Naturhistorisches Museum
    kind: museum
    lat: 48.20513
    lng: 16.35993
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Meteorites and the Venus of Willendorf", ko: "빌렌도르프의 비너스와 운석"}
  - id: museumsquartier
    name: MuseumsQuartier
    nameKo: 무제움스크바르티어
    kind: district
    lat: 48.20333
    lng: 16.35889
    visitMinutes: 60
    description: {en: "Imperial stables turned arts courtyard", ko: "황실 마구간을 고친 예술 단지"}
  - id: secession
    name: Secession
    nameKo: 제체시온
    kind: gallery
    lat: 48.20054
    lng: 16.36579
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Klimt's Beethoven Frieze under a gold dome", ko: "클림트의 베토벤 프리즈가 있어요"}
  - id: stadtpark
    name: Stadtpark
    nameKo: 시립 공원
    kind: park
    lat: 48.20472
    lng: 16.38056
    visitMinutes: 40
    description: {en: "Home of the golden Johann Strauss", ko: "황금빛 요한 슈트라우스 동상"}
  - id: imperial-treasury
    name: Imperial Treasury
    nameKo: 황실 보물관
    localName: Kaiserliche Schatzkammer
    kind: museum
    lat: 48.20657
    lng: 16.36542
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "The crown of the Holy Roman Empire", ko: "신성 로마 제국 황제의 관"}
  - id: spanish-riding-school
    name: Spanish Riding School
    nameKo: 스페인 승마 학교
    localName: Spanische Hofreitschule
    kind: theatre
    lat: 48.20759
    lng: 16.36674
    visitMinutes: 75
    bookAhead: true
    description: {en: "White Lipizzaners train in a baroque hall", ko: "바로크 홀에서 보는 백마 공연"}
  - id: austrian-parliament
    name: Austrian Parliament
    nameKo: 국회의사당
    localName: Parlament
    kind: landmark
    lat: 48.20805
    lng: 16.3587
    visitMinutes: 60
    bookAhead: true
    description: {en: "Greek-style chambers with free tours", ko: "그리스 신전 같은 의사당, 무료 투어"}
  - id: volksgarten
    name: Volksgarten
    nameKo: 폴크스 정원
    kind: park
    lat: 48.2081
    lng: 16.36176
    visitMinutes: 30
    description: {en: "Thousands of roses from May", ko: "5월부터 장미가 가득 피는 정원"}
  - id: burggarten
    name: Burggarten
    nameKo: 왕궁 정원
    kind: park
    lat: 48.20428
    lng: 16.36582
    visitMinutes: 30
    description: {en: "Mozart's statue and a palm house", ko: "모차르트 동상과 유리 온실"}
  - id: votive-church
    name: Votive Church
    nameKo: 보티프 성당
    kind: church
    lat: 48.21545
    lng: 16.3591
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Lace-like twin spires on the Ring", ko: "레이스처럼 섬세한 쌍둥이 첨탑"}
  - id: mozarthaus
    name: Mozarthaus
    nameKo: 모차르트 하우스
    kind: museum
    lat: 48.20816
    lng: 16.37491
    visitMinutes: 60
    description: {en: "The flat where he wrote Figaro", ko: "피가로의 결혼을 작곡한 집"}
  - id: central-cemetery
    name: Central Cemetery
    nameKo: 중앙 묘지
    kind: park
    lat: 48.15072
    lng: 16.43808
    visitMinutes: 75
    description: {en: "Beethoven, Schubert and Brahms lie together", ko: "베토벤과 슈베르트, 브람스의 묘역"}
  - id: wien-museum
    name: Wien Museum
    nameKo: 빈 박물관
    kind: museum
    lat: 48.1989
    lng: 16.3731
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The city's story; the main display is free", ko: "상설 전시가 무료인 도시 역사관"}
  - id: haus-der-musik
    name: Haus der Musik
    nameKo: 음악의 집
    kind: museum
    lat: 48.2042
    lng: 16.3733
    visitMinutes: 90
    description: {en: "Conduct a virtual Vienna Philharmonic", ko: "가상의 빈 필을 지휘해 보는 체험관"}
  - id: imperial-crypt
    name: Imperial Crypt
    nameKo: 황실 묘지
    kind: landmark
    lat: 48.20556
    lng: 16.36972
    visitMinutes: 40
    description: {en: "The tombs of Maria Theresa and Sisi", ko: "마리아 테레지아와 시시의 관"}
  - id: kunst-haus-wien
    name: Kunst Haus Wien
    nameKo: 쿤스트 하우스 빈
    kind: gallery
    lat: 48.2111
    lng: 16.3933
    visitMinutes: 90
    description: {en: "Hundertwasser's work, on uneven floors", ko: "바닥까지 굽이치는 훈데르트바서 미술관"}
  - id: mak
    name: MAK
    nameKo: 응용 미술관
    kind: museum
    lat: 48.20767
    lng: 16.38137
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Vienna 1900 furniture and design", ko: "1900년대 빈의 가구와 디자인"}
  - id: kahlenberg
    name: Kahlenberg
    nameKo: 칼렌베르크
    kind: viewpoint
    lat: 48.2761
    lng: 16.3333
    visitMinutes: 90
    description: {en: "The whole city from above the vineyards", ko: "포도밭 너머로 빈 전체가 보여요"}
  - id: grinzing
    name: Grinzing
    nameKo: 그린칭
    kind: district
    lat: 48.2553
    lng: 16.3414
    visitMinutes: 120
    description: {en: "A village of wine taverns on the tram line", ko: "트램으로 가는 와인 선술집 마을"}
  - id: schonbrunn-zoo
    name: Schönbrunn Zoo
    nameKo: 쇤브룬 동물원
    kind: amusement
    lat: 48.18222
    lng: 16.3025
    visitMinutes: 180
    description: {en: "The oldest zoo still open, from 1752", ko: "1752년에 문을 연 가장 오래된 동물원"}
  - id: sigmund-freud-museum
    name: Sigmund Freud Museum
    nameKo: 프로이트 박물관
    kind: museum
    lat: 48.2186
    lng: 16.3631
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "His home and practice for 47 years", ko: "프로이트가 47년간 산 집과 진료실"}
  - id: anker-clock
    name: Anker Clock
    nameKo: 앙커 시계
    kind: landmark
    lat: 48.21078
    lng: 16.37366
    visitMinutes: 15
    description: {en: "All twelve figures pass at noon", ko: "정오에 인물 12명이 행진하는 시계"}
  - id: danube-tower
    name: Danube Tower
    nameKo: 도나우 타워
    kind: viewpoint
    lat: 48.24023
    lng: 16.41003
    visitMinutes: 60
    description: {en: "A 150 m deck with a slide outside", ko: "150m 높이에서 보는 도나우강"}
  - id: burgtheater
    name: Burgtheater
    nameKo: 부르크 극장
    kind: theatre
    lat: 48.21028
    lng: 16.36139
    visitMinutes: 60
    description: {en: "Staircase ceilings by the young Klimt", ko: "젊은 클림트가 그린 계단 천장화"}
  - id: mumok
    name: mumok
    nameKo: 무모크
    kind: gallery
    lat: 48.20372
    lng: 16.35744
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Pop art inside a basalt block", ko: "현무암 건물 속 현대 미술관"}
  - id: jesuit-church
    name: Jesuit Church
    nameKo: 예수회 성당
    kind: church
    lat: 48.20905
    lng: 16.37762
    visitMinutes: 20
    description: {en: "The dome is a painted illusion", ko: "돔처럼 보이는 눈속임 천장화"}
  - id: heldenplatz
    name: Heldenplatz
    nameKo: 영웅 광장
    kind: square
    lat: 48.20628
    lng: 16.36376
    visitMinutes: 20
    description: {en: "Two equestrian statues before the Neue Burg", ko: "신왕궁 앞 두 기마상의 광장"}
  - id: figlmuller
    name: Figlmüller
    nameKo: 피글뮐러
    kind: restaurant
    lat: 48.2092
    lng: 16.37449
    visitMinutes: 75
    bookAhead: true
    description: {en: "Schnitzel wider than the plate", ko: "접시보다 큰 슈니첼의 원조"}
  - id: cafe-central
    name: Café Central
    nameKo: 카페 첸트랄
    kind: cafe
    lat: 48.21031
    lng: 16.3654
    visitMinutes: 60
    bookAhead: true
    description: {en: "Vaulted hall where Freud and Trotsky sat", ko: "프로이트가 다니던 아치 천장 카페"}
  - id: cafe-sacher
    name: Café Sacher
    nameKo: 카페 자허
    kind: cafe
    lat: 48.20393
    lng: 16.36967
    visitMinutes: 45
    description: {en: "The original Sachertorte, with cream", ko: "자허토르테의 원조"}
  - id: demel
    name: Demel
    nameKo: 데멜
    kind: cafe
    lat: 48.2086
    lng: 16.36722
    visitMinutes: 45
    description: {en: "Court confectioner; try the Kaiserschmarrn", ko: "황실 제과점의 카이저슈마렌"}
  - id: plachutta-wollzeile
    name: Plachutta Wollzeile
    nameKo: 플라후타
    kind: restaurant
    lat: 48.20761
    lng: 16.37872
    visitMinutes: 90
    bookAhead: true
    description: {en: "Boiled beef served from a copper pot", ko: "갈비탕 같은 타펠슈피츠 전문점"}
  - id: naschmarkt
    name: Naschmarkt
    nameKo: 나슈마르크트
    kind: foodMarket
    lat: 48.1989
    lng: 16.3636
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "A long run of stalls and small restaurants", ko: "노점과 식당이 길게 이어진 시장"}
  - id: ribs-of-vienna
    name: Ribs of Vienna
    nameKo: 립스 오브 비엔나
    kind: restaurant
    lat: 48.20571
    lng: 16.37499
    visitMinutes: 75
    bookAhead: true
    description: {en: "Metre-long ribs in a vaulted cellar", ko: "지하 저장고에서 먹는 1m 립"}
  - id: salm-brau
    name: Salm Bräu
    nameKo: 살름 브로이
    kind: restaurant
    lat: 48.19669
    lng: 16.38089
    visitMinutes: 75
    description: {en: "House beer and ribs beside the Belvedere", ko: "벨베데레 옆 수제 맥주와 립"}
  - id: bitzinger
    name: Bitzinger
    nameKo: 비칭거
    kind: restaurant
    lat: 48.20458
    lng: 16.36857
    visitMinutes: 20
    description: {en: "Cheese sausage at a stand behind the opera", ko: "오페라 극장 뒤 치즈 소시지 노점"}
  - id: cafe-sperl
    name: Café Sperl
    nameKo: 카페 슈페를
    kind: cafe
    lat: 48.19982
    lng: 16.36111
    visitMinutes: 45
    description: {en: "Unchanged since 1880; seen in Before Sunrise", ko: "비포 선라이즈에 나온 1880년 카페"}
  - id: cafe-hawelka
    name: Café Hawelka
    nameKo: 카페 하벨카
    kind: cafe
    lat: 48.20784
    lng: 16.36969
    visitMinutes: 45
    description: {en: "A dim artists' haunt known for Buchteln", ko: "예술가들의 아지트, 자두잼 빵이 명물"}
  - id: cafe-landtmann
    name: Café Landtmann
    nameKo: 카페 란트만
    kind: cafe
    lat: 48.21144
    lng: 16.3615
    visitMinutes: 45
    description: {en: "Freud's favourite, beside the Burgtheater", ko: "프로이트가 아낀 링 거리의 카페"}
  - id: trzesniewski
    name: Trześniewski
    nameKo: 트르제스니에프스키
    kind: restaurant
    lat: 48.20799
    lng: 16.37007
    visitMinutes: 20
    description: {en: "Tiny open sandwiches and tinier beers", ko: "한입 오픈 샌드위치와 미니 맥주"}
  - id: griechenbeisl
    name: Griechenbeisl
    nameKo: 그리헨바이슬
    kind: restaurant
    lat: 48.21075
    lng: 16.37726
    visitMinutes: 75
    description: {en: "An inn since 1447, signed by Beethoven", ko: "1447년부터 이어 온 식당"}
  - id: gerstner
    name: Gerstner
    nameKo: 게르스트너
    kind: cafe
    lat: 48.20679
    lng: 16.37167
    visitMinutes: 45
    description: {en: "Cakes in a gilded salon facing the opera", ko: "오페라 극장 앞 금빛 살롱의 케이크"}
  - id: schweizerhaus
    name: Schweizerhaus
    nameKo: 슈바이처하우스
    kind: restaurant
    lat: 48.21392
    lng: 16.40162
    visitMinutes: 75
    description: {en: "Prater beer garden; closed in winter", ko: "학세로 유명한 비어 가든, 겨울 휴업"}
  - id: zum-schwarzen-kameel
    name: Zum Schwarzen Kameel
    nameKo: 춤 슈바르첸 카멜
    kind: bar
    lat: 48.20999
    lng: 16.36832
    visitMinutes: 60
    description: {en: "Ham sandwiches and wine at the counter", ko: "서서 즐기는 햄 샌드위치와 와인"}
  - id: steirereck
    name: Steirereck
    nameKo: 슈타이러레크
    kind: restaurant
    lat: 48.20434
    lng: 16.38167
    visitMinutes: 180
    closedOn: [sat, sun]
    bookAhead: true
    description: {en: "Austria's top table, in the Stadtpark", ko: "시립 공원 안 오스트리아 최고급 식당"}
  - id: cafe-pruckel
    name: Café Prückel
    nameKo: 카페 프뤼켈
    kind: cafe
    lat: 48.20762
    lng: 16.38042
    visitMinutes: 45
    description: {en: "A bright 1950s room with newspapers", ko: "1950년대 실내가 그대로인 카페"}
  - id: loos-american-bar
    name: Loos American Bar
    nameKo: 로스 아메리칸 바
    kind: bar
    lat: 48.20727
    lng: 16.37121
    visitMinutes: 60
    description: {en: "A tiny 1908 bar by Adolf Loos", ko: "아돌프 로스가 설계한 작은 바"}
  - id: vollpension
    name: Vollpension
    nameKo: 폴펜지온
    kind: cafe
    lat: 48.19766
    lng: 16.36503
    visitMinutes: 45
    description: {en: "Cakes baked and served by grandmothers", ko: "할머니들이 직접 굽는 케이크"}
  - id: eis-greissler
    name: Eis-Greissler
    nameKo: 아이스 그라이슬러
    kind: dessert
    lat: 48.21054
    lng: 16.37487
    visitMinutes: 25
    description: {en: "Farm ice cream, pumpkin-seed oil included", ko: "호박씨 오일 맛도 있는 아이스크림"}
  - id: esterhazykeller
    name: Esterházykeller
    nameKo: 에스테르하지켈러
    kind: bar
    lat: 48.21003
    lng: 16.36718
    visitMinutes: 60
    description: {en: "A brick wine cellar open since 1683", ko: "1683년에 문을 연 지하 와인 주점"}
  - id: karntner-strasse
    name: Kärntner Straße
    nameKo: 케른트너 거리
    kind: shoppingStreet
    lat: 48.2024
    lng: 16.3697
    visitMinutes: 60
    description: {en: "The main walk from opera to cathedral", ko: "오페라 극장에서 대성당까지의 번화가"}
  - id: graben
    name: Graben
    nameKo: 그라벤 거리
    kind: shoppingStreet
    lat: 48.20861
    lng: 16.36991
    visitMinutes: 60
    description: {en: "Old court suppliers around the plague column", ko: "페스트 기념탑 둘레의 고급 상점가"}
  - id: mariahilfer-strasse
    name: Mariahilfer Straße
    nameKo: 마리아힐퍼 거리
    kind: shoppingStreet
    lat: 48.20248
    lng: 16.36131
    visitMinutes: 90
    description: {en: "The longest run of high-street shops", ko: "현지인이 쇼핑하는 가장 긴 상점가"}
  - id: julius-meinl-am-graben
    name: Julius Meinl am Graben
    nameKo: 율리우스 마이늘
    kind: store
    lat: 48.20943
    lng: 16.3683
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Coffee, jam and wine on two floors", ko: "커피와 잼을 사기 좋은 고급 식품점"}
  - id: kohlmarkt
    name: Kohlmarkt
    nameKo: 콜마르크트
    kind: shoppingStreet
    lat: 48.2088
    lng: 16.36763
    visitMinutes: 30
    description: {en: "Jewellers on the approach to the Hofburg", ko: "왕궁 앞으로 이어지는 명품 거리"}
  - id: altmann-and-kuhne
    name: Altmann & Kühne
    nameKo: 알트만 운트 퀴네
    kind: store
    lat: 48.20833
    lng: 16.37082
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "Miniature chocolates in paper chests", ko: "종이 서랍장에 담아 주는 미니 초콜릿"}
  - id: augarten-porcelain
    name: Augarten Porcelain
    nameKo: 아우가르텐 도자기
    kind: store
    lat: 48.20782
    lng: 16.37051
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Hand-painted Viennese porcelain", ko: "손으로 그린 빈 황실 도자기"}
  - id: dorotheum
    name: Dorotheum
    nameKo: 도로테움
    kind: store
    lat: 48.20636
    lng: 16.36862
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Browse antiques in a 1707 auction house", ko: "골동품을 구경하는 300년 된 경매장"}
  - id: steffl
    name: Steffl
    nameKo: 슈테플 백화점
    kind: departmentStore
    lat: 48.2064
    lng: 16.3716
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Designer floors and a rooftop bar", ko: "루프톱 바가 있는 도심 백화점"}
  - id: karmelitermarkt
    name: Karmelitermarkt
    nameKo: 카르멜리터 시장
    kind: market
    lat: 48.21755
    lng: 16.3769
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A neighbourhood market, best on Saturday", ko: "토요일 아침이 좋은 동네 시장"}
  - id: xocolat
    name: Xocolat
    nameKo: 쇼콜라트
    kind: store
    lat: 48.21139
    lng: 16.36586
    visitMinutes: 20
    description: {en: "Fine chocolate in the Ferstel arcade", ko: "페르스텔 파사주의 초콜릿 전문점"}
