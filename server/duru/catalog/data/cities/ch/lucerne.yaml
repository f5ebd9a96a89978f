id: lucerne
name: Lucerne
nameKo: 루체른
localName: Luzern
country: CH
area: alps
lat: 47.0505
lng: 8.3064
timezone: Europe/Zurich
rank: 19
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, history]
scene: alpine-lake
palette: sunrise
description:
  en: A medieval wooden bridge crosses the mouth of the lake. Steamers leave for Rigi and Pilatus from the station.
  ko: 중세 목조 다리 카펠교가 호수 어귀를 가로질러요. 역 앞에서 배를 타면 리기산으로 이어져요.
activities:
  - {en: Chapel Bridge, ko: 카펠교}
  - {en: Mount Rigi, ko: 리기산}
  - {en: Lake steamer, ko: 호수 유람선}
nearby:
  - {name: Engelberg, nameKo: 엥겔베르크, lat: 46.8211, lng: 8.4013, travelMinutes: 45}
  - {name: Weggis, nameKo: 베기스, lat: 47.0318, lng: 8.4326, travelMinutes: 40}
  - {name: Lungern, nameKo: 룽게른, lat: 46.786, lng: 8.159, travelMinutes: 55}
passInfo:
  mainStation: Luzern
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Reservations on the Luzern-Interlaken Express are optional.
    ko: 루체른-인터라켄 익스프레스는 좌석 예약이 선택이에요.
  benefits:
    en: The Swiss Travel Pass covers lake boats and Rigi, and halves the Pilatus fare.
    ko: 스위스 트래블 패스로 유람선과 리기산은 무료, 필라투스는 반값이에요.
places:
  - id: chapel-bridge
    name: Chapel Bridge
    nameKo: 카펠교
    kind: landmark
    lat: 47.05163
    lng: 8.30753
    visitMinutes: 30
    description: {en: "Painted panels under a 14th-century roof", ko: "지붕 아래 그림이 걸린 목조 다리"}
  - id: mount-rigi
    name: Mount Rigi
    nameKo: 리기산
    kind: ride
    lat: 47.05675
    lng: 8.48614
    visitMinutes: 300
    isExcursion: true
    description: {en: "Go by boat and cog railway", ko: "유람선과 산악열차로 오르는 산의 여왕"}
  - id: lion-monument
    name: Lion Monument
    nameKo: 빈사의 사자상
    kind: landmark
    lat: 47.05845
    lng: 8.31089
    visitMinutes: 20
    description: {en: "Carved for Swiss Guards killed in 1792", ko: "스위스 용병을 기리는 바위 조각"}
  - id: mount-pilatus
    name: Mount Pilatus
    nameKo: 필라투스
    kind: ride
    lat: 46.97389
    lng: 8.24111
    visitMinutes: 300
    isExcursion: true
    description: {en: "The steepest cog railway; cable car in winter", ko: "가장 가파른 톱니 열차로 오르는 산"}
  - id: musegg-wall
    name: Musegg Wall
    nameKo: 무제크 성벽
    kind: viewpoint
    lat: 47.05429
    lng: 8.3042
    visitMinutes: 45
    description: {en: "Nine towers; open April to October", ko: "봄부터 가을까지 걷는 중세 성벽"}
  - id: swiss-museum-of-transport
    name: Swiss Museum of Transport
    nameKo: 스위스 교통 박물관
    kind: museum
    lat: 47.05278
    lng: 8.33583
    visitMinutes: 180
    description: {en: "Climb into trains, planes and cable cars", ko: "기차와 비행기에 직접 타 보는 곳"}
  - id: jesuit-church
    name: Jesuit Church
    nameKo: 예수회 성당
    kind: church
    lat: 47.05053
    lng: 8.30519
    visitMinutes: 20
    description: {en: "Pink-and-white baroque on the river", ko: "강가에 선 분홍빛 바로크 성당"}
  - id: hofkirche
    name: Hofkirche
    nameKo: 호프 교회
    kind: church
    lat: 47.05566
    lng: 8.31405
    visitMinutes: 20
    description: {en: "Needle spires and a thundering organ", ko: "뾰족한 쌍탑과 대형 오르간"}
  - id: spreuer-bridge
    name: Spreuer Bridge
    nameKo: 슈프로이어 다리
    kind: landmark
    lat: 47.05191
    lng: 8.30174
    visitMinutes: 15
    description: {en: "A covered bridge with a Dance of Death", ko: "죽음의 무도가 그려진 목조 다리"}
  - id: rosengart-collection
    name: Rosengart Collection
    nameKo: 로젠가르트 미술관
    kind: gallery
    lat: 47.04956
    lng: 8.3074
    visitMinutes: 75
    description: {en: "Picasso and Klee from the dealer's own walls", ko: "화상이 모은 피카소와 클레"}
  - id: stoos
    name: Stoos
    nameKo: 슈토스
    kind: ride
    lat: 46.96808
    lng: 8.63728
    visitMinutes: 300
    isExcursion: true
    description: {en: "A 110% funicular and a ridge walk", ko: "가장 가파른 푸니쿨라와 능선 길"}
  - id: stanserhorn
    name: Stanserhorn
    nameKo: 슈탄저호른
    kind: ride
    lat: 46.92972
    lng: 8.34028
    visitMinutes: 240
    isExcursion: true
    description: {en: "An open-top cable car, spring to autumn", ko: "지붕 없는 2층 케이블카"}
  - id: burgenstock
    name: Bürgenstock
    nameKo: 뷔르겐슈토크
    kind: viewpoint
    lat: 47.00031
    lng: 8.39839
    visitMinutes: 210
    isExcursion: true
    description: {en: "A cliff path and outdoor lift over the lake", ko: "호수 위 절벽 길과 야외 엘리베이터"}
  - id: glacier-garden
    name: Glacier Garden
    nameKo: 빙하 공원
    kind: museum
    lat: 47.05889
    lng: 8.31042
    visitMinutes: 60
    description: {en: "Ice-age potholes and a mirror maze", ko: "빙하가 판 구멍과 거울 미로"}
  - id: kkl-luzern
    name: KKL Luzern
    nameKo: 루체른 문화 컨벤션 센터
    kind: theatre
    lat: 47.0506
    lng: 8.31212
    visitMinutes: 30
    description: {en: "Jean Nouvel's lakeside concert hall", ko: "장 누벨이 지은 호숫가 공연장"}
  - id: chateau-gutsch
    name: Château Gütsch
    nameKo: 샤토 귀치
    kind: viewpoint
    lat: 47.05156
    lng: 8.29502
    visitMinutes: 45
    description: {en: "A one-minute lift to the town panorama", ko: "리프트로 1분이면 닿는 전망대"}
  - id: bourbaki-panorama
    name: Bourbaki Panorama
    nameKo: 부르바키 파노라마
    kind: museum
    lat: 47.05697
    lng: 8.31122
    visitMinutes: 45
    description: {en: "A 112 m painting in the round", ko: "둘레 112m의 원형 그림"}
  - id: richard-wagner-museum
    name: Richard Wagner Museum
    nameKo: 바그너 박물관
    kind: museum
    lat: 47.04244
    lng: 8.32894
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "His lakeside villa; closed in winter", ko: "바그너의 호숫가 저택, 겨울엔 닫아요"}
  - id: town-hall
    name: Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 47.05191
    lng: 8.30613
    visitMinutes: 15
    description: {en: "A Renaissance hall with a farmhouse roof", ko: "농가 지붕을 얹은 르네상스 건물"}
  - id: wirtshaus-galliker
    name: Wirtshaus Galliker
    nameKo: 갈리커
    kind: restaurant
    lat: 47.05096
    lng: 8.3008
    visitMinutes: 75
    closedOn: [mon, sun]
    description: {en: "Veal pastry pie, family-run since 1856", ko: "루체른식 고기 파이를 내는 노포"}
  - id: rathaus-brauerei
    name: Rathaus Brauerei
    nameKo: 라트하우스 양조장
    kind: restaurant
    lat: 47.05185
    lng: 8.3062
    visitMinutes: 75
    description: {en: "House beer with a Chapel Bridge view", ko: "카펠교를 보며 마시는 수제 맥주"}
  - id: old-swiss-house
    name: Old Swiss House
    nameKo: 올드 스위스 하우스
    kind: restaurant
    lat: 47.05733
    lng: 8.31118
    visitMinutes: 90
    bookAhead: true
    description: {en: "Schnitzel fried at your table", ko: "테이블 옆에서 튀겨 주는 슈니첼"}
  - id: zunfthaus-pfistern
    name: Zunfthaus Pfistern
    nameKo: 피스턴
    kind: restaurant
    lat: 47.0518
    lng: 8.30582
    visitMinutes: 75
    description: {en: "Fondue in the bakers' riverside guildhall", ko: "강변 길드 회관에서 먹는 퐁뒤"}
  - id: confiserie-bachmann
    name: Confiserie Bachmann
    nameKo: 바흐만
    kind: bakery
    lat: 47.05208
    lng: 8.30419
    visitMinutes: 20
    description: {en: "Pastries and a wall of flowing chocolate", ko: "초콜릿 벽이 흐르는 대표 제과점"}
  - id: wirtshaus-taube
    name: Wirtshaus Taube
    nameKo: 타우베
    kind: restaurant
    lat: 47.05072
    lng: 8.30311
    visitMinutes: 75
    description: {en: "Rösti and alpine macaroni by the Reuss", ko: "강가에서 먹는 뢰스티와 마카로니"}
  - id: brasserie-bodu
    name: Brasserie Bodu
    nameKo: 브라스리 보뒤
    kind: restaurant
    lat: 47.05195
    lng: 8.3057
    visitMinutes: 75
    description: {en: "French bistro classics on the Kornmarkt", ko: "옛 시청 옆 프랑스식 비스트로"}
  - id: weggisgasse
    name: Weggisgasse
    nameKo: 베기스 거리
    kind: shoppingStreet
    lat: 47.05295
    lng: 8.30593
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The old town's main shopping lane", ko: "구시가의 중심 쇼핑 골목"}
  - id: bucherer
    name: Bucherer
    nameKo: 부커러
    kind: store
    lat: 47.05341
    lng: 8.30842
    visitMinutes: 30
    description: {en: "The watch dealer's home store", ko: "시계 전문점 부커러의 본점"}
  - id: lucerne-weekly-market
    name: Lucerne Weekly Market
    nameKo: 루체른 주간 시장
    kind: market
    lat: 47.05182
    lng: 8.30653
    visitMinutes: 45
    closedOn: [mon, wed, thu, fri, sun]
    description: {en: "Riverside stalls on Tuesday and Saturday", ko: "화·토요일 아침의 강변 장터"}
  - id: hertensteinstrasse
    name: Hertensteinstrasse
    nameKo: 헤르텐슈타인 거리
    kind: shoppingStreet
    lat: 47.05413
    lng: 8.30801
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Chocolate and fashion on the way to the Lion", ko: "사자상 가는 길의 초콜릿·패션 상점"}
  - id: max-chocolatier
    name: Max Chocolatier
    nameKo: 막스 쇼콜라티에
    kind: store
    lat: 47.05522
    lng: 8.31012
    visitMinutes: 15
    closedOn: [sun]
    description: {en: "Small-batch seasonal pralines", ko: "제철 재료로 만드는 수제 초콜릿"}
