id: porto
name: Porto
nameKo: 포르투
localName: Porto
aliases: [포르토, Oporto]
country: PT
area: southern
lat: 41.1456
lng: -8.611
timezone: Europe/Lisbon
rank: 15
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, food, history]
scene: river-city
palette: sunset
description:
  en: Tiled churches and tall houses tumble down to the Douro. Cross the iron bridge for port and the sunset.
  ko: 푸른 아줄레주 골목이 도루강까지 이어져요. 다리 건너 언덕에서 포트와인과 노을을 즐겨요.
activities:
  - {en: Dom Luís Bridge, ko: 동 루이스 다리}
  - {en: Port cellars, ko: 와이너리 투어}
  - {en: Livraria Lello, ko: 렐루 서점}
nearby:
  - {name: Aveiro, nameKo: 아베이루, lat: 40.6412, lng: -8.6545, travelMinutes: 70}
  - {name: Guimarães, nameKo: 기마랑이스, lat: 41.443, lng: -8.293, travelMinutes: 70}
  - {name: Braga, nameKo: 브라가, lat: 41.5505, lng: -8.426, travelMinutes: 60}
passInfo:
  mainStation: Porto Campanhã
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
places:
  - id: dom-luis-i-bridge
    name: Dom Luís I Bridge
    nameKo: 동 루이스 1세 다리
    localName: Ponte Dom Luís I
    kind: landmark
    lat: 41.13972
    lng: -8.60944
    visitMinutes: 40
    description: {en: "Walk the upper deck beside the metro", ko: "전철 옆으로 걷는 2층 철교"}
  - id: ribeira
    name: Ribeira
    nameKo: 히베이라
    kind: district
    lat: 41.14028
    lng: -8.61306
    visitMinutes: 75
    description: {en: "Tall painted houses along the quay", ko: "강변을 따라 선 알록달록한 집"}
  - id: livraria-lello
    name: Livraria Lello
    nameKo: 렐루 서점
    kind: landmark
    lat: 41.14681
    lng: -8.61483
    visitMinutes: 45
    bookAhead: true
    description: {en: "A crimson staircase; ticket needed", ko: "붉은 계단의 서점, 입장권 필요"}
  - id: sao-bento-station
    name: São Bento Station
    nameKo: 상 벤투역
    localName: Estação de São Bento
    kind: landmark
    lat: 41.14542
    lng: -8.6104
    visitMinutes: 20
    description: {en: "Twenty thousand tiles in the entrance hall", ko: "아줄레주 2만 장으로 덮인 역"}
  - id: clerigos-tower
    name: Clérigos Tower
    nameKo: 클레리구스 탑
    localName: Torre dos Clérigos
    kind: viewpoint
    lat: 41.14565
    lng: -8.61464
    visitMinutes: 45
    description: {en: "A narrow climb above the red roofs", ko: "붉은 지붕을 내려다보는 종탑"}
  - id: jardim-do-morro
    name: Jardim do Morro
    nameKo: 모루 정원
    kind: viewpoint
    lat: 41.13713
    lng: -8.60941
    visitMinutes: 60
    description: {en: "The lawn where everyone watches sunset", ko: "버스킹과 함께 보는 노을 언덕"}
  - id: porto-cathedral
    name: Porto Cathedral
    nameKo: 포르투 대성당
    localName: Sé do Porto
    kind: church
    lat: 41.14282
    lng: -8.6112
    visitMinutes: 45
    description: {en: "A tiled cloister on the hilltop", ko: "언덕 위 푸른 타일 회랑"}
  - id: palacio-da-bolsa
    name: Palácio da Bolsa
    nameKo: 볼사 궁전
    kind: palace
    lat: 41.14137
    lng: -8.61569
    visitMinutes: 50
    bookAhead: true
    description: {en: "Guided tours end in the gilded Arab Room", ko: "황금빛 아랍의 방, 가이드 관람"}
  - id: serra-do-pilar
    name: Serra do Pilar
    nameKo: 세하 두 필라르 전망대
    kind: viewpoint
    lat: 41.13833
    lng: -8.6075
    visitMinutes: 40
    description: {en: "The highest view of bridge and old town", ko: "다리와 구시가의 야경 명당"}
  - id: chapel-of-souls
    name: Chapel of Souls
    nameKo: 알마스 성당
    localName: Capela das Almas
    kind: church
    lat: 41.14986
    lng: -8.60556
    visitMinutes: 15
    description: {en: "Wrapped outside in blue tiles", ko: "외벽 전체가 푸른 타일"}
  - id: carmo-church
    name: Carmo Church
    nameKo: 카르무 성당
    localName: Igreja do Carmo
    kind: church
    lat: 41.14749
    lng: -8.61627
    visitMinutes: 25
    description: {en: "A tiled wall and a hidden narrow house", ko: "타일 벽화와 성당 사이의 좁은 집"}
  - id: sao-francisco-church
    name: São Francisco Church
    nameKo: 상 프란시스쿠 성당
    localName: Igreja de São Francisco
    kind: church
    lat: 41.141
    lng: -8.616
    visitMinutes: 40
    description: {en: "Carved wood covered in gold", ko: "금으로 뒤덮인 목조 장식"}
  - id: crystal-palace-gardens
    name: Crystal Palace Gardens
    nameKo: 수정궁 정원
    localName: Jardins do Palácio de Cristal
    kind: park
    lat: 41.14706
    lng: -8.62646
    visitMinutes: 60
    description: {en: "Peacocks on terraces over the Douro", ko: "공작이 노니는 도루강 전망 정원"}
  - id: taylor-s-cellars
    name: Taylor's Cellars
    nameKo: 테일러 와이너리
    kind: museum
    lat: 41.13436
    lng: -8.61431
    visitMinutes: 90
    description: {en: "Self-guided cellars and a garden tasting", ko: "정원에서 시음하는 포트와인"}
  - id: sandeman-cellars
    name: Sandeman Cellars
    nameKo: 샌드맨 와이너리
    kind: museum
    lat: 41.13767
    lng: -8.61239
    visitMinutes: 60
    bookAhead: true
    description: {en: "Tours led by a guide in a black cape", ko: "검은 망토 가이드의 저장고 투어"}
  - id: graham-s-lodge
    name: Graham's Lodge
    nameKo: 그라함 와이너리
    kind: museum
    lat: 41.13743
    lng: -8.62409
    visitMinutes: 90
    bookAhead: true
    description: {en: "Aged tawnies with a view upriver", ko: "전망 좋은 언덕의 와인 저장고"}
  - id: avenida-dos-aliados
    name: Avenida dos Aliados
    nameKo: 알리아두스 대로
    kind: square
    lat: 41.1465
    lng: -8.6114
    visitMinutes: 25
    description: {en: "The grand avenue up to city hall", ko: "시청으로 이어지는 중심 대로"}
  - id: serralves
    name: Serralves
    nameKo: 세랄베스 미술관
    kind: gallery
    lat: 41.15913
    lng: -8.65945
    visitMinutes: 150
    description: {en: "Siza's museum, a pink villa and a park", ko: "알바루 시자의 미술관과 정원"}
  - id: casa-da-musica
    name: Casa da Música
    nameKo: 카사 다 무지카
    kind: theatre
    lat: 41.15889
    lng: -8.63071
    visitMinutes: 60
    description: {en: "Koolhaas's faceted concert hall", ko: "렘 콜하스가 설계한 공연장"}
  - id: santo-ildefonso
    name: Santo Ildefonso
    nameKo: 산투 일데폰수 성당
    kind: church
    lat: 41.14629
    lng: -8.60648
    visitMinutes: 15
    description: {en: "Blue-tiled towers above the tram line", ko: "트램 길 위 푸른 타일 성당"}
  - id: santa-clara
    name: Santa Clara
    nameKo: 산타 클라라 성당
    kind: church
    lat: 41.1425
    lng: -8.60917
    visitMinutes: 25
    description: {en: "A plain door into solid gilding", ko: "소박한 문 안쪽의 황금 성당"}
  - id: vitoria-viewpoint
    name: Vitória Viewpoint
    nameKo: 비토리아 전망대
    localName: Miradouro da Vitória
    kind: viewpoint
    lat: 41.14312
    lng: -8.61577
    visitMinutes: 20
    description: {en: "Free view of cathedral and bridge", ko: "대성당과 다리가 함께 보이는 곳"}
  - id: passeio-alegre
    name: Passeio Alegre
    nameKo: 파세이우 알레그르 정원
    kind: park
    lat: 41.14826
    lng: -8.67023
    visitMinutes: 45
    description: {en: "Palms where tram 1 reaches the ocean", ko: "1번 트램 종점의 야자수 정원"}
  - id: felgueiras-lighthouse
    name: Felgueiras Lighthouse
    nameKo: 펠게이라스 등대
    kind: landmark
    lat: 41.14674
    lng: -8.67729
    visitMinutes: 30
    description: {en: "Atlantic waves break over the pier", ko: "대서양 파도가 부서지는 등대"}
  - id: passeio-das-virtudes
    name: Passeio das Virtudes
    nameKo: 비르투드스 공원
    kind: viewpoint
    lat: 41.14448
    lng: -8.61861
    visitMinutes: 40
    description: {en: "Terraced lawns for a local sunset", ko: "현지인이 찾는 계단식 노을 공원"}
  - id: guindais-funicular
    name: Guindais Funicular
    nameKo: 긴다이스 푸니쿨라
    kind: ride
    lat: 41.14096
    lng: -8.60951
    visitMinutes: 15
    description: {en: "Skips the climb from the quay", ko: "강변에서 언덕까지 단숨에"}
  - id: ferreira-cellars
    name: Ferreira Cellars
    nameKo: 페헤이라 와이너리
    kind: museum
    lat: 41.13697
    lng: -8.61939
    visitMinutes: 60
    bookAhead: true
    description: {en: "The port house built up by Dona Antónia", ko: "포르투갈 가문이 일군 와이너리"}
  - id: soares-dos-reis-museum
    name: Soares dos Reis Museum
    nameKo: 소아르스 두스 헤이스 미술관
    kind: gallery
    lat: 41.14778
    lng: -8.62167
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Portugal's oldest public art museum", ko: "포르투갈 최초의 공립 미술관"}
  - id: portuguese-centre-of-photography
    name: Portuguese Centre of Photography
    nameKo: 포르투갈 사진 센터
    kind: gallery
    lat: 41.14473
    lng: -8.61593
    visitMinutes: 45
    description: {en: "Free shows in the old prison cells", ko: "옛 감옥에서 보는 무료 사진전"}
  - id: bishop-s-palace
    name: Bishop's Palace
    nameKo: 주교궁
    kind: palace
    lat: 41.142
    lng: -8.6116
    visitMinutes: 40
    description: {en: "A baroque stair and river windows", ko: "바로크 계단과 강 전망 창"}
  - id: casa-do-infante
    name: Casa do Infante
    nameKo: 엔히크 왕자의 집
    kind: museum
    lat: 41.14072
    lng: -8.61425
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "Said to be Henry the Navigator's birthplace", ko: "항해왕 엔히크의 생가로 전해져요"}
  - id: tram-museum
    name: Tram Museum
    nameKo: 트램 박물관
    kind: museum
    lat: 41.1478
    lng: -8.63279
    visitMinutes: 45
    description: {en: "Wooden cars in the old power station", ko: "옛 발전소에 모인 나무 트램"}
  - id: fc-porto-museum
    name: FC Porto Museum
    nameKo: FC 포르투 박물관
    kind: museum
    lat: 41.1611
    lng: -8.58235
    visitMinutes: 90
    description: {en: "Trophies and a tour of the Dragão", ko: "드라강 경기장 투어와 트로피"}
  - id: senhor-da-pedra-chapel
    name: Senhor da Pedra Chapel
    nameKo: 세뇨르 다 페드라 예배당
    kind: church
    lat: 41.06877
    lng: -8.65873
    visitMinutes: 45
    description: {en: "A chapel on a rock in the surf", ko: "파도치는 바위 위의 예배당"}
  - id: castelo-do-queijo
    name: Castelo do Queijo
    nameKo: 케이주 성
    kind: castle
    lat: 41.16862
    lng: -8.68999
    visitMinutes: 25
    description: {en: "A small sea fort on the coastal walk", ko: "해안 산책로의 작은 요새"}
  - id: city-park
    name: City Park
    nameKo: 시립 공원
    localName: Parque da Cidade
    kind: park
    lat: 41.16938
    lng: -8.67976
    visitMinutes: 60
    description: {en: "Lakes and lawns running to the beach", ko: "해변까지 이어지는 넓은 공원"}
  - id: misericordia-church
    name: Misericórdia Church
    nameKo: 미제리코르디아 성당
    kind: church
    lat: 41.14359
    lng: -8.61464
    visitMinutes: 30
    description: {en: "Nasoni's façade on Rua das Flores", ko: "플로레스 거리의 바로크 성당"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 포르투 식물원
    localName: Jardim Botânico do Porto
    kind: park
    lat: 41.15334
    lng: -8.64308
    visitMinutes: 50
    description: {en: "Camellia hedges round a poet's villa", ko: "동백 울타리가 있는 시인의 정원"}
  - id: fernandine-walls
    name: Fernandine Walls
    nameKo: 페르난디나 성벽
    kind: landmark
    lat: 41.14283
    lng: -8.60842
    visitMinutes: 15
    description: {en: "Medieval battlements above the bridge", ko: "다리 옆에 남은 중세 성벽"}
  - id: maria-pia-bridge
    name: Maria Pia Bridge
    nameKo: 마리아 피아 다리
    kind: landmark
    lat: 41.13982
    lng: -8.59702
    visitMinutes: 15
    description: {en: "Eiffel's railway arch, seen by boat", ko: "유람선에서 보는 에펠의 철교"}
  - id: cordoaria-garden
    name: Cordoaria Garden
    nameKo: 코르도아리아 정원
    kind: park
    lat: 41.14566
    lng: -8.61654
    visitMinutes: 20
    description: {en: "Laughing bronze men under swollen trees", ko: "웃는 청동상이 있는 플라타너스 공원"}
  - id: ramos-pinto-cellars
    name: Ramos Pinto Cellars
    nameKo: 하무스 핀투 와이너리
    kind: museum
    lat: 41.13704
    lng: -8.61552
    visitMinutes: 60
    description: {en: "Port with Belle Époque posters", ko: "옛 광고 포스터가 걸린 와이너리"}
  - id: majestic-cafe
    name: Majestic Café
    nameKo: 마제스틱 카페
    kind: cafe
    lat: 41.14717
    lng: -8.60655
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Art Nouveau mirrors and French toast", ko: "아르누보 카페의 프렌치토스트"}
  - id: cafe-santiago
    name: Café Santiago
    nameKo: 카페 산티아고
    kind: restaurant
    lat: 41.14645
    lng: -8.60478
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The benchmark francesinha", ko: "프란세지냐로 가장 이름난 집"}
  - id: casa-guedes
    name: Casa Guedes
    nameKo: 카사 게드스
    kind: restaurant
    lat: 41.146
    lng: -8.60412
    visitMinutes: 40
    description: {en: "Roast pork and sheep's cheese in a roll", ko: "양젖 치즈를 얹은 돼지고기 샌드위치"}
  - id: manteigaria
    name: Manteigaria
    nameKo: 만테이가리아
    kind: bakery
    lat: 41.14858
    lng: -8.60694
    visitMinutes: 20
    description: {en: "Custard tarts straight from the oven", ko: "오븐에서 바로 나온 에그타르트"}
  - id: tapabento
    name: Tapabento
    nameKo: 타파벤투
    kind: restaurant
    lat: 41.14595
    lng: -8.61004
    visitMinutes: 75
    bookAhead: true
    description: {en: "Seafood stews beside São Bento station", ko: "상 벤투역 옆 해산물 요리"}
  - id: brasao-aliados
    name: Brasão Aliados
    nameKo: 브라상
    kind: restaurant
    lat: 41.14917
    lng: -8.61178
    visitMinutes: 75
    bookAhead: true
    description: {en: "Francesinha and fried onion blossom", ko: "프란세지냐와 양파 튀김"}
  - id: gazela
    name: Gazela
    nameKo: 가젤라
    kind: restaurant
    lat: 41.14486
    lng: -8.60656
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Crisp, spicy little hot dogs", ko: "바삭하고 매콤한 미니 핫도그"}
  - id: conga
    name: Conga
    nameKo: 콩가
    kind: restaurant
    lat: 41.14896
    lng: -8.60937
    visitMinutes: 30
    description: {en: "Bifanas dripping with spicy sauce", ko: "매콤한 돼지고기 빵 비파나"}
  - id: abadia-do-porto
    name: Abadia do Porto
    nameKo: 아바디아
    kind: restaurant
    lat: 41.14805
    lng: -8.60791
    visitMinutes: 75
    description: {en: "Salt cod and tripe since 1939", ko: "1939년부터 낸 대구와 내장 요리"}
  - id: fabrica-da-nata
    name: Fábrica da Nata
    nameKo: 파브리카 다 나타
    kind: bakery
    lat: 41.14913
    lng: -8.60615
    visitMinutes: 20
    description: {en: "A warm tart with a glass of port", ko: "에그타르트에 포트와인 한 잔"}
  - id: confeitaria-do-bolhao
    name: Confeitaria do Bolhão
    nameKo: 콘페이타리아 두 볼량
    kind: bakery
    lat: 41.1486
    lng: -8.60762
    visitMinutes: 20
    description: {en: "Breakfast pastries opposite the market", ko: "시장 맞은편 오래된 빵집"}
  - id: mercado-do-bom-sucesso
    name: Mercado do Bom Sucesso
    nameKo: 봉 수세수 시장
    kind: foodMarket
    lat: 41.15582
    lng: -8.62905
    visitMinutes: 60
    description: {en: "Food hall near Casa da Música", ko: "카사 다 무지카 근처 푸드 홀"}
  - id: taberninha-do-manel
    name: Taberninha do Manel
    kind: restaurant
    lat: 41.13798
    lng: -8.6115
    visitMinutes: 75
    description: {en: "Cod and petiscos on the Gaia quay", ko: "가이아 강변의 대구 요리"}
  - id: cafe-guarany
    name: Café Guarany
    nameKo: 카페 과라니
    kind: cafe
    lat: 41.14782
    lng: -8.61143
    visitMinutes: 40
    description: {en: "The musicians' café on the Aliados", ko: "1933년에 문을 연 음악가의 카페"}
  - id: cafe-piolho
    name: Café Piolho
    kind: cafe
    lat: 41.14684
    lng: -8.61654
    visitMinutes: 40
    description: {en: "Students' café for over a century", ko: "백 년 넘은 대학가 카페"}
  - id: bufete-fase
    name: Bufete Fase
    kind: restaurant
    lat: 41.15639
    lng: -8.60475
    visitMinutes: 50
    closedOn: [sun]
    description: {en: "A few tables, one dish: francesinha", ko: "프란세지냐만 파는 작은 집"}
  - id: muu-steakhouse
    name: MUU Steakhouse
    nameKo: 무 스테이크하우스
    kind: restaurant
    lat: 41.1476
    lng: -8.6122
    visitMinutes: 75
    bookAhead: true
    description: {en: "Dry-aged steaks by candlelight", ko: "숙성 스테이크 전문점"}
  - id: antiqvvm
    name: Antiqvvm
    nameKo: 안티쿰
    kind: restaurant
    lat: 41.1477
    lng: -8.6283
    visitMinutes: 150
    bookAhead: true
    description: {en: "Tasting menus in a garden over the river", ko: "강이 보이는 정원의 코스 요리"}
  - id: espaco-porto-cruz
    name: Espaço Porto Cruz
    nameKo: 포르투 크루즈
    kind: bar
    lat: 41.13763
    lng: -8.61297
    visitMinutes: 45
    description: {en: "Port cocktails on a riverside roof", ko: "강변 옥상의 포트 칵테일"}
  - id: a-loja-dos-pasteis-de-chaves
    name: A Loja dos Pastéis de Chaves
    kind: bakery
    lat: 41.15101
    lng: -8.60581
    visitMinutes: 20
    description: {en: "Flaky veal pastries from the north", ko: "송아지고기를 넣은 북부식 파이"}
  - id: galeria-de-paris
    name: Galeria de Paris
    kind: bar
    lat: 41.1471
    lng: -8.6143
    visitMinutes: 45
    description: {en: "Curio-lined bar on the nightlife street", ko: "골동품으로 채운 번화가의 바"}
  - id: capa-negra-ii
    name: Capa Negra II
    nameKo: 카파 네그라
    kind: restaurant
    lat: 41.15243
    lng: -8.63048
    visitMinutes: 60
    description: {en: "Late-night francesinha in Boavista", ko: "늦게까지 여는 프란세지냐집"}
  - id: bolhao-market
    name: Bolhão Market
    nameKo: 볼량 시장
    kind: market
    lat: 41.14917
    lng: -8.60694
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Tins, cheese and wine by the glass", ko: "와인 한 잔 들고 도는 전통 시장"}
  - id: rua-de-santa-catarina
    name: Rua de Santa Catarina
    nameKo: 산타 카타리나 거리
    kind: shoppingStreet
    lat: 41.14856
    lng: -8.60625
    visitMinutes: 60
    description: {en: "The main pedestrian shopping street", ko: "포르투 제일의 보행자 쇼핑가"}
  - id: rua-das-flores
    name: Rua das Flores
    nameKo: 플로레스 거리
    kind: shoppingStreet
    lat: 41.14426
    lng: -8.61297
    visitMinutes: 45
    description: {en: "Jewellers, soap shops and buskers", ko: "금세공과 비누 가게가 모인 길"}
  - id: chocolataria-equador
    name: Chocolataria Equador
    nameKo: 쇼콜라타리아 에콰도르
    kind: store
    lat: 41.14485
    lng: -8.61162
    visitMinutes: 25
    description: {en: "Port-filled chocolate, nicely wrapped", ko: "포트와인을 넣은 초콜릿"}
  - id: a-perola-do-bolhao
    name: A Pérola do Bolhão
    kind: store
    lat: 41.14833
    lng: -8.60671
    visitMinutes: 25
    description: {en: "Grocer behind a tiled 1917 front", ko: "1917년 타일 간판의 식료품점"}
  - id: rua-de-cedofeita
    name: Rua de Cedofeita
    nameKo: 세도페이타 거리
    kind: shoppingStreet
    lat: 41.15017
    lng: -8.61689
    visitMinutes: 45
    description: {en: "Independent and vintage shops", ko: "독립 상점과 빈티지 가게"}
  - id: centro-comercial-bombarda
    name: Centro Comercial Bombarda
    kind: departmentStore
    lat: 41.14929
    lng: -8.62025
    visitMinutes: 40
    description: {en: "Local designers in the gallery district", ko: "갤러리 거리의 디자이너 상점"}
  - id: casa-natal
    name: Casa Natal
    kind: store
    lat: 41.15028
    lng: -8.60831
    visitMinutes: 25
    description: {en: "Dried fruit and salt cod since 1900", ko: "건과일과 염장 대구를 파는 노포"}
  - id: meia-duzia
    name: Meia.Dúzia
    nameKo: 메이아 두지아
    kind: store
    lat: 41.14625
    lng: -8.60723
    visitMinutes: 25
    description: {en: "Jams packed in paint tubes", ko: "물감 튜브에 담은 잼"}
  - id: viacatarina
    name: ViaCatarina
    nameKo: 비아 카타리나
    kind: departmentStore
    lat: 41.1491
    lng: -8.6052
    visitMinutes: 45
    description: {en: "Central mall with a mock-street food court", ko: "골목처럼 꾸민 푸드코트의 쇼핑몰"}
  - id: porto-belo-market
    name: Porto Belo Market
    nameKo: 포르투 벨루 마켓
    kind: market
    lat: 41.14858
    lng: -8.61583
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Saturday stalls of vinyl and crafts", ko: "토요일의 음반과 수공예 장터"}
