id: ajaccio
name: Ajaccio
nameKo: 아작시오
localName: Ajaccio
aliases: [코르시카, Corsica]
country: FR
area: southern
lat: 41.9192
lng: 8.7386
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [beach, history, nature]
scene: harbour
palette: golden
description:
  en: Napoleon was born in these ochre streets. The red islets at the end of the bay catch the sunset.
  ko: 나폴레옹이 태어난 코르시카의 중심 도시예요. 만 끝의 붉은 섬으로 노을을 보러 가요.
activities:
  - {en: Napoleon's house, ko: 나폴레옹 생가}
  - {en: Sanguinaires sunset, ko: 상기네르 노을}
  - {en: Market, ko: 아침 시장}
nearby:
  - {name: Porticcio, nameKo: 포르티초, lat: 41.89, lng: 8.803, travelMinutes: 20}
  - {name: Piana, nameKo: 피아나, lat: 42.239, lng: 8.637, travelMinutes: 85}
connections:
  - id: nice-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {nice: 0, ajaccio: 50}
    fareEur: 85
    isApproximate: true
  - id: marseille-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {marseille: 0, ajaccio: 55}
    fareEur: 90
    isApproximate: true
  - id: paris-ajaccio-flight
    mode: flight
    operatorId: air-corsica
    calls: {paris: 0, ajaccio: 100}
    fareEur: 130
    isApproximate: true
  - id: marseille-ajaccio-ferry
    mode: ferry
    operatorId: corsica-linea
    calls: {marseille: 0, ajaccio: 750}
    fareEur: 75
    isOvernight: true
    isApproximate: true
