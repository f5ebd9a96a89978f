id: salamanca
name: Salamanca
nameKo: 살라망카
localName: Salamanca
country: ES
area: southern
lat: 40.964
lng: -5.6645
timezone: Europe/Madrid
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, nightlife, art]
scene: cathedral
palette: sunset
description:
  en: Sandstone turns gold around Spain's oldest university. Find the carved frog, then sit in the Plaza Mayor.
  ko: 황금빛 사암으로 지은 오래된 대학 도시예요. 정문 조각에서 행운의 개구리를 찾아보세요.
activities:
  - {en: Plaza Mayor, ko: 마요르 광장}
  - {en: University, ko: 살라망카 대학}
  - {en: Cathedral towers, ko: 대성당 탑}
nearby:
  - {name: Ávila, nameKo: 아빌라, lat: 40.656, lng: -4.699, travelMinutes: 70}
passInfo:
  mainStation: Salamanca
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Long-distance and most Media Distancia trains need a reservation.
    ko: 장거리 열차와 대부분의 메디아 디스탄시아 열차는 예약이 필요해요.
connections:
  - id: madrid-salamanca-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, segovia: 28, salamanca: 100}
    fareEur: 32
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: madrid-salamanca-train-via-avila
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {madrid: 0, avila: 92, salamanca: 165}
    fareEur: 24
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: valladolid-salamanca-train
    mode: train
    operatorId: renfe
    service: Media Distancia
    calls: {valladolid: 0, salamanca: 70}
    fareEur: 11
    isPassCovered: true
    reservationEur: 4
    isApproximate: true
  - id: salamanca-porto-bus
    mode: bus
    operatorId: flixbus
    calls: {salamanca: 0, porto: 315}
    fareEur: 25
    isApproximate: true
