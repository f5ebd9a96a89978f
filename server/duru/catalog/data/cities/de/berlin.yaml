id: berlin
name: Berlin
nameKo: 베를린
localName: Berlin
country: DE
area: central
lat: 52.52
lng: 13.405
timezone: Europe/Berlin
rank: 30
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: metropolis
palette: dusk
description:
  en: The Wall's traces run between world-class museums. Galleries and clubs keep the city up until morning.
  ko: 장벽의 흔적과 세계적인 박물관이 나란히 있어요. 갤러리와 클럽 덕에 밤도 길어요.
activities:
  - {en: Brandenburg Gate, ko: 브란덴부르크 문}
  - {en: Museum Island, ko: 박물관 섬}
  - {en: East Side Gallery, ko: 이스트 사이드 갤러리}
nearby:
  - {name: Potsdam, nameKo: 포츠담, lat: 52.3989, lng: 13.0657, travelMinutes: 30}
  - {name: Leipzig, nameKo: 라이프치히, lat: 51.3397, lng: 12.3731, travelMinutes: 75}
passInfo:
  mainStation: Berlin Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and trains to Poland require one.
    ko: ICE는 예약이 선택이고 야간열차와 폴란드행 열차는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: brandenburg-gate
    name: Brandenburg Gate
    nameKo: 브란덴부르크 문
    kind: landmark
    lat: 52.51627
    lng: 13.37772
    visitMinutes: 30
    description: {en: "Once walled off, now the symbol of unity", ko: "분단과 통일을 지켜본 베를린의 상징"}
  - id: reichstag
    name: Reichstag
    nameKo: 국회의사당
    kind: landmark
    lat: 52.51861
    lng: 13.37611
    visitMinutes: 75
    bookAhead: true
    description: {en: "The glass dome is free if you register", ko: "예약하면 무료로 오르는 유리 돔"}
  - id: east-side-gallery
    name: East Side Gallery
    nameKo: 이스트 사이드 갤러리
    kind: landmark
    lat: 52.50306
    lng: 13.44472
    visitMinutes: 60
    description: {en: "1.3 km of Wall, with the Fraternal Kiss", ko: "형제의 키스가 그려진 1.3km 장벽"}
  - id: neues-museum
    name: Neues Museum
    nameKo: 신 박물관
    kind: museum
    lat: 52.5202
    lng: 13.3976
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "The bust of Nefertiti", ko: "네페르티티 흉상이 있는 박물관"}
  - id: holocaust-memorial
    name: Holocaust Memorial
    nameKo: 홀로코스트 추모비
    kind: landmark
    lat: 52.51389
    lng: 13.37889
    visitMinutes: 45
    description: {en: "Walk among 2,711 concrete slabs", ko: "2,711개 비석 사이를 걸어요"}
  - id: berlin-cathedral
    name: Berlin Cathedral
    nameKo: 베를린 대성당
    kind: church
    lat: 52.51917
    lng: 13.40111
    visitMinutes: 60
    description: {en: "A dome walk above Museum Island", ko: "돔에 오르면 박물관 섬이 보여요"}
  - id: berlin-wall-memorial
    name: Berlin Wall Memorial
    nameKo: 베를린 장벽 기념관
    kind: museum
    lat: 52.535
    lng: 13.3897
    visitMinutes: 75
    description: {en: "The border strip, kept as it was", ko: "감시탑까지 그대로 남긴 장벽 구간"}
  - id: tv-tower
    name: TV Tower
    nameKo: 베를린 TV 타워
    kind: viewpoint
    lat: 52.52083
    lng: 13.40944
    visitMinutes: 60
    bookAhead: true
    description: {en: "East Germany's 368 m showpiece", ko: "동독이 세운 368m 전망 타워"}
  - id: checkpoint-charlie
    name: Checkpoint Charlie
    nameKo: 체크포인트 찰리
    kind: landmark
    lat: 52.5075
    lng: 13.39028
    visitMinutes: 20
    description: {en: "The Cold War's best-known crossing", ko: "냉전 시대 동서 베를린의 검문소"}
  - id: alte-nationalgalerie
    name: Alte Nationalgalerie
    nameKo: 구 국립 미술관
    kind: gallery
    lat: 52.52081
    lng: 13.39835
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Caspar David Friedrich and the Impressionists", ko: "프리드리히와 인상파 회화"}
  - id: topography-of-terror
    name: Topography of Terror
    nameKo: 테러의 토포그래피
    kind: museum
    lat: 52.5064
    lng: 13.3837
    visitMinutes: 90
    description: {en: "A free exhibition on the Gestapo's site", ko: "게슈타포 본부 터의 무료 전시관"}
  - id: gendarmenmarkt
    name: Gendarmenmarkt
    nameKo: 젠다르멘마르크트
    kind: square
    lat: 52.51361
    lng: 13.39278
    visitMinutes: 30
    description: {en: "Twin domes flank the concert hall", ko: "쌍둥이 돔과 콘서트홀의 광장"}
  - id: jewish-museum
    name: Jewish Museum
    nameKo: 유대인 박물관
    kind: museum
    lat: 52.50231
    lng: 13.39545
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Libeskind's zigzag of voids", ko: "건물 자체가 메시지인 박물관"}
  - id: berlin-philharmonie
    name: Berlin Philharmonie
    nameKo: 베를린 필하모니
    kind: theatre
    lat: 52.51
    lng: 13.37
    visitMinutes: 150
    bookAhead: true
    description: {en: "Seats surround the Berlin Philharmonic", ko: "객석이 무대를 감싸는 베를린 필의 홀"}
  - id: charlottenburg-palace
    name: Charlottenburg Palace
    nameKo: 샤를로텐부르크 궁전
    kind: palace
    lat: 52.52111
    lng: 13.29583
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A porcelain cabinet and baroque gardens", ko: "도자기 방과 바로크 정원"}
  - id: kaiser-wilhelm-memorial-church
    name: Kaiser Wilhelm Memorial Church
    nameKo: 카이저 빌헬름 기념 교회
    kind: church
    lat: 52.50472
    lng: 13.33528
    visitMinutes: 30
    description: {en: "A bombed spire beside walls of blue glass", ko: "부서진 종탑과 푸른 유리 예배당"}
  - id: gemaldegalerie
    name: Gemäldegalerie
    nameKo: 국립 회화관
    kind: gallery
    lat: 52.50861
    lng: 13.36472
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Two Vermeers and a room of Rembrandts", ko: "페르메이르와 렘브란트의 명작"}
  - id: victory-column
    name: Victory Column
    nameKo: 전승 기념탑
    kind: viewpoint
    lat: 52.51451
    lng: 13.35011
    visitMinutes: 40
    description: {en: "285 steps above the Tiergarten", ko: "티어가르텐 숲 위의 황금 여신"}
  - id: neue-nationalgalerie
    name: Neue Nationalgalerie
    nameKo: 신 국립 미술관
    kind: gallery
    lat: 52.50694
    lng: 13.36778
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Modern art in Mies's glass hall", ko: "미스 반 데어 로에의 유리 미술관"}
  - id: humboldt-forum
    name: Humboldt Forum
    nameKo: 훔볼트 포럼
    kind: museum
    lat: 52.5175
    lng: 13.40278
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "World cultures in the rebuilt palace", ko: "복원한 왕궁 속 세계 문화 전시"}
  - id: ddr-museum
    name: DDR Museum
    nameKo: DDR 박물관
    kind: museum
    lat: 52.51944
    lng: 13.40222
    visitMinutes: 75
    description: {en: "Open the drawers of an East German flat", ko: "동독의 일상을 만져 보는 체험관"}
  - id: potsdamer-platz
    name: Potsdamer Platz
    nameKo: 포츠담 광장
    kind: square
    lat: 52.50894
    lng: 13.37633
    visitMinutes: 30
    description: {en: "Towers on the former no man's land", ko: "장벽 터에 들어선 고층 빌딩가"}
  - id: tempelhofer-feld
    name: Tempelhofer Feld
    nameKo: 템펠호프 공원
    kind: park
    lat: 52.4733
    lng: 13.4014
    visitMinutes: 90
    description: {en: "Cycle down an old airport's runways", ko: "활주로를 달리는 옛 공항 공원"}
  - id: curry-36
    name: Curry 36
    nameKo: 커리 36
    kind: restaurant
    lat: 52.49356
    lng: 13.38773
    visitMinutes: 20
    description: {en: "Currywurst, eaten standing up", ko: "서서 먹는 베를린 명물 커리부어스트"}
  - id: mustafas-gemuse-kebap
    name: Mustafa's Gemüse Kebap
    nameKo: 무스타파 케밥
    kind: restaurant
    lat: 52.49381
    lng: 13.38806
    visitMinutes: 45
    description: {en: "Roast-vegetable döner with a long queue", ko: "줄 서서 먹는 구운 채소 케밥"}
  - id: markthalle-neun
    name: Markthalle Neun
    nameKo: 마르크트할레 노인
    kind: foodMarket
    lat: 52.50217
    lng: 13.43148
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Street food on Thursday evenings", ko: "목요일 저녁엔 길거리 음식 장터"}
  - id: zur-letzten-instanz
    name: Zur Letzten Instanz
    nameKo: 추어 레츠텐 인스탄츠
    kind: restaurant
    lat: 52.51745
    lng: 13.41378
    visitMinutes: 75
    description: {en: "Pork knuckle at an inn dating from 1621", ko: "1621년에 시작한 아이스바인 식당"}
  - id: burgermeister
    name: Burgermeister
    nameKo: 부르거마이스터
    kind: restaurant
    lat: 52.5011
    lng: 13.44238
    visitMinutes: 30
    description: {en: "Burgers from a former toilet under the U1", ko: "고가 철도 아래의 명물 버거"}
  - id: konnopkes-imbiss
    name: Konnopke's Imbiss
    nameKo: 코노프케 임비스
    kind: restaurant
    lat: 52.54056
    lng: 13.41212
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "East Berlin's sausage stand, since 1930", ko: "1930년부터 이어 온 소시지 노점"}
  - id: prater-garten
    name: Prater Garten
    nameKo: 프라터 가르텐
    kind: bar
    lat: 52.5402
    lng: 13.4098
    visitMinutes: 60
    description: {en: "The city's oldest beer garden", ko: "베를린에서 가장 오래된 비어 가든"}
  - id: the-barn
    name: The Barn
    nameKo: 더 반
    kind: cafe
    lat: 52.52744
    lng: 13.39814
    visitMinutes: 30
    description: {en: "Light-roast coffee from a local roaster", ko: "베를린 스페셜티 커피의 대표"}
  - id: kadewe
    name: KaDeWe
    nameKo: 카데베 백화점
    kind: departmentStore
    lat: 52.50167
    lng: 13.34111
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "Go up to the sixth-floor food hall", ko: "6층 식품관이 유명한 백화점"}
  - id: kurfurstendamm
    name: Kurfürstendamm
    nameKo: 쿠담 거리
    kind: shoppingStreet
    lat: 52.50083
    lng: 13.31278
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "West Berlin's grand shopping boulevard", ko: "서베를린의 대표 쇼핑 대로"}
  - id: hackesche-hofe
    name: Hackesche Höfe
    nameKo: 하케셰 회페
    kind: shoppingStreet
    lat: 52.52417
    lng: 13.40222
    visitMinutes: 45
    description: {en: "Eight tiled courtyards of small labels", ko: "작은 가게가 숨은 여덟 개의 안뜰"}
  - id: mauerpark-flea-market
    name: Mauerpark Flea Market
    nameKo: 마우어파크 벼룩시장
    kind: market
    lat: 52.54361
    lng: 13.40333
    visitMinutes: 90
    closedOn: [mon, tue, wed, thu, fri, sat]
    description: {en: "Sunday vintage stalls and karaoke", ko: "일요일마다 열리는 빈티지 장터"}
  - id: dussmann
    name: Dussmann
    nameKo: 두스만
    kind: store
    lat: 52.51836
    lng: 13.389
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Five floors of books and music, open late", ko: "밤늦게까지 여는 5층짜리 서점"}
