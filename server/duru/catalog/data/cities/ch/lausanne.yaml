id: lausanne
name: Lausanne
nameKo: 로잔
localName: Lausanne
country: CH
area: alps
lat: 46.5197
lng: 6.6323
timezone: Europe/Zurich
rank: 92
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [art, food, history]
scene: vineyard
palette: golden
description:
  en: The Olympic capital climbs steeply from Lake Geneva. The Lavaux vineyards begin ten minutes away.
  ko: 레만 호숫가 언덕에 세워진 올림픽의 수도예요. 기차로 10분이면 라보 포도밭이에요.
activities:
  - {en: Olympic Museum, ko: 올림픽 박물관}
  - {en: Lavaux vineyards, ko: 라보 포도밭}
  - {en: Cathedral, ko: 로잔 대성당}
nearby:
  - {name: Vevey, nameKo: 브베, lat: 46.4603, lng: 6.8428, travelMinutes: 15}
  - {name: Évian-les-Bains, nameKo: 에비앙, lat: 46.4011, lng: 6.5879, travelMinutes: 35}
passInfo:
  mainStation: Lausanne
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
places:
  - id: olympic-museum
    name: Olympic Museum
    nameKo: 올림픽 박물관
    kind: museum
    lat: 46.50861
    lng: 6.63389
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Every torch, Seoul 1988 included", ko: "서울 올림픽 성화봉도 있는 박물관"}
  - id: lausanne-cathedral
    name: Lausanne Cathedral
    nameKo: 로잔 대성당
    kind: church
    lat: 46.5225
    lng: 6.63556
    visitMinutes: 45
    description: {en: "A watchman still calls the hours at night", ko: "밤마다 파수꾼이 시각을 외쳐요"}
  - id: ouchy
    name: Ouchy
    nameKo: 우시
    kind: district
    lat: 46.50672
    lng: 6.62761
    visitMinutes: 75
    description: {en: "The lakefront promenade and boat pier", ko: "유람선이 떠나는 호숫가 산책로"}
  - id: lavaux-vineyards
    name: Lavaux Vineyards
    nameKo: 라보 포도밭
    kind: nature
    lat: 46.499
    lng: 6.71
    visitMinutes: 210
    isExcursion: true
    description: {en: "Walk the terraces between wine villages", ko: "호수 위 계단식 포도밭 걷기"}
  - id: place-de-la-palud
    name: Place de la Palud
    nameKo: 팔뤼 광장
    kind: square
    lat: 46.5196
    lng: 6.63254
    visitMinutes: 20
    description: {en: "Town hall, fountain and a talking clock", ko: "시청과 인형 시계가 있는 광장"}
  - id: escaliers-du-marche
    name: Escaliers du Marché
    nameKo: 마르셰 계단
    kind: landmark
    lat: 46.52267
    lng: 6.63466
    visitMinutes: 15
    description: {en: "Covered wooden stairs up to the cathedral", ko: "대성당으로 오르는 지붕 덮인 계단"}
  - id: collection-de-lart-brut
    name: Collection de l'Art Brut
    nameKo: 아르 브뤼 미술관
    kind: gallery
    lat: 46.5275
    lng: 6.62472
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Dubuffet's trove of outsider art", ko: "독학 예술가들의 강렬한 작품"}
  - id: cantonal-museum-of-fine-arts
    name: Cantonal Museum of Fine Arts
    nameKo: 로잔 주립 미술관
    kind: gallery
    lat: 46.51799
    lng: 6.62544
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Vallotton, in the Plateforme 10 district", ko: "역 옆 예술 지구의 발로통 컬렉션"}
  - id: photo-elysee
    name: Photo Elysée
    nameKo: 포토 엘리제
    kind: gallery
    lat: 46.51819
    lng: 6.62415
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Photography, with Chaplin's archive", ko: "채플린 자료를 소장한 사진 미술관"}
  - id: flon
    name: Flon
    nameKo: 플롱 지구
    kind: district
    lat: 46.52167
    lng: 6.62694
    visitMinutes: 45
    description: {en: "Warehouses turned into bars and shops", ko: "창고를 고친 바와 상점 지구"}
  - id: sauvabelin-tower
    name: Sauvabelin Tower
    nameKo: 소바블랭 탑
    kind: viewpoint
    lat: 46.53526
    lng: 6.63852
    visitMinutes: 60
    description: {en: "A wooden spiral above the forest", ko: "숲 위로 솟은 나선형 나무 탑"}
  - id: fondation-de-lhermitage
    name: Fondation de l'Hermitage
    nameKo: 에르미타주 미술관
    kind: gallery
    lat: 46.52814
    lng: 6.63723
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Exhibitions in a villa with a lake view", ko: "호수가 보이는 저택 미술관"}
  - id: palais-de-rumine
    name: Palais de Rumine
    nameKo: 뤼민 궁
    kind: museum
    lat: 46.52361
    lng: 6.63389
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Science museums in a Florentine palace", ko: "피렌체풍 건물 속 과학 박물관"}
  - id: rolex-learning-center
    name: Rolex Learning Center
    nameKo: 롤렉스 러닝 센터
    kind: landmark
    lat: 46.5183
    lng: 6.5683
    visitMinutes: 45
    description: {en: "SANAA's rolling one-floor library", ko: "바닥이 물결치는 대학 도서관"}
  - id: chateau-saint-maire
    name: Château Saint-Maire
    nameKo: 생메르성
    kind: castle
    lat: 46.52486
    lng: 6.63571
    visitMinutes: 15
    description: {en: "The bishops' keep, now the canton's seat", ko: "주 정부가 쓰는 옛 주교의 성"}
  - id: st-francis-church
    name: St Francis Church
    nameKo: 생프랑수아 교회
    localName: Église Saint-François
    kind: church
    lat: 46.51971
    lng: 6.63335
    visitMinutes: 15
    description: {en: "A friary church on the busiest square", ko: "번화가 한복판의 옛 수도원 교회"}
  - id: aquatis
    name: Aquatis
    nameKo: 아쿠아티스
    kind: amusement
    lat: 46.54086
    lng: 6.65729
    visitMinutes: 120
    description: {en: "A large freshwater aquarium on the metro", ko: "지하철로 가는 대형 민물 수족관"}
  - id: parc-de-mon-repos
    name: Parc de Mon-Repos
    nameKo: 몽르포 공원
    kind: park
    lat: 46.51915
    lng: 6.64306
    visitMinutes: 30
    description: {en: "Aviaries and a villa where Voltaire staged plays", ko: "볼테르가 연극을 올린 저택 공원"}
  - id: lausanne-history-museum
    name: Lausanne History Museum
    nameKo: 로잔 역사 박물관
    kind: museum
    lat: 46.52212
    lng: 6.63486
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A big model of the town in 1638", ko: "1638년 도시 모형이 있는 박물관"}
  - id: roman-museum-of-vidy
    name: Roman Museum of Vidy
    nameKo: 비디 로마 박물관
    localName: Musée romain de Lausanne-Vidy
    kind: museum
    lat: 46.517
    lng: 6.601
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Remains of Lousonna near the beach", ko: "호숫가에 남은 로마 마을 터"}
  - id: pinte-besson
    name: Pinte Besson
    nameKo: 팽트 베송
    kind: restaurant
    lat: 46.52329
    lng: 6.6296
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Fondue in a tavern open since 1780", ko: "1780년에 문을 연 주점의 퐁뒤"}
  - id: cafe-romand
    name: Café Romand
    nameKo: 카페 로망
    kind: restaurant
    lat: 46.51989
    lng: 6.63249
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Leek-and-sausage papet vaudois", ko: "대파와 소시지로 만든 향토 요리"}
  - id: cafe-de-grancy
    name: Café de Grancy
    nameKo: 카페 드 그랑시
    kind: cafe
    lat: 46.51524
    lng: 6.62866
    visitMinutes: 60
    description: {en: "A relaxed brunch spot below the station", ko: "역 아래 동네의 브런치 카페"}
  - id: cafe-de-leveche
    name: Café de l'Évêché
    nameKo: 카페 드 레베셰
    kind: restaurant
    lat: 46.52194
    lng: 6.63628
    visitMinutes: 75
    description: {en: "Fondue and a garden by the cathedral", ko: "대성당 옆 정원의 퐁뒤"}
  - id: creperie-de-la-chandeleur
    name: Crêperie de la Chandeleur
    nameKo: 샹들뢰르 크레프리
    kind: restaurant
    lat: 46.52164
    lng: 6.63476
    visitMinutes: 50
    description: {en: "Buckwheat crêpes in the old town", ko: "구시가의 메밀 크레프"}
  - id: holy-cow
    name: Holy Cow!
    nameKo: 홀리 카우
    kind: restaurant
    lat: 46.52019
    lng: 6.63634
    visitMinutes: 35
    description: {en: "Swiss-beef burgers, founded in this city", ko: "로잔에서 시작한 스위스 소고기 버거"}
  - id: lausanne-market
    name: Lausanne Market
    nameKo: 로잔 시장
    kind: market
    lat: 46.52258
    lng: 6.63168
    visitMinutes: 45
    closedOn: [mon, tue, thu, fri, sun]
    description: {en: "Stalls fill the lanes Wednesday and Saturday", ko: "수·토요일 골목을 채우는 장터"}
  - id: rue-de-bourg
    name: Rue de Bourg
    nameKo: 부르 거리
    kind: shoppingStreet
    lat: 46.5199
    lng: 6.6352
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A cobbled slope of watches and chocolate", ko: "시계와 초콜릿 가게의 언덕길"}
  - id: manor
    name: Manor
    nameKo: 마노르 백화점
    kind: departmentStore
    lat: 46.52223
    lng: 6.63172
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A department store with a good food hall", ko: "식품관이 알찬 백화점"}
  - id: bazar-douchy
    name: Bazar d'Ouchy
    nameKo: 바자르 두시
    kind: store
    lat: 46.50733
    lng: 6.62724
    visitMinutes: 15
    description: {en: "Knives and cowbells by the pier", ko: "선착장 옆 스위스 기념품점"}
