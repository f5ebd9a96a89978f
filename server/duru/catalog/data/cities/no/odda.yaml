id: odda
name: Odda
nameKo: 오다
localName: Odda
aliases: [트롤퉁가, Trolltunga]
country: "NO"
area: northern
lat: 60.069
lng: 6.546
timezone: Europe/Oslo
rank: 350
nights: {min: 2, usual: 2, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature]
scene: fjord
palette: dusk
description:
  en: An old smelter town is squeezed between fjord and glacier. Hikers start at dawn for the Troll's Tongue.
  ko: 피오르와 빙하 사이에 낀 작은 마을이에요. 트롤퉁가 하이킹을 위해 새벽에 길을 나서요.
activities:
  - {en: Trolltunga, ko: 트롤퉁가}
  - {en: Låtefossen, ko: 로테 폭포}
nearby:
  - {name: Lofthus, nameKo: 로프트후스, lat: 60.33, lng: 6.656, travelMinutes: 40}
connections:
  - id: bergen-odda-bus
    mode: bus
    operatorId: skyss
    calls: {bergen: 0, odda: 175}
    fareEur: 32
    isApproximate: true
  - id: voss-odda-bus
    mode: bus
    operatorId: skyss
    calls: {voss: 0, odda: 120}
    fareEur: 18
    isApproximate: true
