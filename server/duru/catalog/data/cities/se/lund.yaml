id: lund
name: Lund
nameKo: 룬드
localName: Lund
country: SE
area: northern
lat: 55.704
lng: 13.193
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: autumn
description:
  en: Hollyhocks line cobbled lanes around a Romanesque cathedral. Its medieval clock still performs daily.
  ko: 로마네스크 대성당 둘레로 접시꽃 핀 골목이 이어져요. 중세 천문 시계가 지금도 움직여요.
activities:
  - {en: Astronomical clock, ko: 천문 시계}
  - {en: Kulturen, ko: 쿨투렌 박물관}
nearby:
  - {name: Malmö, nameKo: 말뫼, lat: 55.605, lng: 13.001, travelMinutes: 12}
passInfo:
  mainStation: Lund Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: stockholm-malmo-x-2000
    mode: train
    operatorId: sj
    service: X 2000
    calls: {stockholm: 0, lund: 255, malmo: 270}
    fareEur: 65
    isPassCovered: true
    reservationEur: 7
    isApproximate: true
places:
  - id: lund-cathedral
    name: Lund Cathedral
    nameKo: 룬드 대성당
    kind: church
    lat: 55.70417
    lng: 13.19361
    visitMinutes: 45
    description: {en: "A clock of jousting knights and a giant's crypt", ko: "천문 시계와 거인 전설의 지하실"}
  - id: kulturen
    name: Kulturen
    nameKo: 쿨투렌
    kind: museum
    lat: 55.70458
    lng: 13.19639
    visitMinutes: 90
    description: {en: "Two city blocks of historic houses", ko: "옛집을 모은 야외 박물관"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 룬드 식물원
    localName: Botaniska trädgården
    kind: park
    lat: 55.70389
    lng: 13.20278
    visitMinutes: 45
    description: {en: "The university's free garden", ko: "대학이 가꾸는 무료 정원"}
  - id: lundagard
    name: Lundagård
    nameKo: 룬다고르드
    kind: park
    lat: 55.70472
    lng: 13.19361
    visitMinutes: 20
    description: {en: "Magnolias before the white university hall", ko: "목련이 피는 대학 본관 앞뜰"}
  - id: cafe-ariman
    name: Café Ariman
    kind: cafe
    lat: 55.70346
    lng: 13.19371
    visitMinutes: 45
    description: {en: "A student café by the cathedral", ko: "대성당 옆의 학생 카페"}
  - id: saluhallen
    name: Saluhallen
    nameKo: 룬드 실내 시장
    kind: market
    lat: 55.7017
    lng: 13.1947
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "A food hall on Mårtenstorget", ko: "모르텐 광장의 푸드 홀"}
