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
places:
  - id: croagh-patrick
    name: Croagh Patrick
    nameKo: 크로 패트릭
    kind: nature
    lat: 53.7595
    lng: -9.6584
    visitMinutes: 270
    isExcursion: true
    description: {en: "A stony pilgrim climb above Clew Bay", ko: "섬 많은 만을 굽어보는 순례 산"}
  - id: westport-house
    name: Westport House
    nameKo: 웨스트포트 하우스
    kind: palace
    lat: 53.8006
    lng: -9.53556
    visitMinutes: 90
    description: {en: "Built on a pirate queen's dungeons", ko: "해적 여왕의 성터에 지은 저택"}
  - id: achill-island
    name: Achill Island
    nameKo: 애킬섬
    kind: nature
    lat: 53.95889
    lng: -10.03889
    visitMinutes: 300
    isExcursion: true
    description: {en: "Cliff roads out to Keem Bay", ko: "킴 해변으로 가는 절벽 길"}
  - id: kylemore-abbey
    name: Kylemore Abbey
    nameKo: 카일모어 수도원
    kind: landmark
    lat: 53.56168
    lng: -9.88926
    visitMinutes: 240
    isExcursion: true
    description: {en: "A castle mirrored in a Connemara lake", ko: "호수에 비치는 성"}
  - id: an-port-mor
    name: An Port Mór
    kind: restaurant
    lat: 53.79903
    lng: -9.52185
    visitMinutes: 75
    description: {en: "Classic cooking by a chef-owner", ko: "오너 셰프의 정통 요리"}
  - id: bridge-street
    name: Bridge Street
    nameKo: 브리지 스트리트
    kind: shoppingStreet
    lat: 53.7995
    lng: -9.5218
    visitMinutes: 20
    description: {en: "Painted shopfronts and music pubs", ko: "알록달록한 상점과 음악 펍 거리"}
