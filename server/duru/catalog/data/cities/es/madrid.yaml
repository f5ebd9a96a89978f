id: madrid
name: Madrid
nameKo: 마드리드
localName: Madrid
country: ES
area: southern
lat: 40.4169
lng: -3.7035
timezone: Europe/Madrid
rank: 11
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, food, nightlife, shopping]
scene: metropolis
palette: golden
description:
  en: Three great art museums line one boulevard. Dinner starts at nine and the squares stay full past midnight.
  ko: 프라도에서 벨라스케스와 고야를 만나요. 밤늦도록 타파스 골목과 광장이 북적여요.
activities:
  - {en: Prado, ko: 프라도 미술관}
  - {en: Royal Palace, ko: 마드리드 왕궁}
  - {en: Retiro Park, ko: 레티로 공원}
nearby:
  - {name: Toledo, nameKo: 톨레도, lat: 39.8581, lng: -4.0226, travelMinutes: 35}
  - {name: Segovia, nameKo: 세고비아, lat: 40.95, lng: -4.124, travelMinutes: 50}
passInfo:
  mainStation: Madrid Puerta de Atocha
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: prado-museum
    name: Prado Museum
    nameKo: 프라도 미술관
    localName: Museo del Prado
    kind: gallery
    lat: 40.41389
    lng: -3.69222
    visitMinutes: 180
    bookAhead: true
    description: {en: "Las Meninas, Goya and Bosch", ko: "벨라스케스의 시녀들과 고야"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 마드리드 왕궁
    localName: Palacio Real
    kind: palace
    lat: 40.41796
    lng: -3.71431
    visitMinutes: 120
    bookAhead: true
    description: {en: "Throne room, armoury and Tiepolo ceilings", ko: "옥좌의 방과 화려한 천장화"}
  - id: plaza-mayor
    name: Plaza Mayor
    nameKo: 마요르 광장
    kind: square
    lat: 40.41544
    lng: -3.70736
    visitMinutes: 30
    description: {en: "Red façades around an arcaded square", ko: "붉은 건물이 에워싼 회랑 광장"}
  - id: retiro-park
    name: Retiro Park
    nameKo: 레티로 공원
    localName: Parque del Retiro
    kind: park
    lat: 40.415
    lng: -3.68389
    visitMinutes: 90
    description: {en: "Row on the lake, rest in the shade", ko: "호수에서 보트를 타는 도심 공원"}
  - id: reina-sofia-museum
    name: Reina Sofía Museum
    nameKo: 레이나 소피아 미술관
    localName: Museo Reina Sofía
    kind: gallery
    lat: 40.40857
    lng: -3.694
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Picasso's Guernica, with Dalí and Miró", ko: "피카소의 게르니카"}
  - id: puerta-del-sol
    name: Puerta del Sol
    nameKo: 솔 광장
    kind: square
    lat: 40.41694
    lng: -3.70361
    visitMinutes: 20
    description: {en: "Kilometre zero and the bear statue", ko: "곰 동상과 0km 표지가 있는 광장"}
  - id: thyssen-bornemisza-museum
    name: Thyssen-Bornemisza Museum
    nameKo: 티센 보르네미사 미술관
    localName: Museo Thyssen-Bornemisza
    kind: gallery
    lat: 40.41604
    lng: -3.69492
    visitMinutes: 120
    description: {en: "Seven centuries of painting in one walk", ko: "중세부터 팝아트까지 한 번에"}
  - id: temple-of-debod
    name: Temple of Debod
    nameKo: 데보드 신전
    localName: Templo de Debod
    kind: viewpoint
    lat: 40.42405
    lng: -3.71778
    visitMinutes: 40
    description: {en: "An Egyptian temple, best at sunset", ko: "노을 명소가 된 이집트 신전"}
  - id: bernabeu
    name: Bernabéu
    nameKo: 산티아고 베르나베우
    kind: museum
    lat: 40.45306
    lng: -3.68835
    visitMinutes: 100
    bookAhead: true
    description: {en: "Real Madrid's stadium and trophy tour", ko: "레알 마드리드 홈구장 투어"}
  - id: almudena-cathedral
    name: Almudena Cathedral
    nameKo: 알무데나 대성당
    localName: Catedral de la Almudena
    kind: church
    lat: 40.41556
    lng: -3.71444
    visitMinutes: 40
    description: {en: "Bright modern ceilings beside the palace", ko: "왕궁 옆 색색 천장의 대성당"}
  - id: cibeles-palace
    name: Cibeles Palace
    nameKo: 시벨레스 궁전
    localName: Palacio de Cibeles
    kind: landmark
    lat: 40.41861
    lng: -3.69167
    visitMinutes: 40
    description: {en: "City hall with a lookout over the fountain", ko: "분수를 내려다보는 시청 전망대"}
  - id: crystal-palace
    name: Crystal Palace
    nameKo: 크리스털 궁전
    localName: Palacio de Cristal
    kind: landmark
    lat: 40.41356
    lng: -3.68206
    visitMinutes: 20
    description: {en: "A glasshouse mirrored in a Retiro pond", ko: "연못에 비치는 유리 온실"}
  - id: puerta-de-alcala
    name: Puerta de Alcalá
    nameKo: 알칼라 문
    kind: landmark
    lat: 40.42002
    lng: -3.68873
    visitMinutes: 10
    description: {en: "Royal gateway at the corner of the Retiro", ko: "레티로 공원 앞 왕의 성문"}
  - id: plaza-de-espana
    name: Plaza de España
    nameKo: 스페인 광장
    kind: square
    lat: 40.4226
    lng: -3.71296
    visitMinutes: 25
    description: {en: "Don Quixote and Sancho in bronze", ko: "돈키호테와 산초의 동상"}
  - id: circulo-de-bellas-artes
    name: Círculo de Bellas Artes
    nameKo: 시르쿨로 루프톱
    kind: viewpoint
    lat: 40.41816
    lng: -3.69653
    visitMinutes: 40
    description: {en: "Rooftop view down the Gran Vía", ko: "그란 비아를 내려다보는 옥상"}
  - id: royal-collections-gallery
    name: Royal Collections Gallery
    nameKo: 왕실 컬렉션 갤러리
    localName: Galería de las Colecciones Reales
    kind: museum
    lat: 40.4157
    lng: -3.71545
    visitMinutes: 90
    description: {en: "Carriages and tapestries of the crown", ko: "왕실의 마차와 태피스트리"}
  - id: national-archaeological-museum
    name: National Archaeological Museum
    nameKo: 국립 고고학 박물관
    localName: Museo Arqueológico Nacional
    kind: museum
    lat: 40.42365
    lng: -3.68942
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "The Lady of Elche and Visigoth crowns", ko: "엘체의 여인상과 황금 왕관"}
  - id: plaza-de-oriente
    name: Plaza de Oriente
    nameKo: 오리엔테 광장
    kind: square
    lat: 40.41806
    lng: -3.71222
    visitMinutes: 20
    description: {en: "Stone kings between palace and opera", ko: "왕궁과 오페라 극장 사이 정원"}
  - id: sabatini-gardens
    name: Sabatini Gardens
    nameKo: 사바티니 정원
    localName: Jardines de Sabatini
    kind: park
    lat: 40.42021
    lng: -3.71394
    visitMinutes: 25
    description: {en: "Clipped hedges under the palace walls", ko: "왕궁이 가장 잘 보이는 정원"}
  - id: chueca
    name: Chueca
    nameKo: 추에카
    kind: district
    lat: 40.42167
    lng: -3.69806
    visitMinutes: 75
    description: {en: "Rainbow flags, terraces and boutiques", ko: "테라스와 편집숍이 많은 동네"}
  - id: plaza-de-santa-ana
    name: Plaza de Santa Ana
    nameKo: 산타 아나 광장
    kind: square
    lat: 40.41471
    lng: -3.7009
    visitMinutes: 30
    description: {en: "Beer terraces in the writers' quarter", ko: "문인의 거리에 있는 맥주 광장"}
  - id: san-francisco-el-grande
    name: San Francisco el Grande
    nameKo: 산 프란시스코 엘 그란데 성당
    kind: church
    lat: 40.41048
    lng: -3.71439
    visitMinutes: 40
    description: {en: "Spain's widest dome and an early Goya", ko: "스페인 최대의 돔과 고야의 그림"}
  - id: descalzas-reales
    name: Descalzas Reales
    nameKo: 데스칼사스 레알레스 수도원
    kind: church
    lat: 40.41827
    lng: -3.70619
    visitMinutes: 60
    closedOn: [mon]
    bookAhead: true
    description: {en: "Royal nuns' treasures, by guided tour", ko: "왕실 수녀원의 보물, 가이드 관람"}
  - id: cerralbo-museum
    name: Cerralbo Museum
    nameKo: 세랄보 미술관
    localName: Museo Cerralbo
    kind: museum
    lat: 40.42368
    lng: -3.71458
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A marquis's mansion left as it was", ko: "후작의 저택을 그대로 보존"}
  - id: san-antonio-de-la-florida
    name: San Antonio de la Florida
    nameKo: 산 안토니오 데 라 플로리다 성당
    kind: church
    lat: 40.42536
    lng: -3.7256
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Goya lies beneath his own frescoes", ko: "자신의 천장화 아래 잠든 고야"}
  - id: san-fernando-academy
    name: San Fernando Academy
    nameKo: 산 페르난도 왕립 미술관
    kind: gallery
    lat: 40.4178
    lng: -3.7007
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Goyas without the Prado's crowds", ko: "붐비지 않게 보는 고야"}
  - id: royal-botanic-garden
    name: Royal Botanic Garden
    nameKo: 왕립 식물원
    kind: park
    lat: 40.41087
    lng: -3.6914
    visitMinutes: 60
    description: {en: "Terraced beds next to the Prado", ko: "프라도 옆 18세기 식물원"}
  - id: plaza-de-la-villa
    name: Plaza de la Villa
    nameKo: 비야 광장
    kind: square
    lat: 40.41528
    lng: -3.71056
    visitMinutes: 15
    description: {en: "The city's oldest civic buildings", ko: "마드리드에서 가장 오래된 건물들"}
  - id: las-ventas
    name: Las Ventas
    nameKo: 라스 벤타스 투우장
    kind: landmark
    lat: 40.43208
    lng: -3.66328
    visitMinutes: 60
    description: {en: "Spain's largest bullring, in brick and tile", ko: "스페인에서 가장 큰 투우장"}
  - id: liria-palace
    name: Liria Palace
    nameKo: 리리아 궁전
    kind: palace
    lat: 40.4277
    lng: -3.7124
    visitMinutes: 75
    bookAhead: true
    description: {en: "The Dukes of Alba's art-filled home", ko: "알바 공작 가문의 저택과 소장품"}
  - id: teatro-real
    name: Teatro Real
    nameKo: 왕립 극장
    kind: theatre
    lat: 40.41824
    lng: -3.71037
    visitMinutes: 45
    description: {en: "The opera house facing the palace", ko: "왕궁을 마주한 오페라 극장"}
  - id: lazaro-galdiano-museum
    name: Lázaro Galdiano Museum
    nameKo: 라사로 갈디아노 미술관
    kind: gallery
    lat: 40.43691
    lng: -3.68585
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "One collector's Bosch, Goya and jewels", ko: "수집가의 저택에 걸린 보스와 고야"}
  - id: caixaforum
    name: CaixaForum
    nameKo: 카이샤포룸
    kind: gallery
    lat: 40.41091
    lng: -3.6929
    visitMinutes: 60
    description: {en: "A floating power station and a green wall", ko: "수직 정원이 있는 전시장"}
  - id: campo-del-moro
    name: Campo del Moro
    nameKo: 캄포 델 모로
    kind: park
    lat: 40.4182
    lng: -3.71905
    visitMinutes: 45
    description: {en: "Peacocks on the lawn below the palace", ko: "공작이 거니는 왕궁 뒤뜰"}
  - id: madrid-rio
    name: Madrid Río
    nameKo: 마드리드 리오
    kind: park
    lat: 40.418
    lng: -3.721
    visitMinutes: 60
    description: {en: "Riverside park over a buried motorway", ko: "자전거 타기 좋은 강변 공원"}
  - id: plaza-del-callao
    name: Plaza del Callao
    nameKo: 카야오 광장
    kind: square
    lat: 40.41995
    lng: -3.7058
    visitMinutes: 15
    description: {en: "Neon and cinemas on the Gran Vía", ko: "네온사인이 빛나는 극장가 광장"}
  - id: san-jeronimo-el-real
    name: San Jerónimo el Real
    nameKo: 산 헤로니모 성당
    kind: church
    lat: 40.41451
    lng: -3.69114
    visitMinutes: 20
    description: {en: "The royal church behind the Prado", ko: "프라도 뒤편의 왕실 성당"}
  - id: museum-of-romanticism
    name: Museum of Romanticism
    nameKo: 낭만주의 박물관
    kind: museum
    lat: 40.42587
    lng: -3.69884
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Nineteenth-century rooms in pastel silk", ko: "19세기 살롱을 재현한 저택"}
  - id: parque-del-oeste
    name: Parque del Oeste
    nameKo: 오에스테 공원
    kind: park
    lat: 40.42833
    lng: -3.72417
    visitMinutes: 60
    description: {en: "A rose garden that peaks in May", ko: "5월이면 장미가 만발하는 공원"}
  - id: el-capricho-park
    name: El Capricho Park
    nameKo: 엘 카프리초 공원
    kind: park
    lat: 40.45611
    lng: -3.59867
    visitMinutes: 75
    closedOn: [mon, tue, wed, thu, fri]
    description: {en: "A duchess's follies, weekends only", ko: "주말에만 여는 공작 부인의 정원"}
  - id: el-escorial
    name: El Escorial
    nameKo: 엘 에스코리알
    kind: palace
    lat: 40.58889
    lng: -4.14722
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "Philip II's monastery-palace and library", ko: "펠리페 2세의 수도원 궁전"}
  - id: chocolateria-san-gines
    name: Chocolatería San Ginés
    nameKo: 산 히네스
    kind: dessert
    lat: 40.41675
    lng: -3.70683
    visitMinutes: 30
    description: {en: "Churros and thick chocolate since 1894", ko: "1894년부터 이어 온 추로스"}
  - id: mercado-de-san-miguel
    name: Mercado de San Miguel
    nameKo: 산 미겔 시장
    kind: foodMarket
    lat: 40.4154
    lng: -3.709
    visitMinutes: 60
    description: {en: "Tapas stalls in an iron-and-glass hall", ko: "유리 건물 안 타파스 시장"}
  - id: sobrino-de-botin
    name: Sobrino de Botín
    nameKo: 보틴
    kind: restaurant
    lat: 40.41418
    lng: -3.70798
    visitMinutes: 75
    bookAhead: true
    description: {en: "Suckling pig from an oven lit in 1725", ko: "1725년에 문을 연 새끼 돼지 구이집"}
  - id: cava-baja
    name: Cava Baja
    nameKo: 카바 바하 거리
    kind: foodStreet
    lat: 40.41331
    lng: -3.70829
    visitMinutes: 75
    description: {en: "La Latina's strip of tapas bars", ko: "라 라티나의 타파스 골목"}
  - id: casa-lucio
    name: Casa Lucio
    nameKo: 카사 루시오
    kind: restaurant
    lat: 40.41209
    lng: -3.70967
    visitMinutes: 75
    bookAhead: true
    description: {en: "Famous for broken eggs over potatoes", ko: "감자튀김에 얹은 달걀 요리"}
  - id: la-casa-del-abuelo
    name: La Casa del Abuelo
    nameKo: 카사 델 아부엘로
    kind: bar
    lat: 40.41574
    lng: -3.70176
    visitMinutes: 45
    description: {en: "Garlic prawns sizzling since 1906", ko: "1906년부터 끓여 온 감바스"}
  - id: la-campana
    name: La Campana
    nameKo: 라 캄파나
    kind: restaurant
    lat: 40.41485
    lng: -3.70683
    visitMinutes: 25
    description: {en: "Fried squid rolls off the Plaza Mayor", ko: "마요르 광장 옆 오징어 샌드위치"}
  - id: la-mallorquina
    name: La Mallorquina
    nameKo: 라 마요르키나
    kind: bakery
    lat: 40.4166
    lng: -3.70474
    visitMinutes: 20
    description: {en: "Cream napolitanas on the Puerta del Sol", ko: "솔 광장의 크림 페이스트리"}
  - id: la-bola
    name: La Bola
    nameKo: 라 볼라
    kind: restaurant
    lat: 40.42
    lng: -3.71051
    visitMinutes: 75
    bookAhead: true
    description: {en: "Chickpea stew cooked in clay jugs", ko: "토기에 끓인 마드리드식 스튜"}
  - id: lhardy
    name: Lhardy
    nameKo: 라르디
    kind: restaurant
    lat: 40.41661
    lng: -3.70138
    visitMinutes: 75
    bookAhead: true
    description: {en: "Consommé and cocido since 1839", ko: "1839년에 문을 연 코시도 명가"}
  - id: museo-del-jamon
    name: Museo del Jamón
    nameKo: 무세오 델 하몬
    kind: bar
    lat: 40.41661
    lng: -3.70157
    visitMinutes: 30
    description: {en: "Cheap ham rolls at a standing bar", ko: "서서 먹는 저렴한 하몬과 맥주"}
  - id: el-tigre
    name: El Tigre
    nameKo: 엘 티그레
    kind: bar
    lat: 40.42032
    lng: -3.69852
    visitMinutes: 45
    description: {en: "Heaped free tapas with each drink", ko: "음료를 시키면 타파스가 한 접시"}
  - id: casa-toni
    name: Casa Toni
    kind: bar
    lat: 40.41555
    lng: -3.70187
    visitMinutes: 45
    description: {en: "Old-school plates of pig's ear and bravas", ko: "돼지 귀 구이를 내는 옛 주점"}
  - id: casa-mingo
    name: Casa Mingo
    kind: restaurant
    lat: 40.42497
    lng: -3.72525
    visitMinutes: 75
    description: {en: "Roast chicken and cider since 1888", ko: "통닭구이와 사과주의 노포"}
  - id: cafe-comercial
    name: Café Comercial
    nameKo: 카페 코메르시알
    kind: cafe
    lat: 40.42871
    lng: -3.70195
    visitMinutes: 40
    description: {en: "Marble tables and mirrors from 1887", ko: "1887년에 문을 연 문인의 카페"}
  - id: mercado-de-san-anton
    name: Mercado de San Antón
    nameKo: 산 안톤 시장
    kind: foodMarket
    lat: 40.42191
    lng: -3.69762
    visitMinutes: 60
    description: {en: "Food stalls and a rooftop in Chueca", ko: "옥상 바가 있는 추에카의 시장"}
  - id: malacatin
    name: Malacatín
    kind: restaurant
    lat: 40.41032
    lng: -3.70764
    visitMinutes: 75
    bookAhead: true
    description: {en: "A cocido few manage to finish", ko: "다 먹기 힘든 푸짐한 코시도"}
  - id: taberna-antonio-sanchez
    name: Taberna Antonio Sánchez
    kind: bar
    lat: 40.41111
    lng: -3.70486
    visitMinutes: 45
    description: {en: "A bullfighters' tavern barely changed", ko: "투우사들이 드나들던 선술집"}
  - id: la-duquesita
    name: La Duquesita
    kind: bakery
    lat: 40.42525
    lng: -3.69525
    visitMinutes: 20
    description: {en: "Chocolate palmiers in a 1914 shop", ko: "1914년 제과점의 초콜릿 팔미에"}
  - id: museo-chicote
    name: Museo Chicote
    kind: bar
    lat: 40.41968
    lng: -3.69893
    visitMinutes: 45
    description: {en: "The Gran Vía's classic cocktail bar", ko: "헤밍웨이가 다닌 칵테일 바"}
  - id: la-barraca
    name: La Barraca
    nameKo: 라 바라카
    kind: restaurant
    lat: 40.41999
    lng: -3.69873
    visitMinutes: 75
    description: {en: "Valencian paella since 1935", ko: "1935년부터 만든 파에야"}
  - id: gran-via
    name: Gran Vía
    nameKo: 그란 비아
    kind: shoppingStreet
    lat: 40.42092
    lng: -3.70623
    visitMinutes: 90
    description: {en: "Flagship stores in grand old buildings", ko: "화려한 건물에 들어선 대형 매장"}
  - id: el-rastro
    name: El Rastro
    nameKo: 엘 라스트로 벼룩시장
    kind: market
    lat: 40.40889
    lng: -3.7075
    visitMinutes: 100
    closedOn: [mon, tue, wed, thu, fri, sat]
    description: {en: "Sunday flea market down a whole hill", ko: "일요일 언덕을 메우는 벼룩시장"}
  - id: calle-de-serrano
    name: Calle de Serrano
    nameKo: 세라노 거리
    kind: shoppingStreet
    lat: 40.42662
    lng: -3.68751
    visitMinutes: 60
    description: {en: "Loewe and the luxury houses", ko: "로에베를 비롯한 명품 거리"}
  - id: el-corte-ingles-callao
    name: El Corte Inglés Callao
    nameKo: 엘 코르테 잉글레스 카야오
    kind: departmentStore
    lat: 40.41952
    lng: -3.70506
    visitMinutes: 60
    description: {en: "Top-floor food hall with a view", ko: "꼭대기 식품관의 전망이 좋아요"}
  - id: calle-de-fuencarral
    name: Calle de Fuencarral
    nameKo: 푸엔카랄 거리
    kind: shoppingStreet
    lat: 40.42291
    lng: -3.70092
    visitMinutes: 60
    description: {en: "Trainers and young labels, car-free", ko: "스니커즈와 젊은 브랜드의 거리"}
  - id: calle-preciados
    name: Calle Preciados
    nameKo: 프레시아도스 거리
    kind: shoppingStreet
    lat: 40.41848
    lng: -3.70505
    visitMinutes: 45
    description: {en: "Busy chain stores from Sol to Callao", ko: "솔 광장에서 이어지는 쇼핑가"}
  - id: casa-loewe
    name: Casa Loewe
    nameKo: 카사 로에베
    kind: store
    lat: 40.4251
    lng: -3.68764
    visitMinutes: 40
    description: {en: "The Madrid leather house's flagship", ko: "마드리드에서 태어난 로에베 본점"}
  - id: mercado-de-la-paz
    name: Mercado de la Paz
    nameKo: 라 파스 시장
    kind: market
    lat: 40.42722
    lng: -3.68563
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Smart local market with a famed tortilla", ko: "토르티야가 유명한 동네 시장"}
  - id: cuesta-de-moyano
    name: Cuesta de Moyano
    nameKo: 모야노 헌책 거리
    kind: market
    lat: 40.40973
    lng: -3.69013
    visitMinutes: 30
    description: {en: "Wooden bookstalls below the Retiro", ko: "레티로 옆 나무 헌책 가판대"}
  - id: mercado-de-la-cebada
    name: Mercado de la Cebada
    nameKo: 세바다 시장
    kind: market
    lat: 40.41122
    lng: -3.71002
    visitMinutes: 45
    description: {en: "La Latina's everyday food market", ko: "라 라티나의 생활 시장"}
  - id: calle-de-claudio-coello
    name: Calle de Claudio Coello
    nameKo: 클라우디오 코에요 거리
    kind: shoppingStreet
    lat: 40.42651
    lng: -3.68636
    visitMinutes: 45
    description: {en: "Spanish designers' boutiques", ko: "스페인 디자이너 부티크 골목"}
