id: bruges
name: Bruges
nameKo: 브뤼헤
localName: Brugge
aliases: [브뤼주, 브루게, 브뤼게]
country: BE
area: western
lat: 51.2085
lng: 3.2247
timezone: Europe/Brussels
rank: 47
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [romance, history, villages, food]
scene: canal
palette: autumn
description:
  en: A medieval port that stopped the clock. Swans drift under brick bridges while the carillon plays.
  ko: 중세 항구 도시의 모습이 그대로 남아 있어요. 종소리를 들으며 운하 보트를 타 보세요.
activities:
  - {en: Canal boat, ko: 운하 보트}
  - {en: Belfry, ko: 종탑}
  - {en: Markt, ko: 마르크트 광장}
nearby:
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 25}
  - {name: Ostend, nameKo: 오스텐더, lat: 51.23, lng: 2.918, travelMinutes: 15}
passInfo:
  mainStation: Brugge
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
places:
  - id: markt
    name: Markt
    nameKo: 마르크트 광장
    kind: square
    lat: 51.2085
    lng: 3.22444
    visitMinutes: 30
    description: {en: "Stepped gables and horse carriages", ko: "계단식 지붕과 마차의 광장"}
  - id: belfry-of-bruges
    name: Belfry of Bruges
    nameKo: 브뤼헤 종탑
    kind: viewpoint
    lat: 51.20827
    lng: 3.22482
    visitMinutes: 60
    bookAhead: true
    description: {en: "366 steps up to the carillon", ko: "366계단 위의 카리용"}
  - id: rozenhoedkaai
    name: Rozenhoedkaai
    nameKo: 로젠후드카이
    kind: viewpoint
    lat: 51.20716
    lng: 3.22756
    visitMinutes: 30
    description: {en: "The classic canal bend, where boats leave", ko: "보트가 떠나는 대표 포토 스폿"}
  - id: church-of-our-lady
    name: Church of Our Lady
    nameKo: 성모 성당
    kind: church
    lat: 51.20465
    lng: 3.22447
    visitMinutes: 40
    description: {en: "Holds Michelangelo's Madonna and Child", ko: "미켈란젤로의 성모자상"}
  - id: basilica-of-the-holy-blood
    name: Basilica of the Holy Blood
    nameKo: 성혈 성당
    kind: church
    lat: 51.20833
    lng: 3.22694
    visitMinutes: 30
    description: {en: "A painted chapel guarding a relic", ko: "성혈을 모신 화려한 예배당"}
  - id: beguinage
    name: Beguinage
    nameKo: 베긴회 수도원
    kind: landmark
    lat: 51.2
    lng: 3.21667
    visitMinutes: 30
    description: {en: "White houses, poplars and spring daffodils", ko: "하얀 집과 수선화의 안뜰"}
  - id: minnewater
    name: Minnewater
    nameKo: 사랑의 호수
    kind: park
    lat: 51.1996
    lng: 3.22406
    visitMinutes: 30
    description: {en: "Swans on the way from the station", ko: "역에서 오는 길의 백조 호수"}
  - id: groeningemuseum
    name: Groeningemuseum
    nameKo: 흐루닝어 미술관
    kind: gallery
    lat: 51.20528
    lng: 3.22667
    visitMinutes: 75
    closedOn: [wed]
    description: {en: "Van Eyck and the Flemish Primitives", ko: "반 에이크와 플랑드르 회화"}
  - id: city-hall
    name: City Hall
    nameKo: 브뤼헤 시청사
    kind: landmark
    lat: 51.20806
    lng: 3.22694
    visitMinutes: 30
    description: {en: "A Gothic hall with a gilded vault", ko: "금빛 천장의 고딕 홀"}
  - id: st-johns-hospital
    name: St John's Hospital
    nameKo: 성 요한 병원
    kind: museum
    lat: 51.20389
    lng: 3.22284
    visitMinutes: 60
    description: {en: "Memling's paintings in a medieval ward", ko: "중세 병동에 걸린 멤링"}
  - id: de-garre
    name: De Garre
    nameKo: 더 하러
    kind: bar
    lat: 51.2085
    lng: 3.22611
    visitMinutes: 60
    description: {en: "A strong house tripel down a tiny alley", ko: "좁은 골목의 진한 트리펠 맥주"}
  - id: cambrinus
    name: Cambrinus
    nameKo: 캄브리누스
    kind: restaurant
    lat: 51.2096
    lng: 3.22613
    visitMinutes: 75
    description: {en: "Beer stews and hundreds of bottles", ko: "맥주 스튜와 수백 종의 맥주"}
  - id: chocolatier-van-oost
    name: Chocolatier Van Oost
    kind: store
    lat: 51.20819
    lng: 3.2254
    visitMinutes: 20
    description: {en: "Pralines made in the back of the shop", ko: "가게 안에서 만드는 프랄린"}
