id: kilkenny
name: Kilkenny
nameKo: 킬케니
localName: Kilkenny
country: IE
area: western
lat: 52.6525
lng: -7.252
timezone: Europe/Dublin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, shopping]
scene: castle
palette: spring
description:
  en: A medieval mile runs from castle to cathedral. Craft studios and old ale houses fill the gaps.
  ko: 성에서 대성당까지 중세 거리가 이어져요. 공예 공방과 오래된 에일 펍이 많아요.
activities:
  - {en: Kilkenny Castle, ko: 킬케니성}
  - {en: Medieval Mile, ko: 중세 거리}
  - {en: Red ale, ko: 레드 에일}
nearby:
  - {name: Cashel, nameKo: 캐셜, lat: 52.5158, lng: -7.8856, travelMinutes: 55}
passInfo:
  mainStation: Kilkenny MacDonagh
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
places:
  - id: kilkenny-castle
    name: Kilkenny Castle
    nameKo: 킬케니성
    kind: castle
    lat: 52.65028
    lng: -7.24917
    visitMinutes: 90
    description: {en: "A long picture gallery and free parkland", ko: "긴 회화 회랑과 넓은 잔디밭"}
  - id: st-canices-cathedral
    name: St Canice's Cathedral
    nameKo: 세인트 캐니스 대성당
    kind: church
    lat: 52.65678
    lng: -7.25714
    visitMinutes: 45
    description: {en: "Climb the round tower by ladders", ko: "사다리로 오르는 원형 탑"}
  - id: rothe-house
    name: Rothe House
    nameKo: 로스 하우스
    kind: museum
    lat: 52.65471
    lng: -7.25495
    visitMinutes: 45
    description: {en: "A merchant's home and garden from 1594", ko: "1594년 상인의 집과 정원"}
  - id: rock-of-cashel
    name: Rock of Cashel
    nameKo: 록 오브 캐셜
    kind: ruins
    lat: 52.52
    lng: -7.89
    visitMinutes: 180
    isExcursion: true
    description: {en: "Roofless churches on the kings' rock", ko: "왕들의 바위 위 성당 유적"}
  - id: kytelers-inn
    name: Kyteler's Inn
    nameKo: 카이틀러스 인
    kind: bar
    lat: 52.6532
    lng: -7.2532
    visitMinutes: 60
    description: {en: "Music in the house of an accused witch", ko: "마녀로 몰린 여인의 옛 여관"}
  - id: kilkenny-design-centre
    name: Kilkenny Design Centre
    nameKo: 킬케니 디자인 센터
    kind: store
    lat: 52.6497
    lng: -7.2503
    visitMinutes: 30
    description: {en: "Irish crafts in the castle stables", ko: "성 마구간의 아일랜드 공예품"}
