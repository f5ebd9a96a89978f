id: oxford
name: Oxford
nameKo: 옥스퍼드
localName: Oxford
aliases: [옥스포드]
country: GB
area: western
lat: 51.7534
lng: -1.256
timezone: Europe/London
rank: 108
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: old-town
palette: golden
description:
  en: Golden colleges hide lawns, libraries and Harry Potter staircases. Climb a tower for the spires.
  ko: 황금빛 칼리지마다 정원과 도서관이 숨어 있어요. 해리 포터 촬영지도 곳곳에 있어요.
activities:
  - {en: Christ Church, ko: 크라이스트 처치}
  - {en: Bodleian Library, ko: 보들리언 도서관}
  - {en: Punting, ko: 펀팅}
nearby:
  - {name: Blenheim Palace, nameKo: 블레넘 궁전, lat: 51.8414, lng: -1.361, travelMinutes: 35}
  - {name: Bicester Village, nameKo: 비스터 빌리지, lat: 51.8925, lng: -1.1561, travelMinutes: 15}
  - {name: Bibury, nameKo: 바이버리, lat: 51.759, lng: -1.8322, travelMinutes: 55}
passInfo:
  mainStation: Oxford
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: christ-church
    name: Christ Church
    nameKo: 크라이스트 처치
    kind: landmark
    lat: 51.7502
    lng: -1.25585
    visitMinutes: 90
    bookAhead: true
    description: {en: "The hall and stairs that inspired Hogwarts", ko: "호그와트의 모델이 된 식당과 계단"}
  - id: bodleian-library
    name: Bodleian Library
    nameKo: 보들리언 도서관
    kind: landmark
    lat: 51.75397
    lng: -1.25514
    visitMinutes: 60
    bookAhead: true
    description: {en: "Tours reach the medieval reading room", ko: "투어로 보는 중세 열람실"}
  - id: radcliffe-camera
    name: Radcliffe Camera
    nameKo: 래드클리프 카메라
    kind: landmark
    lat: 51.7534
    lng: -1.254
    visitMinutes: 15
    description: {en: "The round library on every postcard", ko: "엽서에 나오는 원형 도서관"}
  - id: university-church
    name: University Church
    nameKo: 세인트 메리 교회
    kind: viewpoint
    lat: 51.7528
    lng: -1.25374
    visitMinutes: 30
    description: {en: "Its tower has the best view of the spires", ko: "첨탑 전망이 가장 좋은 탑"}
  - id: ashmolean-museum
    name: Ashmolean Museum
    nameKo: 애슈몰린 박물관
    kind: museum
    lat: 51.75556
    lng: -1.26056
    visitMinutes: 90
    description: {en: "Britain's first public museum, free", ko: "영국 최초의 공공 박물관"}
  - id: bridge-of-sighs
    name: Bridge of Sighs
    nameKo: 탄식의 다리
    kind: landmark
    lat: 51.75448
    lng: -1.25374
    visitMinutes: 10
    description: {en: "A covered link between two college halls", ko: "두 건물을 잇는 지붕 다리"}
  - id: magdalen-college
    name: Magdalen College
    nameKo: 모들린 칼리지
    kind: landmark
    lat: 51.75194
    lng: -1.24639
    visitMinutes: 60
    description: {en: "A deer park, and punts by the bridge", ko: "사슴 정원과 펀팅 선착장"}
  - id: pitt-rivers-museum
    name: Pitt Rivers Museum
    nameKo: 피트 리버스 박물관
    kind: museum
    lat: 51.75861
    lng: -1.255
    visitMinutes: 75
    description: {en: "Dim cases crammed with curiosities", ko: "진귀한 물건이 빼곡한 진열장"}
  - id: new-college
    name: New College
    nameKo: 뉴 칼리지
    kind: landmark
    lat: 51.75417
    lng: -1.25111
    visitMinutes: 45
    description: {en: "Cloisters seen in the Goblet of Fire", ko: "불의 잔에 나온 회랑"}
  - id: blenheim-palace
    name: Blenheim Palace
    nameKo: 블레넘 궁전
    kind: palace
    lat: 51.84136
    lng: -1.36095
    visitMinutes: 240
    isExcursion: true
    description: {en: "Churchill's Baroque birthplace", ko: "처칠이 태어난 바로크 궁전"}
  - id: bens-cookies
    name: Ben's Cookies
    nameKo: 벤스 쿠키
    kind: dessert
    lat: 51.75243
    lng: -1.2564
    visitMinutes: 20
    description: {en: "The very first stall, in the Covered Market", ko: "커버드 마켓 안의 1호점"}
  - id: the-grand-cafe
    name: The Grand Café
    nameKo: 그랜드 카페
    kind: cafe
    lat: 51.75238
    lng: -1.25042
    visitMinutes: 45
    description: {en: "Cream tea on an early coffee house's site", ko: "옛 커피하우스 자리의 크림 티"}
  - id: covered-market
    name: Covered Market
    nameKo: 커버드 마켓
    kind: market
    lat: 51.75277
    lng: -1.25674
    visitMinutes: 45
    description: {en: "Butchers, hatters and cakes since 1774", ko: "1774년에 문을 연 실내 시장"}
  - id: bicester-village
    name: Bicester Village
    nameKo: 비스터 빌리지
    kind: outlet
    lat: 51.8925
    lng: -1.1561
    visitMinutes: 240
    isExcursion: true
    description: {en: "Designer outlets 15 minutes away by train", ko: "기차로 15분 거리의 명품 아웃렛"}
