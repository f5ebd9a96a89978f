id: catania
name: Catania
nameKo: 카타니아
localName: Catania
country: IT
area: southern
lat: 37.5025
lng: 15.0872
timezone: Europe/Rome
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [food, history, nature, nightlife]
scene: old-town
palette: dusk
description:
  en: A baroque city built of black lava at Etna's foot. Mornings belong to its noisy fish market.
  ko: 에트나 화산의 검은 돌로 지은 바로크 도시예요. 아침 어시장의 활기가 대단해요.
activities:
  - {en: Mount Etna, ko: 에트나 화산}
  - {en: Fish market, ko: 어시장}
  - {en: Granita, ko: 그라니타}
nearby:
  - {name: Taormina, nameKo: 타오르미나, lat: 37.8523, lng: 15.2875, travelMinutes: 70}
  - {name: Syracuse, nameKo: 시라쿠사, lat: 37.061, lng: 15.2935, travelMinutes: 70}
passInfo:
  mainStation: Catania Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
connections:
  - id: catania-taormina-bus
    mode: bus
    operatorId: interbus
    calls: {catania: 0, taormina: 70}
    fareEur: 6
    isApproximate: true
  - id: palermo-catania-bus
    mode: bus
    operatorId: sais-autolinee
    calls: {palermo: 0, catania: 160}
    fareEur: 14
    isApproximate: true
  - id: rome-catania-flight
    mode: flight
    operatorId: ita-airways
    calls: {rome: 0, catania: 80}
    fareEur: 85
    isApproximate: true
  - id: milan-catania-flight
    mode: flight
    operatorId: easyjet
    calls: {milan: 0, catania: 115}
    fareEur: 70
    isApproximate: true
  - id: venice-catania-flight
    mode: flight
    operatorId: ryanair
    calls: {venice: 0, catania: 105}
    fareEur: 60
    isApproximate: true
  - id: naples-catania-flight
    mode: flight
    operatorId: easyjet
    calls: {naples: 0, catania: 60}
    fareEur: 50
    isApproximate: true
  - id: valletta-catania-flight
    mode: flight
    operatorId: km-malta-airlines
    calls: {valletta: 0, catania: 45}
    fareEur: 70
    isApproximate: true
