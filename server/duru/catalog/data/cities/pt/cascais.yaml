id: cascais
name: Cascais
nameKo: 카스카이스
localName: Cascais
country: PT
area: southern
lat: 38.697
lng: -9.421
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [beach, romance]
scene: beach
palette: noon
description:
  en: A fishing village turned royal resort at the end of Lisbon's coastal line. Cycle on to the Atlantic dunes.
  ko: 리스본에서 해안 열차로 닿는 휴양지예요. 자전거를 빌려 지옥의 입 절벽까지 달려요.
activities:
  - {en: Boca do Inferno, ko: 지옥의 입}
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: Town beaches, ko: 해수욕}
nearby:
  - {name: Cabo da Roca, nameKo: 호카곶, lat: 38.7804, lng: -9.4989, travelMinutes: 30}
  - {name: Sintra, nameKo: 신트라, lat: 38.7972, lng: -9.3904, travelMinutes: 40}
passInfo:
  mainStation: Cascais
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: CP's urban trains from Lisbon need no reservation.
    ko: 리스본에서 오는 CP 근교 열차는 예약 없이 타요.
connections:
  - id: lisbon-cascais-train
    mode: train
    operatorId: cp
    calls: {lisbon: 0, cascais: 40}
    fareEur: 2.5
    isPassCovered: true
    isApproximate: true
  - id: sintra-cascais-bus
    mode: bus
    operatorId: carris-metropolitana
    calls: {sintra: 0, cascais: 40}
    fareEur: 3
    isApproximate: true
