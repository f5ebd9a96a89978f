id: canterbury
name: Canterbury
nameKo: 캔터베리
localName: Canterbury
country: GB
area: western
lat: 51.2795
lng: 1.08
timezone: Europe/London
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Pilgrims have walked to this cathedral since Becket's murder. Rowing boats slip behind the old houses.
  ko: 영국 성공회의 중심인 대성당이 있는 순례 도시예요. 작은 배로 옛집 사이 물길을 지나요.
activities:
  - {en: Cathedral, ko: 캔터베리 대성당}
  - {en: River tour, ko: 강 보트 투어}
  - {en: Westgate Gardens, ko: 웨스트게이트 정원}
nearby:
  - {name: Whitstable, nameKo: 위트스터블, lat: 51.361, lng: 1.026, travelMinutes: 30}
  - {name: Dover, nameKo: 도버, lat: 51.127, lng: 1.313, travelMinutes: 25}
passInfo:
  mainStation: Canterbury West
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-canterbury-southeastern
    mode: train
    operatorId: national-rail
    service: Southeastern
    calls: {london: 0, canterbury: 55}
    fareEur: 42
    isPassCovered: true
    isApproximate: true
