id: fatima
name: Fátima
nameKo: 파티마
localName: Fátima
country: PT
area: southern
lat: 39.631
lng: -8.673
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: night
description:
  en: Three shepherd children reported visions of Mary here in 1917. Candlelit processions cross the vast square.
  ko: 1917년 성모 발현으로 알려진 가톨릭 성지예요. 밤이면 촛불 행렬이 광장을 채워요.
activities:
  - {en: Sanctuary, ko: 파티마 성지}
  - {en: Candle procession, ko: 촛불 행렬}
nearby:
  - {name: Batalha, nameKo: 바탈랴, lat: 39.659, lng: -8.825, travelMinutes: 30}
  - {name: Tomar, nameKo: 토마르, lat: 39.6037, lng: -8.415, travelMinutes: 45}
connections:
  - id: porto-fatima-bus
    mode: bus
    operatorId: rede-expressos
    calls: {porto: 0, fatima: 125}
    fareEur: 17
    isApproximate: true
