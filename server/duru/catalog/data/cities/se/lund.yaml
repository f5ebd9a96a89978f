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
