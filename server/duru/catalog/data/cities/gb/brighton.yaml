id: brighton
name: Brighton
nameKo: 브라이턴
localName: Brighton
aliases: [브라이튼]
country: GB
area: western
lat: 50.822
lng: -0.139
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [beach, nightlife, shopping]
scene: beach
palette: sunset
description:
  en: A funfair pier, an onion-domed palace and lanes of vintage shops. Buses run east to the white cliffs.
  ko: 놀이공원이 있는 부두와 빈티지 골목의 해변 도시예요. 세븐 시스터즈로 가는 길목이에요.
activities:
  - {en: Seven Sisters, ko: 세븐 시스터즈}
  - {en: Palace Pier, ko: 팰리스 피어}
  - {en: Royal Pavilion, ko: 로열 파빌리온}
nearby:
  - {name: Seven Sisters, nameKo: 세븐 시스터즈, lat: 50.756, lng: 0.16, travelMinutes: 65}
  - {name: Lewes, nameKo: 루이스, lat: 50.874, lng: 0.0088, travelMinutes: 16}
passInfo:
  mainStation: Brighton
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-brighton-southern
    mode: train
    operatorId: national-rail
    service: Southern
    calls: {london: 0, brighton: 60}
    fareEur: 26
    isPassCovered: true
    isApproximate: true
