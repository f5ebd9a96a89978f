id: rovaniemi
name: Rovaniemi
nameKo: 로바니에미
localName: Rovaniemi
aliases: [산타마을, Lapland]
country: FI
area: northern
lat: 66.5025
lng: 25.729
timezone: Europe/Helsinki
rank: 114
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 9, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: arctic
palette: dusk
description:
  en: Santa keeps office hours on the Arctic Circle. Huskies, reindeer and auroras wait in the forest.
  ko: 북극권 경계선에서 산타를 만날 수 있어요. 눈 덮인 숲에서 허스키 썰매와 오로라를 즐겨요.
activities:
  - {en: Santa Claus Village, ko: 산타 마을}
  - {en: Husky sledding, ko: 허스키 썰매}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Ranua, nameKo: 라누아, lat: 65.944, lng: 26.466, travelMinutes: 70}
  - {name: Kemi, nameKo: 케미, lat: 65.736, lng: 24.564, travelMinutes: 85}
passInfo:
  mainStation: Rovaniemi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seats are optional on VR day trains; cabins on Lapland night trains must be reserved.
    ko: VR 주간 열차의 좌석 예약은 선택이고, 라플란드 야간열차 침대칸은 예약이 필요해요.
places:
  - id: santa-claus-village
    name: Santa Claus Village
    nameKo: 산타클로스 마을
    kind: amusement
    lat: 66.54354
    lng: 25.84651
    visitMinutes: 210
    description: {en: "Meet Santa and cross the Arctic Circle", ko: "산타를 만나고 북극선을 넘어요"}
  - id: arktikum
    name: Arktikum
    nameKo: 아르크티쿰
    kind: museum
    lat: 66.5076
    lng: 25.72541
    visitMinutes: 120
    description: {en: "Arctic life under a long glass finger", ko: "유리 터널 속 북극 박물관"}
  - id: santapark
    name: SantaPark
    nameKo: 산타 파크
    kind: amusement
    lat: 66.54361
    lng: 25.84444
    visitMinutes: 150
    description: {en: "An elf school in a cavern, open seasonally", ko: "시즌에만 여는 동굴 속 요정 학교"}
  - id: ounasvaara
    name: Ounasvaara
    nameKo: 오우나스바라
    kind: nature
    lat: 66.50722
    lng: 25.7825
    visitMinutes: 120
    description: {en: "Ski trails and a lookout beside the town", ko: "시내 옆 스키장과 전망 언덕"}
  - id: ranua-wildlife-park
    name: Ranua Wildlife Park
    nameKo: 라누아 동물원
    kind: park
    lat: 65.94222
    lng: 26.46833
    visitMinutes: 270
    isExcursion: true
    description: {en: "Lynx and wolverines along a forest boardwalk", ko: "숲길에서 만나는 북극 동물"}
  - id: korundi
    name: Korundi
    nameKo: 코룬디 문화관
    kind: gallery
    lat: 66.5015
    lng: 25.71928
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Northern art in a former bus depot", ko: "버스 차고를 고친 미술관"}
  - id: lumberjacks-candle-bridge
    name: Lumberjack's Candle Bridge
    nameKo: 촛불 다리
    kind: landmark
    lat: 66.50278
    lng: 25.74319
    visitMinutes: 15
    description: {en: "A flame-like light tops the pylon", ko: "꼭대기에 불빛이 켜지는 다리"}
  - id: rovaniemi-church
    name: Rovaniemi Church
    nameKo: 로바니에미 교회
    kind: church
    lat: 66.49467
    lng: 25.72882
    visitMinutes: 20
    description: {en: "A fresco sets the gospel in Lapland", ko: "라플란드를 그린 제단 벽화"}
  - id: nili
    name: Nili
    nameKo: 닐리
    kind: restaurant
    lat: 66.50193
    lng: 25.73431
    visitMinutes: 90
    bookAhead: true
    description: {en: "Sautéed reindeer among antlers and hides", ko: "라플란드식 순록 볶음"}
  - id: sampokeskus
    name: Sampokeskus
    nameKo: 삼포케스쿠스
    kind: departmentStore
    lat: 66.5018
    lng: 25.72995
    visitMinutes: 45
    description: {en: "A central mall for forgotten winter layers", ko: "방한용품을 사기 좋은 쇼핑몰"}
