id: gdansk
name: Gdańsk
nameKo: 그단스크
localName: Gdańsk
aliases: [그다인스크, Danzig]
country: PL
area: central
lat: 54.3487
lng: 18.6532
timezone: Europe/Warsaw
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, food, shopping]
scene: harbour
palette: golden
description:
  en: Tall merchants' houses and amber shops line the waterfront. Solidarity began in the shipyard next door.
  ko: 운하를 따라 상인의 집과 호박 가게가 늘어서 있어요. 자유 노조 운동이 시작된 항구예요.
activities:
  - {en: Long Market, ko: 드우기 광장}
  - {en: WWII Museum, ko: "2차 대전 박물관"}
  - {en: Amber street, ko: 호박 거리}
nearby:
  - {name: Sopot, nameKo: 소포트, lat: 54.4443, lng: 18.5657, travelMinutes: 18}
  - {name: Malbork, nameKo: 말보르크, lat: 54.0361, lng: 19.0306, travelMinutes: 30}
passInfo:
  mainStation: Gdańsk Główny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: berlin-gdansk-train
    mode: train
    operatorId: pkp-intercity
    service: EC
    calls: {berlin: 0, gdansk: 345}
    fareEur: 40
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
places:
  - id: long-market
    name: Long Market
    nameKo: 드우기 광장
    kind: square
    lat: 54.34856
    lng: 18.65338
    visitMinutes: 45
    description: {en: "Neptune's fountain among painted gables", ko: "넵튠 분수와 화려한 상인의 집"}
  - id: st-marys-church
    name: St Mary's Church
    nameKo: 성모 마리아 성당
    kind: church
    lat: 54.34984
    lng: 18.6535
    visitMinutes: 60
    description: {en: "A brick giant with 400 tower steps", ko: "400계단 탑의 거대한 벽돌 성당"}
  - id: museum-of-the-second-world-war
    name: Museum of the Second World War
    nameKo: 제2차 세계 대전 박물관
    kind: museum
    lat: 54.35583
    lng: 18.66056
    visitMinutes: 180
    closedOn: [mon]
    description: {en: "The war as civilians lived it", ko: "민간인의 눈으로 본 전쟁"}
  - id: european-solidarity-centre
    name: European Solidarity Centre
    nameKo: 유럽 연대 센터
    kind: museum
    lat: 54.36123
    lng: 18.64942
    visitMinutes: 120
    description: {en: "The shipyard strike that shook communism", ko: "공산 정권을 흔든 조선소 파업"}
  - id: the-crane
    name: The Crane
    nameKo: 목조 크레인
    localName: Żuraw
    kind: landmark
    lat: 54.35056
    lng: 18.6575
    visitMinutes: 30
    description: {en: "A medieval port crane, worked by treadwheel", ko: "사람이 밟아 돌리던 중세 기중기"}
  - id: artus-court
    name: Artus Court
    nameKo: 아르투스 궁정
    kind: museum
    lat: 54.3488
    lng: 18.65337
    visitMinutes: 40
    description: {en: "The merchants' hall and its 10 m stove", ko: "10m 타일 난로가 있는 상인 회관"}
  - id: pierogarnia-mandu
    name: Pierogarnia Mandu
    nameKo: 피에로가르니아 만두
    kind: restaurant
    lat: 54.35381
    lng: 18.64668
    visitMinutes: 75
    description: {en: "Handmade dumplings, Korean ones too", ko: "한국식 만두도 있는 피에로기집"}
  - id: gdanski-bowke
    name: Gdański Bowke
    nameKo: 그단스키 보프케
    kind: restaurant
    lat: 54.34913
    lng: 18.65625
    visitMinutes: 75
    description: {en: "Baltic fish on the waterfront", ko: "운하 앞에서 먹는 발트해 생선"}
  - id: mariacka-street
    name: Mariacka Street
    nameKo: 마리아츠카 거리
    kind: shoppingStreet
    lat: 54.3496
    lng: 18.6558
    visitMinutes: 40
    description: {en: "Amber workshops under stone porches", ko: "호박 공방이 늘어선 돌길"}
  - id: market-hall
    name: Market Hall
    nameKo: 할라 타르고바
    kind: market
    lat: 54.3528
    lng: 18.652
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Food stalls in a red-brick hall", ko: "붉은 벽돌 건물 속 식료품 시장"}
