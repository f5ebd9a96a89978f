id: eze
name: Èze
nameKo: 에즈
localName: Èze
aliases: [Eze, 에즈 빌리지]
country: FR
area: western
lat: 43.7278
lng: 7.3617
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [villages, romance]
scene: hill-town
palette: noon
description:
  en: An eagle's nest of stone lanes, 400 m above the sea. A cactus garden has the best seat.
  ko: 지중해를 내려다보는 절벽 꼭대기 마을이에요. 선인장 정원에서 보는 바다가 최고예요.
activities:
  - {en: Exotic Garden, ko: 열대 정원}
  - {en: Nietzsche Path, ko: 니체의 길}
nearby:
  - {name: Villefranche-sur-Mer, nameKo: 빌프랑슈쉬르메르, lat: 43.704, lng: 7.311, travelMinutes: 20}
  - {name: Monaco, nameKo: 모나코, lat: 43.7384, lng: 7.4246, travelMinutes: 25}
connections:
  - id: nice-eze-bus
    mode: bus
    operatorId: lignes-d-azur
    calls: {nice: 0, eze: 35}
    fareEur: 2
    isApproximate: true
  - id: eze-monaco-bus
    mode: bus
    operatorId: zou
    calls: {eze: 0, monaco: 25}
    fareEur: 2.5
    isApproximate: true
