id: london
name: London
nameKo: 런던
localName: London
country: GB
area: western
lat: 51.5074
lng: -0.1278
timezone: Europe/London
rank: 2
stationAccessMinutes: 15
nights: {min: 3, usual: 4, max: 6}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [art, history, shopping, nightlife]
scene: metropolis
palette: noon
description:
  en: Royal pageantry, free museums and a market for every day. Evenings belong to the West End.
  ko: 왕실 행사와 무료 박물관, 개성 있는 마켓이 가득해요. 저녁에는 웨스트엔드 뮤지컬을 보세요.
activities:
  - {en: British Museum, ko: 대영박물관}
  - {en: West End musical, ko: 웨스트엔드 뮤지컬}
  - {en: Tower Bridge, ko: 타워 브리지}
nearby:
  - {name: Windsor, nameKo: 윈저, lat: 51.4825, lng: -0.608, travelMinutes: 40}
  - {name: Oxford, nameKo: 옥스퍼드, lat: 51.7534, lng: -1.256, travelMinutes: 55}
  - {name: Seven Sisters, nameKo: 세븐 시스터즈, lat: 50.756, lng: 0.16, travelMinutes: 130}
passInfo:
  mainStation: London St Pancras International
  passes: [eurailGlobal, britRail]
  reservations:
    en: Eurostar and sleepers need a reservation; other trains do not. The Underground is not covered.
    ko: 유로스타와 침대 열차는 예약이 필요하고 나머지는 그냥 타요. 지하철은 패스로 탈 수 없어요.
places:
  - id: british-museum
    name: British Museum
    nameKo: 대영박물관
    kind: museum
    lat: 51.51944
    lng: -0.12694
    visitMinutes: 180
    description: {en: "The Rosetta Stone and mummies, free to enter", ko: "로제타석과 미라를 무료로 봐요"}
  - id: big-ben
    name: Big Ben
    nameKo: 빅 벤
    kind: landmark
    lat: 51.50067
    lng: -0.12449
    visitMinutes: 30
    description: {en: "Best seen from Westminster Bridge", ko: "웨스트민스터 다리에서 잘 보여요"}
  - id: tower-bridge
    name: Tower Bridge
    nameKo: 타워 브리지
    kind: landmark
    lat: 51.50556
    lng: -0.07528
    visitMinutes: 60
    description: {en: "Glass walkways above the lifting span", ko: "유리 바닥 통로가 있는 도개교"}
  - id: buckingham-palace
    name: Buckingham Palace
    nameKo: 버킹엄 궁전
    kind: palace
    lat: 51.501
    lng: -0.142
    visitMinutes: 60
    description: {en: "Check the dates for the Changing of the Guard", ko: "근위병 교대식 날짜를 확인하세요"}
  - id: london-eye
    name: London Eye
    nameKo: 런던 아이
    kind: ride
    lat: 51.50333
    lng: -0.11972
    visitMinutes: 60
    bookAhead: true
    description: {en: "A half-hour turn high above the Thames", ko: "템스강 위를 30분간 도는 관람차"}
  - id: national-gallery
    name: National Gallery
    nameKo: 내셔널 갤러리
    kind: gallery
    lat: 51.50889
    lng: -0.12833
    visitMinutes: 120
    description: {en: "Van Gogh's Sunflowers, free to see", ko: "고흐의 해바라기를 무료로 봐요"}
  - id: westminster-abbey
    name: Westminster Abbey
    nameKo: 웨스트민스터 사원
    kind: church
    lat: 51.4994
    lng: -0.12737
    visitMinutes: 90
    closedOn: [sun]
    bookAhead: true
    description: {en: "Where monarchs have been crowned since 1066", ko: "1066년부터 대관식이 열린 곳"}
  - id: tower-of-london
    name: Tower of London
    nameKo: 런던 탑
    kind: castle
    lat: 51.5082
    lng: -0.0762
    visitMinutes: 150
    bookAhead: true
    description: {en: "Crown Jewels, Beefeaters and ravens", ko: "왕관 보석을 지키는 천년 요새"}
  - id: st-pauls-cathedral
    name: St Paul's Cathedral
    nameKo: 세인트 폴 대성당
    kind: church
    lat: 51.51378
    lng: -0.09831
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "Climb 528 steps through Wren's dome", ko: "528계단으로 오르는 거대한 돔"}
  - id: tate-modern
    name: Tate Modern
    nameKo: 테이트 모던
    kind: gallery
    lat: 51.50778
    lng: -0.09944
    visitMinutes: 120
    description: {en: "Modern art in a riverside power station", ko: "발전소를 고친 현대 미술관"}
  - id: covent-garden
    name: Covent Garden
    nameKo: 코번트 가든
    kind: district
    lat: 51.51168
    lng: -0.12326
    visitMinutes: 60
    description: {en: "Street performers in the old market halls", ko: "거리 공연이 이어지는 옛 시장"}
  - id: natural-history-museum
    name: Natural History Museum
    nameKo: 자연사 박물관
    kind: museum
    lat: 51.49611
    lng: -0.17611
    visitMinutes: 120
    description: {en: "A blue whale hangs in the great hall", ko: "중앙 홀에 걸린 대왕고래 골격"}
  - id: sky-garden
    name: Sky Garden
    nameKo: 스카이 가든
    kind: viewpoint
    lat: 51.51128
    lng: -0.08353
    visitMinutes: 60
    bookAhead: true
    description: {en: "A free 35th-floor view if you reserve", ko: "예약하면 무료인 35층 정원"}
  - id: warner-bros-studio-tour
    name: Warner Bros. Studio Tour
    nameKo: 해리 포터 스튜디오
    kind: amusement
    lat: 51.69094
    lng: -0.41797
    visitMinutes: 270
    bookAhead: true
    isExcursion: true
    description: {en: "The real Harry Potter sets; book weeks ahead", ko: "실제 촬영 세트, 일찍 매진돼요"}
  - id: trafalgar-square
    name: Trafalgar Square
    nameKo: 트래펄가 광장
    kind: square
    lat: 51.50806
    lng: -0.12806
    visitMinutes: 20
    description: {en: "Nelson's Column and four bronze lions", ko: "넬슨 기념탑과 네 마리 사자상"}
  - id: hyde-park
    name: Hyde Park
    nameKo: 하이드 파크
    kind: park
    lat: 51.50861
    lng: -0.16361
    visitMinutes: 60
    description: {en: "Boats and swans on the Serpentine", ko: "백조가 노니는 도심 속 큰 공원"}
  - id: victoria-and-albert-museum
    name: Victoria and Albert Museum
    nameKo: 빅토리아 앨버트 박물관
    kind: museum
    lat: 51.49685
    lng: -0.17162
    visitMinutes: 120
    description: {en: "Fashion, jewellery and a tiled café", ko: "패션과 공예, 아름다운 카페"}
  - id: piccadilly-circus
    name: Piccadilly Circus
    nameKo: 피커딜리 서커스
    kind: square
    lat: 51.50988
    lng: -0.13445
    visitMinutes: 20
    description: {en: "Giant screens at the door of the West End", ko: "대형 전광판이 빛나는 번화가"}
  - id: notting-hill
    name: Notting Hill
    nameKo: 노팅 힐
    kind: district
    lat: 51.5136
    lng: -0.201
    visitMinutes: 60
    description: {en: "Pastel terraces and the film's bookshop", ko: "파스텔색 집과 영화 속 서점"}
  - id: st-jamess-park
    name: St James's Park
    nameKo: 세인트 제임스 파크
    kind: park
    lat: 51.5025
    lng: -0.135
    visitMinutes: 40
    description: {en: "Pelicans on the way to the palace", ko: "궁전 가는 길에 만나는 펠리컨"}
  - id: royal-observatory
    name: Royal Observatory
    nameKo: 그리니치 천문대
    kind: museum
    lat: 51.47783
    lng: -0.00139
    visitMinutes: 120
    description: {en: "Stand astride the prime meridian", ko: "본초 자오선 위에 서 보세요"}
  - id: the-shard
    name: The Shard
    nameKo: 더 샤드
    kind: viewpoint
    lat: 51.50444
    lng: -0.08667
    visitMinutes: 60
    bookAhead: true
    description: {en: "The highest viewing floor in London", ko: "런던에서 가장 높은 전망대"}
  - id: primrose-hill
    name: Primrose Hill
    nameKo: 프림로즈 힐
    kind: viewpoint
    lat: 51.5396
    lng: -0.1608
    visitMinutes: 45
    description: {en: "A grassy slope for sunset over the skyline", ko: "노을 보기 좋은 잔디 언덕"}
  - id: platform-93-4
    name: Platform 9¾
    nameKo: 9와 4분의 3 승강장
    kind: landmark
    lat: 51.53219
    lng: -0.12391
    visitMinutes: 30
    description: {en: "Push the trolley into the wall at King's Cross", ko: "킹스크로스역의 해리 포터 포토존"}
  - id: millennium-bridge
    name: Millennium Bridge
    nameKo: 밀레니엄 브리지
    kind: landmark
    lat: 51.51017
    lng: -0.09844
    visitMinutes: 15
    description: {en: "A footbridge aimed straight at St Paul's", ko: "세인트 폴로 곧게 뻗은 보행교"}
  - id: kensington-palace
    name: Kensington Palace
    nameKo: 켄싱턴 궁전
    kind: palace
    lat: 51.50528
    lng: -0.18833
    visitMinutes: 90
    description: {en: "Victoria's birthplace and Diana's home", ko: "다이애나 비가 살던 궁전"}
  - id: shakespeares-globe
    name: Shakespeare's Globe
    nameKo: 셰익스피어 글로브
    kind: theatre
    lat: 51.50812
    lng: -0.09709
    visitMinutes: 60
    bookAhead: true
    description: {en: "Open-air plays with cheap standing places", ko: "입석으로도 보는 야외 원형 극장"}
  - id: churchill-war-rooms
    name: Churchill War Rooms
    nameKo: 처칠 전시 내각실
    kind: museum
    lat: 51.50222
    lng: -0.1293
    visitMinutes: 90
    bookAhead: true
    description: {en: "The wartime bunker, left as it was in 1945", ko: "1945년 그대로 남은 지하 벙커"}
  - id: regents-park
    name: Regent's Park
    nameKo: 리젠트 파크
    kind: park
    lat: 51.53222
    lng: -0.15667
    visitMinutes: 60
    description: {en: "Thousands of roses peak in June", ko: "6월에 절정인 장미 정원"}
  - id: tate-britain
    name: Tate Britain
    nameKo: 테이트 브리튼
    kind: gallery
    lat: 51.49106
    lng: -0.12779
    visitMinutes: 90
    description: {en: "The largest collection of Turners", ko: "터너의 작품이 가장 많은 곳"}
  - id: national-portrait-gallery
    name: National Portrait Gallery
    nameKo: 국립 초상화 미술관
    kind: gallery
    lat: 51.50944
    lng: -0.12806
    visitMinutes: 90
    description: {en: "British history told in faces", ko: "얼굴로 읽는 영국의 역사"}
  - id: courtauld-gallery
    name: Courtauld Gallery
    nameKo: 코톨드 갤러리
    kind: gallery
    lat: 51.51157
    lng: -0.11771
    visitMinutes: 75
    description: {en: "Manet's Bar and Van Gogh's bandaged ear", ko: "마네와 고흐의 대표작이 한 방에"}
  - id: abbey-road
    name: Abbey Road
    nameKo: 애비 로드
    kind: landmark
    lat: 51.53193
    lng: -0.17835
    visitMinutes: 20
    description: {en: "The zebra crossing on the Beatles' cover", ko: "비틀스 앨범 속 횡단보도"}
  - id: sherlock-holmes-museum
    name: Sherlock Holmes Museum
    nameKo: 셜록 홈스 박물관
    kind: museum
    lat: 51.52377
    lng: -0.1585
    visitMinutes: 45
    description: {en: "Victorian rooms at 221B Baker Street", ko: "베이커가 221B의 탐정의 방"}
  - id: kew-gardens
    name: Kew Gardens
    nameKo: 큐 왕립 식물원
    kind: park
    lat: 51.47889
    lng: -0.29361
    visitMinutes: 180
    description: {en: "Victorian glasshouses and a treetop walk", ko: "빅토리아 시대의 거대한 온실"}
  - id: tottenham-hotspur-stadium
    name: Tottenham Hotspur Stadium
    nameKo: 토트넘 홋스퍼 스타디움
    kind: landmark
    lat: 51.6044
    lng: -0.0664
    visitMinutes: 120
    bookAhead: true
    description: {en: "Tour the ground where Son Heung-min played", ko: "손흥민이 뛰던 구장 투어"}
  - id: science-museum
    name: Science Museum
    nameKo: 과학 박물관
    kind: museum
    lat: 51.4975
    lng: -0.17472
    visitMinutes: 120
    description: {en: "Steam engines and spacecraft, good with children", ko: "아이와 가기 좋은 증기 기관과 우주선"}
  - id: royal-albert-hall
    name: Royal Albert Hall
    nameKo: 로열 앨버트 홀
    kind: theatre
    lat: 51.50105
    lng: -0.17748
    visitMinutes: 60
    description: {en: "The round red home of the summer Proms", ko: "여름 프롬스가 열리는 원형 공연장"}
  - id: leadenhall-market
    name: Leadenhall Market
    nameKo: 레든홀 마켓
    kind: landmark
    lat: 51.5127
    lng: -0.0835
    visitMinutes: 20
    description: {en: "The ornate arcade that played Diagon Alley", ko: "해리 포터에 나온 화려한 아케이드"}
  - id: wallace-collection
    name: Wallace Collection
    nameKo: 월리스 컬렉션
    kind: gallery
    lat: 51.51745
    lng: -0.15302
    visitMinutes: 75
    description: {en: "Fragonard's Swing in a free town house", ko: "저택에서 무료로 보는 로코코 명화"}
  - id: hampton-court-palace
    name: Hampton Court Palace
    nameKo: 햄프턴 코트 궁전
    kind: palace
    lat: 51.4034
    lng: -0.3375
    visitMinutes: 240
    isExcursion: true
    description: {en: "Henry VIII's kitchens and a hedge maze", ko: "헨리 8세의 궁전과 미로 정원"}
  - id: leicester-square
    name: Leicester Square
    nameKo: 레스터 스퀘어
    kind: square
    lat: 51.51044
    lng: -0.13013
    visitMinutes: 20
    description: {en: "Film premieres and same-day theatre tickets", ko: "당일 뮤지컬 표를 사는 광장"}
  - id: houses-of-parliament
    name: Houses of Parliament
    nameKo: 국회의사당
    kind: landmark
    lat: 51.49944
    lng: -0.12417
    visitMinutes: 90
    bookAhead: true
    description: {en: "Tours of both chambers, mostly on Saturdays", ko: "주로 토요일에 여는 의사당 투어"}
  - id: british-library
    name: British Library
    nameKo: 영국 도서관
    kind: landmark
    lat: 51.52944
    lng: -0.12694
    visitMinutes: 60
    description: {en: "Magna Carta and Beatles lyrics, free", ko: "대헌장과 비틀스 친필 가사"}
  - id: cutty-sark
    name: Cutty Sark
    nameKo: 커티 사크
    kind: museum
    lat: 51.48278
    lng: -0.00972
    visitMinutes: 60
    description: {en: "Walk beneath a tea clipper's golden hull", ko: "차를 나르던 범선의 금빛 선체"}
  - id: sir-john-soanes-museum
    name: Sir John Soane's Museum
    nameKo: 존 손 경 박물관
    kind: museum
    lat: 51.5171
    lng: -0.11691
    visitMinutes: 60
    closedOn: [mon, tue]
    description: {en: "An architect's house crammed with antiquities", ko: "골동품으로 가득한 건축가의 집"}
  - id: imperial-war-museum
    name: Imperial War Museum
    nameKo: 제국 전쟁 박물관
    kind: museum
    lat: 51.4958
    lng: -0.10859
    visitMinutes: 120
    description: {en: "A Spitfire overhead and the world wars below", ko: "두 차례 세계 대전의 기록"}
  - id: hampstead-heath
    name: Hampstead Heath
    nameKo: 햄프스테드 히스
    kind: park
    lat: 51.56111
    lng: -0.16111
    visitMinutes: 120
    description: {en: "Wild meadows and swimming ponds", ko: "수영 연못이 있는 야생 공원"}
  - id: borough-market
    name: Borough Market
    nameKo: 버러 마켓
    kind: foodMarket
    lat: 51.50556
    lng: -0.09083
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Paella, oysters and cheese under the railway", ko: "철길 아래의 대표 먹거리 시장"}
  - id: dishoom-covent-garden
    name: Dishoom Covent Garden
    nameKo: 디슘
    kind: restaurant
    lat: 51.51244
    lng: -0.12686
    visitMinutes: 75
    description: {en: "Bombay café food; order the black daal", ko: "블랙 달이 유명한 인도 식당"}
  - id: flat-iron-covent-garden
    name: Flat Iron Covent Garden
    nameKo: 플랫 아이언
    kind: restaurant
    lat: 51.51081
    lng: -0.12399
    visitMinutes: 75
    description: {en: "One good steak at a fair price", ko: "부담 없는 가격의 스테이크"}
  - id: monmouth-coffee
    name: Monmouth Coffee
    nameKo: 몬머스 커피
    kind: cafe
    lat: 51.51437
    lng: -0.1268
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Roasting in Covent Garden since 1978", ko: "1978년부터 이어온 로스터리"}
  - id: rules
    name: Rules
    nameKo: 룰스
    kind: restaurant
    lat: 51.5108
    lng: -0.1232
    visitMinutes: 90
    bookAhead: true
    description: {en: "Game and pies in London's oldest restaurant", ko: "1798년에 문을 연 영국 요리 식당"}
  - id: beigel-bake
    name: Beigel Bake
    nameKo: 베이글 베이크
    kind: bakery
    lat: 51.52447
    lng: -0.07178
    visitMinutes: 20
    description: {en: "Salt beef bagels around the clock", ko: "24시간 파는 솔트 비프 베이글"}
  - id: the-ritz
    name: The Ritz
    nameKo: 더 리츠
    kind: cafe
    lat: 51.50707
    lng: -0.14157
    visitMinutes: 90
    bookAhead: true
    description: {en: "Formal afternoon tea; jacket and tie required", ko: "정장을 입고 즐기는 애프터눈 티"}
  - id: sketch
    name: Sketch
    nameKo: 스케치
    kind: cafe
    lat: 51.51273
    lng: -0.14149
    visitMinutes: 90
    bookAhead: true
    description: {en: "Afternoon tea inside an art installation", ko: "설치 미술 같은 방에서의 티타임"}
  - id: chinatown
    name: Chinatown
    nameKo: 차이나타운
    kind: foodStreet
    lat: 51.51142
    lng: -0.13177
    visitMinutes: 60
    description: {en: "Roast duck and dim sum under red lanterns", ko: "홍등 아래 오리 구이와 딤섬"}
  - id: ye-olde-cheshire-cheese
    name: Ye Olde Cheshire Cheese
    kind: bar
    lat: 51.51443
    lng: -0.10721
    visitMinutes: 60
    description: {en: "Dickens's dark warren of a pub", ko: "디킨스가 드나들던 오래된 펍"}
  - id: the-churchill-arms
    name: The Churchill Arms
    nameKo: 처칠 암스
    kind: bar
    lat: 51.50689
    lng: -0.19478
    visitMinutes: 60
    description: {en: "A pub buried in flowers, with a Thai kitchen", ko: "꽃으로 뒤덮인 펍과 태국 음식"}
  - id: seven-dials-market
    name: Seven Dials Market
    nameKo: 세븐 다이얼스 마켓
    kind: foodMarket
    lat: 51.51403
    lng: -0.12605
    visitMinutes: 60
    description: {en: "Street food in an old banana warehouse", ko: "바나나 창고를 고친 푸드 홀"}
  - id: gordons-wine-bar
    name: Gordon's Wine Bar
    nameKo: 고든스 와인 바
    kind: bar
    lat: 51.50791
    lng: -0.12331
    visitMinutes: 60
    description: {en: "Wine and cheese in candlelit vaults", ko: "촛불 켠 지하 동굴의 와인 바"}
  - id: bens-cookies
    name: Ben's Cookies
    nameKo: 벤스 쿠키
    kind: dessert
    lat: 51.51219
    lng: -0.1226
    visitMinutes: 20
    description: {en: "Warm, soft cookies with chocolate chunks", ko: "갓 구운 촉촉한 초콜릿 쿠키"}
  - id: cafe-in-the-crypt
    name: Café in the Crypt
    kind: cafe
    lat: 51.50904
    lng: -0.12673
    visitMinutes: 45
    description: {en: "A simple lunch under St Martin's brick vaults", ko: "교회 지하에서 먹는 간단한 점심"}
  - id: the-lamb-and-flag
    name: The Lamb & Flag
    kind: bar
    lat: 51.51178
    lng: -0.1256
    visitMinutes: 60
    description: {en: "Cask ale up a Covent Garden alley", ko: "코번트 가든 골목의 에일 펍"}
  - id: the-wolseley
    name: The Wolseley
    nameKo: 울슬리
    kind: restaurant
    lat: 51.50739
    lng: -0.14091
    visitMinutes: 75
    description: {en: "English breakfast in a grand 1920s showroom", ko: "웅장한 홀에서 먹는 영국식 아침"}
  - id: the-george-inn
    name: The George Inn
    nameKo: 조지 인
    kind: bar
    lat: 51.50419
    lng: -0.09
    visitMinutes: 60
    description: {en: "London's last galleried coaching inn", ko: "목조 회랑이 남은 옛 여관 펍"}
  - id: the-blackfriar
    name: The Blackfriar
    kind: bar
    lat: 51.51212
    lng: -0.1037
    visitMinutes: 60
    description: {en: "Art Nouveau friars cover every wall", ko: "수도사 조각으로 꾸민 아르누보 펍"}
  - id: master-wei-xian
    name: Master Wei Xi'an
    kind: restaurant
    lat: 51.52114
    lng: -0.12253
    visitMinutes: 75
    description: {en: "Hand-pulled noodles near the British Museum", ko: "대영박물관 근처의 수타 뱡뱡면"}
  - id: princess-louise
    name: Princess Louise
    kind: bar
    lat: 51.5173
    lng: -0.1215
    visitMinutes: 60
    description: {en: "Victorian tiles, mirrors and private booths", ko: "타일과 거울이 화려한 빅토리아 펍"}
  - id: fortnum-and-mason
    name: Fortnum & Mason
    nameKo: 포트넘 앤 메이슨
    kind: departmentStore
    lat: 51.5083
    lng: -0.1384
    visitMinutes: 60
    description: {en: "Tea and biscuits in the turquoise tins", ko: "민트색 틴에 담긴 홍차와 비스킷"}
  - id: harrods
    name: Harrods
    nameKo: 해러즈
    kind: departmentStore
    lat: 51.49959
    lng: -0.16352
    visitMinutes: 90
    description: {en: "Go for the tiled food halls", ko: "식품관이 볼거리인 고급 백화점"}
  - id: liberty
    name: Liberty
    nameKo: 리버티
    kind: departmentStore
    lat: 51.51381
    lng: -0.14011
    visitMinutes: 60
    description: {en: "Floral prints in a mock-Tudor building", ko: "목조 건물 속 꽃무늬 원단의 명가"}
  - id: regent-street
    name: Regent Street
    nameKo: 리젠트 스트리트
    kind: shoppingStreet
    lat: 51.51227
    lng: -0.13966
    visitMinutes: 60
    description: {en: "A grand curve of flagships and winter lights", ko: "연말 조명이 아름다운 곡선 거리"}
  - id: portobello-road-market
    name: Portobello Road Market
    nameKo: 포토벨로 마켓
    kind: market
    lat: 51.5154
    lng: -0.2047
    visitMinutes: 90
    description: {en: "Antiques stalls are fullest on Saturday", ko: "토요일이 가장 큰 골동품 시장"}
  - id: camden-market
    name: Camden Market
    nameKo: 캠든 마켓
    kind: market
    lat: 51.54238
    lng: -0.14719
    visitMinutes: 90
    description: {en: "Vintage, punk and street food by the lock", ko: "운하 옆 빈티지와 길거리 음식"}
  - id: oxford-street
    name: Oxford Street
    nameKo: 옥스퍼드 스트리트
    kind: shoppingStreet
    lat: 51.51542
    lng: -0.14055
    visitMinutes: 60
    description: {en: "Nearly two kilometres of high-street brands", ko: "대중 브랜드가 모두 모인 거리"}
  - id: selfridges
    name: Selfridges
    nameKo: 셀프리지스
    kind: departmentStore
    lat: 51.51434
    lng: -0.1527
    visitMinutes: 60
    description: {en: "Huge beauty and shoe halls", ko: "뷰티와 신발 매장이 큰 백화점"}
  - id: carnaby-street
    name: Carnaby Street
    nameKo: 카너비 스트리트
    kind: shoppingStreet
    lat: 51.51306
    lng: -0.13866
    visitMinutes: 40
    description: {en: "Sixties fashion street, now for streetwear", ko: "스트리트 패션의 보행자 거리"}
  - id: daunt-books
    name: Daunt Books
    nameKo: 돈트 북스
    kind: store
    lat: 51.52039
    lng: -0.15197
    visitMinutes: 30
    description: {en: "Oak galleries of travel books, and the tote", ko: "에코백으로 유명한 여행 서점"}
  - id: old-spitalfields-market
    name: Old Spitalfields Market
    nameKo: 올드 스피탈필즈 마켓
    kind: market
    lat: 51.51959
    lng: -0.07537
    visitMinutes: 60
    description: {en: "Independent makers under a Victorian roof", ko: "디자이너 소품이 많은 실내 시장"}
  - id: hamleys
    name: Hamleys
    nameKo: 햄리스
    kind: store
    lat: 51.51281
    lng: -0.14019
    visitMinutes: 45
    description: {en: "Seven floors of toys", ko: "일곱 층을 채운 장난감 가게"}
