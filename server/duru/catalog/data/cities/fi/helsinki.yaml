id: helsinki
name: Helsinki
nameKo: 헬싱키
localName: Helsinki
aliases: [Helsingfors]
country: FI
area: northern
lat: 60.1699
lng: 24.944
timezone: Europe/Helsinki
rank: 50
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [art, shopping, nature]
scene: cathedral
palette: noon
description:
  en: A white cathedral watches over the ferries. Design houses and seaside saunas share the shore.
  ko: 하얀 대성당이 항구를 내려다보는 디자인 도시예요. 바닷가 사우나에서 하루를 마무리해요.
activities:
  - {en: Seaside sauna, ko: 바닷가 사우나}
  - {en: Suomenlinna, ko: 수오멘린나}
  - {en: Design District, ko: 디자인 지구}
nearby:
  - {name: Porvoo, nameKo: 포르보, lat: 60.3945, lng: 25.66, travelMinutes: 55}
  - {name: Nuuksio, nameKo: 눅시오 국립공원, lat: 60.31, lng: 24.47, travelMinutes: 70}
passInfo:
  mainStation: Helsinki Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
places:
  - id: helsinki-cathedral
    name: Helsinki Cathedral
    nameKo: 헬싱키 대성당
    kind: church
    lat: 60.17039
    lng: 24.95212
    visitMinutes: 30
    description: {en: "White columns above the Senate Square steps", ko: "원로원 광장 계단 위의 하얀 성당"}
  - id: suomenlinna
    name: Suomenlinna
    nameKo: 수오멘린나
    kind: castle
    lat: 60.14361
    lng: 24.98444
    visitMinutes: 180
    description: {en: "An island fortress 15 minutes away by ferry", ko: "페리로 15분 거리의 섬 요새"}
  - id: temppeliaukio-church
    name: Temppeliaukio Church
    nameKo: 암석 교회
    kind: church
    lat: 60.17298
    lng: 24.92524
    visitMinutes: 30
    description: {en: "Blasted into granite under a copper dome", ko: "바위를 파내고 구리 돔을 얹은 교회"}
  - id: oodi-library
    name: Oodi Library
    nameKo: 오디 도서관
    kind: landmark
    lat: 60.17382
    lng: 24.93806
    visitMinutes: 45
    description: {en: "A wave of spruce that is the city's living room", ko: "시민의 거실이 된 물결 모양 도서관"}
  - id: uspenski-cathedral
    name: Uspenski Cathedral
    nameKo: 우스펜스키 성당
    kind: church
    lat: 60.16853
    lng: 24.95987
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Red brick and thirteen golden cupolas", ko: "황금 돔 열세 개의 붉은 성당"}
  - id: loyly
    name: Löyly
    nameKo: 뢰윌뤼 사우나
    kind: spa
    lat: 60.15215
    lng: 24.93042
    visitMinutes: 120
    bookAhead: true
    description: {en: "Wood-fired sauna, then a dip in the sea", ko: "사우나 뒤 발트해에 풍덩"}
  - id: esplanadi
    name: Esplanadi
    nameKo: 에스플라나디 공원
    kind: park
    lat: 60.1675
    lng: 24.94778
    visitMinutes: 30
    description: {en: "A linden promenade lined with design shops", ko: "디자인 숍 사이의 가로수 공원"}
  - id: sibelius-monument
    name: Sibelius Monument
    nameKo: 시벨리우스 공원
    kind: landmark
    lat: 60.18206
    lng: 24.91334
    visitMinutes: 30
    description: {en: "Six hundred steel pipes for the composer", ko: "강철 파이프 600개의 기념비"}
  - id: ateneum
    name: Ateneum
    nameKo: 아테네움 미술관
    kind: gallery
    lat: 60.17008
    lng: 24.94398
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The classics of Finnish painting", ko: "핀란드 회화의 대표작"}
  - id: amos-rex
    name: Amos Rex
    nameKo: 아모스 렉스
    kind: gallery
    lat: 60.16833
    lng: 24.93722
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Underground galleries below climbable domes", ko: "둥근 언덕 아래의 지하 미술관"}
  - id: kamppi-chapel
    name: Kamppi Chapel
    nameKo: 캄피 예배당
    kind: church
    lat: 60.16944
    lng: 24.93593
    visitMinutes: 15
    description: {en: "A windowless wooden bowl of silence", ko: "나무 그릇을 닮은 침묵의 예배당"}
  - id: kiasma
    name: Kiasma
    nameKo: 키아스마
    kind: gallery
    lat: 60.17167
    lng: 24.93694
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Contemporary art along curving ramps", ko: "곡선 경사로의 현대 미술관"}
  - id: allas-sea-pool
    name: Allas Sea Pool
    nameKo: 알라스 시 풀
    kind: spa
    lat: 60.1671
    lng: 24.9572
    visitMinutes: 90
    description: {en: "Heated outdoor pools in the harbour", ko: "항구에 떠 있는 야외 온수 풀"}
  - id: design-museum
    name: Design Museum
    nameKo: 디자인 박물관
    kind: museum
    lat: 60.1631
    lng: 24.94656
    visitMinutes: 60
    description: {en: "From Aalto vases to orange scissors", ko: "알토 꽃병부터 주황 가위까지"}
  - id: helsinki-central-station
    name: Helsinki Central Station
    nameKo: 헬싱키 중앙역
    kind: landmark
    lat: 60.17105
    lng: 24.94145
    visitMinutes: 15
    description: {en: "Four granite giants hold the lamps", ko: "등불을 든 네 명의 화강암 거인"}
  - id: seurasaari
    name: Seurasaari
    nameKo: 세우라사리
    kind: park
    lat: 60.18574
    lng: 24.88462
    visitMinutes: 120
    description: {en: "Old log houses on a wooded island", ko: "숲의 섬에 모은 옛 통나무집"}
  - id: aalto-house
    name: Aalto House
    nameKo: 알토 하우스
    kind: museum
    lat: 60.19673
    lng: 24.87647
    visitMinutes: 60
    bookAhead: true
    description: {en: "The architect's own home, by guided tour", ko: "건축가 알바 알토가 살던 집"}
  - id: kaivopuisto
    name: Kaivopuisto
    nameKo: 카이보 공원
    kind: park
    lat: 60.15682
    lng: 24.95679
    visitMinutes: 45
    description: {en: "Seaside rocks for watching the ferries", ko: "바다를 보며 쉬는 바위 언덕"}
  - id: ham-helsinki-art-museum
    name: HAM Helsinki Art Museum
    nameKo: 헬싱키 미술관
    kind: gallery
    lat: 60.16949
    lng: 24.93123
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Frescoes by the Moomins' Tove Jansson", ko: "무민 작가 토베 얀손의 벽화"}
  - id: senate-square
    name: Senate Square
    nameKo: 원로원 광장
    kind: square
    lat: 60.16947
    lng: 24.95228
    visitMinutes: 20
    description: {en: "Neoclassical Helsinki on all four sides", ko: "신고전주의 건물이 둘러싼 광장"}
  - id: old-market-hall
    name: Old Market Hall
    nameKo: 올드 마켓 홀
    kind: foodMarket
    lat: 60.16619
    lng: 24.95277
    visitMinutes: 45
    description: {en: "Salmon soup at wooden stalls from 1889", ko: "1889년 시장에서 먹는 연어 수프"}
  - id: fazer-cafe
    name: Fazer Café
    nameKo: 파제르 카페
    kind: cafe
    lat: 60.16854
    lng: 24.94773
    visitMinutes: 45
    description: {en: "The chocolate maker's original café", ko: "핀란드 국민 초콜릿의 본점 카페"}
  - id: cafe-regatta
    name: Café Regatta
    nameKo: 카페 레가타
    kind: cafe
    lat: 60.18017
    lng: 24.9118
    visitMinutes: 45
    description: {en: "Cinnamon buns in a red seaside hut", ko: "바닷가 빨간 오두막의 시나몬 롤"}
  - id: kappeli
    name: Kappeli
    nameKo: 카펠리
    kind: restaurant
    lat: 60.16744
    lng: 24.95058
    visitMinutes: 75
    description: {en: "A glass pavilion from 1867 in the park", ko: "공원 속 1867년 유리 파빌리온"}
  - id: zetor
    name: Zetor
    nameKo: 제토르
    kind: restaurant
    lat: 60.16943
    lng: 24.94074
    visitMinutes: 75
    description: {en: "Reindeer and pies among old tractors", ko: "트랙터 옆에서 먹는 순록 요리"}
  - id: savoy
    name: Savoy
    nameKo: 사보이
    kind: restaurant
    lat: 60.16705
    lng: 24.94713
    visitMinutes: 120
    bookAhead: true
    description: {en: "Fine dining in a room designed by the Aaltos", ko: "알토 부부가 디자인한 파인 다이닝"}
  - id: kosmos
    name: Kosmos
    kind: restaurant
    lat: 60.16795
    lng: 24.93949
    visitMinutes: 75
    description: {en: "Baltic herring in a 1924 dining room", ko: "1924년 식당의 발트해 청어"}
  - id: market-square
    name: Market Square
    nameKo: 카우파토리
    kind: market
    lat: 60.167
    lng: 24.955
    visitMinutes: 45
    description: {en: "Berries, woollens and orange food tents", ko: "베리와 털실 소품의 항구 시장"}
  - id: stockmann
    name: Stockmann
    nameKo: 스토크만
    kind: departmentStore
    lat: 60.16831
    lng: 24.94211
    visitMinutes: 60
    description: {en: "Finnish brands and a big deli under one roof", ko: "핀란드 브랜드를 모은 백화점"}
  - id: academic-bookstore
    name: Academic Bookstore
    nameKo: 아카데미아 서점
    kind: store
    lat: 60.16786
    lng: 24.94343
    visitMinutes: 30
    description: {en: "Aalto's skylights, seen in Kamome Diner", ko: "카모메 식당에 나온 알토의 서점"}
  - id: korkeavuorenkatu
    name: Korkeavuorenkatu
    nameKo: 디자인 지구
    kind: shoppingStreet
    lat: 60.16127
    lng: 24.94656
    visitMinutes: 60
    description: {en: "Small studios of the Design District", ko: "작은 디자인 숍이 이어지는 길"}
  - id: hietalahti-flea-market
    name: Hietalahti Flea Market
    nameKo: 히에타라하티 벼룩시장
    kind: market
    lat: 60.16269
    lng: 24.93005
    visitMinutes: 45
    description: {en: "Hunt for vintage Arabia cups in summer", ko: "여름에 열리는 빈티지 그릇 장터"}
