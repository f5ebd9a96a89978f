id: oslo
name: Oslo
nameKo: 오슬로
localName: Oslo
country: "NO"
area: northern
lat: 59.9127
lng: 10.7461
timezone: Europe/Oslo
rank: 51
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, nature, history]
scene: harbour
palette: sunrise
description:
  en: Walk up the opera's marble roof, then meet Munch next door. Forest and fjord are a tram ride away.
  ko: 오페라 하우스 지붕을 걷고 바로 옆에서 뭉크를 만나요. 숲과 피오르도 도심에서 가까워요.
activities:
  - {en: Munch Museum, ko: 뭉크 미술관}
  - {en: Opera roof, ko: 오페라 하우스}
  - {en: Vigeland Park, ko: 비겔란 공원}
nearby:
  - {name: Drøbak, nameKo: 드뢰바크, lat: 59.6633, lng: 10.6297, travelMinutes: 50}
  - {name: Fredrikstad, nameKo: 프레드릭스타, lat: 59.2181, lng: 10.9298, travelMinutes: 70}
passInfo:
  mainStation: Oslo S
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and night trains need a reservation; local trains do not.
    ko: 장거리 열차와 야간열차는 예약이 필요하고 근교 열차는 예약 없이 타요.
places:
  - id: oslo-opera-house
    name: Oslo Opera House
    nameKo: 오슬로 오페라 하우스
    kind: theatre
    lat: 59.90694
    lng: 10.75361
    visitMinutes: 45
    description: {en: "Walk from the water up the marble roof", ko: "대리석 지붕 위를 걸어 올라가요"}
  - id: munch
    name: MUNCH
    nameKo: 뭉크 미술관
    kind: gallery
    lat: 59.90575
    lng: 10.75531
    visitMinutes: 120
    description: {en: "Three versions of The Scream take turns", ko: "세 점의 절규를 번갈아 전시해요"}
  - id: vigeland-park
    name: Vigeland Park
    nameKo: 비겔란 조각 공원
    kind: park
    lat: 59.92767
    lng: 10.69889
    visitMinutes: 90
    description: {en: "Over 200 sculptures on the human life cycle", ko: "인생을 새긴 200여 점의 조각"}
  - id: national-museum
    name: National Museum
    nameKo: 국립 미술관
    kind: gallery
    lat: 59.91163
    lng: 10.72924
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "The 1893 Scream and Norwegian landscapes", ko: "1893년 작 절규가 걸린 곳"}
  - id: akershus-fortress
    name: Akershus Fortress
    nameKo: 아케르스후스 요새
    kind: castle
    lat: 59.90661
    lng: 10.73625
    visitMinutes: 60
    description: {en: "Free ramparts above the harbour", ko: "항구를 내려다보는 중세 요새"}
  - id: oslo-city-hall
    name: Oslo City Hall
    nameKo: 오슬로 시청사
    kind: landmark
    lat: 59.91167
    lng: 10.73361
    visitMinutes: 40
    description: {en: "The muralled hall of the Peace Prize", ko: "노벨 평화상 시상식이 열리는 홀"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 노르웨이 왕궁
    kind: palace
    lat: 59.91691
    lng: 10.72757
    visitMinutes: 40
    description: {en: "An unfenced park; the guard changes at 13:30", ko: "담장 없는 왕궁과 근위병 교대식"}
  - id: fram-museum
    name: Fram Museum
    nameKo: 프람호 박물관
    kind: museum
    lat: 59.90333
    lng: 10.69944
    visitMinutes: 90
    description: {en: "Board Amundsen's polar ship", ko: "아문센의 극지 탐험선에 올라요"}
  - id: norsk-folkemuseum
    name: Norsk Folkemuseum
    nameKo: 노르웨이 민속 박물관
    kind: museum
    lat: 59.90691
    lng: 10.68596
    visitMinutes: 150
    description: {en: "A real stave church among log farms", ko: "목조 교회가 있는 야외 민속촌"}
  - id: aker-brygge
    name: Aker Brygge
    nameKo: 아케르 브뤼게
    kind: district
    lat: 59.9099
    lng: 10.7249
    visitMinutes: 60
    description: {en: "A boardwalk of restaurants on the fjord", ko: "피오르를 따라 걷는 식당가"}
  - id: holmenkollen-ski-jump
    name: Holmenkollen Ski Jump
    nameKo: 홀멘콜렌 스키 점프대
    kind: viewpoint
    lat: 59.96389
    lng: 10.66778
    visitMinutes: 90
    description: {en: "Look down the jump and over the fjord", ko: "점프대 꼭대기에서 보는 피오르"}
  - id: deichman-bjorvika
    name: Deichman Bjørvika
    nameKo: 다이크만 도서관
    kind: landmark
    lat: 59.9087
    lng: 10.7527
    visitMinutes: 40
    description: {en: "A luminous public library by the opera", ko: "오페라 옆의 빛 가득한 도서관"}
  - id: nobel-peace-center
    name: Nobel Peace Center
    nameKo: 노벨 평화 센터
    kind: museum
    lat: 59.91161
    lng: 10.73023
    visitMinutes: 60
    description: {en: "The laureates' stories, Kim Dae-jung's too", ko: "역대 평화상 수상자의 이야기"}
  - id: grunerlokka
    name: Grünerløkka
    nameKo: 그뤼네르뢰카
    kind: district
    lat: 59.92237
    lng: 10.75726
    visitMinutes: 60
    description: {en: "Coffee, vintage shops and riverside mills", ko: "커피와 빈티지 가게의 동네"}
  - id: astrup-fearnley-museum
    name: Astrup Fearnley Museum
    nameKo: 아스트루프 피언리 미술관
    kind: gallery
    lat: 59.90681
    lng: 10.72155
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Contemporary art under Renzo Piano's sail", ko: "렌초 피아노가 지은 현대 미술관"}
  - id: kon-tiki-museum
    name: Kon-Tiki Museum
    nameKo: 콘티키 박물관
    kind: museum
    lat: 59.90361
    lng: 10.69806
    visitMinutes: 60
    description: {en: "The balsa raft that crossed the Pacific", ko: "태평양을 건넌 뗏목"}
  - id: oslo-cathedral
    name: Oslo Cathedral
    nameKo: 오슬로 대성당
    kind: church
    lat: 59.91232
    lng: 10.74696
    visitMinutes: 20
    description: {en: "A painted ceiling above a Baroque pulpit", ko: "천장화가 가득한 바로크 성당"}
  - id: ekebergparken
    name: Ekebergparken
    nameKo: 에케베르그 공원
    kind: park
    lat: 59.8986
    lng: 10.75964
    visitMinutes: 75
    description: {en: "Sculpture woods on the hill of The Scream", ko: "절규의 배경이 된 언덕"}
  - id: damstredet
    name: Damstredet
    nameKo: 담스트레데
    kind: district
    lat: 59.9206
    lng: 10.7493
    visitMinutes: 20
    description: {en: "A cobbled lane of small wooden houses", ko: "작은 목조 집이 남은 자갈 골목"}
  - id: sognsvann
    name: Sognsvann
    nameKo: 송스반 호수
    kind: nature
    lat: 59.97528
    lng: 10.7275
    visitMinutes: 90
    description: {en: "A forest lake at the end of the metro", ko: "지하철 종점의 숲속 호수"}
  - id: storting
    name: Storting
    nameKo: 노르웨이 국회의사당
    kind: landmark
    lat: 59.91306
    lng: 10.74
    visitMinutes: 15
    description: {en: "Yellow brick and two lions on the main street", ko: "중심가의 노란 벽돌 의사당"}
  - id: mathallen
    name: Mathallen
    nameKo: 마트할렌
    kind: foodMarket
    lat: 59.9222
    lng: 10.75206
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Norwegian produce in an old ironworks", ko: "옛 주물 공장의 푸드 홀"}
  - id: fiskeriet
    name: Fiskeriet
    nameKo: 피스케리에
    kind: restaurant
    lat: 59.91459
    lng: 10.7495
    visitMinutes: 60
    description: {en: "Fish soup at a fishmonger's counter", ko: "생선 가게에서 먹는 피시 수프"}
  - id: tim-wendelboe
    name: Tim Wendelboe
    nameKo: 팀 윈들보
    kind: cafe
    lat: 59.92335
    lng: 10.75566
    visitMinutes: 30
    description: {en: "A world champion barista's light roasts", ko: "바리스타 챔피언의 로스터리"}
  - id: kaffistova
    name: Kaffistova
    nameKo: 카피스토바
    kind: restaurant
    lat: 59.91464
    lng: 10.7398
    visitMinutes: 60
    description: {en: "Meatballs and dumplings, canteen style", ko: "부담 없는 노르웨이 가정식"}
  - id: oslo-street-food
    name: Oslo Street Food
    nameKo: 오슬로 스트리트 푸드
    kind: foodMarket
    lat: 59.91584
    lng: 10.75084
    visitMinutes: 60
    description: {en: "Food stalls in a former bathhouse", ko: "옛 목욕탕을 고친 푸드 코트"}
  - id: engebret-cafe
    name: Engebret Café
    kind: restaurant
    lat: 59.90887
    lng: 10.7421
    visitMinutes: 90
    description: {en: "Reindeer and cod where Ibsen dined", ko: "입센이 다니던 1857년 식당"}
  - id: karl-johans-gate
    name: Karl Johans gate
    nameKo: 칼 요한 거리
    kind: shoppingStreet
    lat: 59.91306
    lng: 10.74083
    visitMinutes: 60
    description: {en: "The main street from station to palace", ko: "중앙역에서 왕궁까지의 중심가"}
  - id: steen-and-strom
    name: Steen & Strøm
    nameKo: 스텐 앤 스트룀
    kind: departmentStore
    lat: 59.9121
    lng: 10.7431
    visitMinutes: 60
    description: {en: "Nordic fashion in a store founded in 1797", ko: "1797년에 시작한 백화점"}
  - id: glasmagasinet
    name: GlasMagasinet
    nameKo: 글라스마가시네
    kind: departmentStore
    lat: 59.9133
    lng: 10.7457
    visitMinutes: 45
    description: {en: "Glassware and kitchen design", ko: "유리 공예와 주방용품"}
  - id: oslo-city
    name: Oslo City
    nameKo: 오슬로 시티
    kind: departmentStore
    lat: 59.9125
    lng: 10.7521
    visitMinutes: 60
    description: {en: "A practical mall opposite the station", ko: "중앙역 맞은편 쇼핑몰"}
