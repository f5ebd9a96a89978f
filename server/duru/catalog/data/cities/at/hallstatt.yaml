id: hallstatt
name: Hallstatt
nameKo: 할슈타트
localName: Hallstatt
aliases: [할슈타드, 할슈타트 호수]
country: AT
area: alps
lat: 47.5622
lng: 13.6493
timezone: Europe/Vienna
rank: 21
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: autumn
description:
  en: Timber houses cling to a ledge between mountain and lake. Stay the night to see it after the buses leave.
  ko: 산과 호수 사이 비탈에 나무 집들이 붙어 있어요. 하룻밤 묵으면 고요한 아침 호수를 만나요.
activities:
  - {en: Postcard viewpoint, ko: 엽서 전망 포인트}
  - {en: Salt mine, ko: 소금 광산}
  - {en: Five Fingers, ko: 파이브 핑거스}
nearby:
  - {name: Bad Ischl, nameKo: 바트이슐, lat: 47.7117, lng: 13.6231, travelMinutes: 45}
  - {name: Gosausee, nameKo: 고사우 호수, lat: 47.5325, lng: 13.497, travelMinutes: 45}
passInfo:
  mainStation: Hallstatt
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The ferry from the station to the village is paid separately.
    ko: 역에서 마을로 건너가는 배는 요금을 따로 내요.
places:
  - id: postcard-viewpoint
    name: Postcard Viewpoint
    nameKo: 할슈타트 엽서 전망 포인트
    kind: viewpoint
    lat: 47.5646
    lng: 13.65
    visitMinutes: 20
    description: {en: "The famous shot; people live here, so be quiet", ko: "엽서 속 그 풍경, 주택가라 조용히"}
  - id: market-square
    name: Market Square
    nameKo: 마르크트 광장
    localName: Marktplatz
    kind: square
    lat: 47.56242
    lng: 13.64935
    visitMinutes: 30
    description: {en: "Flowered houses round the Trinity column", ko: "꽃 장식 집들이 둘러싼 작은 광장"}
  - id: hallstatt-skywalk
    name: Hallstatt Skywalk
    nameKo: 할슈타트 스카이워크
    kind: viewpoint
    lat: 47.5611
    lng: 13.6431
    visitMinutes: 75
    description: {en: "A platform 350 m above the roofs", ko: "마을 350m 위로 뻗은 전망대"}
  - id: salt-mine
    name: Salt Mine
    nameKo: 할슈타트 소금 광산
    localName: Salzwelten Hallstatt
    kind: museum
    lat: 47.56217
    lng: 13.63925
    visitMinutes: 180
    bookAhead: true
    description: {en: "Miners' slides in a 7,000-year-old mine", ko: "미끄럼틀을 타는 7천 년 된 광산"}
  - id: five-fingers
    name: Five Fingers
    nameKo: 파이브 핑거스
    kind: viewpoint
    lat: 47.5283
    lng: 13.6919
    visitMinutes: 210
    isExcursion: true
    description: {en: "Five platforms over a 400 m drop", ko: "절벽 밖으로 뻗은 다섯 개의 전망대"}
  - id: lake-hallstatt
    name: Lake Hallstatt
    nameKo: 할슈타트 호수
    localName: Hallstätter See
    kind: nature
    lat: 47.57861
    lng: 13.66056
    visitMinutes: 60
    description: {en: "Rent an electric boat to see the whole village", ko: "전기 보트에서 바라보는 마을"}
  - id: bone-house
    name: Bone House
    nameKo: 납골당
    localName: Beinhaus
    kind: church
    lat: 47.5634
    lng: 13.6488
    visitMinutes: 20
    description: {en: "Some 600 skulls painted with flowers", ko: "꽃을 그려 넣은 두개골 600여 개"}
  - id: evangelical-church
    name: Evangelical Church
    nameKo: 루터 교회
    kind: church
    lat: 47.56271
    lng: 13.64953
    visitMinutes: 15
    description: {en: "The slim spire in every photograph", ko: "사진마다 나오는 호숫가 첨탑"}
  - id: dachstein-ice-cave
    name: Dachstein Ice Cave
    nameKo: 다흐슈타인 얼음 동굴
    kind: nature
    lat: 47.5348
    lng: 13.7186
    visitMinutes: 180
    isExcursion: true
    description: {en: "Frozen halls in summer; bring a jacket", ko: "여름에 여는 얼음 동굴, 겉옷 필수"}
  - id: hallstatt-museum
    name: Hallstatt Museum
    nameKo: 할슈타트 박물관
    kind: museum
    lat: 47.5619
    lng: 13.649
    visitMinutes: 60
    description: {en: "Finds that named an Iron Age culture", ko: "철기 시대 할슈타트 문화의 유물"}
  - id: braugasthof
    name: Bräugasthof
    nameKo: 브로이가스트호프
    kind: restaurant
    lat: 47.56087
    lng: 13.64804
    visitMinutes: 75
    description: {en: "Lake fish on a terrace at the water's edge", ko: "물가 테라스에서 먹는 호수 생선"}
  - id: cafe-derbl
    name: Café Derbl
    nameKo: 카페 데르블
    kind: cafe
    lat: 47.56251
    lng: 13.64928
    visitMinutes: 45
    description: {en: "Strudel and hot meals on the square", ko: "광장에서 먹는 슈트루델과 식사"}
  - id: maislinger
    name: Maislinger
    nameKo: 마이슬링거
    kind: bakery
    lat: 47.55769
    lng: 13.64691
    visitMinutes: 20
    description: {en: "Cream rolls from the village bakery", ko: "마을 빵집의 크림 롤"}
  - id: seestrasse
    name: Seestraße
    nameKo: 호숫가 거리
    kind: shoppingStreet
    lat: 47.5597
    lng: 13.6483
    visitMinutes: 30
    description: {en: "Salt, soap and woodwork along the shore", ko: "소금과 비누, 목공예품 가게"}
