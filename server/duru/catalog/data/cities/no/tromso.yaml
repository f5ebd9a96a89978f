id: tromso
name: Tromsø
nameKo: 트롬쇠
localName: Tromsø
aliases: [트롬소, Tromso]
country: "NO"
area: northern
lat: 69.6492
lng: 18.9553
timezone: Europe/Oslo
rank: 113
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 6, 7, 10, 11, 12]
suits: [solo, couple, friends]
tastes: [nature, romance]
scene: arctic
palette: night
description:
  en: An island city far above the Arctic Circle. Winter brings auroras and whales, summer a sun that never sets.
  ko: 북극권 깊숙이 자리한 섬 도시예요. 겨울에는 오로라와 고래, 여름에는 백야를 만나요.
activities:
  - {en: Aurora chase, ko: 오로라 헌팅}
  - {en: Fjellheisen, ko: 피엘하이센 케이블카}
  - {en: Whale safari, ko: 고래 투어}
nearby:
  - {name: Sommarøy, nameKo: 솜마뢰위, lat: 69.6339, lng: 18.0181, travelMinutes: 65}
  - {name: Ersfjordbotn, nameKo: 에르스피오르, lat: 69.6942, lng: 18.6172, travelMinutes: 30}
places:
  - id: fjellheisen
    name: Fjellheisen
    nameKo: 피엘하이센 케이블카
    kind: viewpoint
    lat: 69.64108
    lng: 18.98623
    visitMinutes: 120
    description: {en: "The island city from 421 m up", ko: "421m에서 보는 섬 도시"}
  - id: arctic-cathedral
    name: Arctic Cathedral
    nameKo: 북극 대성당
    kind: church
    lat: 69.64807
    lng: 18.9874
    visitMinutes: 30
    description: {en: "White triangles and a wall of stained glass", ko: "빙산을 닮은 삼각형 성당"}
  - id: polar-museum
    name: Polar Museum
    nameKo: 극지 박물관
    kind: museum
    lat: 69.65221
    lng: 18.96343
    visitMinutes: 60
    description: {en: "Trappers and Amundsen in an old warehouse", ko: "사냥꾼과 아문센의 이야기"}
  - id: polaria
    name: Polaria
    nameKo: 폴라리아
    kind: museum
    lat: 69.64369
    lng: 18.94987
    visitMinutes: 75
    description: {en: "Bearded seals in a toppled-ice building", ko: "턱수염물범이 사는 수족관"}
  - id: tromso-cathedral
    name: Tromsø Cathedral
    nameKo: 트롬쇠 대성당
    kind: church
    lat: 69.64877
    lng: 18.95682
    visitMinutes: 15
    description: {en: "A yellow wooden church on the main street", ko: "중심가의 노란 목조 성당"}
  - id: prestvannet
    name: Prestvannet
    nameKo: 프레스트반네 호수
    kind: nature
    lat: 69.65917
    lng: 18.93583
    visitMinutes: 60
    description: {en: "A dark spot for auroras within walking range", ko: "걸어서 가는 오로라 관측지"}
  - id: arctic-alpine-botanic-garden
    name: Arctic-Alpine Botanic Garden
    nameKo: 북극 고산 식물원
    kind: park
    lat: 69.6768
    lng: 18.9763
    visitMinutes: 45
    description: {en: "Blue poppies in the short summer", ko: "짧은 여름에 피는 푸른 양귀비"}
  - id: university-museum
    name: University Museum
    nameKo: 트롬쇠 대학 박물관
    kind: museum
    lat: 69.63486
    lng: 18.91257
    visitMinutes: 75
    description: {en: "Sámi culture and how auroras work", ko: "사미 문화와 오로라의 원리"}
  - id: sommaroy
    name: Sommarøy
    nameKo: 솜마뢰위
    kind: nature
    lat: 69.6339
    lng: 18.0181
    visitMinutes: 240
    isExcursion: true
    description: {en: "White beaches and turquoise Arctic water", ko: "하얀 모래와 옥빛 북극 바다"}
  - id: olhallen
    name: Ølhallen
    nameKo: 욀할렌
    kind: bar
    lat: 69.6459
    lng: 18.9503
    visitMinutes: 60
    description: {en: "The brewery's pub since 1928", ko: "1928년에 문을 연 양조장 펍"}
  - id: mathallen
    name: Mathallen
    kind: restaurant
    lat: 69.64893
    lng: 18.95336
    visitMinutes: 90
    description: {en: "Northern fish and reindeer, modern style", ko: "북부의 생선과 순록 요리"}
  - id: blast
    name: Blåst
    kind: store
    lat: 69.64584
    lng: 18.95179
    visitMinutes: 20
    description: {en: "Glass blown in front of you", ko: "눈앞에서 만드는 유리 공예"}
  - id: snarby-strikkestudio
    name: Snarby Strikkestudio
    kind: store
    lat: 69.64944
    lng: 18.95719
    visitMinutes: 20
    description: {en: "Norwegian knitwear and yarn", ko: "노르웨이 니트와 털실"}
