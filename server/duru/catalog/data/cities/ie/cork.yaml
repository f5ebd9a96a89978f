id: cork
name: Cork
nameKo: 코크
localName: Cork
aliases: [Corcaigh]
country: IE
area: western
lat: 51.8985
lng: -8.474
timezone: Europe/Dublin
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [food, nightlife, history]
scene: river-city
palette: spring
description:
  en: Ireland's food city sits on an island in the Lee. Graze the covered market, then kiss the Blarney Stone.
  ko: 오래된 실내 시장이 자랑인 아일랜드의 미식 도시예요. 블라니성의 돌에 입 맞추러 가 보세요.
activities:
  - {en: English Market, ko: 잉글리시 마켓}
  - {en: Blarney Castle, ko: 블라니성}
  - {en: Shandon bells, ko: 샨던 종탑}
nearby:
  - {name: Cobh, nameKo: 코브, lat: 51.8505, lng: -8.2945, travelMinutes: 25}
  - {name: Kinsale, nameKo: 킨세일, lat: 51.706, lng: -8.5225, travelMinutes: 50}
passInfo:
  mainStation: Cork Kent
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-cork-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, cork: 157}
    fareEur: 30
    isPassCovered: true
  - id: london-cork-flight
    mode: flight
    operatorId: aer-lingus
    calls: {london: 0, cork: 85}
    fareEur: 70
    isApproximate: true
