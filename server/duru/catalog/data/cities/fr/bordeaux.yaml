id: bordeaux
name: Bordeaux
nameKo: 보르도
localName: Bordeaux
country: FR
area: western
lat: 44.8412
lng: -0.574
timezone: Europe/Paris
rank: 85
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, romance]
scene: vineyard
palette: golden
description:
  en: Honey-coloured façades curve along the Garonne. The great wine estates are half an hour away.
  ko: 가론강을 따라 우아한 18세기 건물이 이어져요. 이름난 와이너리가 가까이에 모여 있어요.
activities:
  - {en: Wine tasting, ko: 와인 시음}
  - {en: Water Mirror, ko: 물의 거울}
  - {en: Cité du Vin, ko: 와인 박물관}
nearby:
  - {name: Saint-Émilion, nameKo: 생테밀리옹, lat: 44.8937, lng: -0.1556, travelMinutes: 35}
  - {name: Dune du Pilat, nameKo: 필라 사구, lat: 44.5893, lng: -1.2133, travelMinutes: 85}
passInfo:
  mainStation: Bordeaux Saint-Jean
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: place-de-la-bourse
    name: Place de la Bourse
    nameKo: 부르스 광장
    kind: square
    lat: 44.8414
    lng: -0.5701
    visitMinutes: 30
    description: {en: "Its façades float in the Water Mirror", ko: "물의 거울에 비치는 18세기 광장"}
  - id: cite-du-vin
    name: Cité du Vin
    nameKo: 와인 박물관
    kind: museum
    lat: 44.8625
    lng: -0.55028
    visitMinutes: 150
    description: {en: "World wine culture, with a glass at the top", ko: "전망대 시음이 포함된 와인 전시"}
  - id: bordeaux-cathedral
    name: Bordeaux Cathedral
    nameKo: 생탕드레 대성당
    kind: church
    lat: 44.83764
    lng: -0.5778
    visitMinutes: 30
    description: {en: "Eleanor of Aquitaine married here", ko: "아키텐의 엘레오노르가 결혼한 곳"}
  - id: grand-theatre
    name: Grand Théâtre
    nameKo: 보르도 대극장
    kind: theatre
    lat: 44.8425
    lng: -0.57361
    visitMinutes: 30
    description: {en: "Twelve columns crowned by muses", ko: "열두 여신상이 선 오페라 극장"}
  - id: bassins-des-lumieres
    name: Bassins des Lumières
    nameKo: 빛의 수조
    kind: gallery
    lat: 44.87032
    lng: -0.55857
    visitMinutes: 90
    bookAhead: true
    description: {en: "Digital art in a wartime submarine base", ko: "잠수함 기지 속 미디어 아트"}
  - id: grosse-cloche
    name: Grosse Cloche
    nameKo: 그로스 클로슈
    kind: landmark
    lat: 44.8353
    lng: -0.57139
    visitMinutes: 15
    description: {en: "A medieval gate carrying a great bell", ko: "큰 종이 걸린 중세 성문"}
  - id: porte-cailhau
    name: Porte Cailhau
    nameKo: 카이요 문
    kind: landmark
    lat: 44.83879
    lng: -0.56848
    visitMinutes: 15
    description: {en: "A turreted river gate from the 1490s", ko: "동화 속 성 같은 강변 성문"}
  - id: pont-de-pierre
    name: Pont de Pierre
    nameKo: 피에르 다리
    kind: landmark
    lat: 44.83847
    lng: -0.56278
    visitMinutes: 20
    description: {en: "Seventeen arches ordered by Napoleon", ko: "나폴레옹이 명한 열일곱 아치"}
  - id: place-des-quinconces
    name: Place des Quinconces
    nameKo: 캥콩스 광장
    kind: square
    lat: 44.84556
    lng: -0.57361
    visitMinutes: 20
    description: {en: "Bronze sea horses at the Girondins' column", ko: "청동 말 분수가 있는 큰 광장"}
  - id: pey-berland-tower
    name: Pey-Berland Tower
    nameKo: 페이 베를랑 탑
    kind: viewpoint
    lat: 44.83762
    lng: -0.57656
    visitMinutes: 40
    description: {en: "A tight spiral to the best rooftop view", ko: "나선 계단 끝의 구시가 전망"}
  - id: jardin-public
    name: Jardin Public
    nameKo: 퓌블리크 공원
    kind: park
    lat: 44.849
    lng: -0.57801
    visitMinutes: 45
    description: {en: "An English garden with a pond and island", ko: "연못이 있는 영국식 정원"}
  - id: chartrons
    name: Chartrons
    nameKo: 샤르트롱
    kind: district
    lat: 44.84963
    lng: -0.57197
    visitMinutes: 60
    description: {en: "Wine merchants' quarter, now antiques", ko: "와인 상인의 동네, 지금은 골동품"}
  - id: basilica-of-saint-michel
    name: Basilica of Saint-Michel
    nameKo: 생미셸 성당
    kind: church
    lat: 44.8344
    lng: -0.5649
    visitMinutes: 30
    description: {en: "Its 114 m spire stands apart", ko: "114m 종탑이 따로 선 성당"}
  - id: musee-daquitaine
    name: Musée d'Aquitaine
    nameKo: 아키텐 박물관
    kind: museum
    lat: 44.83564
    lng: -0.57497
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "From Ice Age Venus to the Atlantic trade", ko: "선사 시대부터 대서양 무역까지"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 보르도 미술관
    kind: gallery
    lat: 44.8374
    lng: -0.581
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Delacroix and Matisse behind the city hall", ko: "시청 뒤에서 보는 들라크루아"}
  - id: capc
    name: CAPC
    nameKo: CAPC 현대 미술관
    kind: gallery
    lat: 44.8481
    lng: -0.5718
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Installations in a colonial warehouse", ko: "옛 창고를 채운 설치 미술"}
  - id: place-du-parlement
    name: Place du Parlement
    nameKo: 파를르망 광장
    kind: square
    lat: 44.8407
    lng: -0.57202
    visitMinutes: 20
    description: {en: "Terraces around a fountain in the old town", ko: "분수를 둘러싼 테라스 광장"}
  - id: palais-gallien
    name: Palais Gallien
    nameKo: 갈리앵 궁 유적
    kind: ruins
    lat: 44.84759
    lng: -0.58271
    visitMinutes: 15
    description: {en: "What is left of the Roman arena", ko: "주택가에 남은 로마 경기장"}
  - id: marche-des-capucins
    name: Marché des Capucins
    nameKo: 카퓌생 시장
    kind: foodMarket
    lat: 44.83046
    lng: -0.56778
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Oysters and white wine for breakfast", ko: "아침부터 굴과 화이트 와인"}
  - id: lentrecote
    name: L'Entrecôte
    nameKo: 랑트르코트
    kind: restaurant
    lat: 44.8432
    lng: -0.5744
    visitMinutes: 75
    description: {en: "One menu: steak, secret sauce, endless fries", ko: "메뉴는 스테이크와 감자튀김 하나"}
  - id: bar-a-vin
    name: Bar à Vin
    nameKo: 바 아 뱅
    kind: bar
    lat: 44.84371
    lng: -0.57479
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The wine council's well-priced glasses", ko: "와인 협회가 여는 저렴한 잔 와인"}
  - id: la-tupina
    name: La Tupina
    nameKo: 라 튀피나
    kind: restaurant
    lat: 44.833
    lng: -0.5621
    visitMinutes: 90
    bookAhead: true
    description: {en: "Duck and beef cooked over the hearth", ko: "벽난로에서 굽는 남서부 요리"}
  - id: le-petit-commerce
    name: Le Petit Commerce
    kind: restaurant
    lat: 44.84024
    lng: -0.57124
    visitMinutes: 75
    description: {en: "Simple, fresh fish in the old town", ko: "구시가의 신선한 생선 요리"}
  - id: la-brasserie-bordelaise
    name: La Brasserie Bordelaise
    kind: restaurant
    lat: 44.84118
    lng: -0.573
    visitMinutes: 75
    description: {en: "Regional meats among walls of bottles", ko: "와인 병에 둘러싸인 고기 요리"}
  - id: rue-sainte-catherine
    name: Rue Sainte-Catherine
    nameKo: 생트카트린 거리
    kind: shoppingStreet
    lat: 44.83855
    lng: -0.57397
    visitMinutes: 60
    description: {en: "1.2 km of pedestrian shopping", ko: "1.2km의 보행자 쇼핑 거리"}
  - id: librairie-mollat
    name: Librairie Mollat
    nameKo: 몰라 서점
    kind: store
    lat: 44.8409
    lng: -0.5786
    visitMinutes: 30
    description: {en: "France's largest independent bookshop", ko: "프랑스 최대의 독립 서점"}
  - id: cours-de-lintendance
    name: Cours de l'Intendance
    nameKo: 앵탕당스 거리
    kind: shoppingStreet
    lat: 44.84191
    lng: -0.5771
    visitMinutes: 40
    description: {en: "Smart labels on the tram boulevard", ko: "트램이 지나는 고급 상점가"}
  - id: rue-saint-james
    name: Rue Saint-James
    nameKo: 생잠 거리
    kind: shoppingStreet
    lat: 44.83621
    lng: -0.57149
    visitMinutes: 30
    description: {en: "Independent shops under the great bell", ko: "큰 종 아래의 개성 있는 가게들"}
