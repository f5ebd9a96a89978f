id: split
name: Split
nameKo: 스플리트
localName: Split
aliases: [스플릿]
country: HR
area: southern
lat: 43.5081
lng: 16.4402
timezone: Europe/Zagreb
rank: 37
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, nightlife]
scene: harbour
palette: golden
description:
  en: People still live inside a Roman emperor's palace. Ferries leave for the islands from the palm-lined front.
  ko: 로마 황제의 궁전 안에 지금도 사람들이 살아요. 야자수 늘어선 항구에서 섬으로 배가 떠나요.
activities:
  - {en: Diocletian's Palace, ko: 디오클레티아누스 궁전}
  - {en: Riva promenade, ko: 리바 거리}
  - {en: Marjan Hill, ko: 마르얀 언덕}
nearby:
  - {name: Trogir, nameKo: 트로기르, lat: 43.5167, lng: 16.2508, travelMinutes: 40}
  - {name: Hvar, nameKo: 흐바르, lat: 43.1725, lng: 16.4428, travelMinutes: 65}
  - {name: Šibenik, nameKo: 시베니크, lat: 43.7356, lng: 15.8906, travelMinutes: 95}
passInfo:
  mainStation: Split
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains between Zagreb and Split and night trains need a reservation.
    ko: 자그레브-스플리트 열차와 야간열차는 예약이 필요해요.
places:
  - id: diocletians-palace
    name: Diocletian's Palace
    nameKo: 디오클레티아누스 궁전
    kind: ruins
    lat: 43.50806
    lng: 16.43833
    visitMinutes: 90
    description: {en: "A Roman palace that became the old town", ko: "구시가가 된 로마 황제의 궁전"}
  - id: cathedral-of-st-domnius
    name: Cathedral of St Domnius
    nameKo: 성 돔니우스 대성당
    kind: church
    lat: 43.50806
    lng: 16.44028
    visitMinutes: 45
    description: {en: "The emperor's tomb, with a bell tower to climb", ko: "황제의 영묘에 세운 성당과 종탑"}
  - id: peristyle
    name: Peristyle
    nameKo: 열주 광장
    localName: Peristil
    kind: square
    lat: 43.50819
    lng: 16.44014
    visitMinutes: 20
    description: {en: "Sit on the steps for evening music", ko: "저녁마다 음악이 흐르는 돌계단 광장"}
  - id: riva
    name: Riva
    nameKo: 리바 거리
    kind: district
    lat: 43.5077
    lng: 16.4385
    visitMinutes: 45
    description: {en: "Palms and café tables along the harbour", ko: "야자수와 노천카페의 해안 산책로"}
  - id: marjan-hill
    name: Marjan Hill
    nameKo: 마르얀 언덕
    kind: viewpoint
    lat: 43.50855
    lng: 16.40934
    visitMinutes: 90
    description: {en: "Fifteen minutes of steps to the harbour view", ko: "계단 15분이면 항구가 한눈에"}
  - id: gregory-of-nin
    name: Gregory of Nin
    nameKo: 그르구르 닌스키 동상
    kind: landmark
    lat: 43.50943
    lng: 16.44079
    visitMinutes: 10
    description: {en: "Rub the big toe for luck", ko: "엄지발가락을 만지며 소원을 빌어요"}
  - id: vestibule
    name: Vestibule
    nameKo: 베스티불
    kind: landmark
    lat: 43.50795
    lng: 16.44001
    visitMinutes: 10
    description: {en: "Klapa singers use the open dome's echo", ko: "뚫린 돔 아래 울리는 아카펠라"}
  - id: bacvice-beach
    name: Bačvice Beach
    nameKo: 바치비체 해변
    kind: beach
    lat: 43.50238
    lng: 16.44715
    visitMinutes: 120
    description: {en: "Shallow sand a short walk from the port", ko: "항구에서 걸어가는 얕은 모래 해변"}
  - id: klis-fortress
    name: Klis Fortress
    nameKo: 클리스 요새
    kind: castle
    lat: 43.56
    lng: 16.52389
    visitMinutes: 150
    isExcursion: true
    description: {en: "A ridge-top fort seen in Game of Thrones", ko: "왕좌의 게임에 나온 능선 위 요새"}
  - id: mestrovic-gallery
    name: Meštrović Gallery
    nameKo: 메슈트로비치 미술관
    kind: gallery
    lat: 43.50491
    lng: 16.41794
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "The sculptor's seaside villa", ko: "조각가가 지은 바닷가 저택"}
  - id: salona
    name: Salona
    nameKo: 살로나 유적
    kind: ruins
    lat: 43.53944
    lng: 16.48306
    visitMinutes: 120
    description: {en: "Remains of Roman Dalmatia's capital", ko: "로마 시대 달마티아의 수도"}
  - id: fife
    name: Fife
    nameKo: 피페
    kind: restaurant
    lat: 43.50764
    lng: 16.43367
    visitMinutes: 75
    description: {en: "Big plates of fish at shared tables", ko: "합석해서 먹는 푸짐한 생선 요리"}
  - id: konoba-marjan
    name: Konoba Marjan
    nameKo: 코노바 마르얀
    kind: restaurant
    lat: 43.50839
    lng: 16.43428
    visitMinutes: 75
    description: {en: "A small family tavern for grilled fish", ko: "가족이 하는 작은 생선 구이집"}
  - id: villa-spiza
    name: Villa Spiza
    nameKo: 빌라 스피자
    kind: restaurant
    lat: 43.5095
    lng: 16.43935
    visitMinutes: 75
    description: {en: "The menu follows the morning market", ko: "그날 장 본 재료로 만드는 요리"}
  - id: green-market
    name: Green Market
    nameKo: 그린 마켓
    kind: market
    lat: 43.50736
    lng: 16.44167
    visitMinutes: 45
    description: {en: "Figs and cherries by the palace's east wall", ko: "궁전 동문 밖의 과일 시장"}
  - id: marmontova
    name: Marmontova
    nameKo: 마르몬토바 거리
    kind: shoppingStreet
    lat: 43.50895
    lng: 16.43683
    visitMinutes: 40
    description: {en: "Marble-paved shopping down to the sea", ko: "바다로 이어지는 쇼핑 거리"}
