id: venice
name: Venice
nameKo: 베네치아
localName: Venezia
aliases: [베니스]
country: IT
area: southern
lat: 45.4371
lng: 12.3345
timezone: Europe/Rome
rank: 8
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [romance, art, history]
scene: canal
palette: sunset
description:
  en: A city of canals where the bus is a boat. Stay the night to have its lanes after the crowds leave.
  ko: 자동차 대신 배가 다니는 물의 도시예요. 하룻밤 묵으면 고요한 새벽 골목을 만나요.
activities:
  - {en: St Mark's Square, ko: 산마르코 광장}
  - {en: Gondola ride, ko: 곤돌라}
  - {en: Burano, ko: 부라노섬}
nearby:
  - {name: Burano, nameKo: 부라노, lat: 45.4855, lng: 12.417, travelMinutes: 45}
  - {name: Padua, nameKo: 파도바, lat: 45.407, lng: 11.876, travelMinutes: 30}
  - {name: Verona, nameKo: 베로나, lat: 45.442, lng: 10.997, travelMinutes: 75}
passInfo:
  mainStation: Venezia Santa Lucia
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: st-mark-s-basilica
    name: St Mark's Basilica
    nameKo: 산마르코 대성당
    localName: Basilica di San Marco
    kind: church
    lat: 45.43444
    lng: 12.33972
    visitMinutes: 60
    bookAhead: true
    description: {en: "Golden mosaics over five domes", ko: "다섯 돔을 덮은 황금 모자이크"}
  - id: st-mark-s-square
    name: St Mark's Square
    nameKo: 산마르코 광장
    localName: Piazza San Marco
    kind: square
    lat: 45.434
    lng: 12.338
    visitMinutes: 40
    description: {en: "Café orchestras play under the arcades", ko: "회랑 카페의 연주가 흐르는 광장"}
  - id: doge-s-palace
    name: Doge's Palace
    nameKo: 두칼레 궁전
    localName: Palazzo Ducale
    kind: palace
    lat: 45.43367
    lng: 12.34042
    visitMinutes: 120
    bookAhead: true
    description: {en: "Council halls above, prisons behind", ko: "총독의 대회의실과 감옥"}
  - id: rialto-bridge
    name: Rialto Bridge
    nameKo: 리알토 다리
    localName: Ponte di Rialto
    kind: landmark
    lat: 45.43801
    lng: 12.33564
    visitMinutes: 30
    description: {en: "The classic view of the Grand Canal", ko: "대운하가 한눈에 보이는 돌다리"}
  - id: burano
    name: Burano
    nameKo: 부라노섬
    kind: district
    lat: 45.48556
    lng: 12.4175
    visitMinutes: 150
    description: {en: "Fishermen's houses in every colour", ko: "색색의 집이 늘어선 어부의 섬"}
  - id: murano
    name: Murano
    nameKo: 무라노섬
    kind: district
    lat: 45.4575
    lng: 12.35361
    visitMinutes: 120
    description: {en: "Watch glass being blown at the furnaces", ko: "유리 공방에서 보는 장인의 시연"}
  - id: st-mark-s-campanile
    name: St Mark's Campanile
    nameKo: 산마르코 종탑
    localName: Campanile di San Marco
    kind: viewpoint
    lat: 45.43403
    lng: 12.33903
    visitMinutes: 40
    description: {en: "A lift to the top, and the lagoon below", ko: "엘리베이터로 오르는 석호 전망"}
  - id: bridge-of-sighs
    name: Bridge of Sighs
    nameKo: 탄식의 다리
    localName: Ponte dei Sospiri
    kind: landmark
    lat: 45.43406
    lng: 12.34086
    visitMinutes: 10
    description: {en: "Prisoners' last glimpse of the water", ko: "죄수가 마지막 바다를 보던 다리"}
  - id: santa-maria-della-salute
    name: Santa Maria della Salute
    nameKo: 산타 마리아 델라 살루테 성당
    kind: church
    lat: 45.43057
    lng: 12.33473
    visitMinutes: 40
    description: {en: "Domed thanks for the end of a plague", ko: "흑사병이 끝난 뒤 세운 돔 성당"}
  - id: san-giorgio-maggiore
    name: San Giorgio Maggiore
    nameKo: 산 조르조 마조레 성당
    kind: church
    lat: 45.4293
    lng: 12.3433
    visitMinutes: 60
    description: {en: "Palladio's church facing St Mark's", ko: "산마르코를 마주 보는 섬의 성당"}
  - id: gallerie-dell-accademia
    name: Gallerie dell'Accademia
    nameKo: 아카데미아 미술관
    kind: gallery
    lat: 45.43108
    lng: 12.32814
    visitMinutes: 100
    description: {en: "Bellini, Titian and a giant Veronese", ko: "베네치아 화파의 걸작이 한자리에"}
  - id: peggy-guggenheim-collection
    name: Peggy Guggenheim Collection
    nameKo: 페기 구겐하임 미술관
    kind: gallery
    lat: 45.43083
    lng: 12.33154
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Pollock and Magritte in her canal home", ko: "운하 저택에서 보는 현대 미술"}
  - id: accademia-bridge
    name: Accademia Bridge
    nameKo: 아카데미아 다리
    localName: Ponte dell'Accademia
    kind: viewpoint
    lat: 45.43166
    lng: 12.32899
    visitMinutes: 15
    description: {en: "Best view of the Salute at sunrise", ko: "살루테 성당이 보이는 나무다리"}
  - id: teatro-la-fenice
    name: Teatro La Fenice
    nameKo: 라 페니체 극장
    kind: theatre
    lat: 45.4337
    lng: 12.3339
    visitMinutes: 45
    description: {en: "The gilded opera house reborn from fire", ko: "화재를 딛고 되살아난 오페라 극장"}
  - id: frari-basilica
    name: Frari Basilica
    nameKo: 프라리 성당
    localName: Santa Maria Gloriosa dei Frari
    kind: church
    lat: 45.43693
    lng: 12.32649
    visitMinutes: 40
    description: {en: "Titian's Assumption over the altar", ko: "제단에 걸린 티치아노의 성모 승천"}
  - id: scuola-grande-di-san-rocco
    name: Scuola Grande di San Rocco
    nameKo: 산 로코 대신도 회당
    kind: gallery
    lat: 45.43657
    lng: 12.32531
    visitMinutes: 60
    description: {en: "Walls and ceilings all by Tintoretto", ko: "벽과 천장이 온통 틴토레토"}
  - id: scala-contarini-del-bovolo
    name: Scala Contarini del Bovolo
    nameKo: 콘타리니 델 보볼로 계단
    kind: viewpoint
    lat: 45.43481
    lng: 12.33453
    visitMinutes: 30
    description: {en: "A snail-shell stair to a rooftop view", ko: "달팽이 계단 끝 지붕 전망"}
  - id: cannaregio
    name: Cannaregio
    nameKo: 칸나레조
    kind: district
    lat: 45.446
    lng: 12.327
    visitMinutes: 75
    description: {en: "Quiet canals with evening wine bars", ko: "운하 옆 와인 바가 많은 동네"}
  - id: jewish-ghetto
    name: Jewish Ghetto
    nameKo: 유대인 게토
    kind: district
    lat: 45.44528
    lng: 12.32639
    visitMinutes: 45
    description: {en: "Tall houses hide five synagogues", ko: "게토라는 말이 시작된 곳"}
  - id: museo-correr
    name: Museo Correr
    nameKo: 코레르 박물관
    kind: museum
    lat: 45.43393
    lng: 12.33713
    visitMinutes: 75
    description: {en: "City history on the Doge's Palace ticket", ko: "두칼레 통합권으로 보는 역사관"}
  - id: ca-rezzonico
    name: Ca' Rezzonico
    nameKo: 카 레초니코
    kind: palace
    lat: 45.43409
    lng: 12.32435
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "How nobles lived in the 1700s", ko: "18세기 귀족의 생활을 담은 궁전"}
  - id: ca-d-oro
    name: Ca' d'Oro
    nameKo: 카 도로
    kind: palace
    lat: 45.44056
    lng: 12.33389
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The lacy Gothic façade on the Grand Canal", ko: "레이스 같은 고딕 저택"}
  - id: torcello-cathedral
    name: Torcello Cathedral
    nameKo: 토르첼로 대성당
    localName: Basilica di Santa Maria Assunta
    kind: church
    lat: 45.4982
    lng: 12.4193
    visitMinutes: 75
    description: {en: "Byzantine mosaics where Venice began", ko: "베네치아가 시작된 섬의 모자이크"}
  - id: lido
    name: Lido
    nameKo: 리도섬
    kind: beach
    lat: 45.413
    lng: 12.377
    visitMinutes: 120
    description: {en: "Long beaches on the film festival's island", ko: "영화제가 열리는 해변의 섬"}
  - id: punta-della-dogana
    name: Punta della Dogana
    nameKo: 푼타 델라 도가나
    kind: gallery
    lat: 45.4308
    lng: 12.33618
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Tadao Ando's remake of the customs house", ko: "안도 다다오가 고친 옛 세관"}
  - id: santi-giovanni-e-paolo
    name: Santi Giovanni e Paolo
    nameKo: 산티 조반니 에 파올로 성당
    kind: church
    lat: 45.43922
    lng: 12.3424
    visitMinutes: 40
    description: {en: "Burial church of twenty-five doges", ko: "역대 총독들이 잠든 큰 성당"}
  - id: st-mark-s-clocktower
    name: St Mark's Clocktower
    nameKo: 산마르코 시계탑
    kind: landmark
    lat: 45.43404
    lng: 12.33821
    visitMinutes: 10
    description: {en: "Bronze figures strike the hours", ko: "청동상이 종을 치는 별자리 시계"}
  - id: santa-maria-dei-miracoli
    name: Santa Maria dei Miracoli
    nameKo: 미라콜리 성당
    kind: church
    lat: 45.43943
    lng: 12.3392
    visitMinutes: 20
    description: {en: "A jewel box of coloured marble", ko: "보석함 같은 대리석 성당"}
  - id: arsenale
    name: Arsenale
    nameKo: 아르세날레
    kind: landmark
    lat: 45.43528
    lng: 12.35306
    visitMinutes: 45
    description: {en: "The republic's shipyard, a Biennale venue", ko: "비엔날레가 열리는 옛 조선소"}
  - id: san-zaccaria
    name: San Zaccaria
    nameKo: 산 자카리아 성당
    kind: church
    lat: 45.43472
    lng: 12.34333
    visitMinutes: 25
    description: {en: "A Bellini altarpiece and a flooded crypt", ko: "벨리니 제단화와 물에 잠긴 지하"}
  - id: giudecca
    name: Giudecca
    nameKo: 주데카섬
    kind: district
    lat: 45.425
    lng: 12.32861
    visitMinutes: 75
    description: {en: "A long quay looking back at the city", ko: "본섬을 바라보며 걷는 강변길"}
  - id: ca-pesaro
    name: Ca' Pesaro
    nameKo: 카 페사로
    kind: gallery
    lat: 45.441
    lng: 12.33146
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Klimt's Judith in a baroque palace", ko: "클림트의 유디트가 있는 궁전"}
  - id: palazzo-grassi
    name: Palazzo Grassi
    nameKo: 팔라초 그라시
    kind: gallery
    lat: 45.4338
    lng: 12.32794
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Big contemporary shows on the Grand Canal", ko: "대운하의 현대 미술 기획전"}
  - id: il-redentore
    name: Il Redentore
    nameKo: 레덴토레 성당
    kind: church
    lat: 45.42499
    lng: 12.33245
    visitMinutes: 25
    description: {en: "Palladio's church, focus of July fireworks", ko: "7월 불꽃 축제의 중심 성당"}
  - id: madonna-dell-orto
    name: Madonna dell'Orto
    nameKo: 마돈나 델로르토 성당
    kind: church
    lat: 45.44634
    lng: 12.33247
    visitMinutes: 30
    description: {en: "Tintoretto's parish church and tomb", ko: "틴토레토가 잠든 동네 성당"}
  - id: san-pantalon
    name: San Pantalon
    nameKo: 산 판탈론 성당
    kind: church
    lat: 45.43566
    lng: 12.32469
    visitMinutes: 20
    description: {en: "A ceiling that seems to open to heaven", ko: "하늘로 열린 듯한 거대한 천장화"}
  - id: san-sebastiano
    name: San Sebastiano
    nameKo: 산 세바스티아노 성당
    kind: church
    lat: 45.432
    lng: 12.32
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Painted throughout by Veronese", ko: "베로네세가 통째로 그린 성당"}
  - id: natural-history-museum
    name: Natural History Museum
    nameKo: 자연사 박물관
    kind: museum
    lat: 45.442
    lng: 12.32868
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A dinosaur in the Turkish traders' house", ko: "튀르크 상관 안의 공룡 화석"}
  - id: scuola-grande-di-san-marco
    name: Scuola Grande di San Marco
    nameKo: 산마르코 대신도 회당
    kind: landmark
    lat: 45.43971
    lng: 12.34148
    visitMinutes: 20
    description: {en: "A hospital behind a perspective façade", ko: "착시 부조로 꾸민 병원 정면"}
  - id: campo-san-polo
    name: Campo San Polo
    nameKo: 산 폴로 광장
    kind: square
    lat: 45.4375
    lng: 12.3299
    visitMinutes: 15
    description: {en: "The broad square where local children play", ko: "동네 아이들이 뛰노는 넓은 광장"}
  - id: scalzi-bridge
    name: Scalzi Bridge
    nameKo: 스칼치 다리
    kind: viewpoint
    lat: 45.44104
    lng: 12.32278
    visitMinutes: 10
    description: {en: "First Grand Canal view from the station", ko: "역을 나서면 만나는 첫 운하 풍경"}
  - id: caffe-florian
    name: Caffè Florian
    nameKo: 카페 플로리안
    kind: cafe
    lat: 45.43361
    lng: 12.33822
    visitMinutes: 40
    description: {en: "Open since 1720; music adds a charge", ko: "1720년에 문을 연 광장의 카페"}
  - id: cantina-do-mori
    name: Cantina Do Mori
    nameKo: 칸티나 도 모리
    kind: bar
    lat: 45.43904
    lng: 12.33405
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Cicchetti under copper pots since 1462", ko: "1462년부터 이어 온 선술집"}
  - id: cantine-del-vino-gia-schiavi
    name: Cantine del Vino già Schiavi
    kind: bar
    lat: 45.43098
    lng: 12.32667
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Inventive crostini by a canal", ko: "운하 옆에서 먹는 한입 치케티"}
  - id: gelatoteca-suso
    name: Gelatoteca Suso
    nameKo: 수소 젤라토
    kind: dessert
    lat: 45.43889
    lng: 12.33628
    visitMinutes: 20
    description: {en: "Rich gelato near the Rialto", ko: "리알토 근처 진한 젤라토"}
  - id: osteria-al-squero
    name: Osteria Al Squero
    kind: bar
    lat: 45.43008
    lng: 12.32612
    visitMinutes: 45
    description: {en: "Spritz facing a gondola boatyard", ko: "곤돌라 조선소 앞 스프리츠"}
  - id: harry-s-bar
    name: Harry's Bar
    nameKo: 해리스 바
    kind: bar
    lat: 45.43242
    lng: 12.33725
    visitMinutes: 45
    description: {en: "Where the Bellini was invented", ko: "벨리니 칵테일이 태어난 곳"}
  - id: antiche-carampane
    name: Antiche Carampane
    kind: restaurant
    lat: 45.4386
    lng: 12.3311
    visitMinutes: 75
    closedOn: [mon, sun]
    bookAhead: true
    description: {en: "Lagoon seafood, no tourist menu", ko: "그날 들어온 석호 해산물"}
  - id: pasticceria-tonolo
    name: Pasticceria Tonolo
    nameKo: 토놀로
    kind: bakery
    lat: 45.43592
    lng: 12.32518
    visitMinutes: 20
    closedOn: [mon]
    description: {en: "Cream puffs and coffee at the counter", ko: "서서 먹는 슈크림과 커피"}
  - id: i-tre-mercanti
    name: I Tre Mercanti
    nameKo: 이 트레 메르칸티
    kind: dessert
    lat: 45.43627
    lng: 12.33934
    visitMinutes: 20
    description: {en: "Tiramisu made in the window", ko: "창가에서 바로 만드는 티라미수"}
  - id: cantina-do-spade
    name: Cantina Do Spade
    kind: bar
    lat: 45.4392
    lng: 12.33341
    visitMinutes: 45
    description: {en: "Fried calamari behind the fish market", ko: "어시장 뒤 오징어튀김 선술집"}
  - id: trattoria-alla-rivetta
    name: Trattoria alla Rivetta
    kind: restaurant
    lat: 45.43495
    lng: 12.34209
    visitMinutes: 75
    description: {en: "Squid-ink pasta where gondoliers eat", ko: "곤돌라 사공이 찾는 먹물 파스타"}
  - id: al-timon
    name: Al Timon
    kind: bar
    lat: 45.4456
    lng: 12.3285
    visitMinutes: 45
    description: {en: "Wine and steak beside a moored barge", ko: "운하의 배 옆에서 마시는 와인"}
  - id: al-covo
    name: Al Covo
    kind: restaurant
    lat: 45.43413
    lng: 12.34757
    visitMinutes: 75
    bookAhead: true
    description: {en: "Careful seasonal cooking in Castello", ko: "제철 재료의 베네치아 요리"}
  - id: rosticceria-gislon
    name: Rosticceria Gislon
    kind: restaurant
    lat: 45.4377
    lng: 12.33723
    visitMinutes: 30
    description: {en: "Fried mozzarella sandwiches at the bar", ko: "모차렐라 튀김 샌드위치"}
  - id: acqua-e-mais
    name: Acqua e Mais
    kind: bakery
    lat: 45.43737
    lng: 12.33139
    visitMinutes: 20
    description: {en: "Fried seafood and polenta in a cone", ko: "종이 고깔에 담은 해산물 튀김"}
  - id: vino-vero
    name: Vino Vero
    kind: bar
    lat: 45.444
    lng: 12.3331
    visitMinutes: 45
    description: {en: "Natural wines on a Cannaregio quay", ko: "운하 옆 내추럴 와인 바"}
  - id: caffe-quadri
    name: Caffè Quadri
    nameKo: 카페 콰드리
    kind: cafe
    lat: 45.43437
    lng: 12.33805
    visitMinutes: 40
    description: {en: "Florian's rival across the square", ko: "플로리안 맞은편의 오랜 맞수"}
  - id: anice-stellato
    name: Anice Stellato
    kind: restaurant
    lat: 45.44636
    lng: 12.32865
    visitMinutes: 75
    bookAhead: true
    description: {en: "Modern fish dishes on a quiet canal", ko: "조용한 운하의 생선 요리"}
  - id: trattoria-al-gatto-nero
    name: Trattoria al Gatto Nero
    nameKo: 가토 네로
    kind: restaurant
    lat: 45.48492
    lng: 12.4161
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Burano's goby-fish risotto", ko: "부라노섬의 생선 리소토"}
  - id: busa-alla-torre
    name: Busa alla Torre
    kind: restaurant
    lat: 45.45528
    lng: 12.35338
    visitMinutes: 75
    description: {en: "Seafood lunch on a Murano square", ko: "무라노 광장의 해산물 점심"}
  - id: antico-forno
    name: Antico Forno
    kind: bakery
    lat: 45.43816
    lng: 12.33352
    visitMinutes: 20
    description: {en: "Thick pizza slices near the Rialto", ko: "리알토 근처 조각 피자"}
  - id: libreria-acqua-alta
    name: Libreria Acqua Alta
    nameKo: 아쿠아 알타 서점
    kind: store
    lat: 45.4379
    lng: 12.3422
    visitMinutes: 25
    description: {en: "Books kept dry in gondolas and bathtubs", ko: "곤돌라와 욕조에 책을 담은 서점"}
  - id: rialto-market
    name: Rialto Market
    nameKo: 리알토 시장
    kind: market
    lat: 45.4397
    lng: 12.3343
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Morning fish and lagoon vegetables", ko: "아침에 서는 생선과 채소 시장"}
  - id: atelier-marega
    name: Atelier Marega
    kind: store
    lat: 45.4367
    lng: 12.3269
    visitMinutes: 25
    description: {en: "Handmade carnival masks and costumes", ko: "손으로 만든 카니발 가면"}
  - id: venetia-studium
    name: Venetia Studium
    kind: store
    lat: 45.43256
    lng: 12.3337
    visitMinutes: 25
    description: {en: "Fortuny-style silk lamps and velvet", ko: "포르투니풍 실크 조명과 벨벳"}
  - id: calle-dei-fabbri
    name: Calle dei Fabbri
    nameKo: 파브리 골목
    kind: shoppingStreet
    lat: 45.43565
    lng: 12.33631
    visitMinutes: 40
    description: {en: "Small shops from St Mark's to the Rialto", ko: "산마르코와 리알토를 잇는 상점가"}
  - id: viziovirtu
    name: VizioVirtù
    kind: store
    lat: 45.43818
    lng: 12.33853
    visitMinutes: 25
    description: {en: "Spiced chocolates from a tiny workshop", ko: "작은 공방의 향신료 초콜릿"}
  - id: mercerie
    name: Mercerie
    nameKo: 메르체리에 거리
    kind: shoppingStreet
    lat: 45.4356
    lng: 12.3381
    visitMinutes: 45
    description: {en: "The old merchants' lane under the clock", ko: "시계탑 아래로 이어지는 옛 상점가"}
  - id: calle-larga-xxii-marzo
    name: Calle Larga XXII Marzo
    kind: shoppingStreet
    lat: 45.4328
    lng: 12.3348
    visitMinutes: 40
    description: {en: "Luxury labels west of St Mark's", ko: "산마르코 서쪽의 명품 거리"}
  - id: strada-nova
    name: Strada Nova
    nameKo: 스트라다 노바
    kind: shoppingStreet
    lat: 45.4411
    lng: 12.3337
    visitMinutes: 45
    description: {en: "Everyday shops on the way to the station", ko: "역으로 이어지는 생활 상점가"}
  - id: enoteca-millevini
    name: Enoteca Millevini
    kind: store
    lat: 45.43799
    lng: 12.33658
    visitMinutes: 25
    description: {en: "Veneto wines by the Rialto", ko: "리알토 옆 베네토 와인 가게"}
  - id: pantagruelica
    name: Pantagruelica
    kind: store
    lat: 45.43302
    lng: 12.32476
    visitMinutes: 25
    description: {en: "Cheese, ham and truffles in Dorsoduro", ko: "치즈와 트러플을 파는 식료품점"}
