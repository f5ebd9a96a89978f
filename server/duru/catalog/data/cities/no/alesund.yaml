id: alesund
name: Ålesund
nameKo: 올레순
localName: Ålesund
aliases: [Alesund, 알레순]
country: "NO"
area: northern
lat: 62.4722
lng: 6.1549
timezone: Europe/Oslo
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [nature, art]
scene: harbour
palette: sunset
description:
  en: After a fire, the town rose again in Art Nouveau. Climb 418 steps to see it afloat on its islands.
  ko: 대화재 뒤 아르누보 양식으로 다시 지은 항구예요. 418계단을 오르면 섬들이 한눈에 보여요.
activities:
  - {en: Aksla viewpoint, ko: 악슬라 전망대}
  - {en: Art Nouveau walk, ko: 아르누보 거리}
  - {en: Geirangerfjord, ko: 게이랑에르 피오르}
nearby:
  - {name: Alnes, nameKo: 알네스, lat: 62.488, lng: 5.969, travelMinutes: 30}
  - {name: Geiranger, nameKo: 게이랑에르, lat: 62.101, lng: 7.206, travelMinutes: 150}
connections:
  - id: alesund-geiranger-bus
    mode: bus
    operatorId: fram
    calls: {alesund: 0, geiranger: 180}
    fareEur: 28
    isApproximate: true
  - id: alesund-geiranger-ferry
    mode: ferry
    operatorId: geiranger-fjordservice
    calls: {alesund: 0, geiranger: 180}
    fareEur: 85
    months: [6, 7, 8, 9]
    isApproximate: true
  - id: oslo-alesund-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, alesund: 55}
    fareEur: 90
    isApproximate: true
  - id: bergen-alesund-flight
    mode: flight
    operatorId: wideroe
    calls: {bergen: 0, alesund: 45}
    fareEur: 100
    isApproximate: true
