id: lisbon
name: Lisbon
nameKo: 리스본
localName: Lisboa
aliases: [리스보아]
country: PT
area: southern
lat: 38.7118
lng: -9.1385
timezone: Europe/Lisbon
rank: 14
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [food, history, romance, nightlife]
scene: river-city
palette: golden
description:
  en: Yellow trams climb seven hills above the Tagus. Come for viewpoints, fado and warm custard tarts.
  ko: 노란 트램이 언덕 골목을 오르내려요. 전망대의 노을과 갓 구운 에그타르트가 기다려요.
activities:
  - {en: Tram 28, ko: 28번 트램}
  - {en: Belém, ko: 벨렝 지구}
  - {en: Alfama fado, ko: 알파마 파두}
nearby:
  - {name: Sintra, nameKo: 신트라, lat: 38.7972, lng: -9.3904, travelMinutes: 40}
  - {name: Cascais, nameKo: 카스카이스, lat: 38.697, lng: -9.421, travelMinutes: 40}
  - {name: Óbidos, nameKo: 오비두스, lat: 39.3606, lng: -9.1572, travelMinutes: 65}
passInfo:
  mainStation: Lisboa Oriente
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
places:
  - id: jeronimos-monastery
    name: Jerónimos Monastery
    nameKo: 제로니무스 수도원
    localName: Mosteiro dos Jerónimos
    kind: church
    lat: 38.69785
    lng: -9.2056
    visitMinutes: 90
    closedOn: [mon]
    bookAhead: true
    description: {en: "A cloister carved with ropes and sea life", ko: "밧줄과 산호를 새긴 회랑"}
  - id: belem-tower
    name: Belém Tower
    nameKo: 벨렝탑
    localName: Torre de Belém
    kind: landmark
    lat: 38.69139
    lng: -9.21583
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "The fort that saw the explorers off", ko: "항해자를 배웅하던 강 위의 요새"}
  - id: sao-jorge-castle
    name: São Jorge Castle
    nameKo: 상 조르즈 성
    localName: Castelo de São Jorge
    kind: castle
    lat: 38.71389
    lng: -9.13333
    visitMinutes: 90
    description: {en: "Ramparts and peacocks above the city", ko: "공작이 거니는 언덕 위 성벽"}
  - id: praca-do-comercio
    name: Praça do Comércio
    nameKo: 코메르시우 광장
    kind: square
    lat: 38.7075
    lng: -9.13639
    visitMinutes: 30
    description: {en: "Yellow arcades open to the Tagus", ko: "테주강으로 열린 노란 광장"}
  - id: alfama
    name: Alfama
    nameKo: 알파마
    kind: district
    lat: 38.712
    lng: -9.12897
    visitMinutes: 100
    description: {en: "Stairs, laundry lines and fado at night", ko: "파두가 흐르는 계단 골목"}
  - id: santa-luzia-viewpoint
    name: Santa Luzia Viewpoint
    nameKo: 산타 루지아 전망대
    localName: Miradouro de Santa Luzia
    kind: viewpoint
    lat: 38.71169
    lng: -9.13021
    visitMinutes: 20
    description: {en: "Tiles and bougainvillea over Alfama", ko: "타일과 꽃 너머 알파마의 지붕"}
  - id: senhora-do-monte-viewpoint
    name: Senhora do Monte Viewpoint
    nameKo: 세뇨라 두 몬트 전망대
    localName: Miradouro da Senhora do Monte
    kind: viewpoint
    lat: 38.71889
    lng: -9.13278
    visitMinutes: 40
    description: {en: "The highest lookout, best at sunset", ko: "노을이 가장 넓게 보이는 언덕"}
  - id: lisbon-cathedral
    name: Lisbon Cathedral
    nameKo: 리스본 대성당
    localName: Sé de Lisboa
    kind: church
    lat: 38.70985
    lng: -9.13298
    visitMinutes: 30
    description: {en: "Tram 28 rattles past its twin towers", ko: "28번 트램이 앞을 지나는 대성당"}
  - id: santa-justa-lift
    name: Santa Justa Lift
    nameKo: 산타 주스타 엘리베이터
    localName: Elevador de Santa Justa
    kind: landmark
    lat: 38.71194
    lng: -9.13917
    visitMinutes: 20
    description: {en: "An iron Gothic tower from 1902", ko: "1902년에 세운 철제 승강기 탑"}
  - id: monument-to-the-discoveries
    name: Monument to the Discoveries
    nameKo: 발견 기념비
    localName: Padrão dos Descobrimentos
    kind: landmark
    lat: 38.69368
    lng: -9.20569
    visitMinutes: 30
    description: {en: "Navigators on a stone prow", ko: "뱃머리에 늘어선 대항해의 주역들"}
  - id: carmo-convent
    name: Carmo Convent
    nameKo: 카르무 수도원
    localName: Convento do Carmo
    kind: ruins
    lat: 38.71222
    lng: -9.14
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Roofless since the 1755 earthquake", ko: "대지진으로 지붕을 잃은 성당"}
  - id: rossio-square
    name: Rossio Square
    nameKo: 호시우 광장
    kind: square
    lat: 38.71389
    lng: -9.13944
    visitMinutes: 20
    description: {en: "Wave-patterned paving and fountains", ko: "물결무늬 바닥의 중심 광장"}
  - id: sao-pedro-de-alcantara-viewpoint
    name: São Pedro de Alcântara Viewpoint
    nameKo: 상 페드루 드 알칸타라 전망대
    localName: Miradouro de São Pedro de Alcântara
    kind: viewpoint
    lat: 38.71528
    lng: -9.14444
    visitMinutes: 25
    description: {en: "A garden terrace facing the castle", ko: "성을 마주 보는 정원 전망대"}
  - id: rua-augusta-arch
    name: Rua Augusta Arch
    nameKo: 아우구스타 개선문
    localName: Arco da Rua Augusta
    kind: viewpoint
    lat: 38.7084
    lng: -9.1368
    visitMinutes: 30
    description: {en: "Climb it for the grid of the Baixa", ko: "꼭대기에서 보는 바이샤 거리"}
  - id: oceanario
    name: Oceanário
    nameKo: 리스본 수족관
    kind: amusement
    lat: 38.76353
    lng: -9.09375
    visitMinutes: 120
    description: {en: "Sunfish and otters round one giant tank", ko: "개복치와 해달이 사는 대형 수족관"}
  - id: lx-factory
    name: LX Factory
    nameKo: LX 팩토리
    kind: district
    lat: 38.7034
    lng: -9.1789
    visitMinutes: 90
    description: {en: "Studios and cafés in an old mill", ko: "공장을 고친 카페와 공방 거리"}
  - id: gulbenkian-museum
    name: Gulbenkian Museum
    nameKo: 굴벤키안 미술관
    kind: gallery
    lat: 38.73667
    lng: -9.15417
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Egypt to Lalique, set in a garden", ko: "정원 속 석유 부호의 컬렉션"}
  - id: national-tile-museum
    name: National Tile Museum
    nameKo: 국립 아줄레주 박물관
    localName: Museu Nacional do Azulejo
    kind: museum
    lat: 38.7244
    lng: -9.11389
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Five centuries of tiles in a convent", ko: "수도원에서 보는 타일 500년"}
  - id: chiado
    name: Chiado
    nameKo: 시아두
    kind: district
    lat: 38.71088
    lng: -9.14005
    visitMinutes: 60
    description: {en: "Bookshops, theatres and old cafés", ko: "서점과 옛 카페가 모인 동네"}
  - id: graca-viewpoint
    name: Graça Viewpoint
    nameKo: 그라사 전망대
    localName: Miradouro da Graça
    kind: viewpoint
    lat: 38.71633
    lng: -9.1315
    visitMinutes: 30
    description: {en: "A kiosk café under the pines", ko: "소나무 그늘의 노천카페 전망대"}
  - id: cristo-rei
    name: Cristo Rei
    nameKo: 크리스투 헤이
    kind: viewpoint
    lat: 38.67861
    lng: -9.17139
    visitMinutes: 75
    description: {en: "Look down on the red bridge from Almada", ko: "붉은 다리를 굽어보는 예수상"}
  - id: national-pantheon
    name: National Pantheon
    nameKo: 국립 판테온
    localName: Panteão Nacional
    kind: landmark
    lat: 38.715
    lng: -9.125
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Amália's tomb and a dome terrace", ko: "강이 보이는 하얀 돔 테라스"}
  - id: sao-vicente-de-fora
    name: São Vicente de Fora
    nameKo: 상 비센트 드 포라 수도원
    kind: church
    lat: 38.71472
    lng: -9.12778
    visitMinutes: 60
    description: {en: "Tiled cloisters and a quiet rooftop", ko: "타일 회랑과 한적한 옥상"}
  - id: sao-roque
    name: São Roque
    nameKo: 상 호크 성당
    kind: church
    lat: 38.71363
    lng: -9.14349
    visitMinutes: 30
    description: {en: "Plain outside, gold and lapis within", ko: "소박한 외관 속 황금 예배당"}
  - id: maat
    name: MAAT
    nameKo: MAAT 미술관
    kind: gallery
    lat: 38.69591
    lng: -9.1935
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Walk over its wave-shaped roof", ko: "물결 지붕 위를 걷는 미술관"}
  - id: national-coach-museum
    name: National Coach Museum
    nameKo: 국립 마차 박물관
    kind: museum
    lat: 38.69669
    lng: -9.19817
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Gilded carriages of kings and popes", ko: "왕과 교황의 황금 마차"}
  - id: eduardo-vii-park
    name: Eduardo VII Park
    nameKo: 에두아르두 7세 공원
    kind: park
    lat: 38.72825
    lng: -9.15283
    visitMinutes: 40
    description: {en: "Box hedges sloping toward the river", ko: "강 쪽으로 뻗은 기하학 정원"}
  - id: estrela-basilica
    name: Estrela Basilica
    nameKo: 에스트렐라 대성당
    kind: church
    lat: 38.71333
    lng: -9.16056
    visitMinutes: 30
    description: {en: "A domed landmark on the 28 line", ko: "28번 트램이 닿는 돔 성당"}
  - id: ajuda-palace
    name: Ajuda Palace
    nameKo: 아주다 궁전
    kind: palace
    lat: 38.7075
    lng: -9.19778
    visitMinutes: 75
    closedOn: [wed]
    description: {en: "The last royal home, fully furnished", ko: "마지막 왕가가 살던 궁전"}
  - id: fado-museum
    name: Fado Museum
    nameKo: 파두 박물관
    kind: museum
    lat: 38.71109
    lng: -9.12762
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Hear the great voices before a show", ko: "공연 전에 듣는 명가수의 목소리"}
  - id: sao-domingos
    name: São Domingos
    nameKo: 상 도밍구스 성당
    kind: church
    lat: 38.71472
    lng: -9.13845
    visitMinutes: 20
    description: {en: "Fire-scarred walls left unrepaired", ko: "화재의 흔적을 그대로 둔 성당"}
  - id: fronteira-palace
    name: Fronteira Palace
    nameKo: 프론테이라 궁전
    kind: palace
    lat: 38.74006
    lng: -9.18024
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Gardens walled in 17th-century tiles", ko: "17세기 타일로 꾸민 정원"}
  - id: st-anthony-s-church
    name: St Anthony's Church
    nameKo: 산투 안토니우 성당
    kind: church
    lat: 38.71
    lng: -9.13389
    visitMinutes: 20
    description: {en: "Built where the saint was born", ko: "성 안토니오가 태어난 자리"}
  - id: principe-real-garden
    name: Príncipe Real Garden
    nameKo: 프린시프 헤알 정원
    kind: park
    lat: 38.71627
    lng: -9.14881
    visitMinutes: 30
    description: {en: "One cedar shades the whole terrace", ko: "우산처럼 퍼진 큰 나무 그늘"}
  - id: maritime-museum
    name: Maritime Museum
    nameKo: 해양 박물관
    kind: museum
    lat: 38.6971
    lng: -9.20814
    visitMinutes: 75
    description: {en: "Caravel models and royal barges", ko: "대항해 시대의 배와 지도"}
  - id: mac-ccb
    name: MAC/CCB
    nameKo: 벨렝 문화 센터
    kind: gallery
    lat: 38.69556
    lng: -9.20778
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Warhol and Picasso in Belém", ko: "벨렝에서 보는 워홀과 피카소"}
  - id: estrela-garden
    name: Estrela Garden
    nameKo: 에스트렐라 정원
    kind: park
    lat: 38.7146
    lng: -9.15927
    visitMinutes: 40
    description: {en: "Duck ponds and an iron bandstand", ko: "오리 연못이 있는 동네 공원"}
  - id: praca-luis-de-camoes
    name: Praça Luís de Camões
    nameKo: 카몽이스 광장
    kind: square
    lat: 38.7106
    lng: -9.14322
    visitMinutes: 15
    description: {en: "The meeting point below Bairro Alto", ko: "바이루 알투 입구의 약속 장소"}
  - id: aguas-livres-aqueduct
    name: Águas Livres Aqueduct
    nameKo: 아구아스 리브르스 수도교
    kind: landmark
    lat: 38.72667
    lng: -9.16667
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Walk arches that outlasted the earthquake", ko: "대지진을 견딘 수도교 위 걷기"}
  - id: museum-of-the-orient
    name: Museum of the Orient
    nameKo: 동양 박물관
    kind: museum
    lat: 38.70304
    lng: -9.17063
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Portugal's centuries in Asia", ko: "포르투갈과 아시아의 교류사"}
  - id: queluz-palace
    name: Queluz Palace
    nameKo: 켈루스 궁전
    kind: palace
    lat: 38.75045
    lng: -9.25822
    visitMinutes: 100
    description: {en: "Rococo rooms and a tiled canal", ko: "타일 운하가 있는 로코코 궁전"}
  - id: pasteis-de-belem
    name: Pastéis de Belém
    nameKo: 파스테이스 드 벨렝
    kind: bakery
    lat: 38.69763
    lng: -9.20301
    visitMinutes: 40
    description: {en: "The original custard tart, from 1837", ko: "1837년부터 구운 원조 에그타르트"}
  - id: manteigaria
    name: Manteigaria
    nameKo: 만테이가리아
    kind: bakery
    lat: 38.7108
    lng: -9.1441
    visitMinutes: 20
    description: {en: "A bell rings for each hot batch of tarts", ko: "종이 울리면 갓 구운 에그타르트"}
  - id: time-out-market
    name: Time Out Market
    nameKo: 타임아웃 마켓
    kind: foodMarket
    lat: 38.70694
    lng: -9.14556
    visitMinutes: 60
    description: {en: "The city's chefs in one food hall", ko: "유명 셰프가 모인 푸드 홀"}
  - id: cervejaria-ramiro
    name: Cervejaria Ramiro
    nameKo: 하미루
    kind: restaurant
    lat: 38.7202
    lng: -9.13571
    visitMinutes: 75
    closedOn: [mon]
    bookAhead: true
    description: {en: "Scarlet prawns, then a steak sandwich", ko: "큼직한 새우와 게 요리"}
  - id: uma-marisqueira
    name: Uma Marisqueira
    nameKo: 우마
    kind: restaurant
    lat: 38.71203
    lng: -9.13872
    visitMinutes: 75
    description: {en: "Soupy seafood rice served in the pot", ko: "냄비째 나오는 해물밥"}
  - id: a-brasileira
    name: A Brasileira
    nameKo: 아 브라질레이라
    kind: cafe
    lat: 38.71071
    lng: -9.14203
    visitMinutes: 40
    description: {en: "Espresso beside Pessoa's statue", ko: "시인 페소아의 동상이 앉은 카페"}
  - id: a-ginjinha
    name: A Ginjinha
    nameKo: 아 진지냐
    kind: bar
    lat: 38.7147
    lng: -9.1389
    visitMinutes: 10
    description: {en: "Cherry liqueur by the shot since 1840", ko: "1840년부터 파는 체리주 한 잔"}
  - id: as-bifanas-do-afonso
    name: As Bifanas do Afonso
    kind: restaurant
    lat: 38.71149
    lng: -9.13569
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Garlicky pork rolls eaten on the street", ko: "길에서 먹는 돼지고기 샌드위치"}
  - id: clube-de-fado
    name: Clube de Fado
    nameKo: 클루브 드 파두
    kind: restaurant
    lat: 38.70964
    lng: -9.1312
    visitMinutes: 150
    bookAhead: true
    description: {en: "Dinner and fado behind the cathedral", ko: "대성당 뒤 파두 디너"}
  - id: tasca-do-chico
    name: Tasca do Chico
    nameKo: 타스카 두 시쿠
    kind: bar
    lat: 38.71163
    lng: -9.14414
    visitMinutes: 75
    description: {en: "Informal fado in a packed tavern", ko: "좁은 선술집에서 듣는 파두"}
  - id: confeitaria-nacional
    name: Confeitaria Nacional
    nameKo: 콘페이타리아 나시오날
    kind: bakery
    lat: 38.71314
    lng: -9.13808
    visitMinutes: 20
    description: {en: "Royal pastry shop from 1829", ko: "1829년에 문을 연 왕실 제과점"}
  - id: cervejaria-trindade
    name: Cervejaria Trindade
    nameKo: 트린다드
    kind: restaurant
    lat: 38.71244
    lng: -9.14242
    visitMinutes: 75
    description: {en: "Beer hall in a tiled refectory", ko: "수도원 식당이던 타일 맥주홀"}
  - id: bonjardim
    name: Bonjardim
    nameKo: 봉자르딩
    kind: restaurant
    lat: 38.71593
    lng: -9.1406
    visitMinutes: 60
    description: {en: "Spit-roast chicken with piri-piri", ko: "피리피리 소스 통닭구이"}
  - id: bairro-do-avillez
    name: Bairro do Avillez
    nameKo: 바이후 두 아빌레스
    kind: restaurant
    lat: 38.71225
    lng: -9.14234
    visitMinutes: 75
    description: {en: "A star chef's casual tavern", ko: "스타 셰프의 캐주얼 식당"}
  - id: belcanto
    name: Belcanto
    nameKo: 벨칸투
    kind: restaurant
    lat: 38.71
    lng: -9.1414
    visitMinutes: 180
    closedOn: [mon, sun]
    bookAhead: true
    description: {en: "Portuguese tasting menus in Chiado", ko: "시아두의 포르투갈 파인 다이닝"}
  - id: gambrinus
    name: Gambrinus
    kind: restaurant
    lat: 38.7153
    lng: -9.13977
    visitMinutes: 75
    description: {en: "Croquettes at a polished wooden bar", ko: "나무 바에서 먹는 크로켓"}
  - id: ze-dos-cornos
    name: Zé dos Cornos
    kind: restaurant
    lat: 38.71414
    lng: -9.13617
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Grilled ribs at shared tables", ko: "합석해서 먹는 돼지갈비 구이"}
  - id: martinho-da-arcada
    name: Martinho da Arcada
    kind: cafe
    lat: 38.70869
    lng: -9.13586
    visitMinutes: 40
    description: {en: "Pessoa's table is still kept for him", ko: "페소아의 자리가 남은 노포"}
  - id: chapito-a-mesa
    name: Chapitô à Mesa
    nameKo: 샤피토
    kind: restaurant
    lat: 38.7116
    lng: -9.134
    visitMinutes: 75
    bookAhead: true
    description: {en: "River views from a circus school", ko: "서커스 학교의 전망 식당"}
  - id: a-licorista-o-bacalhoeiro
    name: A Licorista O Bacalhoeiro
    kind: restaurant
    lat: 38.71269
    lng: -9.13883
    visitMinutes: 75
    description: {en: "Salt cod several ways in the Baixa", ko: "바이샤의 대구 요리 식당"}
  - id: cafe-nicola
    name: Café Nicola
    nameKo: 카페 니콜라
    kind: cafe
    lat: 38.71317
    lng: -9.13981
    visitMinutes: 40
    description: {en: "Art Deco café on the Rossio", ko: "호시우 광장의 아르데코 카페"}
  - id: a-provinciana
    name: A Provinciana
    kind: restaurant
    lat: 38.7155
    lng: -9.14015
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Cheap daily specials among old clocks", ko: "벽시계 가득한 서민 식당"}
  - id: rua-augusta
    name: Rua Augusta
    nameKo: 아우구스타 거리
    kind: shoppingStreet
    lat: 38.71164
    lng: -9.13811
    visitMinutes: 60
    description: {en: "Mosaic-paved shops down to the arch", ko: "개선문까지 이어지는 보행자 거리"}
  - id: a-vida-portuguesa
    name: A Vida Portuguesa
    nameKo: 아 비다 포르투게자
    kind: store
    lat: 38.71001
    lng: -9.14107
    visitMinutes: 25
    description: {en: "Soaps, tins and ceramics in retro wraps", ko: "복고풍 비누와 통조림, 도자기"}
  - id: livraria-bertrand
    name: Livraria Bertrand
    nameKo: 베르트랑 서점
    kind: store
    lat: 38.71066
    lng: -9.14114
    visitMinutes: 25
    description: {en: "The oldest bookshop still trading", ko: "세계에서 가장 오래된 서점"}
  - id: feira-da-ladra
    name: Feira da Ladra
    nameKo: 도둑 시장
    kind: market
    lat: 38.7158
    lng: -9.12417
    visitMinutes: 75
    closedOn: [mon, wed, thu, fri, sun]
    description: {en: "Flea market on Tuesdays and Saturdays", ko: "화요일과 토요일의 벼룩시장"}
  - id: avenida-da-liberdade
    name: Avenida da Liberdade
    nameKo: 리베르다드 대로
    kind: shoppingStreet
    lat: 38.71887
    lng: -9.14446
    visitMinutes: 60
    description: {en: "Luxury shops under plane trees", ko: "가로수가 우거진 명품 거리"}
  - id: conserveira-de-lisboa
    name: Conserveira de Lisboa
    kind: store
    lat: 38.70931
    lng: -9.13468
    visitMinutes: 25
    closedOn: [sun]
    description: {en: "Hand-wrapped fish tins since 1930", ko: "손으로 포장하는 생선 통조림"}
  - id: rua-garrett
    name: Rua Garrett
    nameKo: 가헤트 거리
    kind: shoppingStreet
    lat: 38.71079
    lng: -9.14097
    visitMinutes: 45
    description: {en: "Chiado's street of historic shopfronts", ko: "오래된 가게가 남은 시아두 중심가"}
  - id: el-corte-ingles
    name: El Corte Inglés
    nameKo: 엘 코르테 잉글레스
    kind: departmentStore
    lat: 38.7331
    lng: -9.1535
    visitMinutes: 60
    description: {en: "Big department store with a food floor", ko: "식품관이 큰 백화점"}
  - id: campo-de-ourique-market
    name: Campo de Ourique Market
    nameKo: 캄푸 드 오리크 시장
    kind: market
    lat: 38.71615
    lng: -9.16683
    visitMinutes: 45
    description: {en: "Local market at the end of tram 28", ko: "28번 트램 종점의 동네 시장"}
  - id: caza-das-vellas-loreto
    name: Caza das Vellas Loreto
    kind: store
    lat: 38.7106
    lng: -9.1449
    visitMinutes: 25
    description: {en: "Candles made here since 1789", ko: "1789년부터 만든 양초"}
  - id: manteigaria-silva
    name: Manteigaria Silva
    kind: store
    lat: 38.71416
    lng: -9.13871
    visitMinutes: 25
    description: {en: "Salt cod, ham and mountain cheese", ko: "염장 대구와 치즈를 파는 노포"}
  - id: armazens-do-chiado
    name: Armazéns do Chiado
    nameKo: 아르마젱스 두 시아두
    kind: departmentStore
    lat: 38.711
    lng: -9.13944
    visitMinutes: 45
    description: {en: "Central mall in a rebuilt landmark", ko: "시아두 한복판의 쇼핑몰"}
