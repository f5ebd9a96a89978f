id: sanremo
name: Sanremo
nameKo: 산레모
localName: Sanremo
aliases: [San Remo]
country: IT
area: southern
lat: 43.817
lng: 7.777
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, romance]
scene: beach
palette: spring
description:
  en: Italy's song festival town has palms, flowers and a casino. An old coastal railway is now a cycle path.
  ko: 가요제와 꽃으로 이름난 리비에라 휴양지예요. 옛 철길을 따라 바닷가 자전거 길이 나 있어요.
activities:
  - {en: Coastal cycling, ko: 해안 자전거}
  - {en: La Pigna, ko: 라 피냐 골목}
  - {en: Casino, ko: 산레모 카지노}
nearby:
  - {name: Dolceacqua, nameKo: 돌체아콰, lat: 43.851, lng: 7.624, travelMinutes: 50}
passInfo:
  mainStation: Sanremo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: milan-sanremo-train
    mode: train
    operatorId: trenitalia
    service: Intercity
    calls: {milan: 0, genoa: 98, sanremo: 215}
    fareEur: 33
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
  - id: sanremo-nice-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {sanremo: 0, monaco: 60, nice: 85}
    fareEur: 13
    isPassCovered: true
    changeAt: [Ventimiglia]
    isApproximate: true
