id: barcelona
name: Barcelona
nameKo: 바르셀로나
localName: Barcelona
country: ES
area: southern
lat: 41.387
lng: 2.17
timezone: Europe/Madrid
rank: 4
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, food, beach, nightlife, shopping]
scene: cathedral
palette: sunset
description:
  en: Gaudí's curves rise above a Gothic old town. The beach and the tapas bars are a short walk away.
  ko: 가우디의 건축을 따라 걷다 보면 지중해가 나와요. 저녁은 고딕 지구의 타파스 바에서 보내요.
activities:
  - {en: Sagrada Família, ko: 사그라다 파밀리아}
  - {en: Park Güell, ko: 구엘 공원}
  - {en: Tapas bars, ko: 타파스 투어}
nearby:
  - {name: Montserrat, nameKo: 몬세라트, lat: 41.5933, lng: 1.8376, travelMinutes: 90}
  - {name: Sitges, nameKo: 시체스, lat: 41.236, lng: 1.811, travelMinutes: 40}
  - {name: Girona, nameKo: 지로나, lat: 41.985, lng: 2.825, travelMinutes: 40}
passInfo:
  mainStation: Barcelona Sants
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: sagrada-familia
    name: Sagrada Família
    nameKo: 사그라다 파밀리아
    kind: church
    lat: 41.40369
    lng: 2.17433
    visitMinutes: 120
    bookAhead: true
    description: {en: "Gaudí's stone forest, best in afternoon light", ko: "오후 빛이 가장 고운 가우디의 성당"}
  - id: park-guell
    name: Park Güell
    nameKo: 구엘 공원
    kind: park
    lat: 41.41361
    lng: 2.15278
    visitMinutes: 100
    bookAhead: true
    description: {en: "Mosaic benches high above the city", ko: "도시를 굽어보는 모자이크 벤치"}
  - id: casa-batllo
    name: Casa Batlló
    nameKo: 카사 바트요
    kind: landmark
    lat: 41.39158
    lng: 2.16492
    visitMinutes: 75
    bookAhead: true
    description: {en: "A house of bones, scales and blue light", ko: "용의 비늘 지붕을 얹은 저택"}
  - id: casa-mila
    name: Casa Milà
    nameKo: 카사 밀라
    kind: landmark
    lat: 41.39528
    lng: 2.16167
    visitMinutes: 75
    bookAhead: true
    description: {en: "Warrior chimneys on a rolling rooftop", ko: "투구 모양 굴뚝이 선 물결 옥상"}
  - id: gothic-quarter
    name: Gothic Quarter
    nameKo: 고딕 지구
    localName: Barri Gòtic
    kind: district
    lat: 41.38278
    lng: 2.17694
    visitMinutes: 100
    description: {en: "Roman walls inside medieval lanes", ko: "로마 성벽이 숨은 중세 골목"}
  - id: la-rambla
    name: La Rambla
    nameKo: 람블라 거리
    kind: district
    lat: 41.38348
    lng: 2.17157
    visitMinutes: 45
    description: {en: "The promenade to the sea; mind your bag", ko: "바다로 가는 가로수 길, 소매치기 주의"}
  - id: barcelona-cathedral
    name: Barcelona Cathedral
    nameKo: 바르셀로나 대성당
    localName: Catedral de Barcelona
    kind: church
    lat: 41.38389
    lng: 2.17639
    visitMinutes: 50
    description: {en: "Thirteen geese live in the cloister", ko: "회랑에 거위 열세 마리가 살아요"}
  - id: palau-de-la-musica-catalana
    name: Palau de la Música Catalana
    nameKo: 카탈루냐 음악당
    kind: theatre
    lat: 41.3876
    lng: 2.17515
    visitMinutes: 60
    bookAhead: true
    description: {en: "Concert hall under a stained-glass sun", ko: "스테인드글라스 천장의 공연장"}
  - id: picasso-museum
    name: Picasso Museum
    nameKo: 피카소 미술관
    localName: Museu Picasso
    kind: gallery
    lat: 41.38522
    lng: 2.18089
    visitMinutes: 90
    closedOn: [mon]
    bookAhead: true
    description: {en: "His early years and the Meninas series", ko: "소년 피카소와 시녀들 연작"}
  - id: barceloneta-beach
    name: Barceloneta Beach
    nameKo: 바르셀로네타 해변
    localName: Platja de la Barceloneta
    kind: beach
    lat: 41.37842
    lng: 2.19242
    visitMinutes: 120
    description: {en: "City sand lined with seafood terraces", ko: "해산물 식당이 늘어선 도심 해변"}
  - id: national-art-museum-of-catalonia
    name: National Art Museum of Catalonia
    nameKo: 카탈루냐 미술관
    localName: Museu Nacional d'Art de Catalunya
    kind: gallery
    lat: 41.36833
    lng: 2.15331
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Romanesque frescoes and a view from the steps", ko: "로마네스크 벽화와 계단 앞 전망"}
  - id: sant-pau
    name: Sant Pau
    nameKo: 산 파우 병원
    kind: landmark
    lat: 41.41189
    lng: 2.17433
    visitMinutes: 75
    description: {en: "A hospital built as a tiled garden city", ko: "타일로 꾸민 정원 같은 옛 병원"}
  - id: bunkers-del-carmel
    name: Bunkers del Carmel
    nameKo: 벙커 전망대
    kind: viewpoint
    lat: 41.4193
    lng: 2.1617
    visitMinutes: 60
    description: {en: "Full-circle view; closed at night", ko: "360도 전망, 밤에는 문을 닫아요"}
  - id: santa-maria-del-mar
    name: Santa Maria del Mar
    nameKo: 산타 마리아 델 마르 성당
    kind: church
    lat: 41.38361
    lng: 2.18194
    visitMinutes: 40
    description: {en: "Pure Gothic raised by dock workers", ko: "뱃사람들이 지은 고딕 성당"}
  - id: montjuic-castle
    name: Montjuïc Castle
    nameKo: 몬주익 성
    localName: Castell de Montjuïc
    kind: castle
    lat: 41.36342
    lng: 2.16617
    visitMinutes: 75
    description: {en: "Ride the cable car for harbour views", ko: "케이블카로 오르는 항구 전망 요새"}
  - id: camp-nou-and-barca-museum
    name: Camp Nou and Barça Museum
    nameKo: 캄 노우
    kind: museum
    lat: 41.38039
    lng: 2.12064
    visitMinutes: 100
    bookAhead: true
    description: {en: "Trophies and Messi's story", ko: "FC 바르셀로나의 트로피와 역사"}
  - id: fundacio-joan-miro
    name: Fundació Joan Miró
    nameKo: 호안 미로 미술관
    kind: gallery
    lat: 41.36861
    lng: 2.16
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Bright Mirós in white hillside rooms", ko: "몬주익 언덕의 하얀 미술관"}
  - id: tibidabo
    name: Tibidabo
    nameKo: 티비다보
    kind: amusement
    lat: 41.4225
    lng: 2.11861
    visitMinutes: 150
    description: {en: "Vintage rides and a church on the summit", ko: "산꼭대기의 성당과 옛 놀이공원"}
  - id: parc-de-la-ciutadella
    name: Parc de la Ciutadella
    nameKo: 시우타데야 공원
    kind: park
    lat: 41.38811
    lng: 2.18752
    visitMinutes: 60
    description: {en: "Rowing lake and a golden cascade", ko: "황금 분수와 보트 호수"}
  - id: placa-de-catalunya
    name: Plaça de Catalunya
    nameKo: 카탈루냐 광장
    kind: square
    lat: 41.38703
    lng: 2.17008
    visitMinutes: 15
    description: {en: "Hub for airport buses and the metro", ko: "공항버스가 서는 여행의 출발점"}
  - id: palau-guell
    name: Palau Güell
    nameKo: 구엘 저택
    kind: palace
    lat: 41.37882
    lng: 2.17439
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Early Gaudí with mosaic chimneys", ko: "알록달록 굴뚝의 가우디 초기작"}
  - id: casa-vicens
    name: Casa Vicens
    nameKo: 카사 비센스
    kind: landmark
    lat: 41.40349
    lng: 2.15064
    visitMinutes: 60
    description: {en: "Gaudí's first house, clad in marigold tiles", ko: "금잔화 타일을 두른 가우디의 첫 집"}
  - id: magic-fountain
    name: Magic Fountain
    nameKo: 몬주익 마법의 분수
    localName: Font Màgica
    kind: landmark
    lat: 41.37114
    lng: 2.15173
    visitMinutes: 30
    description: {en: "Light and music shows on set evenings", ko: "정해진 날 저녁에 열리는 분수 쇼"}
  - id: placa-reial
    name: Plaça Reial
    nameKo: 레이알 광장
    kind: square
    lat: 41.38007
    lng: 2.17511
    visitMinutes: 20
    description: {en: "Palms and Gaudí's first lampposts", ko: "가우디의 가로등이 선 야자수 광장"}
  - id: arc-de-triomf
    name: Arc de Triomf
    nameKo: 개선문
    kind: landmark
    lat: 41.39111
    lng: 2.18056
    visitMinutes: 15
    description: {en: "Red-brick gate of the 1888 world's fair", ko: "1888년 박람회의 붉은 벽돌 문"}
  - id: placa-del-rei
    name: Plaça del Rei
    nameKo: 왕의 광장
    kind: square
    lat: 41.38413
    lng: 2.17744
    visitMinutes: 20
    description: {en: "Medieval court above Roman streets", ko: "중세 왕궁으로 둘러싸인 광장"}
  - id: port-vell
    name: Port Vell
    nameKo: 포트 벨
    kind: district
    lat: 41.37675
    lng: 2.18464
    visitMinutes: 45
    description: {en: "Boardwalks around the old harbour", ko: "요트가 늘어선 옛 항구 산책로"}
  - id: placa-de-sant-felip-neri
    name: Plaça de Sant Felip Neri
    nameKo: 산 펠립 네리 광장
    kind: square
    lat: 41.38336
    lng: 2.17494
    visitMinutes: 15
    description: {en: "A hushed square scarred by the Civil War", ko: "내전의 흔적이 남은 고요한 광장"}
  - id: columbus-monument
    name: Columbus Monument
    nameKo: 콜럼버스 기념탑
    kind: landmark
    lat: 41.3758
    lng: 2.17776
    visitMinutes: 15
    description: {en: "Marks the sea end of La Rambla", ko: "람블라 거리 끝 바다를 가리키는 탑"}
  - id: casa-amatller
    name: Casa Amatller
    nameKo: 카사 아마트예르
    kind: landmark
    lat: 41.39145
    lng: 2.16501
    visitMinutes: 50
    description: {en: "A chocolatier's gabled home next to Batlló", ko: "카사 바트요 옆 초콜릿 명가의 집"}
  - id: gran-teatre-del-liceu
    name: Gran Teatre del Liceu
    nameKo: 리세우 대극장
    kind: theatre
    lat: 41.38018
    lng: 2.17329
    visitMinutes: 45
    description: {en: "The gilded opera house on La Rambla", ko: "람블라 거리의 금빛 오페라 극장"}
  - id: barcelona-history-museum
    name: Barcelona History Museum
    nameKo: 바르셀로나 역사 박물관
    kind: museum
    lat: 41.3839
    lng: 2.17769
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Walk Roman Barcino underground", ko: "지하에서 걷는 로마 시대 거리"}
  - id: poble-espanyol
    name: Poble Espanyol
    nameKo: 스페인 마을
    kind: district
    lat: 41.36899
    lng: 2.14829
    visitMinutes: 100
    description: {en: "Spain's regions rebuilt as one village", ko: "스페인 각지를 재현한 민속촌"}
  - id: barcelona-pavilion
    name: Barcelona Pavilion
    nameKo: 바르셀로나 파빌리온
    kind: landmark
    lat: 41.37054
    lng: 2.14994
    visitMinutes: 30
    description: {en: "Mies van der Rohe in marble and glass", ko: "미스 반 데어 로에의 근대 건축"}
  - id: macba
    name: MACBA
    nameKo: 바르셀로나 현대 미술관
    kind: gallery
    lat: 41.38311
    lng: 2.16679
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "New art inside, skateboarders outside", ko: "스케이트보더가 모이는 현대 미술관"}
  - id: santa-maria-del-pi
    name: Santa Maria del Pi
    nameKo: 산타 마리아 델 피 성당
    kind: church
    lat: 41.38222
    lng: 2.17389
    visitMinutes: 30
    description: {en: "Huge rose window and guitar concerts", ko: "장미창 아래 기타 연주회"}
  - id: pedralbes-monastery
    name: Pedralbes Monastery
    nameKo: 페드랄베스 수도원
    kind: church
    lat: 41.39556
    lng: 2.11222
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A three-storey cloister, rarely crowded", ko: "한적한 3층 고딕 회랑"}
  - id: horta-labyrinth
    name: Horta Labyrinth
    nameKo: 오르타 미로 공원
    kind: park
    lat: 41.44028
    lng: 2.14556
    visitMinutes: 60
    description: {en: "An 18th-century garden with a cypress maze", ko: "사이프러스 미로가 있는 옛 정원"}
  - id: maritime-museum
    name: Maritime Museum
    nameKo: 해양 박물관
    kind: museum
    lat: 41.3755
    lng: 2.17643
    visitMinutes: 75
    description: {en: "A royal galley in the medieval shipyard", ko: "중세 조선소 안의 왕실 갤리선"}
  - id: barcelona-aquarium
    name: Barcelona Aquarium
    nameKo: 바르셀로나 아쿠아리움
    kind: amusement
    lat: 41.37667
    lng: 2.18417
    visitMinutes: 90
    description: {en: "Shark tunnel on the old port", ko: "상어 터널이 있는 항구 수족관"}
  - id: torre-glories
    name: Torre Glòries
    nameKo: 글로리에스 타워
    kind: viewpoint
    lat: 41.40349
    lng: 2.18952
    visitMinutes: 50
    description: {en: "Glass-domed lookout facing the Sagrada", ko: "사그라다 파밀리아가 보이는 전망대"}
  - id: colonia-guell-crypt
    name: Colònia Güell Crypt
    nameKo: 콜로니아 구엘 성당
    kind: church
    lat: 41.3638
    lng: 2.02785
    visitMinutes: 75
    description: {en: "Gaudí's test run for the Sagrada Família", ko: "가우디가 대성당을 실험한 곳"}
  - id: la-boqueria
    name: La Boqueria
    nameKo: 보케리아 시장
    kind: foodMarket
    lat: 41.38175
    lng: 2.17143
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Fruit juices, jamón and counter tapas", ko: "과일 주스와 하몬, 즉석 타파스"}
  - id: vinitus
    name: Vinitus
    nameKo: 비니투스
    kind: restaurant
    lat: 41.39252
    lng: 2.1657
    visitMinutes: 75
    description: {en: "Honey cod is the dish to order", ko: "꿀대구로 유명한 타파스집"}
  - id: ciutat-comtal
    name: Ciutat Comtal
    nameKo: 시우다드 콘달
    kind: restaurant
    lat: 41.38883
    lng: 2.16688
    visitMinutes: 75
    description: {en: "Busy tapas counter on Rambla de Catalunya", ko: "맛조개와 새우 꼬치 타파스"}
  - id: cerveceria-catalana
    name: Cervecería Catalana
    nameKo: 세르베세리아 카탈라나
    kind: restaurant
    lat: 41.3924
    lng: 2.1609
    visitMinutes: 75
    description: {en: "Montaditos and grilled seafood; queue early", ko: "줄 서는 해산물 타파스집"}
  - id: quimet-and-quimet
    name: Quimet & Quimet
    nameKo: 키멧 이 키멧
    kind: bar
    lat: 41.37399
    lng: 2.16557
    visitMinutes: 45
    closedOn: [sat, sun]
    description: {en: "Standing-room montaditos among the bottles", ko: "서서 먹는 연어 꿀 몬타디토"}
  - id: 7-portes
    name: 7 Portes
    nameKo: 세테 포르테스
    kind: restaurant
    lat: 41.38217
    lng: 2.18325
    visitMinutes: 75
    bookAhead: true
    description: {en: "Paella in a dining room from 1836", ko: "1836년에 문을 연 파에야 명가"}
  - id: els-quatre-gats
    name: Els Quatre Gats
    nameKo: 네 마리 고양이
    kind: cafe
    lat: 41.38574
    lng: 2.17364
    visitMinutes: 40
    description: {en: "Where the young Picasso first exhibited", ko: "피카소가 첫 전시를 연 카페"}
  - id: cal-pep
    name: Cal Pep
    nameKo: 칼 펩
    kind: restaurant
    lat: 41.38394
    lng: 2.18339
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Seafood cooked in front of the counter", ko: "바에 앉아 먹는 제철 해산물"}
  - id: el-xampanyet
    name: El Xampanyet
    nameKo: 엘 샴파녜트
    kind: bar
    lat: 41.38451
    lng: 2.18167
    visitMinutes: 45
    description: {en: "House fizz and anchovies in a tiled bar", ko: "카바와 안초비가 맛있는 노포"}
  - id: la-cova-fumada
    name: La Cova Fumada
    kind: restaurant
    lat: 41.3793
    lng: 2.18919
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Birthplace of the spicy potato bomba", ko: "감자 튀김 봄바의 원조"}
  - id: can-culleretes
    name: Can Culleretes
    kind: restaurant
    lat: 41.38121
    lng: 2.17442
    visitMinutes: 75
    description: {en: "The city's oldest restaurant, from 1786", ko: "1786년에 문을 연 카탈루냐 식당"}
  - id: los-caracoles
    name: Los Caracoles
    nameKo: 로스 카라콜레스
    kind: restaurant
    lat: 41.37966
    lng: 2.17651
    visitMinutes: 75
    description: {en: "Snails and spit-roast chicken since 1835", ko: "달팽이 요리와 장작 통닭"}
  - id: escriba
    name: Escribà
    nameKo: 에스크리바
    kind: bakery
    lat: 41.38153
    lng: 2.17263
    visitMinutes: 20
    description: {en: "Cakes from a century-old pastry family", ko: "백 년 넘은 제과 명가"}
  - id: la-flauta
    name: La Flauta
    nameKo: 라 플라우타
    kind: restaurant
    lat: 41.38691
    lng: 2.16112
    visitMinutes: 75
    description: {en: "Slim baguette sandwiches and daily tapas", ko: "가는 바게트 샌드위치와 타파스"}
  - id: el-glop
    name: El Glop
    nameKo: 엘 글롭
    kind: restaurant
    lat: 41.38945
    lng: 2.17062
    visitMinutes: 75
    description: {en: "Charcoal grills and squid-ink rice", ko: "먹물 파에야와 숯불구이"}
  - id: carrer-de-blai
    name: Carrer de Blai
    nameKo: 블라이 거리
    kind: foodStreet
    lat: 41.37333
    lng: 2.16524
    visitMinutes: 75
    description: {en: "A whole street of cheap pintxo bars", ko: "저렴한 핀초 바가 이어지는 거리"}
  - id: disfrutar
    name: Disfrutar
    nameKo: 디스프루타르
    kind: restaurant
    lat: 41.38776
    lng: 2.15317
    visitMinutes: 210
    closedOn: [sat, sun]
    bookAhead: true
    description: {en: "Playful tasting menus by elBulli alumni", ko: "엘 부이 출신 셰프들의 코스"}
  - id: botafumeiro
    name: Botafumeiro
    nameKo: 보타푸메이로
    kind: restaurant
    lat: 41.4004
    lng: 2.15464
    visitMinutes: 75
    bookAhead: true
    description: {en: "Galician shellfish with white-jacket service", ko: "갈리시아식 고급 해산물"}
  - id: conesa-entrepans
    name: Conesa Entrepans
    kind: restaurant
    lat: 41.38306
    lng: 2.17707
    visitMinutes: 20
    description: {en: "Toasted sandwiches since 1951", ko: "1951년부터 구운 샌드위치"}
  - id: fabrica-moritz
    name: Fàbrica Moritz
    nameKo: 모리츠 맥주 공장
    kind: bar
    lat: 41.38267
    lng: 2.16333
    visitMinutes: 45
    description: {en: "Fresh beer in the old brewery", ko: "옛 양조장에서 마시는 생맥주"}
  - id: cafe-de-l-opera
    name: Cafè de l'Òpera
    kind: cafe
    lat: 41.38091
    lng: 2.17372
    visitMinutes: 40
    description: {en: "Mirrored café opposite the Liceu", ko: "리세우 극장 맞은편 옛 카페"}
  - id: passeig-de-gracia
    name: Passeig de Gràcia
    nameKo: 그라시아 거리
    kind: shoppingStreet
    lat: 41.39304
    lng: 2.16379
    visitMinutes: 90
    description: {en: "Luxury names between Gaudí's houses", ko: "가우디 건축 사이의 명품 거리"}
  - id: el-corte-ingles
    name: El Corte Inglés
    nameKo: 엘 코르테 잉글레스
    kind: departmentStore
    lat: 41.3878
    lng: 2.1715
    visitMinutes: 60
    description: {en: "Department store with a tax-refund desk", ko: "택스 리펀 창구가 있는 백화점"}
  - id: portal-de-l-angel
    name: Portal de l'Àngel
    nameKo: 포르탈 데 랑헬
    kind: shoppingStreet
    lat: 41.38558
    lng: 2.17315
    visitMinutes: 60
    description: {en: "Spanish high-street chains, car-free", ko: "스페인 패션 브랜드가 모인 길"}
  - id: santa-caterina-market
    name: Santa Caterina Market
    nameKo: 산타 카테리나 시장
    kind: market
    lat: 41.38606
    lng: 2.17867
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Local market under a wavy mosaic roof", ko: "물결 지붕 아래 동네 시장"}
  - id: sant-antoni-market
    name: Sant Antoni Market
    nameKo: 산 안토니 시장
    kind: market
    lat: 41.3786
    lng: 2.16208
    visitMinutes: 45
    description: {en: "Iron market hall; old books on Sundays", ko: "일요일엔 헌책 장이 서는 시장"}
  - id: els-encants
    name: Els Encants
    nameKo: 엔칸츠 벼룩시장
    kind: market
    lat: 41.40101
    lng: 2.18614
    visitMinutes: 45
    closedOn: [tue, thu, sun]
    description: {en: "Flea market under a mirrored canopy", ko: "거울 지붕 아래 벼룩시장"}
  - id: rambla-de-catalunya
    name: Rambla de Catalunya
    nameKo: 람블라 데 카탈루냐
    kind: shoppingStreet
    lat: 41.39351
    lng: 2.16015
    visitMinutes: 60
    description: {en: "Tree-lined boutiques and terraces", ko: "가로수 아래 부티크와 테라스"}
  - id: cacao-sampaka
    name: Cacao Sampaka
    nameKo: 카카오 삼파카
    kind: store
    lat: 41.38976
    lng: 2.16413
    visitMinutes: 25
    description: {en: "Chocolates in unusual flavours", ko: "독특한 맛의 수제 초콜릿"}
  - id: maremagnum
    name: Maremagnum
    nameKo: 마레마그눔
    kind: departmentStore
    lat: 41.37499
    lng: 2.18261
    visitMinutes: 60
    description: {en: "Harbour mall that opens on Sundays", ko: "일요일에도 여는 항구 쇼핑몰"}
  - id: colmado-quilez
    name: Colmado Quílez
    kind: store
    lat: 41.39121
    lng: 2.16298
    visitMinutes: 25
    description: {en: "Old grocer for tins, oil and cava", ko: "통조림과 카바를 파는 노포"}
  - id: arenas-de-barcelona
    name: Arenas de Barcelona
    nameKo: 아레나 쇼핑몰
    kind: departmentStore
    lat: 41.37629
    lng: 2.14928
    visitMinutes: 60
    description: {en: "A bullring turned mall with a roof walk", ko: "투우장을 고친 옥상 전망 쇼핑몰"}
