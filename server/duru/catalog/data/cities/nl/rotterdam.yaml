id: rotterdam
name: Rotterdam
nameKo: 로테르담
localName: Rotterdam
country: NL
area: western
lat: 51.9225
lng: 4.4792
timezone: Europe/Amsterdam
rank: 103
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, food, nightlife]
scene: metropolis
palette: sunset
description:
  en: Rebuilt from rubble as an architects' playground. Tilted cubes face a market under a painted arch.
  ko: 전쟁의 폐허 위에 세운 현대 건축의 실험장이에요. 큐브 하우스와 마켓홀이 마주 보고 있어요.
activities:
  - {en: Cube Houses, ko: 큐브 하우스}
  - {en: Markthal, ko: 마켓홀}
  - {en: Kinderdijk windmills, ko: 킨더다이크 풍차}
nearby:
  - {name: Kinderdijk, nameKo: 킨더다이크, lat: 51.8858, lng: 4.6319, travelMinutes: 40}
  - {name: Delft, nameKo: 델프트, lat: 52.0116, lng: 4.359, travelMinutes: 12}
  - {name: Gouda, nameKo: 하우다, lat: 52.0117, lng: 4.7105, travelMinutes: 20}
passInfo:
  mainStation: Rotterdam Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar needs a reservation and Intercity direct via Schiphol a supplement; other NS trains need neither.
    ko: 유로스타는 예약이, 스히폴을 지나는 인터시티 다이렉트는 추가 요금이 필요해요. 다른 NS 열차는 그냥 타요.
places:
  - id: cube-houses
    name: Cube Houses
    nameKo: 큐브 하우스
    kind: landmark
    lat: 51.92021
    lng: 4.49048
    visitMinutes: 40
    description: {en: "Tilted yellow homes; one is open to visit", ko: "기울어진 노란 집, 한 채는 공개해요"}
  - id: erasmus-bridge
    name: Erasmus Bridge
    nameKo: 에라스무스 다리
    localName: Erasmusbrug
    kind: landmark
    lat: 51.90864
    lng: 4.48654
    visitMinutes: 30
    description: {en: "The white cable bridge known as the Swan", ko: "백조라 불리는 하얀 사장교"}
  - id: kinderdijk
    name: Kinderdijk
    nameKo: 킨더다이크
    kind: landmark
    lat: 51.88333
    lng: 4.63333
    visitMinutes: 210
    isExcursion: true
    description: {en: "Nineteen windmills, reached by waterbus", ko: "수상 버스로 가는 풍차 열아홉 기"}
  - id: depot-boijmans-van-beuningen
    name: Depot Boijmans Van Beuningen
    nameKo: 데포 보이만스
    kind: gallery
    lat: 51.91395
    lng: 4.47113
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "An art store inside a mirrored bowl", ko: "거울 그릇 모양의 개방형 수장고"}
  - id: euromast
    name: Euromast
    nameKo: 유로마스트
    kind: viewpoint
    lat: 51.90539
    lng: 4.46658
    visitMinutes: 60
    description: {en: "A 185 m tower over the port", ko: "항구를 내려다보는 185m 타워"}
  - id: rotterdam-centraal
    name: Rotterdam Centraal
    nameKo: 로테르담 중앙역
    kind: landmark
    lat: 51.9244
    lng: 4.4694
    visitMinutes: 15
    description: {en: "A steel roof that points into town", ko: "도심을 향해 뻗은 은빛 지붕"}
  - id: delfshaven
    name: Delfshaven
    nameKo: 델프스하번
    kind: district
    lat: 51.90536
    lng: 4.45408
    visitMinutes: 60
    description: {en: "The old harbour that escaped the bombs", ko: "폭격을 피한 옛 항구"}
  - id: oude-haven
    name: Oude Haven
    nameKo: 구항구
    kind: district
    lat: 51.91943
    lng: 4.49199
    visitMinutes: 30
    description: {en: "Barges and terraces below the Cube Houses", ko: "옛 배와 테라스가 있는 부두"}
  - id: kunsthal
    name: Kunsthal
    nameKo: 쿤스트할
    kind: gallery
    lat: 51.91078
    lng: 4.47344
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Changing shows in Rem Koolhaas's ramps", ko: "렘 콜하스가 지은 전시관"}
  - id: maritime-museum
    name: Maritime Museum
    nameKo: 해양 박물관
    kind: museum
    lat: 51.9175
    lng: 4.48189
    visitMinutes: 90
    description: {en: "Climb aboard ships in the museum harbour", ko: "배에 직접 올라 보는 박물관"}
  - id: laurenskerk
    name: Laurenskerk
    nameKo: 라우렌스 교회
    kind: church
    lat: 51.92139
    lng: 4.485
    visitMinutes: 30
    description: {en: "The only medieval building left in the centre", ko: "도심에 남은 유일한 중세 건물"}
  - id: ss-rotterdam
    name: SS Rotterdam
    nameKo: SS 로테르담
    kind: museum
    lat: 51.89778
    lng: 4.4734
    visitMinutes: 90
    description: {en: "A 1959 ocean liner to explore", ko: "1959년의 대서양 여객선"}
  - id: hotel-new-york
    name: Hotel New York
    nameKo: 호텔 뉴욕
    kind: landmark
    lat: 51.90414
    lng: 4.48449
    visitMinutes: 30
    description: {en: "Where emigrants boarded for America", ko: "미국행 이민선이 떠나던 건물"}
  - id: rotterdam-zoo
    name: Rotterdam Zoo
    nameKo: 블레이도르프 동물원
    kind: park
    lat: 51.92694
    lng: 4.45333
    visitMinutes: 180
    description: {en: "A large zoo with a shark tunnel", ko: "상어 터널이 있는 큰 동물원"}
  - id: nieuwe-instituut
    name: Nieuwe Instituut
    nameKo: 니우어 인스티튀트
    kind: museum
    lat: 51.91444
    lng: 4.47083
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Architecture shows and a 1930s model villa", ko: "건축과 디자인 전시관"}
  - id: de-rotterdam
    name: De Rotterdam
    nameKo: 더 로테르담
    kind: landmark
    lat: 51.90667
    lng: 4.48806
    visitMinutes: 15
    description: {en: "Koolhaas's stacked vertical city", ko: "상자를 어긋나게 쌓은 수직 도시"}
  - id: van-nelle-factory
    name: Van Nelle Factory
    nameKo: 판넬레 공장
    kind: landmark
    lat: 51.92278
    lng: 4.43361
    visitMinutes: 60
    bookAhead: true
    description: {en: "A World Heritage factory of glass and steel", ko: "세계유산이 된 유리 공장"}
  - id: het-park
    name: Het Park
    nameKo: 헷 파크
    kind: park
    lat: 51.90694
    lng: 4.47028
    visitMinutes: 40
    description: {en: "English-style lawns under the Euromast", ko: "유로마스트 아래의 잔디 공원"}
  - id: rotterdam-city-hall
    name: Rotterdam City Hall
    nameKo: 로테르담 시청사
    kind: landmark
    lat: 51.92278
    lng: 4.47972
    visitMinutes: 15
    description: {en: "One of the few survivors of the 1940 bombing", ko: "1940년 폭격을 견딘 건물"}
  - id: wereldmuseum
    name: Wereldmuseum
    nameKo: 세계 박물관
    kind: museum
    lat: 51.90778
    lng: 4.48028
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "What sailors brought home, by the river", ko: "뱃사람들이 모은 세계의 유물"}
  - id: markthal
    name: Markthal
    nameKo: 마켓홀
    kind: foodMarket
    lat: 51.91977
    lng: 4.48626
    visitMinutes: 60
    description: {en: "Food stalls under a giant fruit mural", ko: "거대한 과일 천장화 아래의 시장"}
  - id: witte-de-withstraat
    name: Witte de Withstraat
    nameKo: 비테 더 비트 거리
    kind: foodStreet
    lat: 51.91556
    lng: 4.47722
    visitMinutes: 60
    description: {en: "The street for bars and late dinners", ko: "바와 식당이 모인 예술 거리"}
  - id: dudok
    name: Dudok
    nameKo: 두독
    kind: cafe
    lat: 51.92133
    lng: 4.48275
    visitMinutes: 45
    description: {en: "The city's favourite apple pie", ko: "로테르담 사람들의 애플파이"}
  - id: little-v
    name: Little V
    kind: restaurant
    lat: 51.92189
    lng: 4.48489
    visitMinutes: 75
    description: {en: "Vietnamese sharing plates by the church", ko: "교회 옆의 베트남 요리"}
  - id: bierhandel-de-pijp
    name: Bierhandel De Pijp
    kind: restaurant
    lat: 51.9161
    lng: 4.4675
    visitMinutes: 75
    description: {en: "Long shared tables in an 1898 tavern", ko: "긴 식탁에 함께 앉는 오래된 식당"}
  - id: cafe-de-witte-aap
    name: Café De Witte Aap
    kind: bar
    lat: 51.91527
    lng: 4.47631
    visitMinutes: 60
    description: {en: "A small bar that spills onto the street", ko: "거리까지 북적이는 작은 바"}
  - id: bertmans
    name: Bertmans
    kind: restaurant
    lat: 51.92101
    lng: 4.4747
    visitMinutes: 60
    description: {en: "Vegetable-led brunch all day", ko: "채소가 풍성한 브런치"}
  - id: binnenrotte-market
    name: Binnenrotte Market
    nameKo: 비넨로테 시장
    kind: market
    lat: 51.922
    lng: 4.48675
    visitMinutes: 60
    description: {en: "A huge open-air market on Tuesday and Saturday", ko: "화요일과 토요일의 대형 노천 시장"}
  - id: lijnbaan
    name: Lijnbaan
    nameKo: 레인반
    kind: shoppingStreet
    lat: 51.92111
    lng: 4.47667
    visitMinutes: 60
    description: {en: "A pioneering car-free street from 1953", ko: "1953년에 만든 보행자 쇼핑가"}
  - id: koopgoot
    name: Koopgoot
    nameKo: 코프호트
    kind: shoppingStreet
    lat: 51.9201
    lng: 4.479
    visitMinutes: 45
    description: {en: "A sunken arcade of high-street brands", ko: "반지하로 이어지는 브랜드 상가"}
  - id: de-groene-passage
    name: De Groene Passage
    kind: store
    lat: 51.92387
    lng: 4.48813
    visitMinutes: 30
    description: {en: "Organic food and fair-trade shops together", ko: "유기농과 공정 무역 가게 모음"}
