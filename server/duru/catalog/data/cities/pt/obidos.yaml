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
