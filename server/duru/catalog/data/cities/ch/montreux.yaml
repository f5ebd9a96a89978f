id: montreux
name: Montreux
nameKo: 몽트뢰
localName: Montreux
aliases: [몽트뢔, 몽트뢰 리비에라]
country: CH
area: alps
lat: 46.4335
lng: 6.9113
timezone: Europe/Zurich
rank: 91
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [romance, nature, history]
scene: alpine-lake
palette: sunset
description:
  en: A flowered lakeside path leads to Chillon Castle. Freddie Mercury recorded here, and July brings the jazz festival.
  ko: 꽃이 핀 호숫가 길이 시옹성까지 이어져요. 프레디 머큐리가 사랑한 재즈 축제의 도시예요.
activities:
  - {en: Chillon Castle, ko: 시옹성}
  - {en: Lakeside walk, ko: 호숫가 산책}
  - {en: GoldenPass train, ko: 골든패스 열차}
nearby:
  - {name: Vevey, nameKo: 브베, lat: 46.4603, lng: 6.8428, travelMinutes: 7}
  - {name: Gruyères, nameKo: 그뤼에르, lat: 46.584, lng: 7.0825, travelMinutes: 75}
passInfo:
  mainStation: Montreux
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: No reservation is required; one is recommended on the GoldenPass Express.
    ko: 예약 없이 탈 수 있고 골든패스 익스프레스는 예약을 권해요.
  benefits:
    en: The Swiss Travel Pass covers the lake boats and Chillon Castle.
    ko: 스위스 트래블 패스로 유람선과 시옹성을 무료로 이용해요.
places:
  - id: chillon-castle
    name: Chillon Castle
    nameKo: 시옹성
    kind: castle
    lat: 46.41417
    lng: 6.9275
    visitMinutes: 120
    description: {en: "Byron carved his name in the lakeside dungeon", ko: "바이런의 시로 유명한 호수 위의 성"}
  - id: freddie-mercury-statue
    name: Freddie Mercury Statue
    nameKo: 프레디 머큐리 동상
    kind: landmark
    lat: 46.43212
    lng: 6.90917
    visitMinutes: 15
    description: {en: "Fist raised toward the lake", ko: "호수를 향해 주먹을 치켜든 동상"}
  - id: queen-the-studio-experience
    name: "Queen: The Studio Experience"
    nameKo: 퀸 스튜디오
    kind: museum
    lat: 46.4297
    lng: 6.91184
    visitMinutes: 45
    description: {en: "Mix a track in the band's old studio, free", ko: "퀸이 녹음하던 스튜디오, 무료"}
  - id: rochers-de-naye
    name: Rochers-de-Naye
    nameKo: 로셰 드 네
    kind: ride
    lat: 46.4317
    lng: 6.9761
    visitMinutes: 210
    isExcursion: true
    description: {en: "A cog railway to 2,000 m above the lake", ko: "톱니 열차로 오르는 호수 전망대"}
  - id: lavaux-vineyards
    name: Lavaux Vineyards
    nameKo: 라보 포도밭
    kind: nature
    lat: 46.499
    lng: 6.71
    visitMinutes: 210
    isExcursion: true
    description: {en: "Terraces of Chasselas, a short train away", ko: "기차로 금방 닿는 계단식 포도밭"}
  - id: chaplins-world
    name: Chaplin's World
    nameKo: 채플린 월드
    kind: museum
    lat: 46.47581
    lng: 6.85217
    visitMinutes: 150
    description: {en: "His manor and rebuilt film sets", ko: "채플린의 저택과 영화 세트"}
  - id: glion
    name: Glion
    nameKo: 글리옹
    kind: viewpoint
    lat: 46.43278
    lng: 6.92583
    visitMinutes: 60
    description: {en: "A balcony village above Chillon", ko: "시옹성이 내려다보이는 언덕 마을"}
  - id: territet
    name: Territet
    nameKo: 테리테
    kind: district
    lat: 46.4245
    lng: 6.92475
    visitMinutes: 45
    description: {en: "Flower quays and a statue of Empress Sisi", ko: "꽃길 산책로와 시시 황후 동상"}
  - id: glacier-3000
    name: Glacier 3000
    nameKo: 글레이셔 3000
    kind: ride
    lat: 46.32672
    lng: 7.204
    visitMinutes: 330
    isExcursion: true
    description: {en: "A suspension bridge between two summits", ko: "두 봉우리를 잇는 구름다리"}
  - id: caveau-des-vignerons
    name: Caveau des Vignerons
    nameKo: 카보 데 비뉴롱
    kind: restaurant
    lat: 46.43354
    lng: 6.91328
    visitMinutes: 75
    description: {en: "Fondue and local white in a cellar", ko: "지하 저장고의 퐁뒤와 화이트 와인"}
  - id: le-palais-oriental
    name: Le Palais Oriental
    nameKo: 팔레 오리앙탈
    kind: restaurant
    lat: 46.43071
    lng: 6.90915
    visitMinutes: 90
    description: {en: "Persian and Lebanese food on the quay", ko: "호숫가의 페르시아·레바논 요리"}
  - id: covered-market
    name: Covered Market
    nameKo: 마르셰 쿠베르
    kind: market
    lat: 46.43226
    lng: 6.90974
    visitMinutes: 30
    description: {en: "An iron hall with stalls on Friday", ko: "금요일에 장이 서는 호숫가 철골 시장"}
