id: galway
name: Galway
nameKo: 골웨이
localName: Galway
aliases: [Gaillimh, 갈웨이]
country: IE
area: western
lat: 53.2725
lng: -9.053
timezone: Europe/Dublin
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, nature, food]
scene: harbour
palette: spring
description:
  en: Buskers play between painted pubs at the edge of the Atlantic. Connemara and the cliffs are day trips.
  ko: 대서양 바닷가, 버스킹이 끊이지 않는 도시예요. 모허 절벽과 코네마라로 떠나기 좋아요.
activities:
  - {en: Latin Quarter, ko: 라틴 지구}
  - {en: Cliffs of Moher, ko: 모허 절벽}
  - {en: Connemara, ko: 코네마라}
nearby:
  - {name: Cliffs of Moher, nameKo: 모허 절벽, lat: 52.9719, lng: -9.4263, travelMinutes: 100}
  - {name: Kylemore Abbey, nameKo: 카일모어 수도원, lat: 53.5617, lng: -9.8893, travelMinutes: 85}
passInfo:
  mainStation: Galway Ceannt
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-galway-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, galway: 148}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
places:
  - id: cliffs-of-moher
    name: Cliffs of Moher
    nameKo: 모허 절벽
    kind: nature
    lat: 52.9719
    lng: -9.4263
    visitMinutes: 330
    isExcursion: true
    description: {en: "Sheer cliffs 200 m above the Atlantic", ko: "대서양 위 200m의 절벽"}
  - id: kylemore-abbey
    name: Kylemore Abbey
    nameKo: 카일모어 수도원
    kind: landmark
    lat: 53.56168
    lng: -9.88926
    visitMinutes: 330
    isExcursion: true
    description: {en: "A lakeside castle in Connemara", ko: "코네마라 호숫가의 성"}
  - id: the-claddagh
    name: The Claddagh
    nameKo: 클라다
    kind: district
    lat: 53.2674
    lng: -9.05804
    visitMinutes: 40
    description: {en: "Swans and the painted Long Walk", ko: "백조와 색색의 집이 보이는 부두"}
  - id: galway-cathedral
    name: Galway Cathedral
    nameKo: 골웨이 대성당
    kind: church
    lat: 53.27528
    lng: -9.0575
    visitMinutes: 30
    description: {en: "A green dome by the salmon weir", ko: "연어가 오르는 강가의 성당"}
  - id: galway-city-museum
    name: Galway City Museum
    nameKo: 골웨이 시립 박물관
    kind: museum
    lat: 53.26984
    lng: -9.05351
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A sailing hooker beside the Spanish Arch", ko: "스패니시 아치 옆의 박물관"}
  - id: the-dough-bros
    name: The Dough Bros
    nameKo: 도우 브로스
    kind: restaurant
    lat: 53.27273
    lng: -9.05173
    visitMinutes: 45
    description: {en: "Wood-fired pizza with Irish toppings", ko: "아일랜드 재료를 올린 화덕 피자"}
  - id: murphys-ice-cream
    name: Murphy's Ice Cream
    nameKo: 머피스
    kind: dessert
    lat: 53.27211
    lng: -9.05353
    visitMinutes: 20
    description: {en: "Sea salt and brown bread flavours", ko: "바다 소금 맛 아이스크림"}
  - id: shop-street
    name: Shop Street
    nameKo: 숍 스트리트
    kind: shoppingStreet
    lat: 53.27286
    lng: -9.05242
    visitMinutes: 60
    description: {en: "Aran sweaters, Claddagh rings and buskers", ko: "아란 스웨터와 클라다 반지"}
