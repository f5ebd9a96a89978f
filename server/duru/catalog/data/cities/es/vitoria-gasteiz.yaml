id: vitoria-gasteiz
name: Vitoria-Gasteiz
nameKo: 비토리아
localName: Vitoria-Gasteiz
country: ES
area: southern
lat: 42.8475
lng: -2.6725
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, food, nature]
scene: old-town
palette: spring
description:
  en: The Basque capital has an almond-shaped old town inside a ring of parks. Tour its cathedral in a hard hat.
  ko: 숲이 도시를 둘러싼 바스크의 주도예요. 안전모를 쓰고 복원 중인 대성당을 둘러봐요.
activities:
  - {en: Cathedral tour, ko: 대성당 투어}
  - {en: Mural trail, ko: 벽화 골목}
  - {en: Green Belt, ko: 그린벨트 자전거}
nearby:
  - {name: Laguardia, nameKo: 라과르디아, lat: 42.5546, lng: -2.5853, travelMinutes: 60}
passInfo:
  mainStation: Vitoria-Gasteiz
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-vitoria-gasteiz-bus
    mode: bus
    operatorId: la-union
    calls: {bilbao: 0, vitoria-gasteiz: 60}
    fareEur: 8
    isApproximate: true
places:
  - id: santa-maria-cathedral
    name: Santa María Cathedral
    nameKo: 산타 마리아 대성당
    kind: church
    lat: 42.85076
    lng: -2.67246
    visitMinutes: 75
    bookAhead: true
    description: {en: "Tours run from foundations to tower", ko: "기초부터 탑까지 도는 복원 투어"}
  - id: virgen-blanca-square
    name: Virgen Blanca Square
    nameKo: 비르헨 블랑카 광장
    kind: square
    lat: 42.8466
    lng: -2.67332
    visitMinutes: 25
    description: {en: "White glazed balconies on a slope", ko: "하얀 유리 발코니의 광장"}
  - id: artium
    name: Artium
    nameKo: 아르티움 미술관
    kind: gallery
    lat: 42.84943
    lng: -2.66802
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Basque contemporary art, underground", ko: "지하에 펼쳐진 바스크 현대 미술"}
  - id: playing-card-museum
    name: Playing Card Museum
    nameKo: 카드 박물관
    kind: museum
    lat: 42.84971
    lng: -2.67122
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Decks from five centuries", ko: "500년에 걸친 놀이 카드"}
  - id: sagartoki
    name: Sagartoki
    kind: bar
    lat: 42.84593
    lng: -2.6751
    visitMinutes: 45
    description: {en: "Famous for a fried-egg pintxo", ko: "한입 달걀 핀초로 유명한 곳"}
  - id: el-portalon
    name: El Portalón
    kind: restaurant
    lat: 42.85156
    lng: -2.67307
    visitMinutes: 75
    description: {en: "Basque cooking in a 15th-century inn", ko: "15세기 여관의 바스크 요리"}
  - id: bacalao-gasteiz
    name: Bacalao Gasteiz
    kind: store
    lat: 42.84435
    lng: -2.66711
    visitMinutes: 25
