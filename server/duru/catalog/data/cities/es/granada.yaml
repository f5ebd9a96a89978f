id: granada
name: Granada
nameKo: 그라나다
localName: Granada
country: ES
area: southern
lat: 37.1761
lng: -3.5976
timezone: Europe/Madrid
rank: 23
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: castle
palette: sunset
description:
  en: The Alhambra glows red below the Sierra Nevada. In the bars, a tapa still comes free with each drink.
  ko: 설산을 등진 알람브라가 노을에 붉게 물들어요. 음료 한 잔마다 타파스가 따라 나와요.
activities:
  - {en: Alhambra, ko: 알람브라 궁전}
  - {en: Albaicín sunset, ko: 알바이신 노을}
  - {en: Tapas bars, ko: 타파스 투어}
nearby:
  - {name: Nerja, nameKo: 네르하, lat: 36.7455, lng: -3.8765, travelMinutes: 120}
  - {name: Guadix, nameKo: 과디스, lat: 37.2993, lng: -3.1392, travelMinutes: 60}
passInfo:
  mainStation: Granada
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: alhambra
    name: Alhambra
    nameKo: 알람브라 궁전
    kind: palace
    lat: 37.17634
    lng: -3.58821
    visitMinutes: 180
    bookAhead: true
    description: {en: "Nasrid Palace slots sell out; bring a passport", ko: "나스르 궁전은 예약과 여권 필수"}
  - id: generalife
    name: Generalife
    nameKo: 헤네랄리페
    kind: park
    lat: 37.17694
    lng: -3.58528
    visitMinutes: 60
    bookAhead: true
    description: {en: "The sultans' water gardens; Alhambra ticket", ko: "물소리 가득한 술탄의 여름 정원"}
  - id: san-nicolas-viewpoint
    name: San Nicolás Viewpoint
    nameKo: 산 니콜라스 전망대
    kind: viewpoint
    lat: 37.18133
    lng: -3.59253
    visitMinutes: 50
    description: {en: "The Alhambra at sunset, with guitars", ko: "기타 소리와 함께 보는 알람브라"}
  - id: albaicin
    name: Albaicín
    nameKo: 알바이신
    kind: district
    lat: 37.1817
    lng: -3.5983
    visitMinutes: 100
    description: {en: "Steep white lanes of the Moorish town", ko: "이슬람 시대의 하얀 언덕 마을"}
  - id: granada-cathedral
    name: Granada Cathedral
    nameKo: 그라나다 대성당
    kind: church
    lat: 37.17599
    lng: -3.59904
    visitMinutes: 45
    description: {en: "A soaring white Renaissance nave", ko: "새하얀 기둥의 르네상스 성당"}
  - id: royal-chapel
    name: Royal Chapel
    nameKo: 왕실 예배당
    kind: church
    lat: 37.1763
    lng: -3.5987
    visitMinutes: 40
    description: {en: "Tombs of Isabella and Ferdinand", ko: "이사벨 여왕 부부의 무덤"}
  - id: sacromonte
    name: Sacromonte
    nameKo: 사크로몬테
    kind: district
    lat: 37.18313
    lng: -3.58432
    visitMinutes: 90
    description: {en: "Cave homes where flamenco is danced", ko: "동굴 집에서 보는 플라멩코"}
  - id: carrera-del-darro
    name: Carrera del Darro
    nameKo: 다로 강변길
    kind: district
    lat: 37.17822
    lng: -3.59268
    visitMinutes: 40
    description: {en: "Stone bridges below the Alhambra", ko: "알람브라 아래 돌다리 산책길"}
  - id: palace-of-charles-v
    name: Palace of Charles V
    nameKo: 카를로스 5세 궁전
    kind: palace
    lat: 37.17694
    lng: -3.58944
    visitMinutes: 30
    description: {en: "A round courtyard, free to enter", ko: "무료로 보는 원형 안뜰"}
  - id: san-miguel-alto
    name: San Miguel Alto
    nameKo: 산 미겔 알토 전망대
    kind: viewpoint
    lat: 37.18422
    lng: -3.58769
    visitMinutes: 50
    description: {en: "The highest, widest view of the city", ko: "가장 높은 곳에서 보는 노을"}
  - id: san-jeronimo-monastery
    name: San Jerónimo Monastery
    nameKo: 산 헤로니모 수도원
    kind: church
    lat: 37.17911
    lng: -3.60438
    visitMinutes: 40
    description: {en: "Orange cloister and a towering altarpiece", ko: "오렌지 회랑과 거대한 제단"}
  - id: san-juan-de-dios
    name: San Juan de Dios
    nameKo: 산 후안 데 디오스 성당
    kind: church
    lat: 37.18063
    lng: -3.60302
    visitMinutes: 30
    description: {en: "Baroque gold from floor to dome", ko: "바닥부터 돔까지 온통 금빛"}
  - id: la-cartuja
    name: La Cartuja
    nameKo: 카르투하 수도원
    kind: church
    lat: 37.19192
    lng: -3.59953
    visitMinutes: 50
    description: {en: "A sacristy like whipped stucco", ko: "화려함의 끝을 보여 주는 성구실"}
  - id: el-banuelo
    name: El Bañuelo
    nameKo: 엘 바뉴엘로
    kind: ruins
    lat: 37.17844
    lng: -3.59295
    visitMinutes: 20
    description: {en: "Arab baths lit by star-shaped holes", ko: "별 모양 채광창의 아랍 목욕탕"}
  - id: carmen-de-los-martires
    name: Carmen de los Mártires
    nameKo: 카르멘 데 로스 마르티레스
    kind: park
    lat: 37.17307
    lng: -3.58679
    visitMinutes: 45
    description: {en: "Free gardens with peacocks", ko: "공작이 거니는 무료 정원"}
  - id: corral-del-carbon
    name: Corral del Carbón
    nameKo: 코랄 델 카르본
    kind: landmark
    lat: 37.17493
    lng: -3.59798
    visitMinutes: 15
    description: {en: "A 14th-century merchants' inn", ko: "14세기 상인들의 숙소"}
  - id: sacromonte-abbey
    name: Sacromonte Abbey
    nameKo: 사크로몬테 수도원
    kind: church
    lat: 37.18305
    lng: -3.57712
    visitMinutes: 60
    description: {en: "Holy caves above the Darro valley", ko: "계곡 위 동굴 성지"}
  - id: dar-al-horra
    name: Dar al-Horra
    nameKo: 다르 알 오라 궁전
    kind: palace
    lat: 37.18165
    lng: -3.59636
    visitMinutes: 30
    description: {en: "Home of the last sultan's mother", ko: "마지막 술탄의 어머니가 살던 집"}
  - id: madrasah
    name: Madrasah
    nameKo: 마드라사
    kind: landmark
    lat: 37.17606
    lng: -3.59827
    visitMinutes: 20
    description: {en: "A jewel of a prayer room by the chapel", ko: "이슬람 학교의 정교한 기도실"}
  - id: science-park
    name: Science Park
    nameKo: 과학 공원
    kind: museum
    lat: 37.16258
    lng: -3.60615
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Hands-on halls and a butterfly house", ko: "아이와 가기 좋은 체험 과학관"}
  - id: bodegas-castaneda
    name: Bodegas Castañeda
    nameKo: 보데가스 카스타녜다
    kind: bar
    lat: 37.17683
    lng: -3.59699
    visitMinutes: 45
    description: {en: "Vermouth from the barrel, tapas free", ko: "오크통 베르무트와 무료 타파스"}
  - id: los-diamantes
    name: Los Diamantes
    nameKo: 로스 디아만테스
    kind: bar
    lat: 37.1766
    lng: -3.59595
    visitMinutes: 45
    description: {en: "Fried fish with every beer", ko: "맥주마다 나오는 해산물 튀김"}
  - id: cafe-futbol
    name: Café Fútbol
    nameKo: 카페 풋볼
    kind: cafe
    lat: 37.17203
    lng: -3.59679
    visitMinutes: 40
    description: {en: "Churros and chocolate since 1922", ko: "1922년부터 튀긴 추로스"}
  - id: bar-poe
    name: Bar Poë
    nameKo: 바 포에
    kind: bar
    lat: 37.17438
    lng: -3.60344
    visitMinutes: 45
    description: {en: "Choose your own spicy free tapa", ko: "골라 먹는 매콤한 무료 타파스"}
  - id: teteria-abaco-te
    name: Tetería Ábaco Té
    kind: cafe
    lat: 37.17856
    lng: -3.59684
    visitMinutes: 40
    description: {en: "Mint tea on an Albaicín roof", ko: "알바이신 옥상의 민트 차"}
  - id: om-kalsum
    name: Om Kalsum
    kind: bar
    lat: 37.17411
    lng: -3.60335
    visitMinutes: 45
    description: {en: "Moroccan tapas with each drink", ko: "음료에 딸려 나오는 모로코 타파스"}
  - id: los-italianos
    name: Los Italianos
    nameKo: 로스 이탈리아노스
    kind: dessert
    lat: 37.17624
    lng: -3.59763
    visitMinutes: 20
    description: {en: "Cassata ice cream since 1936", ko: "1936년부터 만든 아이스크림"}
  - id: alcaiceria
    name: Alcaicería
    nameKo: 알카이세리아
    kind: market
    lat: 37.17589
    lng: -3.59839
    visitMinutes: 45
    description: {en: "Lamps and inlay in the old silk bazaar", ko: "옛 비단 시장의 등과 공예품"}
  - id: caldereria-nueva
    name: Calderería Nueva
    nameKo: 칼데레리아 누에바
    kind: shoppingStreet
    lat: 37.17781
    lng: -3.59722
    visitMinutes: 40
    description: {en: "Tea houses and Moroccan crafts", ko: "찻집이 늘어선 아랍 거리"}
  - id: calle-mesones
    name: Calle Mesones
    nameKo: 메소네스 거리
    kind: shoppingStreet
    lat: 37.17454
    lng: -3.6004
    visitMinutes: 45
    description: {en: "Pedestrian street of shoes and fashion", ko: "신발과 옷 가게의 보행자 거리"}
  - id: el-corte-ingles
    name: El Corte Inglés
    nameKo: 엘 코르테 잉글레스
    kind: departmentStore
    lat: 37.1706
    lng: -3.5976
    visitMinutes: 60
    description: {en: "Department store with a supermarket below", ko: "지하에 슈퍼가 있는 백화점"}
