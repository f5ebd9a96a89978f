id: dingle
name: Dingle
nameKo: 딩글
localName: Dingle
aliases: [An Daingean]
country: IE
area: western
lat: 52.1408
lng: -10.2689
timezone: Europe/Dublin
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages, food]
scene: cliffs
palette: spring
description:
  en: A fishing town where Irish is spoken and pubs sell hardware. The coast road west is all cliffs and islands.
  ko: 아일랜드어가 들리는 서쪽 끝 어촌이에요. 절벽과 섬을 끼고 달리는 해안 도로가 멋져요.
activities:
  - {en: Slea Head Drive, ko: 슬리 헤드 드라이브}
  - {en: Pub sessions, ko: 펍 라이브}
nearby:
  - {name: Dunquin, nameKo: 던퀸, lat: 52.134, lng: -10.454, travelMinutes: 25}
connections:
  - id: killarney-dingle-bus
    mode: bus
    operatorId: bus-eireann
    calls: {killarney: 0, dingle: 130}
    fareEur: 18
    changeAt: [Tralee]
    isApproximate: true
