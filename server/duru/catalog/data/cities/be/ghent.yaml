id: ghent
name: Ghent
nameKo: 겐트
localName: Gent
aliases: [헨트, Gand]
country: BE
area: western
lat: 51.0543
lng: 3.722
timezone: Europe/Brussels
rank: 104
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: canal
palette: night
description:
  en: Three towers and a moated castle guard a lively student city. The quays are best after dark.
  ko: 세 개의 탑과 백작의 성이 있는 활기찬 대학 도시예요. 강변은 불이 켜진 뒤가 더 멋져요.
activities:
  - {en: Graslei, ko: 그라슬레이}
  - {en: Ghent Altarpiece, ko: 겐트 제단화}
  - {en: Gravensteen, ko: 그라벤스틴성}
nearby:
  - {name: Bruges, nameKo: 브뤼헤, lat: 51.2085, lng: 3.2247, travelMinutes: 25}
  - {name: Antwerp, nameKo: 안트베르펜, lat: 51.2205, lng: 4.4003, travelMinutes: 55}
passInfo:
  mainStation: Gent-Sint-Pieters
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
places:
  - id: graslei
    name: Graslei
    nameKo: 그라슬레이
    kind: district
    lat: 51.055
    lng: 3.72083
    visitMinutes: 45
    description: {en: "Guild houses mirrored in the old harbour", ko: "물에 비치는 길드 하우스"}
  - id: st-bavos-cathedral
    name: St Bavo's Cathedral
    nameKo: 성 바보 대성당
    kind: church
    lat: 51.05297
    lng: 3.72706
    visitMinutes: 75
    bookAhead: true
    description: {en: "Book a slot for Van Eyck's Mystic Lamb", ko: "반 에이크의 제단화는 예약하세요"}
  - id: gravensteen
    name: Gravensteen
    nameKo: 그라벤스틴성
    kind: castle
    lat: 51.05722
    lng: 3.72056
    visitMinutes: 90
    description: {en: "A moated castle with a comic audio guide", ko: "도심 한가운데의 백작의 성"}
  - id: belfry-of-ghent
    name: Belfry of Ghent
    nameKo: 겐트 종탑
    kind: viewpoint
    lat: 51.05389
    lng: 3.72528
    visitMinutes: 45
    description: {en: "A lift rises to the bells and the dragon", ko: "황금 용이 지키는 종탑"}
  - id: st-michaels-bridge
    name: St Michael's Bridge
    nameKo: 성 미카엘 다리
    kind: viewpoint
    lat: 51.05389
    lng: 3.72056
    visitMinutes: 15
    description: {en: "All three towers line up from here", ko: "세 탑이 한 줄로 보이는 다리"}
  - id: st-nicholas-church
    name: St Nicholas' Church
    nameKo: 성 니콜라스 성당
    kind: church
    lat: 51.05389
    lng: 3.72278
    visitMinutes: 20
    description: {en: "Blue-grey Scheldt Gothic", ko: "청회색 돌의 고딕 성당"}
  - id: patershol
    name: Patershol
    nameKo: 파테르스홀
    kind: district
    lat: 51.0581
    lng: 3.7228
    visitMinutes: 40
    description: {en: "Medieval lanes of small restaurants", ko: "작은 식당이 모인 중세 골목"}
  - id: korenmarkt
    name: Korenmarkt
    nameKo: 코렌마르크트
    kind: square
    lat: 51.05444
    lng: 3.72194
    visitMinutes: 20
    description: {en: "Terraces below the old post office", ko: "옛 우체국 앞의 중심 광장"}
  - id: vrijdagmarkt
    name: Vrijdagmarkt
    nameKo: 금요 광장
    kind: square
    lat: 51.05708
    lng: 3.72569
    visitMinutes: 20
    description: {en: "A market has met here for 800 years", ko: "800년째 장이 서는 광장"}
  - id: graffiti-street
    name: Graffiti Street
    nameKo: 그라피티 골목
    kind: district
    lat: 51.05546
    lng: 3.72463
    visitMinutes: 15
    description: {en: "An alley that is repainted every week", ko: "그림이 계속 바뀌는 골목"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 겐트 미술관
    kind: gallery
    lat: 51.03798
    lng: 3.72424
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Bosch, Ensor and the altarpiece restorers", ko: "보스와 앙소르의 작품"}
  - id: s-m-a-k
    name: S.M.A.K.
    nameKo: 스마크 현대 미술관
    kind: gallery
    lat: 51.03817
    lng: 3.72202
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Provocative post-war art", ko: "도발적인 현대 미술 컬렉션"}
  - id: stam
    name: STAM
    nameKo: 겐트 시립 박물관
    kind: museum
    lat: 51.04416
    lng: 3.71697
    visitMinutes: 90
    closedOn: [wed]
    description: {en: "Walk across an aerial photo of the city", ko: "바닥 항공 사진 위를 걷는 역사관"}
  - id: ghent-town-hall
    name: Ghent Town Hall
    nameKo: 겐트 시청사
    kind: landmark
    lat: 51.05453
    lng: 3.72527
    visitMinutes: 15
    description: {en: "Half Gothic, half Renaissance", ko: "절반은 고딕, 절반은 르네상스"}
  - id: st-peters-abbey
    name: St Peter's Abbey
    nameKo: 성 베드로 수도원
    kind: church
    lat: 51.04222
    lng: 3.72694
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "A hidden vineyard behind the cloister", ko: "포도밭이 숨어 있는 수도원"}
  - id: house-of-alijn
    name: House of Alijn
    nameKo: 알레인의 집
    kind: museum
    lat: 51.05751
    lng: 3.7235
    visitMinutes: 60
    closedOn: [wed]
    description: {en: "Everyday 20th-century life in an almshouse", ko: "20세기 일상을 모은 박물관"}
  - id: city-pavilion
    name: City Pavilion
    nameKo: 스타츠할
    kind: landmark
    lat: 51.05403
    lng: 3.72444
    visitMinutes: 10
    description: {en: "A bold timber roof between the towers", ko: "탑 사이의 현대식 목조 지붕"}
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 성 미카엘 성당
    kind: church
    lat: 51.05361
    lng: 3.71917
    visitMinutes: 20
    description: {en: "An unfinished tower and a Van Dyck", ko: "반다이크 그림이 있는 성당"}
  - id: citadelpark
    name: Citadelpark
    nameKo: 시타델 공원
    kind: park
    lat: 51.03722
    lng: 3.72167
    visitMinutes: 40
    description: {en: "Grottoes between the station and museums", ko: "역과 미술관 사이의 공원"}
  - id: old-st-elizabeth-beguinage
    name: Old St Elizabeth Beguinage
    nameKo: 성 엘리자베트 베긴회 구역
    kind: district
    lat: 51.057
    lng: 3.7123
    visitMinutes: 30
    description: {en: "Quiet lanes where lay sisters once lived", ko: "여성 공동체가 살던 조용한 골목"}
  - id: pakhuis
    name: Pakhuis
    nameKo: 파크하위스
    kind: restaurant
    lat: 51.05331
    lng: 3.72166
    visitMinutes: 75
    description: {en: "Oysters and waterzooi in an iron warehouse", ko: "옛 창고에서 먹는 바테르조이"}
  - id: du-progres
    name: Du Progrès
    kind: restaurant
    lat: 51.05458
    lng: 3.72229
    visitMinutes: 75
    description: {en: "Steak and Flemish stew on the Korenmarkt", ko: "광장의 스테이크와 플랑드르 스튜"}
  - id: frituur-jozef
    name: Frituur Jozef
    kind: restaurant
    lat: 51.0573
    lng: 3.7254
    visitMinutes: 20
    description: {en: "The old chip stand on the Vrijdagmarkt", ko: "금요 광장의 오래된 감자튀김집"}
  - id: soup-lounge
    name: Soup Lounge
    kind: restaurant
    lat: 51.0577
    lng: 3.72414
    visitMinutes: 30
    description: {en: "Soup, rolls and fruit for a few euros", ko: "저렴한 수프와 빵 한 끼"}
  - id: de-frietketel
    name: De Frietketel
    kind: restaurant
    lat: 51.0506
    lng: 3.7115
    visitMinutes: 30
    description: {en: "Students' favourite fries, with veggie stew", ko: "학생들이 줄 서는 감자튀김"}
  - id: dulle-griet
    name: Dulle Griet
    nameKo: 뒬러 흐리트
    kind: bar
    lat: 51.05727
    lng: 3.72411
    visitMinutes: 60
    description: {en: "Leave a shoe as deposit for the tall glass", ko: "신발을 맡기고 마시는 큰 잔 맥주"}
  - id: veldstraat
    name: Veldstraat
    nameKo: 펠트 거리
    kind: shoppingStreet
    lat: 51.05139
    lng: 3.72139
    visitMinutes: 60
    description: {en: "The main run of fashion chains", ko: "패션 매장이 모인 중심 거리"}
  - id: tierenteyn-verlent
    name: Tierenteyn-Verlent
    nameKo: 티렌테인 머스터드
    kind: store
    lat: 51.05572
    lng: 3.72222
    visitMinutes: 15
    description: {en: "Mustard ladled from a wooden barrel", ko: "나무통에서 떠 주는 머스터드"}
  - id: groentenmarkt
    name: Groentenmarkt
    nameKo: 흐룬턴마르크트
    kind: market
    lat: 51.05589
    lng: 3.72194
    visitMinutes: 20
    description: {en: "Carts sell cone-shaped cuberdon sweets", ko: "고깔 모양 젤리 퀴베르동 수레"}
  - id: kouter-flower-market
    name: Kouter Flower Market
    nameKo: 카우터르 꽃 시장
    kind: market
    lat: 51.05014
    lng: 3.72361
    visitMinutes: 30
    description: {en: "Flowers and oysters on Sunday morning", ko: "일요일 아침의 꽃과 굴"}
