id: obidos
name: Óbidos
nameKo: 오비두스
localName: Óbidos
aliases: [오비도스]
country: PT
area: southern
lat: 39.3606
lng: -9.1572
timezone: Europe/Lisbon
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, romance, history]
scene: castle
palette: spring
description:
  en: Portugal's kings gave this walled white village to their queens. Sip cherry liqueur from a chocolate cup.
  ko: 왕이 왕비에게 선물한 성벽 마을이에요. 초콜릿 잔에 담아 주는 체리주 진자를 맛봐요.
activities:
  - {en: Wall walk, ko: 성벽 걷기}
  - {en: Ginjinha, ko: 체리주 진자}
nearby:
  - {name: Nazaré, nameKo: 나자레, lat: 39.6015, lng: -9.072, travelMinutes: 60}
connections:
  - id: lisbon-obidos-bus
    mode: bus
    operatorId: rodoviaria-do-oeste
    calls: {lisbon: 0, obidos: 60}
    fareEur: 9
    isApproximate: true
places:
  - id: castle-and-walls
    name: Castle and Walls
    nameKo: 오비두스 성
    kind: castle
    lat: 39.36417
    lng: -9.15765
    visitMinutes: 75
    description: {en: "A rampart circuit with no handrail", ko: "난간 없는 성벽 길 한 바퀴"}
  - id: porta-da-vila
    name: Porta da Vila
    nameKo: 포르타 다 빌라
    kind: landmark
    lat: 39.3593
    lng: -9.1578
    visitMinutes: 20
    description: {en: "The tiled gate onto the main lane", ko: "푸른 타일로 꾸민 마을 입구"}
  - id: obidos-aqueduct
    name: Óbidos Aqueduct
    nameKo: 오비두스 수도교
    kind: landmark
    lat: 39.35778
    lng: -9.15722
    visitMinutes: 15
    description: {en: "A queen's gift of water, by the bus stop", ko: "왕비가 놓아 준 물길"}
  - id: baleal
    name: Baleal
    nameKo: 발레알
    kind: beach
    lat: 39.37306
    lng: -9.33889
    visitMinutes: 180
    isExcursion: true
    description: {en: "A surf village on a sandbar", ko: "모래톱 끝의 서핑 마을"}
