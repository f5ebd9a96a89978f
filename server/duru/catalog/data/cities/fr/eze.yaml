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
places:
  - id: exotic-garden
    name: Exotic Garden
    nameKo: 에즈 열대 정원
    localName: Jardin Exotique
    kind: park
    lat: 43.72806
    lng: 7.36111
    visitMinutes: 60
    description: {en: "Cacti and statues on the castle ruins", ko: "성터 위의 선인장과 바다 전망"}
  - id: notre-dame-de-lassomption
    name: Notre-Dame de l'Assomption
    nameKo: 에즈 성당
    kind: church
    lat: 43.7283
    lng: 7.362
    visitMinutes: 15
    description: {en: "The ochre bell tower under the summit", ko: "정상 아래의 노란 종탑"}
  - id: nietzsche-path
    name: Nietzsche Path
    nameKo: 니체의 길
    kind: nature
    lat: 43.7275
    lng: 7.3606
    visitMinutes: 75
    description: {en: "A steep stony descent to the station", ko: "기차역까지 내려가는 가파른 돌길"}
  - id: fort-de-la-revere
    name: Fort de la Revère
    nameKo: 르베르 요새
    kind: viewpoint
    lat: 43.73906
    lng: 7.36678
    visitMinutes: 90
    description: {en: "Looks down on Èze and the whole coast", ko: "에즈와 해안이 내려다보여요"}
  - id: la-chevre-dor
    name: La Chèvre d'Or
    nameKo: 라 셰브르 도르
    kind: restaurant
    lat: 43.72725
    lng: 7.36153
    visitMinutes: 150
    bookAhead: true
    description: {en: "Starred dining on the edge of the cliff", ko: "절벽 끝의 파인 다이닝"}
  - id: fragonard-factory
    name: Fragonard Factory
    nameKo: 프라고나르 향수 공장
    kind: store
    lat: 43.7288
    lng: 7.3643
    visitMinutes: 45
    description: {en: "Free tours and a factory shop", ko: "무료 견학과 향수 매장"}
