id: westport
name: Westport
nameKo: 웨스트포트
localName: Westport
country: IE
area: western
lat: 53.8
lng: -9.522
timezone: Europe/Dublin
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [nature, villages]
scene: old-town
palette: spring
description:
  en: A tree-lined Georgian town lies under Ireland's holy mountain. An old railway is now a cycle path to Achill.
  ko: 아일랜드의 성산 아래 자리한 단정한 마을이에요. 옛 철길을 자전거로 달려 애킬섬까지 가요.
activities:
  - {en: Croagh Patrick, ko: 크로 패트릭}
  - {en: Greenway cycling, ko: 그린웨이 자전거}
nearby:
  - {name: Keel, nameKo: 애킬섬 킬, lat: 53.976, lng: -10.081, travelMinutes: 65}
connections:
  - id: dublin-westport-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, westport: 192}
    fareEur: 24
    isPassCovered: true
    isApproximate: true
  - id: galway-westport-bus
    mode: bus
    operatorId: bus-eireann
    calls: {galway: 0, westport: 115}
    fareEur: 16
    isApproximate: true
